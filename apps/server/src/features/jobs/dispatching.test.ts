import { authApi } from '@taxi/domain/api/auth';
import { escalationApi } from '@taxi/domain/api/escalation';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { invitesApi, membersApi } from '@taxi/domain/api/orgs';
import { privacyApi } from '@taxi/domain/api/privacy';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { addMs, HOUR, MINUTE } from '@taxi/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import {
  addMember,
  addVehicle,
  advance,
  assign,
  buildWorld,
  complete,
  foundOrganisation,
  jobIn,
  signIn,
} from '../../../test/builders';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
afterAll(() => server.close());

const inMs = (ms) => addMs(server.clock.now(), ms);
const send = (who, endpoint, job, body = {}) =>
  who.call(endpoint, { params: job, body: { version: job.version, ...body } });
const problemOf = (call) =>
  call.then(
    () => null,
    ({ problem }) => problem,
  );
const read = ({ dispatcher }, job) => dispatcher.call(jobsApi.get, { params: job });
const updateMember = ({ dispatcher }, { id }, body) =>
  dispatcher.call(membersApi.update, { params: { id }, body });
const updateVehicle = ({ dispatcher }, { id }, body) =>
  dispatcher.call(vehiclesApi.update, { params: { id }, body });
const withAnotherDriver = async (world) => ({
  ...world,
  driver: await addMember(server, world.dispatcher, 'driver'),
});
const alerted = async ({ dispatcher }, kind) =>
  (await dispatcher.call(alertsApi.list)).items
    .filter((alert) => alert.kind === kind)
    .map(({ jobId }) => jobId);

describe('one car, one driver', () => {
  test('a car on a ride or due within the hour is refused to another driver, but not for a later booking', async () => {
    const world = await buildWorld(server);
    const other = await withAnotherDriver(world);
    await jobIn(world, 'assigned', { scheduledAt: inMs(5 * HOUR) });
    await jobIn(other, 'assigned', { scheduledAt: inMs(50 * MINUTE) });

    const job = await jobIn(world, 'accepted');
    expect(await problemOf(assign(world, job))).toMatchObject({ status: 422, code: 'vehicle_in_use' });
    expect(
      await problemOf(assign(world, await jobIn(world, 'accepted', { scheduledAt: inMs(2 * HOUR) }))),
    ).toBeNull();

    const spare = await addVehicle(world.dispatcher);
    const { drivers } = await world.dispatcher.call(jobsApi.assignOptions, { params: job });
    expect(drivers.find(({ id }) => id === world.driver.id).vehicleId).toBe(spare.id);
    const assigned = await assign({ ...world, vehicle: spare }, job);
    const change = send(world.driver, jobsApi.changeVehicle, assigned, {
      vehicleId: world.vehicle.id,
      reason: 'Mine',
    });
    expect((await problemOf(change)).code).toBe('vehicle_in_use');
    const { vehicles } = await world.driver.call(jobsApi.vehicleOptions, { params: job });
    expect(vehicles.find(({ id }) => id === world.vehicle.id).usedBy).toMatchObject([other.driver.id]);
  });

  test('of six drivers given one car at once, by assigning or by changing to it, one gets it', async () => {
    const world = await buildWorld(server);
    const attempts = [];
    for (let count = 0; count < 6; count++) {
      const crew = await withAnotherDriver(world);
      if (count % 2) {
        const job = await jobIn(crew, 'accepted');
        attempts.push(() => assign(crew, job));
      } else {
        const job = await jobIn({ ...crew, vehicle: await addVehicle(world.dispatcher) }, 'en_route');
        attempts.push(() =>
          send(crew.driver, jobsApi.changeVehicle, job, { vehicleId: world.vehicle.id, reason: 'Flat' }),
        );
      }
    }
    const problems = await Promise.all(attempts.map((attempt) => problemOf(attempt())));
    expect(problems.filter(Boolean).map(({ code }) => code)).toEqual(Array(5).fill('vehicle_in_use'));
  });

  test('two bookings that come due in one car alert the office, and both drivers can still set off', async () => {
    const world = await buildWorld(server);
    const other = await withAnotherDriver(world);
    const scheduledAt = inMs(3 * HOUR);
    const jobs = [
      await jobIn(world, 'assigned', { scheduledAt }),
      await jobIn(other, 'assigned', { scheduledAt }),
    ];
    await server.passTime(151 * MINUTE);
    expect((await alerted(world, 'stranded')).sort()).toEqual(jobs.map(({ id }) => id).sort());
    await advance(world.driver, jobs[0], 'en_route');
    expect((await advance(other.driver, jobs[1], 'en_route')).status).toBe('en_route');
  });
});

