import { readFileSync } from 'node:fs';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { ridesApi } from '@taxi/domain/api/rides';
import { addMs, DAY, HOUR, MINUTE } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import type { DriverStep } from '@taxi/domain/jobs/status';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import type { TypedCompletion } from '@taxi/client/queue/action';
import { actionsKey } from '@taxi/client/queue/action-queue';
import { advance, assign, complete, completionData, jobIn, signIn } from '../apps/server/test/builders';
import { startTestServer, type TestServer } from '../apps/server/test/server';
import { clear, FAULTS, noCoverage } from './network';
import { buildFleet, cancel, changeVehicle, currentJob, type Fleet } from './office';
import { createPhone, type App, type Phone } from './phone';

let server: TestServer;
let fleet: Fleet;
let phone: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  fleet = await buildFleet(server);
  phone = createPhone(server, fleet.driver);
});

/** The app, with its jobs loaded, just after coverage has gone. */
async function launchAndLoseCoverage(options?: Parameters<Phone['launch']>[0]) {
  phone.weather = clear;
  const app = await phone.launch(options);
  onTestFinished(app.kill);
  await app.refresh();
  phone.weather = noCoverage;
  return app;
}

async function reconnect(app: App) {
  phone.weather = clear;
  await app.queue.send();
}

/** Taps five minutes from now, and gives the tap's time. */
async function tap(app: App, job: Job, what: DriverStep | Partial<TypedCompletion>) {
  server.clock.advance(5 * MINUTE);
  await app.queue.add(
    app.shown(job.id)!,
    typeof what === 'string'
      ? { kind: 'step', toStatus: what }
      : { kind: 'completion', completion: completionData(job, { dropoffAt: app.clock.now(), ...what }) },
  );
  const { at } = app.seen.actions.at(-1)!;
  await app.queue.send();
  return at;
}

async function stepsOf(job: Job) {
  const { events } = await currentJob(fleet, job);
  const steps = events.filter(({ type }) => type === 'status').map(({ toValue, at }) => [toValue, at]);
  return steps.slice(steps.findIndex(([status]) => status === 'assigned') + 1);
}

const lateReportsOn = async (job: Job) =>
  (await currentJob(fleet, job)).events.filter(({ type }) => type === 'late_report');

test('a tap on a cancelled job is parked and explained, and the next, on another job, is applied', async () => {
  const [cancelled, other] = [await jobIn(fleet, 'assigned'), await jobIn(fleet, 'assigned')];
  const app = await launchAndLoseCoverage();
  const parkedAt = await tap(app, cancelled, 'en_route');
  const appliedAt = await tap(app, other, 'en_route');
  await cancel(fleet, cancelled);
  await reconnect(app);

  expect(app.seen.actions).toMatchObject([
    { job: { id: cancelled.id }, state: { is: 'parked', reason: 'cancelled', report: 'sent' } },
  ]);
  expect(app.shown(cancelled.id)?.status).toBe('cancelled');
  expect(await lateReportsOn(cancelled)).toMatchObject([{ toValue: 'en_route', at: parkedAt }]);
  expect(await stepsOf(other)).toEqual([['en_route', appliedAt]]);

  await app.queue.dismiss(app.seen.actions[0]!.id);
  expect(app.seen.actions).toEqual([]);
});

test('the server commits but the answer is lost: the retry gives one event and no conflict', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage();
  phone.weather = () => 'answer_lost';
  const at = await tap(app, job, 'en_route');
  expect(app.seen.actions).toHaveLength(1);
  await reconnect(app);

  expect(await stepsOf(job)).toEqual([['en_route', at]]);
  expect(app.seen).toEqual({ actions: [], verdicts: ['applied'] });
});

test('Wi-Fi without internet: pending 1, then sent with no word from netinfo', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage({ retriesByItself: true });
  const at = await tap(app, job, 'en_route');
  expect(app.seen.actions).toMatchObject([{ state: { is: 'pending' } }]);
  phone.weather = clear;

  await expect.poll(() => app.seen.actions).toEqual([]);
  expect(await stepsOf(job)).toEqual([['en_route', at]]);
});

