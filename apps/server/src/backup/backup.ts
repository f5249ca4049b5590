import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { withConnection, withTransaction, type Connection, type Driver } from '../db/driver';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { listSequences, listTables } from './catalogue';
import { writeEntries, type Entry } from './format';

const BATCH_ROWS = 1000;
const SNAPSHOT = 'isolation level repeatable read';
const asText = { getTypeParser: () => String };

type Snapshot = Awaited<ReturnType<typeof openSnapshot>>;
type Fetch = (query: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult<(string | null)[]>>;

/** Writes everything as it was at one moment, while the server carries on. Gives the number of rows. */
export async function backUp(driver: Driver, file: string): Promise<number> {
  if (driver.kind === 'postgres') {
    return withTransaction(
      driver,
      async (connection) =>
        save(file, await openSnapshot(connection, 'without hold'), (query) => connection.query(query)),
      SNAPSHOT,
    );
  }
  // Keeping the embedded database's one connection would stop the server. Held cursors outlive
  // their transaction, so requests can take turns with the batches.
  const snapshot = await withTransaction(
    driver,
    (connection) => openSnapshot(connection, 'with hold'),
    SNAPSHOT,
  );
  try {
    return await save(file, snapshot, (query) =>
      withConnection(driver, (connection) => connection.query(query)),
    );
  } finally {
    const closeCursors = snapshot.tables.map(({ cursor }) => `close ${cursor}`).join(';');
    await withConnection(driver, (connection) => connection.query(closeCursors));
  }
}

async function openSnapshot(connection: Connection, hold: 'with hold' | 'without hold') {
  const tables = (await listTables(connection)).map(({ name, columnTypes }) => ({
    table: name,
    columns: Object.keys(columnTypes),
    cursor: pg.escapeIdentifier(randomUUID()),
  }));
  if (tables.length === 0) throw new OperatorError('This database is empty, so there is nothing to back up.');
  for (const { table, columns, cursor } of tables) {
    await connection.query(
      `declare ${cursor} no scroll cursor ${hold} for
       select ${columns.map(pg.escapeIdentifier).join()} from ${pg.escapeIdentifier(table)}`,
    );
  }
  return {
    tables,
    migrations: await appliedMigrations(connection),
    sequences: await listSequences(connection),
  };
}

async function save(file: string, { tables, migrations, sequences }: Snapshot, fetch: Fetch) {
  let total = 0;
  async function* entries(): AsyncGenerator<Entry> {
    yield { kind: 'taxi-dispatch-backup', createdAt: new Date().toISOString(), migrations };
    for (const { table, columns, cursor } of tables) {
      for (;;) {
        const { rows } = await fetch({
          text: `fetch ${BATCH_ROWS} from ${cursor}`,
          rowMode: 'array',
          types: asText,
        });
        if (rows.length === 0) break;
        total += rows.length;
        yield { kind: 'rows', table, columns, rows };
      }
    }
    for (const sequence of sequences) yield { kind: 'sequence', ...sequence };
    yield { kind: 'end', rows: total };
  }
  await writeEntries(file, entries());
  return total;
}
