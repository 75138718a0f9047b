import type { Core } from '../core/core';
import { findEmojiForWord } from '../emoji/find-emoji-for-word';
import type { TypingLanguageCode } from '../languages/language-table';
import { createPredictor } from '../prediction/predictor';
import type {
  KeyPoint,
  Prediction,
  PredictionInput,
  Predictor,
} from '../prediction/types';
import type { CurrentWord } from './typing-session';
import { isAtTokenStart } from './words';

export interface Suggestion {
  text: string;
  /** `correction` is what Space will commit, and `typed` is the word that it would replace. */
  kind: 'candidate' | 'nextWord' | 'correction' | 'typed' | 'emoji';
}

const CANDIDATE_COUNT = 3;

const NO_PREDICTION: Prediction = { candidates: [], correction: null };

/** Applies the user's settings and rejections to the predictor, which it creates on first use. */
export function createSuggester({ services, settings, vocabulary }: Core) {
  let predictor: Predictor | null = null;
  let cached: { input: PredictionInput; prediction: Prediction } | null = null;
  const rejectedWords = new Set<string>();

  /** Space finds its correction here, computed after the previous key was committed. */
  function predict({ context, typed, taps }: PredictionInput): Prediction {
    if (cached?.input.typed !== typed || cached.input.context !== context) {
      const input = { context, typed, taps };
      cached = {
        input,
        prediction: predictor?.predict(input) ?? NO_PREDICTION,
      };
    }
    return cached.prediction;
  }

  function findCorrection(input: PredictionInput): string | null {
    return settings.getState().autoCorrect &&
      !rejectedWords.has(input.typed.toLowerCase())
      ? predict(input).correction
      : null;
  }

  /** Best first, then the word's emoji if it has one. */
  function listSuggestions(
    word: CurrentWord,
    language: TypingLanguageCode,
  ): Suggestion[] {
    const { context, typed, isOwnWord } = word;
    if (
      typed === '' &&
      !(settings.getState().prediction && isAtTokenStart(context))
    ) {
      return [];
    }
    const correction = isOwnWord ? findCorrection(word) : null;
    const kind = typed === '' ? 'nextWord' : 'candidate';
    const suggestions = predict(word)
      .candidates.filter(text => text !== correction)
      .map((text): Suggestion => ({ text, kind }));
    if (correction !== null) {
      suggestions.unshift(
        { text: correction, kind: 'correction' },
        { text: typed, kind: 'typed' },
      );
    }
    const emoji = typed === '' ? null : findEmojiForWord(typed, language);
    return [
      ...suggestions.slice(0, CANDIDATE_COUNT),
      ...(emoji ? [{ text: emoji, kind: 'emoji' as const }] : []),
    ];
  }

  function clearCache(): void {
    cached = null;
  }

  /** Typing goes on without a part that fails to load, and the next call retries it. */
  async function load(
    languages: readonly TypingLanguageCode[],
    keyCenters: ReadonlyMap<string, KeyPoint>,
  ): Promise<void> {
    predictor ??= createPredictor(services.dictionaries, vocabulary);
    await Promise.allSettled([
      predictor.setLanguages(languages, keyCenters),
      vocabulary.load(),
    ]);
    clearCache();
  }

  return {
    load,
    clearCache,
    findCorrection,
    listSuggestions,
    rejectCorrection(typed: string): void {
      rejectedWords.add(typed.toLowerCase());
    },
    clearRejections: () => rejectedWords.clear(),
  };
}
