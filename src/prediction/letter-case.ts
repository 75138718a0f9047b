/* eslint-disable no-bitwise -- The dictionary stores letter case as a bit mask. */
import type { LanguageCode } from '../api/types';
import { capitalizeWord, toAllCaps, toUpperCase } from '../languages/casing';

export type LetterCase = 'lower' | 'capitalized' | 'upper' | 'mixed';

export function getLetterCase(text: string): LetterCase {
  if (text === text.toLowerCase()) {
    return 'lower';
  }
  const rest = text.slice(1);
  if (rest === rest.toLowerCase()) {
    return 'capitalized';
  }
  return text === text.toUpperCase() ? 'upper' : 'mixed';
}

/** Raises `word` to the case that the user typed. It never lowers a letter. */
export function applyLetterCase(
  word: string,
  letterCase: LetterCase,
  language: LanguageCode,
): string {
  if (letterCase === 'upper') {
    return toAllCaps(word, language);
  }
  // A word with its own inner capital, such as iPhone, keeps its first letter.
  return letterCase === 'lower' || getLetterCase(word) === 'mixed'
    ? word
    : capitalizeWord(word, language);
}

/** Converts character `i` to upper case where bit `i` of `mask` is set. */
export function applyCaseMask(
  word: string,
  mask: number,
  language: LanguageCode,
): string {
  let result = '';
  let index = 0;
  for (; mask >> index !== 0 && index < word.length; index++) {
    const character = word.charAt(index);
    result +=
      (mask >> index) & 1 ? toUpperCase(character, language) : character;
  }
  return result + word.slice(index);
}
