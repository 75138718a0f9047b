import type { LanguageCode } from '../../api/types';
import { composeHangul } from '../folding';
import { applyCaseMask } from '../letter-case';
import { BloomFilter } from './bloom-filter';
import { SectionReader, STORED_COST_SCALE } from './section-reader';
import { findIndex, NOT_FOUND } from './sorted-array';
import { Trie } from './trie';
import { TrigramModel } from './trigram-model';

/** One language's file, read in place. docs/prediction.md specifies the format. */
export class Dictionary {
  readonly trie: Trie;
  /** Valid spellings that are too rare to suggest. */
  readonly rareWords: BloomFilter;
  /** The cost of the next word being any word outside `trie`. */
  readonly unlistedWordCost: number;
  /** Its tokens are symbols; symbol 0 is the word boundary. */
  readonly characterModel: TrigramModel;
  /** Its tokens are words; the root is the start of a sentence. */
  readonly wordModel: TrigramModel;
  private readonly casedWords: Int32Array;
  private readonly caseMasks: Uint16Array;
  private readonly offensiveWords: Int32Array;

  /** Throws when `buffer` is not a complete file of the supported version. */
  constructor(readonly language: LanguageCode, buffer: ArrayBuffer) {
    const reader = new SectionReader(buffer);
    this.trie = new Trie(reader);
    this.casedWords = reader.readSection(Int32Array);
    this.caseMasks = reader.readSection(Uint16Array);
    this.offensiveWords = reader.readSection(Int32Array);
    this.rareWords = new BloomFilter(reader.readSection(Uint8Array));
    this.unlistedWordCost =
      reader.readSection(Uint8Array)[0] * STORED_COST_SCALE;
    this.characterModel = new TrigramModel(
      reader.readSection(Uint8Array),
      reader,
    );
    this.wordModel = new TrigramModel(this.trie.wordCosts, reader);
  }

  /** Returns the word in its usual letter case. */
  getDisplayText(word: number): string {
    const text = composeHangul(this.trie.getKey(word));
    const index = findIndex(this.casedWords, word);
    return index === NOT_FOUND
      ? text
      : applyCaseMask(text, this.caseMasks[index], this.language);
  }

  isOffensive(word: number): boolean {
    return findIndex(this.offensiveWords, word) !== NOT_FOUND;
  }
}
