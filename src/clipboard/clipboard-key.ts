import type { Services } from '../services/services';
import { countEntries } from './entry-table';

export interface ClipboardKey {
  /**
   * Gives the key to the cipher. Resolves to false when the key is missing while entries exist.
   * Rejects when the key cannot be read now; the next call tries again.
   */
  unlock(): Promise<boolean>;
  /** Removes a stored key that cannot be read. Requires an empty history. Never rejects. */
  discardIfUnreadable(): Promise<void>;
}

export function createClipboardKey({
  cipher,
  database,
  secrets,
}: Services): ClipboardKey {
  let attempt: Promise<boolean> | null = null;
  let isUnlocked = false;

  async function loadKey(): Promise<boolean> {
    let key = await secrets.getSecret('clipboardKey');
    if (key === null) {
      if ((await countEntries(database)) > 0) {
        return false;
      }
      key = await cipher.generateKey();
      await secrets.setSecret('clipboardKey', key);
    }
    await cipher.setKey(key);
    isUnlocked = true;
    return true;
  }

  async function unlock(): Promise<boolean> {
    if (isUnlocked) {
      return true;
    }
    // Concurrent callers share one attempt, so that only one key is generated.
    attempt ??= loadKey().finally(() => {
      attempt = null;
    });
    return attempt;
  }

  return {
    unlock,
    async discardIfUnreadable() {
      await unlock()
        .catch(() => secrets.removeSecret('clipboardKey'))
        .catch(() => {});
    },
  };
}
