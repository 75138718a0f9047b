import type { LanguageCode } from '../api/types';

const LANGUAGES_WITHOUT_DICTIONARY: readonly LanguageCode[] = [
  'et',
  'gu',
  'ja',
  'kn',
  'ml',
  'mr',
  'pa',
  'sw',
  'te',
  'th',
  'zh',
];

/** False for a language that gets only the user's learned words and no autocorrect. */
export function hasDictionary(code: LanguageCode): boolean {
  return !LANGUAGES_WITHOUT_DICTIONARY.includes(code);
}
