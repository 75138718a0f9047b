import type { LanguageCode } from '../api/types';

/** The languages that have a file in `assets/dictionaries`. */
export const DICTIONARY_LANGUAGES: readonly LanguageCode[] = (
  'ar bg bn ca cs da de el en es fa fi fil fr he hi hr hu id it ko lt lv ms ' +
  'nb nl pl pt ro ru sk sl sr sv ta tr uk ur vi'
).split(' ') as LanguageCode[];

/** False for a language that gets only the user's learned words and no autocorrect. */
export function hasDictionary(code: LanguageCode): boolean {
  return DICTIONARY_LANGUAGES.includes(code);
}
