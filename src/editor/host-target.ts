import type {
  EditorInfo,
  EditorKey,
  EditorService,
  SelectionUpdate,
  SurroundingText,
} from '../services/editor';
import { getFirstGrapheme, getLastGrapheme } from './graphemes';
import { isPasswordField, isRawField } from './protected-field';
import {
  CONTEXT_LENGTH,
  type CursorContext,
  type TextTarget,
} from './text-target';
import { dropSuffix } from './words';

/** A context that deletions or cursor moves have shortened below this is read again. */
const MIN_CONTEXT_LENGTH = 64;
/** Bounds the queue for a host that sends no selection updates. */
const MAX_EXPECTED_CURSORS = 64;

const UNKNOWN_CONTEXT: CursorContext = {
  before: '',
  after: '',
  hasSelection: false,
  isTruncated: true,
  isReliable: false,
};

export interface HostTarget extends TextTarget {
  /** Compares the context with the field. */
  readContext(): void;
  readText(maxLength: number): Promise<SurroundingText | null>;
  replaceAroundCursor(
    expected: SurroundingText,
    text: string,
  ): Promise<boolean>;
  sendKey(key: EditorKey): void;
  performAction(actionId: number): void;
  dispose(): void;
}

function toContext(text: SurroundingText | null): CursorContext {
  return text === null
    ? UNKNOWN_CONTEXT
    : {
        before: text.before,
        after: text.after,
        hasSelection: text.selected !== '',
        isTruncated: text.before.length >= CONTEXT_LENGTH,
        isReliable: true,
      };
}

function isConsistent(predicted: CursorContext, actual: CursorContext) {
  return (
    actual.isReliable &&
    predicted.hasSelection === actual.hasSelection &&
    actual.after.startsWith(predicted.after) &&
    (predicted.isTruncated
      ? actual.before.endsWith(predicted.before)
      : actual.before === predicted.before)
  );
}

/**
 * One input session of the host field. It predicts the effect of each edit, so
 * that no key waits for the host, and reads the field when a selection update
 * contradicts the prediction. `onRead` reports whether the read confirmed it.
 */
