import type { CapitalizationMode } from './field-traits';
import type { CursorContext } from './text-target';
import { dropSuffix, getTrailingToken, isAtTokenStart } from './words';

const SENTENCE_END = /[.!?][)\]"'”’»]*$/;
/** An ellipsis, or an abbreviation with inner full stops such as `e.g.`. */
const NO_SENTENCE_END = /\.\.$|^\(?(\p{L}\.){2,}$/u;

/** Whether the next letter should be a capital. */
export function isCapitalDue(
  mode: CapitalizationMode,
  { before, isTruncated }: CursorContext,
): boolean {
  if (mode === 'none' || mode === 'characters') {
    return mode === 'characters';
  }
  if (!isAtTokenStart(before)) {
    return false;
  }
  const head = dropSuffix(before, getTrailingToken(before).length);
  const previousText = head.trimEnd();
  if (previousText === '') {
    return !isTruncated;
  }
  if (mode === 'words' || head.includes('\n', previousText.length)) {
    return true;
  }
  const previousToken = getTrailingToken(previousText);
  return (
    SENTENCE_END.test(previousToken) && !NO_SENTENCE_END.test(previousToken)
  );
}
