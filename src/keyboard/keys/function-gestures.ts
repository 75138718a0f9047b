import { startCharacterGesture } from './character-gesture';
import { type Gesture, type GestureContext, LONG_PRESS_MS } from './gesture';
import { playHaptic } from './key-feedback';
import { findKey, getDistanceOutside, getKeyFrame } from './key-geometry';
import type { Key, Point } from './key-types';

/** Distances in dp. */
const DRAG_THRESHOLD = 24;
const CURSOR_STEP = 11;
const WORD_STEP = 32;
const SLIDE_THRESHOLD = 16;
const CANCEL_DISTANCE = 24;

const CAPS_LOCK_HOLD_MS = 900;
const REPEAT_START_MS = 400;
const FIRST_REPEAT_INTERVAL_MS = 100;
const MIN_REPEAT_INTERVAL_MS = 30;
const REPEAT_ACCELERATION = 0.92;

function getFrame({ keypad, size }: GestureContext, key: Key) {
  return getKeyFrame(keypad.state.getState().layout, key, size);
}

/** Types a space on release, unless a drag has moved the cursor. */
export function startSpaceGesture(
  context: GestureContext,
  key: Key,
  firstPoint: Point,
): Gesture {
  const { core, keypad } = context;
  let anchorX = firstPoint.x;
  let isDragging = false;
  return {
    getKey: () => key,
    interrupt: () => true,
    move({ x }) {
      const direction = x < anchorX ? -1 : 1;
      if (!isDragging && Math.abs(x - anchorX) >= DRAG_THRESHOLD) {
        isDragging = true;
        anchorX += direction * (DRAG_THRESHOLD - CURSOR_STEP);
        playHaptic(core);
      }
      while (isDragging && Math.abs(x - anchorX) >= CURSOR_STEP) {
        anchorX += direction * CURSOR_STEP;
        keypad.moveCursor(direction);
      }
    },
    release() {
      if (!isDragging) {
        keypad.pressKey(key);
      }
    },
  };
}

/** A tap deletes once, a hold repeats ever faster, and a swipe left deletes words on release. */
export function startBackspaceGesture(
  context: GestureContext,
  key: Key,
  firstPoint: Point,
): Gesture {
  const { core, editor, keypad } = context;
  const keyFrame = getFrame(context, key);
  let mode: 'tap' | 'repeat' | 'swipe' = 'tap';
  let wordCount = 0;

  function repeatDelete(intervalMs: number): void {
    mode = 'repeat';
    keypad.pressKey(key);
    const nextIntervalMs = Math.max(
      MIN_REPEAT_INTERVAL_MS,
      intervalMs * REPEAT_ACCELERATION,
    );
    context.startTimer(() => repeatDelete(nextIntervalMs), intervalMs);
  }

  context.startTimer(
    () => repeatDelete(FIRST_REPEAT_INTERVAL_MS),
    REPEAT_START_MS,
  );

  return {
    getKey: () => key,
    interrupt: () => true,
    getOverlay() {
      const text = wordCount > 0 ? editor.getWordsBeforeCursor(wordCount) : '';
      return text === '' ? null : { kind: 'deletion', text, keyFrame };
    },
    move({ x }) {
      const nextCount = Math.max(0, Math.floor((firstPoint.x - x) / WORD_STEP));
      if (mode !== 'repeat' && nextCount !== wordCount) {
        mode = 'swipe';
        wordCount = nextCount;
        context.stopTimer();
        playHaptic(core);
      }
    },
    release() {
      if (mode === 'tap') {
        keypad.pressKey(key);
      } else if (wordCount > 0) {
        editor.deleteWords(wordCount);
      }
    },
  };
}

/**
 * Shift and the layer keys act on touch, so that the next finger meets the new keys.
 * When a key is typed while one is held, or by sliding from it, the change ends on release.
 */
export function startModifierGesture(
  context: GestureContext,
  key: Key,
): Gesture {
  const { core, keypad, size } = context;
  const isShift = key.kind === 'shift';
  const keyFrame = getFrame(context, key);
  const previousLayer = keypad.getLayer();
  const typedCount = keypad.getTypedCount();
  let isChord = false;
  let slide: Gesture | null = null;

  keypad.pressKey(key);
  if (isShift) {
    keypad.setShiftHeld(true);
    context.startTimer(() => {
      keypad.lockShift();
      playHaptic(core);
    }, CAPS_LOCK_HOLD_MS);
  }

  function endGesture(isChangeTemporary: boolean): void {
    if (isShift) {
      keypad.setShiftHeld(false);
    }
    if (isChangeTemporary && isShift) {
      keypad.releaseShift();
    } else if (isChangeTemporary) {
      keypad.setLayer(previousLayer);
    }
  }

  return {
    getKey: () => slide?.getKey() ?? key,
    getOverlay: () => slide?.getOverlay?.() ?? null,
    interrupt() {
      isChord = true;
      context.stopTimer();
      return slide !== null;
    },
    move(point) {
      if (slide) {
        slide.move?.(point);
      } else if (
        !isChord &&
        getDistanceOutside(keyFrame, point) > SLIDE_THRESHOLD
      ) {
        const nextKey = findKey(keypad.state.getState().layout, size, point);
        if (nextKey.kind === 'character') {
          slide = startCharacterGesture(context, nextKey, point);
        }
      }
    },
    release() {
      slide?.release();
      endGesture(slide !== null || keypad.getTypedCount() > typedCount);
    },
    cancel: () => endGesture(false),
  };
}

/** Enter and the globe act on release, unless the finger has slid away. */
export function startButtonGesture(context: GestureContext, key: Key): Gesture {
  const { core, keypad } = context;
  const keyFrame = getFrame(context, key);
  let isArmed = true;

  if (key.kind === 'globe') {
    context.startTimer(() => {
      isArmed = false;
      playHaptic(core);
      keypad.showKeyboardPicker();
    }, LONG_PRESS_MS);
  }

  return {
    getKey: () => key,
    interrupt: () => true,
    move(point) {
      if (getDistanceOutside(keyFrame, point) > CANCEL_DISTANCE) {
        isArmed = false;
        context.stopTimer();
      }
    },
    release() {
      if (isArmed) {
        keypad.pressKey(key);
      }
    },
  };
}
