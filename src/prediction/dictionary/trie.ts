import { BestTokens } from './best-tokens';
import { STORED_COST_SCALE, type SectionReader } from './section-reader';
import { NOT_FOUND } from './sorted-array';

export const ROOT = 0;

/** The value of `wordCosts` at a node where no word ends. */
const NO_WORD = 255;

/** The symbol of a character that is not in the alphabet. No node has it. */
export const NO_SYMBOL = 0;

/**
 * The words, as parallel arrays in depth-first order. A node's subtree is the
 * index range up to `getSubtreeEnd(node)`, its first child is `node + 1`, and
 * the next sibling of `child` is `child + subtreeSizes[child]`. A word's
 * identifier is the node at which it ends.
 */
export class Trie {
  /** The character of each symbol. */
  readonly alphabet: readonly string[];
  readonly symbols: Uint8Array;
  readonly subtreeSizes: Uint16Array;
  /** The stored cost of the most frequent word in each subtree. */
  readonly subtreeCosts: Uint8Array;
  readonly wordCosts: Uint8Array;
  private readonly symbolsByCharacter: ReadonlyMap<string, number>;

  constructor(reader: SectionReader) {
    const codeUnits = reader.readSection(Uint16Array);
    this.alphabet = [
      '',
      ...Array.from(codeUnits, codeUnit => String.fromCharCode(codeUnit)),
    ];
    this.symbolsByCharacter = new Map(
      this.alphabet.map((character, symbol) => [character, symbol]),
    );
    this.symbols = reader.readSection(Uint8Array);
    this.subtreeSizes = reader.readSection(Uint16Array);
    this.subtreeCosts = reader.readSection(Uint8Array);
    this.wordCosts = reader.readSection(Uint8Array);
  }

  getSymbol(character: string): number {
    return this.symbolsByCharacter.get(character) ?? NO_SYMBOL;
  }

  getSubtreeEnd(node: number): number {
    return node === ROOT ? this.symbols.length : node + this.subtreeSizes[node];
  }

  isWord(node: number): boolean {
    return this.wordCosts[node] !== NO_WORD;
  }

  /** Returns the word's cost without context. */
  getFrequencyCost(word: number): number {
    return this.wordCosts[word] * STORED_COST_SCALE;
  }

  findChild(node: number, symbol: number): number {
    const { symbols, subtreeSizes } = this;
    const end = this.getSubtreeEnd(node);
    for (let child = node + 1; child < end; child += subtreeSizes[child]) {
      if (symbols[child] === symbol) {
        return child;
      }
    }
    return NOT_FOUND;
  }

  /** Returns the node at the end of the path `key`, or `NOT_FOUND`. */
  findNode(key: string): number {
    let node = ROOT;
    for (let index = 0; index < key.length && node !== NOT_FOUND; index++) {
      node = this.findChild(node, this.getSymbol(key[index]));
    }
    return node;
  }

  /** Returns the word whose lookup key is `key`, or `NOT_FOUND`. */
  findWord(key: string): number {
    const node = this.findNode(key);
    return node !== NOT_FOUND && this.isWord(node) ? node : NOT_FOUND;
  }

  /** Returns the `maxCount` most frequent words below `prefix`. */
  findFrequentWords(prefix: number, maxCount: number): number[] {
    const { subtreeCosts, subtreeSizes, wordCosts } = this;
    const best = new BestTokens(maxCount);
    const end = this.getSubtreeEnd(prefix);
    let { costLimit } = best;
    let node = prefix + 1;
    while (node < end) {
      if (subtreeCosts[node] >= costLimit) {
        node += subtreeSizes[node];
        continue;
      }
      if (wordCosts[node] < costLimit) {
        best.add(node, wordCosts[node]);
        costLimit = best.costLimit;
      }
      node++;
    }
    return best.tokens;
  }

  /** Returns the characters on the path from the root to `target`. */
  getKey(target: number): string {
    const { alphabet, symbols, subtreeSizes } = this;
    let key = '';
    let node = ROOT;
    while (node !== target) {
      node++;
      while (node + subtreeSizes[node] <= target) {
        node += subtreeSizes[node];
      }
      key += alphabet[symbols[node]];
    }
    return key;
  }
}
