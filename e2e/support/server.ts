import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createDatabase } from '../../apps/server/test/postgres-cluster';
import { eventually, freePort } from '../../apps/server/test/waiting';

const MAIN = fileURLToPath(new URL('../../apps/server/dist/main.js', import.meta.url));

export interface RunningServer {
  url: string;
  /** Runs another command, such as `import-addresses`, with this server's settings. */
  run(...args: string[]): Promise<unknown>;
  stop(): Promise<void>;
}

/** The setting for a new PostgreSQL database. Where PostgreSQL is not installed, the embedded one serves. */
async function emptyDatabase() {
  const cluster = process.env.TEST_POSTGRES_URL;
  return cluster ? { DATABASE_URL: await createDatabase(cluster) } : undefined;
}

/** The built server in a process of its own, on an empty database, serving the web app as last built. */
export async function startServer(
  command: 'serve' | 'demo',
  env: Record<string, string> = {},
): Promise<RunningServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const folder = await mkdtemp(join(tmpdir(), 'taxi-e2e-'));
  // Only these settings: a developer's own DATABASE_URL or SMTP_URL must never be reached by a test.
  const settings = {
    PORT: String(port),
    DATA_DIR: join(folder, 'data'),
    MAP_STYLE_URL: 'none',
    LOG_LEVEL: 'error',
    ...(await emptyDatabase()),
    ...env,
  };
  const child = spawn(process.execPath, [MAIN, command], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: settings,
  });
  const exited = once(child, 'exit');

  await eventually(async () => {
    if (child.exitCode === null && !(await fetch(`${url}/health`)).ok)
      throw new Error('The server is not ready.');
  }, 180_000);
  if (child.exitCode !== null)
    throw new Error(`The server ended with code ${child.exitCode} before it was ready.`);

  return {
    url,
    run: (...args) => promisify(execFile)(process.execPath, [MAIN, ...args], { env: settings }),
    async stop() {
      child.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** Settings for a server whose clock stands still at that instant. */
export const clockAt = (instant: string) => ({
  NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${Date.parse(instant)}`,
});
