import {
  getBackspaceUnit,
  getFirstGrapheme,
  getLastGrapheme,
} from './graphemes';
import type { TextBuffer } from './text-buffer';
import {
  CONTEXT_LENGTH,
  type CursorContext,
  type TextTarget,
} from './text-target';

export interface BufferTarget extends TextTarget {
  dispose(): void;
}

/** `onExternalChange` fires when the panel sets the text or a tap moves the caret. */
export function createBufferTarget(
  { state }: TextBuffer,
  onExternalChange: () => void,
): BufferTarget {
  let expectedState = state.getState();

  function setState(text: string, cursor: number): void {
    expectedState = { text, cursor };
    state.setState(expectedState, true);
  }

  function getContext(): CursorContext {
    const { text, cursor } = state.getState();
    return {
      before: text.slice(Math.max(0, cursor - CONTEXT_LENGTH), cursor),
      after: text.slice(cursor, cursor + CONTEXT_LENGTH),
      hasSelection: false,
      isTruncated: cursor > CONTEXT_LENGTH,
      isReliable: true,
    };
  }

  function replaceAround(
    before: string,
    after: string,
    insertedText: string,
  ): void {
    const { text, cursor } = state.getState();
    const head = text.slice(0, cursor - before.length) + insertedText;
    setState(head + text.slice(cursor + after.length), head.length);
  }

  function replace(expectedText: string, insertedText: string): void {
    replaceAround(expectedText, '', insertedText);
  }

  return {
    getContext,
    replace,
    replaceAround,
    insert: text => replace('', text),
    remove: expectedText => replace(expectedText, ''),
    sendDelete: () => replace(getBackspaceUnit(getContext().before), ''),
    moveCursor(direction) {
      const { before, after } = getContext();
      const { text, cursor } = state.getState();
      const grapheme =
        direction < 0 ? getLastGrapheme(before) : getFirstGrapheme(after);
      setState(text, cursor + direction * grapheme.length);
    },
    dispose: state.subscribe(nextState => {
      if (nextState !== expectedState) {
        onExternalChange();
      }
    }),
  };
}
