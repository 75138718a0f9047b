/** Unencrypted key-value storage. */
export interface PreferenceService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SecretName = 'session' | 'clipboardKey';

/** Values protected by the Android Keystore. */
export interface SecretService {
  /** Null when the secret does not exist. Rejects when it exists but cannot be read now. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Path of a one-statement file under `assets/sql/statements`, without `.sql`. */
  name: string;
  parameters?: readonly SqlValue[];
}

/** The on-device SQLite database. Opening it applies `assets/sql/migrations`. Calls run in order. */
export interface DatabaseService {
  /** Each row maps column names to values. */
  query<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  execute(statements: readonly SqlStatement[]): Promise<void>;
}

/** AES-GCM and HMAC under one key that is held in memory only. */
export interface CipherService {
  /** A random key in Base64. */
  generateKey(): Promise<string>;
  /** Required before `encrypt`, `decryptAll`, `fingerprint` and the stored-image calls. */
  setKey(key: string): Promise<void>;
  encrypt(text: string): Promise<string>;
  /** Null for each item that is damaged or was encrypted under another key. */
  decryptAll(ciphertexts: readonly string[]): Promise<(string | null)[]>;
  /** A keyed hash, safe to store. */
  fingerprint(text: string): Promise<string>;
  generateUuid(): Promise<string>;
}

export interface DictionaryService {
  /** Reads `assets/dictionaries/<languageCode>.dict`. Null when there is no such file. */
  load(languageCode: string): Promise<ArrayBuffer | null>;
}
