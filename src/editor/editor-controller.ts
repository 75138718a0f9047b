import { createStore } from 'zustand/vanilla';
import type { Core } from '../core/core';
import type { KeyPoint } from '../prediction/types';
import type { EditorInfo } from '../services/editor';
import type { ReadonlyStore } from '../services/store';
import { type BufferTarget, createBufferTarget } from './buffer-target';
import { isCapitalDue } from './capitalization';
import { getBufferTraits, getHostTraits } from './field-traits';
import { createHostTarget } from './host-target';
import type { InputState, ShiftState } from './input-state';
import { learnText } from './learning';
import { setIfChanged } from './set-if-changed';
import { createSuggester, type Suggestion } from './suggestions';
import type { TextBuffer } from './text-buffer';
import type { EditOrigin, PanelEditor } from './types';
import { createLanguageSelector } from './typing-language';
import { createTypingSession } from './typing-session';
import { getDeletableWords } from './words';

/** Types into the host field or the focused buffer. Every edit is sent before the call returns. */
export interface EditorController extends PanelEditor {
  input: ReadonlyStore<InputState>;
  /** True where auto-capitalise makes the next letter upper case. */
  isAutoShifted: ReadonlyStore<boolean>;
  /** Best first. Updated after the call that made an edit has returned. */
  suggestions: ReadonlyStore<readonly Suggestion[]>;
  typeText(text: string, tap?: KeyPoint | null): void;
  /** Suggestions take the letter case of the shift key. */
  setShift(shift: ShiftState): void;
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
  const hostEditListeners = new Set<(origin: EditOrigin) => void>();
  const focusedBuffer = createStore<TextBuffer | null>(() => null);
  const isAutoShifted = createStore(() => false);
  let host = connectHost(services.editor.info.getState());
  let bufferTarget: BufferTarget | null = null;
  const input = createStore(resolveInput);
  let session = createSession();
  let shift: ShiftState = 'off';
  let isUpdateScheduled = false;

  function getTarget() {
    return bufferTarget ?? host;
  }

  function connectHost(info: EditorInfo | null) {
    return createHostTarget(services.editor, info, wasPredicted =>
      wasPredicted ? publishContext() : followHostChange(),
    );
  }

  function followHostChange(): void {
    if (bufferTarget === null) {
      const { before, after, isReliable } = host.getContext();
      if (isReliable && before + after === '') {
        session.finishMessage();
      }
      resetSession();
    }
    notifyHostEdit('host');
  }

  function resolveInput(): InputState {
    const hostTraits = getHostTraits(services.editor.info.getState());
    const buffer = focusedBuffer.getState();
    const traits = buffer ? getBufferTraits(buffer, hostTraits) : hostTraits;
    return { traits, language: languageSelector.getLanguage(traits) };
  }

  function createSession() {
    const sessionInput = input.getState();
    return createTypingSession({
      target: getTarget(),
      language: sessionInput.language,
      isProse: sessionInput.traits.isProse,
      findCorrection: word => suggester.findCorrection(word, sessionInput),
      rejectCorrection: suggester.rejectCorrection,
      learnText(text, context, source) {
        learnText(core, sessionInput, text, context, source);
        suggester.clearCache();
      },
    });
  }

  function updateSuggestions(): void {
    isUpdateScheduled = false;
    suggester.update(session.getCurrentWord(), input.getState(), shift);
  }

  function scheduleSuggestions(): void {
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      Promise.resolve().then(updateSuggestions);
    }
  }

  /** The next key needs the shift state at once; suggestions wait until this key is handled. */
  function publishContext(): void {
    const { traits, language } = input.getState();
    isAutoShifted.setState(
      settings.getState().autoCap &&
        isCapitalDue(traits.capitalization, getTarget().getContext(), language),
    );
    scheduleSuggestions();
  }

  function notifyHostEdit(origin: EditOrigin): void {
    hostEditListeners.forEach(listener => listener(origin));
  }

  function finishEdit(): void {
    if (bufferTarget === null) {
      notifyHostEdit('keyboard');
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
    setIfChanged(input, resolveInput());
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
    session.finishMessage();
    const buffer = focusedBuffer.getState();
    if (buffer) {
      buffer.onSubmit?.();
    } else if (enterAction.name === 'enter') {
      host.sendKey('enter');
      notifyHostEdit('keyboard');
    } else {
      host.performAction(enterAction.actionId);
    }
    publishContext();
  }

  function getWordsBeforeCursor(wordCount: number): string {
    return getDeletableWords(getTarget().getContext(), wordCount);
  }

  services.editor.info.subscribe(info => {
    // Many apps clear a sent message by restarting input.
    if (info?.isRestart && info.initialSelectionEnd === 0) {
      session.finishMessage();
    }
    host.dispose();
    host = connectHost(info);
    if (!info?.isRestart) {
      suggester.clearRejections();
      languageSelector.clearTemporaryLanguage();
      focusBuffer(null);
    }
    restartSession();
    if (info?.isRestart) {
      notifyHostEdit('host');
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
    suggestions: suggester.suggestions,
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
        session.deleteText(text);
      }
      finishEdit();
    },
    setShift(nextShift) {
      shift = nextShift;
      scheduleSuggestions();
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
      notifyHostEdit('keyboard');
      resetSession();
    },
    replaceHostText(expected, text) {
      const result = host.replaceAroundCursor(expected, text);
      session.finishMessage();
      publishContext();
      return result;
    },
    switchLanguage() {
      languageSelector.switchLanguage(input.getState().traits);
      followLanguage();
    },
    async loadSuggestions(keyCenters) {
      await suggester.load(input.getState().language, keyCenters);
      publishContext();
    },
    onHostEdit(listener) {
      hostEditListeners.add(listener);
      return () => hostEditListeners.delete(listener);
    },
  };
}
