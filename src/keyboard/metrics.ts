import { createContext, useContext } from 'react';

export interface KeyboardMetrics {
  /** Surface width in dp. */
  width: number;
  /** True in a low window, such as a phone in landscape: rows above the keys must be short. */
  isCompact: boolean;
  /** Preferred height of the key grid. It shrinks when `maxHeight` is reached. */
  keysHeight: number;
  /** Height of a panel that hides the keys. */
  panelHeight: number;
  /** Cap on the whole keyboard, so that the host's edited line stays visible. */
  maxHeight: number;
}

export const STRIP_HEIGHT = 44;

const COMPACT_SCREEN_HEIGHT = 480;
const MIN_HOST_HEIGHT = 96;

export function computeMetrics(
  width: number,
  screenHeight: number,
  heightPct: number,
): KeyboardMetrics {
  const isCompact = screenHeight < COMPACT_SCREEN_HEIGHT;
  const keysHeight = Math.round(((isCompact ? 152 : 216) * heightPct) / 100);
  return {
    width,
    isCompact,
    keysHeight,
    panelHeight: Math.max(keysHeight + STRIP_HEIGHT, 300),
    maxHeight: screenHeight - MIN_HOST_HEIGHT,
  };
}

export const MetricsContext = createContext(computeMetrics(360, 800, 100));

export function useKeyboardMetrics(): KeyboardMetrics {
  return useContext(MetricsContext);
}
