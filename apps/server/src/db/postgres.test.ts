import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createTestDatabaseUrl } from '../../test/databases';
import { createDatabase, runSql } from '../../test/postgres-cluster';
import { startRelay } from '../../test/tcp-relay';
import { blockThread, eventually } from '../../test/waiting';
import { isUnavailable, withConnection, type Driver } from './driver';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { probe } from './postgres-probe';

describe('PostgreSQL', () => {
  let url: string;
  let relay: Awaited<ReturnType<typeof startRelay>>;
  let driver: Driver;
  const query = (sql: string) => withConnection(driver, (connection) => connection.query(sql));

  beforeEach(async () => {
    url = await createTestDatabaseUrl();
    relay = await startRelay(url);
    driver = openPostgres(relay.url, 2);
    await query('select 1');
  });
  afterEach(async () => {
    relay.close();
    await driver.close();
  });

  test.each(['cut', 'frozen'] as const)(
    'with the line %s, running and waiting work fails, then all recovers',
    async (state) => {
      relay.set(state);
      const outcomes = await Promise.all(
        Array.from({ length: 6 }, () => query('select 1').catch(isUnavailable)),
      );
      expect(outcomes).toEqual(Array(6).fill(true));
      relay.set('open');
      expect((await eventually(() => query('select 1 as one'))).rows).toEqual([{ one: 1 }]);
    },
  );

  test('a long statement is left to finish on a server that is slow to greet', async () => {
    relay.delayGreetings(2500);
    expect((await query('select pg_sleep(4)')).rowCount).toBe(1);
  });

  test('a server is not blamed for the time that this process was held up', async () => {
    const verdict = probe({ connectionString: relay.url }, () => 0);
    blockThread(2500);
    expect(await verdict).toBeUndefined();
  });

  test('a server that greets nobody new is there while it answers the others', async () => {
    relay.set('frozen');
    let bytesHeard = 0;
    expect(await probe({ connectionString: relay.url }, () => bytesHeard++)).toBeUndefined();
  });

  test('a connection that is ended while it is held fails only its own work', async () => {
    const connection = await driver.connect();
    const { rows } = await connection.query('select pg_backend_pid() as pid');
    await runSql(url, 'select pg_terminate_backend($1, 10000)', [rows[0].pid]);
    expect(await connection.query('select 1').catch(isUnavailable)).toBe(true);
    connection.release();
    expect((await query('select 1')).rowCount).toBe(1);
  });

  test('instances that start together migrate once', async () => {
    const emptyUrl = await createDatabase(url);
    const instances = Array.from({ length: 4 }, () => openPostgres(emptyUrl));
    const migrations = [{ name: 'once', sql: 'create table runs as select pg_sleep(0.1)::text' }];
    await Promise.all(
      instances.map((instance) => migrate(instance, migrations).finally(() => instance.close())),
    );
    expect(await runSql(emptyUrl, 'select count(*)::int from runs')).toEqual([{ count: 1 }]);
  });
});
