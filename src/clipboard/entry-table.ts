import type {
  DatabaseService,
  SqlStatement,
  SqlValue,
} from '../services/storage';
import { MAX_RECENT_COUNT, RETENTION_MS } from './limits';

/** A text entry has `ciphertext`; an image entry has `fileName` and `mimeType`. */
interface EntryColumns {
  id: string;
  ciphertext: string | null;
  fileName: string | null;
  mimeType: string | null;
  createdAt: number;
}

export interface EntryRow extends EntryColumns {
  /** Null for an unpinned entry. */
  pinOrder: number | null;
}

export interface NewEntry extends EntryColumns {
  fingerprint: string;
}

function createStatement(
  name: string,
  ...parameters: SqlValue[]
): SqlStatement {
  return { name: `clipboard/${name}`, parameters };
}

export const statements = {
  /** Replaces the entry with the same fingerprint, keeping its id and pin. */
  saveEntry: (entry: NewEntry) =>
    createStatement(
      'save-entry',
      entry.id,
      entry.fingerprint,
      entry.ciphertext,
      entry.fileName,
      entry.mimeType,
      entry.createdAt,
    ),
  pinById: (id: string) => createStatement('pin-entry', id, null),
  pinByFingerprint: (fingerprint: string) =>
    createStatement('pin-entry', null, fingerprint),
  unpinEntry: (id: string, now: number) =>
    createStatement('unpin-entry', now, id),
  movePin: (id: string, pinOrder: number) =>
    createStatement('move-pin', id, pinOrder),
  /** Merges another entry with the same fingerprint into this one. */
  updatePinnedText: (id: string, fingerprint: string, ciphertext: string) =>
    createStatement('update-pinned-text', fingerprint, ciphertext, id),
  deleteEntry: (id: string) => createStatement('delete-entry', id),
  deleteRecent: () => createStatement('delete-recent'),
  deleteAll: () => createStatement('delete-all'),
  deleteExpired: (now: number) =>
    createStatement('delete-expired', now - RETENTION_MS),
  deleteOverflow: () => createStatement('delete-overflow', MAX_RECENT_COUNT),
  /** Records that the clip copied at `copiedAt` must not be captured again. */
  saveHandledClip: (copiedAt: number) =>
    createStatement('save-handled-clip', copiedAt),
};

/** Unpinned rows newest first, then pinned rows in the user's order. */
export function selectEntries(database: DatabaseService): Promise<EntryRow[]> {
  return database.query<EntryRow>(createStatement('select-entries'));
}

export async function countEntries(database: DatabaseService): Promise<number> {
  const [{ entryCount }] = await database.query<{ entryCount: number }>(
    createStatement('count-entries'),
  );
  return entryCount;
}

export async function selectFileNames(
  database: DatabaseService,
): Promise<string[]> {
  const rows = await database.query<{ fileName: string }>(
    createStatement('select-file-names'),
  );
  return rows.map(row => row.fileName);
}

/** The `pinOrder` that puts the pin `id` at `toIndex`, which is clamped to the list. */
export async function selectPinOrderAt(
  database: DatabaseService,
  id: string,
  toIndex: number,
): Promise<number> {
  const otherPins = await database.query<{ pinOrder: number }>(
    createStatement('select-other-pin-orders', id),
  );
  const lastPinOrder = otherPins.at(-1)?.pinOrder ?? 0;
  return otherPins[Math.max(toIndex, 0)]?.pinOrder ?? lastPinOrder + 1;
}

export async function isClipHandled(
  database: DatabaseService,
  copiedAt: number,
): Promise<boolean> {
  const rows = await database.query<{ copiedAt: number }>(
    createStatement('select-handled-clip'),
  );
  return rows.some(row => row.copiedAt === copiedAt);
}
