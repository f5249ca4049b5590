import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../../test/temporary-folder';
import { eventually } from '../../../test/waiting';
import { DatabaseUnavailable, isUnavailable, withConnection, type Driver } from '../driver';
import { databaseFolder, openEmbedded } from '.';
import { copyLiveFolder } from './live-copy';
import { Turns } from './turns';
import { runUpkeep } from './upkeep';

describe('the embedded database', () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'taxi-test-'));
  let driver: Driver;
  const query = async (sql: string) =>
    (await withConnection(driver, (connection) => connection.query(sql))).rows;

  beforeAll(async () => {
    // What a first start leaves behind when it is killed half-way.
    fs.mkdirSync(`${databaseFolder(dataDir)}.new`);
    fs.writeFileSync(`${databaseFolder(dataDir)}.new/PG_VERSION`, '18');
    driver = await openEmbedded(dataDir);
    await query('create table notes (body text)');
  });
  afterAll(async () => {
    await driver.close();
    fs.rmSync(dataDir, { recursive: true });
  });

  test('flushes every commit to the disk, and no read', async () => {
    await query("insert into notes values ('first')");
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (let commit = 0; commit < 10; commit++) await query("insert into notes values ('durable')");
    await query('select * from notes');
    expect(fsync).toHaveBeenCalledTimes(10);
    fsync.mockRestore();
  });

  test('refuses a second user of its folder', async () => {
    await expect(openEmbedded(dataDir)).rejects.toThrow(/^Another taxi-dispatch is using/);
  });

  test('passes on no open transaction to the next caller', async () => {
    const connection = await driver.connect();
    await connection.query("begin; insert into notes values ('abandoned')");
    connection.release();
    expect(await query("select from notes where body = 'abandoned'")).toEqual([]);
  });

  test('reuses the space of old rows', async () => {
    await query("create table churn as select n, repeat('x', 200) as body from generate_series(1, 2000) n");
    const sizes = [];
    for (let round = 0; round < 8; round++) {
      await query('update churn set n = n + 1');
      await runUpkeep(driver);
      sizes.push((await query("select pg_relation_size('churn') as bytes"))[0].bytes);
    }
    expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.1);
  });

  test('is copied as it was at one moment, while it goes on being written', async () => {
    await query('create table accounts as select n as id, 0 as balance from generate_series(1, 50000) n');
    await query('create index on accounts (id); create table transfers (n int)');
    const copy = temporaryFolder();
    let [transfers, isCopied] = [0, false];
    const copying = copyLiveFolder(driver, databaseFolder(dataDir), databaseFolder(copy)).finally(
      () => (isCopied = true),
    );
    while (!isCopied) {
      transfers += 1;
      await query(`update accounts set balance = balance - 1 where id = ${transfers};
        update accounts set balance = balance + 1 where id = ${50001 - transfers};
        insert into transfers values (${transfers})`);
    }
    await copying;

    const copied = await openEmbedded(copy);
    const { rows } = await withConnection(copied, (connection) =>
      connection.query(`select sum(balance) as sum, count(*) filter (where balance > 0) as paid,
        (select count(*) from transfers) as transfers, current_setting('full_page_writes') as mends from accounts`),
    ).finally(() => copied.close());
    expect(rows[0].transfers).toBeGreaterThan(0);
    expect(rows).toEqual([{ sum: 0, paid: rows[0].transfers, transfers: rows[0].transfers, mends: 'on' }]);
  });

  test('says in words that it ran out of space under a held cursor, and works again once there is room', async () => {
    const failure = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    const write = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw failure;
    });
    const error = await query('declare big cursor with hold for select generate_series(1, 1000000)').catch(
      (thrown) => thrown,
    );
    await query("insert into notes values ('no room')").catch(() => undefined);
    write.mockRestore();
    expect([isUnavailable(error), error.message]).toEqual([
      true,
      expect.stringMatching(/[a-z]+ [a-z]+ [a-z]+/),
    ]);
    expect(await eventually(() => query('select 1 as one'))).toEqual([{ one: 1 }]);
  });

  test('acknowledges nothing that the disk did not take, and restarts by itself', async () => {
    const failure = Object.assign(new Error('input/output error'), { code: 'EIO' });
    const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
      throw failure;
    });
    await expect(query("insert into notes values ('unsure')")).rejects.toThrow(DatabaseUnavailable);
    fsync.mockRestore();
    expect(await eventually(() => query("select count(*) from notes where body = 'durable'"))).toEqual([
      { count: 10 },
    ]);
  });

  test("refuses a folder in another PostgreSQL version's format", async () => {
    const other = temporaryFolder();
    fs.mkdirSync(databaseFolder(other));
    fs.writeFileSync(join(databaseFolder(other), 'PG_VERSION'), '17\n');
    await expect(openEmbedded(other)).rejects.toThrow(/PostgreSQL 17's format.*"backup".*"restore"/);
  });
});

test('a wait for the one connection ends with an explanation, and the queue goes on', async () => {
  const turns = new Turns(20);
  await turns.take();
  await expect(turns.take()).rejects.toThrow(/stayed busy/);
  turns.pass();
  await expect(turns.take()).resolves.toBeUndefined();
});
