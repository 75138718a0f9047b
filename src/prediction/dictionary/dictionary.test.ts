import { readDictionary } from '../../../tools/benchmarks/typing/engine';
import { Dictionary } from './dictionary';
import { NOT_FOUND } from './sorted-array';

const buffer = readDictionary('en')!;
const dictionary = new Dictionary('en', buffer);

test('the English file is at most 6 MB', () => {
  expect(buffer.byteLength).toBeLessThanOrEqual(6_000_000);
});

test.each([
  ['zebra', 'zebra'],
  ["i'm", "I'm"],
  ['nasa', 'NASA'],
])('reads %s back in its usual case', (key, expected) => {
  const word = dictionary.trie.findWord(key);

  expect(dictionary.getDisplayText(word)).toBe(expected);
});

test('does not take a prefix for a word', () => {
  expect(dictionary.trie.findWord('tomorr')).toBe(NOT_FOUND);
});

test.each([
  ['sesquipedalian', true],
  ['qzxvbnw', false],
])("agrees with the builder's rare-word filter on %s", (key, expected) => {
  expect(dictionary.rareWords.has(key)).toBe(expected);
});

test('rejects a truncated file', () => {
  expect(() => new Dictionary('en', buffer.slice(0, 1000))).toThrow(
    'Dictionary file is truncated: 1000 bytes',
  );
});

test('rejects another format version', () => {
  const header = buffer.slice(0, 8);
  new DataView(header).setUint32(4, 2, true);

  expect(() => new Dictionary('en', header)).toThrow(
    'Dictionary format version is 2, expected 1',
  );
});
