import { authApi } from '@taxi/domain/api/auth';
import { deskApi } from '@taxi/domain/api/desk';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { apiKeysApi } from '@taxi/domain/api/partners';
import { DAY, SECOND } from '@taxi/domain/common/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addMember, advance, buildWorld, foundOrganisation, jobIn, link } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function buildOffice() {
  const world = await buildWorld(server);
  const owner = await addMember(server, world.operator, 'operator');
  return { ...world, operator: owner, colleague: world.operator };
}
const wait = (seconds) => server.passTime(seconds * SECOND);
const openAlerts = async (person) => (await person.call(deskApi.openAlerts)).items;
const kindsFor = async (person) => (await openAlerts(person)).map(({ kind }) => kind);
const dealWith = (person, alerts) =>
  person.call(deskApi.dealWithAlerts, { body: { ids: alerts.map(({ id }) => id) } });
const on = ({ id, version }, body = {}) => ({ params: { id }, body: { version, ...body } });
const read = (person, { id }) => person.call(jobsApi.get, { params: { id } });

describe("a request's owner", () => {
  test('is whoever ordered it, stays so at the next provider, and is hidden from providers', async () => {
    const office = await buildOffice();
    const { operator, colleague } = office;
    const other = await foundOrganisation(server, 'provider');
    await link(colleague, other);
    const rejected = await jobIn(office, 'rejected');
    const sentOn = await colleague.call(jobsApi.forward, on(rejected, { providerOrgId: other.orgId }));
    expect(sentOn.ownerId).toBe(operator.id);

    const taken = await colleague.call(deskApi.changeOwner, on(sentOn, { ownerId: colleague.id }));
    expect(taken.ownerId).toBe(colleague.id);
    const seen = await read(other, taken);
    expect([seen.ownerId, seen.events.map(({ type }) => type)]).toEqual([null, ['status']]);
    await expect(other.call(deskApi.changeOwner, on(taken, { ownerId: other.id }))).rejects.toMatchObject({
      problem: { status: 403 },
    });
    await expect(operator.call(deskApi.changeOwner, on(taken, { ownerId: other.id }))).rejects.toMatchObject({
      problem: { status: 400 },
    });
  });

  test('has its alerts alone for two minutes, and then everyone has them', async () => {
    const office = await buildOffice();
    const socket = await subscribe(office.colleague, { channel: 'app' });
    await jobIn(office, 'rejected');
    await wait(100);
    expect(await kindsFor(office.operator)).toEqual(['rejected']);
    expect(await kindsFor(office.colleague)).toEqual([]);
    expect((await office.colleague.call(alertsApi.list)).items).toEqual([]);
    expect(socket.all('alert')).toEqual([]);

    await wait(25);
    const alerts = await openAlerts(office.operator);
    expect(await openAlerts(office.colleague)).toEqual(alerts);
    expect((await office.operator.call(alertsApi.list)).items).toEqual(alerts);
    await expect.poll(() => socket.all('alert').map(({ alert }) => alert)).toEqual(alerts);
  });

  test.each([
    ['marks it as dealt with', async ({ operator }) => dealWith(operator, await openAlerts(operator))],
    ['acts on the job', ({ operator }, job) => operator.call(jobsApi.noTaxiNeeded, on(job))],
  ])('who %s keeps an alert from the others', async (_name, react) => {
    const office = await buildOffice();
    await react(office, await jobIn(office, 'rejected'));
    await wait(300);
    expect((await office.colleague.call(alertsApi.list)).items).toEqual([]);
    expect(await kindsFor(office.operator)).toEqual([]);
  });

  test.each([
    ['away', ({ operator }) => operator.call(authApi.updateMe, { body: { away: true } })],
    ['signed out', ({ operator }) => operator.call(authApi.signOut)],
    [
      'deactivated',
      ({ operator: { id }, colleague }) =>
        colleague.call(membersApi.update, { params: { id }, body: { active: false } }),
    ],
  ])('who is %s is not waited for', async (_name, leave) => {
    const office = await buildOffice();
    const job = await jobIn(office, 'received');
    await leave(office);
    await advance(office.dispatcher, job, 'rejected', { reason: 'No car free' });
    await wait(1);
    expect(await kindsFor(office.colleague)).toEqual(['rejected']);
  });

  test("is nobody for an API key's request, so everyone is alerted at once", async () => {
    const office = await buildOffice();
    const { key } = await office.colleague.call(apiKeysApi.create, { body: { name: 'Claims' } });
    const job = await jobIn({ ...office, operator: createClient(server.url, key) }, 'rejected');
    expect((await read(office.operator, job)).ownerId).toBeNull();
    expect([await kindsFor(office.operator), await kindsFor(office.colleague)]).toEqual([
      ['rejected'],
      ['rejected'],
    ]);
  });

  test('hands over a shift in one step: what is open or needs a taxi, and only their own', async () => {
    const office = await buildOffice();
    const { operator, colleague, dispatcher } = office;
    const third = await addMember(server, colleague, 'operator');
    const jobs = [
      await jobIn(office, 'completed'),
      await jobIn(office, 'rejected'),
      await jobIn(office, 'en_route'),
      await jobIn({ ...office, operator: third }, 'received'),
    ];
    const handOver = (person, { id }) => person.call(deskApi.handOver, { body: { ownerId: id } });
    for (const nobody of [operator, dispatcher])
      await expect(handOver(operator, nobody)).rejects.toMatchObject({ problem: { status: 400 } });
    await expect(handOver(dispatcher, office.driver)).rejects.toMatchObject({ problem: { status: 403 } });

    expect(await handOver(operator, colleague)).toEqual({ handedOver: 2 });
    const owners = await Promise.all(jobs.map(async (job) => (await read(third, job)).ownerId));
    expect(owners).toEqual([operator.id, colleague.id, colleague.id, third.id]);
    expect((await operator.call(authApi.me)).member.away).toBe(true);
    await wait(11);
    expect(await kindsFor(colleague)).toEqual(['shift_handed_over', 'rejected']);
    expect([await kindsFor(operator), await kindsFor(third)]).toEqual([[], []]);
    await wait(120);
    expect(await kindsFor(third)).toEqual(['rejected']);
  });

  test('is told of a request that is given to them, and not of one that they take', async () => {
    const office = await buildOffice();
    const { operator, colleague } = office;
    const job = await jobIn(office, 'accepted');
    const given = await operator.call(deskApi.changeOwner, on(job, { ownerId: colleague.id }));
    expect(await kindsFor(colleague)).toEqual(['handed_over']);
    await operator.call(deskApi.changeOwner, on(given, { ownerId: operator.id }));
    expect(await kindsFor(operator)).toEqual([]);
  });
});

