import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { jobsApi } from '@taxi/domain/api/jobs';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../test/client';
import { createEmptyTestDriver, createTestDriver } from '../../test/databases';
import { createTestClock, startTestServer } from '../../test/server';
import { temporaryFolder } from '../../test/temporary-folder';
import { withConnection, type Driver } from '../db/driver';
import { migrate } from '../db/migrate';
import { migrations } from '../db/migrations';
import { backUp } from './backup';
import { backUpForToday } from './daily';
import { verifyBackup } from './format';
import { restore } from './restore';

const fixtures = fileURLToPath(new URL('../../test/fixtures', import.meta.url));
const storedBackups = readdirSync(fixtures).filter((name) => name.endsWith('.backup'));

const query = async (driver: Driver, sql: string, values?: unknown[]) =>
  (await withConnection(driver, (connection) => connection.query(sql, values))).rows;

async function emptyDatabase() {
  const driver = await createEmptyTestDriver();
  onTestFinished(() => driver.close());
  return driver;
}

test.each(storedBackups)('the stored %s opens, with its people still signed in', async (name) => {
  const file = join(fixtures, name);
  const { madeAt, dispatcherToken, jobs } = JSON.parse(readFileSync(file.replace(/backup$/, 'json'), 'utf8'));
  const driver = await createEmptyTestDriver();
  await restore(driver, file, await verifyBackup(file), migrations);
  const clock = createTestClock();
  clock.set(madeAt);
  const server = await startTestServer({ driver, clock });
  onTestFinished(() => server.close());

  const dispatcher = createClient(server.url, dispatcherToken);
  for (const job of jobs) {
    const stored = server.context.db.sql
      .selectFrom('jobs')
      .select(['notes', 'needs'])
      .where('id', '=', job.id);
    expect(await stored.executeTakeFirst()).toEqual({ notes: job.notes, needs: job.needs });
    // A provider is not shown the details of a request that was cancelled before it accepted.
    const shown = job.status === 'cancelled' ? { ...job, notes: '', needs: [] } : job;
    expect(await dispatcher.call(jobsApi.get, { params: { id: job.id } })).toMatchObject(shown);
    expect((await dispatcher.call(jobsApi.list, { query: { q: job.caseRef } })).items).toMatchObject([
      { id: job.id },
    ]);
  }
});

test('any table comes back exactly, all or nothing, and then migrates on', async () => {
  const first = {
    name: 'first',
    sql: `create table things (
            id bigint generated always as identity primary key, next bigint references things,
            "odd ""name""" text, list text[], document jsonb, bytes bytea, at timestamptz, amount numeric, ratio float8,
            twice bigint generated always as (id * 2) stored
          )`,
  };
  const second = { name: 'second', sql: 'alter table things add column added int not null default 7' };
  const [source, target] = [await emptyDatabase(), await emptyDatabase()];
  const file = join(temporaryFolder(), 'things.backup');
  const texts = fc
    .sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 1500 })
    .map((text) => text.replaceAll('\0', ''));
  await migrate(source, [first]);
  await query(
    source,
    `insert into things ("odd ""name""", list, document, bytes, at, amount, ratio)
     select text, array[text, null], to_jsonb(text), convert_to(text, 'utf8'), clock_timestamp(), 1e30 + 0.01, random()
     from unnest($1::text[]) text`,
    [[...texts, null, '', 'NULL', '\\N', '\r\n\u2028']],
  );
  await query(source, 'update things set next = id % 1505 + 1');

  expect(await backUp(source, file)).toBe(1505);
  const header = await verifyBackup(file);
  const failing = { name: 'failing', sql: 'select 1 / 0' };
  await expect(restore(target, file, header, [first, failing])).rejects.toThrow(/division by zero/);
  expect(await query(target, "select from pg_tables where schemaname = 'public'")).toEqual([]);
  await restore(target, file, header, [first, second]);

  await migrate(source, [first, second]);
  const everything = 'select things::text from things order by id';
  expect(await query(target, everything)).toEqual(await query(source, everything));
  expect(await query(target, 'insert into things default values returning id')).toEqual([{ id: 1506 }]);
  await expect(query(target, 'update things set next = -1')).rejects.toMatchObject({ code: '23503' });
});

test('daily backups keep a week, and leave other files alone', async () => {
  const source = await createTestDriver();
  onTestFinished(() => source.close());
  const write = (file) => backUp(source, file);
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'mine.backup'), '');
  writeFileSync(join(folder, 'daily-2027-01-01.backup.7.partial'), '');
  for (let day = 1; day <= 9; day++) await backUpForToday(write, folder, new Date(Date.UTC(2027, 0, day)));
  expect(await backUpForToday(write, folder, new Date('2027-01-09T23:00Z'))).toBeUndefined();
  const lastWeek = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2027-01-0${day}.backup`);
  expect(readdirSync(folder).sort()).toEqual([...lastWeek, 'mine.backup']);
});

test('a file that is cut short, has a bit flipped or lacks a line is refused', async () => {
  const whole = readFileSync(join(fixtures, storedBackups[0]!));
  const lines = gunzipSync(whole)
    .toString()
    .split(/(?<=\n)/);
  // The first ten bytes are gzip's own header, which holds no data.
  const places = fc.sample(fc.integer({ min: 10, max: whole.length - 1 }), { seed: 1, numRuns: 60 });
  const damaged = [
    Buffer.alloc(0),
    Buffer.from('id,name\n'),
    ...places.map((place) => whole.subarray(0, place)),
    ...places.map((place) => whole.map((byte, index) => (index === place ? byte ^ 1 : byte))),
    ...lines.map((_, missing) => gzipSync(lines.toSpliced(missing, 1).join(''))),
  ];
  const file = join(temporaryFolder(), 'damaged');
  for (const content of damaged) {
    writeFileSync(file, content);
    await expect(verifyBackup(file)).rejects.toThrow(/is damaged/);
  }
});
