import { authApi } from '@taxi/domain/api/auth';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { addMs, HOUR, MINUTE } from '@taxi/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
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
  requestDetails,
} from '../../../test/builders';

const server = await startTestServer();
afterAll(() => server.close());
const { clock } = server;

const send = (who, endpoint, job, body = {}) =>
  who.call(endpoint, { params: job, body: { version: job.version, ...body } });
const refusalOf = (call) =>
  call.then(
    () => null,
    ({ problem }) => problem,
  );
const badField = async (call) => (await refusalOf(call)).errors.map(({ field }) => field).join();
const timeline = async (who, job) => (await who.call(jobsApi.get, { params: job })).events;

describe('assigning', () => {
  test('needs a driver on duty and an active vehicle with enough seats, both its own', async () => {
    const [world, strangers] = [await buildWorld(server), await buildWorld(server)];
    const job = await jobIn(world, 'accepted', { passengers: 6 });
    const van = await addVehicle(world.dispatcher, { seats: 6 });
    const codeWith = async (crew) =>
      (await refusalOf(assign({ ...world, vehicle: van, ...crew }, job)))?.code;

    expect(await codeWith({ vehicle: world.vehicle })).toBe('not_enough_seats');
    expect(await codeWith({ vehicle: await addVehicle(world.dispatcher, { seats: 8, active: false }) })).toBe(
      'vehicle_unavailable',
    );
    expect(await codeWith({ vehicle: await addVehicle(strangers.dispatcher, { seats: 8 }) })).toBe(
      'vehicle_unavailable',
    );
    expect(await codeWith({ driver: strangers.driver })).toBe('driver_unavailable');
    expect(await codeWith({ driver: world.dispatcher })).toBe('driver_unavailable');
    await world.driver.call(authApi.updateMe, { body: { onDuty: false } });
    expect(await codeWith({})).toBe('driver_off_duty');
    await world.driver.call(authApi.updateMe, { body: { onDuty: true } });
    expect(await codeWith({})).toBeUndefined();
  });

  test('of two assignments of one job at once, one wins and the other is told of the conflict', async () => {
    const world = await buildWorld(server);
    const rival = { ...world, driver: await addMember(server, world.dispatcher, 'driver') };
    const job = await jobIn(world, 'accepted');
    const outcomes = await Promise.all([world, rival].map((crew) => refusalOf(assign(crew, job))));
    expect(outcomes.filter(Boolean)).toMatchObject([{ status: 409, code: 'version_conflict' }]);
    expect((await timeline(world.dispatcher, job)).filter(({ type }) => type === 'assignment')).toHaveLength(
      1,
    );
  });

  test('of twelve jobs given to one driver at once, three stick, and one of those can still be given again', async () => {
    const world = await buildWorld(server);
    const jobs = await Promise.all(Array.from({ length: 12 }, () => jobIn(world, 'accepted')));
    const outcomes = await Promise.all(jobs.map((job) => refusalOf(assign(world, job))));
    expect(outcomes.filter(Boolean).map(({ code }) => code)).toEqual(Array(9).fill('driver_at_limit'));

    const { items } = await world.driver.call(jobsApi.list);
    expect(items).toHaveLength(3);
    expect(await refusalOf(assign(world, items[0]))).toBeNull();
  });

  test('a reassignment on site starts the job again, alerts both drivers and hides it from the first', async () => {
    const world = await buildWorld(server);
    const relief = await addMember(server, world.dispatcher, 'driver');
    const job = await assign({ ...world, driver: relief }, await jobIn(world, 'on_site'));
    expect(job).toMatchObject({ status: 'assigned', driverId: relief.id, enRouteAt: null, onSiteAt: null });
    expect(await world.driver.refusal(jobsApi.get, { params: job })).toMatchObject({ status: 404 });
    expect((await world.driver.call(alertsApi.list)).items[0].kind).toBe('unassigned');
    expect((await relief.call(alertsApi.list)).items[0].kind).toBe('assigned');
  });

  test('an owner-driver accepts and takes a job in one call', async () => {
    const [operator, owner] = [
      await foundOrganisation(server, 'assistance'),
      await foundOrganisation(server, 'provider', { drives: true }),
    ];
    await Promise.all([link(operator, owner), owner.call(authApi.updateMe, { body: { onDuty: true } })]);
    const vehicle = await addVehicle(owner);
    const world = { operator, dispatcher: owner };

    const tooMany = await jobIn(world, 'received', { passengers: 7 });
    expect((await refusalOf(send(owner, jobsApi.take, tooMany))).code).toBe('not_enough_seats');
    const job = await send(owner, jobsApi.take, await jobIn(world, 'received'));
    expect(job).toMatchObject({ status: 'assigned', driverId: owner.id, vehicleId: vehicle.id, version: 2 });
    await advance(owner, job, 'en_route', { lat: 40, lng: -3 });
    expect((await timeline(owner, job)).at(-1)).toMatchObject({ onBehalf: false, lat: 40 });
  });

  test('a pencilled driver, even off duty, sees the time and nothing else', async () => {
    const world = await buildWorld(server);
    const { dispatcher, driver, operator } = world;
    await driver.call(authApi.updateMe, { body: { onDuty: false } });
    const scheduledAt = addMs(clock.now(), 20 * HOUR);
    const job = await send(dispatcher, jobsApi.pencil, await jobIn(world, 'accepted', { scheduledAt }), {
      driverId: driver.id,
    });

    expect(job).toMatchObject({ status: 'accepted', driverId: null, pencilledDriverId: driver.id });
    expect((await driver.call(jobsApi.bookings)).items).toEqual([
      { jobId: job.id, scheduledAt, pickupTimeZone: 'Europe/Madrid' },
    ]);
    expect((await driver.call(jobsApi.list)).items).toEqual([]);
    await advance(operator, job, 'cancelled', { reason: 'Repaired' });
    expect((await driver.call(jobsApi.bookings)).items).toEqual([]);
  });

  test('a vehicle change needs a reason and seats, is logged, and an ended job keeps the plate it had', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    const change = (vehicle, reason) =>
      send(world.driver, jobsApi.changeVehicle, job, { vehicleId: vehicle.id, reason });
    const spare = await addVehicle(world.dispatcher, { plate: 'SPARE' });

    expect(await badField(change(spare, ' '))).toBe('reason');
    expect((await refusalOf(change(await addVehicle(world.dispatcher, { seats: 1 }), 'Flat'))).code).toBe(
      'not_enough_seats',
    );
    await change(spare, 'Flat tyre');
    await advance(world.dispatcher, await world.dispatcher.call(jobsApi.get, { params: job }), 'cancelled', {
      reason: 'Repaired',
    });
    await world.dispatcher.call(vehiclesApi.update, { params: spare, body: { plate: 'RENAMED' } });
    const { vehiclePlate, events } = await world.operator.call(jobsApi.get, { params: job });
    expect(vehiclePlate).toBe('SPARE');
    expect(events.at(-2)).toMatchObject({
      type: 'vehicle_change',
      fromValue: world.vehicle.plate,
      toValue: 'SPARE',
      reason: 'Flat tyre',
    });
  });

  test("a driver's bookings are listed soonest first, page by page", async () => {
    const world = await buildWorld(server);
    const times = [3, 1, 2].map((hours) => addMs(clock.now(), hours * HOUR));
    for (const scheduledAt of times) {
      const job = await jobIn(world, 'accepted', { scheduledAt });
      await send(world.dispatcher, jobsApi.pencil, job, { driverId: world.driver.id });
    }
    const first = await world.driver.call(jobsApi.bookings, { query: { limit: 2 } });
    const rest = await world.driver.call(jobsApi.bookings, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...rest.items].map(({ scheduledAt }) => scheduledAt)).toEqual(times.sort());
    expect([first.items.length, rest.nextCursor]).toEqual([2, null]);
  });
});

