import { overviewApi, type OverviewQuery, statementsApi } from '@taxi/domain/api/billing';
import { MINUTE } from '@taxi/domain/common/time';
import { expect, test } from 'vitest';
import { correct, ride } from '../../../test/billing';
import { advance, assign, complete, jobIn, type World } from '../../../test/builders';
import { startAtEndOfJanuary } from '../../../test/billing-world';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

test('the overview gives jobs, revenue, response times and rejections by day, company and driver', async () => {
  const { dispatcher, operator, driver } = world;
  let job = await jobIn(world, 'received');
  server.clock.advance(2 * MINUTE);
  job = await advance(driver, await assign(world, await advance(dispatcher, job, 'accepted')), 'en_route');
  server.clock.advance(18 * MINUTE);
  job = await advance(driver, await advance(driver, job, 'on_site'), 'passenger_on_board');
  await complete(driver, job, { fareEur: 50.1, tollsEur: 9 });
  await dispatcher.call(statementsApi.adjust, {
    params: { id: `${job.id}.c0` },
    body: { fareEur: -0.2, reason: 'Rounding' },
  });
  await jobIn(world, 'rejected');

  const query = { from: '2027-01-30', to: '2027-01-31' };
  const overview = await dispatcher.call(overviewApi.get, { query });
  expect(overview.totals).toMatchObject({ jobs: 1, revenueEur: 49.9, answered: 2, rejections: 1 });
  expect(
    [overview.totals.acceptSeconds, overview.totals.arriveSeconds].map((seconds) =>
      Math.floor(seconds! / 60),
    ),
  ).toEqual([2, 20]);
  expect(overview.days).toMatchObject([{ jobs: 0, acceptSeconds: null }, overview.totals]);
  expect(overview.groups).toMatchObject([{ id: operator.orgId, name: job.customerName, ...overview.totals }]);
  expect((await operator.call(overviewApi.get, { query })).groups).toMatchObject([
    { id: dispatcher.orgId, ...overview.totals },
  ]);

  const byDriver = { query: { ...query, by: 'driver' as const } };
  expect((await dispatcher.call(overviewApi.get, byDriver)).groups).toMatchObject([
    { id: driver.id, jobs: 1 },
    { id: null, rejections: 1 },
  ]);
  expect((await operator.refusal(overviewApi.get, byDriver))?.status).toBe(403);
  expect(
    (await operator.refusal(overviewApi.get, { query: { ...query, from: '2020-01-01' } }))?.errors,
  ).toMatchObject([{ field: 'to' }]);
});

test("the overview takes a statement's month, and groups a long period by week or month", async () => {
  const { dispatcher } = world;
  const job = await ride(world, { fareEur: 80 });
  await dispatcher.call(statementsApi.close, { body: { month: '2027-01' } });
  await correct(world, job, { fareEur: 70 });
  const overviewOf = (query: Partial<OverviewQuery>) => dispatcher.call(overviewApi.get, { query });

  expect((await overviewOf({ month: '2027-01' })).totals).toMatchObject({
    jobs: 1,
    revenueEur: 80,
    answered: 1,
  });
  expect((await overviewOf({ month: '2027-02' })).totals).toMatchObject({ jobs: 0, revenueEur: -10 });
  const quarter = await overviewOf({ from: '2026-11-04', to: '2027-02-01' });
  expect([quarter.per, quarter.periods.length]).toEqual(['week', 14]);
  expect(quarter.periods.slice(-2)).toMatchObject([
    { from: '2027-01-25', to: '2027-01-31', revenueEur: 70 },
    { from: '2027-02-01', to: '2027-02-01', revenueEur: 0 },
  ]);
  expect((await overviewOf({ from: '2026-02-01', to: '2027-01-31' })).periods).toHaveLength(12);
  await expect(overviewOf({ to: '2027-01-31' })).rejects.toThrow('from');
});
