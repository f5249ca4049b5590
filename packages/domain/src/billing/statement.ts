import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { Warning } from './checks';
import { EntryKind, isFirstCharge, sumOf } from './ledger';
import { Month } from './month';

/** Stands for the jobs that a provider typed in from phone calls and gave to no customer. */
export const PHONE_IN = 'phone-in';

export const ReviewState = z.enum(['pending', 'approved', 'disputed', 'settled']);
export type ReviewState = z.infer<typeof ReviewState>;

export const CorrectedField = z.enum(['fareEur', 'collectedEur', 'tollsEur', 'distanceKm', 'waitingMin']);

const Sums = z.object({
  fareEur: z.number().describe('Net plus VAT.'),
  netEur: z.number(),
  vatEur: z.number(),
  tollsEur: z.number(),
  totalEur: z.number().describe('Fare plus tolls.'),
  collectedEur: z
    .number()
    .describe("What clients paid the driver past the policy's cap. No part of the total."),
});

export const StatementLine = z.object({
  id: z.string(),
  jobId: Id,
  month: Month,
  kind: EntryKind,
  at: Timestamp.describe('The drop-off or the cancellation.'),
  date: z.string().describe("`at` in the provider's time zone. A carried line is dated in an earlier month."),
  time: z.string(),
  providerOrgId: Id,
  providerName: z.string(),
  assistanceOrgId: Id.nullable(),
  customerId: Id.nullable(),
  customerName: z.string(),
  caseRef: z.string(),
  clientName: z.string(),
  clientPhone: z.string(),
  pickupAddress: z.string(),
  destAddress: z.string(),
  destProvisional: z.boolean().optional().describe('Present if the destination was never settled.'),
  stops: z.array(z.string()).optional().describe('Their addresses, in order. Present if the trip had any.'),
  driverName: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
  distanceKm: z.number().nullable(),
  gpsKm: z.number().nullable(),
  gpsEstimated: z.boolean().describe('Part of `gpsKm` bridges a stretch with no GPS.'),
  waitingMin: z.int().nullable(),
  tariffFareEur: z.number().nullable(),
  fixedPriceEur: z.number().nullable(),
  warnings: z.array(Warning),
  vatPercent: z.number(),
  ...Sums.shape,
  reason: z.string().nullable().describe("An adjustment's."),
  changes: z
    .array(z.object({ field: CorrectedField, from: z.number().nullable(), to: z.number().nullable() }))
    .describe('What a correction changed.'),
  alreadyCreditedEur: z
    .number()
    .describe('The part of a reduction that an earlier credit had already taken off.'),
  review: ReviewState.nullable().describe('Null when there is no company to review it.'),
  disputeReason: z.string().nullable(),
  disputeAnswered: z.boolean().describe('The provider has adjusted or corrected the job since the dispute.'),
});
export type StatementLine = z.infer<typeof StatementLine>;

export const StatementTotals = Sums.extend({
  jobs: z.int().describe('Jobs first billed this month; corrections and adjustments are not counted.'),
});
export type StatementTotals = z.infer<typeof StatementTotals>;

/** The statement between one provider and one company or customer, without its lines. */
export const Account = z.object({
  providerOrgId: Id,
  providerName: z.string(),
  providerTaxId: z.string(),
  assistanceOrgId: Id.nullable().describe('Null for phone-in jobs.'),
  customerId: Id.nullable().describe('Set for a saved customer that is not a linked company.'),
  customerName: z.string().describe('Empty for phone-in jobs with no customer.'),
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

/** VAT is rounded on each line and never again, so the lines add up to the totals. */
const sumsOf = (parts: readonly z.infer<typeof Sums>[]) => ({
  fareEur: sumOf(parts, (part) => part.fareEur),
  netEur: sumOf(parts, (part) => part.netEur),
  vatEur: sumOf(parts, (part) => part.vatEur),
  tollsEur: sumOf(parts, (part) => part.tollsEur),
  totalEur: sumOf(parts, (part) => part.totalEur),
  collectedEur: sumOf(parts, (part) => part.collectedEur),
});

export const totalsOf = (lines: readonly StatementLine[]): StatementTotals => ({
  jobs: lines.filter(isFirstCharge).length,
  ...sumsOf(lines),
});

export const addTotals = (parts: readonly StatementTotals[]): StatementTotals => ({
  jobs: sumOf(parts, (part) => part.jobs),
  ...sumsOf(parts),
});

/** The line belongs to a month that was closed before it arrived. */
export const isCarried = (line: Pick<StatementLine, 'date'>, month: Month): boolean => line.date < month;

/** Whether a line is worth a look before it is approved. */
export const hasDifferences = (line: Pick<StatementLine, 'kind' | 'warnings'>): boolean =>
  line.warnings.length > 0 || !isFirstCharge(line);

export const JobLines = z.object({
  lines: z.array(StatementLine).describe('Of every month.'),
  totals: StatementTotals,
});
export type JobLines = z.infer<typeof JobLines>;
