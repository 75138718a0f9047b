import fc from 'fast-check';
import { computeWordDiff } from './word-diff';

const MARKS = { kept: ['', ''], deleted: ['[-', ']'], inserted: ['[+', ']'] };

function formatDiff(original: string, corrected: string): string {
  return computeWordDiff(original, corrected)
    .parts.map(({ kind, text }) => MARKS[kind].join(text))
    .join('');
}

function joinPartsWithout(parts, omittedKind: string): string {
  return parts
    .filter(({ kind }) => kind !== omittedKind)
    .map(({ text }) => text)
    .join('');
}

describe('computeWordDiff', () => {
  it.each([
    ['whole words', 'i has went', 'I went', '[-i][+I] [-has ]went'],
    [
      'punctuation apart from its word',
      'yes sure',
      'yes, sure.',
      'yes[+,] sure[+.]',
    ],
    ['a contraction as one word', 'we dont', "we don't", "we [-dont][+don't]"],
    ['a changed space', 'a  b', 'a b', 'a[-  ][+ ]b'],
    ['Cyrillic words', 'он пошла', 'он пошёл', 'он [-пошла][+пошёл]'],
    ['Hindi words with their marks', 'वह गई', 'वह गया', 'वह [-गई][+गया]'],
    ['Arabic words', 'ذهبت الى', 'ذهبت إلى', 'ذهبت [-الى][+إلى]'],
    ['Chinese characters', '我在见你', '我再见你', '我[-在][+再]见你'],
    ['Japanese characters', '友達を会う', '友達に会う', '友達[-を][+に]会う'],
    ['Thai letters with their marks', 'นะค่ะ', 'นะคะ', 'นะ[-ค่][+ค]ะ'],
    ['a whole emoji sequence', 'hi 👨‍👩‍👧', 'hi 👨‍👩‍👦', 'hi [-👨‍👩‍👧][+👨‍👩‍👦]'],
  ])('marks %s', (_kind, original, corrected, expected) => {
    expect(formatDiff(original, corrected)).toBe(expected);
  });

  it.each([
    ['I went home', 0],
    ['I goed home', 1],
    ['i has went home', 2],
  ])('counts the corrections of %j as %i', (original, expected) => {
    expect(computeWordDiff(original, 'I went home').correctionCount).toBe(
      expected,
    );
  });

  it('compares sentences when hundreds of words differ', () => {
    const original = `Hello. ${'a '.repeat(500)}`;
    const corrected = `Hello. ${'b '.repeat(500)}`;

    const { parts } = computeWordDiff(original, corrected);

    expect(parts.map(({ kind }) => kind)).toEqual([
      'kept',
      'deleted',
      'inserted',
    ]);
  });

  it('loses no character of either text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

    fc.assert(
      fc.property(text, text, (original, corrected) => {
        const { parts } = computeWordDiff(original, corrected);

        expect(joinPartsWithout(parts, 'inserted')).toBe(original);
        expect(joinPartsWithout(parts, 'deleted')).toBe(corrected);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
