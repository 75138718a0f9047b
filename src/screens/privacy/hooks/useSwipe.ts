import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const MIN_SWIPE_DISTANCE = 12;

interface SwipeOptions {
  /** Width in dp of the action that a swipe to the left uncovers. */
  actionWidth: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Slides a row to the left with the finger, then settles it open or closed. */
export function useSwipe({ actionWidth, isOpen, onOpenChange }: SwipeOptions) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const restOffset = isOpen ? -actionWidth : 0;

  // Rows mount all the time during a scroll, and must not each start an animation.
  const hasMoved = useRef(false);

  useEffect(() => {
    hasMoved.current ||= isSwiping || restOffset !== 0;
    if (hasMoved.current && !isSwiping) {
      Animated.timing(translateX, {
        toValue: restOffset,
        duration: 160,
        useNativeDriver: true,
      }).start();
    }
  }, [translateX, restOffset, isSwiping]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
          Math.abs(dx) > MIN_SWIPE_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderGrant: () => setIsSwiping(true),
        onPanResponderMove: (_event, { dx }) =>
          translateX.setValue(
            Math.max(-actionWidth, Math.min(0, restOffset + dx)),
          ),
        onPanResponderRelease: (_event, { dx }) => {
          onOpenChange(restOffset + dx < -actionWidth / 2);
          setIsSwiping(false);
        },
        onPanResponderTerminate: () => setIsSwiping(false),
      }),
    [translateX, actionWidth, restOffset, onOpenChange],
  );

  return { translateX, isSwiping, panHandlers };
}
