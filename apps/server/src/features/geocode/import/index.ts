import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../../db/database';
import { RECHECK_AFTER_MS } from '../live-index';
import { forEachEntry, importsAfter, listCredits } from '../queries';
import { AddressBook } from './address-book';
import { readInto } from './read-into';
import { saveImport } from './save-import';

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
  for (const { id } of earlier) await forEachEntry(db, id, (entry) => book.addStored(entry));

  const summaries: string[] = [];
  for (const path of paths) {
    onProgress(`Reading ${path}…`);
    summaries.push(await readInto(book, path, onProgress));
  }

  const hasNewCredit = !!credit && !(await listCredits(db)).includes(credit);
  if (book.hasChanges || hasNewCredit) {
    onProgress('Saving…');
    const revision = (earlier.at(-1)?.revision ?? 0) + 1;
    await saveImport(db, { revision, credit: credit ?? null, entries: book.changedEntries() });
    // After this long, no running server answers without asking for the new import first.
    await sleep(RECHECK_AFTER_MS);
  }
  return summaries.join('\n');
}
