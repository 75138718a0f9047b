import type { Composer, LayoutKey, LetterLayout } from '../types';

/** A layout as it is written down. Every list of keys is one space-separated string. */
export interface LayoutDefinition {
  rows: readonly string[];
  /** The shift layer, with as many keys in each row as `rows`. */
  shiftedRows?: readonly string[];
  /** False for a script without letter case. Ignored when there are `shiftedRows`. */
  hasCase?: boolean;
  /** Long-press choices by the key's text, most used first. */
  alternates?: Readonly<Record<string, string>>;
  /** The key's text, then its long-press choices. */
  comma?: string;
  period?: string;
  lettersLabel?: string;
  labelScale?: number;
  nativeDigits?: string;
  composer?: Composer;
}

const DEFAULT_COMMA = ', ; :';
const DEFAULT_PERIOD = '. ? ! \' " - : @ …';

function splitKeys(keys: string | undefined): string[] {
  return keys === undefined ? [] : keys.split(' ');
}

function buildPunctuationKey(keys: string): LayoutKey {
  const [text, ...alternates] = splitKeys(keys);
  return { text, alternates };
}

function buildRow(definition: LayoutDefinition, rowIndex: number): LayoutKey[] {
  const shiftedTexts = splitKeys(definition.shiftedRows?.[rowIndex]);
  return splitKeys(definition.rows[rowIndex]).map((text, keyIndex) => {
    const shiftedText: string | undefined = shiftedTexts[keyIndex];
    const alternates = splitKeys(definition.alternates?.[text]);
    // A long press also reaches the shift layer.
    if (shiftedText !== undefined && shiftedText !== text) {
      alternates.unshift(shiftedText);
    }
    return {
      text,
      shiftedText,
      alternates: alternates.length > 0 ? alternates : undefined,
    };
  });
}

function getShiftMode(definition: LayoutDefinition): LetterLayout['shiftMode'] {
  if (definition.shiftedRows) {
    return 'layer';
  }
  return definition.hasCase === false ? 'none' : 'case';
}

export function buildLayout(definition: LayoutDefinition): LetterLayout {
  return {
    rows: definition.rows.map((_, rowIndex) => buildRow(definition, rowIndex)),
    shiftMode: getShiftMode(definition),
    comma: buildPunctuationKey(definition.comma ?? DEFAULT_COMMA),
    period: buildPunctuationKey(definition.period ?? DEFAULT_PERIOD),
    lettersLabel: definition.lettersLabel ?? 'ABC',
    labelScale: definition.labelScale ?? 1,
    nativeDigits: definition.nativeDigits,
    composer: definition.composer,
  };
}
