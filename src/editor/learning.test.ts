import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';

afterEach(hideTestKeyboards);

type Options = Parameters<typeof startTestKeyboard>[0];

async function startRecording(options?: Options) {
  const keyboard = await startTestKeyboard(options);
  const recordUse = jest.spyOn(keyboard.core.vocabulary, 'recordUse');
  const hideKeyboard = () =>
    keyboard.phone.keyboardWindow.setState({ isVisible: false });
  const listRecordedWords = () => recordUse.mock.calls.map(([use]) => use.word);
  return { ...keyboard, hideKeyboard, listRecordedWords };
}

test('suggests a name in its own case after two uses', async () => {
  const { type, listSuggestions } = await startTestKeyboard();

  await type('thanks, ⇧zanzibarian and, ⇧zanzibarian or zanz');

  expect(listSuggestions()).toContain('Zanzibarian');
});

test('stores learned words when the keyboard hides', async () => {
  const { phone, type, hideKeyboard, flushUpdates } = await startRecording();
  await type('a zanzibarian zanzibarian ');
  hideKeyboard();
  await flushUpdates();

  const { core } = await startTestKeyboard({
    phoneOptions: { files: phone.files },
  });

  expect(core.vocabulary.findWord('zanzibarian')).toMatchObject({ count: 2 });
});

test('records the last word of a message that the host sends', async () => {
  const { field, type, flushUpdates, listRecordedWords } =
    await startRecording();
  await type('hi ⇧zanzibarian');

  field.setText('');
  await flushUpdates();

  expect(listRecordedWords()).toEqual(['Hi', 'Zanzibarian']);
});

test('does not record a last word that awaits correction', async () => {
  const { field, type, flushUpdates, listRecordedWords } =
    await startRecording();
  await type('hi tomorow');

  field.setText('');
  await flushUpdates();

  expect(listRecordedWords()).toEqual(['Hi']);
});

test.each([
  ['the correction, not the error', 'tomorow ', ['tomorrow']],
  ['the typed word after a revert', 'tomorow ⌫ ', ['tomorow']],
  ['a word once when it is repaired after Space', 'cat ⌫⌫r ', ['car']],
  ['no part of an address', 'jo.li@example.org ', []],
  ['no number or code', '4821 7pm ', []],
])('records %s', async (_name, keyText, expected) => {
  const { type, hideKeyboard, listRecordedWords } = await startRecording({
    type: 'search',
  });

  await type(keyText);
  hideKeyboard();

  expect(listRecordedWords()).toEqual(expected);
});

test.each<[string, Options]>([
  ['learning is off', { settings: { learning: false } }],
  ['the field asks for no learning', { type: 'incognito' }],
  ['the field is a password', { type: 'visiblePassword' }],
])('records nothing when %s', async (_name, options) => {
  const { type, hideKeyboard, listRecordedWords } = await startRecording(
    options,
  );

  await type('blorvex meeting '.repeat(3));
  hideKeyboard();

  expect(listRecordedWords()).toEqual([]);
});

test('does not record the last word of a no-learning field in the next field', async () => {
  const { phone, type, listRecordedWords } = await startRecording({
    type: 'incognito',
  });
  await type('blorvex ');
  phone.focusField();

  await type('a');

  expect(listRecordedWords()).toEqual([]);
});

test('still suggests dictionary words in a no-learning field', async () => {
  const { type, listSuggestions } = await startTestKeyboard({
    type: 'incognito',
  });

  await type('a meeti');

  expect(listSuggestions()).toContain('meeting');
});

test('does not record translated text', async () => {
  const { editor, type, hideKeyboard, listRecordedWords } =
    await startRecording({ text: 'Hi' });
  await editor.replaceHostText(
    { before: 'Hi', selected: '', after: '' },
    'Buenas tarde',
  );

  await type('s ');
  hideKeyboard();

  expect(listRecordedWords()).toEqual([]);
});

test('does not record pasted text', async () => {
  const { editor, type, hideKeyboard, listRecordedWords } =
    await startRecording();
  editor.insertIntoHost('blorvex');

  await type(' ');
  hideKeyboard();

  expect(listRecordedWords()).toEqual([]);
});

test('does not record a word that a swipe deletes', async () => {
  const { editor, type, hideKeyboard, listRecordedWords } =
    await startRecording();
  await type('blorvex ');

  editor.deleteWords(1);
  hideKeyboard();

  expect(listRecordedWords()).toEqual([]);
});

test('does not record a suggestion that is accepted inside a link', async () => {
  const { type, acceptSuggestion, hideKeyboard, listRecordedWords } =
    await startRecording({ text: 'example.org/' });
  await type('meeti');

  await acceptSuggestion('meeting');
  hideKeyboard();

  expect(listRecordedWords()).toEqual([]);
});

test('does not suggest a word in capitals after a message in capitals', async () => {
  const { core, type, listSuggestions } = await startTestKeyboard();
  core.vocabulary.recordUse({
    word: 'AMAZING',
    previousWord: null,
    source: 'typed',
  });
  core.vocabulary.recordUse({
    word: 'AMAZING',
    previousWord: 'SO',
    source: 'typed',
  });

  await type('so amaz');

  expect(listSuggestions()).toContain('amazing');
});
