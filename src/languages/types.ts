export interface LayoutKey {
  /** The text that a tap types. */
  text: string;
  /** The text on the shift layer. Only for layouts whose `shiftMode` is `layer`. */
  shiftedText?: string;
  /** The long-press choices, most used first. Digits are added by the keyboard. */
  alternates?: readonly string[];
}

/** Rewrites the word before the cursor as keys arrive, as Hangul and Telex need. Pure functions. */
export interface Composer {
  /** Returns `word` after typing `input` at its end. */
  appendInput(word: string, input: string): string;
  /** Returns `word` after one backspace. */
  removeInput(word: string): string;
  /** False when a character that backspace returns to is complete: it goes whole and takes no input. */
  reopensText: boolean;
}

/** The letter keys of a language. The keyboard adds shift, backspace and the bottom row. */
export interface LetterLayout {
  /** Top to bottom, each row left to right as drawn. Shift and backspace flank the last row. */
  rows: readonly (readonly LayoutKey[])[];
  /** `case`: shift upper-cases; `layer`: shift shows `shiftedText`; `none`: no shift key. */
  shiftMode: 'case' | 'layer' | 'none';
  comma: LayoutKey;
  period: LayoutKey;
  /** Label of the key that returns from the symbol pages, such as `ABC`. */
  lettersLabel: string;
  /** Below 1 for a script whose widest letters would overflow a key. */
  labelScale: number;
  /** The script's own digits 0 to 9, offered by long press. */
  nativeDigits?: string;
  composer?: Composer;
}
