import { createStore } from 'zustand/vanilla';
import type { AiRequest } from '../api/types';
import type { ReadonlyStore } from '../services/store';
import type { AiDependencies } from './dependencies';
import {
  type Draft,
  getDraftStatus,
  readDraft,
  replaceDraft,
  restoreWhitespace,
} from './draft';
import { createRequestFlow, type RequestFlow } from './request-flow';

export interface DraftResult {
  draft: Draft;
  request: AiRequest;
  output: string;
}

/** A request flow for the features that read the host field and replace its text. */
export interface DraftFlow
  extends Pick<RequestFlow<DraftResult>, 'state' | 'cancel' | 'reset'> {
  /** The field was edited after the result's draft was read, so the result can only be copied. */
  isStale: ReadonlyStore<boolean>;
  /** `buildRequest` receives the trimmed draft and may throw an `AiError`. */
  run(buildRequest: (text: string) => AiRequest): Promise<DraftResult | null>;
  /** Replaces the result's draft with `text` and offers Undo. False when the field has changed. */
  apply(text: string): Promise<boolean>;
  /** Compares the field with the draft: an edit makes the result stale, a cleared field resets. */
  checkField(): Promise<void>;
}

export function createDraftFlow({
  editor,
  access,
  replacements,
}: AiDependencies): DraftFlow {
  const flow = createRequestFlow<DraftResult>(access);
  const isStale = createStore(() => false);
  let lastReadDraft: Draft | null = null;
  let isApplying = false;

  function getWatchedDraft(): Draft | null {
    const { isLoading, result } = flow.state.getState();
    return result?.draft ?? (isLoading ? lastReadDraft : null);
  }

  function reset(): void {
    flow.reset();
    isStale.setState(false);
  }

  async function checkField(): Promise<void> {
    const draft = getWatchedDraft();
    const status = draft && (await getDraftStatus(editor, draft));
    if (draft === null || draft !== getWatchedDraft()) {
      return;
    }
    if (status === 'cleared') {
      reset();
    } else {
      isStale.setState(status === 'edited');
    }
  }

  editor.onHostEdit(checkField);

  return {
    state: flow.state,
    cancel: flow.cancel,
    isStale,
    reset,
    checkField,

    async run(buildRequest) {
      const result = await flow.run(async send => {
        lastReadDraft = null;
        const draft = await readDraft(editor);
        lastReadDraft = draft;
        const request = buildRequest(draft.text.trim());
        return { draft, request, output: (await send(request)).output };
      });
      if (result !== null) {
        await checkField();
      }
      return result === flow.state.getState().result ? result : null;
    },

    async apply(output) {
      const { result } = flow.state.getState();
      if (result === null || isApplying) {
        return false;
      }
      const { draft, request } = result;
      const text = restoreWhitespace(draft, output);
      const isCurrent = () => flow.state.getState().result === result;
      isApplying = true;
      const isReplaced = await replaceDraft(editor, draft, text, isCurrent);
      isApplying = false;
      if (isReplaced && isCurrent()) {
        reset();
        replacements.record({
          request,
          originalText: draft.text,
          draft: { ...draft, text },
        });
      } else if (isCurrent()) {
        isStale.setState(true);
      }
      return isReplaced;
    },
  };
}
