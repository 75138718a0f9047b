/* eslint-disable no-bitwise -- A sort key packs a priority above a slot. */
import { IMPOSSIBLE } from '../costs';
import { STORED_COST_SCALE } from '../dictionary/section-reader';
import type { Trie } from '../dictionary/trie';
import { SEARCH } from '../parameters';

/** The prefixes that may explain some keystrokes, likeliest first. */
export interface Beam {
  nodes: Int32Array;
  /** The cost of the keystrokes given each prefix. */
  costs: Int32Array;
}

const SLOT_BITS = 10;
const CAPACITY = 1 << SLOT_BITS;

/**
 * Collects the hypotheses of one search step, one per trie node. A hypothesis's
 * priority is its cost plus the cost of the most frequent word below its node.
 */
export class Frontier {
  readonly nodes = new Int32Array(CAPACITY);
  readonly costs = new Int32Array(CAPACITY);
  size = 0;
  /** Hypotheses need a priority below this. It falls as better ones arrive. */
  priorityLimit = IMPOSSIBLE;
  /** Never cleared: a slot is valid only when `nodes` points back at its node. */
  private readonly slotsByNode: Uint16Array;
  private readonly subtreeCosts: Uint8Array;

  constructor(trie: Trie) {
    this.subtreeCosts = trie.subtreeCosts;
    this.slotsByNode = new Uint16Array(trie.symbols.length);
  }

  add(node: number, cost: number): void {
    const priority = cost + this.subtreeCosts[node] * STORED_COST_SCALE;
    if (priority >= this.priorityLimit) {
      return;
    }
    const { nodes, costs, size } = this;
    const slot = this.slotsByNode[node];
    if (slot < size && nodes[slot] === node) {
      if (cost < costs[slot]) {
        costs[slot] = cost;
      }
    } else if (size < CAPACITY) {
      this.slotsByNode[node] = size;
      nodes[size] = node;
      costs[size] = cost;
      this.size = size + 1;
    }
    if (priority + SEARCH.beamWidth < this.priorityLimit) {
      this.priorityLimit = priority + SEARCH.beamWidth;
    }
  }

  /** Returns the best hypotheses and empties the frontier. */
  takeBeam(): Beam {
    const { nodes, costs, size, subtreeCosts, priorityLimit } = this;
    const sortKeys = new Int32Array(size);
    let count = 0;
    for (let slot = 0; slot < size; slot++) {
      const priority =
        costs[slot] + subtreeCosts[nodes[slot]] * STORED_COST_SCALE;
      if (priority < priorityLimit) {
        sortKeys[count++] = (priority << SLOT_BITS) | slot;
      }
    }
    const sorted = sortKeys.subarray(0, count).sort();
    const beamSize = Math.min(count, SEARCH.beamSize);
    const beam = {
      nodes: new Int32Array(beamSize),
      costs: new Int32Array(beamSize),
    };
    for (let index = 0; index < beamSize; index++) {
      const slot = sorted[index] & (CAPACITY - 1);
      beam.nodes[index] = nodes[slot];
      beam.costs[index] = costs[slot];
    }
    this.size = 0;
    this.priorityLimit = IMPOSSIBLE;
    return beam;
  }
}
