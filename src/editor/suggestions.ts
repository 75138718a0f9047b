import { createStore } from 'zustand/vanilla';
import type { Core } from '../core/core';
import { findEmojiForWord } from '../emoji/find-emoji-for-word';
import { capitalizeWord } from '../languages/casing';
import type { TypingLanguageCode } from '../languages/language-table';
import { getScript } from '../languages/scripts';
import { createPredictor } from '../prediction/predictor';
import type {
  KeyPoint,
  Prediction,
  PredictionInput,
  Predictor,
} from '../prediction/types';
import { setIfChanged } from './set-if-changed';
import type { CurrentWord } from './typing-session';
import { hasDigit, isAtTokenStart } from './words';

export interface Suggestion {
  text: string;
  /** `correction` is what Space will commit, and `typed` is the word that it would replace. */
  kind: 'candidate' | 'nextWord' | 'correction' | 'typed' | 'emoji';
}

const CANDIDATE_COUNT = 3;

const NO_PREDICTION: Prediction = { candidates: [], correction: null };

/** Applies the user's settings and rejections to the predictor, which it creates on first use. */
export function createSuggester({ services, settings, vocabulary }: Core) {
  const suggestions = createStore<readonly Suggestion[]>(() => []);
  const rejectedWords = new Set<string>();
  let predictor: Predictor | null = null;
  let cached: { input: PredictionInput; prediction: Prediction } | null = null;

  function runPredictor(input: PredictionInput): Prediction {
    try {
      return predictor?.predict(input) ?? NO_PREDICTION;
    } catch {
      // A damaged dictionary must cost the user suggestions, not the Space key.
      return NO_PREDICTION;
    }
  }

  /** Space finds its correction in the cache, computed after the previous key was committed. */
  function predict({ context, typed, taps }: PredictionInput): Prediction {
    if (cached?.input.typed !== typed || cached.input.context !== context) {
      const input = { context, typed, taps };
      cached = { input, prediction: runPredictor(input) };
    }
    return cached.prediction;
  }

  function findCorrection(input: PredictionInput): string | null {
    return settings.getState().autoCorrect &&
      !rejectedWords.has(input.typed.toLowerCase())
      ? predict(input).correction
      : null;
  }

  function listNextWords(word: CurrentWord): string[] {
    return settings.getState().prediction && isAtTokenStart(word.context)
      ? predict(word).candidates.slice(0, CANDIDATE_COUNT)
      : [];
  }

  function listReplacements(
    word: CurrentWord,
    language: TypingLanguageCode,
  ): Suggestion[] {
    const correction = word.isOwnWord ? findCorrection(word) : null;
    const items = predict(word)
      .candidates.filter(text => text !== correction)
      .map((text): Suggestion => ({ text, kind: 'candidate' }));
    if (correction !== null) {
      items.unshift(
        { text: correction, kind: 'correction' },
        { text: word.typed, kind: 'typed' },
      );
    }
    const emoji = findEmojiForWord(word.typed, language);
    return [
      ...items.slice(0, CANDIDATE_COUNT),
      ...(emoji ? [{ text: emoji, kind: 'emoji' } as const] : []),
    ];
  }

  function update(
    word: CurrentWord | null,
    language: TypingLanguageCode,
    isCapitalized: boolean,
  ): void {
    // Before `load`, even the emoji table must stay unevaluated.
    if (predictor === null) {
      return;
    }
    let items: Suggestion[] = [];
    if (word?.typed === '') {
      items = listNextWords(word).map(text => ({
        text: isCapitalized ? capitalizeWord(text, language) : text,
        kind: 'nextWord',
      }));
    } else if (word && !hasDigit(word.typed)) {
      items = listReplacements(word, language);
    }
    setIfChanged(suggestions, items);
  }

  function clearCache(): void {
    cached = null;
  }

  /** Typing goes on without a part that fails to load, and the next call retries it. */
  async function load(
    language: TypingLanguageCode,
    keyCenters: ReadonlyMap<string, KeyPoint>,
  ): Promise<void> {
    const relatedLanguages = settings
      .getState()
      .typingLanguages.filter(
        code => code !== language && getScript(code) === getScript(language),
      );
    predictor ??= createPredictor(services.dictionaries, vocabulary);
    await Promise.allSettled([
      predictor.setLanguages([language, ...relatedLanguages], keyCenters),
      vocabulary.load(),
    ]);
    clearCache();
  }

  return {
    suggestions,
    load,
    update,
    clearCache,
    findCorrection,
    rejectCorrection(typed: string): void {
      rejectedWords.add(typed.toLowerCase());
    },
    clearRejections: () => rejectedWords.clear(),
  };
}
