import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { addMs, DAY, MINUTE } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { addMember, advance, assign, buildWorld, jobIn } from '../../../test/builders';
import { subscribe } from '../../../test/socket';

const server = await startTestServer();
afterAll(() => server.close());
const { clock } = server;

const ping = (driver, job, ...fixes) =>
  driver.call(locationApi.ping, {
    body: {
      pings: fixes.map(([lat, at = clock.now()]) => ({ jobId: job?.id, lat, lng: -3.7, accuracyM: 5, at })),
    },
  });
const ago = (ms) => addMs(clock.now(), -ms);
const markerOf = async ({ dispatcher, driver }) =>
  (await dispatcher.call(locationApi.drivers)).items.find(({ memberId }) => memberId === driver.id).position
    ?.lat;

test('the newest fix is the position: late batches, repeats and impossible dates never move the marker', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'en_route');
  const socket = await subscribe(world.dispatcher);
  clock.advance(5 * MINUTE);

  const late = [
    [40.01, ago(4 * MINUTE)],
    [40.02, ago(3 * MINUTE)],
  ];
  await ping(world.driver, job, [40.05]);
  await ping(world.driver, job, ...late);
  await ping(world.driver, job, ...late);
  expect(await ping(world.driver, job, [8, '2003-05-01T10:00:00Z'], [9, ago(-7 * DAY)])).toEqual({
    accepted: 0,
    ignored: 2,
  });

  expect(await markerOf(world)).toBe(40.05);
  expect(
    (await world.dispatcher.call(locationApi.trace, { params: job })).points.map(({ lat }) => lat),
  ).toEqual([40.01, 40.02, 40.05]);
  await socket.flush();
  expect(socket.all('position').map(({ position }) => position.lat)).toEqual([40.05]);
  expect((await world.dispatcher.call(jobsApi.get, { params: job })).version).toBe(job.version);
});

test('a wild fix 130 km off is never the position, live or stored, and is not in the trace', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'en_route');
  const socket = await subscribe(world.dispatcher);
  const markers = [];
  for (const lat of [40.01, 40.02, 41.2, 40.03]) {
    clock.advance(MINUTE);
    await ping(world.driver, job, [lat]);
    markers.push(await markerOf(world));
  }

  expect(markers).toEqual([40.01, 40.02, 40.02, 40.03]);
  const { points } = await world.operator.call(locationApi.trace, { params: job });
  expect(points.map(({ lat }) => lat)).toEqual([40.01, 40.02, 40.03]);
  await socket.flush();
  expect(socket.all('position').map(({ position }) => position.lat)).toEqual([40.01, 40.02, 40.03]);
});

test('a driver with two rides is followed on both, though each fix has one time', async () => {
  const world = await buildWorld(server);
  const rides = [await jobIn(world, 'passenger_on_board'), await jobIn(world, 'en_route')];
  const socket = await subscribe(world.operator);
  const fixesAt = (lat, at = clock.now()) => rides.map(({ id }) => ({ jobId: id, lat, lng: -3.7, at }));

  await world.driver.call(locationApi.ping, { body: { pings: fixesAt(40.01) } });
  clock.advance(MINUTE);
  for (const fix of fixesAt(40.02)) await world.driver.call(locationApi.ping, { body: { pings: [fix] } });

  await socket.flush();
  for (const job of rides) {
    const { points } = await world.operator.call(locationApi.trace, { params: job });
    const live = socket.all('position').filter(({ position }) => position.jobId === job.id);
    expect(points.map(({ lat }) => lat)).toEqual([40.01, 40.02]);
    expect(live.map(({ position }) => position.lat)).toEqual([40.01, 40.02]);
  }
});

test("a ping for someone else's job is not stored, and one from a former driver stays theirs", async () => {
  const [world, strangers] = [await buildWorld(server), await buildWorld(server)];
  const relief = await addMember(server, world.dispatcher, 'driver');
  const job = await advance(
    relief,
    await assign({ ...world, driver: relief }, await jobIn(world, 'en_route')),
    'en_route',
  );

  expect(await ping(strangers.driver, job, [1])).toEqual({ accepted: 0, ignored: 1 });
  await ping(world.driver, job, [2]);
  expect([await markerOf(world), await markerOf({ ...world, driver: relief })]).toEqual([2, undefined]);
  expect(await world.operator.call(locationApi.trace, { params: job })).toEqual({
    position: null,
    points: [],
  });
});

test('the operator sees the driver only on their own job, from setting off until it ends', async () => {
  const world = await buildWorld(server);
  const { operator, dispatcher, driver } = world;
  const socket = await subscribe(operator);
  let job = await jobIn(world, 'assigned');
  const seenBy = async (who) => ({
    position: (await who.call(locationApi.trace, { params: job })).position?.lat,
    events: (await who.call(jobsApi.get, { params: job })).events.flatMap(({ lat }) => lat ?? []),
  });

  await ping(driver, null, [1, ago(MINUTE)]);
  expect(await seenBy(operator)).toEqual({ position: undefined, events: [] });
  job = await advance(driver, job, 'en_route', { lat: 2, lng: -3.7 });
  expect(await seenBy(operator)).toEqual({ position: 2, events: [2] });
  job = await advance(dispatcher, job, 'cancelled', { reason: 'Repaired' });
  await ping(driver, job, [3]);
  expect(await seenBy(operator)).toEqual({ position: undefined, events: [] });
  expect((await seenBy(dispatcher)).events).toEqual([2]);

  await socket.flush();
  expect(socket.all('position').map(({ position }) => position.lat)).toEqual([2]);
});

test('idle positions are erased after a day and the rest after 60, while the kilometres stay', async () => {
  const world = await buildWorld(server);
  const job = await advance(world.driver, await jobIn(world, 'assigned'), 'en_route', { lat: 1, lng: -3.7 });
  const done = await jobIn(world, 'completed');
  await ping(world.driver, null, [2, ago(-MINUTE)]);
  const afterDays = async (days) => {
    clock.advance(days * DAY);
    await server.context.background.runChores();
    return markerOf(world);
  };

  expect([await afterDays(0.9), await afterDays(0.2), await afterDays(58), await afterDays(1)]).toEqual([
    2,
    1,
    1,
    undefined,
  ]);
  expect((await world.dispatcher.call(jobsApi.get, { params: job })).events.at(-1)).toMatchObject({
    toValue: 'en_route',
    lat: null,
  });
  expect((await world.dispatcher.call(jobsApi.get, { params: done })).completion.distanceKm).toBe(34.2);
});

test('one ping is kept for every 5 s of a ride, however they are batched, and none is lost to a tap', async () => {
  const world = await buildWorld(server);
  const job = await advance(world.driver, await jobIn(world, 'assigned'), 'en_route', { lat: 40, lng: -3.7 });
  const after = (ms) => [40, addMs(job.enRouteAt, ms)];
  const flood = (from) => Array.from({ length: 1000 }, (_, index) => after(from + index));

  expect(await ping(world.driver, job, ...flood(1))).toEqual({ accepted: 1, ignored: 999 });
  await Promise.all([1001, 2001, 3001, 4001].map((from) => ping(world.driver, job, ...flood(from))));
  for (const ms of [5999, 6000, 16_000, 11_001, 11_000]) await ping(world.driver, job, after(ms));

  const { points } = await world.dispatcher.call(locationApi.trace, { params: job });
  expect(points.map(({ at }) => Date.parse(at) - Date.parse(job.enRouteAt))).toEqual([
    0, 1000, 6000, 11_000, 16_000,
  ]);
});
