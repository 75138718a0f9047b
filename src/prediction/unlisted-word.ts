import { convertToCost } from './costs';
import type { Dictionary } from './dictionary/dictionary';
import { STORED_COST_SCALE } from './dictionary/section-reader';
import { NOT_FOUND } from './dictionary/sorted-array';
import { ROOT, type Trie } from './dictionary/trie';
import { UNLISTED } from './parameters';

const WORD_BOUNDARY = 0;
const MIN_STEM_LENGTH = 4;
/** Emphasis, as in `sooo`, says nothing about the spelling of the word. */
const REPEATED_LETTERS = /(.)\1{2,}/g;

/**
 * Returns the cost of `key` given that the word is not in the trie. It is the
 * lowest of three readings: a rare word, a new ending on a listed stem (an
 * inflection or a compound), and an arbitrary spelling.
 */
export function getUnlistedSpellingCost(
  dictionary: Dictionary,
  key: string,
): number {
  const letters = key.replace(REPEATED_LETTERS, '$1');
  const letterCosts = getLetterCosts(dictionary, letters);
  const costs = [UNLISTED.surcharge + sumLetterCosts(letterCosts)];
  const stem = findLongestPrefix(dictionary.trie, letters);
  if (stem.length >= MIN_STEM_LENGTH) {
    costs.push(
      UNLISTED.newEnding +
        dictionary.trie.subtreeCosts[stem.node] * STORED_COST_SCALE +
        sumLetterCosts(letterCosts.slice(stem.length)),
    );
  }
  if (dictionary.rareWords.has(key)) {
    costs.push(
      UNLISTED.rareWord + convertToCost(1 / dictionary.rareWords.keyCount),
    );
  }
  return Math.min(...costs);
}

/** Returns the character model's cost of each letter, then of the word's end. */
function getLetterCosts(
  { trie, characterModel }: Dictionary,
  key: string,
): number[] {
  const costs: number[] = [];
  let first = NOT_FOUND;
  let second = WORD_BOUNDARY;
  for (let index = 0; index <= key.length; index++) {
    const symbol =
      index < key.length ? trie.getSymbol(key[index]) : WORD_BOUNDARY;
    costs.push(
      characterModel.getCost(characterModel.findContext(first, second), symbol),
    );
    first = second;
    second = symbol;
  }
  return costs;
}

function sumLetterCosts(letterCosts: readonly number[]): number {
  const cost = Math.min(
    letterCosts.reduce((sum, letterCost) => sum + letterCost, 0),
    letterCosts.length * UNLISTED.maxLetterCost,
  );
  return Math.round((cost * UNLISTED.spellingPercent) / 100);
}

function findLongestPrefix(
  trie: Trie,
  key: string,
): { node: number; length: number } {
  let node = ROOT;
  let length = 0;
  for (; length < key.length; length++) {
    const child = trie.findChild(node, trie.getSymbol(key[length]));
    if (child === NOT_FOUND) {
      break;
    }
    node = child;
  }
  return { node, length };
}
