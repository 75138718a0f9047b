import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { TextBuffer } from '../../../editor/text-buffer';
import { useKeyboard } from '../../keyboard-context';

/** Whether the keys type into `buffer`. Releases it when the panel unmounts. */
export function useBufferFocus(buffer: TextBuffer): boolean {
  const { editor } = useKeyboard();

  useLayoutEffect(
    () => () => {
      if (editor.focusedBuffer.getState() === buffer) {
        editor.focusBuffer(null);
      }
    },
    [editor, buffer],
  );

  return useStore(editor.focusedBuffer, focused => focused === buffer);
}
