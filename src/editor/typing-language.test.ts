import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import type { Settings } from '../settings/settings';

afterEach(hideTestKeyboards);

function startIn(...typingLanguages: Settings['typingLanguages']) {
  return startTestKeyboard({ settings: { typingLanguages } });
}

describe('the globe key', () => {
  test('moves to the next enabled language', async () => {
    const { field, keys, type } = await startIn('en', 'ru');

    keys.tap('globe');
    await type('да');

    expect(field.getText()).toBe('Да');
  });

  test('returns to the first language after the last', async () => {
    const { editor, keys } = await startIn('en', 'ru');

    keys.tap('globe');
    keys.tap('globe');

    expect(editor.input.getState().language).toBe('en');
  });

  test('opens the keyboard picker when one language is enabled', async () => {
    const { phone, keys } = await startIn('en');

    keys.tap('globe');

    expect(phone.system.getState().overlay).toBe('keyboardPicker');
  });

  test.each(['zh', 'ja'] as const)(
    "switches to the phone's other keyboard when my language is %s",
    async myLang => {
      const { core, phone, keys } = await startIn('en');
      core.languagePair.update({ myLang });

      keys.tap('globe');

      expect(phone.system.getState().isKeyboardSelected).toBe(false);
    },
  );
});

describe('a field for addresses or passwords', () => {
  test('starts with Latin letters for a user who types only Russian', async () => {
    const { phone, type } = await startIn('ru');
    const field = phone.focusField({ type: 'email' });

    await type('jo@');

    expect(field.getText()).toBe('jo@');
  });

  test("offers the user's language through the globe key", async () => {
    const { phone, keys, type } = await startIn('ru');
    const field = phone.focusField({ type: 'url' });

    keys.tap('globe');
    await type('рф');

    expect(field.getText()).toBe('рф');
  });

  test('leaves the language of the next field as it was', async () => {
    const { phone, editor } = await startIn('ru');
    phone.focusField({ type: 'password' });

    phone.focusField();

    expect(editor.input.getState().language).toBe('ru');
  });
});

test.each([
  ['ko', 'ㅎㅏㄴㄱㅡㄹ', '한글'],
  ['ko', 'ㅎㅏㄴ⌫', '하'],
  ['ko', 'ㅎㅏㄴㅏ ', '하나 '],
  ['ko', 'ㅎㅏㄴㄱㅡ⌫⌫⌫', ''],
  ['ko', 'ㅇㅏ ⌫ㅋ', '아ㅋ'],
  ['vi', 'ban ⌫j', 'Bạn'],
  ['vi', 'vieetj', 'Việt'],
  ['tr', 'i', 'İ'],
  ['tr', 'ı', 'I'],
  ['he', '(של)', '\u0028של\u0029'],
  ['ar', '(نعم)', '\u0028نعم\u0029'],
] as const)(
  'in %s, the keys %s type %s',
  async (language, keyText, expected) => {
    const { field, type } = await startIn(language);

    await type(keyText);

    expect(field.getText()).toBe(expected);
  },
);

test('loads the dictionaries of the enabled languages that share the script', async () => {
  const load = jest.fn(async (_language: string) => null);

  await startTestKeyboard({
    settings: { typingLanguages: ['en', 'ru', 'es'] },
    phoneOptions: { dictionaries: { load } },
  });

  expect(load.mock.calls).toEqual([['en'], ['es']]);
});
