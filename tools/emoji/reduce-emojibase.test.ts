import { parseCatalog } from '../../src/emoji/catalog';
import { CATALOG_TEXT } from '../../src/emoji/generated/catalog';
import { en } from '../../src/emoji/generated/en';
import { ADDED_WORDS } from './english-words';
import { buildCatalog, buildLocale } from './reduce-emojibase';

test('the committed catalog is up to date', () => {
  expect(CATALOG_TEXT).toBe(buildCatalog());
});

test('the committed English data is up to date', () => {
  expect(en).toEqual(buildLocale('en'));
});

test('the search index has one line for each catalog emoji', () => {
  expect(en.searchIndex.split('\n')).toHaveLength(parseCatalog().length);
});

test('every added word names an emoji that may be suggested', () => {
  expect(en.emojiByWord).toMatchObject(ADDED_WORDS);
});
