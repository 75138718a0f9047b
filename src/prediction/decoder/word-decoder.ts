import { compareCosts, type Candidate } from '../candidate';
import { IMPOSSIBLE } from '../costs';
import type { Dictionary } from '../dictionary/dictionary';
import { NOT_FOUND } from '../dictionary/sorted-array';
import { NO_SYMBOL, ROOT } from '../dictionary/trie';
import { foldWord } from '../folding';
import type { LanguageModel } from '../language-model';
import { EDIT, RANKING, SEARCH } from '../parameters';
import type { KeyPoint } from '../types';
import { BeamSearch } from './beam-search';
import { readLiteral, type Literal, type TypedWord } from './literal';
import { findBestSplit } from './word-split';

export interface Decoding {
  literal: Literal;
  /** Without the typed word. */
  candidates: Candidate[];
}

interface ScoredWord {
  word: number;
  cost: number;
  isComplete: boolean;
}

const MAX_COMPLETION_COUNT = 5;
const MAX_COMPLETE_WORD_COUNT = 4;

/** Turns keystrokes into one dictionary's likeliest words. */
export class WordDecoder {
  private readonly search: BeamSearch;

  constructor(
    readonly dictionary: Dictionary,
    keyCenters: ReadonlyMap<string, KeyPoint>,
  ) {
    this.search = new BeamSearch(dictionary.trie, keyCenters);
  }

  /** `languageCost` is added to every cost in the result. */
  decode(
    typed: TypedWord,
    model: LanguageModel,
    languageCost: number,
  ): Decoding {
    const { dictionary, search } = this;
    search.update(typed.key, typed.taps);
    const typedWord = dictionary.trie.findWord(typed.key);
    const selectBest = (words: ScoredWord[], count: number) =>
      words
        .filter(({ word }) => word !== typedWord)
        .sort(compareCosts)
        .slice(0, count)
        .map(({ word, cost, isComplete }) =>
          this.createCandidate([word], cost + languageCost, isComplete),
        );
    const candidates = [
      ...selectBest(this.findCompleteWords(model), MAX_COMPLETE_WORD_COUNT),
      ...selectBest(
        this.findCompletions(typed.key, model),
        MAX_COMPLETION_COUNT,
      ),
    ];
    const split = findBestSplit(dictionary.trie, search, model, typed.key);
    if (split) {
      candidates.push(
        this.createCandidate(split.words, split.cost + languageCost, true),
      );
    }
    const inputCost = this.getPrefixCost(typed.key) + languageCost;
    return {
      literal: readLiteral(dictionary, model, typed, inputCost),
      candidates,
    };
  }

  /** Returns the cost of the last decoded keystrokes if they began `key`, one tap per letter. */
  getPrefixCost(key: string): number {
    const { observations } = this.search;
    if (key.length < observations.length) {
      return IMPOSSIBLE;
    }
    let cost = 0;
    for (let index = 0; index < observations.length; index++) {
      const { character, literalCost, symbolCosts } = observations[index];
      const symbol = this.dictionary.trie.getSymbol(key[index]);
      if (key[index] === character) {
        cost += literalCost;
      } else {
        cost +=
          symbol === NO_SYMBOL
            ? literalCost + EDIT.substitution
            : symbolCosts[symbol];
      }
    }
    return cost;
  }

  private findCompleteWords(model: LanguageModel): ScoredWord[] {
    const { beams } = this.search;
    const { nodes, costs } = beams[beams.length - 1];
    const maxCount = beams.length > 1 ? SEARCH.maxScoredWordCount : 0;
    const words: ScoredWord[] = [];
    for (
      let index = 0;
      index < nodes.length && words.length < maxCount;
      index++
    ) {
      const word = nodes[index];
      if (this.dictionary.trie.isWord(word)) {
        const cost = costs[index] + model.getCorrectionCost(word);
        words.push({ word, cost, isComplete: true });
      }
    }
    return words;
  }

  private findCompletions(key: string, model: LanguageModel): ScoredWord[] {
    const words = new Map<number, ScoredWord>();
    for (const prefix of this.findPrefixes(key)) {
      const completions = model.findCompletions(
        prefix.node,
        MAX_COMPLETION_COUNT,
      );
      for (const word of completions) {
        if (!words.has(word)) {
          const cost = prefix.cost + model.getWordCost(word);
          words.set(word, { word, cost, isComplete: false });
        }
      }
    }
    return [...words.values()];
  }

  /** Returns the typed prefix and the likeliest other one, each with the cost of completing it. */
  private findPrefixes(key: string): { node: number; cost: number }[] {
    const { trie } = this.dictionary;
    const { nodes, costs } = this.search.beams[key.length];
    const typedNode = trie.findNode(key);
    const prefixes =
      typedNode === NOT_FOUND
        ? []
        : [
            {
              node: typedNode,
              cost: this.getPrefixCost(key) + RANKING.completion,
            },
          ];
    const index = nodes.findIndex(node => node !== typedNode && node !== ROOT);
    if (key !== '' && index !== NOT_FOUND) {
      const cost =
        costs[index] + RANKING.completion + RANKING.inexactCompletion;
      prefixes.push({ node: nodes[index], cost });
    }
    return prefixes;
  }

  private createCandidate(
    words: readonly number[],
    cost: number,
    isComplete: boolean,
  ): Candidate {
    const { dictionary } = this;
    const text = words.map(word => dictionary.getDisplayText(word)).join(' ');
    return {
      key: foldWord(text, dictionary.language),
      text,
      cost,
      isComplete,
      isOffensive: words.some(word => dictionary.isOffensive(word)),
    };
  }
}
