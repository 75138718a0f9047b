import { parseCatalog } from './catalog';
import { createEmojiSearch } from './search';

const CATALOG = parseCatalog();

const searchTexts = (query, language = 'en', emojis = CATALOG) =>
  createEmojiSearch(emojis, language)(query).map(emoji => emoji.text);

test.each([
  ['pizza', 'en', '🍕'],
  ['  PIZZA ', 'en', '🍕'],
  ['pizz', 'en', '🍕'],
  ['love', 'en', '❤️'],
  ['thumbs up', 'en', '👍'],
  ['heart red', 'en', '❤️'],
  ['flag spain', 'en', '🇪🇸'],
  ['pinguino', 'es', '🐧'],
  ['corazón rojo', 'es', '❤️'],
  ['пицца', 'ru', '🍕'],
  ['피자', 'ko', '🍕'],
  ['rocket', 'de', '🚀'],
  ['rocket', 'sw', '🚀'],
])('ranks the expected emoji first for "%s" in %s', (query, language, text) => {
  expect(searchTexts(query, language)[0]).toBe(text);
});

test('finds an emoji by a keyword that is not in its name', () => {
  expect(searchTexts('pepperoni')).toEqual(['🍕']);
});

test('finds a long term inside a compound word', () => {
  expect(searchTexts('berry')).toContain('🍓');
});

test.each(['', '   ', '|', '.*', 'qzxqzx', 'pizza qzxqzx'])(
  'finds nothing for "%s"',
  query => {
    expect(searchTexts(query)).toEqual([]);
  },
);

test('searches only the given emoji', () => {
  const otherEmojis = CATALOG.filter(emoji => emoji.text !== '🍕');

  expect(searchTexts('pizza', 'en', otherEmojis)).not.toContain('🍕');
});
