import type {
  DatabaseService,
  SqlStatement,
  SqlValue,
} from '../../services/storage';
import { getPairId, type PairRow, type WordRow } from './rows';

/** Rows for each query. Key events run between two pages. */
const PAGE_SIZE = 200;

/** The vocabulary's tables. Changes are collected in memory until `writeChanges`. */
export class VocabularyStorage {
  /** The latest unwritten statement for each row. */
  private readonly changes = new Map<string, SqlStatement>();

  constructor(private readonly database: DatabaseService) {}

  /** Least recently used first. */
  readWords(onRow: (word: WordRow) => void): Promise<void> {
    return this.readPages('select-words', onRow);
  }

  /** Least recently used first. */
  readPairs(onRow: (pair: PairRow) => void): Promise<void> {
    return this.readPages('select-pairs', onRow);
  }

  readForgottenHashes(onRow: (hash: number) => void): Promise<void> {
    return this.readPages<{ hash: number }>('select-forgotten-words', row =>
      onRow(row.hash),
    );
  }

  saveWord({ key, term, caseVotes, count, lastUsed, source }: WordRow): void {
    const parameters = [key, term, caseVotes, count, lastUsed, source];
    this.addChange(`word ${key}`, 'save-word', parameters);
  }

  deleteWord({ key }: WordRow): void {
    this.addChange(`word ${key}`, 'delete-word', [key]);
  }

  savePair({ previousKey, nextKey, count, lastUsed }: PairRow): void {
    const rowId = `pair ${getPairId(previousKey, nextKey)}`;
    this.addChange(rowId, 'save-pair', [previousKey, nextKey, count, lastUsed]);
  }

  deletePair({ previousKey, nextKey }: PairRow): void {
    const rowId = `pair ${getPairId(previousKey, nextKey)}`;
    this.addChange(rowId, 'delete-pair', [previousKey, nextKey]);
  }

  saveForgottenHash(hash: number): void {
    this.addChange(`forgotten ${hash}`, 'save-forgotten-word', [hash]);
  }

  deleteForgottenHash(hash: number): void {
    this.addChange(`forgotten ${hash}`, 'delete-forgotten-word', [hash]);
  }

  /** Writes the collected changes in one transaction. They are kept when it fails. */
  async writeChanges(): Promise<void> {
    const batch = new Map(this.changes);
    if (batch.size === 0) {
      return;
    }
    await this.database.execute([...batch.values()]);
    for (const [rowId, statement] of batch) {
      // A row that changed again during the write stays for the next batch.
      if (this.changes.get(rowId) === statement) {
        this.changes.delete(rowId);
      }
    }
  }

  async deleteAll(): Promise<void> {
    await this.database.execute([
      { name: 'vocabulary/delete-all-words' },
      { name: 'vocabulary/delete-all-pairs' },
      { name: 'vocabulary/delete-all-forgotten-words' },
    ]);
  }

  discardChanges(): void {
    this.changes.clear();
  }

  private addChange(rowId: string, name: string, parameters: SqlValue[]): void {
    this.changes.set(rowId, { name: `vocabulary/${name}`, parameters });
  }

  private async readPages<Row>(
    name: string,
    onRow: (row: Row) => void,
  ): Promise<void> {
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const rows = await this.database.query<Row>({
        name: `vocabulary/${name}`,
        parameters: [PAGE_SIZE, offset],
      });
      rows.forEach(row => onRow(row));
      if (rows.length < PAGE_SIZE) {
        return;
      }
    }
  }
}
