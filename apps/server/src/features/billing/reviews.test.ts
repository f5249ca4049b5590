import { overviewApi, statementsApi } from '@taxi/domain/api/billing';
import { membersApi } from '@taxi/domain/api/orgs';
import { DAY, HOUR } from '@taxi/domain/common/time';
import { describe, expect, test } from 'vitest';
import { correct, ride, statementOf } from '../../../test/billing';
import { addMember, complete, foundOrganisation, jobIn, link, type World } from '../../../test/builders';
import { brief, FEBRUARY, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

const close = (month: string, revision?: string) =>
  world.dispatcher.call(statementsApi.close, { body: { month, revision } });
const reviewsOf = async (month: string) =>
  (await statementOf(world.dispatcher, month)).lines.map((line) => line.review);

describe('reviewing', () => {
  const dispute = (id: string) =>
    world.operator.call(statementsApi.dispute, { params: { id }, body: { reason: 'Too far' } });
  const adjust = (id: string, fareEur: number, key?: string) =>
    world.dispatcher.call(statementsApi.adjust, { params: { id }, body: { fareEur, reason: 'Agreed' }, key });

  test('a dispute is answered by an adjustment, also after the 72 hours and the closing, and settled by the company', async () => {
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
      { review: 'disputed', disputeAnswered: true },
    ]);
    await world.operator.call(statementsApi.approve, { params: { id }, body: {} });
    expect((await statementOf(world.operator, JANUARY)).lines).toMatchObject([
      { fareEur: 80, review: 'settled', disputeReason: 'Too far' },
    ]);
    expect((await statementOf(world.operator, FEBRUARY)).lines).toMatchObject([
      { kind: 'adjustment', fareEur: -12.5, reason: 'Agreed', review: 'pending' },
    ]);
  });

  test('a dispute outlasts an edit of one cent, and approving all', async () => {
    const job = await ride(world, { fareEur: 80 });
    await dispute(`${job.id}.c0`);
    await correct(world, job, { fareEur: 79.99 });
    expect(await world.operator.call(statementsApi.approveAll, { body: { month: JANUARY } })).toEqual({
      lines: 0,
    });
    expect((await statementOf(world.operator, JANUARY)).lines).toMatchObject([
      { fareEur: 79.99, review: 'disputed', disputeReason: 'Too far', disputeAnswered: true },
    ]);
  });

  test.each([false, true])(
    '48, credited 27 and corrected to 21, bills 21 (closed between: %s)',
    async (closes) => {
      const job = await ride(world, { fareEur: 48 });
      if (closes) await close(JANUARY);
      await adjust(`${job.id}.c0`, -27);
      await correct(world, job, { fareEur: 21 });

      const { lines, totals } = await world.operator.call(statementsApi.ofJob, { params: job });
      expect(
        lines.map(({ month, kind, fareEur, alreadyCreditedEur }) => [
          month,
          kind,
          fareEur,
          alreadyCreditedEur,
        ]),
      ).toEqual(
        closes
          ? [
              [JANUARY, 'ride', 48, 0],
              [FEBRUARY, 'adjustment', -27, 0],
            ]
          : [
              [JANUARY, 'ride', 21, 0],
              [JANUARY, 'adjustment', -27, 0],
              [JANUARY, 'correction', 27, 27],
            ],
      );
      expect(totals.fareEur).toBe(21);
      const overview = await world.operator.call(overviewApi.get, {
        query: { from: '2027-01-31', to: '2027-01-31' },
      });
      expect(overview.totals.revenueEur).toBe(21);
      await expect(adjust(`${job.id}.c0`, -27)).rejects.toThrow('credit_too_large');
      const stale = {
        params: { id: `${job.id}.c0` },
        body: { fareEur: -1, reason: 'Agreed', seenTotalEur: 48 },
      };
      expect((await world.dispatcher.refusal(statementsApi.adjust, stale))?.code).toBe('statement_changed');
    },
  );

  test('an adjustment follows its ride to another month', async () => {
    const job = await ride(world, { fareEur: 48 });
    await adjust(`${job.id}.c0`, -8);
    server.clock.advance(2 * DAY);
    await correct(world, job, { dropoffAt: server.clock.now() });
    await close(JANUARY);
    await close(FEBRUARY);
    expect(brief(await statementOf(world.operator, JANUARY))).toEqual([]);
    expect(brief(await statementOf(world.operator, FEBRUARY))).toEqual(['ride 48', 'adjustment -8']);
  });

  test('two rides of one driver at once are marked, and left out when approving those with no differences', async () => {
    const rival = await foundOrganisation(server, 'assistance');
    await link(rival, world.dispatcher);
    const both = [
      await jobIn(world, 'passenger_on_board'),
      await jobIn({ ...world, operator: rival }, 'passenger_on_board'),
    ];
    server.clock.advance(HOUR);
    for (const job of both) await complete(world.driver, job, { dropoffAt: server.clock.now() });
    const next = await jobIn(world, 'passenger_on_board');
    server.clock.advance(HOUR);
    await complete(world.driver, next, { dropoffAt: server.clock.now() });

    await world.operator.call(statementsApi.approveAll, {
      body: { month: JANUARY, withoutDifferences: true },
    });
    expect((await statementOf(world.operator, JANUARY)).lines).toMatchObject([
      { warnings: ['overlaps'], review: 'pending' },
      { warnings: [], review: 'approved' },
    ]);
  });

  test('a new operator may dispute, and approves once an admin grants the billing right', async () => {
    const params = { id: `${(await ride(world, {})).id}.c0` };
    const newcomer = await addMember(server, world.operator, 'operator');
    await newcomer.call(statementsApi.dispute, { params, body: { reason: 'Too far' } });
    expect((await newcomer.refusal(statementsApi.approve, { params, body: {} }))?.status).toBe(403);
    expect((await newcomer.refusal(statementsApi.approveAll, { body: { month: JANUARY } }))?.status).toBe(
      403,
    );
    await world.operator.call(membersApi.update, { params: newcomer.member, body: { canBill: true } });
    expect(await newcomer.call(statementsApi.approve, { params, body: {} })).toMatchObject({
      review: 'approved',
    });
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
