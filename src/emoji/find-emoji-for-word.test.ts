import { findEmojiForWord } from './find-emoji-for-word';

test.each([
  ['pizza', 'en', '🍕'],
  ['Pizza', 'en', '🍕'],
  ['coffee', 'en', '☕'],
  ['thanks', 'en', '🙏'],
  ['perro', 'es', '🐕'],
])('offers an emoji for "%s" in %s', (word, language, expected) => {
  expect(findEmojiForWord(word, language)).toBe(expected);
});

test.each([
  ['a function word', 'the', 'en'],
  ['a partial word', 'pizz', 'en'],
  ['an empty word', '', 'en'],
  ['an inherited property name', 'constructor', 'en'],
  ['an emoji that Android 7 cannot draw', 'flamingo', 'en'],
  ['a word of another language', 'dog', 'es'],
  ['a language without data', 'pizza', 'sw'],
])('offers nothing for %s', (_name, word, language) => {
  expect(findEmojiForWord(word, language)).toBeNull();
});
