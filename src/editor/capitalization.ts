import type { TypingLanguageCode } from '../languages/language-table';
import type { CapitalizationMode } from './field-traits';
import type { CursorContext } from './text-target';
import { dropSuffix, getTrailingToken, isAtTokenStart } from './words';

const SENTENCE_END = /[.!?][)\]"'”’»]*$/;
const GREEK_QUESTION_MARK = ';';
const ELLIPSIS = '..';
/** One with inner full stops, such as `e.g.`, or a common one that a capital seldom follows. */
const ABBREVIATION =
  /^\(?((\p{L}\.){2,}|(approx|aprox|bzw|ca|etc|evtl|ggf|incl|inkl|usw|vs)\.)$/iu;

function endsSentence(token: string, language: TypingLanguageCode): boolean {
  if (language === 'el' && token.endsWith(GREEK_QUESTION_MARK)) {
    return true;
  }
  return (
    SENTENCE_END.test(token) &&
    !token.endsWith(ELLIPSIS) &&
    !ABBREVIATION.test(token)
  );
}

/** Whether the next letter should be a capital. */
export function isCapitalDue(
  mode: CapitalizationMode,
  { before, isTruncated }: CursorContext,
  language: TypingLanguageCode,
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
  return endsSentence(getTrailingToken(previousText), language);
}
