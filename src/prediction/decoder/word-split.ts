import { NOT_FOUND } from '../dictionary/sorted-array';
import type { Trie } from '../dictionary/trie';
import type { LanguageModel } from '../language-model';
import { EDIT } from '../parameters';
import type { BeamSearch } from './beam-search';

export interface WordSplit {
  words: [number, number];
  cost: number;
}

/** How many of a beam's best hypotheses are tried as the first word. */
const FIRST_WORD_COUNT = 4;
const MAX_FREQUENT_PAIR_COST = 1250;
/** How much the first word must lower the cost of the second, in a less frequent pair. */
const MIN_ASSOCIATION = 100;

/**
 * Returns the likeliest reading of `key` as two words whose space was missed
 * (`inthe`) or hit a letter (`inbthe`). Only the first word may have errors.
 */
export function findBestSplit(
  trie: Trie,
  { observations, beams }: BeamSearch,
  model: LanguageModel,
  key: string,
): WordSplit | null {
  let best: WordSplit | null = null;
  let secondCost = 0;
  for (let start = key.length - 1; start > 0; start--) {
    secondCost += observations[start].literalCost;
    const second = findWordOrContraction(trie, key.slice(start));
    if (second === NOT_FOUND) {
      continue;
    }
    const spaces = [{ beam: beams[start], cost: EDIT.missedSpace }];
    if (start > 1 && observations[start - 1].isAboveSpaceBar) {
      spaces.push({ beam: beams[start - 1], cost: EDIT.mistypedSpace });
    }
    for (const { beam, cost: spaceCost } of spaces) {
      const count = Math.min(beam.nodes.length, FIRST_WORD_COUNT);
      for (let index = 0; index < count; index++) {
        const first = beam.nodes[index];
        if (!trie.isWord(first)) {
          continue;
        }
        const followingCost = model.getFollowingWordCost(first, second);
        const cost =
          beam.costs[index] +
          spaceCost +
          secondCost +
          model.getCorrectionCost(first) +
          followingCost;
        if (
          (!best || cost < best.cost) &&
          isUsualPair(trie, first, second, followingCost)
        ) {
          best = { words: [first, second], cost };
        }
      }
    }
  }
  return best;
}

/** Compounds and names must not be split into any two words that happen to spell them. */
function isUsualPair(
  trie: Trie,
  first: number,
  second: number,
  followingCost: number,
): boolean {
  return (
    trie.getFrequencyCost(first) + followingCost <= MAX_FREQUENT_PAIR_COST ||
    trie.getFrequencyCost(second) - followingCost >= MIN_ASSOCIATION
  );
}

function findWordOrContraction(trie: Trie, key: string): number {
  const word = trie.findWord(key);
  return word !== NOT_FOUND || key.length < 3
    ? word
    : trie.findWord(`${key.slice(0, -1)}'${key.slice(-1)}`);
}
