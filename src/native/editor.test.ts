import { nativeModules } from '../../dev/testing/native-modules';
import { createEditorService } from './editor';

const { KeyglotEditor } = nativeModules;

const INFO = {
  editorId: 1,
  isRestart: false,
  inputType: 1,
  imeOptions: 0,
  customAction: null,
  initialSelectionStart: 0,
  initialSelectionEnd: 0,
  contentMimeTypes: [],
};

test('reports a field that was bound before the runtime started', () => {
  KeyglotEditor.getInfo.mockReturnValue(INFO);

  expect(createEditorService().info.getState()).toEqual(INFO);
});

test('follows the next field', () => {
  const editor = createEditorService();

  KeyglotEditor.onInfoChange.emit({ info: INFO });

  expect(editor.info.getState()).toEqual(INFO);
});

test('reports null when input finishes', () => {
  KeyglotEditor.getInfo.mockReturnValue(INFO);
  const editor = createEditorService();

  KeyglotEditor.onInfoChange.emit({ info: null });

  expect(editor.info.getState()).toBeNull();
});

test('delivers selection updates until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createEditorService().onSelectionUpdate(listener);

  KeyglotEditor.onSelectionUpdate.emit({ editorId: 1, start: 2, end: 2 });
  unsubscribe();
  KeyglotEditor.onSelectionUpdate.emit({ editorId: 1, start: 3, end: 3 });

  expect(listener.mock.calls).toEqual([[{ editorId: 1, start: 2, end: 2 }]]);
});

test('passes the expected text of a replacement in field order', async () => {
  const expected = { after: 'c', selected: 'b', before: 'a' };

  await createEditorService().replaceAroundCursor(1, expected, 'new');

  expect(KeyglotEditor.replaceAroundCursor).toHaveBeenCalledWith(
    1,
    'a',
    'b',
    'c',
    'new',
  );
});
