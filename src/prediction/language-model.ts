import type { SentenceContext } from './context';
import { combineCosts, convertToCost } from './costs';
import type { Dictionary } from './dictionary/dictionary';
import { NOT_FOUND } from './dictionary/sorted-array';
import { ROOT } from './dictionary/trie';
import type { NgramContext } from './dictionary/trigram-model';
import { foldWord } from './folding';
import { RANKING } from './parameters';
import { getUnlistedSpellingCost } from './unlisted-word';

const SENTENCE_START = ROOT;
const EVEN_ODDS = convertToCost(0.5);

/** One dictionary's word probabilities after one context. */
export class LanguageModel {
  private readonly previousWord: number;
  private readonly ngrams: NgramContext;
  /** After a comma the text continues the clause or starts one, equally often. */
  private readonly clauseNgrams: NgramContext | null;

  constructor(
    private readonly dictionary: Dictionary,
    { words, isAfterPause }: SentenceContext,
  ) {
    const { trie, language, wordModel } = dictionary;
    const [second, first] = [
      NOT_FOUND,
      SENTENCE_START,
      ...words.slice(-2).map(word => trie.findWord(foldWord(word, language))),
    ].reverse();
    this.previousWord = second;
    this.ngrams = wordModel.findContext(first, second);
    this.clauseNgrams = isAfterPause
      ? wordModel.findContext(NOT_FOUND, SENTENCE_START)
      : null;
  }

  getWordCost(word: number): number {
    const { wordModel } = this.dictionary;
    const cost = wordModel.getCost(this.ngrams, word);
    return this.clauseNgrams
      ? combineCosts(cost, wordModel.getCost(this.clauseNgrams, word)) +
          EVEN_ODDS
      : cost;
  }

  /**
   * Returns a cost that trusts the context less, for the choice between
   * spellings: a wrong correction harms more than a wrong completion.
   */
  getCorrectionCost(word: number): number {
    const contextCost = this.getWordCost(word);
    const frequencyCost = this.dictionary.trie.getFrequencyCost(word);
    return (
      contextCost +
      Math.round(
        ((frequencyCost - contextCost) * RANKING.frequencyPercent) / 100,
      )
    );
  }

  /** Returns the cost of keeping a listed word. Context is no evidence against slang it never saw. */
  getTypedWordCost(word: number): number {
    const { trie, wordModel } = this.dictionary;
    return wordModel.isSuccessor(word)
      ? this.getCorrectionCost(word)
      : trie.getFrequencyCost(word);
  }

  /** Returns the cost of `second` when `first` comes next. */
  getFollowingWordCost(first: number, second: number): number {
    const { wordModel } = this.dictionary;
    return wordModel.getCost(
      wordModel.findContext(this.previousWord, first),
      second,
    );
  }

  /** Returns the cost of a word that is not in the trie, from its spelling. */
  getUnlistedWordCost(key: string): number {
    const { bigrams, trigrams } = this.ngrams;
    return (
      bigrams.backoffCost +
      trigrams.backoffCost +
      this.dictionary.unlistedWordCost +
      getUnlistedSpellingCost(this.dictionary, key)
    );
  }

  /** Returns words that extend `prefix`, with repeats; the likeliest `count` are among them. */
  findCompletions(prefix: number, count: number): number[] {
    const { trie, wordModel } = this.dictionary;
    const end = trie.getSubtreeEnd(prefix);
    return [
      ...wordModel.findSuccessors(this.ngrams, prefix + 1, end, count),
      ...(this.clauseNgrams
        ? wordModel.findSuccessors(this.clauseNgrams, prefix + 1, end, count)
        : []),
      ...trie.findFrequentWords(prefix, count),
    ];
  }
}
