import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { addMs, DAY } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { addMember, advance, assign, buildWorld, jobIn, signIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { subscribe } from '../../../test/socket';
import { createCatchUp } from './catch-up';

const server = await startTestServer();
afterAll(() => server.close());

test('a socket carries only what its caller may see, and says when a job is no longer theirs', async () => {
  const [world, strangers] = [await buildWorld(server), await buildWorld(server)];
  const relief = await addMember(server, world.dispatcher, 'driver');
  const outsiders = await Promise.all(
    [strangers.operator, strangers.dispatcher, strangers.driver].map((who) => subscribe(who)),
  );
  const [first, second] = [await subscribe(world.driver, { channel: 'jobs' }), await subscribe(relief)];

  const job = await assign({ ...world, driver: relief }, await jobIn(world, 'en_route'));
  server.clock.advance(1);
  const edited = await world.operator.call(jobsApi.edit, {
    params: job,
    body: { notes: 'Gate 2', version: job.version },
  });
  await advance(relief, edited, 'en_route', { lat: 40, lng: -3 });
  await Promise.all([first, second, ...outsiders].map((socket) => socket.flush()));

  expect(first.all('job').map((message) => message.job.version)).toEqual([3, 4]);
  expect(first.all('job_removed')).toEqual([{ type: 'job_removed', jobId: job.id }]);
  expect(first.all('alert')).toEqual([]);
  expect(second.all('job').map((message) => message.job.version)).toEqual([5, 6, 7]);
  for (const socket of outsiders)
    expect(['job', 'job_removed', 'alert', 'position'].flatMap(socket.all)).toEqual([]);
});

test('a client that was away catches up, by socket and by polling its alerts', async () => {
  const world = await buildWorld(server);
  const relief = await addMember(server, world.dispatcher, 'driver');
  const [cancelled, reassigned] = [await jobIn(world, 'assigned'), await jobIn(world, 'assigned')];
  const since = server.clock.now();
  await advance(world.operator, cancelled, 'cancelled', { reason: 'Repaired' });
  await assign({ ...world, driver: relief }, reassigned);

  const socket = await subscribe(world.driver, { since });
  expect((await socket.receive('job')).job).toMatchObject({ id: cancelled.id, status: 'cancelled' });
  expect((await socket.receive('job_removed')).jobId).toBe(reassigned.id);
  expect((await world.driver.call(alertsApi.list)).items.map(({ kind }) => kind)).toEqual([
    'unassigned',
    'cancelled',
    'assigned',
    'assigned',
  ]);
});

test('a catch-up several times the size of what a socket may buffer arrives whole', async () => {
  const world = await buildWorld(server);
  const since = server.clock.now();
  const order = () => jobIn(world, 'received', { notes: '€'.repeat(4000) });
  for (let round = 0; round < 20; round++) await Promise.all(Array.from({ length: 40 }, order));

  const socket = await subscribe(world.operator, { since });
  const arrived = socket.receive('job', (_message, index) => index === 799);
  expect(await Promise.race([arrived, socket.closed])).toMatchObject({ type: 'job' });
});

test('those who return together each get their own jobs, from their own time', async () => {
  const [one, other] = [await buildWorld(server), await buildWorld(server)];
  const since = server.clock.now();
  const [driven, waiting, foreign] = [
    await jobIn(one, 'assigned'),
    await jobIn(one, 'received'),
    await jobIn(other, 'received'),
  ];
  const catchUp = createCatchUp(server.context);
  async function missed({ member }, from) {
    const ids = [];
    await catchUp({ actor: member, socket: { bufferedAmount: 0, readyState: 1, OPEN: 1 } }, from, ({ id }) =>
      ids.push(id),
    );
    return ids.sort();
  }

  expect(
    await Promise.all([
      missed(one.operator, addMs(since, DAY)),
      missed(one.dispatcher, since),
      missed(one.driver, since),
      missed(other.operator, since),
    ]),
  ).toEqual([[], [driven.id, waiting.id], [driven.id], [foreign.id]]);
});

test('a client that was away too long to catch up is told so', async () => {
  const { operator } = await buildWorld(server);
  const socket = await subscribe(operator, { since: addMs(server.clock.now(), -2 * DAY) });
  expect(await socket.closed).toBe(4410);
});

test('a socket is closed for a bad token, no organisation, nonsense or a flood', async () => {
  const { driver } = await buildWorld(server);
  expect(await (await subscribe(createClient(server.url, 'wrong'))).closed).toBe(4401);
  expect(await (await subscribe(await signIn(server))).closed).toBe(4403);

  const [babbler, flooder] = [await subscribe(driver), await subscribe(driver)];
  babbler.socket.send('{"type":');
  for (let count = 0; count < 200; count++) flooder.socket.send('{"type":"ping"}');
  expect([await babbler.closed, await flooder.closed]).toEqual([4400, 4429]);
});
