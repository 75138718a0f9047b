/* eslint-disable no-bitwise -- A sort key packs a priority above a slot. */
import { IMPOSSIBLE } from '../costs';
import { STORED_COST_SCALE } from '../dictionary/section-reader';
import { findLowerBound } from '../dictionary/sorted-array';
import type { Trie } from '../dictionary/trie';
import { SEARCH } from '../parameters';

/** The prefixes that may explain some keystrokes, likeliest first. */
export interface Beam {
  nodes: Int32Array;
  /** The cost of the keystrokes given each prefix. */
  costs: Int32Array;
}

const SLOT_BITS = 9;
const SLOT_MASK = (1 << SLOT_BITS) - 1;

/**
 * Collects the hypotheses of one search step, one per trie node. A hypothesis's
 * priority is its cost plus the cost of the most frequent word below its node.
 */
export class Frontier {
  /** Hypotheses need a priority below this. It falls as better ones arrive. */
  priorityLimit = IMPOSSIBLE;
  private size = 0;
  /** Pruning whenever it is full keeps `priorityLimit` tight. */
  private readonly capacity = Math.min(2 * SEARCH.beamSize, SLOT_MASK + 1);
  private readonly nodes = new Int32Array(this.capacity);
  private readonly costs = new Int32Array(this.capacity);
  private readonly sortKeys = new Int32Array(this.capacity);
  /** Never cleared: a slot is valid only when `nodes` points back at its node. */
  private readonly slotsByNode: Uint16Array;
  private readonly subtreeCosts: Uint8Array;

  constructor(trie: Trie) {
    this.subtreeCosts = trie.subtreeCosts;
    this.slotsByNode = new Uint16Array(trie.symbols.length);
  }

  clear(): void {
    this.size = 0;
    this.priorityLimit = IMPOSSIBLE;
  }

  /** Returns false when the hypothesis is too costly, or its node has a better one. */
  add(node: number, cost: number): boolean {
    const priority = cost + this.subtreeCosts[node] * STORED_COST_SCALE;
    if (priority >= this.priorityLimit) {
      return false;
    }
    const { nodes, costs } = this;
    let slot = this.slotsByNode[node];
    if (slot >= this.size || nodes[slot] !== node) {
      slot = this.size++;
      this.slotsByNode[node] = slot;
      nodes[slot] = node;
    } else if (cost >= costs[slot]) {
      return false;
    }
    costs[slot] = cost;
    this.sortKeys[slot] = (priority << SLOT_BITS) | slot;
    if (priority + SEARCH.beamWidth < this.priorityLimit) {
      this.priorityLimit = priority + SEARCH.beamWidth;
    }
    if (this.size === this.capacity) {
      this.prune();
    }
    return true;
  }

  /** Keeps only the best hypotheses, and returns a copy of them. */
  prune(): Beam {
    const { nodes, costs, sortKeys, slotsByNode } = this;
    const { beamSize } = SEARCH;
    sortKeys.subarray(0, this.size).sort();
    if (this.size > beamSize) {
      this.priorityLimit = Math.min(
        this.priorityLimit,
        sortKeys[beamSize] >> SLOT_BITS,
      );
    }
    const size = findLowerBound(
      sortKeys,
      this.priorityLimit << SLOT_BITS,
      0,
      this.size,
    );
    const oldNodes = nodes.slice();
    const oldCosts = costs.slice();
    for (let slot = 0; slot < size; slot++) {
      const sortKey = sortKeys[slot];
      const oldSlot = sortKey & SLOT_MASK;
      const node = oldNodes[oldSlot];
      nodes[slot] = node;
      costs[slot] = oldCosts[oldSlot];
      sortKeys[slot] = sortKey - oldSlot + slot;
      slotsByNode[node] = slot;
    }
    this.size = size;
    return { nodes: nodes.slice(0, size), costs: costs.slice(0, size) };
  }
}
