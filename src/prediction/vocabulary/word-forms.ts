import type { LanguageCode } from '../../api/types';
import { capitalizeWord, toLowerCase } from '../../languages/casing';
import { foldWord } from '../folding';
import { getLetterCase } from '../letter-case';
import type { WordUse } from '../types';
import type { WordRow } from './rows';

const MAX_WORD_LENGTH = 48;
const MAX_CASE_VOTES = 3;
const LETTER = /\p{L}/u;
const WHITE_SPACE = /\s/;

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

/** The stored lookup key. A change to `foldWord` therefore needs a migration. */
export function getWordKey(
  word: string,
  language: LanguageCode = 'en',
): string {
  return foldWord(word, language);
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
    getLetterCase(word) === 'upper' &&
    (previousWord === null || getLetterCase(previousWord) === 'upper');

  if (isSentenceCase || isEmphasis) {
    return { term, caseVotes };
  }
  if (word === term || caseVotes === 0) {
    return { term: word, caseVotes: Math.min(caseVotes + 1, MAX_CASE_VOTES) };
  }
  return { term, caseVotes: caseVotes - 1 };
}
