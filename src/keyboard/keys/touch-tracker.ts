import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import type { EditorController } from '../../editor/editor-controller';
import { setIfChanged } from '../../editor/set-if-changed';
import { startCharacterGesture } from './character-gesture';
import {
  startBackspaceGesture,
  startButtonGesture,
  startModifierGesture,
  startSpaceGesture,
} from './function-gestures';
import type { Gesture, GestureContext, Overlay } from './gesture';
import { playKeyFeedback } from './key-feedback';
import { findKey } from './key-geometry';
import type { Key, Point, Size } from './key-types';
import type { Keypad } from './keypad';

/** How far above the grid, in dp, a touch still types a key. */
const TOP_EDGE_TOLERANCE = 8;

export type TouchTracker = ReturnType<typeof createTouchTracker>;

function startGesture(
  context: GestureContext,
  key: Key,
  point: Point,
): Gesture {
  switch (key.kind) {
    case 'character':
      return startCharacterGesture(context, key, point);
    case 'space':
      return startSpaceGesture(context, key, point);
    case 'backspace':
      return startBackspaceGesture(context, key, point);
    case 'enter':
    case 'globe':
      return startButtonGesture(context, key);
    default:
      return startModifierGesture(context, key);
  }
}

/** Runs one gesture for each finger. Events for an unknown finger are ignored, so repeats are harmless. */
export function createTouchTracker(
  core: Core,
  editor: EditorController,
  keypad: Keypad,
) {
  const gestures = new Map<number, Gesture>();
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  const pressedKeyIds = createStore<readonly string[]>(() => []);
  const overlay = createStore<Overlay | null>(() => null);

  function publishState(): void {
    const activeGestures = [...gestures.values()];
    setIfChanged(
      pressedKeyIds,
      activeGestures.map(gesture => gesture.getKey().id),
    );
    setIfChanged(overlay, activeGestures.pop()?.getOverlay?.() ?? null);
  }

  function stopTimer(touchId: number): void {
    clearTimeout(timers.get(touchId));
    timers.delete(touchId);
  }

  function endGesture(touchId: number, outcome: 'release' | 'cancel'): void {
    const gesture = gestures.get(touchId);
    gestures.delete(touchId);
    gesture?.[outcome]?.();
    stopTimer(touchId);
  }

  function cancelAll(): void {
    [...gestures.keys()].forEach(touchId => endGesture(touchId, 'cancel'));
    publishState();
  }

  function start(touchId: number, point: Point, size: Size): void {
    // While one finger is on the grid, Android also sends it the fingers on the strip and the toolbar.
    if (point.y < -TOP_EDGE_TOLERANCE) {
      return;
    }
    // Keys are typed in the order of touch, whichever finger lifts first.
    for (const [otherId, gesture] of [...gestures]) {
      if (gesture.interrupt() || otherId === touchId) {
        endGesture(otherId, 'release');
      }
    }
    const key = findKey(keypad.state.getState().layout, size, point);
    playKeyFeedback(core, key.kind);
    const context: GestureContext = {
      core,
      editor,
      keypad,
      size,
      stopTimer: () => stopTimer(touchId),
      startTimer(callback, delayMs) {
        stopTimer(touchId);
        const timer = setTimeout(() => {
          callback();
          publishState();
        }, delayMs);
        timers.set(touchId, timer);
      },
    };
    gestures.set(touchId, startGesture(context, key, point));
    publishState();
  }

  core.services.editor.info.subscribe(info => {
    if (!info?.isRestart) {
      cancelAll();
    }
  });
  core.services.keyboardWindow.state.subscribe(({ isVisible }) => {
    if (!isVisible) {
      cancelAll();
    }
  });

  return {
    pressedKeyIds,
    overlay,
    start,
    cancelAll,
    move(touchId: number, point: Point): void {
      gestures.get(touchId)?.move?.(point);
      publishState();
    },
    end(touchId: number): void {
      endGesture(touchId, 'release');
      publishState();
    },
  };
}
