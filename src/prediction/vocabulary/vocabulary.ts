import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/services';
import type { Vocabulary } from '../types';

export function createVocabulary(_services: Services): Vocabulary {
  const skip = async () => {};
  return {
    state: createStore(() => ({ status: 'loading' as const, revision: 0 })),
    findWord: () => null,
    findCompletions: () => [],
    findNextWords: () => [],
    isForgotten: () => false,
    load: skip,
    recordUse: () => {},
    flush: skip,
    listWords: () => [],
    forgetWord: async () => skip,
    removeAll: skip,
  };
}
