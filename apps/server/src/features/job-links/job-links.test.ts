import { statementsApi } from '@taxi/domain/api/billing';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { messagesApi } from '@taxi/domain/api/messages';
import { apiKeysApi, webhooksApi } from '@taxi/domain/api/partners';
import { ridesApi } from '@taxi/domain/api/rides';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { trackingApi } from '@taxi/domain/api/tracking';
import { DAY, HOUR, MINUTE, wallClock } from '@taxi/domain/common/time';
import { LINK_ROUTES } from '@taxi/domain/job-links/routes';
import { hasLinkGoneOut } from '@taxi/domain/job-links/view';
import { DriverStep } from '@taxi/domain/jobs/status';
import { afterAll, describe, expect, test } from 'vitest';
import {
  advance,
  buildWorld,
  complete,
  completionData,
  foundOrganisation,
  jobIn,
  unique,
} from '../../../test/builders';
import { createClient } from '../../../test/client';
import { holderOfLink, listProvider, orderFrom, takeAs } from '../../../test/job-links';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

const server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
afterAll(() => server.close());

const CLIENT = /Lucía|Ortega|600 ?111|Alcalá 20|Cervantes|40\.4179|barrier/;

async function offered(details = {}, contact = {}) {
  const operator = await foundOrganisation(server, 'assistance', { name: 'Ruta', displayName: 'Olga' });
  const provider = await listProvider(operator, contact);
  const job = await orderFrom(operator, provider, details);
  return { operator, provider, job, params: { id: job.id }, holder: await holderOfLink(operator, job) };
}

async function board(who, job) {
  for (const step of DriverStep.options) job = await advance(who, job, step, { lat: 40.41, lng: -3.7 });
  return job;
}

const statusFor = async (holder, { id }) => (await holder.send(jobsApi.get, { params: { id } })).status;
const alertsOf = async (operator) => (await operator.call(alertsApi.list)).items.map(({ kind }) => kind);

test('a mailed link carries a job to its passenger, webhooks, route sheet and statement', async () => {
  const email = `${unique()}@example.com`;
  const operator = await foundOrganisation(server, 'assistance', { name: 'Ruta' });
  const webhook = await operator.call(webhooksApi.create, { body: { url: `${server.url}/nowhere` } });
  let job = await orderFrom(operator, await listProvider(operator, { email }), { fixedPriceEur: 57.3 });
  const params = { id: job.id };

  const mail = await server.mailbox.next(email);
  expect(mail.subject).toMatch(/^Ruta pide un taxi: Madrid > Alcalá de Henares, .* km, 57,30 €$/);
  expect(mail.text).not.toMatch(CLIENT);
  const holder = createClient(server.url, /\/j\/(\w{32})$/m.exec(mail.text)[1]);

  job = await board(holder, await takeAs(holder, job));
  const passenger = await operator.call(trackingApi.createLink, { params });
  expect(JSON.stringify(await server.stranger.call(trackingApi.view, { params: passenger }))).toContain(
    '4821 KLM',
  );
  expect((await operator.call(locationApi.trace, { params })).position).toMatchObject({ lat: 40.41 });

  job = await complete(holder, job);
  expect(await holder.call(routeSheetsApi.ofJob, { params })).toContain('Paco Medina');
  const month = wallClock(job.completion.dropoffAt, job.timeZone).date.slice(0, 7);
  expect((await operator.call(statementsApi.get, { query: { month } })).totals).toMatchObject({
    jobs: 1,
    fareEur: 57.3,
  });
  const { items } = await operator.call(webhooksApi.deliveries, { params: webhook });
  expect(items.map(({ type }) => type)).toContain('job.completed');
  expect((await operator.call(jobsApi.get, { params })).events.some(({ onBehalf }) => onBehalf)).toBe(false);
});

test("a car's licence is given once, can be corrected, and is on each of its route sheets", async () => {
  const { operator, provider, holder, job, params } = await offered();
  const name = ({ version }, licence) =>
    holder.call(jobsApi.take, {
      params,
      body: { version, driverName: 'Paco', plate: '4821-klm', ...licence },
    });
  await name(await name(job, { licenceNumber: '71', licenceTown: 'Getafe' }), { licenceNumber: '17' });
  expect(await holder.call(routeSheetsApi.ofJob, { params })).toContain('17 · Getafe');

  const next = await takeAs(operator, await orderFrom(operator, provider));
  expect(next).toMatchObject({ licenceNumber: '17', licenceTown: 'Getafe' });
  expect((await takeAs(operator, next, 'Paco', '9999 ZZZ')).licenceNumber).toBeFalsy();
});

