import { directoryApi } from '@taxi/domain/api/directory';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { onCallApi } from '@taxi/domain/api/on-call';
import { membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { trackingApi } from '@taxi/domain/api/tracking';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import pino from 'pino';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addMember, advance, buildWorld, jobIn, requestDetails } from '../../../test/builders';
import { startLoopback } from '../../../test/outside/loopback';
import { createTwilio, twilioError, twilioSettings } from '../../../test/outside/twilio';
import { startTestServer } from '../../../test/server';
import { readConfig } from '../../config';
import { connectTwilio } from '../../core/texts/twilio';

let twilio = createTwilio();
const gateway = await startLoopback((request) => twilio.answer(request));
const env = {
  ...twilioSettings(gateway.url),
  SMS_PER_ORGANISATION: '5',
  SMS_PER_SERVER: '8',
  LOG_LEVEL: 'silent',
};
const server = await startTestServer({ env });
afterAll(async () => {
  await server.close();
  gateway.close();
});

let world;
beforeEach(async () => {
  await server.passTime(0);
  for (const table of ['tasks', 'rateCounters']) await server.context.db.sql.deleteFrom(table).execute();
  twilio = createTwilio();
  world = await buildWorld(server);
});

async function wait(minutes) {
  for (let left = minutes; left > 0; left -= 0.25) await server.passTime(0.25 * MINUTE);
}
const reached = () => twilio.taken.map(({ isCall, to }) => `${isCall ? 'call' : 'text'} ${to}`);
const alertsOf = async (who, wanted) =>
  (await who.call(alertsApi.list)).items.filter(({ kind }) => kind === wanted);
const setPhone = (who, phone) => world.dispatcher.call(membersApi.update, { params: who, body: { phone } });
async function reportsOn(job, { operator } = world) {
  const { events } = await operator.call(jobsApi.get, { params: job });
  return events
    .filter(({ type }) => type === 'text_or_call')
    .map((event) => `${event.fromValue} ${event.toValue}`);
}

