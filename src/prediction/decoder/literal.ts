import type { Dictionary } from '../dictionary/dictionary';
import { NOT_FOUND } from '../dictionary/sorted-array';
import { NO_SYMBOL } from '../dictionary/trie';
import type { LanguageModel } from '../language-model';
import { CORRECTION_MARGIN } from '../parameters';
import type { KeyPoint } from '../types';

export interface TypedWord {
  key: string;
  /** One for each character of `key`. */
  taps: readonly (KeyPoint | null)[];
  /** True when its capitals suggest a name or an acronym. */
  isNameLike: boolean;
}

/** The typed word taken at face value, in one language. */
export interface Literal {
  cost: number;
  /** How much less than `cost` a correction must cost. */
  margin: number;
  /** The trie's entry, or null for an unlisted word. */
  entry: { text: string; frequencyCost: number; isOffensive: boolean } | null;
  /** True for a listed word and for one in the rare-word filter. */
  isKnown: boolean;
  /** False when it has a digit, a symbol or a letter that the language lacks. */
  isInAlphabet: boolean;
}

/** `inputCost` is the cost of the keystrokes given that `key` was intended. */
export function readLiteral(
  dictionary: Dictionary,
  model: LanguageModel,
  { key, isNameLike }: TypedWord,
  inputCost: number,
): Literal {
  const { trie, rareWords } = dictionary;
  const word = trie.findWord(key);
  const isListed = word !== NOT_FOUND;
  const isKnown = isListed || rareWords.has(key);
  return {
    cost:
      inputCost +
      (isListed
        ? model.getTypedWordCost(word)
        : model.getUnlistedWordCost(key)),
    margin:
      getMargin(dictionary, key, isKnown) +
      (isNameLike ? CORRECTION_MARGIN.name : 0),
    entry: isListed
      ? {
          text: dictionary.getDisplayText(word),
          frequencyCost: trie.getFrequencyCost(word),
          isOffensive: dictionary.isOffensive(word),
        }
      : null,
    isKnown,
    isInAlphabet:
      isListed ||
      [...key].every(character => trie.getSymbol(character) !== NO_SYMBOL),
  };
}

function getMargin(
  { wordModel }: Dictionary,
  key: string,
  isKnown: boolean,
): number {
  if (key.length === 1) {
    return CORRECTION_MARGIN.singleLetter;
  }
  if (!isKnown) {
    return 0;
  }
  return wordModel.hasNgrams()
    ? CORRECTION_MARGIN.knownWord
    : CORRECTION_MARGIN.knownWordWithoutContext;
}
