import type { Database } from '../../../db/database';
import { forEachEntry, importsAfter, listCredits } from '../queries';
import { AddressBook } from './address-book';
import { readInto } from './read-into';
import { batchesOf, saveImports } from './save-import';

/**
 * Loads address files into the address table, all of them or none, and gives a summary to print.
 * `credit` names their publisher in the app's Settings.
 */
export async function importAddresses(
  db: Database,
  paths: readonly string[],
  onProgress: (line: string) => void,
  credit?: string,
): Promise<string> {
  const book = new AddressBook();
  const earlier = await importsAfter(db, 0);
  for (const { id, extract } of earlier)
    if (extract === null) await forEachEntry(db, id, (entry) => book.addStored(entry));

  const summaries: string[] = [];
  for (const path of paths) {
    onProgress(`Reading ${path}…`);
    summaries.push(await readInto(book, path, onProgress));
  }

  const hasNewCredit = !!credit && !(await listCredits(db)).includes(credit);
  if (book.hasChanges || hasNewCredit) {
    onProgress('Saving…');
    await saveImports(db, {
      after: earlier.at(-1)?.revision ?? 0,
      imports: [{ credit: credit ?? null, extract: null, batches: () => batchesOf(book.changedEntries()) }],
    });
  }
  return summaries.join('\n');
}
