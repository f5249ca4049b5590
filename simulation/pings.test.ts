import { locationApi } from '@taxi/domain/api/location';
import { addMs, DAY, SECOND } from '@taxi/domain/common/time';
import { PING_INTERVAL_MS } from '@taxi/domain/location/positions';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { MAX_STORED_PINGS, pingsKey } from '@taxi/client/pings/ping-queue';
import { buildWorld, jobIn } from '../apps/server/test/builders';
import { startTestServer, type TestServer } from '../apps/server/test/server';
import { clear, noCoverage } from './network';
import { createPhone } from './phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function ride() {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'en_route');
  const phone = createPhone(server, world.driver);
  const app = await phone.launch();
  onTestFinished(app.kill);
  server.clock.advance(2 * DAY);
  const fix = (index: number) => ({
    jobId: job.id,
    lat: 40 + index / 1e4,
    lng: -3.7,
    accuracyM: 8,
    at: addMs(job.statusAt, SECOND + index * PING_INTERVAL_MS),
  });
  const trace = () => world.dispatcher.call(locationApi.trace, { params: { id: job.id } });
  return { phone, app, fix, trace, key: pingsKey(world.driver.member.userId) };
}

test('pings from a gap outlive a restart, arrive once, and are never pending actions', async () => {
  const { phone, app, fix, trace } = await ride();
  phone.weather = noCoverage;
  await app.pings.add(fix(0));
  phone.weather = () => 'answer_lost';
  await app.pings.add(fix(1));
  expect(app.seen.actions).toEqual([]);
  app.kill();

  phone.weather = clear;
  await (await phone.launch()).pings.add(fix(2));
  expect((await trace()).points.map(({ at }) => at)).toEqual([0, 1, 2].map((index) => fix(index).at));
});

test('the secure store throws on a locked phone: the ping is kept', async () => {
  const { phone, app, fix, trace } = await ride();
  const { token } = phone;
  phone.token = () => Promise.reject(new Error('User interaction is not allowed'));
  await app.pings.add(fix(0));
  expect((await trace()).points).toEqual([]);

  phone.token = token;
  await app.pings.send();
  expect((await trace()).points).toHaveLength(1);
});

test('an impossible fix does not cost the others their batch', async () => {
  const { phone, app, fix, trace } = await ride();
  phone.weather = noCoverage;
  await app.pings.add({ ...fix(0), lat: NaN });
  phone.weather = clear;
  await app.pings.add(fix(1));
  expect((await trace()).points).toMatchObject([{ at: fix(1).at }]);
});

test('a full store drops its oldest ping, and goes out in batches that the server takes', async () => {
  const { phone, app, fix, trace, key } = await ride();
  phone.device.items.set(
    key,
    Array.from({ length: MAX_STORED_PINGS }, (_, index) => JSON.stringify(fix(index))).join('\n'),
  );
  await app.pings.add(fix(MAX_STORED_PINGS));

  const { points, position } = await trace();
  expect([points[0]?.at, position?.at]).toEqual([fix(1).at, fix(MAX_STORED_PINGS).at]);
  expect(phone.device.items.get(key)).toBe('');
});
