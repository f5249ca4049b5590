import { type RawBuilder, sql } from 'kysely';
import { snakeCase } from './columns';
import type { Database } from './database';
import type { Tables } from './tables';

/** A quarter of a megabyte: two or three thousand of the narrowest rows. */
const PAGES_PER_SLICE = 32;

export type Slice = RawBuilder<boolean>;

/**
 * Goes through a whole table with one short statement after another, so that others get turns in between.
 * `slice` is the condition that keeps a statement to its part of the table, and needs no index.
 * A row that is changed meanwhile may be met twice, or not at all.
 */
export async function forEachSliceOf(
  db: Database,
  table: keyof Tables,
  work: (slice: Slice) => Promise<unknown>,
): Promise<void> {
  const [size] = await db.prepared<{ pages: number }>(
    `select pg_relation_size($1) / current_setting('block_size')::int as pages`,
    [snakeCase(table)],
  );
  const place = sql.id(snakeCase(table), 'ctid');
  for (let page = 0; page < (size?.pages ?? 0); page += PAGES_PER_SLICE) {
    const [from, to] = [`(${page},0)`, `(${page + PAGES_PER_SLICE},0)`];
    await work(sql<boolean>`${place} >= ${from}::tid and ${place} < ${to}::tid`);
  }
}

/** For a large table whose few due rows an index finds. `statement` changes a limited number, and returns each. */
export async function repeatUntilNone(db: Database, statement: string, values: unknown[]): Promise<void> {
  while ((await db.prepared(statement, values)).length > 0);
}

/** Deletes the rows whose time in `column` is before `cutoff`. */
export const expireRows = <Table extends keyof Tables>(
  db: Database,
  table: Table,
  column: keyof Tables[Table] & string,
  cutoff: string,
): Promise<void> =>
  forEachSliceOf(db, table, (slice) =>
    sql`delete from ${sql.table(table)} where ${slice} and ${sql.ref(column)} < ${cutoff}`.execute(db.sql),
  );