describe('steps', () => {
  test('rejecting and cancelling need a reason, and record who did it', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'received');
    expect(await badField(advance(world.dispatcher, job, 'rejected', { reason: '  ' }))).toBe('reason');
    expect(await badField(advance(world.operator, job, 'cancelled'))).toBe('reason');
    expect(await advance(world.operator, job, 'cancelled', { reason: 'Repaired' })).toMatchObject({
      cancelledBy: 'operator',
    });
    expect((await timeline(world.dispatcher, job)).at(-1)).toMatchObject({
      actorId: world.operator.id,
      reason: 'Repaired',
    });
  });

  test('twenty taps of one step at once make one event', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'assigned');
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () => refusalOf(advance(world.driver, job, 'en_route'))),
    );
    expect(outcomes.filter(Boolean).map(({ status }) => status)).toEqual(Array(19).fill(409));
    expect((await timeline(world.driver, job)).filter(({ toValue }) => toValue === 'en_route')).toHaveLength(
      1,
    );
  });

  test("a step made for the driver has no position, and gives way to the driver's earlier tap", async () => {
    const world = await buildWorld(server);
    let job = await jobIn(world, 'on_site');
    const tappedAt = addMs(clock.now(), 2 * MINUTE);
    clock.advance(HOUR);
    job = await advance(world.dispatcher, job, 'passenger_on_board', { lat: 40, lng: -3 });
    expect((await timeline(world.dispatcher, job)).at(-1)).toMatchObject({ onBehalf: true, lat: null });

    const dropoffAt = addMs(tappedAt, 20 * MINUTE);
    expect(await badField(complete(world.driver, job, { dropoffAt }))).toBe('dropoffAt');
    job = await send(world.driver, jobsApi.correctStepTime, job, {
      toStatus: 'passenger_on_board',
      at: tappedAt,
    });
    expect(
      (await timeline(world.driver, job)).find(({ toValue }) => toValue === 'passenger_on_board').at,
    ).toBe(tappedAt);
    expect((await complete(world.driver, job, { dropoffAt })).boardedAt).toBe(tappedAt);
  });

  test('a late report reaches the dispatcher, changes nothing, and is for former drivers only', async () => {
    const world = await buildWorld(server);
    const [relief, bystander] = [
      await addMember(server, world.dispatcher, 'driver'),
      await addMember(server, world.dispatcher, 'driver'),
    ];
    const job = await assign({ ...world, driver: relief }, await jobIn(world, 'on_site'));
    const report = { params: job, body: { completion: completionData(job) }, key: 'report' };

    expect(await bystander.refusal(jobsApi.lateReport, report)).toMatchObject({ status: 404 });
    expect(await world.driver.call(jobsApi.lateReport, report)).toEqual({ received: true });
    await world.driver.call(jobsApi.lateReport, report);
    const after = await world.dispatcher.call(jobsApi.get, { params: job });
    expect(after).toMatchObject({ version: job.version, status: 'assigned' });
    expect(after.events.filter(({ type }) => type === 'late_report')).toMatchObject([
      { details: { report: { completion: { fareEur: 57.3 } } } },
    ]);
  });

  test('a refused completion keeps its figures when it is reported late just as it was sent', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'passenger_on_board');
    await advance(world.dispatcher, job, 'cancelled', { reason: 'Wrong job' });
    const completion = completionData(job);
    await world.driver.call(jobsApi.lateReport, {
      params: job,
      body: { ...completion, version: job.version },
    });
    const { events } = await world.dispatcher.call(jobsApi.get, { params: job });
    expect(events.at(-1)).toMatchObject({
      type: 'late_report',
      toValue: 'completed',
      details: { report: { completion } },
    });
  });

  test('a no-show is reported by the driver and charged by the dispatcher alone', async () => {
    const world = await buildWorld(server);
    const charge = { reason: 'Nobody came', outcome: 'no_show', chargeEur: 20 };
    expect(
      (await refusalOf(advance(world.operator, await jobIn(world, 'accepted'), 'cancelled', charge))).status,
    ).toBe(403);
    const job = await send(world.driver, jobsApi.reportNoShow, await jobIn(world, 'on_site'));
    expect(job).toMatchObject({ status: 'on_site', noShowAt: expect.any(String) });
    expect(await advance(world.dispatcher, job, 'cancelled', charge)).toMatchObject({
      cancelOutcome: 'no_show',
      cancelChargeEur: 20,
    });
  });
});

