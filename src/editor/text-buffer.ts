import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TextBufferState {
  text: string;
  /** UTF-16 offset of the caret. */
  cursor: number;
}

export interface TextBufferOptions {
  /** `prose` has capitalisation and suggestions; `search` has neither. */
  kind: 'prose' | 'search';
  /** Called by the enter key. Without it, enter types a line break. */
  onSubmit?: () => void;
}

/** Text that a panel edits with Keyglot's own keys, since the keyboard window has no `TextInput`. */
export interface TextBuffer extends TextBufferOptions {
  state: StoreApi<TextBufferState>;
  /** Replaces the text and moves the caret to its end. */
  setText(text: string): void;
}

export function createTextBuffer(options: TextBufferOptions): TextBuffer {
  const state = createStore<TextBufferState>(() => ({ text: '', cursor: 0 }));
  return {
    ...options,
    state,
    setText: text => state.setState({ text, cursor: text.length }),
  };
}
