import type { TypingLanguageCode } from '../languages/language-table';
import { getLetterLayout } from '../languages/letter-layouts';
import { usesSpaces } from '../languages/scripts';
import type {
  KeyPoint,
  PredictionInput,
  WordSource,
  WordUse,
} from '../prediction/types';
import { getBackspaceUnit } from './graphemes';
import type { TextTarget } from './text-target';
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
  recordUse(use: WordUse): void;
}

/** The word before the cursor. */
export interface CurrentWord extends PredictionInput {
  /** True for a plain word typed here from its first letter. No other is corrected or learned. */
  isOwnWord: boolean;
}

/** A word that the previous key ended. The next key may still revert it or join it to an address. */
interface FinishedWord {
  word: CurrentWord;
  text: string;
  terminator: string;
  source: WordSource;
}

export type TypingSession = ReturnType<typeof createTypingSession>;

/** Turns keys into edits of one target in one language. */
export function createTypingSession(options: TypingSessionOptions) {
  const { target, language, isProse } = options;
  const { composer, period } = getLetterLayout(language);
  /** The word characters typed since the last separator or foreign edit. */
  let typed = '';
  let taps: readonly (KeyPoint | null)[] = [];
  let finishedWord: FinishedWord | null = null;
  let lastOwnWord: string | null = null;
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
    const isTyped = word === typed;
    return {
      context,
      typed: word,
      taps: isTyped ? taps : Array.from(word, () => null),
      isOwnWord: isTyped && isPlainWord(word) && isAtTokenStart(context),
    };
  }

  function setTyped(text: string, textTaps?: typeof taps): void {
    typed = text;
    taps = textTaps ?? Array.from(text, () => null);
  }

  /** Learns the finished word, now that the user has moved on from it. */
  function confirmFinishedWord(): void {
    if (finishedWord === null) {
      return;
    }
    const { word, text, source } = finishedWord;
    finishedWord = null;
    const isAfterOwnWord =
      lastOwnWord !== null && word.context.endsWith(`${lastOwnWord} `);
    let previousWord = isAfterOwnWord ? lastOwnWord : null;
    for (const part of text.split(' ')) {
      options.recordUse({ word: part, previousWord, source });
      previousWord = part;
    }
    lastOwnWord = previousWord;
  }

  /** Rewrites `typed` as `nextTyped`, touching only the part that differs. */
  function recompose(nextTyped: string, fallbackText: string): void {
    let length = 0;
    while (length < typed.length && typed[length] === nextTyped[length]) {
      length += 1;
    }
    const removedText = typed.slice(length);
    const insertedText = nextTyped.slice(length);
    if (removedText === '') {
      target.insert(insertedText);
    } else if (insertedText === '') {
      target.remove(removedText);
    } else {
      target.replace(removedText, insertedText, fallbackText);
    }
    setTyped(nextTyped);
  }

  function typeWordCharacter(text: string, tap: KeyPoint | null): void {
    if (composer) {
      recompose(composer.appendInput(typed, text), text);
      return;
    }
    target.insert(text);
    const textTaps = text.length === 1 ? [tap] : Array.from(text, () => null);
    setTyped(typed + text, [...taps, ...textTaps]);
  }

  function typeSeparator(separator: string): void {
    const word = WORD_TERMINATORS.includes(separator) ? getCurrentWord() : null;
    const correction = word?.isOwnWord ? options.findCorrection(word) : null;
    if (correction === null) {
      target.insert(separator);
    } else {
      target.replace(typed, correction + separator, separator);
    }
    confirmFinishedWord();
    if (word?.isOwnWord) {
      const text = correction ?? typed;
      finishedWord = { word, text, terminator: separator, source: 'typed' };
    }
    setTyped('');
  }

  /** Restores and does not learn a word that `text` turns into the start of an address. */
  function joinAddress(text: string): void {
    if (
      finishedWord?.source === 'typed' &&
      ADDRESS_SEPARATORS.includes(finishedWord.terminator) &&
      ADDRESS_CHARACTER.test(text)
    ) {
      const { word, text: committedText, terminator } = finishedWord;
      finishedWord = null;
      if (committedText !== word.typed) {
        target.replace(committedText + terminator, word.typed + terminator, '');
      }
    }
  }

  /** Handles `text` after the space that a candidate brought. False when it is an ordinary key. */
  function absorbAutomaticSpace(text: string): boolean {
    if (
      finishedWord?.source !== 'accepted' ||
      finishedWord.terminator !== ' '
    ) {
      return false;
    }
    // French sets a space before `!` and `?`.
    const tightPunctuation = language === 'fr' ? '.,' : '.,!?،؟۔।';
    if (tightPunctuation.includes(text)) {
      target.replace(' ', text, text);
    } else if (text !== ' ') {
      return false;
    }
    confirmFinishedWord();
    return true;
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

  function typeText(text: string, tap: KeyPoint | null): void {
    joinAddress(text);
    // An apostrophe before a word is a quotation mark.
    if (startsWithWordCharacter(getTrailingWord(typed + text))) {
      typeWordCharacter(text, tap);
      confirmFinishedWord();
    } else if (text === ' ' && isDoubleSpace()) {
      target.replace(' ', `${period.text} `, ' ');
      confirmFinishedWord();
    } else if (!absorbAutomaticSpace(text)) {
      typeSeparator(text);
    }
    lastSpaceTime = text === ' ' ? Date.now() : -Infinity;
  }

  function deleteCharacter(): void {
    const { before, hasSelection, isReliable, isTruncated } =
      target.getContext();
    const unit = getBackspaceUnit(before);
    // A unit that fills a truncated context may be the end of a longer grapheme.
    if (!isReliable || unit === '' || (isTruncated && unit === before)) {
      target.sendDelete();
    } else if (hasSelection) {
      target.insert('');
    } else {
      target.remove(unit);
    }
    const remainingText = dropSuffix(typed, unit.length);
    setTyped(remainingText, taps.slice(0, remainingText.length));
  }

  function deleteBackward(): void {
    const finished = finishedWord;
    finishedWord = null;
    lastSpaceTime = -Infinity;
    if (finished?.source === 'typed' && finished.text !== finished.word.typed) {
      const { word, text, terminator } = finished;
      target.replace(text + terminator, word.typed, '');
      options.rejectCorrection(word.typed);
      setTyped(word.typed, word.taps);
    } else if (composer && typed !== '') {
      recompose(composer.removeInput(typed), '');
    } else {
      deleteCharacter();
      if (finished?.terminator && !composer) {
        const isUnchanged = finished.text === finished.word.typed;
        setTyped(finished.text, isUnchanged ? finished.word.taps : undefined);
      }
    }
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
    confirmFinishedWord();
    if (text === word.typed) {
      options.rejectCorrection(text);
    }
    if (isPlainWord(text)) {
      finishedWord = { word, text, terminator, source: 'accepted' };
    }
    setTyped('');
    lastSpaceTime = -Infinity;
  }

  /** Forgets the word in progress, after an edit or a cursor move that no key of it made. */
  function reset(): void {
    confirmFinishedWord();
    setTyped('');
    lastOwnWord = null;
    lastSpaceTime = -Infinity;
  }

  return { getCurrentWord, typeText, deleteBackward, acceptCandidate, reset };
}