describe('completion', () => {
  test.each([
    [{ distanceKm: -5 }],
    [{ distanceKm: 2000.1 }],
    [{ waitingMin: 1441 }],
    [{ waitingMin: 1.5 }],
    [{ fareEur: 45.505 }],
    [{ tollsEur: -0.01 }],
    [{ signedBy: ' ' }],
    [{ dropoffAt: '2020-01-01T00:00:00Z' }],
    [{ dropoffAt: '2099-01-01T00:00:00Z' }],
  ])('%j is refused, naming the field', async (bad) => {
    const world = await buildWorld(server);
    expect(await badField(complete(world.driver, await jobIn(world, 'passenger_on_board'), bad))).toBe(
      Object.keys(bad)[0],
    );
  });

  test('can be corrected for 72 hours from its receipt, keeping the signature and logging old and new', async () => {
    const world = await buildWorld(server);
    let job = await jobIn(world, 'passenger_on_board');
    clock.advance(10 * HOUR);
    job = await complete(world.driver, job, { fareEur: 80, signature: 'M1 1L5 5' });
    clock.advance(71 * HOUR);
    const edited = await send(world.dispatcher, jobsApi.editCompletion, job, { fareEur: 70.1, tollsEur: 0 });

    const detail = await world.operator.call(jobsApi.get, { params: job });
    expect(detail).toMatchObject({
      version: job.version + 1,
      completion: { fareEur: 70.1, distanceKm: 34.2 },
      signature: 'M1 1L5 5',
    });
    expect(detail.events.at(-1)).toMatchObject({
      type: 'completion_edit',
      fromValue: '{"fareEur":80}',
      toValue: '{"fareEur":70.1}',
    });
    clock.advance(HOUR + MINUTE);
    expect(
      (await refusalOf(send(world.dispatcher, jobsApi.editCompletion, edited, { fareEur: 1 }))).code,
    ).toBe('edit_window_closed');
  });
});

