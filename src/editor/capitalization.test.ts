import {
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import { type CapitalizationMode } from './field-traits';
import { isCapitalDue } from './capitalization';

afterEach(hideTestKeyboards);

test.each<[CapitalizationMode, string, boolean]>([
  ['sentences', '', true],
  ['sentences', '¿', true],
  ['sentences', 'Done. ', true],
  ['sentences', 'Really?" ', true],
  ['sentences', 'Done. (', true],
  ['sentences', 'first line\n', true],
  ['sentences', 'Done.', false],
  ['sentences', 'Hello, ', false],
  ['sentences', 'Hola, ¿', false],
  ['sentences', 'e.g. ', false],
  ['sentences', 'milk etc. ', false],
  ['sentences', 'us vs. ', false],
  ['sentences', 'Yes; ', false],
  ['sentences', 'well... ', false],
  ['words', 'Ana ', true],
  ['words', 'An', false],
  ['characters', 'AB', true],
  ['none', '', false],
])('in %s mode, a capital after %j is %s', (mode, before, expected) => {
  const context = {
    before,
    after: '',
    hasSelection: false,
    isTruncated: false,
    isReliable: true,
  };

  expect(isCapitalDue(mode, context, 'en')).toBe(expected);
});

test('capitalises the first letter again after it was deleted', async () => {
  const { field, type } = await startTestKeyboard();

  await type('h⌫hi');

  expect(field.getText()).toBe('Hi');
});

test('capitalises the first letter before the field has been read', async () => {
  const { phone, keys } = await startTestKeyboard({ text: 'other' });
  const field = phone.focusField();

  keys.tap('h');

  expect(field.getText()).toBe('H');
});

test('capitalises the letter after an opening question mark', async () => {
  const { editor, field, type } = await startTestKeyboard();
  editor.typeText('¿');

  await type('q');

  expect(field.getText()).toBe('¿Q');
});

test('stops capitalising as soon as the setting is turned off', async () => {
  const { core, field, type } = await startTestKeyboard();
  core.settings.update({ autoCap: false });

  await type('h');

  expect(field.getText()).toBe('h');
});

test('capitalises the letter after a Greek question mark', async () => {
  const { field, type } = await startTestKeyboard({
    text: 'Τι κάνεις; ',
    settings: { typingLanguages: ['el'] },
  });

  await type('κ');

  expect(field.getText()).toBe('Τι κάνεις; Κ');
});
