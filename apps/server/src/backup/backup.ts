import pg from 'pg';
import { withTransaction, type Connection, type Driver } from '../db/driver';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { listSequences, listTables } from './catalogue';
import { writeEntries, type Entry } from './format';

const BATCH_ROWS = 1000;
/** A row that holds a file can be megabytes long. */
const BATCH_FILES = 2;
const asText = { getTypeParser: () => String };

/** Writes everything as it was at one moment, holding one connection until it is done. Gives the number of rows. */
export const backUp = (driver: Driver, file: string): Promise<number> =>
  withTransaction(driver, (connection) => save(connection, file), 'isolation level repeatable read');

async function save(connection: Connection, file: string) {
  await connection.query('set local lock_timeout = 0');
  const tables = await listTables(connection);
  if (tables.length === 0) throw new OperatorError('This database is empty, so there is nothing to back up.');
  const migrations = await appliedMigrations(connection);
  // A migration that began now would change tables under the cursors.
  await connection.query(
    `lock ${tables.map(({ name }) => pg.escapeIdentifier(name)).join()} in access share mode`,
  );
  let total = 0;

  async function* rowsOf(table: string, columnTypes: Record<string, string>): AsyncGenerator<Entry> {
    const columns = Object.keys(columnTypes);
    const batch = Object.values(columnTypes).includes('bytea') ? BATCH_FILES : BATCH_ROWS;
    await connection.query(
      `declare backup no scroll cursor for
       select ${columns.map(pg.escapeIdentifier).join()} from ${pg.escapeIdentifier(table)}`,
    );
    const fetch = { text: `fetch ${batch} from backup`, rowMode: 'array', types: asText } as const;
    for (;;) {
      const { rows } = await connection.query<(string | null)[]>({ ...fetch });
      if (rows.length === 0) break;
      total += rows.length;
      yield { kind: 'rows', table, columns, rows };
    }
    await connection.query('close backup');
  }

  async function* entries(): AsyncGenerator<Entry> {
    yield { kind: 'taxi-dispatch-backup', createdAt: new Date().toISOString(), migrations };
    for (const { name, columnTypes } of tables) yield* rowsOf(name, columnTypes);
    for (const sequence of await listSequences(connection)) yield { kind: 'sequence', ...sequence };
    yield { kind: 'end', rows: total };
  }
  await writeEntries(file, entries());
  return total;
}
