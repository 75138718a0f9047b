/* eslint-disable no-bitwise -- Integer halving avoids a fractional intermediate. */

type SortedArray = Int32Array | Uint16Array;

export const NOT_FOUND = -1;

/** Returns the first index in `[start, end)` whose value is at least `value`, or `end`. */
export function findLowerBound(
  values: SortedArray,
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

/** Returns the index of `value` in `[start, end)`, or `NOT_FOUND`. */
export function findIndex(
  values: SortedArray,
  value: number,
  start = 0,
  end = values.length,
): number {
  const index = findLowerBound(values, value, start, end);
  return index < end && values[index] === value ? index : NOT_FOUND;
}
