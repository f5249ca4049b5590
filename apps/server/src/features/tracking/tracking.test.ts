import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { orgsApi } from '@taxi/domain/api/orgs';
import { trackingApi } from '@taxi/domain/api/tracking';
import { addMs, DAY, MINUTE, SECOND } from '@taxi/domain/common/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMember,
  advance,
  assign,
  buildWorld,
  complete,
  foundOrganisation,
  jobIn,
  link,
} from '../../../test/builders';
import { startTestServer } from '../../../test/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://taxi.example/', FOUNDERS: '*' } });
});
afterAll(() => server.close());

const share = (who, job) => who.call(trackingApi.createLink, { params: job });
const viewOf = (params) => server.stranger.call(trackingApi.view, { params });
const works = async (params) => (await server.stranger.send(trackingApi.view, { params })).status !== 404;

function ping(driver, job, lat) {
  server.clock.advance(5 * SECOND);
  return driver.call(locationApi.ping, {
    body: { pings: [{ jobId: job.id, lat, lng: -3.7, at: server.clock.now() }] },
  });
}

test('a link shows the ride and nothing of the case, until half an hour after it', async () => {
  const world = await buildWorld(server);
  const { operator, dispatcher, vehicle } = world;
  const driver = await addMember(server, dispatcher, 'driver', 'Marta Ruiz Soler');
  await dispatcher.call(orgsApi.update, { body: { phone: '915 550 120' } });
  let job = await jobIn({ ...world, driver }, 'assigned', { notes: 'Carries insulin', capEur: 77.77 });
  const shared = await share(operator, job);
  expect(shared.url).toMatch(/^https:\/\/taxi\.example\/t\/[0-9a-f]{32}$/);
  expect(await operator.call(jobsApi.get, { params: job })).toMatchObject({ version: job.version });

  await ping(driver, job, 40.1);
  expect(await viewOf(shared)).toMatchObject({
    status: 'assigned',
    plate: vehicle.plate,
    model: vehicle.model,
    driverFirstName: 'Marta',
    phone: '915 550 120',
    position: null,
  });

  server.clock.advance(SECOND);
  job = await advance(driver, job, 'en_route');
  expect((await viewOf(shared)).position).toBeNull();
  await ping(driver, job, 40.2);
  await ping(driver, job, 40.3);
  expect((await viewOf(shared)).position).toMatchObject({ lat: 40.3 });

  job = await advance(driver, await advance(driver, job, 'on_site'), 'passenger_on_board');
  const onBoard = await viewOf(shared);
  for (const secret of [job.id, job.caseRef, job.clientName, job.clientPhone, 'insulin', '77.77', 'Ruiz']) {
    expect(JSON.stringify(onBoard)).not.toContain(secret);
  }

  await complete(driver, job);
  expect(await viewOf(shared)).toEqual({ status: 'completed', phone: null });

  server.clock.advance(29 * MINUTE);
  expect(await works(shared)).toBe(true);
  server.clock.advance(MINUTE);
  expect(await works(shared)).toBe(false);
});

test('the link of a cancelled ride says only that and whom to ring, and can still be revoked', async () => {
  const world = await buildWorld(server);
  const { operator } = world;
  await operator.call(orgsApi.update, { body: { phone: '900 100 200' } });
  const job = await jobIn(world, 'assigned');
  const shared = await share(operator, job);
  await advance(operator, job, 'cancelled', { reason: 'Repaired' });
  expect(await viewOf(shared)).toEqual({ status: 'cancelled', phone: '900 100 200', dial: '+34900100200' });
  await operator.call(trackingApi.revokeLinks, { params: job });
  expect(await works(shared)).toBe(false);
});

test('after a reassignment the first driver is no longer shown', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'en_route');
  const shared = await share(world.dispatcher, job);
  await ping(world.driver, job, 40.2);
  const driver = await addMember(server, world.dispatcher, 'driver');
  await advance(driver, await assign({ ...world, driver }, job), 'en_route');
  await ping(world.driver, job, 40.3);
  expect(await viewOf(shared)).toMatchObject({ status: 'en_route', position: null });
});

