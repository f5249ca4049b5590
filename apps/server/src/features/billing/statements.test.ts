import { overviewApi, statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { sumOf } from '@taxi/domain/billing/ledger';
import { PHONE_IN, type Statement } from '@taxi/domain/billing/statement';
import { DAY, HOUR, MINUTE } from '@taxi/domain/common/time';
import readWorkbook from 'read-excel-file/node';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bytesOf, correct, pdfPages, ride, setTariff, statementOf } from '../../../test/billing';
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
import { startTestServer, type TestServer } from '../../../test/server';

const [JANUARY, FEBRUARY, MARCH] = ['2027-01', '2027-02', '2027-03'];

let server: TestServer;
let world: World;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-31T10:00:00Z');
  world = await buildWorld(server);
});

const close = (month: string, revision?: string) =>
  world.dispatcher.call(statementsApi.close, { body: { month, revision } });
const brief = ({ lines }: Statement) => lines.map(({ kind, fareEur }) => `${kind} ${fareEur}`);
const briefOf = async (month: string) => brief(await statementOf(world.operator, month));
const reviewsOf = async (month: string) =>
  (await statementOf(world.dispatcher, month)).lines.map((line) => line.review);

describe('tariffs', () => {
  test('a job keeps the tariff of its company and its day', async () => {
    const { dispatcher, operator } = world;
    expect((await jobIn(world, 'received')).tariff).toBeNull();
    await setTariff(dispatcher, { dayRateEur: 1 });
    await setTariff(dispatcher, { dayRateEur: 2, assistanceOrgId: operator.orgId, startsOn: '2027-02-01' });
    const today = await jobIn(world, 'assigned');
    const afterMidnight = await jobIn(world, 'received', { scheduledAt: '2027-01-31T23:30:00Z' });
    await setTariff(dispatcher, { dayRateEur: 3 });

    expect((await operator.call(jobsApi.get, { params: { id: today.id } })).tariff?.dayRateEur).toBe(1);
    expect(afterMidnight.tariff?.dayRateEur).toBe(2);
    expect((await jobIn(world, 'received')).tariff?.dayRateEur).toBe(3);
  });

  test("a company sees what prices its jobs, and never another company's prices", async () => {
    const { dispatcher, operator } = world;
    const rival = await foundOrganisation(server, 'assistance');
    const rates = async (who = rival) =>
      (await who.call(tariffsApi.list)).items.map((tariff) => tariff.dayRateEur);
    await setTariff(dispatcher, { dayRateEur: 1 });
    const own = await setTariff(dispatcher, { dayRateEur: 2, assistanceOrgId: operator.orgId });
    expect(await rates()).toEqual([]);
    await expect(setTariff(dispatcher, { assistanceOrgId: rival.orgId })).rejects.toThrow('not_linked');

    await link(rival, dispatcher);
    expect([await rates(), await rates(operator), await rates(dispatcher)]).toEqual([[1], [2], [1, 2]]);
    const removal = { params: { id: own.id } };
    expect((await rival.refusal(tariffsApi.remove, removal))?.status).toBe(404);
    expect((await operator.refusal(tariffsApi.remove, removal))?.status).toBe(403);
    await dispatcher.call(tariffsApi.remove, removal);
    expect(await rates(operator)).toEqual([1]);
  });
});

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
    expect(brief(statement)).toEqual(['ride 110', 'no_show 15']);
    expect(statement.lines[0]).toMatchObject({
      tariffFareEur: 98.55,
      warnings: ['fare_differs', 'over_cap'],
    });
    expect(statement.totals).toEqual({
      jobs: 2,
      fareEur: 125,
      netEur: 113.64,
      vatEur: 11.36,
      tollsEur: 4.35,
      totalEur: 129.35,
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

describe('closing a month', () => {
  test('keeps its 80.00 when the job is corrected to 70.00, and the next shows −10.00', async () => {
    const job = await ride(world, { fareEur: 80 });
    server.clock.advance(DAY);
    await close(JANUARY);
    const frozen = await statementOf(world.operator, JANUARY);
    const corrected = await correct(world, job, {
      fareEur: 70,
      distanceKm: 1,
      dropoffAt: server.clock.now(),
    });

    expect(await statementOf(world.operator, JANUARY)).toEqual(frozen);
    expect(frozen).toMatchObject({ closed: true, totals: { jobs: 1, fareEur: 80 } });
    expect(await statementOf(world.operator, FEBRUARY)).toMatchObject({
      closed: false,
      lines: [{ jobId: job.id, kind: 'correction', fareEur: -10 }],
      totals: { jobs: 0, fareEur: -10 },
    });

    await close(FEBRUARY);
    await correct(world, corrected, { fareEur: 75 });
    expect([await briefOf(FEBRUARY), await briefOf(MARCH)]).toEqual([['correction -10'], ['correction 5']]);
  });

  test('sends a completion that arrives weeks late to the next open month', async () => {
    const job = await jobIn(world, 'passenger_on_board');
    server.clock.advance(35 * DAY);
    await close(FEBRUARY);
    await complete(world.driver, job, { fareEur: 40 });
    expect([await briefOf(JANUARY), await briefOf(FEBRUARY)]).toEqual([[], []]);
    expect((await statementOf(world.operator, MARCH)).lines).toMatchObject([
      { kind: 'ride', date: '2027-01-31' },
    ]);
  });

  test('catches a correction made in the last of the 72 hours', async () => {
    server.clock.set('2027-01-20T10:00:00Z');
    const job = await ride(world, { fareEur: 80 });
    server.clock.advance(71 * HOUR);
    await close(JANUARY);
    await correct(world, job, { tollsEur: 3 });
    expect((await statementOf(world.operator, FEBRUARY)).totals).toMatchObject({ fareEur: 0, tollsEur: 3 });
  });

  test('closes earlier months too, each with its own lines, and no future one', async () => {
    await ride(world, { fareEur: 1 });
    await expect(close(FEBRUARY)).rejects.toThrow('month_in_future');
    server.clock.advance(DAY);
    await ride(world, { fareEur: 2 });
    const closed = await close(FEBRUARY);
    expect(await close(FEBRUARY)).toEqual(closed);
    expect(await statementOf(world.operator, JANUARY)).toMatchObject({
      closed: true,
      totals: { fareEur: 1 },
    });
    expect([await briefOf(FEBRUARY), await briefOf(MARCH)]).toEqual([['ride 2'], []]);
  });

  test('is refused when the month is no longer what the provider saw', async () => {
    const job = await ride(world, { fareEur: 80 });
    const seen = await statementOf(world.dispatcher, JANUARY);
    await correct(world, job, { fareEur: 81 });
    await expect(close(JANUARY, seen.revision)).rejects.toThrow('statement_changed');
    expect((await close(JANUARY, (await statementOf(world.dispatcher, JANUARY)).revision)).closed).toBe(true);
  });

  test.each([0, 1, 2, 3])(
    'racing completions, edits, adjustments and itself loses and doubles nothing (%i)',
    async (turn) => {
      const done = [];
      for (const fareEur of [10, 20, 30]) done.push(await ride(world, { fareEur }));
      const riding = [];
      for (let i = 0; i < 3; i++) riding.push(await jobIn(world, 'passenger_on_board'));
      const { lines } = await statementOf(world.dispatcher, JANUARY);
      server.clock.advance(DAY);

      const writes: (() => Promise<unknown>)[] = [
        ...done.map((job) => () => correct(world, job, { fareEur: job.completion!.fareEur + 0.01 })),
        ...riding.map((job) => () => complete(world.driver, job, { fareEur: 100 })),
        ...lines.map(
          ({ id }) =>
            () =>
              world.dispatcher.call(statementsApi.adjust, {
                params: { id },
                body: { fareEur: -1, reason: 'Goodwill' },
              }),
        ),
      ];
      const closings: Promise<unknown>[] = [];
      await Promise.all(
        writes.map((write, index) => {
          if (index === turn * 2 || index === turn * 2 + 1)
            closings.push(close(JANUARY).then(({ totals }) => totals));
          return write();
        }),
      );

      const totalsAtClosing = await Promise.all(closings);
      const [january, february] = [
        await statementOf(world.operator, JANUARY),
        await statementOf(world.operator, FEBRUARY),
      ];
      expect(totalsAtClosing).toEqual([january.totals, january.totals]);
      expect(sumOf([january, february], ({ totals }) => totals.fareEur)).toBe(357.03);
      expect(january.totals.jobs + february.totals.jobs).toBe(6);
    },
  );
});

describe('reviewing', () => {
  const dispute = (id: string) =>
    world.operator.call(statementsApi.dispute, { params: { id }, body: { reason: 'Too far' } });
  const adjust = (id: string, fareEur: number, key?: string) =>
    world.dispatcher.call(statementsApi.adjust, { params: { id }, body: { fareEur, reason: 'Agreed' }, key });

  test('a dispute is settled by an adjustment, also after the 72 hours and the closing', async () => {
    await ride(world, { fareEur: 80 });
    const { id } = (await statementOf(world.operator, JANUARY)).lines[0]!;
    await dispute(id);
    server.clock.advance(5 * DAY);
    await close(JANUARY);
    expect(await reviewsOf(JANUARY)).toEqual(['disputed']);

    await expect(adjust(id, -80.01)).rejects.toThrow('credit_too_large');
    await expect(adjust(id, 45.505)).rejects.toThrow('too_many_decimals');
    expect(await adjust(id, -12.5, 'once')).toEqual(await adjust(id, -12.5, 'once'));
    expect((await statementOf(world.operator, JANUARY)).lines).toMatchObject([
      { fareEur: 80, review: 'settled', disputeReason: 'Too far' },
    ]);
    expect((await statementOf(world.operator, FEBRUARY)).lines).toMatchObject([
      { kind: 'adjustment', fareEur: -12.5, reason: 'Agreed', review: 'pending' },
    ]);
  });

  test('approving all leaves disputes standing, and disputing all leaves approvals', async () => {
    for (const fareEur of [1, 2]) await ride(world, { fareEur });
    const { lines, revision } = await statementOf(world.operator, JANUARY);
    await dispute(lines[0]!.id);
    const approval = { body: { month: JANUARY, revision }, key: 'once' };
    expect(await world.operator.call(statementsApi.approveAll, approval)).toEqual({ lines: 1 });

    await ride(world, { fareEur: 3 });
    expect(await world.operator.call(statementsApi.approveAll, approval)).toEqual({ lines: 1 });
    expect((await world.operator.refusal(statementsApi.approveAll, { body: approval.body }))?.code).toBe(
      'statement_changed',
    );
    await world.operator.call(statementsApi.disputeAll, { body: { month: JANUARY, reason: 'Not ours' } });
    expect(await reviewsOf(JANUARY)).toEqual(['disputed', 'approved', 'disputed']);
  });

  test('an approval covers only the amounts that the company saw', async () => {
    const job = await ride(world, { fareEur: 80 });
    const { id } = (await statementOf(world.operator, JANUARY)).lines[0]!;
    const approval = { params: { id }, body: { seen: { fareEur: 80, tollsEur: 0 } } };
    await world.operator.call(statementsApi.approve, approval);
    await correct(world, job, { fareEur: 180 });
    expect(await reviewsOf(JANUARY)).toEqual(['pending']);
    expect((await world.operator.refusal(statementsApi.approve, approval))?.code).toBe('statement_changed');

    await world.operator.call(statementsApi.approveAll, { body: { month: JANUARY } });
    await close(JANUARY);
    expect(await reviewsOf(JANUARY)).toEqual(['approved']);
  });
});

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
