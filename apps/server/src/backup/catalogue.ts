import type { Connection } from '../db/driver';
import { MIGRATIONS_TABLE } from '../db/migrate';

export interface Table {
  name: string;
  /** Each stored column's SQL type, by name. Generated columns are left out. */
  columnTypes: Record<string, string>;
}

/** Read from the database itself, so that a new table can never be missing from backups. An unlogged one holds no records. */
export async function listTables(connection: Connection): Promise<Table[]> {
  const { rows } = await connection.query<Table>(
    `select relname as name,
            json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as "columnTypes"
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and not relispartition
       and relpersistence = 'p'
       and relname <> $1 and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`,
    [MIGRATIONS_TABLE],
  );
  return rows;
}

export async function listSequences(connection: Connection) {
  const { rows } = await connection.query<{ name: string; value: string }>(
    `select sequencename as name, last_value::text as value
     from pg_sequences where schemaname = current_schema() and last_value is not null`,
  );
  return rows;
}

/** The statements that remove each foreign key and that put it back. */
export async function listForeignKeys(connection: Connection) {
  const { rows } = await connection.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint
     where contype = 'f' and connamespace = current_schema()::regnamespace and conparentid = 0`,
  );
  return rows;
}

/** The same for each index that is not a constraint's own. */
export async function listIndexes(connection: Connection) {
  const { rows } = await connection.query<{ drop: string; add: string }>(
    `select format('drop index %s', indexrelid::regclass) as drop, pg_get_indexdef(indexrelid) as add
     from pg_index join pg_class on pg_class.oid = indexrelid
     where relnamespace = current_schema()::regnamespace
       and not exists (select from pg_constraint where conindid = indexrelid)`,
  );
  return rows;
}
