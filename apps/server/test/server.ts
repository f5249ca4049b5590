import { fileURLToPath } from 'node:url';
import { toInstant } from '@taxi/domain/common/time';
import pino from 'pino';
import { buildApp } from '../src/app';
import { readConfig } from '../src/config';
import type { Context } from '../src/context';
import type { Driver } from '../src/db/driver';
import { createClient } from './client';
import { createTestDriver } from './databases';
import { startMailbox } from './mailbox';

/** A map that the developer has imported must not change what the tests see. */
const NO_ROADS = fileURLToPath(new URL('no-roads', import.meta.url));

export type TestClock = ReturnType<typeof createTestClock>;

/** Runs like a real clock, and can be moved. */
export function createTestClock() {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    advance: (ms: number) => void (offset += ms),
    set: (at: string) => void (offset = Date.parse(at) - Date.now()),
  };
}

interface Options {
  env?: Record<string, string>;
  /** For several instances on one database. The server closes it. */
  driver?: Driver;
  clock?: TestClock;
  beforeListening?: (context: Context) => unknown;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real app on a fresh database, listening on loopback and mailing over SMTP. */
export async function startTestServer({
  env,
  clock = createTestClock(),
  beforeListening,
  ...options
}: Options = {}) {
  const [mailbox, driver] = await Promise.all([startMailbox(), options.driver ?? createTestDriver()]);
  const config = readConfig({
    SMTP_URL: mailbox.url,
    RATE_LIMIT: '0',
    MAP_STYLE_URL: 'none',
    ROADS_DIR: NO_ROADS,
    ...env,
  });
  const app = await buildApp({ config, driver, clock, logger: pino({ level: env?.LOG_LEVEL ?? 'error' }) });
  await beforeListening?.(app.context);
  const url = await app.http.listen({ host: '127.0.0.1', port: Number(env?.PORT ?? 0) });

  return {
    url,
    mailbox,
    clock,
    context: app.context,
    stranger: createClient(url),
    /** Moves the clock and runs what comes due. Running tasks end first, since the jump would end their leases. */
    async passTime(ms: number) {
      await app.context.tasks.settle();
      clock.advance(ms);
      await app.context.tasks.settle();
    },
    async close() {
      app.http.server.closeAllConnections();
      await app.close();
      await Promise.all([mailbox.close(), driver.close()]);
    },
  };
}
