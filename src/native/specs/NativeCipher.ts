import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  generateKey(): Promise<string>;
  setKey(key: string): Promise<void>;
  encrypt(text: string): Promise<string>;
  decryptAll(ciphertexts: ReadonlyArray<string>): Promise<Array<string | null>>;
  fingerprint(text: string): Promise<string>;
  generateUuid(): Promise<string>;
}

export const NativeCipher =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotCipher');
