import { customersApi } from '@taxi/domain/api/accounts';
import { directoryApi } from '@taxi/domain/api/directory';
import { holidaysApi } from '@taxi/domain/api/holidays';
import { jobsApi } from '@taxi/domain/api/jobs';
import { roadsApi } from '@taxi/domain/api/roads';
import { expectedFareEur, tripOf } from '@taxi/domain/roads/quote';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { correct, ride, setTariff, statementOf } from '../../../test/billing';
import { buildWorld, jobIn, requestDetails, type World } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-01-13T10:00:00Z');
});
afterAll(() => server.close());

const moveBase = ({ dispatcher }: World, baseLat: number) =>
  dispatcher.call(directoryApi.updateOwnProfile, { body: { baseLat, baseLng: -3.7, radiusKm: 200 } });

test('the km from the base are quoted, follow a moved pickup, and stay when the base moves', async () => {
  const world = await buildWorld(server);
  await setTariff(world.dispatcher, { chargesFromBase: true });
  await moveBase(world, 40.5);
  const request = { ...requestDetails(), pickupLat: 40.4, pickupLng: -3.7 };
  const job = await jobIn(world, 'received', request);
  expect(job.baseLegs).toMatchObject({ fromBaseKm: 15.4, backToBaseKm: 0, source: 'estimate' });
  for (const office of [world.operator, world.dispatcher]) {
    const { providers } = await office.call(roadsApi.quote, { body: request });
    expect(providers).toMatchObject([{ fareEur: expectedFareEur(job, tripOf(job)) }]);
  }

  await moveBase(world, 41.5);
  const edited = await world.operator.call(jobsApi.edit, {
    params: { id: job.id },
    body: { pickupLat: 40.3, pickupLng: -3.7, version: job.version },
  });
  expect(edited.baseLegs?.fromBaseKm).toBe(29.3);
});

test("a dispatcher's quote takes the tariff of their own customer", async () => {
  const [{ dispatcher }, stranger] = [await buildWorld(server), await buildWorld(server)];
  const { id: customerId } = await dispatcher.call(customersApi.create, {
    body: { name: 'Hotel Sol', taxId: 'B12345674' },
  });
  const supplements = [{ name: 'Large car', amountEur: 7, fromPassengers: 5 }];
  await setTariff(dispatcher, { customerId, minimumEur: 900, supplements });
  const body = { ...requestDetails(), passengers: 5, customerId };
  expect((await dispatcher.call(roadsApi.quote, { body })).providers).toMatchObject([{ fareEur: 907 }]);
  expect((await stranger.dispatcher.send(roadsApi.quote, { body })).ok).toBe(false);
});

test("a ticked supplement is part of the tariff's fare on the statement, until it is unticked", async () => {
  const world = await buildWorld(server);
  await setTariff(world.dispatcher, { supplements: [{ name: 'Airport', amountEur: 5 }] });
  const job = await ride(world, { distanceKm: 60, waitingMin: 0, fareEur: 103.55, supplements: ['Airport'] });
  const tariffFare = async () => (await statementOf(world.operator, '2027-01')).lines[0]?.tariffFareEur;
  expect(await tariffFare()).toBe(103.55);
  await correct(world, job, { supplements: [] });
  expect(await tariffFare()).toBe(98.55);
});

test("a region's holidays hold its own day every year, and Easter with its year", async () => {
  const { dispatcher } = await buildWorld(server);
  const holidays = await dispatcher.call(holidaysApi.ofRegion, {
    query: { region: 'CL', from: '2027-06-01' },
  });
  expect(holidays).toEqual(expect.arrayContaining(['04-23', '12-25', '2028-04-14']));
  expect(holidays).not.toContain('2027-03-26');
  expect((await setTariff(dispatcher, { holidays })).holidays).toEqual(holidays);
});