describe('an unanswered request', () => {
  test('rings every minute until it is answered', async () => {
    const job = await jobIn(world, 'received');
    await wait(4.75);
    expect(await alertsOf(world.dispatcher, 'still_waiting')).toHaveLength(3);
    await advance(world.dispatcher, job, 'accepted');
    await wait(3);
    expect(await alertsOf(world.dispatcher, 'still_waiting')).toHaveLength(3);
  });

  test('texts everyone on call, then phones them in turn, and tells them nothing of the client', async () => {
    const second = await addMember(server, world.dispatcher, 'dispatcher', 'Eva');
    await setPhone(second, '622 22 22 22');
    await setPhone(world.dispatcher, '611 11 11 11');
    await second.call(onCallApi.set, { body: { memberIds: [second.id, world.dispatcher.id] } });
    await world.operator.call(orgsApi.update, { body: { name: 'Ayuda & <Dial>Co</Dial>' } });
    const job = await jobIn(world, 'received');

    await wait(1.5);
    expect(reached()).toEqual([]);
    await wait(1);
    expect(reached().sort()).toEqual(['text +34611111111', 'text +34622222222']);
    await wait(15);
    expect(reached().slice(2)).toEqual(['call +34622222222', 'call +34611111111', 'call +34622222222']);
    expect(twilio.taken[0].words).toContain(`/app/jobs/${job.id}`);
    expect(twilio.taken[2].words).toMatch(
      /<Response><Say language="en-GB" loop="3">Ayuda &amp; [^<]+<\/Say><\/Response>$/,
    );
    expect(twilio.taken.map(({ words }) => words).join()).not.toMatch(/Ortega|Alcalá/);
    expect((await reportsOn(job)).at(-1)).toBe('wake_call not_answered');
    expect(await world.operator.call(onCallApi.ofJob, { params: job })).toMatchObject([{ name: 'Eva' }, {}]);

    await advance(second, job, 'accepted');
    expect(await world.operator.call(onCallApi.ofJob, { params: job })).toEqual([]);
  });

  test('goes to the office once whoever was on call has left, and stops when it is answered', async () => {
    const leaver = await addMember(server, world.dispatcher, 'dispatcher');
    await setPhone(leaver, '622 22 22 22');
    await leaver.call(onCallApi.set, { body: { memberIds: [leaver.id] } });
    await world.dispatcher.call(membersApi.update, { params: leaver, body: { active: false } });
    await world.dispatcher.call(orgsApi.update, { body: { phone: '915 55 55 55, 633 33 33 33' } });
    const job = await jobIn(world, 'received');
    await wait(3.5);
    await advance(world.dispatcher, job, 'rejected', { reason: 'No car' });
    await wait(8);
    expect(reached()).toEqual(['text +34633333333', 'call +34915555555']);
  });

  test('that is a booking wakes nobody until it is wanted at once', async () => {
    await world.dispatcher.call(orgsApi.update, { body: { phone: '633 33 33 33' } });
    const job = await jobIn(world, 'received', { scheduledAt: addMs(server.clock.now(), 1440 * MINUTE) });
    await wait(10.5);
    expect(reached()).toEqual([]);
    await world.operator.call(jobsApi.edit, {
      params: job,
      body: { scheduledAt: null, version: job.version },
    });
    await wait(1.25);
    expect(reached()).toEqual(['text +34633333333', 'call +34633333333']);
  });

  test('whose link does not reach a provider with no account alerts the company, and the provider is phoned', async () => {
    twilio.fate.text = 'undelivered';
    const { providerOrgId } = await world.operator.call(directoryApi.create, {
      body: { name: 'Taxi Paco', phone: '644 44 44 44' },
    });
    const job = await world.operator.call(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
    await wait(3.5);
    expect(reached()).toEqual(['text +34644444444', 'call +34644444444']);
    expect(twilio.taken[1].words).toContain('el enlace');
    expect(await reportsOn(job)).toContain('job_link undelivered');
    expect(await alertsOf(world.operator, 'link_unsent')).not.toEqual([]);

    await advance(world.operator, await advance(world.operator, job, 'accepted'), 'cancelled', {
      reason: 'Car repaired',
    });
    await wait(0.5);
    expect(await alertsOf(world.operator, 'text_failed')).toHaveLength(1);
  });
});

test('only an own dispatcher with a phone can be on call', async () => {
  await setPhone(world.driver, '622 22 22 22');
  for (const { id } of [world.driver, world.dispatcher, world.operator]) {
    const refusal = await world.dispatcher.refusal(onCallApi.set, { body: { memberIds: [id] } });
    expect(refusal.code).toBe('cannot_be_on_call');
  }
});

describe("the passenger's link", () => {
  test.each([
    ['600 111 222', 'taxi confirmado'],
    ['+33 6 12 34 56 78', 'votre taxi'],
    ['0049 1512 3456789', 'Ihr Taxi'],
    ['+351 912 345 678', 'viagem confirmada'],
    ['+44 7400 123456', 'your taxi'],
  ])('is texted once to %s, in their language', async (clientPhone, words) => {
    const job = await jobIn(world, 'en_route', { clientPhone });
    await wait(1);
    expect(twilio.taken).toMatchObject([{ words: expect.stringContaining(words) }]);
    const token = twilio.taken[0].words.split('/t/')[1];
    expect(await server.stranger.call(trackingApi.view, { params: { token } })).toMatchObject({
      status: 'en_route',
    });
    expect(await reportsOn(job)).toEqual(['passenger_link sent', 'passenger_link delivered']);
  });

  test.each([
    ['+234 802 123 4567', 'country_not_allowed'],
    // Jersey shares the United Kingdom's code.
    ['+44 7797 712345', 'country_not_allowed'],
    ['806 12 34 56', 'bad_number'],
    ['915 55 55 55', 'bad_number'],
    ['06 12 34 56 78', 'bad_number'],
  ])('is not sent to %s', async (clientPhone, why) => {
    const job = await jobIn(world, 'accepted', { clientPhone });
    await wait(0.25);
    expect([reached(), await reportsOn(job)]).toEqual([[], [`passenger_link ${why}`]]);
  });

  test.each([
    ['is busy, then takes it', [twilioError(429, 20429), twilioError(503, 20503)], 'delivered', 1],
    ['stays down', Array(3).fill(twilioError(500, 20500)), 'gateway_down', 0],
    ['has the number on its stop list', [twilioError(400, 21610)], 'refused', 0],
    ['finds no mobile there', [twilioError(400, 21614)], 'bad_number', 0],
  ])('when the gateway %s', async (_name, faults, outcome, sent) => {
    twilio.fate.faults = faults;
    const job = await jobIn(world, 'accepted');
    await wait(2);
    expect(twilio.taken).toHaveLength(sent);
    expect((await reportsOn(job)).at(-1)).toBe(`passenger_link ${outcome}`);
  });

  test('is reported as undelivered when the network says so minutes later', async () => {
    twilio.fate.text = 'sent';
    const job = await jobIn(world, 'accepted');
    await wait(4);
    expect(await reportsOn(job)).toEqual(['passenger_link sent']);
    twilio.fate.text = 'undelivered';
    await wait(3);
    expect(await reportsOn(job)).toEqual(['passenger_link sent', 'passenger_link undelivered']);
  });
});

test('the daily caps hold for orders made at once, keep a share for waking providers, and start again the next day', async () => {
  const order = (company, count) =>
    Promise.all(Array.from({ length: count }, () => jobIn(company, 'accepted')));
  const jobs = await order(world, 7);
  await wait(0.25);
  expect(twilio.taken).toHaveLength(4);
  const reports = await Promise.all(jobs.map((job) => reportsOn(job)));
  expect(reports.flat().filter((report) => report.endsWith('over_daily_cap'))).toHaveLength(3);

  await world.dispatcher.call(orgsApi.update, { body: { phone: '633 33 33 33' } });
  await jobIn(world, 'received');
  await wait(10);
  expect(reached().slice(4)).toEqual(['text +34633333333']);

  await order(await buildWorld(server), 4);
  await wait(0.25);
  expect(twilio.taken).toHaveLength(7);

  await server.passTime(1440 * MINUTE);
  await order(world, 1);
  await wait(0.25);
  expect(twilio.taken).toHaveLength(8);
});

test('a gateway that hangs is given up on', async () => {
  twilio.fate.faults = ['hang'];
  const impatient = await connectTwilio(readConfig(env).texts, pino({ level: 'silent' }), 300);
  expect(await impatient.send('+34600111222', 'Hola')).toBe('gateway_down');
});

test.each([
  [{ SMS_COUNTRIES: '' }, 'SMS_COUNTRIES is needed with TWILIO_ACCOUNT_SID.'],
  [{ SMS_COUNTRIES: 'ES,UK' }, 'SMS_COUNTRIES must be two-letter country codes'],
  [{ TWILIO_NUMBER: '910000000' }, 'TWILIO_NUMBER must be a number like'],
])('the server does not start with %j', (wrong, message) => {
  expect(() => readConfig({ ...env, ...wrong })).toThrow(message);
});
