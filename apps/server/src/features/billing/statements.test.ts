import { overviewApi, statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { PHONE_IN } from '@taxi/domain/billing/statement';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { bytesOf, pdfPages, ride, setTariff, statementOf } from '../../../test/billing';
import {
  advance,
  assign,
  buildWorld,
  complete,
  foundOrganisation,
  jobIn,
  link,
  requestDetails,
  type World,
} from '../../../test/builders';
import { brief, FEBRUARY, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

const briefOf = async (month: string) => brief(await statementOf(world.operator, month));

describe('a statement', () => {
  test('is the same on both sides, with net, VAT, tolls and the charge for a no-show', async () => {
    const { dispatcher, operator } = world;
    await setTariff(dispatcher, { weekendDays: [] });
    await ride(world, { distanceKm: 60, fareEur: 110, tollsEur: 4.35 }, { capEur: 100 });
    await advance(dispatcher, await jobIn(world, 'on_site'), 'cancelled', {
      reason: 'Nobody',
      outcome: 'no_show',
      chargeEur: 15,
    });
    await Promise.all([jobIn(world, 'cancelled'), jobIn(world, 'rejected'), jobIn(world, 'on_site')]);

    const statement = await statementOf(dispatcher, JANUARY, operator.orgId);
    expect(await statementOf(operator, JANUARY, dispatcher.orgId)).toEqual(statement);
    expect(brief(statement)).toEqual(['ride 100', 'no_show 15']);
    expect(statement.lines[0]).toMatchObject({
      tariffFareEur: 98.55,
      warnings: ['fare_differs', 'over_cap', 'far_from_route'],
    });
    expect(statement.totals).toEqual({
      jobs: 2,
      fareEur: 115,
      netEur: 104.55,
      vatEur: 10.45,
      tollsEur: 4.35,
      totalEur: 119.35,
      collectedEur: 10,
    });
  });

  test("holds nobody else's jobs, and is not for drivers", async () => {
    const { dispatcher, operator, driver } = world;
    const rival = await foundOrganisation(server, 'assistance');
    await link(rival, dispatcher);
    await ride(world, { fareEur: 10 });
    await ride({ ...world, operator: rival }, { fareEur: 20 });
    const phonedIn = await dispatcher.call(jobsApi.phoneIn, {
      body: { ...requestDetails(), customerName: 'Hotel Sol' },
    });
    await complete(driver, await board(await assign(world, phonedIn)), { fareEur: 30 });

    expect(await briefOf(JANUARY)).toEqual(['ride 10']);
    expect(brief(await statementOf(operator, JANUARY, rival.orgId))).toEqual([]);
    expect(brief(await statementOf(dispatcher, JANUARY, PHONE_IN))).toEqual(['ride 30']);
    const { accounts, lines } = await statementOf(dispatcher, JANUARY);
    expect(accounts.map(({ totals, pending }) => [totals.fareEur, pending])).toEqual([
      [30, 0],
      [20, 1],
      [10, 1],
    ]);
    expect((await driver.refusal(statementsApi.get, { query: { month: JANUARY } }))?.status).toBe(403);

    const onFirstLine = { params: { id: lines[0]!.id }, body: { reason: 'Mine', fareEur: -1 } };
    expect((await rival.refusal(statementsApi.dispute, onFirstLine))?.status).toBe(404);
    expect((await rival.refusal(statementsApi.adjust, onFirstLine))?.status).toBe(404);
    expect((await operator.refusal(statementsApi.adjust, onFirstLine))?.status).toBe(403);
    expect((await dispatcher.refusal(statementsApi.approve, onFirstLine))?.status).toBe(403);
  });

  async function board(job: Parameters<typeof advance>[1]) {
    for (const step of ['en_route', 'on_site', 'passenger_on_board'] as const)
      job = await advance(world.driver, job, step);
    return job;
  }

  test.each([
    ['Europe/Madrid', FEBRUARY, JANUARY, '2027-02-01', '00:30'],
    ['Atlantic/Canary', JANUARY, FEBRUARY, '2027-01-31', '23:30'],
  ])(
    'puts a drop-off at 23:30 UTC on 31 January, in %s, in %s',
    async (timeZone, month, otherMonth, date, time) => {
      world = await buildWorld(server, { timeZone });
      server.clock.set('2027-01-31T23:28:00Z');
      await ride(world, { dropoffAt: '2027-01-31T23:30:00Z' }, { caseRef: 'EDGE-1' });
      const file = (format: 'csv' | 'xlsx' | 'pdf', of = month) =>
        bytesOf(world.operator.send(statementsApi.get, { query: { month: of, format } }));

      expect((await statementOf(world.operator, month)).lines).toMatchObject([{ date, time }]);
      expect(String(await file('csv'))).toContain(`${date},${time},EDGE-1`);
      expect((await readWorkbook(await file('xlsx')))[0]!.data[1]!.slice(0, 3)).toEqual([
        new Date(date),
        time,
        'EDGE-1',
      ]);
      const [summary, sheet] = await pdfPages(await file('pdf'));
      const printed = `${date.split('-').reverse().join('/')} ${time}`;
      expect(summary).toContain(`${printed} EDGE-1`);
      expect(sheet).toContain(`Drop-off ${printed}`);
      const { days } = await world.operator.call(overviewApi.get, {
        query: { from: '2027-01-31', to: '2027-02-01' },
      });
      expect(days.filter((day) => day.jobs > 0).map((day) => day.day)).toEqual([date]);

      expect(await briefOf(otherMonth)).toEqual([]);
      expect(String(await file('csv', otherMonth))).not.toContain('EDGE-1');
      expect((await readWorkbook(await file('xlsx', otherMonth)))[0]!.data.flat()).not.toContain('EDGE-1');
      expect((await pdfPages(await file('pdf', otherMonth))).join()).not.toContain('EDGE-1');
    },
  );
});
