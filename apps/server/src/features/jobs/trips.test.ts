import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { ridesApi } from '@taxi/domain/api/rides';
import { roadsApi } from '@taxi/domain/api/roads';
import { trackingApi } from '@taxi/domain/api/tracking';
import { tripsApi } from '@taxi/domain/api/trips';
import { expectedPriceEur } from '@taxi/domain/billing/expected-split';
import { addMs, DAY } from '@taxi/domain/common/time';
import { needsAttention } from '@taxi/domain/jobs/needs-attention';
import { routeSheetOf } from '@taxi/domain/route-sheet/template';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { advance, buildWorld, complete, jobIn, requestDetails, type World } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';
import { remarksOf } from '../billing/exports/tables';
import { WORDS } from '../billing/exports/words';
import { TARIFF } from '../demo/cast';

let server: TestServer;
let world: World;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T09:00:00Z');
});
afterAll(() => server.close());
beforeEach(async () => void (world = await buildWorld(server)));

const on = ({ id, version }, body = {}) => ({ params: { id }, body: { version, ...body } });
const detail = (who, { id }) => who.call(jobsApi.get, { params: { id } });
const refused = (code) => ({ problem: { code } });
const badField = (field, code) => ({ problem: { errors: [{ field, code }] } });
const alertsOf = async (who) => (await who.call(alertsApi.list)).items.map(({ kind }) => kind);

const stops = [
  { address: 'Calle Madrid 3, Getafe', lat: 40.305, lng: -3.731 },
  { address: 'Calle Mayor 8, Alcorcón', lat: 40.349, lng: -3.828 },
];
const TOLEDO = { destAddress: 'Grúas Tajo, Toledo', destLat: 39.8628, destLng: -4.0273 };

test('a plain job has none of these fields', async () => {
  const job = await jobIn(world, 'completed');
  const [listed] = (await world.dispatcher.call(jobsApi.list)).items;
  for (const seen of [job, listed, await detail(world.operator, job)])
    expect(Object.keys(seen).filter((name) => /^stop|Provisional|proposed|Moved/.test(name))).toEqual([]);
});

describe('stops', () => {
  test('lengthen the quote, are found by a search, and stand on the route sheet', async () => {
    const direct = await world.operator.call(roadsApi.quote, { body: requestDetails() });
    const quoted = await world.operator.call(roadsApi.quote, { body: requestDetails({ stops }) });
    const job = await jobIn(world, 'assigned', { stops });
    expect(quoted.distanceKm).toBeGreaterThan(direct.distanceKm + 10);
    expect(job).toMatchObject({ stops, quote: { distanceKm: quoted.distanceKm } });
    expect((await world.operator.call(jobsApi.list, { query: { q: 'alcorcon' } })).items).toHaveLength(1);
    expect(JSON.stringify(routeSheetOf(job, 'es'))).toMatch(/Parada 1.*Getafe.*Parada 2.*Alcorcón/);

    const without = await world.operator.call(jobsApi.edit, on(job, { stops: [] }));
    expect(without.quote.distanceKm).toBe(direct.distanceKm);
  });

  test.each([
    [[...stops, ...stops, stops[0]], 'stops', 'too_many'],
    [[stops[0], { ...stops[1], lat: 0, lng: 0 }], 'stops.1.lat', 'no_place'],
    [[{ ...stops[0], lat: -3.7, lng: 40.3 }], 'stops.0.lat', 'too_far_apart'],
    [[{ ...stops[0], address: ' ' }], 'stops.0.address', 'required'],
  ])('that cannot be meant are refused by name (%#)', async (bad, field, code) => {
    await expect(jobIn(world, 'received', { stops: bad })).rejects.toMatchObject(badField(field, code));
  });

  test('are reached in order, stay once reached, and never hold up the completion', async () => {
    const { driver, operator } = world;
    let job = await jobIn(world, 'passenger_on_board', { stops });
    await expect(driver.call(tripsApi.tapStop, on(job, { index: 1 }))).rejects.toMatchObject(
      refused('illegal_transition'),
    );
    job = await driver.call(tripsApi.tapStop, on(job, { index: 0 }));
    await expect(operator.call(jobsApi.edit, on(job, { stops: [stops[1]] }))).rejects.toMatchObject(
      badField('stops', 'stop_reached'),
    );
    expect(await complete(driver, job)).toMatchObject({
      status: 'completed',
      stopTimes: [expect.any(String)],
    });
  });

  test('lie ahead again when the boarding is taken back', async () => {
    const job = await world.driver.call(
      tripsApi.tapStop,
      on(await jobIn(world, 'passenger_on_board', { stops }), { index: 0 }),
    );
    expect((await world.driver.call(ridesApi.undo, on(job))).stopTimes).toBeUndefined();
  });

  test('are not kept by a provider that rejects the job', async () => {
    const job = await world.operator.call(jobsApi.edit, on(await jobIn(world, 'received'), { stops }));
    await advance(world.dispatcher, job, 'rejected', { reason: 'Too far' });
    expect(JSON.stringify(await detail(world.dispatcher, job))).not.toMatch(/Mayor 8|40\.349/);
    expect((await world.dispatcher.call(jobsApi.list, { query: { q: 'alcorcon' } })).items).toEqual([]);
    expect((await detail(world.operator, job)).stops).toEqual(stops);
  });
});

