/* eslint-disable no-bitwise -- A context record packs its key above a one-byte cost. */
import { BestTokens } from './best-tokens';
import { STORED_COST_SCALE, type SectionReader } from './section-reader';
import { findIndex, findLowerBound, NOT_FOUND } from './sorted-array';

interface NgramTable {
  contexts: Int32Array;
  /** The first row of each context, then the row count. */
  offsets: Int32Array;
  /** Each row's token, as an index into the model's successor list. */
  successorIndexes: Uint16Array;
  costs: Uint8Array;
}

/** The rows of one context, sorted by token. */
interface RowRange {
  table: NgramTable;
  start: number;
  end: number;
  /** Added to the lower-order cost of a token that has no row. */
  backoffCost: number;
}

export interface NgramContext {
  bigrams: RowRange;
  trigrams: RowRange;
}

/** A back-off trigram model over integer tokens: words or characters. */
export class TrigramModel {
  /** The tokens that end an n-gram, sorted. */
  private readonly successors: Int32Array;
  private readonly bigramTable: NgramTable;
  private readonly trigramTable: NgramTable;

  /** `unigramCosts` holds the stored cost of each token. */
  constructor(
    private readonly unigramCosts: Uint8Array,
    reader: SectionReader,
  ) {
    this.successors = reader.readSection(Int32Array);
    this.bigramTable = readTable(reader);
    this.trigramTable = readTable(reader);
  }

  /** Looks up the last two tokens, either of which may be `NOT_FOUND`. */
  findContext(first: number, second: number): NgramContext {
    // The key of a trigram context is the row of its two tokens in the bigram table.
    const pairRow = findRow(
      findRows(this.bigramTable, first),
      findIndex(this.successors, second),
    );
    return {
      bigrams: findRows(this.bigramTable, second),
      trigrams: findRows(this.trigramTable, pairRow),
    };
  }

  hasNgrams(): boolean {
    return this.successors.length > 0;
  }

  /** False for a token that the model never saw after any context. */
  isSuccessor(token: number): boolean {
    return findIndex(this.successors, token) !== NOT_FOUND;
  }

  getCost({ bigrams, trigrams }: NgramContext, token: number): number {
    const successorIndex = findIndex(this.successors, token);
    const trigramRow = findRow(trigrams, successorIndex);
    if (trigramRow !== NOT_FOUND) {
      return trigrams.table.costs[trigramRow] * STORED_COST_SCALE;
    }
    const bigramRow = findRow(bigrams, successorIndex);
    return (
      trigrams.backoffCost +
      (bigramRow !== NOT_FOUND
        ? bigrams.table.costs[bigramRow] * STORED_COST_SCALE
        : bigrams.backoffCost + this.unigramCosts[token] * STORED_COST_SCALE)
    );
  }

  /** Returns the likeliest tokens in `[firstToken, endToken)`: `maxCount` from each table. */
  findSuccessors(
    { bigrams, trigrams }: NgramContext,
    firstToken: number,
    endToken: number,
    maxCount: number,
  ): number[] {
    const { successors } = this;
    const first = findLowerBound(successors, firstToken, 0, successors.length);
    const end = findLowerBound(successors, endToken, first, successors.length);
    return [
      ...findBestSuccessors(trigrams, first, end, maxCount),
      ...findBestSuccessors(bigrams, first, end, maxCount),
    ].map(index => successors[index]);
  }
}

function readTable(reader: SectionReader): NgramTable {
  return {
    contexts: reader.readSection(Int32Array),
    offsets: reader.readSection(Int32Array),
    successorIndexes: reader.readSection(Uint16Array),
    costs: reader.readSection(Uint8Array),
  };
}

function findRows(table: NgramTable, key: number): RowRange {
  const { contexts, offsets } = table;
  const index = findLowerBound(contexts, key << 8, 0, contexts.length);
  if (index === contexts.length || contexts[index] >> 8 !== key) {
    return { table, start: 0, end: 0, backoffCost: 0 };
  }
  const signedCost = (contexts[index] << 24) >> 24;
  return {
    table,
    start: offsets[index],
    end: offsets[index + 1],
    backoffCost: signedCost * STORED_COST_SCALE,
  };
}

function findRow(
  { table, start, end }: RowRange,
  successorIndex: number,
): number {
  return successorIndex === NOT_FOUND
    ? NOT_FOUND
    : findIndex(table.successorIndexes, successorIndex, start, end);
}

function findBestSuccessors(
  { table: { successorIndexes, costs }, start, end }: RowRange,
  firstIndex: number,
  endIndex: number,
  maxCount: number,
): number[] {
  const best = new BestTokens(maxCount);
  const firstRow = findLowerBound(successorIndexes, firstIndex, start, end);
  const endRow = findLowerBound(successorIndexes, endIndex, firstRow, end);
  let { costLimit } = best;
  for (let row = firstRow; row < endRow; row++) {
    if (costs[row] < costLimit) {
      best.add(successorIndexes[row], costs[row]);
      costLimit = best.costLimit;
    }
  }
  return best.tokens;
}
