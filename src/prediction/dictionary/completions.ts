/* eslint-disable no-bitwise -- A table element packs a word above a one-byte cost. */
import { findLowerBound } from './sorted-array';
import { NO_WORD, type Trie } from './trie';
import type { NgramContext, Successors } from './trigram-model';

/** Keeps the `maxCount` words of lowest stored cost, lowest first. */
class BestWords {
  readonly words: number[] = [];
  /** Only a word below this cost can still enter. */
  costLimit = NO_WORD;
  private readonly costs: number[] = [];

  constructor(private readonly maxCount: number) {}

  add(word: number, cost: number): void {
    const { words, costs, maxCount } = this;
    let index = Math.min(words.length, maxCount - 1);
    for (; index > 0 && costs[index - 1] > cost; index--) {
      words[index] = words[index - 1];
      costs[index] = costs[index - 1];
    }
    words[index] = word;
    costs[index] = cost;
    if (words.length === maxCount) {
      this.costLimit = costs[maxCount - 1];
    }
  }
}

/** Returns the likeliest listed successors below `prefix`: `maxCount` of each order. */
export function findSuccessorWords(
  trie: Trie,
  { bigrams, trigrams }: NgramContext,
  prefix: number,
  maxCount: number,
): number[] {
  const prefixEnd = trie.getSubtreeEnd(prefix);
  return [
    ...findBestInRange(trigrams, prefix + 1, prefixEnd, maxCount),
    ...findBestInRange(bigrams, prefix + 1, prefixEnd, maxCount),
  ];
}

/** Returns the `maxCount` most frequent words below `prefix`. */
export function findFrequentWords(
  trie: Trie,
  prefix: number,
  maxCount: number,
): number[] {
  const { subtreeCosts, subtreeSizes, wordCosts } = trie;
  const best = new BestWords(maxCount);
  const end = trie.getSubtreeEnd(prefix);
  let costLimit = best.costLimit;
  let node = prefix + 1;
  while (node < end) {
    if (subtreeCosts[node] >= costLimit) {
      node += subtreeSizes[node];
      continue;
    }
    if (wordCosts[node] < costLimit) {
      best.add(node, wordCosts[node]);
      costLimit = best.costLimit;
    }
    node++;
  }
  return best.words;
}

function findBestInRange(
  { entries, start, end }: Successors,
  firstWord: number,
  endWord: number,
  maxCount: number,
): number[] {
  const best = new BestWords(maxCount);
  const rangeStart = findLowerBound(entries, firstWord << 8, start, end);
  const rangeEnd = findLowerBound(entries, endWord << 8, rangeStart, end);
  let costLimit = best.costLimit;
  for (let index = rangeStart; index < rangeEnd; index++) {
    if ((entries[index] & 0xff) < costLimit) {
      best.add(entries[index] >> 8, entries[index] & 0xff);
      costLimit = best.costLimit;
    }
  }
  return best.words;
}
