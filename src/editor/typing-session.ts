import type { TypingLanguageCode } from '../languages/language-table';
import { getLetterLayout } from '../languages/letter-layouts';
import { usesSpaces } from '../languages/scripts';
import type {
  KeyPoint,
  PredictionInput,
  WordSource,
} from '../prediction/types';
import type { TextTarget } from './text-target';
import {
  appendTypedText,
  deleteTypedText,
  NO_TYPED_TEXT,
  withoutTaps,
} from './typed-text';
import {
  dropSuffix,
  getTrailingWord,
  isAtTokenStart,
  isPlainWord,
  startsWithWordCharacter,
} from './words';

const DOUBLE_SPACE_TIMEOUT_MS = 1000;
const WORD_TERMINATORS = ' \n.,!?;:)"”»،؛؟۔।';
/** Terminators that also occur inside addresses, such as `jo.li` and `https://`. */
const ADDRESS_SEPARATORS = '.:';
const ADDRESS_CHARACTER = /[\p{L}\p{N}/@_-]/u;
const SPACE_AFTER_WORD = /[^\s.,!?;:،؛؟۔।¿¡(-] $/;

export interface TypingSessionOptions {
  target: TextTarget;
  language: TypingLanguageCode;
  /** Corrections, learning and punctuation shortcuts apply. */
  isProse: boolean;
  findCorrection(input: PredictionInput): string | null;
  /** The user chose `typed` over its correction. */
  rejectCorrection(typed: string): void;
  /** The user has kept `text`, which follows `context`. */
  learnText(text: string, context: string, source: WordSource): void;
}

/** The word before the cursor. */
export interface CurrentWord extends PredictionInput {
  /** True for a plain word typed here from its first letter. No other is corrected or learned. */
  isOwnWord: boolean;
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

  /** Null where a word cannot be replaced: unknown text, a selection, or inside a word. */
  function getCurrentWord(): CurrentWord | null {
    const { before, after, hasSelection, isReliable } = target.getContext();
    if (
      !isProse ||
      !isReliable ||
      hasSelection ||
      startsWithWordCharacter(after)
    ) {
      return null;
    }
    const word = getTrailingWord(before);
    const context = dropSuffix(before, word.length);
    const isTyped = word === typed.text;
    return {
      context,
      typed: word,
      taps: (isTyped ? typed : withoutTaps(word)).taps,
      isOwnWord: isTyped && isPlainWord(word) && isAtTokenStart(context),
    };
  }

  /** Learns the finished word, now that the user has moved on from it. */
  function confirmFinishedWord(): void {
    if (finishedWord !== null) {
      const { word, text, source } = finishedWord;
      finishedWord = null;
      options.learnText(text, word.context, source);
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
    const word = WORD_TERMINATORS.includes(terminator)
      ? getCurrentWord()
      : null;
    const correction = word?.isOwnWord ? options.findCorrection(word) : null;
    if (correction === null) {
      target.insert(terminator);
    } else {
      target.replace(typed.text, correction + terminator, terminator);
    }
    reset();
    if (word?.isOwnWord) {
      const text = correction ?? word.typed;
      finishedWord = { word, text, terminator, source: 'typed' };
    }
  }

  /** Restores and does not learn a word that `input` turns into the start of an address. */
  function joinAddress(input: string): void {
    if (
      finishedWord?.source === 'typed' &&
      ADDRESS_SEPARATORS.includes(finishedWord.terminator) &&
      ADDRESS_CHARACTER.test(input)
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

  function isTightPunctuation(input: string): boolean {
    // French sets a space before `!` and `?`.
    return (language === 'fr' ? '.,' : '.,!?،؟۔।').includes(input);
  }

  function isDoubleSpace(): boolean {
    const { before, isReliable } = target.getContext();
    return (
      isProse &&
      isReliable &&
      usesSpaces(language) &&
      Date.now() - lastSpaceTime <= DOUBLE_SPACE_TIMEOUT_MS &&
      SPACE_AFTER_WORD.test(before.slice(-2))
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
    } else if (isTightPunctuation(input) && isAfterAutomaticSpace()) {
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
      if (text === word.typed) {
        target.remove(terminator);
      } else {
        target.replace(text + terminator, word.typed, '');
        options.rejectCorrection(word.typed);
      }
      typed = { text: word.typed, taps: word.taps };
    } else {
      typed = deleteTypedText(target, composer, typed);
    }
    openWord = getCurrentWord();
  }

  /** Replaces the current word with `text` and a space. */
  function acceptCandidate(text: string): void {
    const word = getCurrentWord();
    if (word === null) {
      return;
    }
    const isSpaceNext = target.getContext().after.startsWith(' ');
    const terminator = usesSpaces(language) && !isSpaceNext ? ' ' : '';
    if (word.typed === '') {
      target.insert(text + terminator);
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
    acceptCandidate,
    finishMessage,
    reset,
  };
}
