import {
  flushPromises,
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import { createTextBuffer } from './text-buffer';

afterEach(hideTestKeyboards);

describe('backspace', () => {
  test.each([
    ['a family', '👨‍👩‍👧'],
    ['a flag', '🇧🇷'],
    ['a skin tone', '👍🏽'],
    ['a keycap', '3️⃣'],
    ['a recent emoji', '\u{1FAC6}'],
    ['a decomposed accent', 'e\u0301'],
    ['a Hangul syllable typed earlier', '한'],
  ])('deletes exactly one of two copies of %s', async (_name, grapheme) => {
    const { field, type } = await startTestKeyboard({
      text: grapheme + grapheme,
    });

    await type('⌫');

    expect(field.getText()).toBe(grapheme);
  });

  test.each([
    ['Hindi', 'की', 'क'],
    ['Thai', 'ที่', 'ที'],
    ['Arabic', 'بَ', 'ب'],
  ])('deletes one %s sign of a syllable', async (_name, text, expected) => {
    const { field, type } = await startTestKeyboard({ text });

    await type('⌫');

    expect(field.getText()).toBe(expected);
  });

  test('deletes the selection', async () => {
    const { field, type } = await startTestKeyboard({ text: 'see you soon' });
    field.select(3, 7);

    await type('⌫');

    expect(field.getText()).toBe('see soon');
  });

  test('sends a Delete key event where the host reports no text', async () => {
    const { field, type } = await startTestKeyboard({ reportsText: false });

    await type('ab⌫');

    expect(field.keyEvents).toEqual(['delete']);
  });

  test('keeps deleting whole emoji beyond the text that was read', async () => {
    const { field, type } = await startTestKeyboard({ text: '👍🏽'.repeat(200) });

    await type('⌫'.repeat(199));

    expect(field.getText()).toBe('👍🏽');
  });
});

describe('changes by the host', () => {
  test('types a word once when the host restarts input before Space', async () => {
    const { phone, field, type } = await startTestKeyboard({ text: 'some ' });
    await type('pasta');
    phone.editor.bindField(field);

    await type(' ');

    expect(field.getText()).toBe('some pasta ');
  });

  test('types at a cursor that the host moved', async () => {
    const { field, type } = await startTestKeyboard({ type: 'search' });
    await type('wndow');
    field.select(1);

    await type('i');

    expect(field.getContent()).toEqual({ text: 'window', start: 2, end: 2 });
  });

  test('loses no text when Space corrects before a cursor move is reported', async () => {
    const { field, keys, type } = await startTestKeyboard({ text: 'see you ' });
    await type('tomorow');
    field.select(3);

    keys.tap('space');

    expect(field.getText()).toBe('see  you tomorow');
  });

  test('types only the new letter after the host cleared the field', async () => {
    const { field, type } = await startTestKeyboard();
    await type('see you');
    field.setText('');

    await type('o');

    expect(field.getText()).toBe('O');
  });

  test('does not read the field while updates confirm the keys', async () => {
    const { phone, type } = await startTestKeyboard();
    const readText = jest.spyOn(phone.services.editor, 'readText');

    await type('see you tomorow ⌫⌫');

    expect(readText).not.toHaveBeenCalled();
  });

  test('still corrects a word whose selection updates arrive late', async () => {
    const { field, keys, flushUpdates } = await startTestKeyboard({
      text: 'see ',
    });
    keys.tap('t');
    keys.tap('e');
    keys.tap('h');
    await flushUpdates();

    keys.tap('space');

    expect(field.getText()).toBe('see the ');
  });

  test('never reads a password', async () => {
    const { phone, type } = await startTestKeyboard();
    const readText = jest.spyOn(phone.services.editor, 'readText');
    phone.focusField({ type: 'password' });

    await type('secret⌫');

    expect(readText).not.toHaveBeenCalled();
  });
});

describe('the enter key', () => {
  test('types a line break where the host forbids its action', async () => {
    const { field, type } = await startTestKeyboard({
      type: 'chat',
      text: 'Hi',
    });

    await type('\n');

    expect([field.getText(), field.actionIds]).toEqual(['Hi\n', []]);
  });

  test('performs the action on the text as shown', async () => {
    const { field, type } = await startTestKeyboard({ type: 'search' });

    await type('teh\n');

    expect([field.getText(), field.actionIds]).toEqual(['teh', [3]]);
  });

  test('performs a custom action', async () => {
    const { field, type } = await startTestKeyboard({
      type: 'text',
      customAction: { id: 42, label: 'Join' },
    });

    await type('\n');

    expect(field.actionIds).toEqual([42]);
  });

  test('gives a terminal each character once and an Enter key event', async () => {
    const { field, type } = await startTestKeyboard({ type: 'terminal' });

    await type('ls -a\n');

    expect([field.getText(), field.keyEvents]).toEqual(['ls -a\n', ['enter']]);
  });
});

describe('a panel buffer', () => {
  async function startWithBuffer(
    options: Parameters<typeof createTextBuffer>[0],
  ) {
    const keyboard = await startTestKeyboard({ text: 'draft' });
    const buffer = createTextBuffer(options);
    keyboard.editor.focusBuffer(buffer);
    return { ...keyboard, buffer };
  }

  test('takes the keys instead of the host field', async () => {
    const { field, buffer, type } = await startWithBuffer({ kind: 'prose' });

    await type('is teh ');

    expect([buffer.state.getState().text, field.getText()]).toEqual([
      'Is the ',
      'draft',
    ]);
  });

  test('is neither capitalised nor corrected when it is a search', async () => {
    const { buffer, type } = await startWithBuffer({ kind: 'search' });

    await type('teh ');

    expect(buffer.state.getState().text).toBe('teh ');
  });

  test('types at a caret that a tap moved', async () => {
    const { buffer, type } = await startWithBuffer({ kind: 'prose' });
    buffer.setText('wndow');
    buffer.state.setState({ cursor: 1 });

    await type('i');

    expect(buffer.state.getState()).toEqual({ text: 'window', cursor: 2 });
  });

  test('offers first words while it is empty', async () => {
    const { flushUpdates, listSuggestions } = await startWithBuffer({
      kind: 'prose',
    });

    await flushUpdates();

    expect(listSuggestions()).toContain('I');
  });

  test('is submitted by the enter key', async () => {
    const onSubmit = jest.fn();
    const { type } = await startWithBuffer({ kind: 'prose', onSubmit });

    await type('hi\n');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('loses the focus when its panel closes', async () => {
    const { editor, activePanel } = await startTestKeyboard();
    activePanel.setState('ask');
    editor.focusBuffer(createTextBuffer({ kind: 'prose' }));

    activePanel.setState(null);

    expect(editor.focusedBuffer.getState()).toBeNull();
  });
});

describe('onHostEdit', () => {
  async function startListening() {
    const keyboard = await startTestKeyboard({ text: 'Hello' });
    const listener = jest.fn();
    keyboard.editor.onHostEdit(listener);
    return { ...keyboard, listener };
  }

  test('fires when the host clears the field', async () => {
    const { field, flushUpdates, listener } = await startListening();

    field.setText('');
    await flushUpdates();

    expect(listener).toHaveBeenCalledWith('host');
  });

  test('does not fire for replaceHostText', async () => {
    const { editor, flushUpdates, listener } = await startListening();

    await editor.replaceHostText(
      { before: 'Hello', selected: '', after: '' },
      'Hola',
    );
    await flushUpdates();

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not fire for a new field', async () => {
    const { phone, listener } = await startListening();

    phone.focusField({ text: 'Other' });
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
