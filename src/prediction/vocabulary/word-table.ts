import { PrefixIndex } from './prefix-index';
import type { WordRow } from './rows';

const MIN_LEARNED_COUNT = 2;
export const MAX_LEARNED_WORDS = 25000;
export const MAX_SINGLE_USE_WORDS = 5000;

export function isLearned(word: WordRow): boolean {
  return word.count >= MIN_LEARNED_COUNT;
}

/** The words in memory. Each map iterates from the least recently used word. */
export class WordTable {
  private readonly learnedWords = new Map<string, WordRow>();
  /** Bounded on their own, so that typing errors never evict a learned word. */
  private readonly singleUseWords = new Map<string, WordRow>();
  private readonly prefixIndex = new PrefixIndex();

  get(key: string): WordRow | undefined {
    return this.learnedWords.get(key) ?? this.singleUseWords.get(key);
  }

  getLearned(key: string): WordRow | undefined {
    return this.learnedWords.get(key);
  }

  listLearned(): WordRow[] {
    return [...this.learnedWords.values()];
  }

  findByPrefix(prefix: string, maxCount: number): WordRow[] {
    return this.prefixIndex.find(prefix, maxCount);
  }

  /** Adds or replaces the word and makes it the most recently used. */
  put(word: WordRow): void {
    this.delete(word.key);
    if (isLearned(word)) {
      this.learnedWords.set(word.key, word);
      this.prefixIndex.add(word);
    } else {
      this.singleUseWords.set(word.key, word);
    }
  }

  delete(key: string): void {
    const learnedWord = this.learnedWords.get(key);
    if (learnedWord) {
      this.prefixIndex.remove(learnedWord);
    }
    this.learnedWords.delete(key);
    this.singleUseWords.delete(key);
  }

  /** The word to evict while the table is over a limit. */
  findExcessWord(): WordRow | undefined {
    if (this.singleUseWords.size > MAX_SINGLE_USE_WORDS) {
      return this.singleUseWords.values().next().value;
    }
    if (this.learnedWords.size > MAX_LEARNED_WORDS) {
      return this.learnedWords.values().next().value;
    }
    return undefined;
  }
}
