import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { demoApi, systemApi } from '@taxi/domain/api/system';
import { addMs, DAY } from '@taxi/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { eventually } from '../../../test/waiting';
import { startDemo } from '.';

test('a visitor enters the demo as any role, and finds a month of history and taxis on the move', async () => {
  const server = await startTestServer({ beforeListening: startDemo });
  onTestFinished(() => server.close());
  expect((await server.stranger.call(systemApi.config)).demo).toBe(true);

  const people = await server.stranger.call(demoApi.people);
  expect(people.map(({ role, drives }) => [role, drives])).toEqual([
    ['operator', false],
    ['dispatcher', false],
    ['driver', true],
    ['dispatcher', true],
  ]);
  const { token } = await server.stranger.call(demoApi.enter, { body: { memberId: people[1].memberId } });
  const dispatcher = createClient(server.url, token);

  const old = await dispatcher.call(jobsApi.list, {
    query: { view: 'done', to: addMs(server.clock.now(), -30 * DAY) },
  });
  expect(old.items.some(({ completion }) => completion && completion.fareEur > 0)).toBe(true);
  const past = await dispatcher.call(jobsApi.list, { query: { view: 'done', limit: 100 } });
  expect(past.items.some(({ customerId }) => customerId)).toBe(true);
  await eventually(async () => {
    const { items } = await dispatcher.call(locationApi.drivers);
    expect(items.filter(({ position }) => position?.jobId).length).toBeGreaterThan(2);
  });

  const entry = await server.stranger.call(demoApi.enter, { body: { memberId: people[0].memberId } });
  await eventually(async () => {
    const { items } = await createClient(server.url, entry.token).call(jobsApi.list, {
      query: { q: 'EXP-LINK' },
    });
    expect(items).toMatchObject([{ byLink: true, status: 'completed' }]);
  });
});

test('the one-click entry does not exist outside the demo', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  expect((await server.stranger.call(systemApi.config)).demo).toBe(false);
  expect(await server.stranger.refusal(demoApi.people)).toMatchObject({ status: 404 });
  expect(
    await server.stranger.refusal(demoApi.enter, { body: { memberId: crypto.randomUUID() } }),
  ).toMatchObject({ status: 404 });
});
