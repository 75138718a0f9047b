import type { LanguageCode } from '../api/types';
import type { ReadonlyStore } from '../services/store';

/** x in key widths and y in row heights; the centre of the top left key is (0.5, 0.5). */
export interface KeyPoint {
  x: number;
  y: number;
}

export interface PredictionInput {
  /** The text before the current word. Empty at the start of the field. */
  context: string;
  /** The current word as typed. Empty when asking for the next word. */
  typed: string;
  /** One entry for each character of `typed`; null for a character without a touch. */
  taps: readonly (KeyPoint | null)[];
}

export interface Prediction {
  /** Best first, in display case, without `typed` itself. A candidate may hold a space. */
  candidates: string[];
  /** The text that Space commits instead of `typed`, or null to keep it. */
  correction: string | null;
}

export interface Predictor {
  /**
   * Loads the dictionaries of `languages` (the current one first) and releases the others.
   * `keyCenters` maps each lower-case character of the layout to its key.
   */
  setLanguages(
    languages: readonly LanguageCode[],
    keyCenters: ReadonlyMap<string, KeyPoint>,
  ): Promise<void>;
  predict(input: PredictionInput): Prediction;
}

export type WordSource = 'typed' | 'accepted';

export interface LearnedWord {
  term: string;
  count: number;
  /** Epoch milliseconds. */
  lastUsed: number;
  source: WordSource;
}

export interface WordCount {
  /** In the user's own letter case. */
  term: string;
  count: number;
  /** False when no case prevails, as for a word that only ever started a sentence. */
  hasKnownCase?: boolean;
}

/** What the predictor reads on every key. Lookups are synchronous and ignore letter case. */
export interface VocabularyReader {
  /** Null until the word has been used twice. */
  findWord(word: string): WordCount | null;
  /** Learned words that start with `prefix`, most used first. */
  findCompletions(prefix: string, maxCount: number): WordCount[];
  /** Learned words that followed `previousWord`, with the pair's count, most used first. */
  findNextWords(previousWord: string, maxCount: number): WordCount[];
  /** True for a word that the user removed. It is neither suggested nor applied. */
  isForgotten(word: string): boolean;
}

export interface WordUse {
  word: string;
  /** Null at the start of a sentence. */
  previousWord: string | null;
  source: WordSource;
  /** The typing language, for its casing rules. English rules apply without it. */
  language?: LanguageCode;
}

/** The user's own words, shared by the keyboard and the companion. */
export interface Vocabulary extends VocabularyReader {
  /** `revision` increases when `listWords` has changed; for recorded uses, at the next `flush`. */
  state: ReadonlyStore<{
    status: 'loading' | 'ready' | 'failed';
    revision: number;
  }>;
  /** Reads the database once. Calling it again after a failure retries. */
  load(): Promise<void>;
  /** Counts in memory and schedules a write. The caller checks the setting and the field. */
  recordUse(use: WordUse): void;
  /** Publishes and writes pending counts now. */
  flush(): Promise<void>;
  /** Most used first. */
  listWords(): LearnedWord[];
  /** Removes the word and its pairs, and stops suggesting it. Resolves to a function that undoes it. */
  forgetWord(word: string): Promise<() => Promise<void>>;
  removeAll(): Promise<void>;
}
