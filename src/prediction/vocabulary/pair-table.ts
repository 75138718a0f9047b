import { insertRanked, removeItem } from './ranked-list';
import { getPairId, type PairRow } from './rows';

export const MAX_PAIRS = 40000;

type PairLists = Map<string, PairRow[]>;

function getOrCreateList(lists: PairLists, key: string): PairRow[] {
  const list = lists.get(key) ?? [];
  lists.set(key, list);
  return list;
}

function removeFromList(lists: PairLists, key: string, pair: PairRow): void {
  const list = lists.get(key) ?? [];
  removeItem(list, pair);
  if (list.length === 0) {
    lists.delete(key);
  }
}

/** The word pairs in memory, reachable from either word. */
export class PairTable {
  /** Iterates from the least recently used pair. */
  private readonly pairsById = new Map<string, PairRow>();
  private readonly pairsByPreviousKey: PairLists = new Map();
  private readonly pairsByNextKey: PairLists = new Map();

  get(previousKey: string, nextKey: string): PairRow | undefined {
    return this.pairsById.get(getPairId(previousKey, nextKey));
  }

  /** Most used first. */
  listAfter(previousKey: string): readonly PairRow[] {
    return this.pairsByPreviousKey.get(previousKey) ?? [];
  }

  /** The pairs that start or end with `key`. */
  listWith(key: string): PairRow[] {
    const endingPairs = this.pairsByNextKey.get(key) ?? [];
    return [...new Set([...this.listAfter(key), ...endingPairs])];
  }

  /** Adds or replaces the pair and makes it the most recently used. */
  put(pair: PairRow): void {
    const replacedPair = this.get(pair.previousKey, pair.nextKey);
    if (replacedPair) {
      this.delete(replacedPair);
    }
    this.pairsById.set(getPairId(pair.previousKey, pair.nextKey), pair);
    insertRanked(
      getOrCreateList(this.pairsByPreviousKey, pair.previousKey),
      pair,
    );
    getOrCreateList(this.pairsByNextKey, pair.nextKey).push(pair);
  }

  delete(pair: PairRow): void {
    this.pairsById.delete(getPairId(pair.previousKey, pair.nextKey));
    removeFromList(this.pairsByPreviousKey, pair.previousKey, pair);
    removeFromList(this.pairsByNextKey, pair.nextKey, pair);
  }

  /** The pair to evict while the table is over its limit. */
  findExcessPair(): PairRow | undefined {
    return this.pairsById.size > MAX_PAIRS
      ? this.pairsById.values().next().value
      : undefined;
  }
}
