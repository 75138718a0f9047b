import type { LanguageCode } from '../api/types';
import { findEmojiForWord } from './find-emoji-for-word';
import { en } from './generated/en';
import { getEmojiLocale } from './generated/locales';
import { splitSearchWords } from './search-words';
import type { Emoji } from './types';

const MAX_RESULT_COUNT = 60;

/** Shorter terms match only the start of a word. Longer ones also match inside a compound. */
const MIN_INFIX_LENGTH = 4;

const SCORE = {
  suggestedEmoji: 100,
  wholeName: 20,
  nameWord: 5,
  keyword: 4,
  namePrefix: 3,
  keywordPrefix: 2,
  infix: 1,
  none: 0,
};

/** Returns a function that scores one line of a search index against `term`. */
function createTermScorer(term: string): (line: string) => number {
  const prefix = ` ${term}`;
  const word = ` ${term} `;
  const weakestMatch = term.length < MIN_INFIX_LENGTH ? prefix : term;
  return line => {
    if (!line.includes(weakestMatch)) {
      return SCORE.none;
    }
    const nameEnd = line.indexOf('|');
    const wordIndex = line.indexOf(word);
    if (wordIndex >= 0) {
      return wordIndex < nameEnd ? SCORE.nameWord : SCORE.keyword;
    }
    const prefixIndex = line.indexOf(prefix);
    if (prefixIndex >= 0) {
      return prefixIndex < nameEnd ? SCORE.namePrefix : SCORE.keywordPrefix;
    }
    return SCORE.infix;
  };
}

/** Returns a function that scores a line against all `terms`; every term must match. */
function createLineScorer(terms: readonly string[]): (line: string) => number {
  const termScorers = terms.map(createTermScorer);
  const wholeName = ` ${terms.join(' ')} |`;
  return line => {
    let total = 0;
    for (let index = 0; index < termScorers.length; index++) {
      const score = termScorers[index](line);
      if (score === SCORE.none) {
        return SCORE.none;
      }
      total += score;
    }
    return line.startsWith(wholeName) ? total + SCORE.wholeName : total;
  };
}

/** Returns a search over `emojis` by their words in `language` and in English, best match first. */
export function createEmojiSearch(
  emojis: readonly Emoji[],
  language: LanguageCode,
): (query: string) => Emoji[] {
  const englishLines = en.searchIndex.split('\n');
  const localLines =
    language === 'en'
      ? undefined
      : getEmojiLocale(language)?.searchIndex.split('\n');

  return query => {
    const terms = splitSearchWords(query);
    if (terms.length === 0) {
      return [];
    }
    const scoreLine = createLineScorer(terms);
    const suggestedText = findEmojiForWord(query.trim(), language);
    // Scores are small integers, so buckets sort the matches and keep the catalog's order.
    const emojisByScore: Emoji[][] = [];
    emojis.forEach(emoji => {
      const score =
        emoji.text === suggestedText
          ? SCORE.suggestedEmoji
          : Math.max(
              scoreLine(englishLines[emoji.index]),
              localLines ? scoreLine(localLines[emoji.index]) : SCORE.none,
            );
      if (score !== SCORE.none) {
        (emojisByScore[score] ??= []).push(emoji);
      }
    });
    return emojisByScore.reverse().flat().slice(0, MAX_RESULT_COUNT);
  };
}
