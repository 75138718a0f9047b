import { searchLanguages } from './language-table';

it.each([
  [' SPAN ', 'es'],
  ['espanol', 'es'],
  ['рус', 'ru'],
  ['ger', 'de'],
])('ranks the best match for %j first', (query, expected) => {
  expect(searchLanguages(query)[0]).toBe(expected);
});

it('lists all 50 languages for an empty query', () => {
  expect(searchLanguages('')).toHaveLength(50);
});
