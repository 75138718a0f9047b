import type { ReadonlyStore, Unsubscribe } from './store';

/** The bit masks of Android's `EditorInfo`, uninterpreted. */
export interface EditorAttributes {
  inputType: number;
  imeOptions: number;
}

export interface EditorInfo extends EditorAttributes {
  /** Increases with every `onStartInput`. */
  editorId: number;
  /** True when the host restarted input in the same field, for example after `setText`. */
  isRestart: boolean;
  /** The host's custom enter-key action, if it declares one. */
  customAction: { id: number; label: string } | null;
  /** UTF-16 offsets, or -1 when the host does not report them. */
  initialSelectionStart: number;
  initialSelectionEnd: number;
  /** MIME patterns that the host accepts through `commitContent`, such as `image/*`. */
  contentMimeTypes: readonly string[];
}

export interface SelectionUpdate {
  editorId: number;
  start: number;
  end: number;
}

export interface SurroundingText {
  before: string;
  selected: string;
  after: string;
}

export type EditorKey = 'delete' | 'enter' | 'left' | 'right';

/**
 * The host app's text field (`InputConnection`).
 *
 * Calls run in call order on one native thread, and a call whose `editorId` is
 * not the current one is dropped. The typing calls (`commitText`, `sendKey` and
 * the two `BeforeCursor` calls) also accept an id from before a restart of the
 * same field, so that a key in flight is not lost.
 *
 * Keyglot holds no composing region: a call that removes text names that text,
 * and the native side compares it with the field first, so an edit that raced
 * with the host never destroys other text.
 */
export interface EditorService {
  /** Null while no field is bound. */
  info: ReadonlyStore<EditorInfo | null>;
  /** Updates arrive late, may be merged, and are not sent when the offsets did not change. */
  onSelectionUpdate(listener: (update: SelectionUpdate) => void): Unsubscribe;
  /** Reads up to `maxLength` UTF-16 units on each side. Null when the host reports no text. */
  readText(
    editorId: number,
    maxLength: number,
  ): Promise<SurroundingText | null>;
  /** Replaces the selection, or inserts at the cursor. */
  commitText(editorId: number, text: string): void;
  /** Replaces `expectedText` before the cursor; commits `fallbackText` when it is not there. */
  replaceBeforeCursor(
    editorId: number,
    expectedText: string,
    text: string,
    fallbackText: string,
  ): void;
  /** Deletes `expectedText` before the cursor; sends a Delete key event when it is not there. */
  deleteBeforeCursor(editorId: number, expectedText: string): void;
  /**
   * Replaces the selection and the adjacent `expected.before` and `expected.after`
   * in one batch edit. Resolves to false, with no edit, when any of the three differs.
   */
  replaceAroundCursor(
    editorId: number,
    expected: SurroundingText,
    text: string,
  ): Promise<boolean>;
  setSelection(editorId: number, start: number, end: number): void;
  sendKey(editorId: number, key: EditorKey): void;
  performAction(editorId: number, actionId: number): void;
  /** Asks the host to paste the system clip itself, so the text never passes through Keyglot. */
  pasteSystemClip(editorId: number): void;
}
