import type { PredictionInput } from '../prediction/types';
import type { CursorContext } from './text-target';
import { type TypedText, withoutTaps } from './typed-text';
import {
  canStartWord,
  dropSuffix,
  getLeadingWord,
  getTrailingWord,
  isPlainWord,
} from './words';

/** The word that the cursor follows or is inside. Its text is empty between words. */
export interface CurrentWord extends PredictionInput {
  /** The end of `typed` that lies after the cursor. */
  afterCursor: string;
  /** True for a plain word typed here from its first letter. No other is corrected. */
  isOwnWord: boolean;
  /** True when backspace has just reverted its correction. */
  isReverted: boolean;
}

/** Null where no word can be replaced or inserted: in unknown text, a selection, or right before a word. */
export function findCurrentWord(
  { before, after, hasSelection, isReliable }: CursorContext,
  typedText: TypedText,
): CurrentWord | null {
  const beforeCursor = getTrailingWord(before);
  const afterCursor = getLeadingWord(after);
  if (
    !isReliable ||
    hasSelection ||
    (beforeCursor === '' && afterCursor !== '')
  ) {
    return null;
  }
  const word = beforeCursor + afterCursor;
  const context = dropSuffix(before, beforeCursor.length);
  const isTyped = afterCursor === '' && word === typedText.text;
  return {
    context,
    typed: word,
    taps: (isTyped ? typedText : withoutTaps(word)).taps,
    afterCursor,
    isOwnWord: isTyped && isPlainWord(word) && canStartWord(context),
    isReverted: isTyped && typedText.isReverted === true,
  };
}
