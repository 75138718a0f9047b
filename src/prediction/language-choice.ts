import type { SentenceContext } from './context';
import type { Dictionary } from './dictionary/dictionary';
import { NOT_FOUND } from './dictionary/sorted-array';
import { foldWord } from './folding';
import { RANKING } from './parameters';

const EVIDENCE_WORD_COUNT = 4;
const UNLISTED_WORD_COST = 1700;

/**
 * Returns the cost of the next word being in each dictionary's language, from
 * the frequencies of the last words. The likeliest language costs 0.
 */
export function getLanguageCosts(
  dictionaries: readonly Dictionary[],
  { recentWords }: SentenceContext,
): number[] {
  const words =
    dictionaries.length > 1 ? recentWords.slice(-EVIDENCE_WORD_COUNT) : [];
  const costs = dictionaries.map((dictionary, index) =>
    words.reduce(
      (cost, word) => cost + getFrequencyCost(dictionary, word),
      index === 0 ? 0 : RANKING.secondaryLanguage,
    ),
  );
  const lowestCost = Math.min(...costs);
  return costs.map(cost =>
    Math.min(cost - lowestCost, RANKING.maxLanguageEvidence),
  );
}

function getFrequencyCost(
  { trie, language }: Dictionary,
  text: string,
): number {
  const word = trie.findWord(foldWord(text, language));
  return word === NOT_FOUND ? UNLISTED_WORD_COST : trie.getFrequencyCost(word);
}
