import type { KeyPoint } from '../../prediction/types';
import type { Key, KeyLayout, Point, Size } from './key-types';

const LOWER_CASE_OR_CASELESS = /^[\p{Ll}\p{Lo}\p{M}]$/u;

export type Frame = Point & Size;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function getKeyFrame(layout: KeyLayout, key: Key, size: Size): Frame {
  const height = size.height / layout.rows.length;
  return {
    x: key.left * size.width,
    y: key.rowIndex * height,
    width: key.width * size.width,
    height,
  };
}

/** How far `point` lies outside `frame` on either axis; 0 or less inside it. */
export function getDistanceOutside(frame: Frame, { x, y }: Point): number {
  return Math.max(
    frame.x - x,
    x - frame.x - frame.width,
    frame.y - y,
    y - frame.y - frame.height,
  );
}

/** The nearest key of the nearest row, so that margins and gaps type too. */
export function findKey(layout: KeyLayout, size: Size, point: Point): Key {
  const { rows } = layout;
  const rowIndex = Math.floor((point.y / size.height) * rows.length);
  const x = point.x / size.width;
  const getDistance = ({ left, width }: Key) =>
    Math.max(left - x, x - left - width);
  return rows[clamp(rowIndex, 0, rows.length - 1)].reduce((nearest, key) =>
    getDistance(key) < getDistance(nearest) ? key : nearest,
  );
}

/** `point` in the predictor's units. */
export function toKeyPoint(
  layout: KeyLayout,
  size: Size,
  point: Point,
): KeyPoint {
  return {
    x: (point.x / size.width) * layout.columnCount,
    y: (point.y / size.height) * layout.rows.length,
  };
}

/** The centre of the key that types each lower-case character, in the predictor's units. */
export function getKeyCenters(layout: KeyLayout): Map<string, KeyPoint> {
  const centers = new Map<string, KeyPoint>();
  for (const key of layout.rows.slice(0, -1).flat()) {
    if (key.kind === 'character') {
      const center = {
        x: (key.left + key.width / 2) * layout.columnCount,
        y: key.rowIndex + 0.5,
      };
      centers.set(key.text, center);
      [key.shiftedText, ...key.alternates]
        .filter(text => LOWER_CASE_OR_CASELESS.test(text) && !centers.has(text))
        .forEach(text => centers.set(text, center));
    }
  }
  return centers;
}
