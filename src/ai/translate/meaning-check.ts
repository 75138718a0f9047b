import type { AiDependencies } from '../dependencies';
import { createRequestFlow } from '../request-flow';
import { type LimitedText, truncateToLimit } from '../text-limit';

/** Translates the translated reply back. The request does not contain the original. */
export function createMeaningCheck({
  core,
  access,
  replacements,
}: AiDependencies) {
  const flow = createRequestFlow<LimitedText>(access);

  replacements.state.subscribe((state, previous) => {
    if (state.replacement !== previous.replacement) {
      flow.reset();
    }
  });

  return {
    state: flow.state,
    reset: flow.reset,

    async check(): Promise<void> {
      const { replacement } = replacements.state.getState();
      if (replacement?.request.feature !== 'translate') {
        return;
      }
      const { text, isTruncated } = truncateToLimit(
        replacement.draft.text.trim(),
      );
      await flow.run(async send => {
        const { output } = await send({
          feature: 'translate',
          text,
          sourceLang: replacement.request.targetLang,
          targetLang: core.languagePair.getState().myLang,
        });
        return { text: output, isTruncated };
      });
    },
  };
}
