import {
  isTypingLanguage,
  matchLocales,
  type TypingLanguageCode,
} from '../languages/language-table';
import type { HapticStrength } from '../services/keyboard-window';
import type { Services } from '../services/services';
import { THEME_NAMES, type ThemeName } from '../theme/palettes';
import { createStoredState, type StoredState } from './stored-state';
import {
  allowNull,
  allowRange,
  allowValues,
  isBoolean,
  isString,
} from './validators';

export const HEIGHT_PERCENT_RANGE = { minimum: 80, maximum: 130 } as const;

export interface Settings {
  theme: ThemeName;
  heightPct: number;
  haptics: boolean;
  hapticStrength: HapticStrength;
  sound: boolean;
  volume: number;
  autoCap: boolean;
  autoCorrect: boolean;
  prediction: boolean;
  learning: boolean;
  autoTranslateClipboard: boolean;
  screenshotsFolderUri: string | null;
  /** In the order that the globe key cycles them. Never empty. */
  typingLanguages: readonly TypingLanguageCode[];
  /** The language that the globe key last chose. Read it through `getTypingLanguage`. */
  lastTypingLanguage: TypingLanguageCode | null;
}

export function getTypingLanguage({
  typingLanguages,
  lastTypingLanguage,
}: Settings): TypingLanguageCode {
  return (
    typingLanguages.find(code => code === lastTypingLanguage) ??
    typingLanguages[0]
  );
}

export function createSettings({
  preferences,
  device,
}: Services): StoredState<Settings> {
  const phoneLanguages = matchLocales(device.locales).filter(isTypingLanguage);
  return createStoredState<Settings>({
    preferences,
    key: 'settings',
    defaults: {
      theme: 'signature',
      heightPct: 100,
      haptics: true,
      hapticStrength: 2,
      sound: false,
      volume: 0.5,
      autoCap: true,
      autoCorrect: true,
      prediction: true,
      learning: true,
      autoTranslateClipboard: true,
      screenshotsFolderUri: null,
      typingLanguages: phoneLanguages.length > 0 ? phoneLanguages : ['en'],
      lastTypingLanguage: null,
    },
    validators: {
      theme: allowValues(THEME_NAMES),
      heightPct: allowRange(
        HEIGHT_PERCENT_RANGE.minimum,
        HEIGHT_PERCENT_RANGE.maximum,
      ),
      haptics: isBoolean,
      hapticStrength: allowValues([1, 2, 3]),
      sound: isBoolean,
      volume: allowRange(0, 1),
      autoCap: isBoolean,
      autoCorrect: isBoolean,
      prediction: isBoolean,
      learning: isBoolean,
      autoTranslateClipboard: isBoolean,
      screenshotsFolderUri: allowNull(isString),
      typingLanguages: value =>
        Array.isArray(value) &&
        value.length > 0 &&
        value.every(isTypingLanguage),
      lastTypingLanguage: allowNull(isTypingLanguage),
    },
  });
}