describe('requests', () => {
  test("an edit alerts the driver, respects the seats, and keeps the client's details off the timeline", async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    expect((await refusalOf(send(world.operator, jobsApi.edit, job, { passengers: 5 }))).code).toBe(
      'not_enough_seats',
    );
    await send(world.operator, jobsApi.edit, job, {
      clientName: 'Wanda Zielińska',
      capEur: 90,
      needs: ['pet'],
    });

    expect((await world.driver.call(alertsApi.list)).items[0].kind).toBe('edited');
    expect(JSON.stringify(await timeline(world.driver, job))).not.toMatch(/Wanda|Lucía/);
    expect((await world.dispatcher.call(jobsApi.list, { query: { q: 'zielinska' } })).items).toMatchObject([
      { capEur: 90, needs: ['pet'] },
    ]);
  });

  test("a job from a phone call starts accepted, is the provider's alone, and the dispatcher can edit it", async () => {
    const world = await buildWorld(server);
    const job = await world.dispatcher.call(jobsApi.phoneIn, {
      body: { ...requestDetails(), caseRef: '', customerName: 'Hotel Sol' },
    });
    expect(job).toMatchObject({ status: 'accepted', assistanceOrgId: null, customerName: 'Hotel Sol' });
    expect((await world.operator.call(jobsApi.list)).items).toEqual([]);
    expect((await send(world.dispatcher, jobsApi.edit, job, { notes: 'Side door' })).notes).toBe('Side door');
  });

  test('a request to cancel waits for the dispatcher', async () => {
    const world = await buildWorld(server);
    const asked = await send(world.operator, jobsApi.requestCancel, await jobIn(world, 'en_route'), {
      reason: 'Repaired',
    });
    expect(asked).toMatchObject({ status: 'en_route', cancelRequestReason: 'Repaired' });
    expect((await send(world.dispatcher, jobsApi.declineCancel, asked)).cancelRequestReason).toBeNull();
  });

  test('when a provider accepts as the request is forwarded, exactly one job stays live, and neither learns of the other', async () => {
    const world = await buildWorld(server);
    const second = await foundOrganisation(server, 'provider');
    await link(world.operator, second);
    const forward = (job) => send(world.operator, jobsApi.forward, job, { providerOrgId: second.orgId });

    for (let round = 0; round < 10; round++) {
      const job = await jobIn(world, 'received');
      const outcomes = await Promise.all(
        [forward(job), forward(job), advance(world.dispatcher, job, 'accepted')].map(refusalOf),
      );
      expect(outcomes.filter(Boolean)).toMatchObject([{ status: 409 }, { status: 409 }]);
      expect(
        (await world.operator.call(jobsApi.list, { query: { view: 'open', q: job.caseRef } })).items,
      ).toHaveLength(1);
    }

    const first = await jobIn(world, 'rejected');
    const next = await forward(first);
    expect(next).toMatchObject({
      status: 'received',
      previousJobId: first.id,
      triedProviderIds: [first.providerOrgId],
    });
    for (const [provider, own, other] of [
      [world.dispatcher, first, next],
      [second, next, first],
    ]) {
      const seen = JSON.stringify(await provider.call(jobsApi.get, { params: own }));
      for (const secret of [other.id, other.providerOrgId, other.providerName])
        expect(seen).not.toContain(secret);
    }
  });
});
