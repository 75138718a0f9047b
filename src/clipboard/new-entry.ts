import type { Services } from '../services/services';
import type { NewEntry } from './entry-table';
import { MAX_IMAGE_BYTE_COUNT, MAX_TEXT_LENGTH } from './limits';
import type { ObservedClip } from './types';

export function isStorableText(text: string): boolean {
  return text.length <= MAX_TEXT_LENGTH && text.trim() !== '';
}

export async function encryptText(
  { cipher }: Services,
  text: string,
  createdAt: number,
): Promise<NewEntry & { ciphertext: string }> {
  const [id, fingerprint, ciphertext] = await Promise.all([
    cipher.generateUuid(),
    cipher.fingerprint(text),
    cipher.encrypt(text),
  ]);
  return {
    id,
    fingerprint,
    ciphertext,
    fileName: null,
    mimeType: null,
    createdAt,
  };
}

/** Null for a clip that is private, blank, unreadable or over a size limit. */
export async function encryptClip(
  services: Services,
  { content, copiedAt }: ObservedClip,
): Promise<NewEntry | null> {
  switch (content.kind) {
    case 'private':
      return null;
    case 'text':
      return !content.isCut && isStorableText(content.text)
        ? encryptText(services, content.text, copiedAt)
        : null;
    case 'image': {
      const image = await services.images.storeImage(
        content.uri,
        MAX_IMAGE_BYTE_COUNT,
      );
      return (
        image && {
          ...image,
          id: await services.cipher.generateUuid(),
          ciphertext: null,
          mimeType: content.mimeType,
          createdAt: copiedAt,
        }
      );
    }
  }
}
