import { createStore } from 'zustand/vanilla';
import type { AiRequest, AiResult } from '../api/types';
import type { ReadonlyStore } from '../services/store';
import type { AiAccess } from './access';
import { type AiFailure, classifyError } from './failure';

export interface RequestState<Result> {
  isLoading: boolean;
  failure: AiFailure | null;
  /** The last successful result. It outlives a later request that fails or is cancelled. */
  result: Result | null;
}

export type SendAiRequest = (request: AiRequest) => Promise<AiResult>;

/** The life cycle that every AI action shares: one request at a time, behind the gate. */
export interface RequestFlow<Result> {
  state: ReadonlyStore<RequestState<Result>>;
  /**
   * Runs `task` and stores its result or failure. Resolves to null after a failure or a
   * cancellation, and without running `task` while another one is loading.
   */
  run(task: (send: SendAiRequest) => Promise<Result>): Promise<Result | null>;
  /** Aborts the request and clears the failure. */
  cancel(): void;
  /** Also discards the result. */
  reset(): void;
}

export function isIdle(state: RequestState<unknown>): boolean {
  return !state.isLoading && state.failure === null && state.result === null;
}

export function createRequestFlow<Result>(
  access: AiAccess,
): RequestFlow<Result> {
  const state = createStore<RequestState<Result>>(() => ({
    isLoading: false,
    failure: null,
    result: null,
  }));
  let controller: AbortController | null = null;

  return {
    state,

    async run(task) {
      if (state.getState().isLoading) {
        return null;
      }
      controller = new AbortController();
      const { signal } = controller;
      state.setState({ isLoading: true, failure: null });
      try {
        const result = await task(request => access.send(request, signal));
        if (!signal.aborted) {
          state.setState({ isLoading: false, result });
          return result;
        }
      } catch (error) {
        if (!signal.aborted) {
          state.setState({ isLoading: false, failure: classifyError(error) });
        }
      }
      return null;
    },

    cancel() {
      controller?.abort();
      state.setState({ isLoading: false, failure: null });
    },

    reset() {
      controller?.abort();
      state.setState(state.getInitialState());
    },
  };
}
