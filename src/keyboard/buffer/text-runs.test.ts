import fc from 'fast-check';
import { findOffsetInRun, splitParagraphs } from './text-runs';

function listRunTexts(text: string): string[][] {
  return splitParagraphs(text, false).map(({ runs }) =>
    runs.map(run => run.text),
  );
}

test.each([
  ['words with their spaces', 'Hi  there', [['Hi  ', 'there']]],
  ['an empty line', 'a\n\nb', [['a'], [''], ['b']]],
  ['ideographs one by one', '你好', [['你', '好']]],
  [
    'Latin words in Hebrew together',
    'של New York של',
    [['של ', 'New York', ' ', 'של']],
  ],
])('splits %s', (_name, text, expected) => {
  expect(listRunTexts(text)).toEqual(expected);
});

test('gives each paragraph the direction of its first letter', () => {
  const paragraphs = splitParagraphs('Hi\n(שלום)', false);

  expect(paragraphs.map(({ isRightToLeft }) => isRightToLeft)).toEqual([
    false,
    true,
  ]);
});

test('keeps every character at its offset', () => {
  const unit = fc.constantFrom('a', ' ', '\n', 'ש', '好', '👍🏽', 'x'.repeat(30));

  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const runs = splitParagraphs(text, false).flatMap(item => item.runs);

      expect(
        runs.map(run => text.substr(run.start, run.text.length)).join(''),
      ).toBe(text.replace(/\n/g, ''));
    }),
    { seed: 1 },
  );
});

test.each([
  ['done', 0, 0],
  ['done', 0.5, 2],
  ['done', 1, 4],
  ['👍🏽👍🏽', 0.4, 4],
])(
  'a tap on %s at %d of its width is at offset %i',
  (text, fraction, expected) => {
    expect(findOffsetInRun(text, fraction)).toBe(expected);
  },
);
