import type { LanguageCode } from '../api/types';
import { isLanguageCode, matchLocales } from '../languages/language-table';
import type { Services } from '../services/services';
import { createStoredState, type StoredState } from './stored-state';
import { isBoolean } from './validators';

export interface LanguagePair {
  theirLang: LanguageCode | 'auto';
  myLang: LanguageCode;
  translationModeOn: boolean;
}

export function createLanguagePair({
  preferences,
  device,
}: Services): StoredState<LanguagePair> {
  return createStoredState<LanguagePair>({
    preferences,
    key: 'languagePair',
    defaults: {
      theirLang: 'auto',
      myLang: matchLocales(device.locales)[0] ?? 'en',
      translationModeOn: false,
    },
    validators: {
      theirLang: value => value === 'auto' || isLanguageCode(value),
      myLang: isLanguageCode,
      translationModeOn: isBoolean,
    },
  });
}
