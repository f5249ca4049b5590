import { authApi } from '@taxi/domain/api/auth';
import { pushApi } from '@taxi/domain/api/notifications';
import { expect, onTestFinished, test } from 'vitest';
import { buildWorld, jobIn, unique } from '../../../test/builders';
import { firebaseError, startFirebase } from '../../../test/outside/firebase';
import { startTestServer } from '../../../test/server';

async function setUp() {
  const firebase = await startFirebase();
  const server = await startTestServer({ env: firebase.env });
  onTestFinished(() => server.close());
  const world = await buildWorld(server);
  await server.context.tasks.settle();
  const token = unique();
  return {
    firebase,
    server,
    world,
    register: (device = {}) =>
      world.driver.call(pushApi.register, { body: { platform: 'android', token, ...device } }),
    tryPush: async () => (await world.driver.call(pushApi.test)).outcome,
    obstacle: async () =>
      (await world.dispatcher.call(pushApi.unreachable)).find(({ memberId }) => memberId === world.driver.id)
        ?.obstacle,
  };
}

test("a test push goes to the caller's device alone, in their language, with a new job's sound", async () => {
  const { firebase, world, register } = await setUp();
  await world.dispatcher.call(pushApi.register, { body: { platform: 'android', token: 'colleague' } });
  await register({ token: 'mine' });
  await world.driver.call(authApi.updateMe, { body: { language: 'es' } });

  const { alertId, outcome } = await world.driver.call(pushApi.test);
  expect(outcome).toBe('sent');
  expect(firebase.messages).toMatchObject([
    { token: 'mine', data: { alertId, title: 'Aviso de prueba', channelId: 'new-jobs' } },
  ]);
});

test('a failed test says why, and tests are limited', async () => {
  const { firebase, world, register, tryPush } = await setUp();
  expect(await tryPush()).toBe('no_device');
  await register({ platform: 'ios', token: 'ab12' });
  expect(await tryPush()).toBe('not_set_up');

  await register();
  firebase.failures.push(
    firebaseError(403, 'SENDER_ID_MISMATCH'),
    firebaseError(503, 'UNAVAILABLE'),
    firebaseError(404, 'UNREGISTERED'),
  );
  expect([await tryPush(), await tryPush(), await tryPush()]).toEqual(['refused', 'busy', 'no_device']);

  for (let made = 5; made < 20; made++) await tryPush();
  expect((await world.driver.send(pushApi.test)).status).toBe(429);
});

test('dispatchers see which drivers a push would not wake, and why', async () => {
  const { firebase, server, world, register, tryPush, obstacle } = await setUp();
  expect(await obstacle()).toBe('no_device');
  await register({ platform: 'ios', token: 'ab12' });
  expect(await obstacle()).toBe('not_set_up');
  await register({ muted: true });
  expect(await obstacle()).toBe('muted');
  await register();
  expect(await obstacle()).toBeUndefined();

  firebase.failures.push(firebaseError(403, 'SENDER_ID_MISMATCH'));
  await jobIn(world, 'assigned');
  await server.context.tasks.settle();
  await register();
  expect(await obstacle()).toBe('refused');
  await tryPush();
  expect(await obstacle()).toBeUndefined();

  await world.driver.call(pushApi.unregister);
  expect(await obstacle()).toBe('no_device');
  expect((await world.driver.send(pushApi.unreachable)).status).toBe(403);
});