test('reassigning to the same driver changes only the car, and names both plates', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'on_site');
  expect((await assign(world, job)).version).toBe(job.version);

  const vehicle = await addVehicle(world.dispatcher);
  const { status, enRouteAt, onSiteAt, assignedAt } = job;
  expect(await assign({ ...world, vehicle }, job)).toMatchObject({
    status,
    enRouteAt,
    onSiteAt,
    assignedAt,
    vehicleId: vehicle.id,
  });
  expect((await read(world, job)).events.at(-1)).toMatchObject({
    type: 'vehicle_change',
    fromValue: world.vehicle.plate,
    toValue: vehicle.plate,
  });
});

describe('a promise', () => {
  test('ends when the booking moves or the driver changes, and raises no alarm', async () => {
    const world = await buildWorld(server);
    const promised = async (status) =>
      send(world.dispatcher, jobsApi.promise, await jobIn(world, status, { scheduledAt: inMs(2 * HOUR) }), {
        promisedAt: inMs(2 * HOUR),
      });

    const moved = await send(world.operator, jobsApi.edit, await promised('accepted'), {
      scheduledAt: inMs(8 * HOUR),
    });
    const reassigned = await assign(await withAnotherDriver(world), await promised('assigned'));
    expect([moved.promisedAt, reassigned.promisedAt]).toEqual([null, null]);
    expect((await read(world, moved)).events.at(-1)).toMatchObject({ type: 'promise', toValue: null });

    const kept = await assign(
      world,
      await send(world.operator, jobsApi.edit, await promised('accepted'), { notes: 'Gate 2' }),
    );
    await server.passTime(3 * HOUR);
    expect(await alerted(world, 'promise_passed')).toEqual([kept.id]);
  });

  test('in the past is refused, whichever way it is made', async () => {
    const world = await buildWorld(server);
    const { dispatcher, driver, vehicle } = world;
    const promisedAt = inMs(-5 * MINUTE);
    const accepted = await jobIn(world, 'accepted');
    const problems = [
      await problemOf(advance(dispatcher, await jobIn(world, 'received'), 'accepted', { promisedAt })),
      await problemOf(send(dispatcher, jobsApi.promise, accepted, { promisedAt })),
      await problemOf(
        send(dispatcher, jobsApi.assign, accepted, {
          promisedAt,
          driverId: driver.id,
          vehicleId: vehicle.id,
        }),
      ),
    ];
    expect(problems).toMatchObject(
      Array(3).fill({ status: 400, errors: [{ field: 'promisedAt', code: 'already_past' }] }),
    );
  });
});

test('open jobs follow a corrected plate, in search too, and ended ones do not', async () => {
  const world = await buildWorld(server);
  const [ended, open] = [await jobIn(world, 'completed'), await jobIn(world, 'en_route')];
  await updateVehicle(world, world.vehicle, { plate: '4821 LMN', equipment: ['wheelchair'] });
  expect((await read(world, ended)).vehiclePlate).toBe(world.vehicle.plate);
  const followed = await read(world, open);
  expect(followed).toMatchObject({ status: 'en_route', vehiclePlate: '4821 LMN', version: open.version + 1 });
  expect(followed.events.at(-1).type).toBe('vehicle_correction');
  expect((await world.operator.call(jobsApi.list, { query: { q: '4821 LMN' } })).items).toMatchObject([
    { id: open.id },
  ]);
  expect((await world.driver.call(vehiclesApi.list)).items).toMatchObject([{ equipment: ['wheelchair'] }]);
});

