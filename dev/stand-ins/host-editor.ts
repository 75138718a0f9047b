import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { createStore } from 'zustand/vanilla';
import type {
  EditorAttributes,
  EditorInfo,
  EditorKey,
  EditorService,
  SelectionUpdate,
} from '../../src/services/editor';
import { createEmitter } from './emitter';

export interface FieldContent {
  text: string;
  start: number;
  end: number;
}

/** A text field of a host app. */
export interface HostField {
  attributes: EditorAttributes;
  customAction?: EditorInfo['customAction'];
  contentMimeTypes?: readonly string[];
  /** False for a field whose `InputConnection` returns no text and sends no selection updates. */
  reportsText: boolean;
  getContent(): FieldContent;
  setContent(content: FieldContent): void;
  onAction?(actionId: number): void;
  onKey?(key: EditorKey): void;
  onImage?(dataUri: string): void;
}

const SELECTION_DELAY_MS = 10;

function countLastGrapheme(text: string): number {
  return [...splitGraphemes(text.slice(-32))].at(-1)?.length ?? 0;
}

/** Behaves like `InputConnection`: selection updates arrive late and stale commands are dropped. */
export function createHostEditor(getSystemClipText: () => string) {
  const info = createStore<EditorInfo | null>(() => null);
  const selectionUpdates = createEmitter<SelectionUpdate>();
  const pendingUpdates: SelectionUpdate[] = [];
  let field: HostField | null = null;
  let currentId = 0;
  let firstIdOfField = 0;
  let reportedSelection = { start: 0, end: 0 };
  let areUpdatesHeld = false;

  const getField = (editorId: number) =>
    editorId === currentId ? field : null;

  /** A key sent before a restart of the same field still reaches that field. */
  const toTypingId = (editorId: number) =>
    editorId >= firstIdOfField ? currentId : editorId;

  function deliverSelectionUpdates(count = pendingUpdates.length): void {
    pendingUpdates.splice(0, count).forEach(selectionUpdates.emit);
  }

  function reportSelection(): void {
    if (!field?.reportsText) {
      return;
    }
    const { start, end } = field.getContent();
    if (start !== reportedSelection.start || end !== reportedSelection.end) {
      reportedSelection = { start, end };
      pendingUpdates.push({ editorId: currentId, start, end });
      if (!areUpdatesHeld) {
        setTimeout(() => deliverSelectionUpdates(1), SELECTION_DELAY_MS);
      }
    }
  }

  /** Replaces the selection, `beforeLength` units before it and `afterLength` after it. */
  function replace(
    editorId: number,
    insertedText: string,
    beforeLength = 0,
    afterLength = 0,
  ): void {
    const target = getField(editorId);
    if (target) {
      const { text, start, end } = target.getContent();
      const head = text.slice(0, start - beforeLength) + insertedText;
      target.setContent({
        text: head + text.slice(end + afterLength),
        start: head.length,
        end: head.length,
      });
      reportSelection();
    }
  }

  function readSurroundingText(editorId: number, maxLength: number) {
    const target = getField(editorId);
    if (!target?.reportsText) {
      return null;
    }
    const { text, start, end } = target.getContent();
    return {
      before: text.slice(Math.max(0, start - maxLength), start),
      selected: text.slice(start, end),
      after: text.slice(end, end + maxLength),
    };
  }

  function isBeforeCursor(editorId: number, expectedText: string): boolean {
    const actual = readSurroundingText(editorId, expectedText.length);
    return actual?.selected === '' && actual.before === expectedText;
  }

  function setSelection(editorId: number, start: number, end: number): void {
    const target = getField(editorId);
    const text = target?.getContent().text ?? '';
    if (start >= 0 && end <= text.length) {
      target?.setContent({ text, start, end });
      reportSelection();
    }
  }

  function sendKey(editorId: number, key: EditorKey): void {
    const target = getField(editorId);
    if (!target) {
      return;
    }
    target.onKey?.(key);
    const { text, start, end } = target.getContent();
    const previousLength =
      start === end ? countLastGrapheme(text.slice(0, start)) : 0;
    const [nextGrapheme = ''] =
      start === end ? splitGraphemes(text.slice(end)) : [];
    if (key === 'delete') {
      replace(editorId, '', previousLength);
    } else if (key === 'enter') {
      replace(editorId, '\n');
    } else {
      const cursor =
        key === 'left' ? start - previousLength : end + nextGrapheme.length;
      setSelection(editorId, cursor, cursor);
    }
  }

  const service: EditorService = {
    info,
    onSelectionUpdate: selectionUpdates.subscribe,
    readText: async (editorId, maxLength) =>
      readSurroundingText(editorId, maxLength),
    commitText: (editorId, text) => replace(toTypingId(editorId), text),
    replaceBeforeCursor(sentId, expectedText, text, fallbackText) {
      const editorId = toTypingId(sentId);
      if (isBeforeCursor(editorId, expectedText)) {
        replace(editorId, text, expectedText.length);
      } else {
        replace(editorId, fallbackText);
      }
    },
    deleteBeforeCursor(sentId, expectedText) {
      const editorId = toTypingId(sentId);
      if (isBeforeCursor(editorId, expectedText)) {
        replace(editorId, '', expectedText.length);
      } else {
        sendKey(editorId, 'delete');
      }
    },
    async replaceAroundCursor(editorId, { before, selected, after }, text) {
      const actual = readSurroundingText(
        editorId,
        Math.max(before.length, after.length),
      );
      const isMatch =
        actual?.selected === selected &&
        actual.before.endsWith(before) &&
        actual.after.startsWith(after);
      if (isMatch) {
        replace(editorId, text, before.length, after.length);
      }
      return isMatch;
    },
    setSelection,
    sendKey: (editorId, key) => sendKey(toTypingId(editorId), key),
    performAction: (editorId, actionId) =>
      getField(editorId)?.onAction?.(actionId),
    pasteSystemClip: editorId => replace(editorId, getSystemClipText()),
  };

  return {
    service,
    getField,
    /** The host calls this after it changed the field itself. */
    reportSelection,
    deliverSelectionUpdates,

    /** Keeps selection updates queued until `deliverSelectionUpdates`. */
    holdSelectionUpdates(): void {
      areUpdatesHeld = true;
    },

    /** Starts input in `next`. Binding the current field again restarts input. */
    bindField(next: HostField | null): void {
      const isRestart = next === field;
      field = next;
      currentId += 1;
      firstIdOfField = isRestart ? firstIdOfField : currentId;
      reportedSelection = next?.reportsText
        ? next.getContent()
        : { start: -1, end: -1 };
      info.setState(
        next && {
          ...next.attributes,
          editorId: currentId,
          isRestart,
          customAction: next.customAction ?? null,
          initialSelectionStart: reportedSelection.start,
          initialSelectionEnd: reportedSelection.end,
          contentMimeTypes: next.contentMimeTypes ?? [],
        },
        true,
      );
    },
  };
}

export type HostEditor = ReturnType<typeof createHostEditor>;
