import type { LanguageCode } from '../../api/types';
import {
  capitalizeWord,
  toLowerCase,
  toUpperCase,
} from '../../languages/casing';
import type { WordUse } from '../types';
import type { WordRow } from './rows';

const MAX_WORD_LENGTH = 48;
const MAX_CASE_VOTES = 3;
const LETTER = /\p{L}/u;
const WHITE_SPACE = /\s/;
const LOWER_CASE_ASCII = /^[a-z']*$/;

/** `hash * HASH_MULTIPLIER` stays below 2^53, so the arithmetic is exact. */
const HASH_MODULUS = 2 ** 36 - 5;
const HASH_MULTIPLIER = 65599;

export function isLearnable(word: string): boolean {
  return (
    word.length <= MAX_WORD_LENGTH &&
    LETTER.test(word) &&
    !WHITE_SPACE.test(word)
  );
}

/**
 * The stored lookup key: lower case, a straight apostrophe, and Hangul as jamo so that an
 * unfinished syllable is a prefix. Changing it needs a migration.
 */
export function getWordKey(
  word: string,
  language: LanguageCode = 'en',
): string {
  if (LOWER_CASE_ASCII.test(word)) {
    return word;
  }
  return toLowerCase(word.normalize('NFC'), language)
    .replace(/\u2019/g, "'")
    .replace(/[\uac00-\ud7a3]+/g, syllables => syllables.normalize('NFD'));
}

/** The stored form of a forgotten word. Changing it needs a migration. */
export function hashWordKey(key: string): number {
  let hash = key.length;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

type CaseTally = Pick<WordRow, 'term' | 'caseVotes'>;

function isAllCaps(word: string, language: LanguageCode): boolean {
  return (
    word.length > 1 &&
    word === toUpperCase(word, language) &&
    word !== toLowerCase(word, language)
  );
}

/** A running majority vote over letter cases. Capitals that only start a sentence, or fill one, abstain. */
export function tallyCase(
  tally: CaseTally | undefined,
  { word, previousWord, language = 'en' }: WordUse,
): CaseTally {
  const lowerCaseWord = toLowerCase(word, language);
  const { term, caseVotes } = tally ?? { term: lowerCaseWord, caseVotes: 0 };
  const isSentenceCase =
    previousWord === null &&
    word !== lowerCaseWord &&
    word === capitalizeWord(lowerCaseWord, language);
  const isEmphasis =
    isAllCaps(word, language) &&
    (previousWord === null || isAllCaps(previousWord, language));

  if (isSentenceCase || isEmphasis) {
    return { term, caseVotes };
  }
  if (word === term || caseVotes === 0) {
    return { term: word, caseVotes: Math.min(caseVotes + 1, MAX_CASE_VOTES) };
  }
  return { term, caseVotes: caseVotes - 1 };
}
