import type { OverviewQuery } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import {
  type Figures,
  type Overview,
  overviewDays,
  periodFor,
  periodStart,
} from '@taxi/domain/billing/overview';
import { toEuros } from '@taxi/domain/common/money';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import type { Actor } from '@taxi/domain/orgs/access';
import { anyOf } from '../../db/columns';
import type { Executor } from '../../db/database';
import { groupBy } from '../../runtime/slices';
import { SLACK_MS } from './candidates';
import { loadFirms } from './ledger-queries';
import {
  type Count,
  countAnswers,
  countCharges,
  countStatement,
  type Fact,
  type Span,
  type Whose,
} from './overview-facts';
import { scopeOf } from './scope';

/** Wide enough for these days in any time zone. */
export const spanOf = (days: string[]): Span => ({
  start: addMs(found(days[0]), -SLACK_MS),
  end: addMs(found(days.at(-1)), DAY + SLACK_MS),
});

export function median(values: number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

class Tally {
  private readonly counts = { jobs: 0, answered: 0, rejections: 0 };
  private cents = 0;
  private readonly accept: number[] = [];
  private readonly arrive: number[] = [];

  add({ isRide, revenueCents = 0, isRejected, acceptSeconds, arriveSeconds }: Fact): void {
    if (isRide) this.counts.jobs += 1;
    if (isRejected !== undefined) this.counts.answered += 1;
    if (isRejected) this.counts.rejections += 1;
    this.cents += revenueCents;
    if (typeof acceptSeconds === 'number') this.accept.push(acceptSeconds);
    if (typeof arriveSeconds === 'number') this.arrive.push(arriveSeconds);
  }

  figures(): Figures {
    const medians = { acceptSeconds: median(this.accept), arriveSeconds: median(this.arrive) };
    return { ...this.counts, revenueEur: toEuros(this.cents), ...medians };
  }
}

async function namesOf(executor: Executor, by: OverviewQuery['by'], ids: string[]) {
  const members = executor.sql.selectFrom('members').select(['id', 'displayName as name']);
  const named = await (by === 'driver'
    ? members.where('id', '=', anyOf(ids)).execute()
    : loadFirms(executor, ids));
  return new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
}

export async function readOverview(
  executor: Executor,
  actor: Actor,
  query: OverviewQuery,
): Promise<Overview> {
  const { by, driverId, month } = query;
  if ((by === 'driver' || driverId !== undefined) && actor.role === 'operator')
    throw new Refusal('forbidden');
  const days = overviewDays(query);
  const per = query.per ?? periodFor(days.length);
  const groupOf = (whose: Whose) =>
    by === 'driver' ? whose.driverId : actor.role === 'operator' ? whose.providerOrgId : payerOf(whose);

  const totals = new Tally();
  const groups = new Map<string | null, Tally>();
  const periods = [...groupBy(days, (day) => periodStart(day, per)).values()].map((its) => ({
    days: its,
    tally: new Tally(),
  }));
  const byDay = new Map(
    periods.flatMap((period) => period.days.map((day) => [day, { own: new Tally(), period: period.tally }])),
  );
  const count: Count = (whose, fact) => {
    const day = byDay.get(fact.day);
    if (!day) return;
    const group = groups.get(groupOf(whose)) ?? new Tally();
    groups.set(groupOf(whose), group);
    for (const tally of [totals, day.own, day.period, group]) tally.add(fact);
  };

  const scope = { ...(await scopeOf(executor, actor, query.with)), driverId };
  const span = spanOf(days);
  await countAnswers(executor, scope, span, count);
  await (month ? countStatement(executor, scope, month, count) : countCharges(executor, scope, span, count));

  const names = await namesOf(
    executor,
    by,
    [...groups.keys()].filter((id) => id !== null),
  );
  return {
    totals: totals.figures(),
    days: [...byDay].map(([day, { own }]) => ({ day, ...own.figures() })),
    per,
    periods: periods.map((period) => ({
      from: found(period.days[0]),
      to: found(period.days.at(-1)),
      ...period.tally.figures(),
    })),
    groups: [...groups]
      .map(([id, tally]) => ({ id, name: names.get(id) ?? '', ...tally.figures() }))
      .sort((a, b) => b.revenueEur - a.revenueEur || String(a.id).localeCompare(String(b.id))),
  };
}
