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
        const cost =
          beam.costs[index] +
          spaceCost +
          secondCost +
          model.getCorrectionCost(first) +
          model.getFollowingWordCost(first, second);
        if (!best || cost < best.cost) {
          best = { words: [first, second], cost };
        }
      }
    }
  }
  return best;
}

function findWordOrContraction(trie: Trie, key: string): number {
  const word = trie.findWord(key);
  return word !== NOT_FOUND || key.length < 3
    ? word
    : trie.findWord(`${key.slice(0, -1)}'${key.slice(-1)}`);
}
