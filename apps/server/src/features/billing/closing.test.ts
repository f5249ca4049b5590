import { statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { orgsApi } from '@taxi/domain/api/orgs';
import { ridesApi } from '@taxi/domain/api/rides';
import { sumOf } from '@taxi/domain/billing/ledger';
import { DAY, HOUR } from '@taxi/domain/common/time';
import { describe, expect, test } from 'vitest';
import { bytesOf, correct, pdfPages, ride, statementOf } from '../../../test/billing';
import { advance, complete, completionData, jobIn, type World } from '../../../test/builders';
import { brief, FEBRUARY, JANUARY, MARCH, startAtEndOfJanuary } from '../../../test/billing-world';
import { closeMonth } from './closing';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

async function close(month: string, revision?: string) {
  await world.dispatcher.call(statementsApi.close, { body: { month, revision } });
  return statementOf(world.dispatcher, month);
}
const briefOf = async (month: string) => brief(await statementOf(world.operator, month));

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

  test('carries on what changes between its reading the jobs and its commit', async () => {
    const [done, riding] = [await ride(world, { fareEur: 80 }), await jobIn(world, 'passenger_on_board')];
    const { db } = server.context;
    let changes: Promise<unknown> | undefined;
    const transaction: typeof db.transaction = async (work) => {
      await (changes ??= Promise.all([
        correct(world, done, { fareEur: 70 }),
        complete(world.driver, riding, { fareEur: 5 }),
      ]));
      return db.transaction(work);
    };
    await closeMonth(
      { ...db, transaction },
      { providerOrgId: world.dispatcher.orgId, month: JANUARY, now: server.clock.now() },
    );
    expect([await briefOf(JANUARY), await briefOf(FEBRUARY)]).toEqual([
      ['ride 80'],
      ['correction -10', 'ride 5'],
    ]);
  });

  test('that stops halfway loses nothing, and can be run again', async () => {
    const job = await ride(world, { fareEur: 80 });
    const { db } = server.context;
    let transactions = 0;
    const transaction: typeof db.transaction = (work) =>
      ++transactions === 2 ? Promise.reject(new Error('Stopped')) : db.transaction(work);
    const closing = { providerOrgId: world.dispatcher.orgId, month: JANUARY, now: server.clock.now() };
    await expect(closeMonth({ ...db, transaction }, closing)).rejects.toThrow('Stopped');
    await correct(world, job, { fareEur: 70 });

    expect(await statementOf(world.operator, JANUARY)).toMatchObject({
      closed: false,
      totals: { fareEur: 70 },
    });
    expect(await close(JANUARY)).toMatchObject({ closed: true, totals: { jobs: 1, fareEur: 70 } });
    expect(await briefOf(FEBRUARY)).toEqual([]);
  });

  test('keeps its route sheets and tax IDs as they were, while the open month follows corrections', async () => {
    const retax = (taxId: string) => world.operator.call(orgsApi.update, { body: { taxId } });
    const pdfOf = (month: string) =>
      bytesOf(world.operator.send(statementsApi.get, { query: { month, format: 'pdf' } })).then(pdfPages);
    const job = await ride(world, { fareEur: 33, distanceKm: 20 });
    await retax('A58818501');
    expect((await close(JANUARY)).accounts).toMatchObject([{ customerTaxId: 'A58818501' }]);
    const frozen = await pdfOf(JANUARY);
    expect(frozen[1]).toMatch(/A58818501.*20 km.*€33\.00/);

    await retax('B00000000');
    await correct(world, job, { fareEur: 25.5, distanceKm: 15 });
    expect(await pdfOf(JANUARY)).toEqual(frozen);
    const [statement, sheet] = await pdfOf(FEBRUARY);
    expect(statement).toMatch(/B00000000.*Fare: €33\.00 → €25\.50 · Distance: 20 km → 15 km/);
    expect(sheet).toMatch(/B00000000.*15 km.*€25\.50/);
  });

  test('bills once a ride that is accepted weeks after its job was cancelled', async () => {
    server.clock.set('2027-01-10T10:00:00Z');
    const riding = await jobIn(world, 'passenger_on_board');
    const params = { id: riding.id };
    await advance(world.dispatcher, riding, 'cancelled', {
      reason: 'No news',
      outcome: 'late_cancellation',
      chargeEur: 15,
    });
    await world.driver.call(jobsApi.lateReport, {
      params,
      body: { toStatus: 'completed', completion: completionData(riding, { fareEur: 120 }) },
    });
    server.clock.set('2027-02-10T10:00:00Z');
    await close(JANUARY);
    const { events, version } = await world.dispatcher.call(jobsApi.get, { params });
    const eventId = events.findLast(({ type }) => type === 'late_report')!.id;
    await world.dispatcher.call(ridesApi.acceptReport, { params, body: { eventId, version } });

    expect(await briefOf(JANUARY)).toEqual(['late_cancellation 15']);
    expect((await statementOf(world.operator, FEBRUARY)).lines).toMatchObject([
      { kind: 'correction', fareEur: 105, warnings: ['late_report'] },
    ]);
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
