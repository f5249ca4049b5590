import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { messageOf } from '../operator-error';
import { DatabaseUnavailable } from './driver';

/** Patience is counted in beats, so that time for which this process was itself held up counts once. */
const BEAT_MS = 500;
/** The other machine's kernel accepts a connection at once, however busy PostgreSQL is. */
const BEATS_TO_ACCEPT = 4;
/** The greeting takes a new process, which an overloaded machine is slow to start. */
const BEATS_TO_GREET = 12;

export const socketOf = (client: pg.Client) =>
  client.connection.stream as Duplex & Pick<Socket, 'connecting' | 'bytesRead'>;

export const unavailable = (cause: unknown) =>
  new DatabaseUnavailable(`PostgreSQL cannot be used: ${messageOf(cause)}.`, { cause });

/**
 * Asks on a new connection whether the server is there, and gives the reason if it is not.
 * `bytesHeard` counts what the other connections have received, which is as good as an answer.
 */
export async function probe(
  settings: pg.ClientConfig,
  bytesHeard: () => number,
): Promise<DatabaseUnavailable | undefined> {
  const client = new pg.Client({ ...settings, connectionTimeoutMillis: 0 }).on('error', () => undefined);
  const done = new AbortController();

  async function loseHope() {
    const heardAtFirst = bytesHeard();
    for (let beat = 0; beat < (socketOf(client).connecting ? BEATS_TO_ACCEPT : BEATS_TO_GREET); beat++) {
      await sleep(BEAT_MS, undefined, { signal: done.signal });
      if (bytesHeard() > heardAtFirst) return;
    }
    throw new Error('it does not answer');
  }

  try {
    await Promise.race([client.connect().then(() => client.end()), loseHope()]);
    return undefined;
  } catch (error) {
    // Even a refusal, such as "too many connections", shows that the server is running.
    return error instanceof pg.DatabaseError ? undefined : unavailable(error);
  } finally {
    done.abort();
    socketOf(client).destroy();
  }
}
