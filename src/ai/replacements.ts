import { createStore } from 'zustand/vanilla';
import type { AiRequest } from '../api/types';
import type { PanelEditor } from '../editor/types';
import type { ReadonlyStore } from '../services/store';
import { type Draft, getDraftStatus, replaceDraft } from './draft';

export const UNDO_DURATION_MS = 10_000;

/** AI output that replaced the user's text and has not been edited since. */
export interface Replacement {
  request: AiRequest;
  originalText: string;
  /** What the field holds now. */
  draft: Draft;
}

export interface ReplacementState {
  replacement: Replacement | null;
  /** Epoch milliseconds; null once Undo has expired. */
  undoExpiresAt: number | null;
}

export interface Replacements {
  state: ReadonlyStore<ReplacementState>;
  record(replacement: Replacement): void;
  /** Puts the original text back, unless the field has changed. */
  restore(): Promise<void>;
  reset(): void;
}

export function createReplacements(editor: PanelEditor): Replacements {
  const state = createStore<ReplacementState>(() => ({
    replacement: null,
    undoExpiresAt: null,
  }));
  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  let isRestoring = false;

  function isCurrent(replacement: Replacement): boolean {
    return state.getState().replacement === replacement;
  }

  function reset(): void {
    clearTimeout(undoTimer);
    state.setState(state.getInitialState());
  }

  async function resetIfEdited(): Promise<void> {
    const { replacement } = state.getState();
    if (replacement !== null) {
      const status = await getDraftStatus(editor, replacement.draft);
      if (status !== 'unchanged' && isCurrent(replacement)) {
        reset();
      }
    }
  }

  editor.onHostEdit(resetIfEdited);

  return {
    state,
    reset,

    record(replacement) {
      clearTimeout(undoTimer);
      state.setState({
        replacement,
        undoExpiresAt: Date.now() + UNDO_DURATION_MS,
      });
      undoTimer = setTimeout(
        () => state.setState({ undoExpiresAt: null }),
        UNDO_DURATION_MS,
      );
      // A key may have reached the field before the replacement was confirmed.
      resetIfEdited();
    },

    async restore() {
      const { replacement } = state.getState();
      if (replacement === null || isRestoring) {
        return;
      }
      isRestoring = true;
      await replaceDraft(
        editor,
        replacement.draft,
        replacement.originalText,
        () => isCurrent(replacement),
      );
      isRestoring = false;
      if (isCurrent(replacement)) {
        reset();
      }
    },
  };
}
