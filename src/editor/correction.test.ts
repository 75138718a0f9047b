import { FIELD_TYPES } from '../../dev/stand-ins/field-types';
import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import { INPUT_CLASS, INPUT_FLAG, INPUT_VARIATION } from './input-type';

afterEach(hideTestKeyboards);

afterEach(() => jest.useRealTimers());

describe('autocorrect', () => {
  test.each([' ', ',', '?', '.', ']', '\n'])(
    'corrects a word that %j ends',
    async terminator => {
      const { field, type } = await startTestKeyboard({ text: 'See you ' });

      await type(`tomorow${terminator}`);

      expect(field.getText()).toBe(`See you tomorrow${terminator}`);
    },
  );

  test.each(['Well...', 'Well—', 'Yes 😂'])(
    'corrects a word that follows %j without a space',
    async text => {
      const { field, type } = await startTestKeyboard({ text });

      await type('tomorow ');

      expect(field.getText()).toBe(`${text}tomorrow `);
    },
  );

  test.each([
    ['a name', INPUT_VARIATION.personName, 'teh '],
    ['a postal address', INPUT_VARIATION.postalAddress, 'teh '],
    ['a list filter', INPUT_VARIATION.filter, 'teh '],
    ['completions of its own', INPUT_FLAG.autoComplete, 'teh '],
    ['web text without corrections', INPUT_VARIATION.webText, 'teh '],
    ['web text', INPUT_VARIATION.webText + INPUT_FLAG.autoCorrect, 'the '],
  ])('follows a field for %s', async (_name, inputType, expected) => {
    const { field, type } = await startTestKeyboard({
      attributes: {
        ...FIELD_TYPES.search,
        inputType: INPUT_CLASS.text + inputType,
      },
    });

    await type('teh ');

    expect(field.getText()).toBe(expected);
  });

  test('marks the pending correction and offers the typed word', async () => {
    const { editor, type } = await startTestKeyboard({ text: 'See you ' });

    await type('tomorow');

    expect(editor.suggestions.getState().slice(0, 2)).toEqual([
      { text: 'tomorrow', kind: 'correction' },
      { text: 'tomorow', kind: 'typed' },
    ]);
  });

  test('adds an apostrophe without a capital when auto-capitalise is off', async () => {
    const { field, type } = await startTestKeyboard({
      settings: { autoCap: false },
    });

    await type('dont ');

    expect(field.getText()).toBe("don't ");
  });

  test('is reverted by backspace', async () => {
    const { field, type } = await startTestKeyboard({ text: 'See you ' });

    await type('tomorow ⌫');

    expect(field.getText()).toBe('See you tomorow');
  });

  test('is not repeated after it was reverted', async () => {
    const { field, type } = await startTestKeyboard({
      text: 'See you ',
      settings: { learning: false },
    });

    await type('tomorow ⌫ or tomorow ');

    expect(field.getText()).toBe('See you tomorow or tomorow ');
  });

  test.each([
    ['deleted', 'i ⌫⌫so i ', 'Well so I '],
    ['continued', 'i ⌫f i ', 'Well if I '],
  ])(
    'still applies after the reverted word was %s',
    async (_name, keyText, expected) => {
      const { field, type } = await startTestKeyboard({ text: 'Well ' });

      await type(keyText);

      expect(field.getText()).toBe(expected);
    },
  );

  test('is not reverted once another letter was typed', async () => {
    const { field, type } = await startTestKeyboard({ text: 'See you ' });

    await type('tomorow a⌫⌫');

    expect(field.getText()).toBe('See you tomorrow');
  });

  test('follows its setting', async () => {
    const { field, type } = await startTestKeyboard({
      settings: { autoCorrect: false },
    });

    await type('teh ');

    expect(field.getText()).toBe('Teh ');
  });

  test.each([
    'email',
    'url',
    'password',
    'visiblePassword',
    'noSuggestions',
  ] as const)('is off in a field of type %s', async fieldType => {
    const { field, type } = await startTestKeyboard({ type: fieldType });

    await type('teh ');

    expect(field.getText()).toBe('teh ');
  });

  test.each([
    ['email', 'jo.li@example.org '],
    ['url', 'jo.li@example.org '],
    ['search', 'jo.li@example.org '],
    ['search', 'teh.li@exampel.org '],
    ['search', 'htps://exampel.org/teh '],
    ['search', '@teh #dont '],
  ] as const)(
    'leaves an address in a field of type %s unchanged: %s',
    async (fieldType, text) => {
      const { field, type } = await startTestKeyboard({ type: fieldType });

      await type(text);

      expect(field.getText()).toBe(text);
    },
  );

  test('leaves the first half of a word alone when Space splits it', async () => {
    const { field, type } = await startTestKeyboard({ text: 'see end' });
    field.select(4);

    await type('teh ');

    expect(field.getText()).toBe('see teh end');
  });

  test('leaves a word alone that starts with an apostrophe', async () => {
    const { field, type } = await startTestKeyboard({ text: 'Well ' });

    await type("'tis ");

    expect(field.getText()).toBe("Well 'tis ");
  });

  test('leaves translated text alone', async () => {
    const { editor, field, type } = await startTestKeyboard({ text: 'Hi' });
    await editor.replaceHostText(
      { before: 'Hi', selected: '', after: '' },
      'Ya teh',
    );

    await type(' ');

    expect(field.getText()).toBe('Ya teh ');
  });

  test('types on when the dictionary cannot be read', async () => {
    const { field, type } = await startTestKeyboard({
      phoneOptions: {
        dictionaries: { load: () => Promise.reject(new Error('unreadable')) },
      },
    });

    await type('teh ');

    expect(field.getText()).toBe('Teh ');
  });
});

describe('a double space', () => {
  test('ends the sentence', async () => {
    const { field, type } = await startTestKeyboard();
    jest.useFakeTimers();

    await type('yes  n');

    expect(field.getText()).toBe('Yes. N');
  });

  test('stays two spaces after a pause', async () => {
    const { field, type } = await startTestKeyboard();
    jest.useFakeTimers();
    await type('yes ');
    jest.advanceTimersByTime(1500);

    await type(' ');

    expect(field.getText()).toBe('Yes  ');
  });

  test('stays two spaces after punctuation', async () => {
    const { field, type } = await startTestKeyboard();

    await type('yes!  ');

    expect(field.getText()).toBe('Yes!  ');
  });
});
