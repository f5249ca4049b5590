import { statementsApi } from '@taxi/domain/api/billing';
import { sumOf } from '@taxi/domain/billing/ledger';
import { DAY, HOUR } from '@taxi/domain/common/time';
import { describe, expect, test } from 'vitest';
import { correct, ride, statementOf } from '../../../test/billing';
import { complete, jobIn, type World } from '../../../test/builders';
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
    const transaction: typeof db.transaction = async (work) => {
      await Promise.all([
        correct(world, done, { fareEur: 70 }),
        complete(world.driver, riding, { fareEur: 5 }),
      ]);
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
