import { authApi } from '@taxi/domain/api/auth';
import { alertsApi } from '@taxi/domain/api/jobs';
import { pushApi } from '@taxi/domain/api/notifications';
import { membersApi } from '@taxi/domain/api/orgs';
import { HOUR, MINUTE, SECOND, fromWallClock } from '@taxi/domain/common/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addMember, advance, assign, buildWorld, jobIn, signIn } from '../../../test/builders';
import { startApple } from '../../../test/outside/apple';
import { startBrowserPush } from '../../../test/outside/browser-push';
import { firebaseError, startFirebase } from '../../../test/outside/firebase';
import { startReceiver } from '../../../test/outside/loopback';
import { createTestClock, startTestServer } from '../../../test/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { WEB_PUSH_ALLOW_HOSTS: '127.0.0.1' } });
});
afterAll(() => server.close());

const settle = () => server.context.tasks.settle();

const after = (ms) => server.passTime(ms);

async function browserOf(person) {
  await settle();
  const browser = await startBrowserPush((await person.call(pushApi.webKey)).publicKey);
  await person.call(pushApi.register, { body: { platform: 'web', ...browser.subscription } });
  return browser;
}

test("a new job reaches each dispatcher in their language, at the provider's time, without the client", async () => {
  const world = await buildWorld(server, { timeZone: 'Atlantic/Canary' });
  const colleague = await addMember(server, world.dispatcher, 'dispatcher');
  await colleague.call(authApi.updateMe, { body: { language: 'es' } });
  await world.dispatcher.call(authApi.updateMe, { body: { language: 'en' } });
  const [english, spanish, driver, operator] = await Promise.all(
    [world.dispatcher, colleague, world.driver, world.operator].map(browserOf),
  );

  const day = new Date(Date.parse(server.clock.now()) + 20 * 86_400_000).toISOString().slice(0, 10);
  const when = `${day.slice(8)}/${day.slice(5, 7)} 10:30`;
  const inTenerife = { pickupLat: 28.47, pickupLng: -16.25, destLat: 28.04, destLng: -16.57 };
  const job = await jobIn(world, 'received', {
    ...inTenerife,
    scheduledAt: fromWallClock(day, '10:30', 'Atlantic/Canary'),
  });
  await settle();

  const [alert] = (await world.dispatcher.call(alertsApi.list)).items;
  const data = { alertId: alert.id, jobId: job.id, kind: 'new_job' };
  expect(english.shown).toEqual([{ title: 'New job', body: `Pickup ${when} – ${job.pickupAddress}`, data }]);
  expect(spanish.shown).toEqual([
    { title: 'Nuevo servicio', body: `Recogida ${when} – ${job.pickupAddress}`, data },
  ]);
  expect([...driver.shown, ...operator.shown]).toEqual([]);
});

describe('who is pushed', () => {
  const reassign = (world, job) => assign({ ...world, driver: world.otherDriver }, job);
  const move = (who, status) => (world, job) => advance(world[who], job, status, { reason: 'Because' });

  test.each([
    ['an acceptance', 'received', move('dispatcher', 'accepted'), {}],
    ['a rejection', 'received', move('dispatcher', 'rejected'), { operator: ['rejected'] }],
    ['an assignment', 'accepted', assign, { driver: ['assigned'] }],
    ['a reassignment', 'en_route', reassign, { driver: ['unassigned'], otherDriver: ['assigned'] }],
    ['a step', 'assigned', move('driver', 'en_route'), {}],
    [
      "the operator's cancellation",
      'assigned',
      move('operator', 'cancelled'),
      { driver: ['cancelled'], dispatcher: ['cancelled'], colleague: ['cancelled'] },
    ],
    [
      "the dispatcher's cancellation",
      'on_site',
      move('dispatcher', 'cancelled'),
      { driver: ['cancelled'], colleague: ['cancelled'], operator: ['cancelled_by_provider'] },
    ],
  ])('for %s', async (_name, status, act, expected) => {
    const world = await buildWorld(server);
    world.colleague = await addMember(server, world.dispatcher, 'dispatcher');
    world.otherDriver = await addMember(server, world.dispatcher, 'driver');
    const job = await jobIn(world, status);
    const people = ['operator', 'dispatcher', 'colleague', 'driver', 'otherDriver'];
    const browsers = await Promise.all(people.map((name) => browserOf(world[name])));

    await act(world, job);
    await settle();

    const pushed = people.map((name, index) => [name, browsers[index].shown.map(({ data }) => data.kind)]);
    expect(Object.fromEntries(pushed.filter(([, kinds]) => kinds.length > 0))).toEqual(expected);
  });
});

describe('a push that fails', () => {
  async function failingWith(...failures) {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'received');
    const browser = await browserOf(world.operator);
    browser.failures.push(...failures);
    await advance(world.dispatcher, job, 'rejected', { reason: 'No car' });
    await settle();
    return { world, browser };
  }

  test('is sent again when the service says, and then no more', async () => {
    const { browser } = await failingWith({ status: 429, headers: { 'retry-after': '600' } });
    await after(5 * MINUTE);
    expect(browser.received).toHaveLength(1);
    await after(5 * MINUTE);
    await after(20 * MINUTE);
    expect(browser.received).toHaveLength(2);
    expect(browser.shown).toHaveLength(1);
  });

  test('is dropped once it is stale', async () => {
    const { browser } = await failingWith({ status: 503, headers: { 'retry-after': '9'.repeat(30) } });
    await after(HOUR + SECOND);
    expect(browser.received).toHaveLength(1);
  });

  test.each([
    [410, 0],
    [400, 1],
  ])('with %i is followed by %i more', async (status, later) => {
    const { world, browser } = await failingWith({ status });
    await jobIn(world, 'rejected');
    await after(MINUTE);
    expect(browser.received).toHaveLength(1 + later);
  });
});

