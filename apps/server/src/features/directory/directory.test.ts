import { directoryApi } from '@taxi/domain/api/directory';
import { escalationApi } from '@taxi/domain/api/escalation';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { roadsApi } from '@taxi/domain/api/roads';
import { addMs, HOUR, MINUTE } from '@taxi/domain/common/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addMember,
  buildWorld,
  foundOrganisation,
  jobIn,
  link,
  requestDetails,
} from '../../../test/builders';
import { startTestServer } from '../../../test/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const CADIZ = { baseLat: 36.53, baseLng: -6.29, radiusKm: 40 };
const JEREZ = { baseLat: 36.68, baseLng: -6.14, radiusKm: 40 };
const SORIA = { baseLat: 41.76, baseLng: -2.46, radiusKm: 60 };
const FROM_CADIZ = { pickupLat: 36.52, pickupLng: -6.28, destLat: 36.46, destLng: -6.2, passengers: 2 };

const add = (operator, name, details) => operator.call(directoryApi.create, { body: { name, ...details } });
const quoted = async (operator, asked) =>
  (await operator.call(roadsApi.quote, { body: { ...FROM_CADIZ, ...asked } })).providers;
const names = (providers) => providers.map(({ name, shortfalls }) => [name, ...shortfalls].join(' '));

test("a provider with no account is its company's alone, and is ordered from like any other", async () => {
  const [operator, rival] = await Promise.all([1, 2].map(() => foundOrganisation(server, 'assistance')));
  const { providerOrgId } = await add(operator, 'Taxi Bahía', { ...CADIZ, phone: '600 111 333' });
  const params = { id: providerOrgId };
  const body = { name: 'Taxi Telde', baseLat: 28, baseLng: -15.4, preference: 'preferred' };
  expect(await operator.call(directoryApi.update, { params, body })).toMatchObject({
    ...body,
    phone: '600 111 333',
    timeZone: 'Atlantic/Canary',
    hasAccount: false,
  });

  const request = { body: { ...requestDetails(), providerOrgId } };
  expect(await operator.call(jobsApi.create, request)).toMatchObject({ providerName: 'Taxi Telde' });
  expect((await rival.call(directoryApi.list)).items).toEqual([]);
  expect(await rival.refusal(directoryApi.update, { params, body })).toMatchObject({ status: 404 });
  expect(await rival.refusal(jobsApi.create, request)).toMatchObject({ code: 'not_linked' });
});

test.each([
  ['baseLng', { baseLat: 40 }],
  ['phone', { phone: '6001112' }],
  ['radiusKm', { ...CADIZ, radiusKm: 0 }],
])('a bad %s is named', async (field, details) => {
  const operator = await foundOrganisation(server, 'assistance');
  expect(await operator.refusal(directoryApi.create, { body: { name: 'Taxi', ...details } })).toMatchObject({
    errors: [{ field }],
  });
});

test('a quote ranks those who cover the pickup, and says what stands against each', async () => {
  const { operator } = await buildWorld(server, { name: 'Old friend' });
  const { providerOrgId: including } = await add(operator, 'Soria', SORIA);
  expect(names(await quoted(operator, { including }))).toContain('Soria out_of_area');
  await add(operator, 'Jerez', { ...JEREZ, seats: 8, equipment: ['wheelchair'] });
  await add(operator, 'Cádiz', { ...CADIZ, seats: 4, hours: [{ days: [1], from: '08:00', to: '20:00' }] });
  await add(operator, 'Paused', { ...CADIZ, paused: true });
  const scheduledAt = '2030-01-07T10:00:00+01:00';

  expect(names(await quoted(operator, { scheduledAt }))).toEqual(['Cádiz', 'Jerez', 'Old friend no_area']);
  expect(names(await quoted(operator, { scheduledAt: '2030-01-07T20:30:00+01:00' }))).toEqual([
    'Jerez',
    'Old friend no_area',
    'Cádiz closed',
  ]);
  expect(names(await quoted(operator, { scheduledAt, passengers: 6, needs: ['wheelchair'] }))).toEqual([
    'Jerez',
    'Cádiz too_small no_wheelchair',
    'Old friend no_area too_small no_wheelchair',
  ]);
});

test('a provider with an account keeps its own details, and can close for a while', async () => {
  const { operator, dispatcher } = await buildWorld(server, { name: 'Own' });
  const colleague = await addMember(server, dispatcher, 'dispatcher');
  const params = { id: dispatcher.orgId };
  expect(await operator.refusal(directoryApi.update, { params, body: SORIA })).toMatchObject({ status: 403 });
  expect(await colleague.refusal(directoryApi.updateOwnProfile, { body: SORIA })).toMatchObject({
    status: 403,
  });

  const closedUntil = addMs(server.clock.now(), 5 * HOUR);
  await dispatcher.call(directoryApi.updateOwnProfile, { body: CADIZ });
  await colleague.call(directoryApi.updateOwnProfile, { body: { closedUntil } });
  expect(
    await operator.call(directoryApi.update, { params, body: { preference: 'preferred' } }),
  ).toMatchObject({ ...CADIZ, closedUntil, seats: 4, preference: 'preferred' });
  expect(names(await quoted(operator))).toEqual(['Own closed']);
  expect(names(await quoted(operator, { scheduledAt: closedUntil }))).toEqual(['Own']);
});

test('a provider that keeps rejecting falls behind its neighbour', async () => {
  const world = await buildWorld(server, { name: 'A' });
  await world.dispatcher.call(directoryApi.updateOwnProfile, { body: CADIZ });
  await add(world.operator, 'B', CADIZ);
  await jobIn(world, 'completed', FROM_CADIZ);
  expect(names(await quoted(world.operator))).toEqual(['A', 'B']);
  await jobIn(world, 'rejected', FROM_CADIZ);
  expect(await quoted(world.operator)).toMatchObject([
    { name: 'B', record: null },
    { name: 'A', record: { offered: 2, taken: 1, arrived: 1, onTime: 1 } },
  ]);
});

test('a job rejected in Cádiz goes to Jerez and never to Soria, and then the operator is told', async () => {
  const world = await buildWorld(server);
  const { operator, dispatcher } = world;
  await dispatcher.call(directoryApi.updateOwnProfile, { body: CADIZ });
  await link(operator, await foundOrganisation(server, 'provider', { name: 'Anywhere' }));
  await add(operator, 'A taxi in Soria', { ...SORIA, preference: 'preferred' });
  await add(operator, 'Jerez', JEREZ);
  await operator.call(escalationApi.save, { body: { autoForward: true, providers: [] } });

  await jobIn(world, 'rejected', FROM_CADIZ);
  await server.passTime(30 * MINUTE);
  const { items } = await operator.call(jobsApi.list, { query: { view: 'open' } });
  expect(items).toMatchObject([{ providerName: 'Jerez', status: 'received' }]);
  expect(
    (await operator.call(alertsApi.list)).items.filter(({ kind }) => kind === 'nobody_left'),
  ).toMatchObject([{ jobId: items[0].id }]);
});