test('the vehicle changes while three taps and a completion are queued: all four arrive with their times', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage();
  const expected = [];
  for (const step of ['en_route', 'on_site', 'passenger_on_board'] as const)
    expected.push([step, await tap(app, job, step)]);
  expected.push(['completed', await tap(app, job, { fareEur: 45.5 })]);
  expect(app.shown(job.id)).toMatchObject({ status: 'completed', completion: { fareEur: 45.5 } });
  await changeVehicle(fleet, job);
  await reconnect(app);

  expect(await stepsOf(job)).toEqual(expected);
  expect(await currentJob(fleet, job)).toMatchObject({
    vehicleId: fleet.spareVehicle.id,
    completion: { fareEur: 45.5 },
  });
  expect(app.seen).toEqual({ actions: [], verdicts: ['resend', 'applied', 'applied', 'applied', 'applied'] });
});

test("steps made for the driver take the driver's earlier times, so the true drop-off is accepted", async () => {
  const job = await jobIn(fleet, 'en_route');
  const app = await launchAndLoseCoverage();
  const expected = [
    ['en_route', job.enRouteAt],
    ['on_site', await tap(app, job, 'on_site')],
    ['passenger_on_board', await tap(app, job, 'passenger_on_board')],
    ['completed', await tap(app, job, {})],
  ];
  server.clock.advance(HOUR);
  await advance(fleet.dispatcher, await advance(fleet.dispatcher, job, 'on_site'), 'passenger_on_board');
  await reconnect(app);

  expect(await stepsOf(job)).toEqual(expected);
  expect(app.seen.actions).toEqual([]);
});

test('what was typed for a job that went to another driver reaches the dispatcher', async () => {
  const job = await jobIn(fleet, 'on_site');
  const app = await launchAndLoseCoverage();
  await tap(app, job, 'passenger_on_board');
  await tap(app, job, { fareEur: 80, notes: 'Two suitcases' });
  await assign({ ...fleet, driver: fleet.colleague }, job);
  await reconnect(app);

  expect(app.shown(job.id)).toBeUndefined();
  expect(app.seen.actions.map(({ state }) => state)).toEqual(
    Array(2).fill({ is: 'parked', reason: 'reassigned', report: 'sent' }),
  );
  expect(await currentJob(fleet, job)).toMatchObject({ status: 'assigned', driverId: fleet.colleague.id });
  expect((await lateReportsOn(job))[1]?.details?.report?.completion).toMatchObject({
    fareEur: 80,
    notes: 'Two suitcases',
  });
});

test("a dispatcher's completion does not swallow the driver's own figures", async () => {
  const job = await jobIn(fleet, 'passenger_on_board');
  const app = await launchAndLoseCoverage();
  await tap(app, job, { fareEur: 80 });
  await complete(fleet.dispatcher, job, { fareEur: 50 });
  await reconnect(app);

  expect(app.seen.actions).toMatchObject([{ state: { is: 'parked', reason: 'completed' } }]);
  expect(await lateReportsOn(job)).toMatchObject([{ details: { report: { completion: { fareEur: 80 } } } }]);
});

test('a refused completion keeps its data until a corrected one replaces it', async () => {
  const job = await jobIn(fleet, 'passenger_on_board');
  const app = await launchAndLoseCoverage();
  await tap(app, job, { dropoffAt: addMs(job.statusAt, -HOUR), fareEur: 80 });
  await reconnect(app);
  await app.queue.send();

  expect(app.seen).toMatchObject({
    actions: [
      {
        intent: { completion: { fareEur: 80 } },
        state: { is: 'refused', errors: [{ field: 'dropoffAt', code: 'before_boarding' }] },
      },
    ],
    verdicts: ['refused'],
  });
  expect(app.shown(job.id)?.status).toBe('passenger_on_board');

  await tap(app, job, { fareEur: 80 });
  expect(app.seen.actions).toEqual([]);
  expect((await currentJob(fleet, job)).completion?.fareEur).toBe(80);
});

test('a refused completion whose job is then cancelled becomes a late report', async () => {
  const job = await jobIn(fleet, 'passenger_on_board');
  const app = await launchAndLoseCoverage();
  await tap(app, job, { dropoffAt: addMs(job.statusAt, -HOUR) });
  await reconnect(app);
  await cancel(fleet, job);
  await app.refresh();
  await app.queue.send();

  expect(app.seen.actions).toMatchObject([{ state: { is: 'parked', reason: 'cancelled', report: 'sent' } }]);
});

