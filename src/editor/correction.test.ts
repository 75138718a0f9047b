import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';

afterEach(hideTestKeyboards);

afterEach(() => jest.useRealTimers());

describe('autocorrect', () => {
  test.each([' ', ',', '?', '.', '\n'])(
    'corrects a word that %j ends',
    async terminator => {
      const { field, type } = await startTestKeyboard({ text: 'See you ' });

      await type(`tomorow${terminator}`);

      expect(field.getText()).toBe(`See you tomorrow${terminator}`);
    },
  );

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
    ['Space does not double', ' ', 'Thank you '],
  ])('add a space that %s', async (_name, key, expected) => {
    const { field, type, acceptSuggestion } = await startTestKeyboard({
      text: 'Thank ',
    });
    await acceptSuggestion('you');

    await type(key);

    expect(field.getText()).toBe(expected);
  });

  test('keep the typed word when it is chosen', async () => {
    const { field, type, acceptSuggestion } = await startTestKeyboard({
      text: 'See you ',
    });
    await type('tomorow');

    await acceptSuggestion('tomorow');

    expect(field.getText()).toBe('See you tomorow ');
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
