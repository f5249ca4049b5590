import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { invitesApi, linksApi, membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { DAY } from '@taxi/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import {
  addMember,
  addVehicle,
  advance,
  buildWorld,
  foundOrganisation,
  jobIn,
  link,
  requestDetails,
  signIn,
} from '../../../test/builders';
import { subscribe } from '../../../test/socket';

const server = await startTestServer();
afterAll(() => server.close());

const company = { type: 'provider', name: 'Taxis Sur', taxId: 'not checked' };
const patchMember = (admin, { id }, body) => admin.refusal(membersApi.update, { params: { id }, body });

describe('organisations', () => {
  test('the founder is its admin, and can found only one even by asking twice at once', async () => {
    const person = await signIn(server);
    const outcomes = await Promise.all([1, 2].map(() => person.refusal(orgsApi.create, { body: company })));
    expect(outcomes.filter(Boolean)).toMatchObject([{ code: 'already_member' }]);
    expect(await person.call(authApi.me)).toMatchObject({
      member: { role: 'dispatcher', isAdmin: true },
      organisation: { name: 'Taxis Sur', timeZone: 'Europe/Madrid' },
    });
  });

  test('a new name and zone show at once, and old jobs keep the old ones', async () => {
    const world = await buildWorld(server, { name: 'Before' });
    const job = await jobIn(world, 'received');
    expect(
      (await world.dispatcher.refusal(orgsApi.update, { body: { timeZone: 'Mars/Olympus' } })).errors[0]
        .field,
    ).toBe('timeZone');
    await world.dispatcher.call(orgsApi.update, { body: { name: 'After', timeZone: 'Atlantic/Canary' } });
    expect(await jobIn(world, 'received')).toMatchObject({
      providerName: 'After',
      timeZone: 'Atlantic/Canary',
    });
    expect(await world.operator.call(jobsApi.get, { params: job })).toMatchObject({ providerName: 'Before' });
  });
});

describe('invites', () => {
  async function invited() {
    const [admin, guest] = [await foundOrganisation(server, 'provider'), await signIn(server)];
    const invite = await admin.call(invitesApi.create, { body: { email: guest.email, role: 'driver' } });
    expect(await server.mailbox.nextCode(guest.email)).toBe(invite.code);
    return {
      admin,
      guest,
      invite,
      accept: (who = guest) => who.refusal(invitesApi.accept, { body: { code: invite.code } }),
    };
  }

  test('work once, for their own address', async () => {
    const { admin, guest, accept } = await invited();
    expect(await accept(await signIn(server))).toMatchObject({ code: 'invalid_invite' });
    expect(await accept()).toBeNull();
    await patchMember(admin, (await guest.call(authApi.me)).member, { active: false });
    expect(await accept()).toMatchObject({ code: 'invalid_invite' });
  });

  test('do not let a deactivated member back in', async () => {
    const { admin, guest, accept } = await invited();
    await accept();
    const { code } = await admin.call(invitesApi.create, {
      body: { email: guest.email, role: 'dispatcher' },
    });
    await patchMember(admin, (await guest.call(authApi.me)).member, { active: false });
    expect(await guest.refusal(invitesApi.accept, { body: { code } })).toMatchObject({
      code: 'invalid_invite',
    });
  });

  test('can be revoked', async () => {
    const { admin, invite, accept } = await invited();
    await admin.call(invitesApi.revoke, { params: invite });
    expect((await admin.call(invitesApi.list)).items).toEqual([]);
    expect(await accept()).toMatchObject({ code: 'invalid_invite' });
  });

  test('last seven days', async () => {
    const { accept } = await invited();
    server.clock.advance(7 * DAY);
    expect(await accept()).toMatchObject({ code: 'invalid_invite' });
  });

  test('offer only roles that fit the organisation', async () => {
    const admin = await foundOrganisation(server, 'assistance');
    const body = { email: 'someone@example.com', role: 'driver' };
    expect(await admin.refusal(invitesApi.create, { body })).toMatchObject({
      status: 422,
      code: 'role_mismatch',
    });
  });
});

