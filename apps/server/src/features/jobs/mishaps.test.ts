import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { deskApi } from '@taxi/domain/api/desk';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { privacyApi } from '@taxi/domain/api/privacy';
import { ridesApi } from '@taxi/domain/api/rides';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import { latePickupOf } from '@taxi/domain/jobs/driver-claims';
import type { Job } from '@taxi/domain/jobs/model';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addMember,
  addVehicle,
  advance,
  assign,
  buildWorld,
  complete,
  completionData,
  foundOrganisation,
  jobIn,
  link,
  type Staff,
  type World,
} from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';
import { TARIFF } from '../demo/cast';

const SIGNATURE = 'M10 20L30 40';
let server: TestServer;
let world: World;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T09:00:00Z');
});
afterAll(() => server.close());
beforeEach(async () => void (world = await buildWorld(server)));

const on = <Body extends object>({ id, version }: Job, body?: Body) => ({
  params: { id },
  body: { version, ...body! },
});
const detail = (who: Staff, { id }: Job) => who.call(jobsApi.get, { params: { id } });
const refused = (code: string) => ({ problem: { code } });
const alertsOf = async (who: Staff) => (await who.call(alertsApi.list)).items.map(({ kind }) => kind);
const openClaims = async () => (await world.dispatcher.call(ridesApi.openClaims)).items;
const billed = async (month = '2027-03') =>
  (await world.operator.call(statementsApi.get, { query: { month } })).lines;
const cancel = (job: Job, extra = {}) =>
  advance(world.dispatcher, job, 'cancelled', { reason: 'No news', ...extra });

function later(minutes: number) {
  server.clock.advance(minutes * MINUTE);
  return server.clock.now();
}

async function reassign(job: Job) {
  const [driver, vehicle] = [
    await addMember(server, world.dispatcher, 'driver'),
    await addVehicle(world.dispatcher),
  ];
  return { other: driver, job: await assign({ ...world, driver, vehicle }, job) };
}

const report = (job: Job, body: object) =>
  world.driver.call(jobsApi.lateReport, { params: { id: job.id }, body });

async function reportRide(job: Job, overrides = {}) {
  const boardedAt = later(5);
  await report(job, { toStatus: 'passenger_on_board', at: boardedAt });
  const figures = completionData(job, { dropoffAt: later(80), distanceKm: 120, fareEur: 150, ...overrides });
  await report(job, { ...figures, at: server.clock.now(), gpsKm: 119, signature: SIGNATURE });
  later(30);
  return { boardedAt, figures };
}

async function accept(job: Job, extra = {}) {
  const eventId = (await openClaims()).at(-1)!.id;
  return world.dispatcher.call(
    ridesApi.acceptReport,
    on(await detail(world.dispatcher, job), { eventId, ...extra }),
  );
}

describe('a passenger who boarded out of coverage', () => {
  const BOARDING = { toStatus: 'passenger_on_board' };
  const kinds = async () => (await openClaims()).map(({ kind }) => kind);

  test('is put before the dispatcher until the job is given back', async () => {
    const { job } = await reassign(await jobIn(world, 'en_route'));
    await report(job, { toStatus: 'on_site' });
    expect(await kinds()).toEqual([]);
    await report(job, BOARDING);
    expect(await kinds()).toEqual(['boarding']);
    await expect(accept(job)).rejects.toMatchObject(refused('nothing_to_accept'));
    await assign(world, job);
    expect(await kinds()).toEqual([]);
  });

  async function companyKnows(job: Job) {
    const seen = await detail(world.operator, job);
    const { items } = await world.operator.call(deskApi.openAlerts);
    return {
      isPickedUp: latePickupOf(seen, seen.events) !== null,
      alerts: items.map(({ kind }) => kind).filter((kind) => kind.startsWith('late_')),
    };
  }

  test('is told to a company that is looking for another taxi, and so is a slip', async () => {
    const job = await cancel(await jobIn(world, 'en_route'));
    await report(job, { toStatus: 'on_site' });
    expect(await companyKnows(job)).toEqual({ isPickedUp: false, alerts: [] });
    await report(job, BOARDING);
    expect(await companyKnows(job)).toEqual({ isPickedUp: true, alerts: ['late_pickup'] });
    later(1);
    await report(job, { ...BOARDING, undo: true });
    expect(await companyKnows(job)).toEqual({ isPickedUp: false, alerts: ['late_pickup_undone'] });
    expect(await detail(world.operator, job)).toMatchObject({ needsTaxi: true, version: job.version });
  });

  test('is told to a company that has sent another taxi, of which the provider learns nothing', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    const other = await foundOrganisation(server, 'provider');
    await link(world.operator, other);
    await world.operator.call(jobsApi.forward, on(job, { providerOrgId: other.orgId }));
    await report(job, completionData(job));
    expect(await companyKnows(job)).toEqual({ isPickedUp: true, alerts: ['late_pickup'] });
    expect((await detail(world.dispatcher, job)).events.map(({ type }) => type)).not.toContain('late_pickup');
  });

  test('is forgotten when taken back, and gives way to the ride', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    await report(job, BOARDING);
    later(1);
    await report(job, { ...BOARDING, undo: true });
    expect(await kinds()).toEqual([]);
    await reportRide(job);
    expect(await kinds()).toEqual(['ride']);
  });
});

