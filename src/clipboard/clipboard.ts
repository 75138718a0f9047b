import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createClipboardKey } from './clipboard-key';
import { watchCopiedText } from './copied-text';
import { createHistory } from './history';
import { watchSystemClip } from './system-clip';
import type { Clipboard, ObservedClip } from './types';

export function createClipboard(services: Services): Clipboard {
  const key = createClipboardKey(services);
  const systemClip = watchSystemClip(services);
  const pasteOffer = createStore<ObservedClip | null>(() => null);
  const dismissPasteOffer = () => pasteOffer.setState(null, true);
  systemClip.subscribe(clip => pasteOffer.setState(clip, true));

  return {
    systemClip,
    copiedText: watchCopiedText(systemClip, key, services.cipher),
    history: createHistory({
      services,
      key,
      systemClip,
      onDelete: dismissPasteOffer,
    }),
    pasteOffer,
    dismissPasteOffer,
  };
}
