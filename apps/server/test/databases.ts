import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, openAsBlob, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PGlite } from '@electric-sql/pglite';
import { withConnection, type Driver } from '../src/db/driver';
import { driverFor } from '../src/db/embedded/connection';
import { startEngine } from '../src/db/embedded/engine';
import { migrate } from '../src/db/migrate';
import { migrations } from '../src/db/migrations';
import { openPostgres } from '../src/db/postgres';
import { createDatabase, runSql } from './postgres-cluster';

/** Set for the `postgres` test project. */
const clusterUrl = process.env.TEST_POSTGRES_URL;
export const testDatabaseKind: Driver['kind'] = clusterUrl ? 'postgres' : 'embedded';

const templateName = `template_${createHash('sha256').update(JSON.stringify(migrations)).digest('hex').slice(0, 16)}`;

/** A fresh, migrated database of the kind that this test project runs on. Close it when done. */
export async function createTestDriver(): Promise<Driver> {
  if (clusterUrl) return openPostgres(await createTestDatabaseUrl());
  const driver = await createEmptyEmbeddedDriver();
  await migrate(driver, migrations);
  return driver;
}

/** The same, with no tables yet. */
export async function createEmptyTestDriver(): Promise<Driver> {
  return clusterUrl ? openPostgres(await createDatabase(clusterUrl)) : createEmptyEmbeddedDriver();
}

/** Engines whose tests have ended. Emptying one takes a fraction of the time that starting one does. */
const spareEngines: PGlite[] = [];

async function createEmptyEmbeddedDriver(): Promise<Driver> {
  const engine = spareEngines.pop() ?? (await startInMemory());
  for (const statement of ['rollback', 'discard all', 'drop schema public cascade; create schema public'])
    await engine.exec(statement);
  engine.close = () => Promise.resolve(void spareEngines.push(engine));
  return driverFor(() => Promise.resolve(engine));
}

/** From a saved copy of a new database, which is quicker than making one. */
async function startInMemory(): Promise<PGlite> {
  const saved = fileURLToPath(new URL('../../../node_modules/.cache/empty-database.tar', import.meta.url));
  if (existsSync(saved)) return startEngine({ loadDataDir: await openAsBlob(saved) });

  const engine = await startEngine({});
  await engine.exec('checkpoint');
  const draft = `${saved}.${process.pid}`;
  mkdirSync(dirname(saved), { recursive: true });
  writeFileSync(draft, Buffer.from(await (await engine.dumpDataDir('none')).arrayBuffer()));
  renameSync(draft, saved);
  return engine;
}

/** A fresh, migrated PostgreSQL database, for tests that put several instances on one. */
export async function createTestDatabaseUrl(url = clusterUrl): Promise<string> {
  if (!url) throw new Error('This test needs the "postgres" project.');
  const cluster = openPostgres(url);
  try {
    return await withConnection(cluster, async (connection) => {
      await connection.query('set lock_timeout = 0; select pg_advisory_lock(1)');
      const existing = await connection.query('select from pg_database where datname = $1', [templateName]);
      if (!existing.rowCount) await createPostgresTemplate(url);
      return createDatabase(url, templateName);
    });
  } finally {
    await cluster.close();
  }
}

async function createPostgresTemplate(url: string) {
  const draftUrl = await createDatabase(url);
  const driver = openPostgres(draftUrl);
  await migrate(driver, migrations).finally(() => driver.close());
  await runSql(url, `alter database ${new URL(draftUrl).pathname.slice(1)} rename to ${templateName}`);
}
