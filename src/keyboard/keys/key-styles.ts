import type { ViewStyle } from 'react-native';
import { clamp } from './key-geometry';
import type { Key, KeyLayout, Size } from './key-types';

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

export function getKeyFontSize(layout: KeyLayout, size: Size): number {
  const byWidth = (0.62 * size.width) / layout.columnCount;
  const byHeight = (0.46 * size.height) / layout.rows.length;
  return Math.round(clamp(Math.min(byWidth, byHeight), 15, 26));
}
