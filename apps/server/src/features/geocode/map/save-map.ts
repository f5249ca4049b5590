import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Database } from '../../../db/database';
import { saveImports } from '../import/save-import';
import { importsAfter } from '../queries';

export const MAP_CREDIT = '© OpenStreetMap contributors, ODbL';

/** Extracts that have been read, each into a file with a batch of rows on each line. */
export interface PreparedMap {
  extracts: { name: string; file: string }[];
  /** The names of the extracts imported earlier that these take the place of. */
  replaces: string[] | 'all';
}

export async function saveMap(db: Database, { extracts, replaces }: PreparedMap): Promise<void> {
  const earlier = await importsAfter(db, 0);
  await saveImports(db, {
    after: earlier.at(-1)?.revision ?? 0,
    imports: extracts.map(({ name, file }) => ({
      extract: name,
      credit: MAP_CREDIT,
      batches: () => createInterface({ input: createReadStream(file) }),
    })),
    replaces: earlier
      .filter(({ extract }) => extract !== null && (replaces === 'all' || replaces.includes(extract)))
      .map(({ id }) => id),
  });
}
