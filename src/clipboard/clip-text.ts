const MAX_PREVIEW_LENGTH = 300;

/** Removes the half of a surrogate pair that a cut left at the end. A native cut leaves U+FFFD. */
export function trimSplitSurrogate(text: string): string {
  return text.replace(/[\uD800-\uDBFF\uFFFD]$/, '');
}

/** The start of `text` on one line, short enough to lay out at once. */
export function createPreview(text: string): string {
  const start = text.trimStart().slice(0, MAX_PREVIEW_LENGTH);
  return trimSplitSurrogate(start).replace(/\s+/g, ' ').trimEnd();
}
