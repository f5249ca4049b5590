import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { entryId, type AddressEntry } from '@taxi/domain/addresses/entry';
import { type Database, type Transaction, violatedUnique } from '../../../db/database';
import { hasErrorCode, OperatorError } from '../../../operator-error';
import { newId } from '../../../runtime/secrets';
import { RECHECK_AFTER_MS } from '../live-index';
import { importsAfter } from '../queries';

const BATCH_CHARACTERS = 200_000;
const ROWS_PER_DELETE = 2000;
const FOREIGN_KEY_VIOLATION = '23503';

interface NewImport {
  credit: string | null;
  /** The name of a map extract, or null for address files. */
  extract: string | null;
  batches: () => Iterable<string> | AsyncIterable<string>;
}

interface Saving {
  /** The latest revision when the work began. */
  after: number;
  imports: NewImport[];
  /** The ids of the imports that go when these come. */
  replaces?: string[];
}

/**
 * Writes the rows in small statements that nobody reads yet, then makes them count in one short
 * transaction. One long transaction would hold the embedded database's only connection.
 */
export async function saveImports(db: Database, { after, imports, replaces = [] }: Saving): Promise<void> {
  const pending = imports.map((each) => ({ ...each, id: newId() }));
  let leftovers: string[];
  try {
    for (const { id, credit, extract, batches } of pending) {
      await db.sql.insertInto('addressImports').values({ id, revision: null, credit, extract }).execute();
      for await (const batch of batches()) {
        await db.prepared(
          'insert into addresses (import_id, id, entry) select $1, key, value from json_each($2)',
          [id, batch],
        );
        await setImmediate();
      }
    }
    leftovers = await db.transaction(async (tx) => {
      if ((await importsAfter(tx, after)).length > 0) throw overtaken();
      for (const [index, each] of pending.entries()) await complete(tx, each, after + 1 + index);
      const ended = await tx.prepared<{ id: string }>(
        'update address_imports set revision = null where revision is null or id = any($1) returning id',
        [replaces],
      );
      return ended.map(({ id }) => id);
    });
  } catch (error) {
    // If this fails too, the next import sweeps the rows away.
    for (const { id } of pending) await sweep(db, id).catch(() => undefined);
    throw violatedUnique(error) || hasErrorCode(error, FOREIGN_KEY_VIOLATION) ? overtaken() : error;
  }
  for (const id of leftovers) await sweep(db, id).catch(() => undefined);
  // After this long, no running server answers without asking for the new import first.
  await sleep(RECHECK_AFTER_MS);
}

async function complete(tx: Transaction, { id, extract }: NewImport & { id: string }, revision: number) {
  await tx.sql
    .updateTable('addressImports')
    .set({ revision })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(overtaken);
  // The entries of address files were merged with the stored ones, which they now stand for.
  if (extract !== null) return;
  await tx.prepared(
    `delete from addresses old using addresses new
     where new.import_id = $1 and old.id = new.id and old.import_id = any(array(
       select id from address_imports where id <> $1 and extract is null))`,
    [id],
  );
}

/** Deletes an import that does not count, a few rows at a time. */
async function sweep(db: Database, importId: string): Promise<void> {
  const unfinished = db.sql.selectFrom('addressImports').select('id').where('revision', 'is', null);
  if (!(await unfinished.where('id', '=', importId).executeTakeFirst())) return;
  for (let after = ''; ;) {
    await setImmediate();
    const [end] = await db.prepared<{ importId: string; id: string }>(
      `select import_id as "importId", id from addresses
       where (import_id, id) > ($1, $2) order by import_id, id offset ${ROWS_PER_DELETE} limit 1`,
      [importId, after],
    );
    if (end?.importId !== importId) break;
    await db.prepared('delete from addresses where import_id = $1 and id between $2 and $3', [
      importId,
      after,
      end.id,
    ]);
    after = end.id;
  }
  await db.sql.deleteFrom('addressImports').where('id', '=', importId).execute();
}

function overtaken(): OperatorError {
  return new OperatorError(
    'Nothing was imported, because another import finished meanwhile. Run this one again.',
  );
}

/** JSON objects of entries by id. */
export function* batchesOf(entries: Iterable<AddressEntry>): Generator<string> {
  let members: string[] = [];
  let characters = 0;
  for (const entry of entries) {
    const member = `${JSON.stringify(entryId(entry))}:${JSON.stringify(entry)}`;
    members.push(member);
    characters += member.length;
    if (characters < BATCH_CHARACTERS) continue;
    yield `{${members.join()}}`;
    [members, characters] = [[], 0];
  }
  if (members.length > 0) yield `{${members.join()}}`;
}