describe('a booking that loses its driver or its car', () => {
  const booking = (world, status) => jobIn(world, status, { scheduledAt: inMs(4 * HOUR) });

  test.each([
    ['the driver is removed', (world) => updateMember(world, world.driver, { active: false })],
    ['the driver goes off duty', ({ driver }) => driver.call(authApi.updateMe, { body: { onDuty: false } })],
    ['the driver signs out', ({ driver }) => driver.call(authApi.signOut)],
    ['the car is removed', (world) => updateVehicle(world, world.vehicle, { active: false })],
    ['the car has fewer seats', (world) => updateVehicle(world, world.vehicle, { seats: 1 })],
  ])('alerts at once, and again before it is due, when %s', async (_name, lose) => {
    const world = await buildWorld(server);
    const job = await booking(world, 'assigned');
    await lose(world);
    await updateVehicle(world, world.vehicle, { model: 'Dacia Jogger' });
    expect(await alerted(world, 'stranded')).toEqual([job.id]);
    await server.passTime(211 * MINUTE);
    expect(await alerted(world, 'stranded')).toEqual([job.id, job.id]);
  });

  test('is not alerted again once the driver is back', async () => {
    const world = await buildWorld(server);
    const job = await booking(world, 'assigned');
    for (const onDuty of [false, true]) await updateMember(world, world.driver, { onDuty });
    await server.passTime(211 * MINUTE);
    expect(await alerted(world, 'stranded')).toEqual([job.id]);
  });

  test('alerts for a pencilled driver, and for the only car that fits', async () => {
    const world = await buildWorld(server);
    const van = await addVehicle(world.dispatcher, { seats: 7 });
    const pencilled = await send(world.dispatcher, jobsApi.pencil, await booking(world, 'accepted'), {
      driverId: world.driver.id,
    });
    const group = await jobIn(world, 'accepted', { passengers: 6 });
    await updateMember(world, world.driver, { onDuty: false });
    await updateVehicle(world, van, { active: false });
    expect(await alerted(world, 'stranded')).toEqual([group.id]);
    await updateMember(world, world.driver, { active: false });
    expect(await alerted(world, 'stranded')).toContain(pencilled.id);
  });
});

test('the office finishes the ride of a driver removed with a passenger on board, who is told why', async () => {
  const world = await buildWorld(server, { name: 'Taxis Norte' });
  const job = await jobIn(world, 'passenger_on_board');
  await updateMember(world, world.driver, { active: false });
  expect(await complete(world.dispatcher, job)).toMatchObject({
    status: 'completed',
    driverId: world.driver.id,
  });
  expect(await world.driver.call(authApi.me)).toMatchObject({ member: null, removedFrom: 'Taxis Norte' });
  expect(await (await signIn(server)).call(authApi.me)).not.toHaveProperty('removedFrom');
});

describe('duty', () => {
  const isOnDuty = async ({ dispatcher }, { id }) =>
    (await dispatcher.call(membersApi.list)).items.find((one) => one.id === id).onDuty;

  test('any dispatcher sets it, for a driver who is not on a ride, and only an admin sets the rest', async () => {
    const world = await buildWorld(server);
    const desk = { dispatcher: await addMember(server, world.dispatcher, 'dispatcher') };
    const codeOf = async (who, member, body) => (await problemOf(updateMember(who, member, body)))?.code;
    expect((await updateMember(desk, world.driver, { onDuty: false })).onDuty).toBe(false);
    expect(await codeOf(desk, world.driver, { onDuty: true, active: true })).toBe('forbidden');
    expect(await codeOf({ dispatcher: world.driver }, world.driver, { onDuty: true })).toBe('forbidden');
    expect(await codeOf(desk, (await buildWorld(server)).driver, { onDuty: false })).toBe('not_found');
    expect(await codeOf(desk, world.dispatcher, { onDuty: true })).toBe('driver_unavailable');
    await updateMember(desk, world.driver, { onDuty: true });
    await jobIn(world, 'en_route');
    expect(await codeOf(desk, world.driver, { onDuty: false })).toBe('on_a_ride');
  });

  test('ends with the last device that signs out, even during a ride', async () => {
    const world = await buildWorld(server);
    await jobIn(world, 'en_route');
    const tablet = await signIn(server, world.driver.email);
    await world.driver.call(authApi.signOut);
    expect(await isOnDuty(world, world.driver)).toBe(true);
    await tablet.call(authApi.signOut);
    expect(await isOnDuty(world, world.driver)).toBe(false);
  });

  test('begins when an owner takes a job, and not when that is refused', async () => {
    const world = await buildWorld(server);
    const owner = world.dispatcher;
    await updateMember(world, owner, { drives: true });
    const wheelchair = await jobIn(world, 'received', { needs: ['wheelchair'] });
    expect((await problemOf(send(owner, jobsApi.take, wheelchair))).code).toBe('no_accessible_vehicle');
    expect(await isOnDuty(world, owner)).toBe(false);
    expect((await send(owner, jobsApi.take, await jobIn(world, 'received'))).driverId).toBe(owner.id);
    expect((await owner.call(authApi.me)).member.onDuty).toBe(true);
  });
});