test('a step taken back with no coverage shows so at once, and its second tap gives the time', async () => {
  const job = await jobIn(fleet, 'on_site');
  const app = await launchAndLoseCoverage();
  await tap(app, job, 'passenger_on_board');
  await app.queue.add(job, { kind: 'undo', step: 'passenger_on_board' });
  expect(app.shown(job.id)).toMatchObject({ status: 'on_site', boardedAt: null, version: job.version });
  const boardedAt = await tap(app, job, 'passenger_on_board');
  await reconnect(app);

  expect(await currentJob(fleet, job)).toMatchObject({ status: 'passenger_on_board', boardedAt });
  expect(app.seen.actions).toEqual([]);
});

test('a step that the dispatcher has taken back too is not taken back twice', async () => {
  const job = await jobIn(fleet, 'passenger_on_board');
  const app = await launchAndLoseCoverage();
  await app.queue.add(job, { kind: 'undo', step: 'passenger_on_board' });
  await fleet.dispatcher.call(ridesApi.undo, {
    params: job,
    body: { version: job.version, reason: 'He rang' },
  });
  await reconnect(app);

  expect([(await currentJob(fleet, job)).status, app.seen.actions]).toEqual(['on_site', []]);
});

test('a no-show report keeps its time and its place', async () => {
  const job = await jobIn(fleet, 'on_site');
  const app = await launchAndLoseCoverage();
  await app.queue.add(job, { kind: 'no_show', reason: 'Rang twice' }, { lat: 40.4, lng: -3.7 });
  const { at } = app.seen.actions[0]!;
  server.clock.advance(HOUR);
  await reconnect(app);

  expect((await currentJob(fleet, job)).events.at(-1)).toMatchObject({
    type: 'no_show',
    at,
    reason: 'Rang twice',
    lat: 40.4,
  });
});

test('an impossible GPS fix costs the tap only its coordinates', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage();
  await app.queue.add(job, { kind: 'step', toStatus: 'en_route' }, { lat: NaN, lng: 400 });
  await reconnect(app);

  expect((await currentJob(fleet, job)).events.at(-1)).toMatchObject({ toValue: 'en_route', lat: null });
});

test('no fault of the network or the server drops a tap', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage();
  const at = await tap(app, job, 'en_route');
  for (const fault of FAULTS) {
    phone.weather = () => fault;
    await app.queue.send();
    expect(app.seen.actions, fault).toMatchObject([{ state: { is: 'pending' } }]);
  }
  await reconnect(app);
  expect(await stepsOf(job)).toEqual([['en_route', at]]);
});

test('a job that the server keeps failing on holds up no other', async () => {
  const [stuck, other] = [await jobIn(fleet, 'assigned'), await jobIn(fleet, 'assigned')];
  const app = await launchAndLoseCoverage();
  phone.weather = (request) => (request.includes(stuck.id) ? 'server_error' : undefined);
  await tap(app, stuck, 'en_route');
  await tap(app, other, 'en_route');

  expect(app.seen.actions).toMatchObject([{ job: { id: stuck.id }, state: { is: 'pending' } }]);
  expect((await currentJob(fleet, other)).status).toBe('en_route');
});

test('a 401 pauses the queue, which outlives a restart and goes on after the next sign-in', async () => {
  const job = await jobIn(fleet, 'assigned');
  const app = await launchAndLoseCoverage();
  const at = await tap(app, job, 'en_route');
  await fleet.driver.call(authApi.signOut);
  await reconnect(app);
  app.kill();

  const { token } = await signIn(server, fleet.driver.email);
  phone.token = async () => token;
  const restarted = await phone.launch();
  expect(restarted.shown(job.id)?.status).toBe('en_route');
  await restarted.queue.send();
  expect(await stepsOf(job)).toEqual([['en_route', at]]);
});

test("one person's queue is not the next one's", async () => {
  const job = await jobIn(fleet, 'assigned');
  await tap(await launchAndLoseCoverage(), job, 'en_route');
  const colleagues = await createPhone(server, fleet.colleague, phone.device).launch();
  expect(colleagues.seen.actions).toEqual([]);
});

test('what a deactivated driver typed and had signed still reaches the dispatcher', async () => {
  const job = await jobIn(fleet, 'passenger_on_board');
  const app = await launchAndLoseCoverage();
  await tap(app, job, { fareEur: 80, signature: 'M1 2L3 4' });
  await fleet.dispatcher.call(membersApi.update, {
    params: { id: fleet.driver.id },
    body: { active: false },
  });
  const { token } = await signIn(server, fleet.driver.email);
  phone.token = async () => token;
  await reconnect(app);

  expect(app.seen.actions).toMatchObject([
    {
      intent: { completion: { fareEur: 80 } },
      state: { is: 'parked', report: 'sent' },
    },
  ]);
  expect(await lateReportsOn(job)).toMatchObject([
    { details: { report: { completion: { fareEur: 80 }, signature: 'M1 2L3 4' } } },
  ]);
});

