import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The server's limit for one request, in Unicode code points. */
export const MAX_REQUEST_LENGTH = 4000;

export interface LimitedText {
  text: string;
  isTruncated: boolean;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsLimit(text: string, limit = MAX_REQUEST_LENGTH): boolean {
  return (
    text.length <= limit ||
    (text.length <= 2 * limit && countCodePoints(text) <= limit)
  );
}

/** Cuts `text` at the last grapheme boundary within `limit` code points. */
export function truncateToLimit(
  text: string,
  limit = MAX_REQUEST_LENGTH,
): LimitedText {
  if (fitsLimit(text, limit)) {
    return { text, isTruncated: false };
  }
  let endIndex = 0;
  let codePointCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += countCodePoints(grapheme);
    if (codePointCount > limit) {
      break;
    }
    endIndex += grapheme.length;
  }
  return { text: text.slice(0, endIndex), isTruncated: true };
}
