import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import type { EditorController } from '../../editor/editor-controller';
import type { ShiftState } from '../../editor/input-state';
import { toUpperCase } from '../../languages/casing';
import { getLetterLayout } from '../../languages/letter-layouts';
import { isRightToLeft } from '../../languages/scripts';
import type { KeyPoint } from '../../prediction/types';
import { getKeyLayout } from './key-layout';
import type { CharacterKey, KeyContent, KeyLayout, Layer } from './key-types';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const ENTER_PAUSE_MS = 500;

export interface KeypadState {
  layout: KeyLayout;
  shift: ShiftState;
}

export type Keypad = ReturnType<typeof createKeypad>;

/** The layer and shift state, and what each key does. It knows nothing of touches. */
export function createKeypad({ services }: Core, editor: EditorController) {
  let layer: Layer = 'letters';
  /** The user's choice; null follows auto-capitalise. */
  let manualShift: ShiftState | null = null;
  let isShiftHeld = false;
  let lastShiftTime = -Infinity;
  /** Space returns to the letters after punctuation, but not between numbers. */
  let returnsOnSpace = false;
  let typedCount = 0;
  let enterResumeTime = -Infinity;
  const state = createStore(resolveState);

  function getShiftMode() {
    return getLetterLayout(editor.input.getState().language).shiftMode;
  }

  function resolveState(): KeypadState {
    const { language, traits } = editor.input.getState();
    const isAutoShifted =
      getShiftMode() === 'case' && editor.isAutoShifted.getState();
    const autoShift = traits.capitalization === 'characters' ? 'locked' : 'on';
    return {
      layout: getKeyLayout(language, traits.kind, layer),
      shift: manualShift ?? (isAutoShifted ? autoShift : 'off'),
    };
  }

  function publishState(): void {
    const next = resolveState();
    const { layout, shift } = state.getState();
    if (next.layout !== layout || next.shift !== shift) {
      state.setState(next);
    }
  }

  function setLayer(nextLayer: Layer): void {
    layer = nextLayer;
    returnsOnSpace = false;
    publishState();
  }

  function setShift(shift: ShiftState | null): void {
    manualShift = shift;
    publishState();
  }

  function releaseShift(): void {
    lastShiftTime = -Infinity;
    if (manualShift !== 'locked' && !isShiftHeld) {
      setShift(null);
    }
  }

  function pressShift(): void {
    const { shift } = state.getState();
    const isDoubleTap = Date.now() - lastShiftTime <= DOUBLE_TAP_TIMEOUT_MS;
    lastShiftTime = shift === 'locked' ? -Infinity : Date.now();
    if (isDoubleTap) {
      setShift('locked');
    } else {
      setShift(shift === 'off' ? 'on' : 'off');
    }
  }

  function isShifted(): boolean {
    return state.getState().shift !== 'off';
  }

  function getText(key: CharacterKey): string {
    return isShifted() ? key.shiftedText : key.text;
  }

  function getAlternates(key: CharacterKey): readonly string[] {
    const { language } = editor.input.getState();
    const isUpperCase =
      isShifted() && getShiftMode() === 'case' && key.shiftedText !== key.text;
    return isUpperCase
      ? key.alternates.map(text => toUpperCase(text, language))
      : key.alternates;
  }

  function typeText(text: string, tap: KeyPoint | null = null): void {
    editor.typeText(text, layer === 'letters' ? tap : null);
    typedCount += 1;
    releaseShift();
    if (layer !== 'letters' && text === "'") {
      setLayer('letters');
    }
    returnsOnSpace = !/\d/.test(text);
  }

  function pressEnter(): void {
    if (Date.now() >= enterResumeTime) {
      editor.pressEnter();
      releaseShift();
      setLayer('letters');
    }
  }

  function pressKey(key: KeyContent, tap: KeyPoint | null = null): void {
    switch (key.kind) {
      case 'character':
        return typeText(getText(key), tap);
      case 'space':
        editor.typeText(' ');
        releaseShift();
        return setLayer(returnsOnSpace ? 'letters' : layer);
      case 'backspace':
        editor.deleteBackward();
        return releaseShift();
      case 'enter':
        return pressEnter();
      case 'shift':
        return pressShift();
      case 'symbols':
      case 'letters':
        return setLayer(key.kind);
      case 'symbolsPage':
        return setLayer(layer === 'symbols' ? 'moreSymbols' : 'symbols');
      case 'globe':
        return editor.switchLanguage();
    }
  }

  function reset(): void {
    layer = 'letters';
    setShift(null);
  }

  editor.setShift(state.getState().shift);
  state.subscribe(({ shift }) => editor.setShift(shift));
  editor.isAutoShifted.subscribe(publishState);
  editor.focusedBuffer.subscribe(reset);
  editor.input.subscribe((input, previousInput) =>
    input.language === previousInput.language ? publishState() : reset(),
  );
  services.editor.info.subscribe(info => {
    // A restart with an empty field follows a sent message.
    if (!info?.isRestart || info.initialSelectionEnd === 0) {
      reset();
    }
  });

  return {
    state,
    getText,
    getAlternates,
    typeText,
    pressKey,
    releaseShift,
    setLayer,
    getLayer: () => layer,
    /** How many character keys have been typed. */
    getTypedCount: () => typedCount,
    lockShift: () => setShift('locked'),
    showKeyboardPicker: () => services.inputMethod.showPicker(),

    /** Ignores the second half of a double tap on a button that the enter key has just replaced. */
    pauseEnter(): void {
      enterResumeTime = Date.now() + ENTER_PAUSE_MS;
    },

    /** While shift is held, typing does not release it. */
    setShiftHeld(isHeld: boolean): void {
      isShiftHeld = isHeld;
    },

    /** Moves the cursor one grapheme to the left (-1) or right (1) on the screen. */
    moveCursor(direction: -1 | 1): void {
      const isMirrored = isRightToLeft(editor.input.getState().language);
      const reverse = direction < 0 ? 1 : -1;
      editor.moveCursor(isMirrored ? reverse : direction);
    },
  };
}
