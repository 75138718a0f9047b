import { createStore } from 'zustand/vanilla';
import type { Formality, LanguageCode } from '../../api/types';
import type { AiDependencies } from '../dependencies';
import { createDraftFlow, type DraftResult } from '../draft-flow';
import { AiError } from '../failure';
import { resolveTheirLanguage } from './languages';

/** Replaces the user's reply with its translation. */
export function createReplyTranslation(dependencies: AiDependencies) {
  const { core, editor, preferences } = dependencies;
  const flow = createDraftFlow(dependencies);
  /** Translate was pressed while their language was unknown, so the user has to pick one. */
  const isAwaitingLanguage = createStore(() => false);
  /** Recognises the output after an edit that the user has taken back. */
  let lastTranslation: { text: string; targetLang: LanguageCode } | null = null;

  // The message occupies the suggestion strip, which the next key needs.
  editor.onHostEdit(() => {
    if (flow.state.getState().failure !== null) {
      flow.cancel();
    }
  });

  /** A result that arrived during an edit which the user has taken back needs no second request. */
  function findReusableResult(
    targetLang: LanguageCode,
    formality: Formality,
  ): DraftResult | null {
    const { result } = flow.state.getState();
    const isReusable =
      !flow.isStale.getState() &&
      result?.request.targetLang === targetLang &&
      result.request.formality === formality;
    return isReusable ? result : null;
  }

  function requestTranslation(
    targetLang: LanguageCode,
    formality: Formality,
  ): Promise<DraftResult | null> {
    const sourceLang = core.languagePair.getState().myLang;
    flow.reset();
    return flow.run(text => {
      if (
        text === lastTranslation?.text &&
        targetLang === lastTranslation.targetLang
      ) {
        throw new AiError('alreadyTranslated');
      }
      return { feature: 'translate', text, sourceLang, targetLang, formality };
    });
  }

  return {
    state: flow.state,
    isStale: flow.isStale,
    cancel: flow.cancel,
    isAwaitingLanguage,
    stopAwaitingLanguage: () => isAwaitingLanguage.setState(false),

    reset(): void {
      lastTranslation = null;
      flow.reset();
    },

    async translate(): Promise<void> {
      const pair = core.languagePair.getState();
      const { detectedLang, formality } = preferences.getState();
      const targetLang = resolveTheirLanguage(pair, detectedLang);
      isAwaitingLanguage.setState(targetLang === null);
      if (targetLang === null || flow.state.getState().isLoading) {
        return;
      }
      const result =
        findReusableResult(targetLang, formality) ??
        (await requestTranslation(targetLang, formality));
      if (result !== null && (await flow.apply(result.output))) {
        const text = result.output.trim();
        // After Undo of an output that equals its input, the field holds the user's own text.
        lastTranslation =
          text === result.request.text ? null : { text, targetLang };
      }
    },
  };
}
