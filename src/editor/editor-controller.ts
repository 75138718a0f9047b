import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core/core';
import { capitalizeWord } from '../languages/casing';
import type { TypingLanguageCode } from '../languages/language-table';
import { usesSpaces } from '../languages/scripts';
import type { KeyPoint } from '../prediction/types';
import type { EditorInfo } from '../services/editor';
import type { ReadonlyStore } from '../services/store';
import { type BufferTarget, createBufferTarget } from './buffer-target';
import { isCapitalDue } from './capitalization';
import {
  type FieldTraits,
  getBufferTraits,
  getHostTraits,
} from './field-traits';
import { createHostTarget } from './host-target';
import { createSuggester, type Suggestion } from './suggestions';
import type { TextBuffer } from './text-buffer';
import type { PanelEditor } from './types';
import {
  createLanguageSelector,
  listSuggestionLanguages,
} from './typing-language';
import { createTypingSession } from './typing-session';
import { getTrailingTokens } from './words';

export interface InputState {
  traits: FieldTraits;
  language: TypingLanguageCode;
}

/** Types into the host field or the focused buffer. Every edit is sent before the call returns. */
export interface EditorController extends PanelEditor {
  input: ReadonlyStore<InputState>;
  /** True where auto-capitalise wants the next letter in upper case. */
  isAutoShifted: ReadonlyStore<boolean>;
  /** Best first. Updated after the call that made an edit has returned. */
  suggestions: ReadonlyStore<readonly Suggestion[]>;
  typeText(text: string, tap?: KeyPoint | null): void;
  pressEnter(): void;
  moveCursor(direction: -1 | 1): void;
  /** The text that `deleteWords(wordCount)` would delete. */
  getWordsBeforeCursor(wordCount: number): string;
  deleteWords(wordCount: number): void;
  acceptSuggestion(suggestion: Suggestion): void;
  /** Moves to the next enabled language or to another keyboard. */
  switchLanguage(): void;
  /** Loads the vocabulary and the current language's dictionaries. Never rejects. */
  loadSuggestions(keyCenters: ReadonlyMap<string, KeyPoint>): Promise<void>;
}

