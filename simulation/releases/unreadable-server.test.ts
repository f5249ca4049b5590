import { randomUUID } from 'node:crypto';
import { jobsApi } from '@taxi/domain/api/jobs';
import { APP_GENERATION_HEADER, OLDEST_APP_SERVED } from '@taxi/domain/api/system';
import { HOUR } from '@taxi/domain/common/time';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { type ClientDependencies, createApiClient } from '@taxi/client/http/client';
import { createActionQueue } from '@taxi/client/queue/action-queue';
import { buildWorld, jobIn, type World } from '../../apps/server/test/builders';
import { startTestServer, type TestServer } from '../../apps/server/test/server';
import { createPhone } from '../phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Taps "Go to pickup" on two jobs through this `fetch`. Then the app is updated, and sends what is left. */
async function tapTwice(world: World, fetchFor: (firstJobId: string) => ClientDependencies['fetch']) {
  const { driver } = world;
  const jobs = [await jobIn(world, 'assigned'), await jobIn(world, 'assigned')] as const;
  const statuses = () =>
    Promise.all(jobs.map(async (params) => (await driver.call(jobsApi.get, { params })).status));
  const [device, onOutdated, onSilence] = [createMemoryDevice(), vi.fn(), vi.fn()];
  const { api } = createApiClient({
    fetch: fetchFor(jobs[0].id),
    address: () => server.url,
    token: () => Promise.resolve(driver.token),
    newKey: randomUUID,
    clock: { compare: () => () => {} },
    onOutdated,
    onSilence,
  });
  const queue = createActionQueue({
    userId: driver.member.userId,
    storage: device.open(),
    api,
    now: server.clock.now,
    newId: randomUUID,
    jobs: { get: (id) => jobs.find((job) => job.id === id), keep: async () => {} },
    backoff: () => HOUR,
  });
  for (const job of jobs) await queue.add(job, { kind: 'step', toStatus: 'en_route' });
  await queue.send();
  queue.stop();
  expect(onSilence).not.toHaveBeenCalled();
  const before = await statuses();

  const updated = await createPhone(server, driver, device).launch();
  onTestFinished(updated.kill);
  const kept = updated.seen.actions.map(({ job, state }) => [
    jobs.findIndex(({ id }) => id === job.id),
    state.is,
  ]);
  await updated.queue.send();
  expect([await statuses(), updated.seen.actions]).toEqual([['en_route', 'en_route'], []]);
  return { before, kept, told: onOutdated.mock.lastCall };
}

test('an answer that the app cannot read holds up only its job, and the app says so', async () => {
  const outcome = await tapTwice(await buildWorld(server), (jobId) => async (url, init) => {
    const response = await fetch(url, init);
    return url.includes(jobId) ? Response.json({ ...(await response.json()), status: 'on_ferry' }) : response;
  });
  expect(outcome).toEqual({ before: ['en_route', 'en_route'], kept: [[0, 'pending']], told: ['partly'] });
});

test('an app older than the server serves is told to update, and keeps its queue', async () => {
  const outcome = await tapTwice(await buildWorld(server), () => (url, init) => {
    const headers = new Headers(init.headers);
    headers.set(APP_GENERATION_HEADER, String(OLDEST_APP_SERVED - 1));
    return fetch(url, { ...init, headers });
  });
  expect(outcome).toEqual({
    before: ['assigned', 'assigned'],
    kept: [
      [0, 'pending'],
      [1, 'pending'],
    ],
    told: ['wholly'],
  });
});