describe("an office's alert", () => {
  test('waits for days, until anyone in that office deals with it', async () => {
    const world = await buildWorld(server);
    const { operator, dispatcher } = world;
    const second = await addMember(server, dispatcher, 'dispatcher');
    await advance(operator, await jobIn(world, 'received'), 'cancelled', { reason: 'Found a lift' });
    await server.passTime(3 * DAY);
    const alerts = await openAlerts(dispatcher);

    await dealWith(operator, alerts);
    expect(await kindsFor(dispatcher)).toEqual(['cancelled']);
    await dealWith(second, alerts);
    expect(await kindsFor(dispatcher)).toEqual([]);
  });

  test('that rings again and again is listed once', async () => {
    const world = await buildWorld(server);
    await jobIn(world, 'received');
    for (let minute = 0; minute < 6; minute++) await wait(61);
    expect(await kindsFor(world.dispatcher)).toEqual(['still_waiting', 'new_job']);
  });

  test("goes when the office works on the job, but not for a driver's step", async () => {
    const world = await buildWorld(server);
    let job = await world.operator.call(jobsApi.edit, on(await jobIn(world, 'assigned'), { passengers: 3 }));
    job = await advance(world.driver, job, 'en_route');
    expect(await kindsFor(world.dispatcher)).toEqual(['edited']);
    await advance(world.dispatcher, job, 'on_site');
    expect(await kindsFor(world.dispatcher)).toEqual([]);
  });
});
