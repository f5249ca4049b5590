import pg from 'pg';
import { withTransaction, type Connection, type Driver } from '../db/driver';
import { appliedMigrations, applyMigrations, lockSchema, type Migration } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { listForeignKeys, listIndexes, listTables, type Table } from './catalogue';
import { readEntries, type Header, type RowBatch } from './format';

const USE_ANOTHER = 'restore into a new DATA_DIR or an empty PostgreSQL database';

/**
 * Loads a verified backup, all or nothing: into the schema that it was made from, which then migrates to today's.
 * Gives the number of rows.
 */
export function restore(driver: Driver, file: string, header: Header, migrations: readonly Migration[]) {
  return withTransaction(driver, async (connection) => {
    await lockSchema(connection);
    await refuseDatabaseInUse(connection, header);
    await applyMigrations(
      connection,
      migrations.filter(({ name }) => header.migrations.includes(name)),
    );
    const rows = await load(connection, file);
    await applyMigrations(connection, migrations);
    await connection.query('analyze');
    return rows;
  });
}

/** A database that a server has merely started on, with no user and no import, holds nothing worth keeping. */
async function refuseDatabaseInUse(connection: Connection, header: Header) {
  const hasRows = async (from: string) =>
    Boolean((await connection.query(`select from ${from} limit 1`)).rowCount);
  const servers = `pg_stat_activity
    where datname = current_database() and application_name like 'taxi-dispatch%' and pid <> pg_backend_pid()`;
  if (await hasRows(servers)) {
    throw new OperatorError('A server is using this database; stop it first. Nothing was changed.');
  }
  if ((await listTables(connection)).length === 0) return;
  const applied = await appliedMigrations(connection);
  if (applied.length === 0 || (await hasRows('users')) || (await hasRows('address_imports'))) {
    throw new OperatorError(`This database already holds data, and nothing was changed; ${USE_ANOTHER}.`);
  }
  if (applied.some((name) => !header.migrations.includes(name))) {
    throw new OperatorError(`This database's tables are newer than the backup; ${USE_ANOTHER}.`);
  }
}

/**
 * Tables refer to each other in circles, so foreign keys come off for the load. Putting them back checks them.
 * Indexes come off too, since building one whole is far quicker than adding to it row by row.
 */
async function load(connection: Connection, file: string) {
  const tables = await listTables(connection);
  const names = tables.map(({ name }) => pg.escapeIdentifier(name));
  const setAside = [...(await listIndexes(connection)), ...(await listForeignKeys(connection))];
  const run = (statements: string[]) => connection.query(statements.join(';'));

  await run(setAside.map(({ drop }) => drop));
  await run(names.map((name) => `alter table ${name} disable trigger user; truncate ${name}`));
  let rows = 0;
  for await (const entry of readEntries(file)) {
    if (entry.kind === 'rows') await insertRows(connection, entry, tables);
    if (entry.kind === 'sequence')
      await connection.query('select setval(quote_ident($1), $2)', [entry.name, entry.value]);
    if (entry.kind === 'end') rows = entry.rows;
  }
  await run(names.map((name) => `alter table ${name} enable trigger user`));
  await run(setAside.map(({ add }) => add));
  return rows;
}

async function insertRows(connection: Connection, { table, columns, rows }: RowBatch, tables: Table[]) {
  const columnTypes = tables.find(({ name }) => name === table)?.columnTypes;
  const values = columns.map((column, index) => {
    const type = columnTypes?.[column];
    if (!type)
      throw new OperatorError(
        `The backup has ${table}.${column}, which is not in the schema; nothing was changed.`,
      );
    return `(cells ->> ${index})::${type}`;
  });
  await connection.query(
    `insert into ${pg.escapeIdentifier(table)} (${columns.map(pg.escapeIdentifier).join()}) overriding system value
     select ${values.join()} from jsonb_array_elements($1) as cells`,
    [JSON.stringify(rows)],
  );
}