export function createEditorController(core: Core): EditorController {
  const { services, settings, vocabulary } = core;
  const suggester = createSuggester(core);
  const languageSelector = createLanguageSelector(core);
  const hostEditListeners = new Set<() => void>();
  const focusedBuffer = createStore<TextBuffer | null>(() => null);
  const isAutoShifted = createStore(() => false);
  const suggestions = createStore<readonly Suggestion[]>(() => []);
  let host = connectHost(services.editor.info.getState());
  let bufferTarget: BufferTarget | null = null;
  const input = createStore(resolveInput);
  let session = createSession();
  let isUpdateScheduled = false;

  function getTarget() {
    return bufferTarget ?? host;
  }

  function connectHost(info: EditorInfo | null) {
    return createHostTarget(services.editor, info, wasPredicted => {
      if (!wasPredicted) {
        notifyHostEdit();
      }
      if (wasPredicted || bufferTarget !== null) {
        publishContext();
      } else {
        resetSession();
      }
    });
  }

  function resolveInput(): InputState {
    const hostTraits = getHostTraits(services.editor.info.getState());
    const buffer = focusedBuffer.getState();
    const traits = buffer ? getBufferTraits(buffer, hostTraits) : hostTraits;
    return { traits, language: languageSelector.getLanguage(traits) };
  }

  function createSession() {
    const { traits, language } = input.getState();
    return createTypingSession({
      target: getTarget(),
      language,
      isProse: traits.isProse,
      findCorrection: suggester.findCorrection,
      rejectCorrection: suggester.rejectCorrection,
      recordUse(use) {
        // Without spaces, a run of letters is a phrase rather than a word.
        const isLearnable = !traits.isProtected && usesSpaces(language);
        if (isLearnable && settings.getState().learning) {
          vocabulary.recordUse({ ...use, language });
        }
      },
    });
  }

  function updateSuggestions(): void {
    isUpdateScheduled = false;
    const word = session.getCurrentWord();
    const { language } = input.getState();
    const next = (word ? suggester.listSuggestions(word, language) : []).map(
      item =>
        item.kind === 'nextWord' && isAutoShifted.getState()
          ? { ...item, text: capitalizeWord(item.text, language) }
          : item,
    );
    const previous = suggestions.getState();
    if (
      next.length !== previous.length ||
      next.some((item, index) => !shallow(item, previous[index]))
    ) {
      suggestions.setState(next, true);
    }
  }

  /** The next key needs the shift state at once; suggestions wait until this key is handled. */
  function publishContext(): void {
    const { capitalization } = input.getState().traits;
    isAutoShifted.setState(
      settings.getState().autoCap &&
        isCapitalDue(capitalization, getTarget().getContext()),
    );
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      Promise.resolve().then(updateSuggestions);
    }
  }

  function notifyHostEdit(): void {
    hostEditListeners.forEach(listener => listener());
  }

  function finishEdit(): void {
    if (bufferTarget === null) {
      notifyHostEdit();
    }
    publishContext();
  }

  function resetSession(): void {
    session.reset();
    publishContext();
  }

  function restartSession(): void {
    session.reset();
    suggester.clearCache();
    input.setState(resolveInput());
    session = createSession();
    publishContext();
  }

  function followLanguage(): void {
    if (resolveInput().language === input.getState().language) {
      publishContext();
    } else {
      restartSession();
    }
  }

  function focusBuffer(buffer: TextBuffer | null): void {
    if (buffer !== focusedBuffer.getState()) {
      bufferTarget?.dispose();
      bufferTarget = buffer && createBufferTarget(buffer, resetSession);
      languageSelector.clearTemporaryLanguage();
      focusedBuffer.setState(buffer, true);
      restartSession();
    }
  }

  function typeText(text: string, tap: KeyPoint | null = null): void {
    session.typeText(text, tap);
    finishEdit();
  }

  function pressEnter(): void {
    const { enterAction } = input.getState().traits;
    if (enterAction.name === 'lineBreak') {
      typeText('\n');
      return;
    }
    // An action cannot be reverted, so it takes the text as the user sees it, uncorrected.
    const buffer = focusedBuffer.getState();
    if (buffer) {
      buffer.onSubmit?.();
    } else if (enterAction.name === 'enter') {
      host.sendKey('enter');
      notifyHostEdit();
    } else {
      host.performAction(enterAction.actionId);
    }
    resetSession();
  }

  function getWordsBeforeCursor(wordCount: number): string {
    const { before, hasSelection, isReliable, isTruncated } =
      getTarget().getContext();
    const text = getTrailingTokens(before, wordCount);
    const isCutOff = isTruncated && text === before;
    if (isCutOff && wordCount > 1) {
      return getWordsBeforeCursor(wordCount - 1);
    }
    return isReliable && !hasSelection && !isCutOff ? text : '';
  }

  services.editor.info.subscribe(info => {
    host.dispose();
    host = connectHost(info);
    if (!info?.isRestart) {
      suggester.clearRejections();
      languageSelector.clearTemporaryLanguage();
      focusBuffer(null);
    }
    restartSession();
    if (info?.isRestart) {
      notifyHostEdit();
    }
  });
  services.keyboardWindow.state.subscribe((state, previousState) => {
    if (state.isVisible && !previousState.isVisible) {
      host.readContext();
    } else if (!state.isVisible && previousState.isVisible) {
      resetSession();
      vocabulary.flush();
    }
  });
  settings.subscribe(followLanguage);
  vocabulary.state.subscribe(() => {
    suggester.clearCache();
    publishContext();
  });
  publishContext();

  return {
    input,
    isAutoShifted,
    suggestions,
    focusedBuffer,
    focusBuffer,
    typeText,
    pressEnter,
    getWordsBeforeCursor,
    readHostText: maxLength => host.readText(maxLength),
    deleteBackward() {
      session.deleteBackward();
      finishEdit();
    },
    deleteWords(wordCount) {
      const text = getWordsBeforeCursor(wordCount);
      if (text === '') {
        session.deleteBackward();
      } else {
        getTarget().remove(text);
        session.reset();
      }
      finishEdit();
    },
    moveCursor(direction) {
      getTarget().moveCursor(direction);
      resetSession();
    },
    acceptSuggestion({ text }) {
      session.acceptCandidate(text);
      finishEdit();
    },
    insertIntoHost(text) {
      host.insert(text);
      notifyHostEdit();
      resetSession();
    },
    replaceHostText(expected, text) {
      const result = host.replaceAroundCursor(expected, text);
      resetSession();
      return result;
    },
    switchLanguage() {
      languageSelector.switchLanguage(input.getState().traits);
      followLanguage();
    },
    async loadSuggestions(keyCenters) {
      const languages = listSuggestionLanguages(
        input.getState().language,
        settings.getState().typingLanguages,
      );
      await suggester.load(languages, keyCenters);
      publishContext();
    },
    onHostEdit(listener) {
      hostEditListeners.add(listener);
      return () => hostEditListeners.delete(listener);
    },
  };
}