test('a push service that hangs delays no other device', async () => {
  const world = await buildWorld(server);
  const colleague = await addMember(server, world.dispatcher, 'dispatcher');
  const browser = await browserOf(colleague);
  const dead = await startReceiver(() => 'hang');
  const body = { platform: 'web', keys: browser.subscription.keys, endpoint: dead.url };
  await world.dispatcher.call(pushApi.register, { body });

  await jobIn(world, 'accepted');
  await expect.poll(() => [dead.received.length, browser.shown.length], { timeout: 10_000 }).toEqual([1, 1]);
  await world.dispatcher.call(pushApi.unregister);
});

describe('a device', () => {
  test.each([
    ['signing out', ({ driver }) => driver.call(authApi.signOut)],
    ['turning pushes off', ({ driver }) => driver.call(pushApi.unregister)],
    [
      'deactivation',
      ({ dispatcher, driver }) =>
        dispatcher.call(membersApi.update, { params: { id: driver.id }, body: { active: false } }),
    ],
  ])('gets nothing after %s, not even a retry', async (_name, leave) => {
    const world = await buildWorld(server);
    const browser = await browserOf(world.driver);
    browser.failures.push({ status: 503 });
    const job = await jobIn(world, 'assigned');
    await settle();

    await leave(world);
    await advance(world.operator, job, 'cancelled', { reason: 'Not needed' });
    await after(MINUTE);
    expect(browser.received).toHaveLength(1);
  });

  test('belongs to whoever registered it last, who may have several', async () => {
    const world = await buildWorld(server);
    const shared = await browserOf(world.dispatcher);
    const secondSession = await browserOf(await signIn(server, world.driver.email));
    await world.driver.call(pushApi.register, { body: { platform: 'web', ...shared.subscription } });
    await jobIn(world, 'assigned');
    await settle();
    expect([shared.shown.length, secondSession.shown.length]).toEqual([1, 1]);
    expect(shared.shown[0].data.kind).toBe('assigned');
  });

  test('can be fought over by sessions, which end with one each at most', async () => {
    const { operator, dispatcher, driver } = await buildWorld(server);
    const register = (who, index) =>
      who.call(pushApi.register, { body: { platform: 'android', token: `swap${index % 4}` } });
    await Promise.all(
      Array.from({ length: 90 }, (_, index) => register([operator, dispatcher, driver][index % 3], index)),
    );
    const held = await server.context.db.sql
      .selectFrom('pushTokens')
      .select('sessionId')
      .where('token', 'like', 'swap%')
      .execute();
    expect(held.length).toBeGreaterThan(0);
    expect(new Set(held.map(({ sessionId }) => sessionId)).size).toBe(held.length);
  });

  test('is refused at a private host or with a broken key, and told when it cannot be reached', async () => {
    const { driver } = await buildWorld(server);
    const { subscription } = await startBrowserPush('');
    const badField = async (change) =>
      (await driver.refusal(pushApi.register, { body: { platform: 'web', ...subscription, ...change } }))
        .errors[0];

    const endpoint = subscription.endpoint.replace('http://127.0.0.1', 'https://localhost');
    expect(await badField({ endpoint })).toMatchObject({ field: 'endpoint', code: 'private_host' });
    expect(await badField({ keys: { ...subscription.keys, p256dh: 'B'.repeat(87) } })).toMatchObject({
      field: 'keys.p256dh',
    });
    expect(await driver.call(pushApi.register, { body: { platform: 'android', token: 'a:b' } })).toEqual({
      deliverable: false,
    });
  });
});

test('phones are reached through Firebase and Apple, until these call their tokens dead', async () => {
  const clock = createTestClock();
  const [firebase, apple] = await Promise.all([startFirebase(), startApple(() => new Date(clock.now()))]);
  const site = await startTestServer({ clock, env: { ...firebase.env, ...apple.env } });
  onTestFinished(() => site.close());
  const world = await buildWorld(site);
  await world.dispatcher.call(pushApi.register, { body: { platform: 'android', token: 'a:b' } });
  await world.driver.call(pushApi.register, {
    body: { platform: 'ios', token: 'A1B2', environment: 'sandbox' },
  });

  const job = await jobIn(world, 'assigned');
  await site.context.tasks.settle();
  expect(firebase.messages).toMatchObject([{ token: 'a:b', data: { jobId: job.id, kind: 'new_job' } }]);
  expect(apple.delivered).toMatchObject([
    { environment: 'sandbox', payload: { body: { jobId: job.id, kind: 'assigned' } } },
  ]);

  firebase.failures.push(firebaseError(404, 'UNREGISTERED'));
  apple.failures.push([410, 'Unregistered']);
  await advance(world.operator, job, 'cancelled', { reason: 'Not needed' });
  await site.context.tasks.settle();
  expect(await site.context.db.sql.selectFrom('pushTokens').selectAll().execute()).toEqual([]);
});
