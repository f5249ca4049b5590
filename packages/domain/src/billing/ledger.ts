import { z } from 'zod';
import { toCents, toEuros } from '../common/money';
import type { Instant } from '../common/time';
import { CancelOutcome } from '../jobs/inputs';
import type { Completion, Job } from '../jobs/model';
import { type Month, monthAt, openMonthFrom } from './month';

export const EntryKind = z.enum(['ride', ...CancelOutcome.options, 'correction', 'adjustment']);
export type EntryKind = z.infer<typeof EntryKind>;

export interface Amounts {
  fareEur: number;
  tollsEur: number;
}

/**
 * Money that one job puts on one month. Adjustments and the entries of closed months are stored;
 * the rest is worked out from the job when asked for, as whatever its stored entries don't yet cover.
 */
export interface Entry extends Amounts {
  id: string;
  jobId: string;
  month: Month;
  kind: EntryKind;
  /** The drop-off or the cancellation. */
  at: Instant;
  distanceKm: number | null;
  waitingMin: number | null;
  reason: string | null;
}

export type ChargedJob = Pick<Job, 'id' | 'timeZone' | 'statusAt' | 'cancelOutcome' | 'cancelChargeEur'> & {
  completion: Pick<Completion, 'dropoffAt' | 'distanceKm' | 'gpsKm' | 'waitingMin' | keyof Amounts> | null;
};

/** The job's id and the entry's place among the job's charges (`c`) or adjustments (`a`). */
export const EntryId = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.[ac]\d{1,4}$/);
export const jobIdOf = (entryId: string): string => entryId.slice(0, entryId.indexOf('.'));

export const MAX_ADJUSTMENTS_PER_JOB = 50;

export const isAdjustment = (entry: Pick<Entry, 'kind'>): boolean => entry.kind === 'adjustment';

/** True for the one entry that first bills a job. */
export const isFirstCharge = ({ kind }: Pick<Entry, 'kind'>): boolean =>
  kind !== 'correction' && kind !== 'adjustment';

export function sumOf<T>(items: readonly T[], euros: (item: T) => number): number {
  return toEuros(items.reduce((cents, item) => cents + toCents(euros(item)), 0));
}

function chargeOf({ completion, cancelOutcome, cancelChargeEur, statusAt }: ChargedJob) {
  if (completion) {
    const { dropoffAt: at, distanceKm, waitingMin, fareEur, tollsEur } = completion;
    return { kind: 'ride' as const, at, distanceKm, waitingMin, fareEur, tollsEur };
  }
  if (!cancelOutcome || !cancelChargeEur) return null;
  const unmeasured = { distanceKm: null, waitingMin: null, tollsEur: 0 };
  return { kind: cancelOutcome, at: statusAt, fareEur: cancelChargeEur, ...unmeasured };
}

/** What the job still has to put on an open month, given all its stored entries. */
export function openEntry(
  job: ChargedJob,
  stored: readonly Entry[],
  closedThrough: Month | null,
): Entry | null {
  const charge = chargeOf(job);
  if (!charge) return null;

  const frozen = stored.filter((entry) => !isAdjustment(entry));
  const entry = {
    id: `${job.id}.c${frozen.length}`,
    jobId: job.id,
    month: openMonthFrom(monthAt(charge.at, job.timeZone), closedThrough),
    reason: null,
    ...charge,
  };
  if (frozen.length === 0) return entry;

  const change = (key: keyof Amounts) =>
    toEuros(toCents(charge[key]) - toCents(sumOf(frozen, (one) => one[key])));
  const [fareEur, tollsEur] = [change('fareEur'), change('tollsEur')];
  if (fareEur === 0 && tollsEur === 0) return null;
  return { ...entry, kind: 'correction', distanceKm: null, waitingMin: null, fareEur, tollsEur };
}

export function adjustmentRefusal(entries: readonly Entry[], adjustment: Amounts) {
  if (entries.filter(isAdjustment).length >= MAX_ADJUSTMENTS_PER_JOB) return 'limit_reached';
  const overdraws = (key: keyof Amounts) =>
    adjustment[key] < 0 && sumOf([...entries, adjustment], (entry) => entry[key]) < 0;
  return overdraws('fareEur') || overdraws('tollsEur') ? 'credit_too_large' : null;
}

/** An adjustment goes beside the entry that it settles, or to the first open month. */
export function adjustmentOf(
  settled: Entry,
  entries: readonly Entry[],
  { fareEur, tollsEur, reason }: Amounts & { reason: string },
  closedThrough: Month | null,
): Entry {
  return {
    id: `${settled.jobId}.a${entries.filter(isAdjustment).length}`,
    jobId: settled.jobId,
    month: openMonthFrom(settled.month, closedThrough),
    kind: 'adjustment',
    at: settled.at,
    distanceKm: null,
    waitingMin: null,
    fareEur,
    tollsEur,
    reason,
  };
}
