import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { toCents, toEuros } from '../common/money';
import { wallClock } from '../common/time';
import type { Job } from '../jobs/model';
import { checkCompletion, Warning } from './checks';
import { type Amounts, type ChargedJob, type Entry, EntryKind, isFirstCharge, sumOf } from './ledger';
import { Month } from './month';
import { netCents, vatPercentOf } from './vat';

/** Stands for the jobs that a provider typed in from phone calls, which have no company. */
export const PHONE_IN = 'phone-in';

export const ReviewState = z.enum(['pending', 'approved', 'disputed', 'settled']);
export type ReviewState = z.infer<typeof ReviewState>;

/** A review holds only for the amounts that it was given for. */
export interface Review extends Amounts {
  state: Exclude<ReviewState, 'pending'>;
  reason: string | null;
}

const Sums = z.object({
  fareEur: z.number().describe('Net plus VAT.'),
  netEur: z.number(),
  vatEur: z.number(),
  tollsEur: z.number(),
  totalEur: z.number().describe('Fare plus tolls.'),
});

export const StatementLine = z.object({
  id: z.string(),
  jobId: Id,
  kind: EntryKind,
  at: Timestamp.describe('The drop-off or the cancellation.'),
  date: z.string().describe("`at` in the provider's time zone. A carried line is dated in an earlier month."),
  time: z.string(),
  providerOrgId: Id,
  providerName: z.string(),
  assistanceOrgId: Id.nullable(),
  customerName: z.string(),
  caseRef: z.string(),
  clientName: z.string(),
  clientPhone: z.string(),
  pickupAddress: z.string(),
  destAddress: z.string(),
  driverName: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
  distanceKm: z.number().nullable(),
  gpsKm: z.number().nullable(),
  waitingMin: z.int().nullable(),
  tariffFareEur: z.number().nullable(),
  warnings: z.array(Warning),
  vatPercent: z.number(),
  ...Sums.shape,
  reason: z.string().nullable().describe("An adjustment's."),
  review: ReviewState.nullable().describe('Null when there is no company to review it.'),
  disputeReason: z.string().nullable(),
});
export type StatementLine = z.infer<typeof StatementLine>;

export const StatementTotals = Sums.extend({
  jobs: z.int().describe('Jobs first billed this month; corrections and adjustments are not counted.'),
});
export type StatementTotals = z.infer<typeof StatementTotals>;

/** The statement between one provider and one company, without its lines. */
export const Account = z.object({
  providerOrgId: Id,
  providerName: z.string(),
  providerTaxId: z.string(),
  assistanceOrgId: Id.nullable().describe('Null for phone-in jobs.'),
  customerName: z.string().describe('Empty for phone-in jobs.'),
  customerTaxId: z.string(),
  closed: z.boolean(),
  pending: z.int().describe('Lines not yet reviewed.'),
  disputed: z.int(),
  totals: StatementTotals,
});
export type Account = z.infer<typeof Account>;

export const StatementSummary = z.object({
  month: Month,
  closed: z.boolean().describe('Every provider in it has closed this month.'),
  revision: z.string().describe('Changes whenever a line comes, goes or changes its amounts.'),
  accounts: z.array(Account),
  totals: StatementTotals,
});
export type StatementSummary = z.infer<typeof StatementSummary>;

export const Statement = StatementSummary.extend({ lines: z.array(StatementLine) });
export type Statement = z.infer<typeof Statement>;

export type BilledJob = ChargedJob &
  Pick<
    Job,
    | Exclude<keyof Job & (keyof StatementLine | keyof Account), 'id'>
    | 'tariff'
    | 'boardedAt'
    | 'capEur'
    | 'capKm'
  >;

export const hasSameAmounts = (a: Amounts, b: Amounts): boolean =>
  a.fareEur === b.fareEur && a.tollsEur === b.tollsEur;

export function lineOf(entry: Entry, job: BilledJob, lastReview: Review | undefined): StatementLine {
  const { distanceKm, waitingMin, fareEur, tollsEur } = entry;
  const isRide = distanceKm !== null && waitingMin !== null;
  const gpsKm = isRide ? (job.completion?.gpsKm ?? null) : null;
  const check = isRide ? checkCompletion(job, { distanceKm, waitingMin, fareEur, gpsKm }) : null;
  const { date, time } = wallClock(entry.at, job.timeZone);
  const review = lastReview && hasSameAmounts(lastReview, entry) ? lastReview : undefined;
  const vatPercent = vatPercentOf(job);
  const fare = toCents(fareEur);
  const net = netCents(fare, vatPercent);

  return {
    id: entry.id,
    jobId: job.id,
    kind: entry.kind,
    at: entry.at,
    date,
    time,
    providerOrgId: job.providerOrgId,
    providerName: job.providerName,
    assistanceOrgId: job.assistanceOrgId,
    customerName: job.customerName,
    caseRef: job.caseRef,
    clientName: job.clientName,
    clientPhone: job.clientPhone,
    pickupAddress: job.pickupAddress,
    destAddress: job.destAddress,
    driverName: job.driverName,
    vehiclePlate: job.vehiclePlate,
    distanceKm,
    gpsKm,
    waitingMin,
    tariffFareEur: check?.quote?.fareEur ?? null,
    warnings: check?.warnings ?? [],
    vatPercent,
    fareEur,
    netEur: toEuros(net),
    vatEur: toEuros(fare - net),
    tollsEur,
    totalEur: toEuros(fare + toCents(tollsEur)),
    reason: entry.reason,
    review: job.assistanceOrgId === null ? null : (review?.state ?? 'pending'),
    disputeReason: review?.reason ?? null,
  };
}

/** VAT is rounded on each line and never again, so the lines add up to the totals. */
export function totalsOf(lines: readonly StatementLine[]): StatementTotals {
  return {
    jobs: lines.filter(isFirstCharge).length,
    fareEur: sumOf(lines, (line) => line.fareEur),
    netEur: sumOf(lines, (line) => line.netEur),
    vatEur: sumOf(lines, (line) => line.vatEur),
    tollsEur: sumOf(lines, (line) => line.tollsEur),
    totalEur: sumOf(lines, (line) => line.totalEur),
  };
}

/** The line belongs to a month that was closed before it arrived. */
export const isCarried = (line: Pick<StatementLine, 'date'>, month: Month): boolean => line.date < month;
