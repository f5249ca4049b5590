import { z } from 'zod';
import { toCents, toEuros } from '../common/money';
import { CancelOutcome } from '../jobs/inputs';
import { AMOUNTS, type Amounts, type Charge, type ChargedJob, chargeOf } from './charge';
import type { LineFacts } from './line-facts';
import { type Month, monthAt, openMonthFrom } from './month';

export const EntryKind = z.enum(['ride', ...CancelOutcome.options, 'correction', 'adjustment']);
export type EntryKind = z.infer<typeof EntryKind>;

/**
 * Money that one job puts on one month. Adjustments and the entries of closed months are stored;
 * the rest is worked out from the job when asked for, as whatever its stored entries don't yet cover.
 */
export interface Entry extends Omit<Charge, 'kind'> {
  id: string;
  jobId: string;
  month: Month;
  kind: EntryKind;
  reason: string | null;
  /** For a correction or an adjustment, the job's charge when it was made. */
  declared: Charge | null;
  /** An adjustment made before its job was closed in a month, which goes wherever the job does. */
  follows: boolean;
  /** What its line said when it was stored. */
  facts: LineFacts | null;
}

/** The job's id and the entry's place among the job's charges (`c`) or adjustments (`a`). */
export const EntryId = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.[ac]\d{1,4}$/);
export const jobIdOf = (entryId: string): string => entryId.slice(0, entryId.indexOf('.'));
const placeOf = ({ id, jobId }: Entry): number => Number(id.slice(jobId.length + 2));

export const MAX_ADJUSTMENTS_PER_JOB = 50;

export const isAdjustment = (entry: Pick<Entry, 'kind'>): boolean => entry.kind === 'adjustment';

/** True for the one entry that first bills a job. */
export const isFirstCharge = ({ kind }: Pick<Entry, 'kind'>): boolean =>
  kind !== 'correction' && kind !== 'adjustment';

const centsOf = <T>(items: readonly T[], euros: (item: T) => number): number =>
  items.reduce((cents, item) => cents + toCents(euros(item)), 0);

export const sumOf = <T>(items: readonly T[], euros: (item: T) => number): number =>
  toEuros(centsOf(items, euros));

export type Adjusting = Amounts & { declared: Amounts | null };

/**
 * What a job comes to in cents, which is never below zero. When its charge is lowered after a credit, the
 * credit counts towards the reduction: 48, credited 27 and then corrected to 21, is 21.
 */
export function owedCents(charge: Amounts, adjustments: readonly Adjusting[], key: keyof Amounts): number {
  const credits = adjustments
    .filter((adjustment) => adjustment[key] < 0)
    .map((credit) => ({ cents: -toCents(credit[key]), from: toCents(credit.declared?.[key] ?? 0) }))
    .sort((a, b) => a.from - b.from);
  let beforeCredits = toCents(charge[key]);
  for (const { cents, from } of credits) beforeCredits += Math.min(cents, Math.max(0, from - beforeCredits));
  return Math.max(0, beforeCredits + centsOf(adjustments, (adjustment) => adjustment[key]));
}

const UNMEASURED = { distanceKm: null, waitingMin: null };

/** All of a job's entries: its charges in order, the stored ones first, and then its adjustments. */
export function entriesOf(job: ChargedJob, stored: readonly Entry[], closedThrough: Month | null): Entry[] {
  const charge = chargeOf(job);
  if (!charge) return [...stored];

  const inOrder = [...stored].sort((a, b) => placeOf(a) - placeOf(b));
  const adjustments = inOrder.filter(isAdjustment);
  const charges = inOrder.filter((entry) => !isAdjustment(entry));
  const next = (): Entry => ({
    id: `${job.id}.c${charges.length}`,
    jobId: job.id,
    month: openMonthFrom(monthAt(charge.at, job.timeZone), closedThrough),
    reason: null,
    declared: null,
    follows: false,
    facts: null,
    ...charge,
  });
  const first = charges.at(0) ?? next();
  charges[0] = first;

  const missing = (key: keyof Amounts) =>
    toEuros(owedCents(charge, adjustments, key) - centsOf([...charges, ...adjustments], (one) => one[key]));
  const [fareEur, tollsEur] = [missing('fareEur'), missing('tollsEur')];
  const collectedEur = toEuros(toCents(charge.collectedEur) - centsOf(charges, (one) => one.collectedEur));
  if (fareEur !== 0 || tollsEur !== 0 || collectedEur !== 0)
    charges.push({
      ...next(),
      ...UNMEASURED,
      kind: 'correction',
      declared: charge,
      fareEur,
      tollsEur,
      collectedEur,
    });

  const { month, at, facts } = first;
  return [...charges, ...adjustments.map((one) => (one.follows ? { ...one, month, at, facts } : one))];
}

/** The job's charge as it stood when this entry was made. `entries` are all of the job's, in order. */
export function chargeAt(entry: Entry, entries: readonly Entry[]): Charge {
  if (entry.declared) return entry.declared;
  // A correction stored without its charge holds nothing but the difference.
  const soFar = entries.slice(0, entries.indexOf(entry) + 1);
  const { kind, at, distanceKm, waitingMin, collectedEur } = soFar[0] ?? entry;
  const [fareEur, tollsEur] = [sumOf(soFar, (one) => one.fareEur), sumOf(soFar, (one) => one.tollsEur)];
  return { kind: kind as Charge['kind'], at, distanceKm, waitingMin, fareEur, tollsEur, collectedEur };
}

export function adjustmentRefusal(entries: readonly Entry[], adjustment: Amounts) {
  if (entries.filter(isAdjustment).length >= MAX_ADJUSTMENTS_PER_JOB) return 'limit_reached';
  const overdraws = (key: keyof Amounts) => centsOf([...entries, adjustment], (entry) => entry[key]) < 0;
  return AMOUNTS.some(overdraws) ? 'credit_too_large' : null;
}

/** An adjustment goes beside the entry that it answers, or to the first open month. */
export function adjustmentOf(
  answered: Entry,
  { job, stored, closedThrough }: { job: ChargedJob; stored: readonly Entry[]; closedThrough: Month | null },
  { fareEur, tollsEur, reason }: Amounts & { reason: string },
): Entry {
  return {
    id: `${job.id}.a${stored.filter(isAdjustment).length}`,
    jobId: job.id,
    month: openMonthFrom(answered.month, closedThrough),
    kind: 'adjustment',
    at: answered.at,
    ...UNMEASURED,
    fareEur,
    tollsEur,
    collectedEur: 0,
    reason,
    declared: chargeOf(job),
    follows: stored.every(isAdjustment),
    facts: null,
  };
}
