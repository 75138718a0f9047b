import { gcm } from '@noble/ciphers/aes';
import { managedNonce, randomBytes } from '@noble/ciphers/webcrypto';
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { base64, utf8 } from '@scure/base';
import type { CipherService } from '../../src/services/storage';

/** Real AES-GCM, so that tests can search the disk for plaintext. */
export function createCipher(): CipherService {
  let key: Uint8Array | null = null;

  function requireKey(): Uint8Array {
    if (key === null) {
      throw new Error('CipherService.setKey has not been called.');
    }
    return key;
  }

  const createGcm = () => managedNonce(gcm)(requireKey());

  return {
    generateKey: async () => base64.encode(randomBytes(32)),
    async setKey(encodedKey) {
      key = base64.decode(encodedKey);
    },
    encrypt: async text =>
      base64.encode(createGcm().encrypt(utf8.decode(text))),
    async decryptAll(ciphertexts) {
      const cipher = createGcm();
      return ciphertexts.map(ciphertext => {
        try {
          return utf8.encode(cipher.decrypt(base64.decode(ciphertext)));
        } catch {
          return null;
        }
      });
    },
    fingerprint: async text =>
      base64.encode(hmac(sha256, requireKey(), utf8.decode(text))),
    generateUuid: async () => crypto.randomUUID(),
  };
}
