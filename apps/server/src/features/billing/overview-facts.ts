import { CHARGE_FIELDS, type ChargedJob, chargeOf } from '@taxi/domain/billing/charge';
import { type Adjusting, owedCents } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import { IMMEDIATE_WITHIN_MIN } from '@taxi/domain/billing/overview';
import { toCents } from '@taxi/domain/common/money';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { type RawBuilder, sql } from 'kysely';
import type { Executor } from '../../db/database';
import { endedJobs } from './candidates';
import { indexRanges } from './index-ranges';
import { columns, COMPLETION, ofTheJob, respellCharge } from './ledger-queries';
import { ofDriver, ofOwner, ofPayer, type Scope } from './scope';
import { forEachEntry } from './statements';

const PARTY_FIELDS = ['providerOrgId', 'assistanceOrgId', 'customerId', 'driverId'] as const;
export type Whose = Pick<Job, (typeof PARTY_FIELDS)[number]>;

/** What one job adds to the figures of one day, by the provider's clock. */
export interface Fact {
  day: string;
  isRide?: boolean;
  revenueCents?: number;
  /** Set for a request that was answered. */
  isRejected?: boolean;
  acceptSeconds?: number | null;
  arriveSeconds?: number | null;
}

export type Count = (whose: Whose, fact: Fact) => void;

export interface Span {
  start: Instant;
  end: Instant;
}

/** As one JSON value, since the embedded database's driver is slow at many rows. */
async function readAll<Row>(executor: Executor, query: RawBuilder<unknown>): Promise<Row[]> {
  const all = sql<{ items: Row[] | null }>`select json_agg(item) as items from (${query}) as item`;
  return (await all.execute(executor.sql)).rows[0]?.items ?? [];
}

const secondsUntil = (column: string) =>
  sql`case when ${sql.id(column)} is not null then greatest(0, date_part('epoch', ${sql.id(column)} - created_at)) end`;

/** Answers count on the day of the request. */
export async function countAnswers(executor: Executor, scope: Scope, { start, end }: Span, count: Count) {
  const scan = { table: 'jobs', where: ofOwner(scope), column: 'created_at', after: start, through: end };
  for await (const jobs of indexRanges(executor, scan)) {
    const answers = sql`select ${sql.raw(columns('jobs', PARTY_FIELDS))},
        (created_at at time zone time_zone)::date as day, status = 'rejected' as "isRejected",
        ${secondsUntil('accepted_at')} as "acceptSeconds",
        case when scheduled_at <= created_at + make_interval(mins => ${IMMEDIATE_WITHIN_MIN})
          then ${secondsUntil('on_site_at')} end as "arriveSeconds"
      from ${jobs}
      where ${ofPayer(scope)} and ${ofDriver(scope)} and assistance_org_id is not null and customer_id is null
        and (accepted_at is not null or status = 'rejected')`;
    for (const answer of await readAll<Whose & Fact>(executor, answers)) count(answer, answer);
  }
}

const CHARGED = `${columns('jobs', [...PARTY_FIELDS, ...CHARGE_FIELDS])}, ${COMPLETION},
  ${ofTheJob('json_agg', 'statement_entries', ['fareEur', 'tollsEur', 'declared'], "kind = 'adjustment'")} as adjustments`;

/** A job's money, as it now stands, counts on the day of its charge. */
export async function countCharges(executor: Executor, scope: Scope, { start, end }: Span, count: Count) {
  type Row = Whose & ChargedJob & { adjustments: Adjusting[] | null };
  for await (const jobs of endedJobs(executor, scope, start, end)) {
    for (const job of await readAll<Row>(executor, sql`select ${sql.raw(CHARGED)} from ${jobs}`)) {
      respellCharge(job);
      const charge = chargeOf(job);
      if (!charge) continue;
      const revenueCents = owedCents(charge, job.adjustments ?? [], 'fareEur');
      count(job, {
        day: wallClock(charge.at, job.timeZone).date,
        isRide: charge.kind === 'ride',
        revenueCents,
      });
    }
  }
}

/** The money of a month's statement. What was carried over from a closed month counts on the first day. */
export function countStatement(executor: Executor, scope: Scope, month: Month, count: Count) {
  return forEachEntry(executor, scope, { from: month, to: month }, ({ at, kind, fareEur }, { job }) => {
    const { date } = wallClock(at, job.timeZone);
    const day = date.startsWith(month) ? date : `${month}-01`;
    count(job, { day, isRide: kind === 'ride', revenueCents: toCents(fareEur) });
  });
}