test('a job that was handed back is not offered to the same driver first', async () => {
  const other = await addMember(server, world.dispatcher, 'driver', 'zoe');
  await addVehicle(world.dispatcher);
  const job = await world.driver.call(
    ridesApi.handBack,
    on(await jobIn(world, 'en_route'), { reason: 'Unwell' }),
  );
  const { drivers } = await world.dispatcher.call(jobsApi.assignOptions, { params: { id: job.id } });
  expect(drivers.map(({ id }) => id)).toEqual([other.id, world.driver.id]);
});

describe('undo', () => {
  test('a driver takes back a step, and takes it again at its true time', async () => {
    const boarded = await jobIn(world, 'passenger_on_board');
    const undone = await world.driver.call(ridesApi.undo, on(boarded));
    expect(undone).toMatchObject({ status: 'on_site', statusAt: boarded.onSiteAt, boardedAt: null });

    const at = later(12);
    expect(await advance(world.driver, undone, 'passenger_on_board', { at })).toMatchObject({
      boardedAt: at,
    });
    expect((await detail(world.operator, undone)).events.slice(-3)).toMatchObject([
      { type: 'status', toValue: 'passenger_on_board' },
      { type: 'undo', fromValue: 'passenger_on_board', toValue: 'on_site' },
      { type: 'status', toValue: 'passenger_on_board' },
    ]);
  });

  test('a dispatcher must say why, and the driver is told', async () => {
    const job = await world.driver.call(jobsApi.reportNoShow, on(await jobIn(world, 'on_site')));
    await expect(world.dispatcher.call(ridesApi.undo, on(job))).rejects.toMatchObject(
      refused('invalid_request'),
    );
    await expect(world.operator.call(ridesApi.undo, on(job))).rejects.toMatchObject(refused('forbidden'));
    expect(await world.dispatcher.call(ridesApi.undo, on(job, { reason: 'Wrong street' }))).toMatchObject({
      status: 'en_route',
      onSiteAt: null,
      noShowAt: null,
    });
    expect(await alertsOf(world.driver)).toContain('step_undone');
  });

  test.each(['assigned', 'completed'] as const)('nothing is taken back from %s', async (status) => {
    await expect(world.driver.call(ridesApi.undo, on(await jobIn(world, status)))).rejects.toMatchObject(
      refused('illegal_transition'),
    );
  });

  test("a dispatcher corrects a step's time within its neighbours', after completion too", async () => {
    let job = await jobIn(world, 'on_site');
    const trueAt = later(10);
    later(10);
    job = await advance(world.driver, job, 'passenger_on_board');
    job = await complete(world.driver, job, { dropoffAt: later(30) });
    const move = (at: string, who = world.dispatcher) =>
      who.call(
        ridesApi.setStepTime,
        on(job, { toStatus: 'passenger_on_board' as const, at, reason: 'Tapped late' }),
      );

    for (const at of [addMs(job.onSiteAt!, -2 * MINUTE), later(1)])
      await expect(move(at)).rejects.toMatchObject(refused('invalid_request'));
    await expect(move(trueAt, world.driver)).rejects.toMatchObject(refused('forbidden'));
    expect(await move(trueAt)).toMatchObject({ boardedAt: trueAt, status: 'completed' });
    expect((await detail(world.operator, job)).events.at(-1)).toMatchObject({
      fromValue: job.boardedAt,
      toValue: trueAt,
      reason: 'Tapped late',
    });
  });
});

