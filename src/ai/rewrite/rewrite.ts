import { createStore } from 'zustand/vanilla';
import { createTextBuffer } from '../../editor/text-buffer';
import type { AiDependencies } from '../dependencies';
import { readDraft } from '../draft';
import { createDraftFlow } from '../draft-flow';
import { type AiFailure, classifyError } from '../failure';

/** The text that Rewrite would send, or why there is none. */
export interface DraftPreview {
  text: string;
  failure: AiFailure | null;
}

const NO_PREVIEW: DraftPreview = { text: '', failure: null };

/** Rewrites the field's text into a buffer that the user edits before using it. */
export function createRewrite(dependencies: AiDependencies) {
  const { editor, preferences } = dependencies;
  const flow = createDraftFlow(dependencies);
  const buffer = createTextBuffer({ kind: 'prose' });
  const preview = createStore(() => NO_PREVIEW);
  /** A new rewrite would overwrite the user's edits, so it waits for their answer. */
  const isConfirming = createStore(() => false);
  let isOpen = false;

  function hasEdits(): boolean {
    const { result } = flow.state.getState();
    return result !== null && buffer.state.getState().text !== result.output;
  }

  function discardStaleResult(): void {
    if (flow.isStale.getState() && !hasEdits()) {
      flow.reset();
    }
  }

  async function updatePreview(): Promise<void> {
    if (isOpen) {
      const next = await readDraft(editor).then(
        ({ text }) => ({ text: text.trim(), failure: null }),
        error => ({ text: '', failure: classifyError(error) }),
      );
      preview.setState(isOpen ? next : NO_PREVIEW);
    }
  }

  async function sendRequest(): Promise<void> {
    const { tone, strength } = preferences.getState();
    isConfirming.setState(false);
    await flow.run(text => ({ feature: 'rewrite', text, tone, strength }));
  }

  flow.state.subscribe(({ result }, previous) => {
    if (result !== previous.result) {
      buffer.setText(result?.output ?? '');
      isConfirming.setState(false);
    }
    if (result === null && editor.focusedBuffer.getState() === buffer) {
      editor.focusBuffer(null);
    }
  });
  // While a result is held, every key reads the field.
  flow.isStale.subscribe(() => {
    if (!isOpen) {
      discardStaleResult();
    }
  });
  editor.onHostEdit(updatePreview);

  return {
    state: flow.state,
    isStale: flow.isStale,
    cancel: flow.cancel,
    reset: flow.reset,
    buffer,
    preview,
    isConfirming,
    confirmRewrite: sendRequest,
    keepEdits: () => isConfirming.setState(false),
    apply: () => flow.apply(buffer.state.getState().text),

    /** A result survives a visit to another panel, unless it is outdated and unedited. */
    async open(): Promise<void> {
      isOpen = true;
      await Promise.all([updatePreview(), flow.checkField()]);
      discardStaleResult();
    },

    close(): void {
      isOpen = false;
      flow.cancel();
      discardStaleResult();
      preview.setState(NO_PREVIEW);
      isConfirming.setState(false);
    },

    async rewrite(): Promise<void> {
      if (hasEdits()) {
        isConfirming.setState(true);
      } else {
        await sendRequest();
      }
    },
  };
}
