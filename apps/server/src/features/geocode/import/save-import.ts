import { entryId, type AddressEntry } from '@taxi/domain/addresses/entry';
import { type Database, violatedUnique } from '../../../db/database';
import { hasErrorCode, OperatorError } from '../../../operator-error';
import { newId } from '../../../runtime/secrets';

const BATCH_CHARACTERS = 500_000;
const FOREIGN_KEY_VIOLATION = '23503';

interface NewImport {
  /** One more than the revision that the entries were merged with. */
  revision: number;
  credit: string | null;
  entries: Iterable<AddressEntry>;
}

/**
 * Writes the rows in small statements that nobody reads yet, then makes them count in one short
 * transaction. One long transaction would hold the embedded database's only connection.
 */
export async function saveImport(db: Database, { revision, credit, entries }: NewImport): Promise<void> {
  const id = newId();
  await db.sql.insertInto('addressImports').values({ id, revision: null, credit }).execute();
  try {
    for (const batch of batchesOf(entries)) {
      await db.prepared(
        'insert into addresses (import_id, id, entry) select $1, key, value from json_each($2)',
        [id, batch],
      );
    }
    await db.transaction(async (tx) => {
      await tx.sql
        .updateTable('addressImports')
        .set({ revision })
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(overtaken);
      await tx.sql.deleteFrom('addressImports').where('revision', 'is', null).execute();
      await tx.prepared(
        `delete from addresses old using addresses new
         where new.import_id = $1 and old.import_id <> $1 and old.id = new.id`,
        [id],
      );
    });
  } catch (error) {
    // If this fails too, the next import sweeps the rows away.
    await db.sql
      .deleteFrom('addressImports')
      .where('id', '=', id)
      .where('revision', 'is', null)
      .execute()
      .catch(() => undefined);
    throw violatedUnique(error) || hasErrorCode(error, FOREIGN_KEY_VIOLATION) ? overtaken() : error;
  }
}

function overtaken(): OperatorError {
  return new OperatorError(
    'Nothing was imported, because another import finished meanwhile. Run this one again.',
  );
}

/** JSON objects of entries by id. */
function* batchesOf(entries: Iterable<AddressEntry>): Generator<string> {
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
