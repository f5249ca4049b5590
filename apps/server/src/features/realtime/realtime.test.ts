import { alertsApi } from '@taxi/domain/api/jobs';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { addMember, advance, assign, buildWorld, jobIn, signIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { subscribe } from '../../../test/socket';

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
  await advance(relief, job, 'en_route', { lat: 40, lng: -3 });
  await Promise.all([first, second, ...outsiders].map((socket) => socket.flush()));

  expect(first.all('job').map((message) => message.job.version)).toEqual([3, 4]);
  expect(first.all('job_removed')).toEqual([{ type: 'job_removed', jobId: job.id }]);
  expect(first.all('alert')).toEqual([]);
  expect(second.all('job').map((message) => message.job.version)).toEqual([5, 6]);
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

test('a socket is closed for a bad token, no organisation, nonsense or a flood', async () => {
  const { driver } = await buildWorld(server);
  expect(await (await subscribe(createClient(server.url, 'wrong'))).closed).toBe(4401);
  expect(await (await subscribe(await signIn(server))).closed).toBe(4403);

  const [babbler, flooder] = [await subscribe(driver), await subscribe(driver)];
  babbler.socket.send('{"type":');
  for (let count = 0; count < 200; count++) flooder.socket.send('{"type":"ping"}');
  expect([await babbler.closed, await flooder.closed]).toEqual([4400, 4429]);
});