describe('a ride reported late', () => {
  test('on a cancelled job is billed once, instead of the charge, with its times and signature', async () => {
    const job = await cancel(await jobIn(world, 'on_site'), { outcome: 'no_show', chargeEur: 15 });
    const { boardedAt, figures } = await reportRide(job);
    const [claim] = await openClaims();
    expect(claim).toMatchObject({ kind: 'ride', jobId: job.id });
    await expect(
      world.driver.call(ridesApi.acceptReport, on(job, { eventId: claim!.id })),
    ).rejects.toMatchObject(refused('forbidden'));

    const accepted = await accept(job);
    expect(await detail(world.operator, job)).toMatchObject({
      status: 'cancelled',
      onSiteAt: job.onSiteAt,
      boardedAt,
      completion: { ...figures, gpsKm: 119 },
      signature: SIGNATURE,
    });
    expect(await billed()).toMatchObject([
      { jobId: job.id, kind: 'ride', fareEur: 150, warnings: ['far_from_route', 'late_report'] },
    ]);
    expect(await openClaims()).toEqual([]);
    await expect(
      world.dispatcher.call(ridesApi.acceptReport, on(accepted, { eventId: claim!.id })),
    ).rejects.toMatchObject(refused('nothing_to_accept'));
  });

  test('on a reassigned job completes it for the driver and car that drove, and frees the other', async () => {
    const first = await jobIn(world, 'on_site');
    const { job, other } = await reassign(first);
    await world.dispatcher.call(membersApi.update, {
      params: world.driver,
      body: { defaultVehicleId: null },
    });
    const { boardedAt } = await reportRide(job);

    const { driverId, vehiclePlate, enRouteAt, onSiteAt } = first;
    expect(await accept(job)).toMatchObject({
      status: 'completed',
      driverId,
      vehiclePlate,
      enRouteAt,
      onSiteAt,
      boardedAt,
    });
    expect(await alertsOf(other)).toContain('unassigned');
    expect(await billed()).toMatchObject([{ fareEur: 150 }]);
  });

  test('replaces the figures that the office put in, and the timeline keeps those and their signature', async () => {
    const boarded = await jobIn(world, 'passenger_on_board');
    const job = await world.dispatcher.call(
      jobsApi.complete,
      on(boarded, { ...completionData(boarded), signature: 'M1 1L2 2' }),
    );
    await reportRide(job);
    await accept(job);

    const { events, signature } = await detail(world.dispatcher, job);
    expect(signature).toBe(SIGNATURE);
    expect(events.at(-1)!.details!.replaced).toMatchObject({
      signature: 'M1 1L2 2',
      completion: { fareEur: 57.3 },
    });
    expect(await billed()).toMatchObject([{ fareEur: 150 }]);

    await world.operator.call(privacyApi.eraseClient, { body: { clientPhone: job.clientPhone } });
    expect(JSON.stringify(await detail(world.dispatcher, job))).not.toMatch(/M1 1|M10 20|Lucía/);
  });

  test("by a deactivated driver arrives, though they can see nothing, nor report on others' jobs", async () => {
    const [job, notTheirs] = [await jobIn(world, 'on_site'), await jobIn(world, 'accepted')];
    await world.dispatcher.call(membersApi.update, { params: world.driver, body: { active: false } });
    await reportRide(job);
    await expect(detail(world.driver, job)).rejects.toMatchObject(refused('not_found'));
    await expect(report(notTheirs, { noShow: true })).rejects.toMatchObject(refused('not_found'));
    expect(await accept(job)).toMatchObject({ status: 'completed', completion: { fareEur: 150 } });
  });

  test('by a phone whose clock is years out is billed in the month of the report', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    await reportRide(job, { dropoffAt: '2007-03-10T10:00:00Z' });
    await accept(job);
    expect(await billed()).toMatchObject([{ fareEur: 150 }]);
  });

  test('leaves the list when declined, and can still be accepted', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    await reportRide(job);
    const eventId = (await openClaims())[0]!.id;
    await world.dispatcher.call(ridesApi.declineReport, { params: { id: job.id }, body: { eventId } });
    expect([await openClaims(), await billed()]).toEqual([[], []]);
    await world.dispatcher.call(ridesApi.acceptReport, on(job, { eventId }));
    expect(await billed()).toHaveLength(1);
  });

  test('without all its figures cannot be billed', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    await report(job, { fareEur: 80 });
    const eventId = (await detail(world.dispatcher, job)).events.at(-1)!.id;
    await expect(world.dispatcher.call(ridesApi.acceptReport, on(job, { eventId }))).rejects.toMatchObject(
      refused('nothing_to_accept'),
    );
  });
});

