import { createStore } from 'zustand/vanilla';
import { isProtectedField } from '../editor/protected-field';
import type { SystemClip } from '../services/clipboard';
import type { EditorAttributes } from '../services/editor';
import type { KeyboardWindowState } from '../services/keyboard-window';
import type { Services } from '../services/services';
import type { ReadonlyStore } from '../services/store';
import { createTaskQueue } from '../services/task-queue';
import { trimSplitSurrogate } from './clip-text';
import { MAX_TEXT_LENGTH } from './limits';
import type { ObservedClip } from './types';

/** Holds the copy time, and nothing else, of the last clip copied in a protected field. */
const PROTECTED_CLIP_KEY = 'protectedClipCopiedAt.v1';

/** `isScreenLocked` is not kept up to date while the keyboard is hidden. */
function isOnLockScreen(state: KeyboardWindowState): boolean {
  return state.isVisible && state.isScreenLocked;
}

function trimContent({ content }: SystemClip): ObservedClip['content'] {
  return content.kind === 'text' && content.isCut
    ? { ...content, text: trimSplitSurrogate(content.text) }
    : content;
}

/** Follows the system clipboard. The store changes once for each copy, and is null on the lock screen. */
export function watchSystemClip({
  clipboard,
  editor,
  keyboardWindow,
  preferences,
}: Services): ReadonlyStore<ObservedClip | null> {
  const observedClip = createStore<ObservedClip | null>(() => null);
  const enqueue = createTaskQueue();

  /** The source field is unknown after a process restart, so a protected one is recorded. */
  async function isPrivateClip(
    clip: SystemClip,
    currentField: EditorAttributes | null,
  ): Promise<boolean> {
    if (clip.isSensitive) {
      return true;
    }
    const copiedAt = String(clip.copiedAt);
    const field = clip.sourceEditor ?? currentField;
    try {
      if (field !== null && isProtectedField(field)) {
        await preferences.setItem(PROTECTED_CLIP_KEY, copiedAt);
        return true;
      }
      return (await preferences.getItem(PROTECTED_CLIP_KEY)) === copiedAt;
    } catch {
      // Without the record, only a known, unprotected source proves that the clip is not private.
      return clip.sourceEditor === null || isProtectedField(clip.sourceEditor);
    }
  }

  async function observeClip(
    clip: SystemClip,
    currentField: EditorAttributes | null,
  ): Promise<ObservedClip> {
    const { copiedAt, isOwn } = clip;
    const previousClip = observedClip.getState();
    if (previousClip?.copiedAt === copiedAt) {
      return previousClip;
    }
    const isPrivate = await isPrivateClip(clip, currentField);
    return {
      copiedAt,
      isOwn,
      content: isPrivate ? { kind: 'private' } : trimContent(clip),
    };
  }

  /** Reads at once, before another copy replaces the clip, and publishes in read order. */
  function readClip(): void {
    const currentField = editor.info.getState();
    const read = clipboard.readClip(MAX_TEXT_LENGTH).catch(() => null);
    enqueue(async () => {
      const clip = await read;
      const nextClip = clip && (await observeClip(clip, currentField));
      if (!isOnLockScreen(keyboardWindow.state.getState())) {
        observedClip.setState(nextClip, true);
      }
    });
  }

  clipboard.onClipChange(readClip);
  keyboardWindow.state.subscribe((state, previousState) => {
    if (isOnLockScreen(state)) {
      observedClip.setState(null, true);
    } else if (
      state.isVisible &&
      (!previousState.isVisible || previousState.isScreenLocked)
    ) {
      // No event arrives for a copy made while another keyboard was selected.
      readClip();
    }
  });
  readClip();
  return observedClip;
}
