import {
  type Gesture,
  type GestureContext,
  KEY_HYSTERESIS,
  LONG_PRESS_MS,
  type Overlay,
} from './gesture';
import { playHaptic } from './key-feedback';
import {
  findKey,
  getDistanceOutside,
  getKeyFrame,
  toKeyPoint,
} from './key-geometry';
import type { CharacterKey, Key, Point } from './key-types';
import { createPopup, findChoiceIndex, type Popup } from './popup-geometry';

/** A resting finger jitters this far; it keeps the popup's first choice. */
const POPUP_SLOP = 8;

/** Types on release. The finger may slide to another character, or hold for the popup. */
export function startCharacterGesture(
  context: GestureContext,
  firstKey: Key & CharacterKey,
  firstPoint: Point,
): Gesture {
  const { core, editor, keypad, size } = context;
  const { layout } = keypad.state.getState();
  let key = firstKey;
  let tapPoint = firstPoint;
  let lastPoint = firstPoint;
  let popup: Popup | null = null;
  let popupAnchor: Point | null = null;
  let selectedIndex = 0;

  function openPopup(): void {
    const alternates = keypad.getAlternates(key);
    if (alternates.length > 0) {
      playHaptic(core);
      const keyFrame = getKeyFrame(layout, key, size);
      popup = createPopup(alternates, keyFrame, size.width);
      popupAnchor = lastPoint;
    }
  }

  function selectChoice(openedPopup: Popup, point: Point): void {
    const anchor = popupAnchor;
    if (
      anchor === null ||
      Math.hypot(point.x - anchor.x, point.y - anchor.y) > POPUP_SLOP
    ) {
      popupAnchor = null;
      selectedIndex = findChoiceIndex(openedPopup, point);
    }
  }

  function followSlide(point: Point): void {
    const nextKey = findKey(layout, size, point);
    const distance = getDistanceOutside(getKeyFrame(layout, key, size), point);
    if (
      nextKey !== key &&
      nextKey.kind === 'character' &&
      distance > KEY_HYSTERESIS
    ) {
      key = nextKey;
      tapPoint = point;
      context.startTimer(openPopup, LONG_PRESS_MS);
    }
  }

  function getOverlay(): Overlay | null {
    if (popup) {
      return { kind: 'popup', popup, selectedIndex };
    }
    if (layout.isNumberPad || editor.input.getState().traits.isPassword) {
      return null;
    }
    return {
      kind: 'bubble',
      text: key.label ?? keypad.getText(key),
      keyFrame: getKeyFrame(layout, key, size),
    };
  }

  context.startTimer(openPopup, LONG_PRESS_MS);

  return {
    getKey: () => key,
    getOverlay,
    interrupt: () => true,
    move(point) {
      lastPoint = point;
      if (popup) {
        selectChoice(popup, point);
      } else {
        followSlide(point);
      }
    },
    release() {
      if (popup) {
        keypad.typeText(popup.choices[selectedIndex].text);
      } else {
        keypad.pressKey(key, toKeyPoint(layout, size, tapPoint));
      }
    },
  };
}
