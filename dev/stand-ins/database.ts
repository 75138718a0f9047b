import { base64 } from '@scure/base';
import type { SqlJsStatic } from 'sql.js';
import type { DatabaseService, SqlStatement } from '../../src/services/storage';
import type { Disk } from './disk';

export interface DatabaseOptions {
  sqlite: SqlJsStatic;
  /** The files under `assets/sql`, by path relative to it. */
  sqlFiles: Record<string, string>;
  disk: Disk;
  /** Throws while the database should fail. */
  checkAvailable: () => void;
}

/** Runs the app's SQL files on SQLite compiled to WebAssembly. */
export function createDatabase({
  sqlite,
  sqlFiles,
  disk,
  checkAvailable,
}: DatabaseOptions) {
  const storedBytes = disk.getItem('database');
  const database = new sqlite.Database(
    storedBytes ? base64.decode(storedBytes) : undefined,
  );

  const appliedCount = Number(
    database.exec('PRAGMA user_version')[0].values[0][0],
  );
  const migrationPaths = Object.keys(sqlFiles)
    .filter(path => path.startsWith('migrations/'))
    .sort();
  migrationPaths
    .slice(appliedCount)
    .forEach(path => database.exec(sqlFiles[path]));
  database.exec(`PRAGMA user_version = ${migrationPaths.length}`);

  function selectRows<Row>(
    sql: string,
    parameters: SqlStatement['parameters'] = [],
  ): Row[] {
    const [result] = database.exec(sql, [...parameters]);
    return (result?.values ?? []).map(
      row =>
        Object.fromEntries(
          row.map((value, index) => [result.columns[index], value]),
        ) as Row,
    );
  }

  function runStatement<Row>({ name, parameters }: SqlStatement): Row[] {
    const sql = sqlFiles[`statements/${name}.sql`];
    if (sql === undefined) {
      throw new Error(`No SQL file for statement name=${name}.`);
    }
    return selectRows<Row>(sql, parameters);
  }

  const saveToDisk = () =>
    disk.setItem('database', base64.encode(database.export()));

  const service: DatabaseService = {
    async query<Row>(statement: SqlStatement) {
      checkAvailable();
      return runStatement<Row>(statement);
    },
    async execute(statements) {
      checkAvailable();
      // `export` reopens the connection, which resets its pragmas.
      database.exec('PRAGMA secure_delete = ON; BEGIN');
      try {
        statements.forEach(runStatement);
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
      saveToDisk();
    },
  };

  return {
    service,
    /** For tests that inspect or damage rows. */
    runSql<Row>(sql: string, parameters?: SqlStatement['parameters']): Row[] {
      const rows = selectRows<Row>(sql, parameters);
      saveToDisk();
      return rows;
    },
  };
}