describe('members', () => {
  test('the last admin cannot go, even when two remove each other at once', async () => {
    const first = await foundOrganisation(server, 'provider');
    for (const body of [{ active: false }, { isAdmin: false }, { role: 'driver' }]) {
      expect(await patchMember(first, first, body)).toMatchObject({ code: 'last_admin' });
    }
    const second = await addMember(server, first, 'dispatcher');
    await patchMember(first, second, { isAdmin: true });
    await Promise.all([
      patchMember(first, second, { isAdmin: false }),
      patchMember(second, first, { isAdmin: false }),
    ]);
    expect((await first.call(membersApi.list)).items.filter(({ isAdmin }) => isAdmin)).toHaveLength(1);
  });

  test('deactivation cuts access and sockets at once, leaves the job to the dispatcher and frees the person', async () => {
    const world = await buildWorld(server);
    const { dispatcher, driver } = world;
    const job = await jobIn(world, 'en_route');
    const socket = await subscribe(driver);

    await patchMember(dispatcher, driver, { active: false });
    expect(await driver.refusal(jobsApi.get, { params: job })).toMatchObject({ status: 404 });
    expect(await driver.refusal(jobsApi.list)).toMatchObject({ status: 403 });
    expect(await socket.closed).toBe(4403);
    expect((await advance(dispatcher, job, 'on_site')).status).toBe('on_site');

    await driver.call(orgsApi.create, { body: company });
    expect((await driver.call(jobsApi.list)).items).toEqual([]);
    expect(await patchMember(dispatcher, driver, { active: true })).toMatchObject({ code: 'already_member' });
  });

  test('only drivers go on duty, and not off it during a ride', async () => {
    const world = await buildWorld(server);
    const setDuty = (who, onDuty) => who.refusal(authApi.updateMe, { body: { onDuty } });
    expect(await setDuty(world.dispatcher, true)).toMatchObject({ status: 403 });
    const job = await jobIn(world, 'en_route');
    expect(await setDuty(world.driver, false)).toMatchObject({ status: 422, code: 'on_a_ride' });
    await advance(world.dispatcher, job, 'cancelled', { reason: 'Repaired' });
    expect(await setDuty(world.driver, false)).toBeNull();
  });

  test("a default vehicle must be the provider's own", async () => {
    const [mine, theirs] = [await buildWorld(server), await buildWorld(server)];
    const body = { defaultVehicleId: theirs.vehicle.id };
    expect(await patchMember(mine.dispatcher, mine.driver, body)).toMatchObject({
      code: 'vehicle_unavailable',
    });
  });
});

describe('vehicles', () => {
  test('a plate is unique in a provider, whatever its case, spaces and dashes', async () => {
    const [admin, other] = [
      await foundOrganisation(server, 'provider'),
      await foundOrganisation(server, 'provider'),
    ];
    expect(await addVehicle(admin, { plate: '1234-ABC' })).toMatchObject({ plate: '1234-ABC', active: true });
    await expect(addVehicle(admin, { plate: '1234 abc' })).rejects.toThrow('plate_taken');
    const second = await addVehicle(admin);
    expect(
      await admin.refusal(vehiclesApi.update, { params: second, body: { plate: '1234abc' } }),
    ).toMatchObject({ code: 'plate_taken' });
    await expect(addVehicle(other, { plate: '1234-ABC' })).resolves.toBeDefined();
  });

  test('are listed page by page', async () => {
    const admin = await foundOrganisation(server, 'provider');
    const vehicles = [await addVehicle(admin), await addVehicle(admin), await addVehicle(admin)];
    const first = await admin.call(vehiclesApi.list, { query: { limit: 2 } });
    const second = await admin.call(vehiclesApi.list, { query: { limit: 2, cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toEqual(vehicles);
    expect(second.nextCursor).toBeNull();
    expect((await admin.refusal(vehiclesApi.list, { query: { cursor: 'abcd' } })).errors[0].field).toBe(
      'cursor',
    );
  });
});

describe('links', () => {
  test("a code shows the provider's name first, and stops working when it is renewed", async () => {
    const [operator, dispatcher] = [
      await foundOrganisation(server, 'assistance'),
      await foundOrganisation(server, 'provider', { name: 'Taxis Sur' }),
    ];
    const old = await dispatcher.call(linksApi.code);
    expect(await operator.call(linksApi.preview, { query: old })).toMatchObject({
      providerName: 'Taxis Sur',
    });
    await dispatcher.call(linksApi.renewCode);
    expect(await operator.refusal(linksApi.create, { body: old })).toMatchObject({
      code: 'invalid_link_code',
    });
    expect(await link(operator, dispatcher)).toMatchObject({ providerOrgId: dispatcher.orgId, active: true });
  });

  test.each(['operator', 'dispatcher'])('unlinking by the %s stops new jobs only', async (side) => {
    const world = await buildWorld(server);
    const { operator, dispatcher } = world;
    const job = await jobIn(world, 'received');
    await world[side].call(linksApi.unlink, {
      params: { id: (side === 'operator' ? dispatcher : operator).orgId },
    });

    const body = { ...requestDetails(), providerOrgId: dispatcher.orgId };
    expect(await operator.refusal(jobsApi.create, { body })).toMatchObject({
      status: 422,
      code: 'not_linked',
    });
    expect((await advance(dispatcher, job, 'accepted')).status).toBe('accepted');
  });
});
