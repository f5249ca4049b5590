import type { Statement } from '@taxi/domain/billing/statement';
import { afterAll, beforeEach } from 'vitest';
import { buildWorld, type World } from './builders';
import { startTestServer } from './server';

export const JANUARY = '2027-01';
export const FEBRUARY = '2027-02';
export const MARCH = '2027-03';

/** A server for one test file. Each test starts with new companies, on the last morning of January. */
export async function startAtEndOfJanuary(onNewWorld: (world: World) => void) {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(async () => {
    server.clock.set('2027-01-31T10:00:00Z');
    onNewWorld(await buildWorld(server));
  });
  return server;
}

export const brief = ({ lines }: Statement) => lines.map(({ kind, fareEur }) => `${kind} ${fareEur}`);
