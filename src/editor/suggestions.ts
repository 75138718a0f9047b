import { createStore } from 'zustand/vanilla';
import type { Core } from '../core/core';
import { findEmojiForWord } from '../emoji/find-emoji-for-word';
import { toAllCaps } from '../languages/casing';
import type { TypingLanguageCode } from '../languages/language-table';
import { getScript } from '../languages/scripts';
import { applyLetterCase } from '../prediction/letter-case';
import { createPredictor } from '../prediction/predictor';
import type {
  KeyPoint,
  Prediction,
  PredictionInput,
  Predictor,
} from '../prediction/types';
import type { CurrentWord } from './current-word';
import type { InputState, ShiftState } from './input-state';
import { setIfChanged } from './set-if-changed';
import { hasDigit, isAtTokenStart } from './words';

export interface Suggestion {
  text: string;
  /** `correction` is what Space will commit, and `typed` is the word as it stands. */
  kind: 'candidate' | 'nextWord' | 'correction' | 'typed' | 'emoji';
}

const CANDIDATE_COUNT = 3;

const NO_PREDICTION: Prediction = { candidates: [], correction: null };

/** Gives a suggestion the case that typing it would have. */
function applyShift(
  { text, kind }: Suggestion,
  shift: ShiftState,
  language: TypingLanguageCode,
): Suggestion {
  if (shift === 'locked' && (kind === 'nextWord' || kind === 'candidate')) {
    return { text: toAllCaps(text, language), kind };
  }
  return shift === 'on' && kind === 'nextWord'
    ? { text: applyLetterCase(text, 'capitalized', language), kind }
    : { text, kind };
}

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
      // Space must still type when the dictionary is damaged.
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

  function findCorrection(
    word: CurrentWord,
    { traits }: InputState,
  ): string | null {
    return settings.getState().autoCorrect &&
      traits.allowsCorrection &&
      word.isOwnWord &&
      !word.isReverted &&
      !rejectedWords.has(word.typed.toLowerCase())
      ? predict(word).correction
      : null;
  }

  function listNextWords(word: CurrentWord): Suggestion[] {
    return settings.getState().prediction && isAtTokenStart(word.context)
      ? predict(word)
          .candidates.slice(0, CANDIDATE_COUNT)
          .map(text => ({ text, kind: 'nextWord' }))
      : [];
  }

  function listReplacements(
    word: CurrentWord,
    input: InputState,
  ): Suggestion[] {
    const correction = findCorrection(word, input);
    const items = predict(word)
      .candidates.filter(text => text !== correction)
      .map((text): Suggestion => ({ text, kind: 'candidate' }));
    const typedItem: Suggestion = { text: word.typed, kind: 'typed' };
    if (correction !== null) {
      items.unshift({ text: correction, kind: 'correction' }, typedItem);
    } else if (word.isOwnWord && items.length < CANDIDATE_COUNT) {
      items.splice(1, 0, typedItem);
    }
    const emoji = findEmojiForWord(word.typed, input.language);
    return [
      ...items.slice(0, CANDIDATE_COUNT),
      ...(emoji ? [{ text: emoji, kind: 'emoji' } as const] : []),
    ];
  }

  function update(
    word: CurrentWord | null,
    input: InputState,
    shift: ShiftState,
  ): void {
    // Before `load`, even the emoji table must stay unevaluated.
    if (predictor === null) {
      return;
    }
    let items: Suggestion[] = [];
    if (word?.typed === '') {
      items = listNextWords(word);
    } else if (word && !hasDigit(word.typed)) {
      items = listReplacements(word, input);
    }
    setIfChanged(
      suggestions,
      items.map(item => applyShift(item, shift, input.language)),
    );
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