test('a provisional destination is priced again when it is settled', async () => {
  const job = await jobIn(world, 'en_route', {
    destProvisional: true,
    fixedPriceEur: 30,
    destLat: 40.43,
    destLng: -3.7,
  });
  expect(await world.operator.call(jobsApi.edit, on(job, {}))).toMatchObject({
    destProvisional: true,
    version: job.version,
  });
  const settled = await world.operator.call(jobsApi.edit, on(job, { ...TOLEDO, destProvisional: false }));
  expect(settled.destProvisional).toBeUndefined();
  expect(settled.quote.distanceKm).toBeGreaterThan(70);
  expect(settled.fixedPriceEur).toBeNull();
  expect(await alertsOf(world.driver)).toContain('edited');
});

test('a client who has moved keeps their taxi, and the driver their arrival', async () => {
  const { driver, operator } = world;
  const bar = { pickupAddress: 'Bar Sol', pickupLat: 40.43, pickupLng: -3.69 };
  const job = await driver.call(jobsApi.reportNoShow, on(await jobIn(world, 'on_site')));
  const moved = await operator.call(tripsApi.clientMoved, on(job, bar));
  expect(moved).toMatchObject({ ...bar, status: 'on_site', onSiteAt: job.onSiteAt, noShowAt: null });
  expect(moved.quote).not.toEqual(job.quote);
  expect(await alertsOf(driver)).toContain('client_moved');

  const { token } = await operator.call(trackingApi.createLink, { params: { id: job.id } });
  expect(await operator.call(trackingApi.view, { params: { token } })).toMatchObject({ status: 'en_route' });
  const boarded = await advance(driver, moved, 'passenger_on_board');
  await expect(operator.call(tripsApi.clientMoved, on(boarded, bar))).rejects.toMatchObject(
    refused('illegal_transition'),
  );
});

test('a provider cannot end an agreed price by moving a pin, and the company can', async () => {
  const far = { pickupAddress: 'Área de servicio, Guadalajara', pickupLat: 40.9, pickupLng: -2.8 };
  let job = await jobIn(world, 'on_site', { fixedPriceEur: 60 });
  job = await world.driver.call(tripsApi.clientMoved, on(job, far));
  expect(job.fixedPriceEur).toBe(60);
  job = await world.operator.call(tripsApi.clientMoved, on(job, { ...far, pickupLat: 40, pickupLng: -4 }));
  expect(job.fixedPriceEur).toBeNull();
});

test('a statement line names stops and a provisional destination, and a plain one neither', async () => {
  await jobIn(world, 'completed', { stops, destProvisional: true, caseRef: 'VIA' });
  await jobIn(world, 'completed', { caseRef: 'PLAIN' });
  const { lines } = await world.operator.call(statementsApi.get, { query: { month: '2027-03' } });
  const lineOf = (wanted) => lines.find(({ caseRef }) => caseRef === wanted);
  expect(lineOf('VIA')).toMatchObject({ stops: stops.map(({ address }) => address), destProvisional: true });
  expect(Object.keys(lineOf('PLAIN')!).filter((name) => /^stop|Provisional/.test(name))).toEqual([]);
  expect(remarksOf(lineOf('VIA')!, '2027-03', WORDS.en)).toMatch(/Via .*Getafe.*Alcorcón · Provisional/);
});

describe('a proposed destination', () => {
  const proposed = async () =>
    world.driver.call(tripsApi.proposeDestination, on(await jobIn(world, 'passenger_on_board'), TOLEDO));

  test('changes nothing until the operator approves it, at the price shown', async () => {
    await world.dispatcher.call(tariffsApi.save, { body: { ...TARIFF, startsOn: '2027-03-10' } });
    const first = await proposed();
    expect(first.destAddress).toBe(requestDetails().destAddress);
    expect(await alertsOf(world.operator)).toContain('destination_proposed');
    const facts = { fleet: { members: [], vehicles: [] }, alerts: [], flagged: {} };
    expect(needsAttention(world.operator.member, [first], facts, server.clock.now())).toMatchObject([
      { reason: 'destination_proposed' },
    ]);
    for (const who of [world.driver, world.dispatcher])
      await expect(who.call(tripsApi.approveDestination, on(first))).rejects.toMatchObject(
        refused('forbidden'),
      );

    const job = await world.operator.call(jobsApi.edit, on(first, { stops }));
    expect(job.proposedDest.fareEur).toBeGreaterThan(first.proposedDest.fareEur);
    const approved = await world.operator.call(tripsApi.approveDestination, on(job));
    expect(approved).toMatchObject(TOLEDO);
    expect(approved.proposedDest).toBeUndefined();
    expect(expectedPriceEur(approved)).toBe(job.proposedDest.fareEur);
    expect(await alertsOf(world.driver)).toContain('destination_approved');
  });

  test.each([
    ['operator', 'destination_declined'],
    ['dispatcher', 'destination_withdrawn'],
  ])('is dropped by the %s', async (who, type) => {
    const job = await detail(
      world.driver,
      await world[who].call(tripsApi.dropProposal, on(await proposed())),
    );
    expect([job.proposedDest, job.destAddress, job.events.at(-1).type]).toEqual([
      undefined,
      requestDetails().destAddress,
      type,
    ]);
  });

  test('lapses when the ride ends', async () => {
    const job = await complete(world.driver, await proposed());
    expect(job.proposedDest).toBeUndefined();
  });
});

test("a driver's pencilled bookings name their pickup's time zone", async () => {
  const inLasPalmas = { pickupLat: 28.12, pickupLng: -15.43, destLat: 27.93, destLng: -15.39 };
  const job = await jobIn(world, 'accepted', { ...inLasPalmas, scheduledAt: addMs(server.clock.now(), DAY) });
  await world.dispatcher.call(jobsApi.pencil, on(job, { driverId: world.driver.id }));
  expect((await world.driver.call(jobsApi.bookings)).items).toEqual([
    { jobId: job.id, scheduledAt: job.scheduledAt, pickupTimeZone: 'Atlantic/Canary' },
  ]);
});
