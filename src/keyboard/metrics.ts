import { createContext, useContext } from 'react';

export interface KeyboardMetrics {
  /** Surface width in dp. */
  width: number;
  /** True in a low window, such as a phone in landscape: rows above the keys must be short. */
  isCompact: boolean;
  /** Preferred height of four rows of keys. They shrink when `maxHeight` is reached. */
  keysHeight: number;
  /** Height of the suggestion strip. */
  stripHeight: number;
  /** Caps on the width of the letter keys and of a number pad, which are centred. */
  maxKeysWidth: number;
  maxPadWidth: number;
  /** Height of a panel that hides the keys. */
  panelHeight: number;
  /** Cap on the whole keyboard, so that the host's edited line stays visible. */
  maxHeight: number;
}

const STRIP_HEIGHT = 44;

const COMPACT_STRIP_HEIGHT = 36;
const COMPACT_SCREEN_HEIGHT = 480;
const TABLET_WIDTH = 600;
const MIN_HOST_HEIGHT = 96;
const MIN_PANEL_HEIGHT = 300;
const KEYS_HEIGHTS = { compact: 152, phone: 216, tablet: 272 };
/** A fifth row adds this share of `keysHeight`; the other rows make room for the rest. */
const EXTRA_ROW_SHARE = 0.15;

export function computeMetrics(
  width: number,
  screenHeight: number,
  heightPct: number,
): KeyboardMetrics {
  const isCompact = screenHeight < COMPACT_SCREEN_HEIGHT;
  const uprightSize = width >= TABLET_WIDTH ? 'tablet' : 'phone';
  const keysHeight = Math.round(
    (KEYS_HEIGHTS[isCompact ? 'compact' : uprightSize] * heightPct) / 100,
  );
  return {
    width,
    isCompact,
    keysHeight,
    stripHeight: isCompact ? COMPACT_STRIP_HEIGHT : STRIP_HEIGHT,
    maxKeysWidth: 1000,
    maxPadWidth: 520,
    panelHeight: Math.max(keysHeight + STRIP_HEIGHT, MIN_PANEL_HEIGHT),
    maxHeight: screenHeight - MIN_HOST_HEIGHT,
  };
}

export function getGridHeight(
  { keysHeight }: KeyboardMetrics,
  rowCount: number,
): number {
  return Math.round(keysHeight * (1 + EXTRA_ROW_SHARE * (rowCount - 4)));
}

export const MetricsContext = createContext(computeMetrics(360, 800, 100));

export function useKeyboardMetrics(): KeyboardMetrics {
  return useContext(MetricsContext);
}
