import type { AiDependencies } from '../dependencies';
import { createDraftFlow } from '../draft-flow';

/** Corrects the field's text. The field changes only through `apply`. */
export function createGrammar(dependencies: AiDependencies) {
  const flow = createDraftFlow(dependencies);
  let isOpen = false;

  function hasResult(): boolean {
    return flow.state.getState().result !== null;
  }

  async function check(): Promise<void> {
    await flow.run(text => ({ feature: 'grammar', text }));
  }

  function discardStaleResult(): void {
    if (!isOpen && flow.isStale.getState()) {
      flow.reset();
    }
  }

  flow.isStale.subscribe(discardStaleResult);

  return {
    state: flow.state,
    isStale: flow.isStale,
    reset: flow.reset,
    check,

    /** Sends a request, unless the result from an earlier opening still matches the field. */
    async open(): Promise<void> {
      isOpen = true;
      if (hasResult()) {
        await flow.checkField();
      }
      if (isOpen && (!hasResult() || flow.isStale.getState())) {
        flow.reset();
        await check();
      }
    },

    close(): void {
      isOpen = false;
      flow.cancel();
      discardStaleResult();
    },

    async apply(): Promise<boolean> {
      const { result } = flow.state.getState();
      return result !== null && flow.apply(result.output);
    },
  };
}
