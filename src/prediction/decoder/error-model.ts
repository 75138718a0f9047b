import { COST_PER_NAT } from '../costs';
import { NOT_FOUND } from '../dictionary/sorted-array';
import type { Trie } from '../dictionary/trie';
import { getBaseLetter } from '../folding';
import { EDIT, TOUCH } from '../parameters';
import type { KeyPoint } from '../types';

/** One typed character, as evidence for what the user meant. */
export interface Observation {
  character: string;
  tap: KeyPoint | null;
  /** The cost of this keystroke given each intended symbol. */
  symbolCosts: Int32Array;
  /** The cost of this keystroke given that `character` was intended. */
  literalCost: number;
  /** The cost of this keystroke given that nothing was intended. */
  insertionCost: number;
  /** The symbol that this keystroke and the previous one spell together, or `NOT_FOUND`. */
  digraphSymbol: number;
  /** True for a tap in the bottom letter row, where a missed space bar lands. */
  isAboveSpaceBar: boolean;
}

const VOWELS = 'aeiouyаеиоуыэюяіαεηιουω';

/** Letters that people confuse by sound, whatever the layout. */
const SIMILAR_LETTERS = [
  VOWELS,
  ...['csz', 'ckq', 'cst', 'sx', 'dt', 'gj', 'mn', 'bp', 'bv', 'fv'],
  ...['зс', 'дт', 'бп', 'вф', 'жш', 'шщ', 'ьъ'],
];

/** Two-letter spellings that people use in place of a long press. */
const DIGRAPHS: Readonly<Record<string, string>> = {
  ss: 'ß',
  ae: 'ä',
  oe: 'ö',
  ue: 'ü',
};

/** The horizontal extent of the space bar, in key widths. */
const SPACE_BAR = { left: 2.5, right: 8.5 };

/** The probability of keystrokes given intended letters, for one alphabet on one layout. */
export class ErrorModel {
  /** The cost of leaving out each symbol. */
  readonly omissionCosts: Int32Array;
  private readonly baseLetters: readonly string[];
  private readonly symbolCenters: readonly (KeyPoint | undefined)[];
  private readonly bottomRowY: number;
  private readonly spellingCosts = new Map<string, Int32Array>();

  constructor(
    private readonly trie: Trie,
    private readonly keyCenters: ReadonlyMap<string, KeyPoint>,
  ) {
    this.baseLetters = trie.alphabet.map(getBaseLetter);
    this.symbolCenters = trie.alphabet.map(letter => this.findCenter(letter));
    this.omissionCosts = Int32Array.from(this.baseLetters, getOmissionCost);
    this.bottomRowY = Math.max(
      ...this.symbolCenters.map(center => center?.y ?? 0),
    );
  }

  /** Without a `tap`, the character counts as a tap at the centre of its key. */
  observe(
    character: string,
    tap: KeyPoint | null,
    previousCharacter: string,
  ): Observation {
    const center = this.findCenter(character);
    const point = center && (tap ?? center);
    const literalCost = point ? getTouchCost(point, center) : 0;
    const spellingCosts = this.getSpellingCosts(character);
    const symbolCosts = new Int32Array(spellingCosts.length);
    for (let symbol = 0; symbol < symbolCosts.length; symbol++) {
      const other = this.symbolCenters[symbol];
      let cost = literalCost + spellingCosts[symbol];
      // Touch says nothing about characters that share the typed key.
      if (point && other && (other.x !== center.x || other.y !== center.y)) {
        cost = Math.min(cost, getTouchCost(point, other));
      }
      symbolCosts[symbol] = cost;
    }
    return {
      character,
      tap,
      symbolCosts,
      literalCost,
      insertionCost: getInsertionCost(character, previousCharacter),
      digraphSymbol:
        this.trie.getSymbol(DIGRAPHS[previousCharacter + character] ?? '') ||
        NOT_FOUND,
      isAboveSpaceBar:
        center?.y === this.bottomRowY &&
        center.x > SPACE_BAR.left &&
        center.x < SPACE_BAR.right,
    };
  }

  private findCenter(character: string): KeyPoint | undefined {
    return (
      this.keyCenters.get(character) ??
      this.keyCenters.get(getBaseLetter(character))
    );
  }

  /** Returns the cost of choosing `character` for each intended symbol. */
  private getSpellingCosts(character: string): Int32Array {
    let costs = this.spellingCosts.get(character);
    if (!costs) {
      const baseLetter = getBaseLetter(character);
      const similarLetters = SIMILAR_LETTERS.filter(group =>
        group.includes(baseLetter),
      ).join('');
      costs = Int32Array.from(this.trie.alphabet, (intended, symbol) => {
        const intendedBase = this.baseLetters[symbol];
        if (intended === character) {
          return 0;
        }
        if (intendedBase === character) {
          return EDIT.missedAccent;
        }
        if (intendedBase === baseLetter) {
          return EDIT.similarSubstitution;
        }
        if (baseLetter !== character) {
          return EDIT.accentedSubstitution;
        }
        return similarLetters.includes(intendedBase)
          ? EDIT.similarSubstitution
          : EDIT.substitution;
      });
      this.spellingCosts.set(character, costs);
    }
    return costs;
  }
}

function getTouchCost(tap: KeyPoint, center: KeyPoint): number {
  const { scaleX, scaleY, offsetY, degreesOfFreedom } = TOUCH;
  const x = (tap.x - center.x) / scaleX;
  const y = (tap.y - center.y - offsetY) / scaleY;
  return Math.round(
    COST_PER_NAT *
      (degreesOfFreedom / 2 + 1) *
      Math.log(1 + (x * x + y * y) / degreesOfFreedom),
  );
}

function getOmissionCost(baseLetter: string): number {
  if (baseLetter === "'") {
    return EDIT.apostropheOmission;
  }
  return VOWELS.includes(baseLetter) ? EDIT.vowelOmission : EDIT.omission;
}

function getInsertionCost(character: string, previous: string): number {
  if (previous === '') {
    return EDIT.insertion + EDIT.firstLetterSurcharge;
  }
  if (character === previous) {
    return EDIT.repeatedInsertion;
  }
  return VOWELS.includes(character) ? EDIT.vowelInsertion : EDIT.insertion;
}
