import { driverMonthsApi } from '@taxi/domain/api/accounts';
import { overviewApi, statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { trackingApi } from '@taxi/domain/api/tracking';
import { HOUR } from '@taxi/domain/common/time';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { bytesOf, correct, listProvider, ride, setTariff, statementOf } from '../../../test/billing';
import { FEBRUARY, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';
import { addMember, advance, jobIn, requestDetails, type World } from '../../../test/builders';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

const edit = ({ id, version }, fields) =>
  world.operator.call(jobsApi.edit, { params: { id }, body: { version, ...fields } });
const name = (who, { id, version }, fixedPriceEur) =>
  who.call(jobsApi.namePrice, { params: { id }, body: { version, fixedPriceEur } });
const lastEvent = async ({ id }) =>
  (await world.operator.call(jobsApi.get, { params: { id } })).events.findLast(({ type }) =>
    type.startsWith('price'),
  );

test('new prices are mailed once, to those who can accept them', async () => {
  const { dispatcher, operator } = world;
  const colleague = await addMember(server, operator, 'operator');
  for (const dayRateEur of [1, 20, 2]) await setTariff(dispatcher, { dayRateEur });
  await server.passTime(HOUR);
  expect((await server.mailbox.next(operator.email)).text).toContain('/app/tariffs');
  expect(server.mailbox.unread.filter(({ to }) => [operator.email, colleague.email].includes(to))).toEqual(
    [],
  );
});

describe('a fixed price', () => {
  test('cannot be accepted unseen, nor edited once accepted', async () => {
    const seen = await jobIn(world, 'received', { fixedPriceEur: 80 });
    const lowered = await edit(seen, { fixedPriceEur: 60 });
    await expect(advance(world.dispatcher, seen, 'accepted')).rejects.toThrow('version_conflict');
    const accepted = await advance(world.dispatcher, lowered, 'accepted');
    for (const fixedPriceEur of [50, null])
      await expect(edit(accepted, { fixedPriceEur })).rejects.toThrow('price_agreed');
  });

  test('changes only when both sides name the same one', async () => {
    const { dispatcher, operator, driver } = world;
    let job = await jobIn(world, 'assigned', { fixedPriceEur: 80 });
    await expect(name(driver, job, 95)).rejects.toThrow('forbidden');
    job = await name(dispatcher, await name(dispatcher, job, 95), 95);
    expect(job).toMatchObject({ fixedPriceEur: 80, priceOffer: { fixedPriceEur: 95, by: 'provider' } });
    job = await name(operator, job, 80);
    expect(job).toMatchObject({ fixedPriceEur: 80, priceOffer: null });
    job = await name(dispatcher, await name(operator, job, 90), 90);
    expect(job).toMatchObject({ fixedPriceEur: 90, priceOffer: null });
    expect(await lastEvent(job)).toMatchObject({
      type: 'price_agreed',
      details: { changes: [{ from: 80, to: 90 }] },
    });
  });

  test('is recorded for a provider with no account, and marked so', async () => {
    const { operator } = world;
    const { providerOrgId } = await listProvider(operator);
    const job = await operator.call(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
    expect((await name(operator, await advance(operator, job, 'accepted'), 70)).fixedPriceEur).toBe(70);
    expect(await lastEvent(job)).toMatchObject({ type: 'price_agreed', onBehalf: true });
  });

  test('outlasts a corrected pin, and lapses with another trip', async () => {
    const job = await jobIn(world, 'en_route', { fixedPriceEur: 80 });
    const nudged = await edit(job, { destLat: job.destLat + 0.003 });
    expect(nudged.fixedPriceEur).toBe(80);
    expect((await edit(nudged, { destLat: 41.76, destLng: -2.46 })).fixedPriceEur).toBeNull();
    expect((await lastEvent(job))?.type).toBe('price_lapsed');
  });

  test('takes the place of the tariff, and a cent more is marked', async () => {
    await setTariff(world.dispatcher);
    for (const fareEur of [200, 200.01])
      await ride(world, { fareEur, waitingMin: 0 }, { fixedPriceEur: 200 });
    expect((await statementOf(world.operator, JANUARY)).lines).toMatchObject([
      { fixedPriceEur: 200, tariffFareEur: null, warnings: [] },
      { warnings: ['price_differs'] },
    ]);
  });
});

describe("past the policy's cap", () => {
  test('the passenger is told their part before the ride, and it cannot be raised on board', async () => {
    const toPay = async ({ id }) => {
      const { token } = await world.operator.call(trackingApi.createLink, { params: { id } });
      return (await server.stranger.call(trackingApi.view, { params: { token } })).toPay;
    };
    expect(await toPay(await jobIn(world, 'received', { fixedPriceEur: 130, capEur: 100 }))).toEqual({
      aboutEur: 30,
    });
    expect(await toPay(await jobIn(world, 'received', { capEur: 100 }))).toEqual({ aboutEur: null });
    expect(await toPay(await jobIn(world, 'received', { fixedPriceEur: 130 }))).toBeUndefined();

    const riding = await jobIn(world, 'passenger_on_board', { capEur: 100 });
    for (const lower of [{ capEur: 99 }, { capKm: 500 }])
      await expect(edit(riding, lower)).rejects.toThrow('cap_locked');
    expect((await edit(riding, { capEur: 120 })).capEur).toBe(120);
  });

  test("the client's part reaches the statement, its files and the driver's month, and a correction the next month", async () => {
    const { dispatcher, operator, driver } = world;
    const job = await ride(world, { fareEur: 130, tollsEur: 4 }, { capEur: 100 });
    await dispatcher.call(statementsApi.close, { body: { month: JANUARY } });
    await correct(world, job, { fareEur: 120 });

    expect((await statementOf(operator, JANUARY)).totals).toMatchObject({ totalEur: 104, collectedEur: 30 });
    expect((await statementOf(operator, FEBRUARY)).lines).toMatchObject([
      { totalEur: 0, collectedEur: -10, changes: [{ field: 'collectedEur', from: 30, to: 20 }] },
    ]);
    const monthOf = async (month) =>
      (await driver.call(driverMonthsApi.get, { query: { month } })).drivers[0];
    expect(await monthOf(JANUARY)).toMatchObject({ takingsEur: 130, collectedEur: 30 });
    expect(await monthOf(FEBRUARY)).toMatchObject({ takingsEur: -10, collectedEur: -10 });
    const overview = await operator.call(overviewApi.get, {
      query: { from: '2027-01-31', to: '2027-01-31' },
    });
    expect(overview.totals.revenueEur).toBe(100);

    const file = (format) =>
      bytesOf(operator.send(statementsApi.get, { query: { month: JANUARY, format, language: 'en' } }));
    const sheets = (await readWorkbook(await file('xlsx'))).map(({ data }) => data);
    for (const [titles, row] of [...sheets, parse(await file('csv'), { bom: true })])
      expect(['Total', 'Paid by the client'].map((title) => Number(row[titles.indexOf(title)]))).toEqual([
        104, 30,
      ]);
  });
});
