import {
  CATEGORY_IDS,
  type CategoryId,
  type Emoji,
} from '../../../emoji/types';
import { SECTION_TITLE_HEIGHT } from '../shared/SectionTitle';

export const CELL_SIZE = 44;

export type SectionId = CategoryId | 'recent';

export interface GridRow {
  key: string;
  sectionId: SectionId;
  /** Null in the section's title row. */
  emojis: readonly Emoji[] | null;
  /** Distance from the top of the grid, in dp. */
  offset: number;
  length: number;
}

/** A title row and the emoji rows of each section that is not empty. */
export function buildGridRows(
  recent: readonly Emoji[],
  emojis: readonly Emoji[],
  columnCount: number,
): GridRow[] {
  const rows: GridRow[] = [];
  let offset = 0;

  function addRow(sectionId: SectionId, rowEmojis: GridRow['emojis']): void {
    const length = rowEmojis === null ? SECTION_TITLE_HEIGHT : CELL_SIZE;
    const key = String(rows.length);
    rows.push({ key, sectionId, emojis: rowEmojis, offset, length });
    offset += length;
  }

  function addSection(sectionId: SectionId, members: readonly Emoji[]): void {
    if (members.length > 0) {
      addRow(sectionId, null);
    }
    for (let start = 0; start < members.length; start += columnCount) {
      addRow(sectionId, members.slice(start, start + columnCount));
    }
  }

  addSection('recent', recent);
  for (const categoryId of CATEGORY_IDS) {
    addSection(
      categoryId,
      emojis.filter(emoji => emoji.categoryId === categoryId),
    );
  }
  return rows;
}
