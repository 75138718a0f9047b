import type { EditorInfo, EditorService } from '../services/editor';
import { createNativeStore } from './native-store';
import { NativeEditor } from './specs/NativeEditor';

export function createEditorService(): EditorService {
  return {
    info: createNativeStore<EditorInfo | null>(
      () => NativeEditor.getInfo(),
      listener => NativeEditor.onInfoChange(({ info }) => listener(info)),
    ),
    onSelectionUpdate(listener) {
      const subscription = NativeEditor.onSelectionUpdate(listener);
      return () => subscription.remove();
    },
    readText: (editorId, maxLength) =>
      NativeEditor.readText(editorId, maxLength),
    commitText: (editorId, text) => NativeEditor.commitText(editorId, text),
    replaceBeforeCursor: (editorId, expectedText, text, fallbackText) =>
      NativeEditor.replaceBeforeCursor(
        editorId,
        expectedText,
        text,
        fallbackText,
      ),
    deleteBeforeCursor: (editorId, expectedText) =>
      NativeEditor.deleteBeforeCursor(editorId, expectedText),
    replaceAroundCursor: (editorId, { before, selected, after }, text) =>
      NativeEditor.replaceAroundCursor(editorId, before, selected, after, text),
    setSelection: (editorId, start, end) =>
      NativeEditor.setSelection(editorId, start, end),
    sendKey: (editorId, key) => NativeEditor.sendKey(editorId, key),
    performAction: (editorId, actionId) =>
      NativeEditor.performAction(editorId, actionId),
    pasteSystemClip: editorId => NativeEditor.pasteSystemClip(editorId),
  };
}