describe('a no-show', () => {
  test("reported late is billed at the tariff's fee, and ends a job that is still open", async () => {
    await world.dispatcher.call(tariffsApi.save, {
      body: { ...TARIFF, noShowFeeEur: 18, startsOn: '2027-03-01' },
    });
    const { job } = await reassign(await jobIn(world, 'on_site'));
    const at = later(20);
    await report(job, { noShow: true, at });
    expect(await accept(job)).toMatchObject({ status: 'cancelled', noShowAt: at, driverId: world.driver.id });
    expect(await billed()).toMatchObject([{ kind: 'no_show', fareEur: 18 }]);
  });

  test('cancelled without its charge gets it afterwards, once', async () => {
    const job = await cancel(await jobIn(world, 'on_site'));
    const charge = { outcome: 'no_show' as const, chargeEur: 22 };
    const charged = await world.dispatcher.call(ridesApi.addCharge, on(job, charge));
    expect(await billed()).toMatchObject([{ kind: 'no_show', fareEur: 22 }]);
    await expect(world.dispatcher.call(ridesApi.addCharge, on(charged, charge))).rejects.toMatchObject(
      refused('illegal_transition'),
    );
  });

  test('that was reported in time can be accepted after a cancellation with no charge', async () => {
    const job = await cancel(
      await world.driver.call(jobsApi.reportNoShow, on(await jobIn(world, 'on_site'))),
    );
    const { id: eventId } = (await detail(world.dispatcher, job)).events.find(
      ({ type }) => type === 'no_show',
    )!;
    await world.dispatcher.call(ridesApi.acceptReport, on(job, { eventId, chargeEur: 12 }));
    expect(await billed()).toMatchObject([{ kind: 'no_show', fareEur: 12 }]);
  });
});

test('a job that is handed back waits for a driver, and the company is not told why', async () => {
  const job = await world.driver.call(
    ridesApi.handBack,
    on(await jobIn(world, 'en_route'), { reason: 'Migraine' }),
  );
  expect(job).toMatchObject({ status: 'accepted', driverId: null, vehiclePlate: null, enRouteAt: null });
  expect(await alertsOf(world.dispatcher)).toContain('handed_back');
  expect(JSON.stringify(await detail(world.dispatcher, job))).toContain('Migraine');
  expect(JSON.stringify(await detail(world.operator, job))).not.toContain('Migraine');
  await expect(detail(world.driver, job)).rejects.toMatchObject(refused('not_found'));

  await reassign(job);
  expect(await report(job, { toStatus: 'on_site' })).toEqual({ received: true });
  await expect(
    world.driver.call(ridesApi.handBack, on(await jobIn(world, 'passenger_on_board'), { reason: 'Tired' })),
  ).rejects.toMatchObject(refused('illegal_transition'));
});

test("a driver's request for a correction stays on the dispatcher's list until the figures are edited", async () => {
  const job = await jobIn(world, 'completed');
  await world.driver.call(ridesApi.askForCorrection, {
    params: { id: job.id },
    body: { reason: 'Tolls were 3,20' },
  });
  expect(await alertsOf(world.dispatcher)).toContain('correction_requested');
  expect(await openClaims()).toMatchObject([{ kind: 'correction', jobId: job.id }]);
  await world.dispatcher.call(jobsApi.editCompletion, on(job, { tollsEur: 3.2 }));
  expect(await openClaims()).toEqual([]);
});
