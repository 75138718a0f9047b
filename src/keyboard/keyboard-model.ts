import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/core';
import {
  createEditorController,
  type EditorController,
} from '../editor/editor-controller';
import type { ReadonlyStore } from '../services/store';
import { createKeypad, type Keypad } from './keys/keypad';
import { createTouchTracker, type TouchTracker } from './keys/touch-tracker';

export type PanelId =
  | 'grammar'
  | 'rewrite'
  | 'ask'
  | 'emoji'
  | 'clipboard'
  | 'theirLanguage'
  | 'myLanguage';

/** One line in place of the suggestion strip. */
export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

const NOTICE_DURATION_MS = 6000;

/** The state of the keyboard root. */
export interface KeyboardModel {
  core: Core;
  editor: EditorController;
  keypad: Keypad;
  touches: TouchTracker;
  /** A panel hides the keys unless it has focused a text buffer. Closing it unmounts it. */
  activePanel: StoreApi<PanelId | null>;
  notice: ReadonlyStore<Notice | null>;
  /** Shows `notice` for a few seconds; null removes the current one. */
  showNotice(notice: Notice | null): void;
}

export function createKeyboardModel(core: Core): KeyboardModel {
  const editor = createEditorController(core);
  const keypad = createKeypad(core, editor);
  const touches = createTouchTracker(core, editor, keypad);
  const activePanel = createStore<PanelId | null>(() => null);
  const notice = createStore<Notice | null>(() => null);
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;

  function showNotice(next: Notice | null): void {
    clearTimeout(noticeTimer);
    notice.setState(next, true);
    if (next !== null) {
      noticeTimer = setTimeout(() => showNotice(null), NOTICE_DURATION_MS);
    }
  }

  function closePanel(): void {
    activePanel.setState(null);
    showNotice(null);
  }

  activePanel.subscribe(panelId => {
    editor.focusBuffer(null);
    if (panelId === null) {
      keypad.pauseEnter();
    }
  });
  touches.pressedKeyIds.subscribe(keyIds => {
    // Typing needs the strip back.
    if (keyIds.length > 0) {
      showNotice(null);
    }
  });
  core.services.editor.info.subscribe(info => {
    if (!info?.isRestart) {
      closePanel();
    }
  });
  core.services.keyboardWindow.state.subscribe(({ isVisible }) => {
    if (!isVisible) {
      closePanel();
    }
  });

  return {
    core,
    editor,
    keypad,
    touches,
    activePanel,
    notice,
    showNotice,
  };
}
