import type { CharacterKey, Key, KeyContent } from './key-types';

const MAX_EDGE_KEY_COLUMNS = 1.5;

export function createCharacterKey(
  text: string,
  details: Partial<CharacterKey> = {},
): CharacterKey {
  return {
    kind: 'character',
    text,
    shiftedText: text,
    alternates: [],
    ...details,
  };
}

/** Places keys side by side from `left`. Each entry is a key and its share of the grid's width. */
export function placeKeys(
  entries: readonly (readonly [KeyContent, number])[],
  rowIndex: number,
  left = 0,
): Key[] {
  let nextLeft = left;
  return entries.map(([content, width]) => {
    const id = content.kind === 'character' ? content.text : content.kind;
    const key = { ...content, id, rowIndex, left: nextLeft, width };
    nextLeft += width;
    return key;
  });
}

/** Centres each row, with `leadingKey` and backspace at the ends of the last one. */
export function placeCharacterRows(
  rows: readonly (readonly CharacterKey[])[],
  leadingKey: KeyContent | null,
): { rows: Key[][]; columnCount: number } {
  const lastIndex = rows.length - 1;
  const edgeKeyCount = leadingKey ? 2 : 1;
  const columnCount = Math.max(
    ...rows.map(row => row.length),
    rows[lastIndex].length + edgeKeyCount,
  );
  const keyWidth = 1 / columnCount;
  const edgeWidth =
    keyWidth *
    Math.min(
      MAX_EDGE_KEY_COLUMNS,
      (columnCount - rows[lastIndex].length) / edgeKeyCount,
    );

  function placeRow(row: readonly CharacterKey[], rowIndex: number): Key[] {
    const entries = row.map(key => [key, keyWidth] as const);
    const freeWidth = 1 - row.length * keyWidth;
    if (rowIndex < lastIndex) {
      return placeKeys(entries, rowIndex, freeWidth / 2);
    }
    const left = (leadingKey ? freeWidth : freeWidth - edgeWidth) / 2;
    return [
      ...(leadingKey ? placeKeys([[leadingKey, edgeWidth]], rowIndex) : []),
      ...placeKeys(entries, rowIndex, left),
      ...placeKeys(
        [[{ kind: 'backspace' }, edgeWidth]],
        rowIndex,
        1 - edgeWidth,
      ),
    ];
  }

  return { rows: rows.map(placeRow), columnCount };
}
