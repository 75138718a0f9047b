/** UTF-16 units of context that the editor keeps on each side of the cursor. */
export const CONTEXT_LENGTH = 256;

/** The text next to the cursor, as far as the editor knows it. */
export interface CursorContext {
  before: string;
  after: string;
  hasSelection: boolean;
  /** True when the target may hold more text ahead of `before`. */
  isTruncated: boolean;
  /** False while the text is only a guess: the host reports none, or a read is due. */
  isReliable: boolean;
}

/** Where keys type: the host field or a panel's buffer. Every edit updates the context at once. */
export interface TextTarget {
  getContext(): CursorContext;
  insert(text: string): void;
  /** Replaces `expectedText` before the cursor; inserts `fallbackText` when it is not there. */
  replace(expectedText: string, text: string, fallbackText: string): void;
  /** Replaces `before` and `after` around the cursor; changes nothing when they are not there. */
  replaceAround(before: string, after: string, text: string): void;
  /** Deletes `expectedText` before the cursor. */
  remove(expectedText: string): void;
  /** Lets the target decide what one backspace deletes. */
  sendDelete(): void;
  /** Moves one grapheme backward (-1) or forward (1) in the text's logical order. */
  moveCursor(direction: -1 | 1): void;
}
