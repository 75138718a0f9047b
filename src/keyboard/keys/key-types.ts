export type Layer = 'letters' | 'symbols' | 'moreSymbols';

export type FunctionKeyKind =
  | 'shift'
  | 'backspace'
  | 'space'
  | 'enter'
  | 'symbols'
  | 'letters'
  | 'symbolsPage'
  | 'globe';

export interface CharacterKey {
  kind: 'character';
  text: string;
  shiftedText: string;
  /** Drawn instead of `text`. */
  label?: string;
  /** Small text on the key: the digit that a long press offers, or a phone key's letters. */
  hint?: string;
  alternates: readonly string[];
}

export interface FunctionKey {
  kind: FunctionKeyKind;
  label?: string;
}

export type KeyContent = CharacterKey | FunctionKey;

/** `left` and `width` are fractions of the grid's width. */
export type Key = KeyContent & {
  /** Unique in its layout: the unshifted text, or the kind of a function key. */
  id: string;
  rowIndex: number;
  left: number;
  width: number;
};

export interface KeyLayout {
  /** Top to bottom, each left to right. */
  rows: readonly (readonly Key[])[];
  /** How many character keys span the grid's width. */
  columnCount: number;
  /** Below 1 for a script with wide letters. */
  labelScale: number;
  isNumberPad: boolean;
}

/** In dp, from the grid's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}
