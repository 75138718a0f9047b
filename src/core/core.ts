import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type AccountStore,
  createAccountStore,
} from '../account/account-store';
import { createClipboard } from '../clipboard/clipboard';
import type { Clipboard } from '../clipboard/types';
import type { Vocabulary } from '../prediction/types';
import { createVocabulary } from '../prediction/vocabulary/vocabulary';
import type { Services } from '../services/services';
import {
  createLanguagePair,
  type LanguagePair,
} from '../settings/language-pair';
import { createSettings, type Settings } from '../settings/settings';
import type { StoredState } from '../settings/stored-state';

/** A companion screen that the keyboard links to. */
export type Destination = 'signIn' | 'verify' | 'upgrade' | 'settings';

/** The state that the companion and the keyboard share. One exists for each process. */
export interface Core {
  services: Services;
  settings: StoredState<Settings>;
  languagePair: StoredState<LanguagePair>;
  account: AccountStore;
  clipboard: Clipboard;
  vocabulary: Vocabulary;
  /** Set by the keyboard; the companion navigates there and resets it, after a cold start too. */
  pendingDestination: StoreApi<Destination | null>;
}

export function createCore(services: Services): Core {
  return {
    services,
    settings: createSettings(services),
    languagePair: createLanguagePair(services),
    account: createAccountStore(services),
    clipboard: createClipboard(services),
    vocabulary: createVocabulary(services),
    pendingDestination: createStore<Destination | null>(() => null),
  };
}

export function openDestination(core: Core, destination: Destination): void {
  core.pendingDestination.setState(destination);
  core.services.keyboardWindow.openCompanion();
}
