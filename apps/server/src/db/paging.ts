import type { Page, PageQuery } from '@taxi/domain/api/endpoint';
import { fieldError } from '@taxi/domain/common/field-errors';
import { Id, Timestamp } from '@taxi/domain/common/fields';
import { badFields } from '@taxi/domain/common/refusals';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

/** The position in a list that is ordered by a time. */
export const TimeAndId = z.tuple([Timestamp, Id]);

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(schema: z.ZodType<Position>, cursor: string): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badFields(fieldError('cursor', 'invalid'));
  }
}

/** `rows` are up to one more than `limit`, which tells whether another page follows. */
export function pageFrom<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? writeCursor(positionOf(last)) : null };
}

/** Pages by an id column. Ids grow with time, so `asc` is oldest first. */
export async function pageById<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: string,
  { limit, cursor }: PageQuery,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const id = sql.ref(column);
  const rest = cursor ? query.where(id, direction === 'asc' ? '>' : '<', readCursor(Id, cursor)) : query;
  const rows = await rest
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  const field = column.split('.').at(-1) as keyof Row;
  return pageFrom(rows, limit, (row) => row[field]);
}
