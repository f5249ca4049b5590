import type { OverviewQuery } from '@taxi/domain/api/billing';
import {
  type Figures,
  IMMEDIATE_WITHIN_MIN,
  NO_FIGURES,
  type Overview,
  overviewDays,
} from '@taxi/domain/billing/overview';
import { addMs, DAY } from '@taxi/domain/common/time';
import { Refusal } from '@taxi/domain/common/refusals';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Executor } from '../../db/database';
import { BILLED_AT, IS_BILLED } from './ledger-queries';
import { inScope } from './scope';

type Row = Figures & {
  level: 'total' | 'day' | 'group';
  day: string;
  id: string | null;
  name: string | null;
};

const secondsUntil = (column: string) =>
  sql`greatest(0, date_part('epoch', ${sql.id('jobs', column)} - jobs.created_at))`;

/** Answers count on the day of the request and money on the day of the drop-off, by the provider's clock. */
function selectFigures(actor: Actor, { from, to, by, driverId, with: counterpart }: OverviewQuery) {
  const [start, end] = [addMs(from, -DAY), addMs(to, 2 * DAY)];
  const group = sql.id('jobs', by === 'driver' ? 'driver_id' : partyFields(actor).other);
  const name = by === 'driver' ? sql`display_name from members` : sql`name from organisations`;
  const isChosen = sql`${inScope('jobs', { actor, counterpart })} ${driverId ? sql`and jobs.driver_id = ${driverId}` : sql``}`;
  return sql<Row>`
    with facts (day, group_id, completed, revenue, answered, rejected, accept_seconds, arrive_seconds) as (
      select (jobs.created_at at time zone jobs.time_zone)::date, ${group}, false, 0, true, jobs.status = 'rejected',
        case when jobs.accepted_at is not null then ${secondsUntil('accepted_at')} end,
        case when jobs.on_site_at is not null
          and jobs.scheduled_at <= jobs.created_at + make_interval(mins => ${IMMEDIATE_WITHIN_MIN})
          then ${secondsUntil('on_site_at')} end
      from jobs
      where ${isChosen} and jobs.created_at between ${start} and ${end}
        and jobs.assistance_org_id is not null and (jobs.accepted_at is not null or jobs.status = 'rejected')
      union all
      select (${BILLED_AT} at time zone jobs.time_zone)::date, ${group}, jobs.status = 'completed',
        coalesce(completions.fare_eur, jobs.cancel_charge_eur) + coalesce(adjusted.fare_eur, 0), false, false, null, null
      from jobs
        left join completions on completions.job_id = jobs.id
        left join (
          select job_id, sum(fare_eur) as fare_eur from statement_entries
          where ${inScope('statement_entries', { actor })} and kind = 'adjustment' group by job_id
        ) as adjusted on adjusted.job_id = jobs.id
      where ${isChosen} and ${IS_BILLED} and jobs.closed_at >= ${start} and jobs.created_at < ${end}
    )
    select
      case when grouping(day) = 0 then 'day' when grouping(group_id) = 0 then 'group' else 'total' end as level,
      day, group_id as id, (select ${name} where id = group_id) as name,
      count(*) filter (where completed) as jobs,
      coalesce(sum(revenue), 0) as revenue_eur,
      count(*) filter (where answered) as answered,
      count(*) filter (where rejected) as rejections,
      round(percentile_cont(0.5) within group (order by accept_seconds)) as accept_seconds,
      round(percentile_cont(0.5) within group (order by arrive_seconds)) as arrive_seconds
    from facts where day between ${from} and ${to}
    group by grouping sets ((), (day), (group_id))
    order by revenue_eur desc, id`;
}

const figuresOf = ({ level: _level, day: _day, id: _id, name: _name, ...figures }: Row): Figures => figures;

export async function readOverview(
  executor: Executor,
  actor: Actor,
  query: OverviewQuery,
): Promise<Overview> {
  const asksForDrivers = query.by === 'driver' || query.driverId !== undefined;
  if (asksForDrivers && actor.role === 'operator') throw new Refusal('forbidden');
  const days = overviewDays(query);

  const { rows } = await selectFigures(actor, query).execute(executor.sql);
  const at = (level: Row['level']) => rows.filter((row) => row.level === level);
  const byDay = new Map(at('day').map((row) => [row.day, figuresOf(row)]));
  return {
    totals: at('total').map(figuresOf)[0] ?? NO_FIGURES,
    days: days.map((day) => ({ day, ...(byDay.get(day) ?? NO_FIGURES) })),
    groups: at('group').map((row) => ({ id: row.id, name: row.name ?? '', ...figuresOf(row) })),
  };
}
