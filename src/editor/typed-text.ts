import type { Composer } from '../languages/types';
import type { KeyPoint } from '../prediction/types';
import { getBackspaceUnit } from './graphemes';
import type { TextTarget } from './text-target';
import { dropSuffix } from './words';

/** The word characters that keys have typed since the last separator, with their touches. */
export interface TypedText {
  text: string;
  taps: readonly (KeyPoint | null)[];
  /** True from the backspace that restored this text until the next edit of it. */
  isReverted?: boolean;
}

export function withoutTaps(text: string): TypedText {
  return { text, taps: new Array(text.length).fill(null) };
}

export const NO_TYPED_TEXT = withoutTaps('');

/** Rewrites `text` as `nextText`, touching only the part that differs. */
function recompose(
  target: TextTarget,
  text: string,
  nextText: string,
  fallbackText: string,
): TypedText {
  let length = 0;
  while (length < text.length && text[length] === nextText[length]) {
    length += 1;
  }
  const removedText = text.slice(length);
  const insertedText = nextText.slice(length);
  if (removedText === '') {
    target.insert(insertedText);
  } else if (insertedText === '') {
    target.remove(removedText);
  } else {
    target.replace(removedText, insertedText, fallbackText);
  }
  return withoutTaps(nextText);
}

/** Types `input` into `target` and returns what `typed` has become. */
export function appendTypedText(
  target: TextTarget,
  composer: Composer | undefined,
  typed: TypedText,
  input: string,
  tap: KeyPoint | null,
): TypedText {
  if (composer) {
    const nextText = composer.appendInput(typed.text, input);
    return recompose(target, typed.text, nextText, input);
  }
  target.insert(input);
  const taps = input.length === 1 ? [tap] : withoutTaps(input).taps;
  return { text: typed.text + input, taps: [...typed.taps, ...taps] };
}

/** Applies one backspace to `target` and returns what `typed` has become. */
export function deleteTypedText(
  target: TextTarget,
  composer: Composer | undefined,
  typed: TypedText,
): TypedText {
  if (composer && typed.text !== '') {
    const nextText = composer.removeInput(typed.text);
    const nextTyped = recompose(target, typed.text, nextText, '');
    const isOpen =
      composer.reopensText || nextText.length === typed.text.length;
    return isOpen ? nextTyped : NO_TYPED_TEXT;
  }
  const { before, hasSelection, isReliable, isTruncated } = target.getContext();
  const unit = getBackspaceUnit(before);
  if (isReliable && hasSelection) {
    target.insert('');
  } else if (!isReliable || unit === '' || (isTruncated && unit === before)) {
    // A unit that fills a truncated context may be the end of a longer grapheme.
    target.sendDelete();
  } else {
    target.remove(unit);
  }
  const text = dropSuffix(typed.text, unit.length);
  return { text, taps: typed.taps.slice(0, text.length) };
}
