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
    this.beams = [this.finishStep()];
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
      observations.push(observation);
      beams.push(this.finishStep());
    }
  }

  private addMatchesAndInsertions(
    { nodes, costs }: Beam,
    { symbolCosts, literalCost, insertionCost, digraphSymbol }: Observation,
  ): void {
    const { trie, frontier } = this;
    const { symbols, subtreeSizes, subtreeCosts } = trie;
    const scale = STORED_COST_SCALE;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      const cost = costs[index];
      frontier.add(
        node,
        cost + (symbols[node] === digraphSymbol ? literalCost : insertionCost),
      );
      const budget = frontier.priorityLimit - cost;
      if (subtreeCosts[node] * scale >= budget) {
        return;
      }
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

  /** Extends the step's best hypotheses by untyped letters, and returns its beam. */
  private finishStep(): Beam {
    const { frontier } = this;
    const { nodes, costs } = frontier.prune();
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      this.addOmissions(
        node,
        costs[index] + (node === ROOT ? EDIT.firstLetterSurcharge : 0),
      );
    }
    const beam = frontier.prune();
    frontier.clear();
    return beam;
  }

  private addOmissions(node: number, cost: number): void {
    const { trie, frontier } = this;
    const { symbols, subtreeSizes, subtreeCosts } = trie;
    const scale = STORED_COST_SCALE;
    const budget = frontier.priorityLimit - cost;
    const lookahead = subtreeCosts[node] * scale;
    // Only a missed apostrophe, whose symbol sorts first, costs less than a missed repeat.
    const end =
      EDIT.repeatedOmission + lookahead < budget
        ? trie.getSubtreeEnd(node)
        : Math.min(node + 2, trie.getSubtreeEnd(node));
    const { omissionCosts } = this.errorModel;
    const previousSymbol = symbols[node];
    for (let child = node + 1; child < end; child += subtreeSizes[child]) {
      const symbol = symbols[child];
      const omissionCost =
        symbol === previousSymbol
          ? EDIT.repeatedOmission
          : omissionCosts[symbol];
      if (
        omissionCost + subtreeCosts[child] * scale < budget &&
        frontier.add(child, cost + omissionCost)
      ) {
        this.addOmissions(child, cost + omissionCost);
      }
    }
  }
}
