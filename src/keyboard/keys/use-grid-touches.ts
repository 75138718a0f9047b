import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewInstance } from 'react-native';
import { useKeyboard } from '../keyboard-context';
import type { Point, Size } from './key-types';

/**
 * Props for the one view that receives every finger. Android sends all pointers
 * to the first one's target, so handlers on single keys would lose rollover.
 */
export function useGridTouches(size: Size) {
  const { touches } = useKeyboard();
  const ref = useRef<ViewInstance>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });

  useEffect(() => touches.cancelAll, [touches]);

  function measureOrigin(): void {
    ref.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      origin.current = { x: pageX, y: pageY };
    });
  }

  function forEachTouch(
    { nativeEvent }: GestureResponderEvent,
    handleTouch: (touchId: number, point: Point) => void,
  ): void {
    for (const touch of Array.from(nativeEvent.changedTouches)) {
      handleTouch(Number(touch.identifier), {
        x: touch.pageX - origin.current.x,
        y: touch.pageY - origin.current.y,
      });
    }
  }

  const handlers = {
    onTouchStart(event: GestureResponderEvent) {
      // A panel moves the grid without a layout event of its own. Fabric measures synchronously.
      measureOrigin();
      forEachTouch(event, (touchId, point) =>
        touches.start(touchId, point, size),
      );
    },
    onTouchMove: (event: GestureResponderEvent) =>
      forEachTouch(event, touches.move),
    onTouchEnd: (event: GestureResponderEvent) =>
      forEachTouch(event, touches.end),
    onTouchCancel: touches.cancelAll,
  };

  return { ref, measureOrigin, handlers };
}
