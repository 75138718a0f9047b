import type { ClipboardEntry } from '../../../clipboard/types';
import type { ImageSource, Screenshot } from '../../../services/images';

/** More pins than this are behind "Show all", so that the recent entries stay within reach. */
export const COLLAPSED_PIN_COUNT = 4;

/** A row is at most as high as one image, or two texts. */
const IMAGE_SPAN = 2;

export interface EntryItem {
  kind: 'entry';
  key: string;
  entry: ClipboardEntry;
  isPinned: boolean;
}

export type PanelItem =
  | EntryItem
  | { kind: 'screenshot'; key: string; screenshot: Screenshot };

export type PanelRow = { key: string } & (
  | { kind: 'pinnedTitle' }
  | { kind: 'recentTitle' }
  | { kind: 'tiles'; columns: [PanelItem[], PanelItem[]] }
);

export function getEntryImage(entry: ClipboardEntry): ImageSource | null {
  return entry.kind === 'image'
    ? { kind: 'stored', fileName: entry.fileName, mimeType: entry.mimeType }
    : null;
}

export function getItemImage(item: PanelItem): ImageSource | null {
  if (item.kind === 'entry') {
    return getEntryImage(item.entry);
  }
  const { uri, mimeType } = item.screenshot;
  return { kind: 'screenshot', uri, mimeType };
}

function createEntryItem(entry: ClipboardEntry, isPinned: boolean): EntryItem {
  return { kind: 'entry', key: entry.id, entry, isPinned };
}

/** Both lists are newest first, and so is the result. */
function mergeRecentItems(
  recent: readonly ClipboardEntry[],
  screenshots: readonly Screenshot[],
): PanelItem[] {
  const items: PanelItem[] = recent.map(entry => createEntryItem(entry, false));
  for (const screenshot of screenshots) {
    const olderIndex = items.findIndex(
      item =>
        item.kind === 'entry' && item.entry.createdAt < screenshot.modifiedAt,
    );
    items.splice(olderIndex === -1 ? items.length : olderIndex, 0, {
      kind: 'screenshot',
      key: screenshot.uri,
      screenshot,
    });
  }
  return items;
}

/** Puts each item into the shorter of two columns, and starts a row when they are level or full. */
function packTiles(items: readonly PanelItem[]): PanelRow[] {
  const rows: PanelRow[] = [];
  let columns: [PanelItem[], PanelItem[]] = [[], []];
  let spans = [0, 0];
  for (const item of items) {
    const span = getItemImage(item) === null ? 1 : IMAGE_SPAN;
    if (spans[0] === spans[1] || Math.min(...spans) + span > IMAGE_SPAN) {
      columns = [[], []];
      spans = [0, 0];
      rows.push({ kind: 'tiles', key: item.key, columns });
    }
    const columnIndex = spans[0] <= spans[1] ? 0 : 1;
    columns[columnIndex].push(item);
    spans[columnIndex] += span;
  }
  return rows;
}

export function buildPanelRows(
  pinned: readonly ClipboardEntry[],
  recent: readonly ClipboardEntry[],
  screenshots: readonly Screenshot[],
): PanelRow[] {
  const sections = [
    ['pinnedTitle', pinned.map(entry => createEntryItem(entry, true))],
    ['recentTitle', mergeRecentItems(recent, screenshots)],
  ] as const;
  return sections.flatMap(([kind, items]) =>
    items.length === 0 ? [] : [{ kind, key: kind }, ...packTiles(items)],
  );
}
