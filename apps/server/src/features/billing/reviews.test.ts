import { statementsApi } from '@taxi/domain/api/billing';
import { DAY } from '@taxi/domain/common/time';
import { describe, expect, test } from 'vitest';
import { correct, ride, statementOf } from '../../../test/billing';
import { type World } from '../../../test/builders';
import { FEBRUARY, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';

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
