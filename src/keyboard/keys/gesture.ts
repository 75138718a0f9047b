import type { Core } from '../../core/core';
import type { EditorController } from '../../editor/editor-controller';
import type { Frame } from './key-geometry';
import type { Key, Point, Size } from './key-types';
import type { Keypad } from './keypad';
import type { Popup } from './popup-geometry';

export const LONG_PRESS_MS = 350;
/** A finger rolls this many dp past a key's edge during an ordinary tap. */
export const KEY_HYSTERESIS = 10;

/** What a gesture draws above the keys. */
export type Overlay =
  | { kind: 'bubble'; text: string; keyFrame: Frame }
  | { kind: 'popup'; popup: Popup; selectedIndex: number }
  | { kind: 'deletion'; text: string; keyFrame: Frame };

/** One finger, from touch to release. */
export interface Gesture {
  /** The key that is drawn as pressed. */
  getKey(): Key;
  getOverlay?(): Overlay | null;
  move?(point: Point): void;
  /** Another finger came down. True when that finger must end this gesture first. */
  interrupt(): boolean;
  release(): void;
  cancel?(): void;
}

export interface GestureContext {
  core: Core;
  editor: EditorController;
  keypad: Keypad;
  /** The grid's size. */
  size: Size;
  /** Replaces this gesture's timer, which stops when the gesture ends. */
  startTimer(callback: () => void, delayMs: number): void;
  stopTimer(): void;
}
