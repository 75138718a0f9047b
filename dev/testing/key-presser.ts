import { getKeyFrame } from '../../src/keyboard/keys/key-geometry';
import type { Point } from '../../src/keyboard/keys/key-types';
import type { KeyboardModel } from '../../src/keyboard/keyboard-model';

export const GRID_SIZE = { width: 360, height: 216 };

const KEY_IDS: Record<string, string | undefined> = {
  ' ': 'space',
  '\n': 'enter',
  '⌫': 'backspace',
  '⇧': 'shift',
};

/** Touches the keys of a keyboard model, with no view in between. */
export function createKeyPresser({ keypad, touches }: KeyboardModel) {
  const points = new Map<number, Point>();

  function findKey(keyId: string) {
    const { rows } = keypad.state.getState().layout;
    return rows.flat().find(key => key.id === keyId);
  }

  function getCenter(keyId: string): Point {
    const key = findKey(keyId);
    if (!key) {
      throw new Error(`The current layer has no key with id=${keyId}.`);
    }
    const { layout } = keypad.state.getState();
    const { x, y, width, height } = getKeyFrame(layout, key, GRID_SIZE);
    return { x: x + width / 2, y: y + height / 2 };
  }

  function press(target: string | Point, touchId = 0): void {
    const point = typeof target === 'string' ? getCenter(target) : target;
    points.set(touchId, point);
    touches.start(touchId, point, GRID_SIZE);
  }

  function slideTo(target: string | Point, touchId = 0): void {
    const point = typeof target === 'string' ? getCenter(target) : target;
    points.set(touchId, point);
    touches.move(touchId, point);
  }

  function slideBy(distanceX: number, touchId = 0): void {
    const { x, y } = points.get(touchId)!;
    slideTo({ x: x + distanceX, y }, touchId);
  }

  function lift(touchId = 0): void {
    touches.end(touchId);
  }

  function tap(target: string | Point): void {
    press(target);
    lift();
  }

  /** Changes the layer until it has the key of `character`, and returns that key's id. */
  function revealKey(character: string): string {
    const keyId = KEY_IDS[character] ?? character;
    for (const layerKeyId of ['letters', 'symbols', 'symbolsPage']) {
      if (!findKey(keyId) && findKey(layerKeyId)) {
        tap(layerKeyId);
      }
    }
    return keyId;
  }

  return { getCenter, press, slideTo, slideBy, lift, tap, revealKey };
}
