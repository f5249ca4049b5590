import { jobsApi } from '@taxi/domain/api/jobs';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, jobIn } from '../../test/builders';
import { createTestDatabaseUrl } from '../../test/databases';
import { startTestServer } from '../../test/server';
import { eventually } from '../../test/waiting';
import { createDatabase } from './database';
import { openPostgres } from './postgres';

test('a locked job holds up only those who change it, though they outnumber the connections', async () => {
  const url = await createTestDatabaseUrl();
  const server = await startTestServer({ driver: openPostgres(url, 2) });
  const frozen = new pg.Client(url);
  onTestFinished(() => frozen.end().then(() => server.close()));
  const world = await buildWorld(server);
  const [locked, free] = [await jobIn(world, 'assigned'), await jobIn(world, 'assigned')];
  await frozen.connect();
  await frozen.query('begin');
  await frozen.query('select from jobs where id = $1 for update', [locked.id]);

  const report = { params: { id: locked.id }, body: { toStatus: 'on_site' } };
  const heldUp = Promise.all([
    advance(world.driver, locked, 'en_route'),
    ...Array.from({ length: 4 }, () => world.driver.refusal(jobsApi.lateReport, report)),
  ]);
  await eventually(async () =>
    expect((await frozen.query('select from pg_locks where not granted')).rowCount).not.toBe(0),
  );
  expect(await advance(world.driver, free, 'en_route')).toMatchObject({ status: 'en_route' });

  await frozen.query('rollback');
  expect((await heldUp)[0]).toMatchObject({ status: 'en_route' });
});

test("the address's own options and name are kept, beside the settings that the server needs", async () => {
  const url = `${await createTestDatabaseUrl()}?application_name=x&options=-c%20work_mem%3D7MB`;
  const db = createDatabase(openPostgres(url));
  onTestFinished(() => db.driver.close());
  const names = ['application_name', 'work_mem', 'lock_timeout', 'TimeZone'];
  const rows = await db.prepared('select current_setting(unnest($1::text[])) as value', [names]);
  expect(rows.map(({ value }) => value)).toEqual(['x', '7MB', '50ms', 'UTC']);
});
