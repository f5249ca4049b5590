import { alertsApi } from '@taxi/domain/api/jobs';
import { MINUTE } from '@taxi/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';
import { buildWorld, jobIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { createTestDatabaseUrl } from '../../../test/databases';
import { createTestClock, startTestServer } from '../../../test/server';
import { openPostgres } from '../../db/postgres';

test('timers outlive their instance, and three others fire each once', async () => {
  const [url, clock] = [await createTestDatabaseUrl(), createTestClock()];
  const start = () => startTestServer({ driver: openPostgres(url), clock });
  const first = await start();
  const world = await buildWorld(first);
  await Promise.all(Array.from({ length: 20 }, () => jobIn(world, 'received')));
  // As if an instance had died between raising each alert and ending its timer.
  await first.context.db.prepared(
    `insert into tasks select gen_random_uuid(), kind, lane, payload, attempt, run_at, created_at from tasks`,
    [],
  );
  await first.close();

  const instances = await Promise.all([start(), start(), start()]);
  onTestFinished(() => Promise.all(instances.map((instance) => instance.close())));
  clock.advance(6 * MINUTE);
  await Promise.all(instances.map(({ context }) => context.tasks.settle()));

  async function remindersOf({ token }) {
    const { items } = await createClient(instances[0].url, token).call(alertsApi.list);
    return items.map(({ kind }) => kind).filter((kind) => kind !== 'new_job');
  }
  expect(await remindersOf(world.dispatcher)).toEqual(Array(20).fill('still_waiting'));
  expect(await remindersOf(world.operator)).toEqual(Array(20).fill('unanswered'));
});
