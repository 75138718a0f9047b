import type { ViewStyle } from 'react-native';
import type { EnterAction } from '../../editor/field-traits';
import type { ShiftState } from '../../editor/input-state';
import { clamp } from './key-geometry';
import type { Key, KeyLayout, Size } from './key-types';

const LOW_ROW_HEIGHT = 42;
const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 26;
const MIN_ICON_SIZE = 21;

/** What all keys of a grid share. */
export interface KeyAppearance {
  shift: ShiftState;
  enterAction: EnterAction;
  letterSize: number;
  /** For digits and punctuation, which stay full size beside a wide script. */
  symbolSize: number;
  iconSize: number;
  hasLowRows: boolean;
  isNumberPad: boolean;
}

/** A key's cell in percentages, so that the first frame needs no measurement. */
export function getCellStyle(key: Key, rowCount: number): ViewStyle {
  return {
    position: 'absolute',
    left: `${key.left * 100}%`,
    width: `${key.width * 100}%`,
    top: `${(key.rowIndex / rowCount) * 100}%`,
    height: `${100 / rowCount}%`,
  };
}

export function getKeyAppearance(
  layout: KeyLayout,
  size: Size,
  shift: ShiftState,
  enterAction: EnterAction,
): KeyAppearance {
  const keyWidth = size.width / layout.columnCount;
  const rowHeight = size.height / layout.rows.length;
  const sizeByWidth = Math.max(0.6 * keyWidth, MIN_FONT_SIZE);
  const sizeByHeight = clamp(0.48 * rowHeight, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const symbolSize = Math.round(Math.min(sizeByWidth, sizeByHeight));
  return {
    shift,
    enterAction,
    letterSize: Math.round(
      Math.min(sizeByWidth * layout.labelScale, sizeByHeight),
    ),
    symbolSize,
    iconSize: Math.max(symbolSize, MIN_ICON_SIZE),
    hasLowRows: rowHeight < LOW_ROW_HEIGHT,
    isNumberPad: layout.isNumberPad,
  };
}
