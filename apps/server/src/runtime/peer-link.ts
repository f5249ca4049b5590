import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Executor } from '../db/database';

const CHANNEL = 'taxi_dispatch';
const LEASE_MS = 3000;
const RENEW_MS = 500;
const RECONNECT_MS = 200;
/** NOTIFY carries under 8000 bytes. */
const CHUNK_LENGTH = 7900;

const OTHER_LEASES = `select instance, ceil(date_part('epoch', ends_at - clock_timestamp()) * 1000) as "leftMs"
  from instance_leases where instance <> $1 and ends_at > clock_timestamp()`;
const RENEW = `with renewed as (
    insert into instance_leases values ($1, now() + interval '${LEASE_MS} ms')
    on conflict (instance) do update set ends_at = excluded.ends_at
  ) ${OTHER_LEASES}`;

export const otherLeases = (executor: Executor, instance: string) =>
  executor.prepared<{ instance: string; leftMs: number }>(OTHER_LEASES, [instance]);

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

function onWholeText(client: pg.Client, listener: (text: string) => void) {
  let pieces = '';
  client.on('notification', ({ payload = '' }) => {
    const [remaining, chunk = ''] = payload.split(' ');
    pieces += chunk;
    if (remaining !== '0') return;
    const text = Buffer.from(pieces, 'base64').toString();
    pieces = '';
    listener(text);
  });
}

interface Listeners {
  onText: (text: string) => void;
  /** The instance has a lease again after a time without one, in which it may have missed messages. */
  onNewLease: () => void;
  onPeers: (count: number) => void;
}

/**
 * The LISTEN connection, and the lease that is renewed over it. PostgreSQL delivers earlier notifications before
 * it answers a query, so an instance cannot renew its lease without having heard them.
 * Resolves after the first attempt to connect.
 */
export async function openPeerLink(
  instance: string,
  newClient: (settings: pg.ClientConfig) => pg.Client,
  log: FastifyBaseLogger,
  listeners: Listeners,
) {
  const closing = new AbortController();
  const pause = (ms: number) => sleep(ms, undefined, { signal: closing.signal }).catch(() => undefined);
  const isOpen = () => !closing.signal.aborted;
  let leaseEnd = 0;
  const hasLease = () => performance.now() < leaseEnd;

  async function renew(client: pg.Client) {
    // Counted from the asking, so that it ends here no later than in the table.
    const askedAt = performance.now();
    const { rows } = await client.query(RENEW, [instance]);
    const hadLease = hasLease();
    leaseEnd = askedAt + LEASE_MS;
    listeners.onPeers(rows.length);
    if (!hadLease) listeners.onNewLease();
  }

  async function listen(onTried: () => void) {
    const client = newClient({ query_timeout: LEASE_MS }).on('error', () => (leaseEnd = 0));
    onWholeText(client, listeners.onText);
    let wasListening = false;
    try {
      await client.connect();
      await client.query(
        `delete from instance_leases where ends_at < now() - interval '1 day'; listen ${CHANNEL}`,
      );
      wasListening = true;
      while (isOpen()) {
        await renew(client);
        onTried();
        await pause(RENEW_MS);
      }
      leaseEnd = 0;
      await client.query('delete from instance_leases where instance = $1', [instance]);
    } catch {
      if (wasListening && isOpen()) log.warn('lost the LISTEN connection; reconnecting');
    } finally {
      leaseEnd = 0;
      void client.end();
      onTried();
    }
  }

  let stopped = Promise.resolve();
  await new Promise<void>((onTried) => {
    stopped = (async () => {
      while (isOpen()) {
        await listen(onTried);
        await pause(RECONNECT_MS * (1 + Math.random()));
      }
    })();
  });

  return {
    hasLease,
    close() {
      closing.abort();
      return stopped;
    },
  };
}

/** Stands for every lease when the table cannot be read. */
export const outlastLeases = () => sleep(LEASE_MS);
