import { setImmediate } from 'node:timers/promises';
import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { inSlices } from '@taxi/domain/addresses/in-slices';
import type { Executor } from '../../db/database';
import type { AddressImport } from './tables';

const ROWS_PER_READ = 1000;

/** The complete imports that came after a revision, oldest first. */
export function importsAfter({ sql }: Executor, revision: number): Promise<AddressImport[]> {
  return sql
    .selectFrom('addressImports')
    .select(['id', 'revision'])
    .where('revision', '>', revision)
    .orderBy('revision')
    .$narrowType<{ revision: number }>()
    .execute();
}

/** Reads a little at a time, so that neither the database nor the event loop is held for long. */
export async function forEachEntry(
  { sql }: Executor,
  importId: string,
  visit: (entry: AddressEntry, id: string) => void,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; entry: AddressEntry }[] = await sql
      .selectFrom('addresses')
      .select(['id', 'entry'])
      .where('importId', '=', importId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    await inSlices(rows, ({ entry, id }) => visit(entry, id), setImmediate);
    after = rows[ROWS_PER_READ - 1]?.id;
  }
}

export async function listCredits({ sql }: Executor): Promise<string[]> {
  const rows = await sql
    .selectFrom('addressImports')
    .select('credit')
    .distinct()
    .where('revision', 'is not', null)
    .orderBy('credit')
    .execute();
  return rows.flatMap(({ credit }) => credit ?? []);
}
