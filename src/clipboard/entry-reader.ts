import type { Services } from '../services/services';
import { type EntryRow, selectEntries } from './entry-table';
import type { ClipboardEntry, HistoryState } from './types';

type EntryLists = Pick<HistoryState, 'pinned' | 'recent'>;

/** Maps a ciphertext to its text, or to null when it is damaged. */
type Plaintexts = Map<string, string | null>;

function createEntry(row: EntryRow, plaintexts: Plaintexts): ClipboardEntry {
  const { id, createdAt, ciphertext, fileName, mimeType } = row;
  if (fileName !== null && mimeType !== null) {
    return { id, createdAt, kind: 'image', fileName, mimeType };
  }
  const text = ciphertext === null ? null : plaintexts.get(ciphertext);
  return typeof text === 'string'
    ? { id, createdAt, kind: 'text', text }
    : { id, createdAt, kind: 'damaged' };
}

/** Returns a function that reads the history and decrypts only the rows that changed. */
export function createEntryReader({
  cipher,
  database,
}: Services): () => Promise<EntryLists> {
  let previousPlaintexts: Plaintexts = new Map();

  async function decryptRows(rows: readonly EntryRow[]): Promise<Plaintexts> {
    const plaintexts: Plaintexts = new Map();
    const newCiphertexts: string[] = [];
    for (const { ciphertext } of rows) {
      if (ciphertext === null) {
        continue;
      }
      const text = previousPlaintexts.get(ciphertext);
      if (text === undefined) {
        newCiphertexts.push(ciphertext);
      } else {
        plaintexts.set(ciphertext, text);
      }
    }
    const texts = await cipher.decryptAll(newCiphertexts);
    newCiphertexts.forEach((ciphertext, index) =>
      plaintexts.set(ciphertext, texts[index]),
    );
    return plaintexts;
  }

  return async () => {
    const rows = await selectEntries(database);
    const plaintexts = await decryptRows(rows);
    previousPlaintexts = plaintexts;
    const toEntry = (row: EntryRow) => createEntry(row, plaintexts);
    return {
      pinned: rows.filter(row => row.pinOrder !== null).map(toEntry),
      recent: rows.filter(row => row.pinOrder === null).map(toEntry),
    };
  };
}
