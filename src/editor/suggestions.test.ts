import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import { INPUT_CLASS, INPUT_VARIATION } from './input-type';
import { createTextBuffer } from './text-buffer';

afterEach(hideTestKeyboards);

afterEach(() => jest.useRealTimers());

describe('suggestions', () => {
  test('are computed only after the key is committed', async () => {
    const { field, keys, listSuggestions } = await startTestKeyboard();
    const previousSuggestions = listSuggestions();

    keys.tap('w');

    expect([field.getText(), listSuggestions()]).toEqual([
      'W',
      previousSuggestions,
    ]);
  });

  test('replace the word and add a space', async () => {
    const { field, type, acceptSuggestion } = await startTestKeyboard();
    await type('see you tomo');

    await acceptSuggestion('tomorrow');

    expect(field.getText()).toBe('See you tomorrow ');
  });

  test.each([
    ['punctuation takes the place of', '!', 'Thank you!'],
    ['a bracket takes the place of', ')', 'Thank you)'],
    ['a line break takes the place of', '\n', 'Thank you\n'],
    ['an emoticon keeps', ':)', 'Thank you :)'],
    ['an opening quotation mark keeps', '"', 'Thank you "'],
    ['Space does not double', ' ', 'Thank you '],
  ])('add a space that %s', async (_name, key, expected) => {
    const { field, type, acceptSuggestion } = await startTestKeyboard({
      text: 'Thank ',
    });
    await acceptSuggestion('you');

    await type(key);

    expect(field.getText()).toBe(expected);
  });

  test('add no space inside a closing quotation mark', async () => {
    const { field, type, acceptSuggestion } = await startTestKeyboard({
      text: 'Say "thank ',
    });
    await acceptSuggestion('you');

    await type('"');

    expect(field.getText()).toBe('Say "thank you"');
  });

  test.each([
    ['before punctuation', 'See you tomorow, ok', 15, 'See you tomorrow, ok'],
    ['around the cursor', 'See you tomorow ok', 11, 'See you tomorrow ok'],
    [
      'around the cursor at the end',
      'See you tomorow',
      11,
      'See you tomorrow ',
    ],
  ])('replace a word %s', async (_name, text, cursor, expected) => {
    const { field, flushUpdates, acceptSuggestion } = await startTestKeyboard({
      text,
    });
    field.select(cursor);
    await flushUpdates();

    await acceptSuggestion('tomorrow');

    expect(field.getText()).toBe(expected);
  });

  test('replace the word around the caret of a buffer', async () => {
    const { editor, flushUpdates, acceptSuggestion } =
      await startTestKeyboard();
    const buffer = createTextBuffer({ kind: 'prose' });
    editor.focusBuffer(buffer);
    buffer.state.setState({ text: 'See you tomorow ok', cursor: 11 });
    await flushUpdates();

    await acceptSuggestion('tomorrow');

    expect(buffer.state.getState().text).toBe('See you tomorrow ok');
  });

  test.each([
    ['shift', 'Thank ', '⇧', 'You'],
    ['caps lock', 'Thank ', '⇧⇧', 'YOU'],
    ['caps lock after one letter', 'Thank ', '⇧⇧y', 'YOU'],
    ['a cancelled automatic capital', '', '⇧', 'it'],
  ])('follow %s', async (_name, text, keyText, expected) => {
    const { type, listSuggestions } = await startTestKeyboard({ text });
    jest.useFakeTimers();

    await type(keyText);

    expect(listSuggestions()).toContain(expected);
  });

  test('are offered in a field that allows no correction', async () => {
    const { type, listSuggestions } = await startTestKeyboard({
      attributes: {
        inputType: INPUT_CLASS.text + INPUT_VARIATION.personName,
        imeOptions: 0,
      },
    });

    await type('micha');

    expect(listSuggestions()).toContain('Michael');
  });

  test('keep the typed word when it is chosen', async () => {
    const { field, type, acceptSuggestion } = await startTestKeyboard({
      text: 'See you ',
    });
    await type('tomorow');

    await acceptSuggestion('tomorow');

    expect(field.getText()).toBe('See you tomorow ');
  });

  test('show the typed word in a slot that no candidate fills', async () => {
    const { editor, type } = await startTestKeyboard({
      phoneOptions: { dictionaries: { load: async () => null } },
    });

    await type('jambo');

    expect(editor.suggestions.getState()).toEqual([
      { text: 'Jambo', kind: 'typed' },
    ]);
  });

  test('offer no next word when prediction is off', async () => {
    const { listSuggestions } = await startTestKeyboard({
      text: 'Thank ',
      settings: { prediction: false },
    });

    expect(listSuggestions()).toEqual([]);
  });

  test('offer nothing for a word with a digit', async () => {
    const { listSuggestions } = await startTestKeyboard({ text: 'Around 7pm' });

    expect(listSuggestions()).toEqual([]);
  });

  test('offer the emoji that a word names', async () => {
    const { type, listSuggestions } = await startTestKeyboard();

    await type('pizza');

    expect(listSuggestions()).toContain('🍕');
  });

  test('drop a forgotten word after a restart', async () => {
    const first = await startTestKeyboard();
    await first.core.vocabulary.forgetWord('TV');
    const { field, type } = await startTestKeyboard({
      text: 'on ',
      phoneOptions: { files: first.phone.files },
    });

    await type('tv ');

    expect(field.getText()).toBe('on tv ');
  });
});