test('two tabs send an action once and lose none', async () => {
  const [first, second] = [await jobIn(fleet, 'assigned'), await jobIn(fleet, 'assigned')];
  const tabs = [await launchAndLoseCoverage(), await launchAndLoseCoverage()] as const;
  const setOff = { kind: 'step', toStatus: 'en_route' } as const;
  await Promise.all([
    tabs[0].queue.add(first, setOff),
    tabs[1].queue.add(first, setOff),
    tabs[1].queue.add(second, setOff),
  ]);
  await Promise.all(tabs.map(({ queue }) => queue.send()));
  expect(tabs.map(({ seen }) => seen.actions.length)).toEqual([2, 2]);

  const requests: string[] = [];
  phone.weather = (request) => void requests.push(request);
  await Promise.all(tabs.map(({ queue }) => queue.send()));
  expect(requests).toEqual([first, second].map(({ id }) => `POST /jobs/${id}/advance`));
});

test('a phone whose clock is a day behind stamps the true time', async () => {
  const job = await jobIn(fleet, 'assigned');
  phone.clockOffMs = -DAY;
  const app = await launchAndLoseCoverage();
  await tap(app, job, 'en_route');
  const tappedAt = Date.parse(server.clock.now());
  server.clock.advance(HOUR);
  await reconnect(app);

  const { at, timeFlag } = (await currentJob(fleet, job)).events.at(-1)!;
  expect(timeFlag).toBeNull();
  expect(Math.abs(Date.parse(at) - tappedAt)).toBeLessThan(MINUTE);
});

// Phones hold queues in this format. Add a fixture for a new format, and never edit this one.
test('a queue stored by version 0.1 opens, and its pending actions arrive', async () => {
  server.clock.set('2027-01-04T09:00:00Z');
  fleet = await buildFleet(server);
  phone = createPhone(server, fleet.driver);
  const job = await jobIn(fleet, 'en_route');
  server.clock.advance(3 * HOUR);
  const stored = readFileSync(new URL('fixtures/queue-0.1.jsonl', import.meta.url), 'utf8');
  phone.device.items.set(
    actionsKey(fleet.driver.member.userId),
    stored.replaceAll('JOB', job.id).replaceAll('DRIVER', fleet.driver.id),
  );

  const app = await launchAndLoseCoverage();
  expect(app.seen.actions).toEqual(
    stored
      .replaceAll('JOB', job.id)
      .replaceAll('DRIVER', fleet.driver.id)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
  await reconnect(app);

  expect(await currentJob(fleet, job)).toMatchObject({
    onSiteAt: '2027-01-04T09:20:00.000Z',
    noShowAt: '2027-01-04T09:35:00.000Z',
    boardedAt: '2027-01-04T09:40:00.000Z',
    completion: { fareEur: 98.55, notes: 'Espera en el arcén.\nDos maletas.' },
    signature: 'M10 20L30 40',
  });
});

test('stops tapped offline keep their times, and one that was replaced meanwhile holds up nothing', async () => {
  const stops = [0, 1].map((index) => ({ address: `Stop ${index}`, lat: 40.5 + index / 100, lng: -3.6 }));
  const job = await jobIn(fleet, 'passenger_on_board', { stops });
  const app = await launchAndLoseCoverage();
  for (const [index, undo] of [
    [0, false],
    [0, true],
    [0, false],
    [1, false],
  ] as const) {
    server.clock.advance(MINUTE);
    await app.queue.add(app.shown(job.id)!, { kind: 'stop', ...stops[index]!, index, undo });
  }
  const tapped = app.shown(job.id)!.stopTimes!;
  expect(tapped).toHaveLength(2);
  await tap(app, job, {});
  const body = { stops: [stops[0]!, { ...stops[1]!, lng: -3.5 }], version: job.version };
  await fleet.operator.call(jobsApi.edit, { params: { id: job.id }, body });
  await reconnect(app);

  expect(await currentJob(fleet, job)).toMatchObject({ status: 'completed', stopTimes: [tapped[0]] });
  expect(await lateReportsOn(job)).toMatchObject([{ details: { report: { stop: 1 } } }]);
});
