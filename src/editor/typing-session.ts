import type { TypingLanguageCode } from '../languages/language-table';
import { getLetterLayout } from '../languages/letter-layouts';
import { usesSpaces } from '../languages/scripts';
import type { KeyPoint, WordSource } from '../prediction/types';
import { type CurrentWord, findCurrentWord } from './current-word';
import {
  acceptsFullStop,
  continuesAddress,
  isClosingPunctuation,
  isWordTerminator,
  replacesAutomaticSpace,
} from './punctuation';
import type { TextTarget } from './text-target';
import { appendTypedText, deleteTypedText, NO_TYPED_TEXT } from './typed-text';
import { canStartWord, dropSuffix, getTrailingWord } from './words';

const DOUBLE_SPACE_TIMEOUT_MS = 1000;

export interface TypingSessionOptions {
  target: TextTarget;
  language: TypingLanguageCode;
  /** Corrections, learning and punctuation shortcuts apply. */
  isProse: boolean;
  findCorrection(word: CurrentWord): string | null;
  /** The user chose `typed` over its correction. */
  rejectCorrection(typed: string): void;
  /** The user has kept `text`, which follows `context`. */
  learnText(text: string, context: string, source: WordSource): void;
}

/** A word that the previous key ended. The next key may still revert it or join it to an address. */
interface FinishedWord {
  word: CurrentWord;
  /** What the field holds for the word. */
  text: string;
  terminator: string;
  source: WordSource;
}

/** Turns keys into edits of one target in one language. */
export function createTypingSession(options: TypingSessionOptions) {
  const { target, language, isProse } = options;
  const { composer, period } = getLetterLayout(language);
  let typed = NO_TYPED_TEXT;
  let finishedWord: FinishedWord | null = null;
  /** The current word after the last key. It outlives the text when the host sends a message. */
  let openWord: CurrentWord | null = null;
  let lastSpaceTime = -Infinity;

  function getCurrentWord(): CurrentWord | null {
    return isProse ? findCurrentWord(target.getContext(), typed) : null;
  }

  /** Learns the finished word, now that the user has moved on from it. */
  function confirmFinishedWord(): void {
    if (finishedWord !== null) {
      const { word, text, source } = finishedWord;
      finishedWord = null;
      // A suggestion can also be accepted inside an address.
      if (canStartWord(word.context)) {
        options.learnText(text, word.context, source);
      }
    }
  }

  /** Forgets the word in progress, as after an edit or a cursor move that no key made. */
  function reset(): void {
    confirmFinishedWord();
    typed = NO_TYPED_TEXT;
    openWord = null;
    lastSpaceTime = -Infinity;
  }

  function typeSeparator(terminator: string): void {
    const word = isWordTerminator(terminator) ? getCurrentWord() : null;
    const correction = word && options.findCorrection(word);
    if (correction === null) {
      target.insert(terminator);
    } else {
      target.replace(typed.text, correction + terminator, terminator);
    }
    reset();
    if (word?.isReverted) {
      options.rejectCorrection(word.typed);
    }
    if (word?.isOwnWord) {
      const text = correction ?? word.typed;
      finishedWord = { word, text, terminator, source: 'typed' };
    }
  }

  /** Restores and does not learn a word that `input` turns into the start of an address. */
  function joinAddress(input: string): void {
    if (
      finishedWord?.source === 'typed' &&
      continuesAddress(finishedWord.terminator, input)
    ) {
      const { word, text, terminator } = finishedWord;
      finishedWord = null;
      if (text !== word.typed) {
        target.replace(text + terminator, word.typed + terminator, '');
      }
    }
  }

  function isAfterAutomaticSpace(): boolean {
    return (
      finishedWord?.source === 'accepted' && finishedWord.terminator === ' '
    );
  }

  function isDoubleSpace(): boolean {
    const { before, isReliable } = target.getContext();
    return (
      isProse &&
      isReliable &&
      usesSpaces(language) &&
      Date.now() - lastSpaceTime <= DOUBLE_SPACE_TIMEOUT_MS &&
      acceptsFullStop(before)
    );
  }

  function typeText(input: string, tap: KeyPoint | null): void {
    joinAddress(input);
    // An apostrophe continues a word, but before one it is a quotation mark.
    if (getTrailingWord(typed.text + input) === typed.text + input) {
      typed = appendTypedText(target, composer, typed, input, tap);
      confirmFinishedWord();
      openWord = getCurrentWord();
    } else if (input === ' ' && isDoubleSpace()) {
      target.replace(' ', `${period.text} `, ' ');
      reset();
    } else if (input === ' ' && isAfterAutomaticSpace()) {
      reset();
    } else if (
      isAfterAutomaticSpace() &&
      replacesAutomaticSpace(input, target.getContext().before, language)
    ) {
      target.replace(' ', input, input);
      reset();
    } else {
      typeSeparator(input);
    }
    lastSpaceTime = input === ' ' ? Date.now() : -Infinity;
  }

  function deleteBackward(): void {
    const finished = finishedWord;
    finishedWord = null;
    lastSpaceTime = -Infinity;
    if (finished?.source === 'typed') {
      const { word, text, terminator } = finished;
      const isReverted = text !== word.typed;
      if (isReverted) {
        target.replace(text + terminator, word.typed, '');
      } else {
        target.remove(terminator);
      }
      const isReopened = composer?.reopensText ?? true;
      typed = isReopened
        ? { text: word.typed, taps: word.taps, isReverted }
        : NO_TYPED_TEXT;
    } else {
      typed = deleteTypedText(target, composer, typed);
    }
    openWord = getCurrentWord();
  }

  /** Deletes `text` before the cursor. A word that goes with it is not learned. */
  function deleteText(text: string): void {
    finishedWord = null;
    target.remove(text);
    reset();
  }

  /** Replaces the current word with `text` and a space. */
  function acceptCandidate(text: string): void {
    const word = getCurrentWord();
    if (word === null) {
      return;
    }
    const { after } = target.getContext();
    const nextCharacter = after.charAt(word.afterCursor.length);
    const isSeparated =
      nextCharacter === ' ' || isClosingPunctuation(nextCharacter);
    const terminator = usesSpaces(language) && !isSeparated ? ' ' : '';
    if (word.typed === '') {
      target.insert(text + terminator);
    } else if (word.afterCursor !== '') {
      const before = dropSuffix(word.typed, word.afterCursor.length);
      target.replaceAround(before, word.afterCursor, text + terminator);
    } else {
      target.replace(word.typed, text + terminator, '');
    }
    reset();
    if (text === word.typed) {
      options.rejectCorrection(text);
    }
    finishedWord = { word, text, terminator, source: 'accepted' };
  }

  /** Like `reset`, and learns the last word too, unless it looks like a typing error. */
  function finishMessage(): void {
    if (openWord?.isOwnWord && options.findCorrection(openWord) === null) {
      options.learnText(openWord.typed, openWord.context, 'typed');
    }
    reset();
  }

  return {
    getCurrentWord,
    typeText,
    deleteBackward,
    deleteText,
    acceptCandidate,
    finishMessage,
    reset,
  };
}
