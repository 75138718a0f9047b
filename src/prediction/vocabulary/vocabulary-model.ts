import type {
  LearnedWord,
  VocabularyReader,
  WordCount,
  WordUse,
} from '../types';
import { PairTable } from './pair-table';
import { takeMatches } from './ranked-list';
import type { PairRow, WordRow } from './rows';
import type { VocabularyStorage } from './vocabulary-storage';
import { getWordKey, hashWordKey, tallyCase } from './word-forms';
import { isLearned, WordTable } from './word-table';

/** What `forget` removed, for `restore`. */
export interface Removal {
  key: string;
  word: WordRow | undefined;
  pairs: PairRow[];
  wasForgotten: boolean;
}

function toWordCount(word: WordRow, count = word.count): WordCount {
  return { term: word.term, count, hasKnownCase: word.caseVotes > 0 };
}

/** The learning rules, applied in memory. Every change is also handed to `storage`. */
export class VocabularyModel implements VocabularyReader {
  private readonly words = new WordTable();
  private readonly pairs = new PairTable();
  private readonly forgottenHashes = new Set<number>();

  constructor(private readonly storage: VocabularyStorage) {}

  async load(): Promise<void> {
    await this.storage.readForgottenHashes(hash =>
      this.forgottenHashes.add(hash),
    );
    await this.storage.readWords(word => this.words.put(word));
    await this.storage.readPairs(pair => this.pairs.put(pair));
  }

  findWord(word: string): WordCount | null {
    const learnedWord = this.words.getLearned(this.resolveKey(word));
    return learnedWord ? toWordCount(learnedWord) : null;
  }

  findCompletions(prefix: string, maxCount: number): WordCount[] {
    return this.words
      .findByPrefix(getWordKey(prefix), maxCount)
      .map(word => toWordCount(word));
  }

  findNextWords(previousWord: string, maxCount: number): WordCount[] {
    const pairs = takeMatches(
      this.pairs.listAfter(this.resolveKey(previousWord)),
      maxCount,
      pair => this.words.getLearned(pair.nextKey) !== undefined,
    );
    return pairs.flatMap(pair => {
      const word = this.words.getLearned(pair.nextKey);
      return word ? [toWordCount(word, pair.count)] : [];
    });
  }

  isForgotten(word: string): boolean {
    return (
      this.forgottenHashes.size > 0 &&
      this.forgottenHashes.has(hashWordKey(this.resolveKey(word)))
    );
  }

  listWords(): LearnedWord[] {
    return this.words
      .listLearned()
      .reverse()
      .sort((left, right) => right.count - left.count)
      .map(({ term, count, lastUsed, source }) => ({
        term,
        count,
        lastUsed,
        source,
      }));
  }

  /** Returns whether the word is learned after this use. */
  recordUse(use: WordUse, time: number): boolean {
    const key = getWordKey(use.word, use.language);
    const knownWord = this.words.get(key);
    const word: WordRow = {
      key,
      ...tallyCase(knownWord, use),
      count: (knownWord?.count ?? 0) + 1,
      lastUsed: time,
      source: knownWord?.source === 'typed' ? 'typed' : use.source,
    };
    this.saveWord(word);
    if (isLearned(word)) {
      this.clearForgotten(key);
    }

    if (use.previousWord !== null) {
      const previousKey = getWordKey(use.previousWord, use.language);
      const count = (this.pairs.get(previousKey, key)?.count ?? 0) + 1;
      this.savePair({ previousKey, nextKey: key, count, lastUsed: time });
    }
    return isLearned(word);
  }

  forget(term: string): Removal {
    const key = this.resolveKey(term);
    const hash = hashWordKey(key);
    const removal = {
      key,
      word: this.words.get(key),
      pairs: this.pairs.listWith(key),
      wasForgotten: this.forgottenHashes.has(hash),
    };
    if (removal.word) {
      this.deleteWord(removal.word);
    }
    this.forgottenHashes.add(hash);
    this.storage.saveForgottenHash(hash);
    return removal;
  }

  restore({ key, word, pairs, wasForgotten }: Removal): void {
    if (!wasForgotten) {
      this.clearForgotten(key);
    }
    if (word) {
      this.saveWord(word);
    }
    pairs.forEach(pair => this.savePair(pair));
  }

  /** A lookup names no language, so a capital I that matches no word is tried as Turkish. */
  private resolveKey(word: string): string {
    const key = getWordKey(word);
    if (!word.includes('I') || this.words.get(key)) {
      return key;
    }
    return this.words.get(getWordKey(word, 'tr'))?.key ?? key;
  }

  private clearForgotten(key: string): void {
    const hash = hashWordKey(key);
    if (this.forgottenHashes.delete(hash)) {
      this.storage.deleteForgottenHash(hash);
    }
  }

  private saveWord(word: WordRow): void {
    this.words.put(word);
    this.storage.saveWord(word);
    const excessWord = this.words.findExcessWord();
    if (excessWord) {
      this.deleteWord(excessWord);
    }
  }

  private deleteWord(word: WordRow): void {
    this.pairs.listWith(word.key).forEach(pair => this.deletePair(pair));
    this.words.delete(word.key);
    this.storage.deleteWord(word);
  }

  /** Skips a pair with an unrecorded word, such as one that was pasted or translated. */
  private savePair(pair: PairRow): void {
    if (!this.words.get(pair.previousKey) || !this.words.get(pair.nextKey)) {
      return;
    }
    this.pairs.put(pair);
    this.storage.savePair(pair);
    const excessPair = this.pairs.findExcessPair();
    if (excessPair) {
      this.deletePair(excessPair);
    }
  }

  private deletePair(pair: PairRow): void {
    this.pairs.delete(pair);
    this.storage.deletePair(pair);
  }
}
