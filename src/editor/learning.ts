import type { Core } from '../core/core';
import { usesSpaces } from '../languages/scripts';
import { parseContext } from '../prediction/context';
import type { WordSource } from '../prediction/types';
import type { InputState } from './input-state';
import { isPlainWord } from './words';

/** Records a use of each word of `text`, where the setting, the field and the language allow it. */
export function learnText(
  { settings, vocabulary }: Core,
  { traits, language }: InputState,
  text: string,
  context: string,
  source: WordSource,
): void {
  // Without spaces, a run of letters is a phrase rather than a word.
  if (
    !settings.getState().learning ||
    traits.isProtected ||
    !usesSpaces(language)
  ) {
    return;
  }
  let previousWord = parseContext(context).words.pop() ?? null;
  for (const word of text.split(' ').filter(isPlainWord)) {
    vocabulary.recordUse({ word, previousWord, source, language });
    previousWord = word;
  }
}
