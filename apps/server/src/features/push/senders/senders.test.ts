import { describe, expect, onTestFinished, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { startApple } from '../../../../test/outside/apple';
import { startBrowserPush } from '../../../../test/outside/browser-push';
import { firebaseError, startFirebase } from '../../../../test/outside/firebase';
import { DestinationGuard } from '../../../outbound/destination-guard';
import { GuardedClient } from '../../../outbound/guarded-client';
import { apnsSender } from './apns';
import { fcmSender } from './fcm';
import { webPushSender } from './web-push';

const START = new Date('2027-03-01T09:00:00Z');
const data = { alertId: 'alert-1', jobId: 'job-1', kind: 'new_job' };
const text = { title: 'Nuevo servicio', body: 'Recogida 10:30 – Peñagrande 12' };
const message = { ...text, data, expiresAt: new Date('2027-03-01T10:00:00Z') };

const retryAfter = (fromMs: number, toMs = fromMs) => ({
  outcome: 'retry',
  afterMs: expect.toSatisfy((ms: number) => ms >= fromMs && ms <= toMs),
});
const invalid = { outcome: 'token_invalid' };
const refused = { outcome: 'refused' };

describe('Firebase', () => {
  async function setUp() {
    const firebase = await startFirebase();
    const sender = fcmSender(firebase.config, () => START);
    onTestFinished(sender.close);
    return { firebase, send: (attempt = 1) => sender.send({ token: 'device' }, message, attempt) };
  }

  test('gets an urgent data message, which it neither collapses nor throttles, and one access token serves many', async () => {
    const { firebase, send } = await setUp();
    expect([await send(), await send()]).toEqual([{ outcome: 'sent' }, { outcome: 'sent' }]);
    expect(firebase.messages[0]).toEqual({
      token: 'device',
      android: { priority: 'high', ttl: '3600s' },
      data: { ...data, title: text.title, message: text.body, channelId: 'new-jobs', tag: 'alert-1' },
    });
    expect(firebase.received.filter(({ path }) => path === '/token')).toHaveLength(1);
  });

  const violation = (field: string) => ({
    status: 400,
    json: { error: { message: 'Invalid argument', details: [{ fieldViolations: [{ field }] }] } },
  });
  const quota = firebaseError(429, 'QUOTA_EXCEEDED');

  test.each([
    ['an uninstalled app', firebaseError(404, 'UNREGISTERED'), invalid],
    [
      'a malformed token',
      firebaseError(400, 'INVALID_ARGUMENT', 'The registration token is not valid'),
      invalid,
    ],
    ['a violation in the token', violation('message.token'), invalid],
    ['a violation in the payload', violation('message.android.ttl'), refused],
    ['a payload too big', firebaseError(400, 'INVALID_ARGUMENT', 'Message is too big'), refused],
    ['an unknown project', { status: 404 }, refused],
    ['bad credentials', firebaseError(401, 'THIRD_PARTY_AUTH_ERROR'), refused],
    ["another project's token", firebaseError(403, 'SENDER_ID_MISMATCH'), refused],
    ['a spent quota', quota, retryAfter(60_000)],
    ['a spent quota with a wait', { ...quota, headers: { 'retry-after': '90' } }, retryAfter(90_000)],
    ['an outage', firebaseError(503, 'UNAVAILABLE'), retryAfter(10_000, 12_500)],
  ])('answers %s', async (_name, failure, outcome) => {
    const { firebase, send } = await setUp();
    firebase.failures.push(failure);
    expect(await send()).toMatchObject(outcome);
  });

  test('counts a revoked key as a refusal, which dispatchers are shown, and not as an outage', async () => {
    const { firebase, send } = await setUp();
    firebase.key.isRevoked = true;
    expect(await send()).toMatchObject(refused);
  });

  test('is left alone for longer at each failed attempt', async () => {
    const { firebase, send } = await setUp();
    firebase.failures.push(firebaseError(500, 'INTERNAL'));
    expect(await send(4)).toMatchObject(retryAfter(80_000, 100_000));
  });
});

describe('APNs', () => {
  async function setUp() {
    const clock = { now: START };
    const apple = await startApple(() => clock.now);
    const sender = apnsSender(apple.config, () => clock.now);
    onTestFinished(sender.close);
    const send = (environment = 'production') => sender.send({ token: 'a1b2', environment }, message, 1);
    return { apple, clock, send };
  }

  test("gets the alert at the token's own environment, with its data where Expo reads it", async () => {
    const { apple, send } = await setUp();
    expect(await send('sandbox')).toEqual({ outcome: 'sent' });
    expect(apple.delivered).toMatchObject([
      {
        environment: 'sandbox',
        headers: {
          ':path': '/3/device/a1b2',
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-collapse-id': 'alert-1',
          'apns-expiration': String(message.expiresAt.getTime() / 1000),
        },
        payload: {
          aps: { alert: text, sound: 'new_job.wav', 'interruption-level': 'time-sensitive' },
          body: data,
        },
      },
    ]);
  });

  test('gets a burst over one connection, and a new one after closing it', async () => {
    const { apple, send } = await setUp();
    await Promise.all(Array.from({ length: 50 }, () => send()));
    expect(apple.connections).toHaveLength(1);
    await new Promise((closed) => apple.connections[0].close(closed));
    await expect.poll(() => send()).toEqual({ outcome: 'sent' });
    expect(apple.connections).toHaveLength(2);
  });

  test('sees a new provider token no sooner than 20 minutes and no later than 60', async () => {
    const { apple, clock, send } = await setUp();
    for (const minutes of [0, 19, 61]) {
      clock.now = new Date(START.getTime() + minutes * 60_000);
      expect(await send()).toEqual({ outcome: 'sent' });
    }
    const [first, second, third] = apple.delivered.map(({ headers }) => headers.authorization);
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  test('gets a new provider token after calling ours expired', async () => {
    const { apple, send } = await setUp();
    await send();
    apple.failures.push([403, 'ExpiredProviderToken']);
    expect(await send()).toMatchObject({ outcome: 'retry' });
    await send();
    expect(apple.delivered[1].headers.authorization).not.toBe(apple.delivered[0].headers.authorization);
  });

  test.each([
    [410, 'Unregistered', invalid],
    [410, 'ExpiredToken', invalid],
    [400, 'BadDeviceToken', invalid],
    [400, 'DeviceTokenNotForTopic', refused],
    [403, 'InvalidProviderToken', refused],
    [413, 'PayloadTooLarge', refused],
    [429, 'TooManyRequests', retryAfter(10_000, 12_500)],
    [500, 'InternalServerError', retryAfter(900_000)],
    [503, 'Shutdown', retryAfter(900_000)],
  ])('answers %i %s', async (status, reason, outcome) => {
    const { apple, send } = await setUp();
    apple.failures.push([status, reason]);
    expect(await send()).toMatchObject(outcome);
  });
});

describe('Web Push', () => {
  const vapid = { ...generateVAPIDKeys(), contact: 'mailto:admin@taxis.example' };

  async function setUp(allowedHosts = ['127.0.0.1']) {
    const browser = await startBrowserPush(vapid.publicKey);
    const sender = webPushSender(
      async () => vapid,
      new GuardedClient(new DestinationGuard(allowedHosts)),
      () => START,
    );
    onTestFinished(sender.close);
    return { browser, send: () => sender.send(browser.subscription, message, 1) };
  }

  test('gets a signed, urgent message that only the browser can read', async () => {
    const { browser, send } = await setUp();
    expect(await send()).toEqual({ outcome: 'sent' });
    expect(browser.shown).toEqual([{ ...text, data }]);
    expect(browser.received[0].headers).toMatchObject({ ttl: '3600', urgency: 'high' });
    expect(browser.received[0].body.includes('Recogida')).toBe(false);
  });

  test.each([
    [404, {}, invalid],
    [410, {}, invalid],
    [400, {}, refused],
    [403, {}, refused],
    [307, { location: '/elsewhere' }, refused],
    [429, { 'retry-after': '30' }, retryAfter(30_000)],
    [429, { 'retry-after': 'Mon, 01 Mar 2027 09:02:00 GMT' }, retryAfter(120_000)],
    [429, { 'retry-after': 'soon' }, retryAfter(60_000)],
    [502, {}, retryAfter(10_000, 12_500)],
  ])('answers %i %o', async (status, headers, outcome) => {
    const { browser, send } = await setUp();
    browser.failures.push({ status, headers });
    expect(await send()).toMatchObject(outcome);
  });

  test('is never called at a private host', async () => {
    const { browser, send } = await setUp([]);
    await expect(send()).rejects.toThrow('private_host');
    expect(browser.received).toEqual([]);
  });
});
