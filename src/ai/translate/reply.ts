import { createStore } from 'zustand/vanilla';
import type { LanguageCode } from '../../api/types';
import type { AiDependencies } from '../dependencies';
import { createDraftFlow } from '../draft-flow';
import { AiError } from '../failure';
import { resolveTheirLanguage } from './languages';

export type ReplyTranslation = ReturnType<typeof createReplyTranslation>;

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
      flow.reset();
      const result = await flow.run(text => {
        if (
          text === lastTranslation?.text &&
          targetLang === lastTranslation.targetLang
        ) {
          throw new AiError('alreadyTranslated');
        }
        return {
          feature: 'translate',
          text,
          sourceLang: pair.myLang,
          targetLang,
          formality,
        };
      });
      if (result !== null && (await flow.apply(result.output))) {
        const text = result.output.trim();
        // After Undo of an output that equals its input, the field holds the user's own text.
        lastTranslation =
          text === result.request.text ? null : { text, targetLang };
      }
    },
  };
}
