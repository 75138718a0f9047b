import type { LanguageCode } from '../api/types';
import { toLowerCase } from '../languages/casing';

const LOWER_CASE_ASCII = /^[a-z']*$/;
const HANGUL_SYLLABLES = /[\uac00-\ud7a3]+/g;
const HANGUL_JAMO = /[\u1100-\u11ff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Variants that Unicode does not decompose into their base letter and an accent. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ß: 's',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ς: 'σ',
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ة: 'ه',
};

/**
 * Returns the dictionary's lookup key: lower case, a straight apostrophe and
 * Hangul as jamo. The builder's `folding.py` applies the same rules.
 */
export function foldWord(text: string, language: LanguageCode): string {
  if (LOWER_CASE_ASCII.test(text)) {
    return text;
  }
  return toLowerCase(text.normalize('NFC'), language)
    .replace(/’/g, "'")
    .replace(HANGUL_SYLLABLES, syllables => syllables.normalize('NFD'));
}

/** Reverses the decomposition of Hangul in a lookup key. */
export function composeHangul(key: string): string {
  return HANGUL_JAMO.test(key) ? key.normalize('NFC') : key;
}

/** Returns `character` without its accent: `n` for `ñ`. */
export function getBaseLetter(character: string): string {
  return (
    BASE_LETTERS[character] ??
    character.normalize('NFD').replace(COMBINING_ACCENTS, '')
  );
}
