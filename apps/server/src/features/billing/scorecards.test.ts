import { statementsApi } from '@taxi/domain/api/billing';
import { type Scorecard, scorecardsApi } from '@taxi/domain/api/scorecards';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bytesOf, ride } from '../../../test/billing';
import { advance, buildWorld, complete, jobIn, type World } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';

const month = '2027-01';
let server: TestServer;
let world: World;

beforeAll(async () => {
  server = await startTestServer();
  const at = (time: string) => server.clock.set(`2027-01-13T${time}:00Z`);
  at('10:00');
  world = await buildWorld(server);
  const { operator, dispatcher, driver } = world;
  const reason = 'Because';
  const disputed = await ride(world, { distanceKm: 60, fareEur: 90 });
  await advance(dispatcher, await jobIn(world, 'received'), 'rejected', { reason });
  await advance(dispatcher, await jobIn(world, 'accepted'), 'cancelled', { reason });
  await advance(dispatcher, await jobIn(world, 'on_site'), 'cancelled', {
    reason,
    outcome: 'no_show',
    chargeEur: 15,
  });
  await advance(operator, await jobIn(world, 'received'), 'cancelled', { reason: 'Called off at once' });
  const [ignored, late] = [await jobIn(world, 'received'), await jobIn(world, 'en_route')];
  at('12:00');
  await advance(operator, ignored, 'cancelled', { reason });
  const boarded = await advance(driver, await advance(driver, late, 'on_site'), 'passenger_on_board');
  await complete(driver, boarded, { distanceKm: 20, fareEur: 40 });
  await operator.call(statementsApi.dispute, { params: { id: `${disputed.id}.c0` }, body: { reason } });
});
afterAll(() => server.close());

test.each([{ month }, { from: '2027-01-13', to: '2027-01-13' }])(
  "a provider's card for %o",
  async (query) => {
    const { providers, totals } = await world.operator.call(scorecardsApi.get, { query });
    expect(totals).toMatchObject({
      offered: 6,
      answered: 5,
      rejected: 1,
      ignored: 1,
      dropped: 1,
      calledOff: 1,
      arrived: 3,
      onTime: 2,
      rides: 2,
      disputes: 1,
      distanceKm: 80,
      fareEur: 130,
      costPerKmEur: 1.63,
    });
    expect(totals.acceptSeconds).toBeLessThan(60);
    expect(providers).toMatchObject([totals]);
  },
);

test('other days and other companies have nothing, and a provider may not ask', async () => {
  const stranger = await buildWorld(server);
  const [{ providerOrgId }] = (await world.operator.call(scorecardsApi.get, { query: { month } }))
    .providers as [Scorecard];
  for (const [who, query] of [
    [world.operator, { from: '2027-01-14', to: '2027-01-31' }],
    [stranger.operator, { month, with: providerOrgId }],
    [stranger.operator, { from: '2027-01-01', to: '2027-01-31', with: providerOrgId }],
  ] as const)
    expect((await who.call(scorecardsApi.get, { query })).providers).toEqual([]);
  expect((await world.dispatcher.send(scorecardsApi.get, { query: { month } })).status).toBe(403);
});

test('the export has the same figures', async () => {
  const query = { month, format: 'csv', language: 'es' } as const;
  const [titles, row] = String(await bytesOf(world.operator.send(scorecardsApi.get, { query }))).split(
    /\r?\n/,
  );
  expect(titles).toContain('Solicitudes;Respondidas;Rechazadas;Ignoradas');
  expect(row).toMatch(/;6;5;1;1;\d+;3;2;1;1;2;1;80;130,00;1,63$/);
});
