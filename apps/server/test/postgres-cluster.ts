import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres } from '../../../scripts/find-programs.mjs';
import { eventually, freePort } from './waiting';

export type PostgresCluster = Awaited<ReturnType<typeof startPostgres>>;

export async function runSql<Row extends pg.QueryResultRow>(url: string, sql: string, values?: unknown[]) {
  const client = new pg.Client(url).on('error', () => undefined);
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes a database beside the one at `url`, and gives its address. */
export async function createDatabase(url: string, template = 'template0'): Promise<string> {
  const name = `taxi_${randomUUID().replaceAll('-', '')}`;
  await runSql(url, `create database ${name} template ${template}`);
  return new URL(`/${name}`, url).href;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away cluster on loopback. It is durable unless `settings` say otherwise. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const binDir = findPostgres();
  if (!binDir) throw new Error('PostgreSQL 15 or newer is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'taxi-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const passwordless = ['--username=postgres', '--auth=trust'];
  await promisify(execFile)(
    join(binDir, 'initdb'),
    ['-D', 'data', ...passwordless, '--encoding=UTF8', '--locale=C', '--no-sync'],
    options,
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const allSettings = { listen_addresses: '127.0.0.1', port, unix_socket_directories: '', ...settings };
  const flags = Object.entries(allSettings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  let server: ChildProcess;
  const isRunning = () => server.exitCode === null && server.signalCode === null;

  async function start() {
    server = spawn(join(binDir!, 'postgres'), ['-D', 'data', ...flags], { ...options, stdio: 'ignore' });
    await eventually(() => runSql(url, 'select 1'));
  }

  /** SIGQUIT ends every process with no checkpoint, so the next start runs crash recovery. */
  async function crash() {
    if (!isRunning()) return;
    const exited = once(server, 'exit');
    server.kill('SIGQUIT');
    await exited;
  }

  await start();
  return {
    url,
    binDir,
    start,
    crash,
    createDatabase: () => createDatabase(url),
    async stop() {
      await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
