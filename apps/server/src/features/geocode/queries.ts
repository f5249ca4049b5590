import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { inSlices } from '@taxi/domain/addresses/in-slices';
import type { Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { betweenRequests } from './pacer';
import type { AddressImport } from './tables';

const ROWS_PER_READ = 1000;

/** The complete imports that came after a revision, oldest first. */
export function importsAfter({ sql }: Executor, revision: number): Promise<AddressImport[]> {
  return sql
    .selectFrom('addressImports')
    .select(['id', 'revision', 'extract'])
    .where('revision', '>', revision)
    .orderBy('revision')
    .$narrowType<{ revision: number }>()
    .execute();
}

/** Reads a little at a time, so that neither the database nor the event loop is held for long. */
export async function forEachEntry(
  db: Executor,
  importId: string,
  visit: (entry: AddressEntry, id: string) => void,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    // Comparing the whole key keeps the planner on the index even with no statistics, as after an import.
    const page: Tables['addresses'][] = await db.prepared(
      `select import_id as "importId", id, entry from addresses
       where (import_id, id) > ($1, $2) order by import_id, id limit ${ROWS_PER_READ}`,
      [importId, after],
    );
    const rows = page.filter((row) => row.importId === importId);
    await inSlices(rows, ({ entry, id }) => visit(entry, id), betweenRequests);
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
