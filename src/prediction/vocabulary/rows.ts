import type { LearnedWord } from '../types';

export interface WordRow extends LearnedWord {
  /** The result of `getWordKey`. */
  key: string;
  /** The lead of `term` over the word's other letter cases. */
  caseVotes: number;
}

export interface PairRow {
  previousKey: string;
  nextKey: string;
  count: number;
  /** Epoch milliseconds. */
  lastUsed: number;
}

/** Keys hold no white space, so the result is unique. */
export function getPairId(previousKey: string, nextKey: string): string {
  return `${previousKey} ${nextKey}`;
}
