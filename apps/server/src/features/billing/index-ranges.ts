import { type RawBuilder, sql } from 'kysely';
import type { Executor } from '../../db/database';

/** About 30 ms of the embedded database, during which it does nothing else. */
const ROWS_PER_RANGE = 1000;

interface Scan {
  table: string;
  /** With `column`, what an index begins with. */
  where: RawBuilder<unknown>;
  column: string;
  after?: string;
  through?: string;
}

/** Cuts a long scan of an index into short ones, each as a subquery named after the table. */
export async function* indexRanges(executor: Executor, { table, where, column, after, through }: Scan) {
  const key = sql.id(column);
  const rows = (from: string | undefined, to: string | undefined) =>
    sql`from ${sql.id(table)} where ${where}
      ${from ? sql`and ${key} > ${from}` : sql``} ${to ? sql`and ${key} <= ${to}` : sql``}`;
  let from = after;
  do {
    const { rows: ends } = await sql<{ value: string }>`select ${key}::text as value
      ${rows(from, through)} order by ${key} offset ${ROWS_PER_RANGE} limit 1`.execute(executor.sql);
    const end = ends[0]?.value;
    // The offset keeps the caller's conditions from drawing the planner to another index.
    yield sql`(select * ${rows(from, end ?? through)} offset 0) as ${sql.id(table)}`;
    from = end;
  } while (from);
}
