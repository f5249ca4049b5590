import { MINUTE } from '@taxi/domain/common/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildWorld, jobIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { createTestDatabaseUrl } from '../../../test/databases';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';
import { openPostgres } from '../../db/postgres';

let right, wrong;
beforeAll(async () => {
  const url = await createTestDatabaseUrl();
  right = await startTestServer({ driver: openPostgres(url) });
  wrong = await startTestServer({ driver: openPostgres(url) });
});
afterAll(() => Promise.all([right.close(), wrong.close()]));

test.each([
  ['behind', -10 * MINUTE],
  ['ahead', 10 * MINUTE],
])("catching up misses no request when one instance's clock is %s", async (way, offset) => {
  const world = await buildWorld(right);
  wrong.clock.set(right.clock.now());
  wrong.clock.advance(offset);
  const onWrong = { ...world, operator: createClient(wrong.url, world.operator.token) };
  const [first, second] = way === 'behind' ? [world, onWrong] : [onWrong, world];

  const lastHeard = await jobIn(first, 'received');
  const witness = await subscribe(world.dispatcher);
  const missed = await jobIn(second, 'received');
  // Once it has gone out live, only catching up can bring it.
  await witness.receive('job', ({ job }) => job.id === missed.id);
  witness.socket.close();

  const socket = await subscribe(world.dispatcher, { since: lastHeard.updatedAt });
  expect((await socket.receive('job', ({ job }) => job.id === missed.id)).job.status).toBe('received');
  socket.socket.close();
});
