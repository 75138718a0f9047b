import type { AiDependencies } from '../dependencies';
import { createDraftFlow } from '../draft-flow';

export type Grammar = ReturnType<typeof createGrammar>;

/** Corrects the field's text. The field changes only through `apply`. */
export function createGrammar(dependencies: AiDependencies) {
  const flow = createDraftFlow(dependencies);

  return {
    state: flow.state,
    isStale: flow.isStale,
    reset: flow.reset,

    async check(): Promise<void> {
      await flow.run(text => ({ feature: 'grammar', text }));
    },

    async apply(): Promise<boolean> {
      const { result } = flow.state.getState();
      return result !== null && flow.apply(result.output);
    },
  };
}