describe('what a link opens', () => {
  test('towns, distance, needs and price at first, and the client only once accepted', async () => {
    const stops = [{ address: 'A-2 km 20', lat: 40.458, lng: -3.479 }];
    const details = { notes: 'Behind the barrier', needs: ['pet'], fixedPriceEur: 80, capEur: 60, stops };
    const { operator, holder, job, params } = await offered(details);
    await operator.call(messagesApi.write, { params, body: { text: 'Ask for Lucía', shared: true } });
    await operator.call(messagesApi.write, { params, body: { text: 'Our own note', shared: false } });
    const before = await operator.call(jobsApi.get, { params });

    const view = await holder.call(jobLinksApi.view);
    expect(view).toMatchObject({
      job: { needs: ['pet'] },
      offer: { towns: ['Madrid', 'Torrejón de Ardoz', 'Alcalá de Henares'], priceEur: 80, collectEur: 20 },
    });
    expect(JSON.stringify([view, await holder.call(jobsApi.get, { params })])).not.toMatch(CLIENT);
    expect(await holder.refusal(messagesApi.list, { params })).toMatchObject({ status: 403 });
    expect(await operator.call(jobsApi.get, { params })).toEqual(before);

    expect(await advance(holder, job, 'accepted')).toMatchObject({ clientName: 'Lucía Ortega' });
    expect((await holder.call(messagesApi.list, { params })).items).toMatchObject([
      { text: 'Ask for Lucía' },
    ]);
  });

  test.each([
    ['Plaza del Arenal, Jerez de la Frontera, Cádiz', 36.6815, -6.1378, 'Jerez de la Frontera'],
    ['Calle de Madrid 5, Getafe, Madrid', 40.306, -3.731, 'Getafe'],
    ['Calle de Alcalá 630, Madrid', 40.448, -3.61, 'Madrid'],
    ['36.5201, -6.2801', 36.5201, -6.2801, 'Cádiz'],
    ['Route de Luglon 1, Sabres', 44.149, -0.739, 'Sabres'],
  ])('the town of %s', async (destAddress, destLat, destLng, town) => {
    const { holder } = await offered({ destAddress, destLat, destLng });
    expect((await holder.call(jobLinksApi.view)).offer.towns).toEqual(['Madrid', town]);
  });

  test('nothing of the client after a rejection, which the company hears of', async () => {
    const { operator, holder, job } = await offered();
    const rejected = await advance(holder, job, 'rejected', { reason: 'Too far' });
    expect(JSON.stringify([rejected, await holder.call(jobLinksApi.view)])).not.toMatch(CLIENT);
    expect(await alertsOf(operator)).toContain('rejected');
  });

  test("no other route, no socket, and not even the same driver's other job", async () => {
    const { operator, provider, holder, job } = await offered();
    const { driverId } = await takeAs(holder, job);
    const other = await board(operator, await takeAs(operator, await orderFrom(operator, provider)));
    expect(other.driverId).toBe(driverId);

    for (const endpoint of server.context.api.endpoints.filter(({ permission }) => permission !== 'public')) {
      const statusOn = async ({ id }) => (await holder.send(endpoint, { params: { id } })).status;
      if (endpoint.path.includes(':id')) expect(await statusOn(other), endpoint.path).toBe(404);
      if (!LINK_ROUTES.has(endpoint)) expect([403, 404], endpoint.path).toContain(await statusOn(job));
    }
    const pings = [{ jobId: other.id, lat: 40.4, lng: -3.7, at: server.clock.now() }];
    expect(await holder.call(locationApi.ping, { body: { pings } })).toEqual({ accepted: 0, ignored: 1 });
    expect((await subscribe(holder)).all('subscribed')).toEqual([]);
  });

  test('a provider with an account gets none, and no operator answers for it', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'received');
    expect(await world.operator.refusal(jobLinksApi.create, { params: job })).toMatchObject({ status: 422 });
    await expect(advance(world.operator, job, 'accepted')).rejects.toThrow('forbidden');
    await expect(takeAs(world.operator, job)).rejects.toThrow('forbidden');
  });
});

