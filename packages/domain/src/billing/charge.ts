import { toCents, toEuros } from '../common/money';
import type { Instant } from '../common/time';
import type { CancelOutcome } from '../jobs/inputs';
import type { Completion, Job } from '../jobs/model';
import { COVER_FIELDS, splitFare } from './split';

export interface Amounts {
  fareEur: number;
  tollsEur: number;
}

export const AMOUNTS = ['fareEur', 'tollsEur'] as const;

/** What a job costs its customer, before any adjustment. */
export interface Charge extends Amounts {
  kind: 'ride' | CancelOutcome;
  /** The drop-off or the cancellation, which decides the month. */
  at: Instant;
  distanceKm: number | null;
  waitingMin: number | null;
  /** What the client paid the driver, past the policy's cap. It is no part of `fareEur`. */
  collectedEur: number;
}

/** All that `chargeOf` reads, and so all that the server loads for it. */
export const CHARGE_FIELDS = [
  'id',
  'timeZone',
  'statusAt',
  'cancelOutcome',
  'cancelChargeEur',
  ...COVER_FIELDS,
] as const;
export const CHARGE_COMPLETION_FIELDS = [
  'dropoffAt',
  'distanceKm',
  'gpsKm',
  'gpsEstimated',
  'waitingMin',
  'supplements',
  ...AMOUNTS,
] as const;

export type ChargedJob = Pick<Job, (typeof CHARGE_FIELDS)[number]> & {
  completion: Pick<Completion, (typeof CHARGE_COMPLETION_FIELDS)[number]> | null;
};

/**
 * What is billed, and when. Statements, the overview and the drivers' month all ask here.
 * A ride that was driven is billed whatever the job's status, in place of any charge for cancelling it.
 */
export function chargeOf(job: ChargedJob): Charge | null {
  const { completion, cancelOutcome, cancelChargeEur, statusAt } = job;
  if (completion) {
    const { dropoffAt: at, distanceKm, waitingMin, tollsEur } = completion;
    const { companyEur: fareEur, clientEur: collectedEur } = splitFare(job, completion);
    return { kind: 'ride', at, distanceKm, waitingMin, fareEur, tollsEur, collectedEur };
  }
  if (!cancelOutcome || !cancelChargeEur) return null;
  const unmeasured = { distanceKm: null, waitingMin: null, tollsEur: 0, collectedEur: 0 };
  return { kind: cancelOutcome, at: statusAt, fareEur: cancelChargeEur, ...unmeasured };
}

/** The fare as the driver declared it. */
export const wholeFareEur = ({ fareEur, collectedEur }: Pick<Charge, 'fareEur' | 'collectedEur'>): number =>
  toEuros(toCents(fareEur) + toCents(collectedEur));

export const hasSameAmounts = (a: Amounts, b: Amounts): boolean =>
  a.fareEur === b.fareEur && a.tollsEur === b.tollsEur;

/** Who pays: the company, or else the provider's saved customer. Null for any other phone-in job. */
export const payerOf = (job: Pick<Job, 'assistanceOrgId' | 'customerId'>): string | null =>
  job.assistanceOrgId ?? job.customerId;
