import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDriver } from '../../test/databases';
import { isUnavailable, withConnection, withTransaction, type Driver } from './driver';
import { migrate } from './migrate';
import { migrations } from './migrations';

let driver: Driver;
const query = async (sql: string, values?: unknown[]) =>
  (await withConnection(driver, (connection) => connection.query(sql, values))).rows;

beforeAll(async () => {
  driver = await createTestDriver();
});
afterAll(() => driver.close());

test.each(['Europe/Madrid', 'UTC'])('times come back as they went in, in a session in %s', async (zone) => {
  const dates = fc.date({ min: new Date('1969-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });
  const times = fc.sample(dates, { seed: 1, numRuns: 500 }).map((date) => date.toISOString());
  times.push('2027-03-28T01:00:00.000Z', '2027-03-28T01:00:00.500Z', '2027-03-28T01:00:00.050Z');
  await query(`set time zone '${zone}'`);
  const rows = await query('select unnest($1::timestamptz[]) as time', [times]);
  expect(rows.map((row) => row.time)).toEqual(times);
});

test('dates stay text, and amounts and counts are numbers', async () => {
  expect(await query("select date '2027-01-31' as day, 45.50::numeric as fare, count(*)")).toEqual([
    { day: '2027-01-31', fare: 45.5, count: 1 },
  ]);
});

test('a wrong query is not mistaken for an outage', async () => {
  expect(await query('select 1 / 0').catch(isUnavailable)).toBe(false);
});

test('a refused transaction leaves its session for the next caller, and nothing else', async () => {
  const [before] = await query('select pg_backend_pid()');
  const refused = withTransaction(driver, async (connection) => {
    await connection.query('create table refused ()');
    throw new Error('Refused');
  });
  await expect(refused).rejects.toThrow('Refused');
  expect(await query("select pg_backend_pid(), to_regclass('refused')")).toEqual([
    { ...before, to_regclass: null },
  ]);
});

test('a transaction that swallowed an error is not reported as committed', async () => {
  const careless = withTransaction(driver, (connection) =>
    connection.query('select 1 / 0').catch(() => 'ignored'),
  );
  await expect(careless).rejects.toThrow(/rolled back/);
});

test('a failed migration leaves nothing behind', async () => {
  const more = [
    { name: 'good', sql: 'create table half_done ()' },
    { name: 'bad', sql: 'select no_such_column' },
  ];
  await expect(migrate(driver, [...migrations, ...more])).rejects.toThrow(/no_such_column/);
  expect(await query("select to_regclass('half_done') as found")).toEqual([{ found: null }]);
});

test('a server refuses a database newer than itself', async () => {
  await expect(migrate(driver, migrations.slice(0, -1))).rejects.toThrow(/^The database is newer/);
});
