import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/services';
import type { Clipboard, CopiedText, HistoryState } from './types';

export function createClipboard(_services: Services): Clipboard {
  const skip = async () => {};
  return {
    copiedText: createStore<CopiedText | null>(() => null),
    history: {
      state: createStore<HistoryState>(() => ({
        status: 'loading',
        pinned: [],
        recent: [],
      })),
      load: skip,
      setPinned: skip,
      addPinnedText: skip,
      editPinnedText: skip,
      movePinned: skip,
      deleteEntry: skip,
      clearRecent: skip,
      deleteAll: skip,
    },
  };
}
