import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDriver } from '../../test/databases';
import { createDatabase } from '../db/database';
import { databaseCheck } from './health';

test('after a write has found the disk full, the instance is unwell until another fits', async () => {
  const db = createDatabase(await createTestDriver());
  onTestFinished(() => db.driver.close());
  const isWell = databaseCheck({ db, config: { dataDir: tmpdir() } });
  // Stands for the disk: while the trigger is there, no table can be made.
  await db.prepared(
    `create function no_room() returns event_trigger language plpgsql as $$ begin raise disk_full; end $$`,
    [],
  );
  await db.prepared(
    `create event trigger no_room on ddl_command_start when tag in ('CREATE TABLE AS') execute function no_room()`,
    [],
  );
  expect(await isWell()).toBe(true);

  await expect(db.prepared('create table more as select 1', [])).rejects.toMatchObject({ code: '53100' });
  expect([await isWell(), await isWell()]).toEqual([false, false]);
  await db.prepared('drop event trigger no_room', []);
  expect(await isWell()).toBe(true);
});
