import type { LanguageCode } from '../api/types';
import { compareCosts, type Candidate } from './candidate';
import { convertToCost, IMPOSSIBLE } from './costs';
import { foldWord } from './folding';
import { PERSONAL, RANKING } from './parameters';
import type { VocabularyReader, WordCount } from './types';

export interface PersonalQuery {
  language: LanguageCode;
  previousWord: string | undefined;
  typed: string;
  /** Returns the cost of the keystrokes if they began the word `key`. */
  getPrefixCost(key: string): number;
}

const MAX_CANDIDATE_COUNT = 6;
const NEXT_WORD_COUNT = 6;
const COMPLETION_COUNT = 4;
/** Words that share this many first letters with the typed word may be its correction. */
const ANCHOR_LENGTH = 2;
const ANCHORED_WORD_COUNT = 8;
const MAX_PHRASE_LENGTH = 3;
const MIN_PHRASE_COUNT = 3;
const MIN_PHRASE_SHARE = 0.6;

/** Returns the user's own words that fit the keystrokes. A word can occur twice. */
export function findPersonalCandidates(
  vocabulary: VocabularyReader,
  { language, previousWord, typed, getPrefixCost }: PersonalQuery,
): Candidate[] {
  const typedLength = foldWord(typed, language).length;
  const candidates: Candidate[] = [];
  const addCandidate = (text: string, probability: number) => {
    const key = foldWord(text, language);
    const isComplete = key.length === typedLength;
    const prefixCost = getPrefixCost(key);
    if (prefixCost < IMPOSSIBLE) {
      const cost =
        prefixCost +
        convertToCost(probability) +
        (isComplete ? 0 : RANKING.completion);
      candidates.push({ key, text, cost, isComplete, isOffensive: false });
    }
  };

  if (previousWord) {
    const totalCount =
      (vocabulary.findWord(previousWord)?.count ?? 1) +
      PERSONAL.unseenPairCount;
    for (const { term, count } of vocabulary.findNextWords(
      previousWord,
      NEXT_WORD_COUNT,
    )) {
      addCandidate(
        term,
        (PERSONAL.pairWeight * (count - PERSONAL.pairDiscount)) / totalCount,
      );
    }
  }
  for (const { term, count } of findSimilarWords(vocabulary, typed)) {
    addCandidate(term, PERSONAL.wordProbability * Math.sqrt(count));
  }
  return candidates.sort(compareCosts).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the words that follow most uses of `firstWord`, as `my way` can follow `on`. */
export function findHabitualWords(
  vocabulary: VocabularyReader,
  firstWord: string,
): string[] {
  const phrase = [firstWord];
  while (phrase.length < MAX_PHRASE_LENGTH) {
    const last = phrase[phrase.length - 1];
    const [next] = vocabulary.findNextWords(last, 1);
    const useCount = vocabulary.findWord(last)?.count ?? Infinity;
    if (
      !next ||
      next.count < MIN_PHRASE_COUNT ||
      next.count < useCount * MIN_PHRASE_SHARE ||
      phrase.includes(next.term)
    ) {
      break;
    }
    phrase.push(next.term);
  }
  return phrase.slice(1);
}

function findSimilarWords(
  vocabulary: VocabularyReader,
  typed: string,
): WordCount[] {
  const completions = vocabulary.findCompletions(typed, COMPLETION_COUNT);
  if (typed.length <= ANCHOR_LENGTH) {
    return completions;
  }
  const anchored = vocabulary
    .findCompletions(typed.slice(0, ANCHOR_LENGTH), ANCHORED_WORD_COUNT)
    .filter(({ term }) => !completions.some(other => other.term === term));
  return [...completions, ...anchored];
}
