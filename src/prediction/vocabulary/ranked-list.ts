interface Counted {
  count: number;
}

/** Inserts into a list ordered by descending count, ahead of the items with the same count. */
export function insertRanked<Item extends Counted>(
  list: Item[],
  item: Item,
): void {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (list[middle].count > item.count) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  list.splice(low, 0, item);
}

export function removeItem<Item>(list: Item[], item: Item): void {
  const index = list.indexOf(item);
  if (index >= 0) {
    list.splice(index, 1);
  }
}

/** The first `maxCount` matching items. Stops there, unlike `filter`. */
export function takeMatches<Item>(
  list: readonly Item[],
  maxCount: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (const item of list) {
    if (matches.length >= maxCount) {
      break;
    }
    if (isMatch(item)) {
      matches.push(item);
    }
  }
  return matches;
}
