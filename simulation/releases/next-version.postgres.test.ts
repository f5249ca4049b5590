import { once } from 'node:events';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import WebSocket from 'ws';
import { openPostgres } from '../../apps/server/src/db/postgres';
import {
  advance,
  assign,
  buildWorld,
  completionData,
  jobIn,
  requestDetails,
  type Staff,
  type World,
} from '../../apps/server/test/builders';
import { createTestDatabaseUrl } from '../../apps/server/test/databases';
import { startTestServer, type TestServer } from '../../apps/server/test/server';
import { createPhone } from '../phone';
import { startNextVersion } from './next-version';

let current: TestServer;
let next: TestServer;
let world: World;

beforeAll(async () => {
  const url = await createTestDatabaseUrl();
  current = await startTestServer({ driver: openPostgres(url) });
  world = await buildWorld(current);
  // Its statements are prepared before the column is added.
  await jobIn(world, 'completed');
  next = await startNextVersion(url);
});
afterAll(() => Promise.all([current.close(), next.close()]));

async function askNext({ token }: Staff, method: string, path: string, body?: object) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await fetch(next.url + path, { method, headers, body: JSON.stringify(body) });
  expect(response.ok).toBe(true);
  return response.json();
}

const orderWithFlight = () =>
  askNext(world.operator, 'POST', '/jobs', {
    ...requestDetails(),
    providerOrgId: world.dispatcher.orgId,
    flightNumber: 'IB3100',
  });

test('during a restart with a new column, both instances work on the same jobs and neither loses it', async () => {
  const { operator, dispatcher } = world;
  const socket = new WebSocket(`${next.url.replace('http', 'ws')}/ws`);
  const heard: { type: string; job?: object }[] = [];
  socket.on('message', (data) => heard.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', channel: 'jobs', token: operator.token }));
  await once(socket, 'message');

  const plain = await jobIn(world, 'received');
  const flight = await advance(dispatcher, await orderWithFlight(), 'accepted');

  const expected = [
    { id: flight.id, status: 'accepted', flightNumber: 'IB3100' },
    { id: plain.id, status: 'received', flightNumber: '' },
  ];
  for (const job of expected)
    await expect.poll(() => heard.map((message) => message.job)).toContainEqual(expect.objectContaining(job));
  socket.close();
  expect((await askNext(operator, 'GET', '/jobs?view=open')).items).toMatchObject(expected);
  // This client refuses stray fields.
  expect((await operator.call(jobsApi.list, { query: { view: 'open' } })).items).toHaveLength(2);
});

test("today's app works with a server that has a new field, a new event and a new alert", async () => {
  const { operator, dispatcher, driver } = world;
  const assigned = await assign(world, await advance(dispatcher, await orderWithFlight(), 'accepted'));
  const params = { id: assigned.id };
  const app = await createPhone(next, driver).launch();
  await app.refresh();
  await askNext(operator, 'PATCH', `/jobs/${assigned.id}`, {
    flightNumber: 'IB3102',
    version: assigned.version,
  });

  const typesOf = ({ events }: { events: { type: string }[] }) => events.map(({ type }) => type);
  const all = typesOf(await askNext(driver, 'GET', `/jobs/${assigned.id}`));
  expect(all.pop()).toBe('flight_change');
  expect(typesOf(await app.api(jobsApi.get, { params }))).toEqual(all);
  expect(typesOf(await driver.call(jobsApi.get, { params }))).toEqual(all);
  expect((await askNext(driver, 'GET', '/alerts')).items[0].kind).toBe('flight_changed');
  expect((await app.api(alertsApi.list, { query: {} })).items[0]?.kind).toBe('assigned');

  // The taps are at the version before the edit, so the app must also read the job with its new event.
  for (const toStatus of ['en_route', 'on_site', 'passenger_on_board'] as const)
    await app.queue.add(assigned, { kind: 'step', toStatus });
  await app.queue.send();
  const completion = completionData(app.shown(assigned.id)!);
  await app.queue.add(assigned, { kind: 'completion', completion });
  await app.queue.send();
  app.kill();
  expect(app.seen.actions).toEqual([]);
  expect(await askNext(operator, 'GET', `/jobs/${assigned.id}`)).toMatchObject({
    status: 'completed',
    flightNumber: 'IB3102',
  });
});
