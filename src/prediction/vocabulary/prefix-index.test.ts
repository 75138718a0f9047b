import fc from 'fast-check';
import { PrefixIndex } from './prefix-index';

const keys = fc.string({
  unit: fc.constantFrom('a', 'b', 'c'),
  minLength: 1,
  maxLength: 7,
});
const wordLists = fc.uniqueArray(
  fc.record({ key: keys, count: fc.integer({ min: 2, max: 99 }) }),
  { selector: word => word.key, minLength: 300, maxLength: 500 },
);

it('returns the same counts as a full scan after additions and removals', () => {
  fc.assert(
    fc.property(wordLists, keys, (words, key) => {
      const prefix = key.slice(0, 3);
      const index = new PrefixIndex();
      words.forEach(word => index.add(word));
      words.slice(0, 100).forEach(word => index.remove(word));

      const counts = index.find(prefix, 5).map(word => word.count);

      expect(counts).toEqual(
        words
          .slice(100)
          .filter(word => word.key.startsWith(prefix))
          .map(word => word.count)
          .sort((left, right) => right - left)
          .slice(0, 5),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