export function createHostTarget(
  editor: EditorService,
  info: EditorInfo | null,
  onRead: (wasPredicted: boolean) => void,
): HostTarget {
  const editorId = info?.editorId ?? -1;
  const isPassword = info !== null && isPasswordField(info);
  const isReadable = info !== null && !isPassword && !isRawField(info);
  /** The start of the selection; null while it is unknown. */
  let cursor =
    info !== null && info.initialSelectionStart >= 0
      ? Math.min(info.initialSelectionStart, info.initialSelectionEnd)
      : null;
  let expectedCursors: number[] = [];
  let context = { ...UNKNOWN_CONTEXT, isTruncated: cursor !== 0 };
  let hasRead = false;
  let isReading = false;
  let isReadOutdated = false;
  let isDisposed = false;

  async function readContext(): Promise<void> {
    isReadOutdated = true;
    if (isReading) {
      return;
    }
    isReading = true;
    let text: SurroundingText | null = null;
    while (isReadable && isReadOutdated && !isDisposed) {
      isReadOutdated = false;
      text = await editor.readText(editorId, CONTEXT_LENGTH).catch(() => null);
    }
    isReading = false;
    if (isReadable && !isDisposed) {
      const predicted = context;
      context = toContext(text);
      const isFirstRead = !hasRead;
      hasRead = true;
      onRead(isFirstRead || isConsistent(predicted, context));
    }
  }

  function discardPrediction(): void {
    expectedCursors = [];
    context = { ...context, isReliable: false };
    readContext();
  }

  function predictContext(before: string, after: string, offset: number): void {
    const isTooShort =
      context.isTruncated &&
      before.length < Math.min(MIN_CONTEXT_LENGTH, context.before.length);
    if (cursor !== null && (offset !== 0 || context.hasSelection)) {
      cursor += offset;
      expectedCursors = [...expectedCursors, cursor].slice(
        -MAX_EXPECTED_CURSORS,
      );
    }
    if (isReadable) {
      context = {
        before: before.slice(-CONTEXT_LENGTH),
        after: after.slice(0, CONTEXT_LENGTH),
        hasSelection: false,
        isTruncated: context.isTruncated || before.length > CONTEXT_LENGTH,
        isReliable: context.isReliable,
      };
    }
    isReadOutdated = true;
    if (isTooShort) {
      readContext();
    }
  }

  function predictEdit(removedBefore: string, text: string, removedAfter = '') {
    predictContext(
      dropSuffix(context.before, removedBefore.length) + text,
      context.after.slice(removedAfter.length),
      text.length - removedBefore.length,
    );
  }

  function handleSelectionUpdate({ start, end }: SelectionUpdate): void {
    const index = start === end ? expectedCursors.indexOf(start) : -1;
    if (index === -1) {
      cursor = start < 0 ? null : Math.min(start, end);
      discardPrediction();
      return;
    }
    expectedCursors = expectedCursors.slice(index + 1);
    // Merged updates leave old entries in the queue, so an early match can be a coincidence.
    if (expectedCursors.length > 0) {
      readContext();
    }
  }

  function sendKey(key: EditorKey): void {
    editor.sendKey(editorId, key);
    cursor = null;
    context = UNKNOWN_CONTEXT;
    discardPrediction();
  }

  function setCursor(offset: number, start: number): void {
    editor.setSelection(editorId, start + offset, start + offset);
    const text = context.before + context.after;
    const index = context.before.length + offset;
    predictContext(text.slice(0, index), text.slice(index), offset);
  }

  /** Prefers `setSelection`: an arrow key at the edge of the text moves the focus out of the field. */
  function moveCursor(direction: -1 | 1): void {
    const { before, after, hasSelection, isReliable } = context;
    if (isPassword && cursor !== null) {
      setCursor(Math.max(direction, -cursor), cursor);
      return;
    }
    const { length } =
      direction < 0 ? getLastGrapheme(before) : getFirstGrapheme(after);
    const isTextKnown = isReliable && !hasSelection;
    if (isTextKnown && length === 0) {
      return;
    }
    if (!isTextKnown || cursor === null || cursor < before.length) {
      sendKey(direction < 0 ? 'left' : 'right');
      return;
    }
    setCursor(direction * length, cursor);
    if (direction > 0 && context.after.length < MIN_CONTEXT_LENGTH) {
      readContext();
    }
  }

  async function replaceAroundCursor(
    expected: SurroundingText,
    text: string,
  ): Promise<boolean> {
    const result = editor.replaceAroundCursor(editorId, expected, text);
    predictEdit(expected.before, text, expected.after);
    const isReplaced = await result;
    if (isReplaced) {
      readContext();
    } else {
      cursor = null;
      discardPrediction();
    }
    return isReplaced;
  }

  const unsubscribe = editor.onSelectionUpdate(update => {
    if (update.editorId === editorId) {
      handleSelectionUpdate(update);
    }
  });
  readContext();

  return {
    readContext,
    sendKey,
    moveCursor,
    getContext: () => context,
    sendDelete: () => sendKey('delete'),
    readText: maxLength => editor.readText(editorId, maxLength),
    performAction: actionId => editor.performAction(editorId, actionId),
    insert(text) {
      editor.commitText(editorId, text);
      predictEdit('', text);
    },
    replace(expectedText, text, fallbackText) {
      editor.replaceBeforeCursor(editorId, expectedText, text, fallbackText);
      predictEdit(expectedText, text);
    },
    remove(expectedText) {
      editor.deleteBeforeCursor(editorId, expectedText);
      predictEdit(expectedText, '');
    },
    replaceAroundCursor,
    replaceAround(before, after, text) {
      replaceAroundCursor({ before, selected: '', after }, text);
    },
    dispose() {
      isDisposed = true;
      unsubscribe();
    },
  };
}
