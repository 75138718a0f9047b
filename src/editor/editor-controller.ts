import { createStore } from 'zustand/vanilla';
import type { Core } from '../core/core';
import type { TextBuffer } from './text-buffer';
import type { PanelEditor } from './types';

export type EditorController = PanelEditor;

export function createEditorController({
  services: { editor },
}: Core): EditorController {
  const focusedBuffer = createStore<TextBuffer | null>(() => null);
  const getEditorId = () => editor.info.getState()?.editorId ?? -1;
  return {
    focusedBuffer,
    focusBuffer: buffer => focusedBuffer.setState(buffer, true),
    insertIntoHost: text => editor.commitText(getEditorId(), text),
    deleteBackward: () => editor.sendKey(getEditorId(), 'delete'),
    readHostText: maxLength => editor.readText(getEditorId(), maxLength),
    replaceHostText: (expected, text) =>
      editor.replaceAroundCursor(getEditorId(), expected, text),
    onHostEdit: () => () => {},
  };
}