describe('a driver with no e-mail or phone', () => {
  test('is given jobs, whose steps the office takes without being asked whether the driver has seen them', async () => {
    const world = await buildWorld(server);
    const { dispatcher } = world;
    const paco = await dispatcher.call(membersApi.addDriver, { body: { displayName: 'Paco', onDuty: true } });
    expect(paco).toMatchObject({ displayName: 'Paco', email: '', phone: '', role: 'driver', onDuty: true });
    expect((await problemOf(updateMember(world, paco, { role: 'dispatcher', isAdmin: true }))).code).toBe(
      'role_mismatch',
    );

    let job = await jobIn({ ...world, driver: paco }, 'assigned');
    await server.passTime(5 * MINUTE);
    expect(await alerted(world, 'unseen')).toEqual([]);
    for (const step of ['en_route', 'on_site', 'passenger_on_board'])
      job = await advance(dispatcher, job, step);
    expect(await complete(dispatcher, job)).toMatchObject({ status: 'completed', driverName: 'Paco' });
  });

  test('keeps their jobs when invited to the app later, and only once', async () => {
    const world = await buildWorld(server);
    const { dispatcher } = world;
    const paco = await dispatcher.call(membersApi.addDriver, { body: { displayName: 'Paco', onDuty: true } });
    const job = await jobIn({ ...world, driver: paco }, 'assigned');
    const [person, mistyped] = [await signIn(server), await signIn(server)];
    const invite = ({ email }, memberId = paco.id, admin = dispatcher) =>
      admin.call(invitesApi.create, { body: { email, role: 'driver', memberId } });
    expect((await problemOf(invite(person, world.driver.id))).code).toBe('not_found');
    expect((await problemOf(invite(person, paco.id, await foundOrganisation(server, 'provider')))).code).toBe(
      'not_found',
    );

    const [wrong, right] = [await invite(mistyped), await invite(person)];
    expect(await person.call(invitesApi.accept, { body: { code: right.code } })).toMatchObject({
      id: paco.id,
      displayName: 'Paco',
      email: person.email,
      onDuty: true,
    });
    expect(await advance(person, job, 'en_route')).toMatchObject({ status: 'en_route' });
    expect(await mistyped.refusal(invitesApi.accept, { body: { code: wrong.code } })).toMatchObject({
      code: 'invalid_invite',
    });
  });

  test('does not keep the last admin from deleting their account', async () => {
    const owner = await foundOrganisation(server, 'provider');
    await owner.call(membersApi.addDriver, { body: { displayName: 'Paco' } });
    expect(await owner.refusal(privacyApi.deleteAccount)).toBeNull();
  });
});

test('a reminder later than the hand-over is refused', async () => {
  const { operator, dispatcher } = await buildWorld(server);
  const provider = {
    providerOrgId: dispatcher.orgId,
    takesForwarded: true,
    remindAfterMin: 6,
    escalateAfterMin: 5,
  };
  expect(
    await operator.refusal(escalationApi.save, { body: { autoForward: true, providers: [provider] } }),
  ).toMatchObject({
    errors: [{ field: 'providers.0.remindAfterMin', code: 'after_hand_over' }],
  });
});
