import { createWordSearch } from './word-search';

const WORDS = ['Zanzibarian', 'mañana', 'a.b'].map(term => ({ term }));

it.each([
  ['', ['Zanzibarian', 'mañana', 'a.b']],
  [' ZANZ ', ['Zanzibarian']],
  ['anana', ['mañana']],
  ['.', ['a.b']],
])('answers "%s" with %j', (query, expectedTerms) => {
  expect(createWordSearch(WORDS)(query).map(word => word.term)).toEqual(
    expectedTerms,
  );
});
