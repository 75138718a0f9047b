import type { SurroundingText } from '../services/editor';
import type { ReadonlyStore, Unsubscribe } from '../services/store';
import type { TextBuffer } from './text-buffer';

/** `keyboard`: a key, a suggestion or an insertion. `host`: a restart, an edit or a cursor move. */
export type EditOrigin = 'keyboard' | 'host';

/** What panels use of the editor controller. */
export interface PanelEditor {
  /** The panel buffer that the keys type into; null while they type into the host field. */
  focusedBuffer: ReadonlyStore<TextBuffer | null>;
  focusBuffer(buffer: TextBuffer | null): void;
  /** Inserts at the host field's cursor, whichever target has focus. Never corrected or learned. */
  insertIntoHost(text: string): void;
  /** One backspace in the focused target. */
  deleteBackward(): void;
  /** Reads the host field after all earlier edits. Null when it reports no text. */
  readHostText(maxLength: number): Promise<SurroundingText | null>;
  /**
   * Replaces `expected` around the host's cursor. False when the field no longer holds it.
   * The new text is never corrected or learned.
   */
  replaceHostText(expected: SurroundingText, text: string): Promise<boolean>;
  /**
   * Fires when the host field's text may have changed through a key, a paste or the host
   * itself (Send, restarted input). It does not fire for `replaceHostText`.
   */
  onHostEdit(listener: (origin: EditOrigin) => void): Unsubscribe;
}
