import type { CursorContext } from './text-target';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}'’·׳״\u200c\u200d]/u;
const LETTER = /\p{L}/u;
const DIGIT = /\p{N}/u;
const WHITESPACE = /\s/;
const APOSTROPHES = "'’";
const OPENING_PUNCTUATION = /^[¿¡([{"'“‘„«‹]*$/;
/** An ellipsis, a dash, or the last unit of an emoji. */
const PROSE_SEPARATOR = /(\.\.|[…–—\ufe0f\udc00-\udfff])$/;

/** The length of the longest suffix of `text` whose units all pass `isIncluded`. */
function measureSuffix(
  text: string,
  isIncluded: (unit: string) => boolean,
): number {
  let start = text.length;
  while (start > 0 && isIncluded(text[start - 1])) {
    start -= 1;
  }
  return text.length - start;
}

function isWordUnit(unit: string): boolean {
  // The emoji variation selector is a mark.
  return unit !== '\ufe0f' && WORD_CHARACTER.test(unit);
}

export function dropSuffix(text: string, length: number): string {
  return text.slice(0, Math.max(0, text.length - length));
}

/** The word characters that `text` starts with, without a closing quotation mark. */
export function getLeadingWord(text: string): string {
  let end = 0;
  while (end < text.length && isWordUnit(text[end])) {
    end += 1;
  }
  return text.slice(0, end).replace(/['’]+$/, '');
}

/** The word that `text` ends with, without an opening quotation mark. */
export function getTrailingWord(text: string): string {
  let start = text.length - measureSuffix(text, isWordUnit);
  while (start < text.length && APOSTROPHES.includes(text[start])) {
    start += 1;
  }
  return text.slice(start);
}

/** The text after the last whitespace. */
export function getTrailingToken(text: string): string {
  const length = measureSuffix(text, unit => !WHITESPACE.test(unit));
  return text.slice(text.length - length);
}

/** True when a word typed after `text` starts a token, so it is no part of an address or a tag. */
export function isAtTokenStart(text: string): boolean {
  return OPENING_PUNCTUATION.test(getTrailingToken(text));
}

/** False inside an address or a tag, and after an apostrophe, which may stand for dropped letters. */
export function canStartWord(text: string): boolean {
  return (
    PROSE_SEPARATOR.test(text.slice(-2)) ||
    (isAtTokenStart(text) && !text.endsWith("'"))
  );
}

export function hasDigit(word: string): boolean {
  return DIGIT.test(word);
}

/** False for numbers, codes such as `7pm`, and a word with a closing quotation mark. */
export function isPlainWord(word: string): boolean {
  return (
    LETTER.test(word) &&
    !hasDigit(word) &&
    !APOSTROPHES.includes(word.slice(-1))
  );
}

/** Up to `wordCount` whole tokens before the cursor, each with the whitespace after it. */
export function getDeletableWords(
  { before, hasSelection, isReliable, isTruncated }: CursorContext,
  wordCount: number,
): string {
  if (!isReliable || hasSelection) {
    return '';
  }
  let head = before;
  for (let index = 0; index < wordCount; index += 1) {
    const trimmedHead = head.trimEnd();
    const nextHead = dropSuffix(
      trimmedHead,
      getTrailingToken(trimmedHead).length,
    );
    // The first token of a truncated context may be incomplete.
    head = nextHead === '' && isTruncated ? head : nextHead;
  }
  return before.slice(head.length);
}
