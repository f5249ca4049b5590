import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { QueryResultRow } from 'pg';
import { isOutOfSpace } from './disk';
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
  /** Throws unless the database answers, and has had room again since it last ran out. */
  check(): Promise<void>;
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

const TAKE_A_MEGABYTE = 'create temporary table room on commit drop as select generate_series(1, 30000)';

export function createDatabase(driver: Driver): Database {
  let ranOutOfSpace = false;
  function noteFailure(error: unknown): never {
    ranOutOfSpace ||= isOutOfSpace(error);
    throw error;
  }
  const once = <T>(statement: (connection: Connection) => Promise<T>) =>
    withConnection(driver, statement).catch(noteFailure);

  return {
    driver,
    ...executorOn((statement) => untilUnlocked(() => once(statement))),
    impatient: executorOn(once),
    transaction: (work, mode) => transact(driver, work, mode).catch(noteFailure),
    async check() {
      const question = ranOutOfSpace ? TAKE_A_MEGABYTE : 'select 1';
      await once((connection) => connection.query(question));
      if (question === TAKE_A_MEGABYTE) ranOutOfSpace = false;
    },
  };
}

/** The name of the unique constraint that an error violates, if that is what it is. */
export function violatedUnique(error: unknown): string | undefined {
  const { code, constraint } = error as { code?: string; constraint?: string };
  return code === '23505' ? constraint : undefined;
}
