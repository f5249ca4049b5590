import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Executor } from '../db/database';

const CHANNEL = 'taxi_dispatch';
const HEARTBEAT_MS = 1000;
/** How long after its last heartbeat an instance may go on trusting what it has cached. */
export const LEASE_MS = 3000;
const DEAD_AFTER_MS = 10_000;
const RECONNECT_MS = 200;
/** NOTIFY carries under 8000 bytes. */
const CHUNK_LENGTH = 7900;

const COUNT_PEERS = `select count(*) as peers from pg_stat_activity where datname = current_database()
  and application_name = current_setting('application_name') and pid <> pg_backend_pid()`;

export interface PeerLink {
  readonly isConnected: boolean;
  readonly hasLease: boolean;
  /** How many other instances listen right now. */
  countPeers: () => Promise<number>;
  close(): Promise<void>;
}

/** Notifications of one statement arrive together and in order, so a long text can go in pieces. */
export async function sendToPeers(executor: Executor, text: string): Promise<void> {
  const encoded = Buffer.from(text).toString('base64');
  const count = Math.ceil(encoded.length / CHUNK_LENGTH);
  const chunks = Array.from(
    { length: count },
    (_, index) => `${count - index - 1} ${encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)}`,
  );
  await executor.prepared(`select count(pg_notify('${CHANNEL}', chunk)) from unnest($1::text[]) chunk`, [
    chunks,
  ]);
}

interface Listeners {
  onText(text: string): void;
  /** Whatever was sent while there was no connection has been missed. */
  onConnect(): void;
  onPeers(count: number): void;
}

/** The LISTEN connection, kept alive. Resolves after the first attempt to connect. */
export async function openPeerLink(
  newClient: () => pg.Client,
  log: FastifyBaseLogger,
  listeners: Listeners,
): Promise<PeerLink> {
  const closing = new AbortController();
  let client: pg.Client | undefined;
  let leaseEnd = 0;

  async function countPeers(): Promise<number> {
    const listening = client;
    if (!listening) throw new Error('The LISTEN connection is down.');
    const askedAt = performance.now();
    const watchdog = setTimeout(() => listening.connection.stream.destroy(), DEAD_AFTER_MS);
    const { rows } = await listening
      .query<{ peers: number }>(COUNT_PEERS)
      .finally(() => clearTimeout(watchdog));
    leaseEnd = askedAt + LEASE_MS;
    const peers = rows[0]?.peers ?? 0;
    listeners.onPeers(peers);
    return peers;
  }

  // A client takes one query at a time.
  let lastCount: Promise<unknown> = Promise.resolve();
  const queueCount = () => (lastCount = lastCount.then(countPeers, countPeers));

  async function listen(onReady: () => void): Promise<void> {
    const lost = new AbortController();
    const next = newClient();
    const drop = () => {
      if (client === next) client = undefined;
      lost.abort();
    };
    const stop = () => lost.abort();
    let pieces = '';
    next.on('error', drop).on('end', drop);
    next.on('notification', ({ payload = '' }) => {
      const [remaining, chunk = ''] = payload.split(' ');
      pieces += chunk;
      if (remaining !== '0') return;
      const text = Buffer.from(pieces, 'base64').toString();
      pieces = '';
      listeners.onText(text);
    });
    closing.signal.addEventListener('abort', stop);
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
      client = next;
      listeners.onConnect();
      for (;;) {
        await queueCount();
        onReady();
        await sleep(HEARTBEAT_MS, undefined, { signal: lost.signal });
      }
    } catch {
      if (!closing.signal.aborted && leaseEnd > 0) log.warn('lost the LISTEN connection; reconnecting');
    } finally {
      drop();
      leaseEnd = 0;
      closing.signal.removeEventListener('abort', stop);
      void next.end();
      onReady();
    }
  }

  let stopped = Promise.resolve();
  await new Promise<void>((onReady) => {
    stopped = (async () => {
      while (!closing.signal.aborted) {
        await listen(onReady);
        await sleep(RECONNECT_MS * (1 + Math.random()), undefined, { signal: closing.signal }).catch(
          () => undefined,
        );
      }
    })();
  });

  return {
    get isConnected() {
      return client !== undefined;
    },
    get hasLease() {
      return client !== undefined && performance.now() < leaseEnd;
    },
    countPeers: queueCount,
    close() {
      closing.abort();
      return stopped;
    },
  };
}
