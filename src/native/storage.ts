import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  CipherService,
  DatabaseService,
  DictionaryService,
  PreferenceService,
  SecretService,
  SqlStatement,
} from '../services/storage';
import { NativeCipher } from './specs/NativeCipher';
import { NativeDatabase } from './specs/NativeDatabase';
import { NativeDictionary } from './specs/NativeDictionary';

export function createPreferenceService(): PreferenceService {
  return createAsyncStorage('preferences');
}

export function createSecretService(): SecretService {
  return {
    async getSecret(name) {
      const credentials = await getGenericPassword({ service: name });
      return credentials ? credentials.password : null;
    },
    async setSecret(name, value) {
      // The keyboard has no Activity on which to show a biometric prompt.
      await setGenericPassword(name, value, {
        service: name,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeSecret(name) {
      await resetGenericPassword({ service: name });
    },
  };
}

function toNativeStatement({ name, parameters = [] }: SqlStatement) {
  return { name, parameters };
}

export function createDatabaseService(): DatabaseService {
  return {
    query: async statement =>
      JSON.parse(await NativeDatabase.query(toNativeStatement(statement))),
    execute: statements =>
      NativeDatabase.execute(statements.map(toNativeStatement)),
  };
}

export function createCipherService(): CipherService {
  return {
    generateKey: () => NativeCipher.generateKey(),
    setKey: key => NativeCipher.setKey(key),
    encrypt: text => NativeCipher.encrypt(text),
    decryptAll: ciphertexts => NativeCipher.decryptAll(ciphertexts),
    fingerprint: text => NativeCipher.fingerprint(text),
    generateUuid: () => NativeCipher.generateUuid(),
  };
}

export function createDictionaryService(): DictionaryService {
  return {
    async load(languageCode) {
      const handle = await NativeDictionary.load(languageCode);
      return handle === null ? null : NativeDictionary.takeBuffer(handle);
    },
  };
}