describe('a link dies', () => {
  test('when it is revoked, and a new one carries the ride on', async () => {
    const { operator, holder, job, params } = await offered();
    const taken = await takeAs(holder, job);
    await operator.call(jobLinksApi.revoke, { params });
    expect(await statusFor(holder, job)).toBe(401);
    expect(hasLinkGoneOut((await operator.call(jobsApi.get, { params })).events)).toBe(false);
    expect(await advance(await holderOfLink(operator, job), taken, 'en_route')).toMatchObject({
      status: 'en_route',
    });
  });

  test('when the job goes to another provider, which gets a link of its own', async () => {
    const { operator, holder, job, params } = await offered();
    const email = `${unique()}@example.com`;
    const { providerOrgId } = await listProvider(operator, { email, language: 'en' });
    const next = await operator.call(jobsApi.forward, {
      params,
      body: { providerOrgId, version: job.version },
    });
    expect([await statusFor(holder, job), await statusFor(holder, next)]).toEqual([401, 401]);
    expect((await server.mailbox.next(email)).text).toContain('Accept or reject');
  });

  test('when the company cancels, though a ride made out of coverage can still be reported and billed', async () => {
    const email = `${unique()}@example.com`;
    const { operator, holder, job, params } = await offered({}, { email });
    await server.mailbox.next(email);
    const ride = await board(holder, await takeAs(holder, job));
    const { version } = await advance(operator, ride, 'cancelled', { reason: 'Repaired' });
    expect((await server.mailbox.next(email)).subject).toContain('ha cancelado');
    expect(await statusFor(holder, job)).toBe(404);

    await holder.call(jobsApi.lateReport, { params, body: { completion: completionData(ride) } });
    expect(await alertsOf(operator)).toContain('late_report');
    const { events } = await operator.call(jobsApi.get, { params });
    const eventId = events.find(({ type }) => type === 'late_report').id;
    expect(await operator.call(ridesApi.acceptReport, { params, body: { eventId, version } })).toMatchObject({
      completion: { fareEur: 57.3 },
    });
  });

  test('a day after the job ends, or a week after anything last happened to it', async () => {
    const [done, forgotten] = [await offered(), await offered()];
    await complete(done.holder, await board(done.holder, await takeAs(done.holder, done.job)));
    const statuses = () => Promise.all([done, forgotten].map(({ holder, job }) => statusFor(holder, job)));
    await server.passTime(23 * HOUR);
    expect(await statuses()).toEqual([200, 200]);
    await server.passTime(HOUR);
    expect(await statuses()).toEqual([401, 200]);
    await server.passTime(6 * DAY);
    expect(await statuses()).toEqual([401, 401]);
  });
});

describe('naming the driver', () => {
  test('needs a name and a plate, and a repeat of the request gives the first outcome', async () => {
    const { holder, job, params } = await offered();
    const body = { version: job.version, driverName: 'Paco' };
    expect(await holder.refusal(jobsApi.take, { params, body })).toMatchObject({
      errors: [{ field: 'plate' }],
    });
    const take = () => holder.call(jobsApi.take, { params, body: { ...body, plate: '1 A' }, key: 'once' });
    expect(await take()).toEqual(await take());
  });

  test('knows the same person and car however they are typed, and a correction leaves the ride where it is', async () => {
    const { operator, provider, holder, job } = await offered();
    const ride = await board(holder, await takeAs(holder, job, 'José Gil', '4821 KLM'));
    const { driverId, vehicleId } = ride;
    const second = await orderFrom(operator, provider);
    expect(await takeAs(operator, second, 'jose gil', '4821-klm')).toMatchObject({ driverId, vehicleId });

    const corrected = await takeAs(holder, ride, 'Ana Gil', '1111 bbb');
    expect(corrected).toMatchObject({
      boardedAt: ride.boardedAt,
      driverName: 'Ana Gil',
      vehiclePlate: '1111 BBB',
    });
    expect(await complete(holder, corrected)).toMatchObject({ status: 'completed' });
  });
});

describe('the operator', () => {
  test('records every step for the provider, marked so and with no position', async () => {
    const { operator, job, params } = await offered();
    await complete(operator, await board(operator, await takeAs(operator, job)));
    const { events } = await operator.call(jobsApi.get, { params });
    const steps = events.filter(({ type, fromValue }) => type === 'status' && fromValue);
    expect(steps).toMatchObject(Array(6).fill({ onBehalf: true, actorName: 'Olga', lat: null }));
  });

  test("a claims system may make a link, but may not take the provider's steps", async () => {
    const { operator, job } = await offered();
    const system = createClient(
      server.url,
      (await operator.call(apiKeysApi.create, { body: { name: 'Claims' } })).key,
    );
    expect(await statusFor(await holderOfLink(system, job), job)).toBe(200);
    await expect(takeAs(system, job)).rejects.toThrow('forbidden');
  });

  test('is alerted when no link has gone out by any way', async () => {
    const { operator, provider } = await offered();
    await orderFrom(operator, await listProvider(operator, { email: `${unique()}@example.com` }));
    const unsent = await orderFrom(operator, provider);
    await server.passTime(MINUTE);
    expect((await operator.call(alertsApi.list)).items).toMatchObject([
      { kind: 'link_unsent', jobId: unsent.id },
    ]);
  });

  test('hears of an offer that nobody answers, of a refused e-mail, and of a passenger who is not there', async () => {
    const { operator, holder, job, params } = await offered({}, { email: 'paco@refused.example' });
    await server.passTime(15 * MINUTE);
    expect(await alertsOf(operator)).toContain('unanswered');
    const { events } = await operator.call(jobsApi.get, { params });
    expect(events).toContainEqual(expect.objectContaining({ type: 'job_link', toValue: 'refused' }));

    const enRoute = await advance(holder, await takeAs(holder, job), 'en_route');
    const { version } = await advance(holder, enRoute, 'on_site');
    await holder.call(jobsApi.reportNoShow, { params, body: { version } });
    expect(await alertsOf(operator)).toContain('no_show');
  });
});
