import { truncateToLimit } from './text-limit';

describe('truncateToLimit', () => {
  it.each([
    ['4,000 letters', 'a'.repeat(4000)],
    ['4,000 characters of two UTF-16 units', '😀'.repeat(4000)],
  ])('keeps %s', (_name, text) => {
    expect(truncateToLimit(text)).toEqual({ text, isTruncated: false });
  });

  it('cuts the character after the limit', () => {
    expect(truncateToLimit('a'.repeat(4001))).toEqual({
      text: 'a'.repeat(4000),
      isTruncated: true,
    });
  });

  it.each(['👨‍👩‍👧', '🇧🇷', 'e\u0301', 'कि'])('does not split %s', grapheme => {
    const head = 'a'.repeat(3999);

    expect(truncateToLimit(head + grapheme).text).toBe(head);
  });
});
