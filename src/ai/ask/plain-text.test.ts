import { formatPlainText } from './plain-text';

describe('formatPlainText', () => {
  it.each([
    [
      'emphasis and headings',
      '# Title\n\n**Bold** and `code`',
      'Title\n\nBold and code',
    ],
    [
      'bullets',
      'Take:\n- milk\n- bread\n\nDone',
      'Take:\n• milk\n• bread\n\nDone',
    ],
    ['a list that starts at 3', '3. Mix\n4. Bake', '3. Mix\n4. Bake'],
    ['a nested list', '1. Mix\n   - slowly', '1. Mix\n  • slowly'],
    ['a line break', 'Line one\nline two', 'Line one\nline two'],
    ['a link', '[Trains](https://example.org)', 'Trains (https://example.org)'],
    ['a bare link', 'See https://example.org', 'See https://example.org'],
    ['an image', '![A tram](https://example.org/a.png)', 'A tram'],
    ['HTML', 'Use <b> for bold', 'Use <b> for bold'],
    ['a code block', '```js\na < b && c\n```', 'a < b && c'],
    ['a table', '| A | B |\n|---|---|\n| 1 | 2 |', 'A | B\n1 | 2'],
    ['special characters', `Tom & Jerry's "5 < 6"`, `Tom & Jerry's "5 < 6"`],
    ['approximate amounts', 'From ~5 to~10', 'From ~5 to~10'],
    ['multiplication', '2*3*4 is 24', '2*3*4 is 24'],
    ['an e-mail link', '<jo@example.org>', 'jo@example.org'],
    ['a source line', '[1]: https://example.org', '[1]: https://example.org'],
    ['an answer that is a number', '42.', '42.'],
  ])('converts %s', (_kind, markdown, expected) => {
    expect(formatPlainText(markdown)).toBe(expected);
  });
});
