import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { QueryResultRow } from 'pg';
import { type Connection, type Driver, withConnection, withTransaction } from './driver';
import { untilUnlocked } from './lock-waits';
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
  /** Fails when it meets a lock, where the database itself would try again. */
  impatient: Executor;
  /** `work` runs again if it meets a lock, so anything but queries belongs in `afterCommit`. */
  transaction<T>(work: (tx: Transaction) => Promise<T>, mode?: string): Promise<T>;
}

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const statementNames = new Map<string, string>();

function executorOn(run: <T>(statement: (connection: Connection) => Promise<T>) => Promise<T>): Executor {
  const client = {
    query: (text: string, values: unknown[]) => run((connection) => connection.query(text, values)),
    release: () => undefined,
  };
  // Kysely's pool type also covers cursors, which nothing here uses.
  const pool = { connect: () => Promise.resolve(client) } as unknown as PostgresPool;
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

async function transact<T>(driver: Driver, work: (tx: Transaction) => Promise<T>, mode?: string): Promise<T> {
  let followUps: (() => unknown)[] = [];
  const run = (connection: Connection) => {
    followUps = [];
    const executor = executorOn((statement) => statement(connection));
    return work({ ...executor, afterCommit: (followUp) => followUps.push(followUp) });
  };
  const result = await untilUnlocked(() => withTransaction(driver, run, mode));
  await Promise.all(followUps.map((followUp) => Promise.resolve(followUp())));
  return result;
}

export const createDatabase = (driver: Driver): Database => ({
  driver,
  ...executorOn((statement) => untilUnlocked(() => withConnection(driver, statement))),
  impatient: executorOn((statement) => withConnection(driver, statement)),
  transaction: (work, mode) => transact(driver, work, mode),
});

/** The name of the unique constraint that an error violates, if that is what it is. */
export function violatedUnique(error: unknown): string | undefined {
  const { code, constraint } = error as { code?: string; constraint?: string };
  return code === '23505' ? constraint : undefined;
}
