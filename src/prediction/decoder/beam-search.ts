import { STORED_COST_SCALE } from '../dictionary/section-reader';
import { NOT_FOUND } from '../dictionary/sorted-array';
import { ROOT, type Trie } from '../dictionary/trie';
import { EDIT } from '../parameters';
import type { KeyPoint } from '../types';
import { ErrorModel, type Observation } from './error-model';
import { Frontier, type Beam } from './frontier';

/**
 * Aligns keystrokes with the trie's prefixes. It keeps the beam after each
 * keystroke, so a call that adds one keystroke costs one step.
 */
export class BeamSearch {
  readonly observations: Observation[] = [];
  /** `beams[i]` explains the first `i` observations. */
  readonly beams: Beam[];
  private readonly errorModel: ErrorModel;
  private readonly frontier: Frontier;

  constructor(
    private readonly trie: Trie,
    keyCenters: ReadonlyMap<string, KeyPoint>,
  ) {
    this.errorModel = new ErrorModel(trie, keyCenters);
    this.frontier = new Frontier(trie);
    this.frontier.add(ROOT, 0);
    this.addOmissions();
    this.beams = [this.frontier.takeBeam()];
  }

  /** Brings `observations` and `beams` up to date with the lookup key `key`. */
  update(key: string, taps: readonly (KeyPoint | null)[]): void {
    const { observations, beams } = this;
    let index = 0;
    while (
      index < observations.length &&
      observations[index].character === key[index] &&
      observations[index].tap?.x === taps[index]?.x &&
      observations[index].tap?.y === taps[index]?.y
    ) {
      index++;
    }
    observations.length = index;
    beams.length = index + 1;
    for (; index < key.length; index++) {
      const observation = this.errorModel.observe(
        key[index],
        taps[index] ?? null,
        key.charAt(index - 1),
      );
      this.addMatchesAndInsertions(beams[index], observation);
      if (index > 0) {
        this.addTranspositions(
          beams[index - 1],
          observations[index - 1],
          observation,
        );
      }
      this.addOmissions();
      observations.push(observation);
      beams.push(this.frontier.takeBeam());
    }
  }

  private addMatchesAndInsertions(
    { nodes, costs }: Beam,
    { symbolCosts, insertionCost }: Observation,
  ): void {
    const { trie, frontier } = this;
    const { symbols, subtreeSizes, subtreeCosts } = trie;
    const scale = STORED_COST_SCALE;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      const cost = costs[index];
      frontier.add(node, cost + insertionCost);
      const budget = frontier.priorityLimit - cost;
      const end = trie.getSubtreeEnd(node);
      for (let child = node + 1; child < end; child += subtreeSizes[child]) {
        const symbolCost = symbolCosts[symbols[child]];
        if (symbolCost + subtreeCosts[child] * scale < budget) {
          frontier.add(child, cost + symbolCost);
        }
      }
    }
  }

  private addTranspositions(
    { nodes, costs }: Beam,
    first: Observation,
    second: Observation,
  ): void {
    const { trie, frontier } = this;
    const firstSymbol = trie.getSymbol(first.character);
    const secondSymbol = trie.getSymbol(second.character);
    const editCost =
      EDIT.transposition + first.literalCost + second.literalCost;
    for (let index = 0; index < nodes.length; index++) {
      const cost = costs[index] + editCost;
      const lookahead = trie.subtreeCosts[nodes[index]] * STORED_COST_SCALE;
      if (cost + lookahead >= frontier.priorityLimit) {
        return;
      }
      const child = trie.findChild(nodes[index], secondSymbol);
      const grandchild =
        child === NOT_FOUND ? NOT_FOUND : trie.findChild(child, firstSymbol);
      if (grandchild !== NOT_FOUND) {
        frontier.add(grandchild, cost);
      }
    }
  }

  /** Extends the frontier's hypotheses, including new ones, by untyped letters. */
  private addOmissions(): void {
    const { trie, frontier } = this;
    const { symbols, subtreeSizes, subtreeCosts } = trie;
    const { nodes, costs } = frontier;
    const { omissionCosts } = this.errorModel;
    const { repeatedOmission, apostropheOmission } = EDIT;
    const scale = STORED_COST_SCALE;
    for (let slot = 0; slot < frontier.size; slot++) {
      const node = nodes[slot];
      const cost =
        costs[slot] + (node === ROOT ? EDIT.firstLetterSurcharge : 0);
      const budget = frontier.priorityLimit - cost;
      if (apostropheOmission + subtreeCosts[node] * scale >= budget) {
        continue;
      }
      const previousSymbol = symbols[node];
      const end = trie.getSubtreeEnd(node);
      for (let child = node + 1; child < end; child += subtreeSizes[child]) {
        const symbol = symbols[child];
        const omissionCost =
          symbol === previousSymbol ? repeatedOmission : omissionCosts[symbol];
        if (omissionCost + subtreeCosts[child] * scale < budget) {
          frontier.add(child, cost + omissionCost);
        }
      }
    }
  }
}
