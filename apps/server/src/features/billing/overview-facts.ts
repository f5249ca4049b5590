import { CHARGE_FIELDS, type ChargedJob, chargeOf, wholeFareEur } from '@taxi/domain/billing/charge';
import { type Adjusting, owedCents } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import { IMMEDIATE_WITHIN_MIN } from '@taxi/domain/billing/overview';
import { toCents } from '@taxi/domain/common/money';
import { type Instant, toInstant, wallClock } from '@taxi/domain/common/time';
import { CONDUCT_FIELDS, CONDUCT_TIMES, type JudgedJob } from '@taxi/domain/directory/record';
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
  /** The same for rides alone, with what the client paid. */
  rideCents?: number;
  distanceKm?: number | null;
  disputes?: number;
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

const createdIn = (executor: Executor, scope: Scope, { start, end }: Span) =>
  indexRanges(executor, {
    table: 'jobs',
    where: ofOwner(scope),
    column: 'created_at',
    after: start,
    through: end,
  });

/** A company's own requests, a slice at a time, each with its day. Those that it phoned in are left out. */
export async function* requestsIn(executor: Executor, scope: Scope, span: Span) {
  for await (const jobs of createdIn(executor, scope, span)) {
    const select = sql`select ${sql.raw(columns('jobs', CONDUCT_FIELDS))}, (created_at at time zone time_zone)::date as day
      from ${jobs} where ${ofPayer(scope)} and customer_id is null`;
    const requests = await readAll<JudgedJob & { day: string }>(executor, select);
    for (const job of requests) for (const time of CONDUCT_TIMES) job[time] &&= toInstant(job[time]);
    yield requests;
  }
}

/** Answers count on the day of the request. */
export async function countAnswers(executor: Executor, scope: Scope, span: Span, count: Count) {
  for await (const jobs of createdIn(executor, scope, span)) {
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

const DISPUTED = ['disputed', 'settled'];

const CHARGED = `${columns('jobs', [...PARTY_FIELDS, ...CHARGE_FIELDS])}, ${COMPLETION},
  ${ofTheJob('json_agg', 'statement_entries', ['fareEur', 'tollsEur', 'declared'], "kind = 'adjustment'")} as adjustments,
  (select count(*) from statement_reviews where job_id = jobs.id and state = any('{${DISPUTED.join()}}')) as disputes`;

/** A job's money, as it now stands, counts on the day of its charge. */
export async function countCharges(executor: Executor, scope: Scope, { start, end }: Span, count: Count) {
  type Row = Whose & ChargedJob & { adjustments: Adjusting[] | null; disputes: number };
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
        rideCents: job.completion ? revenueCents + toCents(charge.collectedEur) : 0,
        distanceKm: charge.distanceKm,
        disputes: job.disputes,
      });
    }
  }
}

/** The money of a month's statement. What was carried over from a closed month counts on the first day. */
export function countStatement(executor: Executor, scope: Scope, month: Month, count: Count) {
  return forEachEntry(executor, scope, { from: month, to: month }, (entry, { job, reviews }) => {
    const { id, at, kind, fareEur, distanceKm } = entry;
    const { date } = wallClock(at, job.timeZone);
    const day = date.startsWith(month) ? date : `${month}-01`;
    count(job, {
      day,
      isRide: kind === 'ride',
      revenueCents: toCents(fareEur),
      rideCents: job.completion ? toCents(wholeFareEur(entry)) : 0,
      distanceKm,
      disputes: reviews.filter(({ entryId, state }) => entryId === id && DISPUTED.includes(state)).length,
    });
  });
}