test("only the job's two offices make links, while it is open, and the database keeps none in clear", async () => {
  const [world, other] = [await buildWorld(server), await buildWorld(server)];
  const job = await jobIn(world, 'assigned');
  const statusFor = async (who, params = job) => (await who.send(trackingApi.createLink, { params })).status;
  expect(
    await Promise.all(
      [world.driver, other.operator, other.dispatcher, other.driver].map((who) => statusFor(who)),
    ),
  ).toEqual([403, 404, 404, 404]);
  expect(await statusFor(world.operator, await jobIn(world, 'cancelled'))).toBe(422);

  const { token } = await share(world.operator, job);
  expect(await other.operator.refusal(trackingApi.revokeLinks, { params: job })).toMatchObject({
    status: 404,
  });
  expect(
    JSON.stringify(await server.context.db.sql.selectFrom('trackingLinks').selectAll().execute()),
  ).not.toContain(token);
});

describe('when a request is forwarded', () => {
  async function forwarded() {
    const world = await buildWorld(server);
    const next = await foundOrganisation(server, 'provider');
    await link(world.operator, next);
    const first = await jobIn(world, 'received', { scheduledAt: addMs(server.clock.now(), 300 * DAY) });
    const links = [await share(world.operator, first), await share(world.dispatcher, first)];
    const second = await world.operator.call(jobsApi.forward, {
      params: first,
      body: { providerOrgId: next.orgId, version: 1 },
    });
    await advance(next, second, 'accepted');
    return { ...world, next, second, links: [...links, await share(next, second)] };
  }

  test("the company's link follows it, days later too, and the first provider's does not", async () => {
    const { links } = await forwarded();
    expect((await Promise.all(links.map(viewOf))).map(({ status }) => status)).toEqual([
      'accepted',
      'cancelled',
      'accepted',
    ]);
    server.clock.advance(3 * DAY);
    await server.context.background.runChores();
    expect(await Promise.all(links.map(works))).toEqual([true, false, true]);
  });

  test('a provider revokes its own links, and the company all of them', async () => {
    const { operator, next, second, links } = await forwarded();
    await next.call(trackingApi.revokeLinks, { params: second });
    expect(await Promise.all(links.map(works))).toEqual([true, true, false]);
    await operator.call(trackingApi.revokeLinks, { params: second });
    expect(await Promise.all(links.map(works))).toEqual([false, false, false]);
  });
});

describe("the passenger's exact position", () => {
  const body = { lat: 40.42, lng: -3.71 };
  const send = (params) => server.stranger.refusal(trackingApi.sendPosition, { params, body });

  test('alerts both offices, and moves the pickup only when one takes it', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    expect(await send(await share(world.operator, job))).toBeNull();

    for (const office of [world.operator, world.dispatcher]) {
      expect((await office.call(alertsApi.list)).items[0].kind).toBe('pickup_suggested');
      const detail = await office.call(jobsApi.get, { params: job });
      expect(detail).toMatchObject({ pickupLat: job.pickupLat, version: job.version });
      expect(detail.events.at(-1)).toMatchObject({ type: 'pickup_suggestion', ...body });
    }
    const moved = await world.dispatcher.call(jobsApi.acceptPickup, {
      params: job,
      body: { version: job.version },
    });
    expect(moved).toMatchObject({ pickupLat: body.lat, pickupLng: body.lng });
  });

  test('is refused when sent too often, with the driver there, or with no link', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    const shared = await share(world.operator, job);
    for (let sent = 0; sent < 5; sent++) expect(await send(shared)).toBeNull();
    expect(await send(shared)).toMatchObject({ code: 'rate_limited' });
    await advance(world.driver, job, 'on_site');
    expect(await send(shared)).toMatchObject({ code: 'pickup_locked' });
    expect(await send({ token: 'f'.repeat(32) })).toMatchObject({ code: 'not_found' });
  });
});
