import { createStore } from 'zustand/vanilla';
import type { CipherService } from '../services/storage';
import type { ReadonlyStore } from '../services/store';
import type { ClipboardKey } from './clipboard-key';
import type { CopiedText, ObservedClip } from './types';

/** Publishes each text clip once, together with its fingerprint. */
export function watchCopiedText(
  systemClip: ReadonlyStore<ObservedClip | null>,
  key: ClipboardKey,
  cipher: CipherService,
): ReadonlyStore<CopiedText | null> {
  const copiedText = createStore<CopiedText | null>(() => null);

  async function computeFingerprint(text: string): Promise<string | null> {
    try {
      return (await key.unlock()) ? await cipher.fingerprint(text) : null;
    } catch {
      return null;
    }
  }

  systemClip.subscribe(async clip => {
    if (clip?.content.kind !== 'text') {
      copiedText.setState(null, true);
      return;
    }
    const { copiedAt, isOwn } = clip;
    const { text } = clip.content;
    const fingerprint = await computeFingerprint(text);
    if (systemClip.getState() === clip) {
      copiedText.setState({ text, fingerprint, copiedAt, isOwn }, true);
    }
  });
  return copiedText;
}
