/* eslint-disable no-bitwise -- Integer halving avoids a fractional intermediate. */

export const NOT_FOUND = -1;

/** Returns the first index in `[start, end)` whose value is at least `value`, or `end`. */
export function findLowerBound(
  values: Int32Array,
  value: number,
  start: number,
  end: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function findIndex(values: Int32Array, value: number): number {
  const index = findLowerBound(values, value, 0, values.length);
  return values[index] === value ? index : NOT_FOUND;
}
