import pg from 'pg';
import { type DatabaseUnavailable, SESSION_SETTINGS, type Driver } from './driver';
import { LOCK_TIMEOUT_MS } from './lock-waits';
import { probe, socketOf, unavailable } from './postgres-probe';
import { typeParsers } from './type-parsers';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_WAIT_MS = 10_000;
const WATCH_INTERVAL_MS = 500;

/** `pg` lets a parameter of the address replace a setting of ours, so ours go into the address. */
function withSessionSettings(url: string, applicationName?: string): string {
  const [base, query] = url.split(/\?(.*)/);
  const parameters = new URLSearchParams(query);
  const ours = [...SESSION_SETTINGS, `lock_timeout=${LOCK_TIMEOUT_MS}`].map((setting) => `-c ${setting}`);
  parameters.set('options', [...parameters.getAll('options'), ...ours].join(' '));
  if (applicationName) parameters.set('application_name', applicationName);
  return `${base}?${parameters.toString()}`;
}

/**
 * A frozen or unreachable server never answers, and a time limit on statements would also end honest long ones.
 * So whenever work stalls, a separate connection asks whether the server is there. If not, the stalled work
 * fails, and so does new work, at once, until the server answers again.
 */
export function openPostgres(url: string, poolSize = DEFAULT_POOL_SIZE): Driver {
  const settings: pg.ClientConfig = {
    connectionString: withSessionSettings(url),
    application_name: 'taxi-dispatch',
    // An instance that freezes must not keep its locks.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    types: typeParsers,
  };
  const pool = new pg.Pool({ ...settings, max: poolSize, idleTimeoutMillis: 300_000 });
  const clients = new Set<pg.PoolClient>();
  // The failed query reports these errors; without listeners they would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => clients.add(client.on('error', ignore)));
  pool.on('remove', (client) => clients.delete(client));
  const bytesHeard = () => [...clients].reduce((sum, client) => sum + socketOf(client).bytesRead, 0);

  /** Callers that wait for a connection or hold one, with the round of the watch in which they began. */
  const users = new Set<{ since: number; fail: (error: Error) => void }>();
  let round = 0;
  let outage: DatabaseUnavailable | undefined;
  let probing = false;

  async function watch() {
    round += 1;
    const [oldest] = users;
    const stalled = oldest !== undefined && round - oldest.since >= 2;
    if (probing || !(stalled || outage)) return;
    probing = true;
    outage = await probe(settings, bytesHeard);
    probing = false;
    if (!outage) return;
    for (const user of users) user.fail(outage);
    for (const client of clients) socketOf(client).destroy();
  }
  const timer = setInterval(() => void watch(), WATCH_INTERVAL_MS).unref();

  return {
    kind: 'postgres',
    connect: () =>
      new Promise((resolve, reject) => {
        if (outage) throw outage;
        let abandoned = false;
        const fail = (error: Error) => {
          abandoned = true;
          users.delete(user);
          reject(error);
        };
        const user = { since: round, fail };
        users.add(user);
        pool.connect((error, client, giveBack) => {
          if (!client) return fail(unavailable(error));
          if (abandoned) return giveBack();
          resolve({
            query: client.query.bind(client),
            release(broken) {
              users.delete(user);
              giveBack(broken);
            },
          });
        });
      }),
    openListener: (own) =>
      new pg.Client({
        ...settings,
        ...own,
        connectionString: withSessionSettings(url, 'taxi-dispatch listener'),
      }),
    async close() {
      await pool.end();
      clearInterval(timer);
    },
  };
}

function ignore() {
  return undefined;
}
