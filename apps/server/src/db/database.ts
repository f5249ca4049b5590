import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { QueryResultRow } from 'pg';
import { type Connection, type Driver, withConnection, withTransaction } from './driver';
import type { Tables } from './tables';

/** Runs queries, inside a transaction or outside one. */
export interface Executor {
  sql: Kysely<Tables>;
  /** For the few hot statements: plain SQL, planned once per connection. Keep the variety of texts small. */
  prepared<Row extends QueryResultRow>(text: string, values: unknown[]): Promise<Row[]>;
}

/** While one is open, use only it: the embedded database has a single connection. */
export interface Transaction extends Executor {
  afterCommit(work: () => unknown): void;
}

export interface Database extends Executor {
  driver: Driver;
  /** `work` runs again if it loses a deadlock, so anything but queries belongs in `afterCommit`. */
  transaction<T>(work: (tx: Transaction) => Promise<T>, mode?: string): Promise<T>;
}

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const statementNames = new Map<string, string>();

function executorOn(
  connect: Driver['connect'],
  run: <T>(work: (connection: Connection) => Promise<T>) => Promise<T>,
): Executor {
  // Kysely's pool type also covers cursors, which nothing here uses.
  const pool = { connect, end: () => Promise.resolve() } as unknown as PostgresPool;
  return {
    sql: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }),
    async prepared<Row extends QueryResultRow>(text: string, values: unknown[]) {
      let name = statementNames.get(text);
      if (!name) statementNames.set(text, (name = `s${statementNames.size}`));
      const { rows } = await run((connection) => connection.query<Row>({ name, text, values }));
      return rows;
    },
  };
}

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

async function transact<T>(
  driver: Driver,
  work: (tx: Transaction) => Promise<T>,
  mode?: string,
  attempt = 1,
): Promise<T> {
  const followUps: (() => unknown)[] = [];
  const run = (connection: Connection) => {
    const held: Connection = { query: connection.query, release: () => undefined };
    const executor = executorOn(
      () => Promise.resolve(held),
      (statement) => statement(held),
    );
    return work({ ...executor, afterCommit: (followUp) => followUps.push(followUp) });
  };

  let result: T;
  try {
    result = await withTransaction(driver, run, mode);
  } catch (error) {
    if ((error as { code?: string }).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    return transact(driver, work, mode, attempt + 1);
  }
  await Promise.all(followUps.map((followUp) => Promise.resolve(followUp())));
  return result;
}

export const createDatabase = (driver: Driver): Database => ({
  driver,
  ...executorOn(
    () => driver.connect(),
    (work) => withConnection(driver, work),
  ),
  transaction: (work, mode) => transact(driver, work, mode),
});

/** The name of the unique constraint that an error violates, if that is what it is. */
export function violatedUnique(error: unknown): string | undefined {
  const { code, constraint } = error as { code?: string; constraint?: string };
  return code === '23505' ? constraint : undefined;
}
