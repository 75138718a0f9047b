/* eslint-disable no-bitwise -- A table element packs a key above a one-byte cost. */
import { STORED_COST_SCALE, type SectionReader } from './section-reader';
import { findLowerBound, NOT_FOUND } from './sorted-array';

/** The tokens listed after one context: `entries[start..end)`, sorted by token. */
export interface Successors {
  entries: Int32Array;
  start: number;
  end: number;
  /** Added to the lower-order cost of a token that is not listed. */
  backoffCost: number;
}

export interface NgramContext {
  bigrams: Successors;
  trigrams: Successors;
}

interface NgramTable {
  contexts: Int32Array;
  offsets: Int32Array;
  entries: Int32Array;
}

/** A back-off trigram model over integer tokens: words or characters. */
export class TrigramModel {
  private readonly bigramTable: NgramTable;
  private readonly trigramTable: NgramTable;

  /** `unigramCosts` holds the stored cost of each token. */
  constructor(
    private readonly unigramCosts: Uint8Array,
    reader: SectionReader,
  ) {
    this.bigramTable = readTable(reader);
    this.trigramTable = readTable(reader);
  }

  /** Looks up the last two tokens, either of which may be `NOT_FOUND`. */
  findContext(first: number, second: number): NgramContext {
    const { entries, start, end } = findSuccessors(this.bigramTable, first);
    return {
      bigrams: findSuccessors(this.bigramTable, second),
      trigrams: findSuccessors(
        this.trigramTable,
        findKey(entries, second, start, end),
      ),
    };
  }

  getCost({ bigrams, trigrams }: NgramContext, token: number): number {
    const trigramCost = findCost(trigrams, token);
    if (trigramCost !== NOT_FOUND) {
      return trigramCost;
    }
    const bigramCost = findCost(bigrams, token);
    return (
      trigrams.backoffCost +
      (bigramCost !== NOT_FOUND
        ? bigramCost
        : bigrams.backoffCost + this.unigramCosts[token] * STORED_COST_SCALE)
    );
  }
}

function readTable(reader: SectionReader): NgramTable {
  return {
    contexts: reader.readSection(Int32Array),
    offsets: reader.readSection(Int32Array),
    entries: reader.readSection(Int32Array),
  };
}

function findSuccessors(
  { contexts, offsets, entries }: NgramTable,
  key: number,
): Successors {
  const index = findKey(contexts, key, 0, contexts.length);
  if (index === NOT_FOUND) {
    return { entries, start: 0, end: 0, backoffCost: 0 };
  }
  const signedCost = (contexts[index] << 24) >> 24;
  return {
    entries,
    start: offsets[index],
    end: offsets[index + 1],
    backoffCost: signedCost * STORED_COST_SCALE,
  };
}

function findCost({ entries, start, end }: Successors, token: number): number {
  const index = findKey(entries, token, start, end);
  return index === NOT_FOUND
    ? NOT_FOUND
    : (entries[index] & 0xff) * STORED_COST_SCALE;
}

function findKey(
  elements: Int32Array,
  key: number,
  start: number,
  end: number,
): number {
  if (key === NOT_FOUND) {
    return NOT_FOUND;
  }
  const index = findLowerBound(elements, key << 8, start, end);
  return index < end && elements[index] >> 8 === key ? index : NOT_FOUND;
}
