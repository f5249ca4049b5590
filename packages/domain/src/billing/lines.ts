import { toCents, toEuros } from '../common/money';
import { wallClock } from '../common/time';
import { type Amounts, hasSameAmounts } from './charge';
import { chargeAt, type Entry, isAdjustment } from './ledger';
import { type BilledJob, factsOf, type LineFacts, type Parties, UNCHECKED } from './line-facts';
import type { Month } from './month';
import { CorrectedField, type ReviewState, type StatementLine } from './statement';
import { netCents, vatPercentOf } from './vat';

export interface Review extends Amounts {
  entryId: string;
  state: Exclude<ReviewState, 'pending'>;
  reason: string | null;
  /** How many entries the job had when this was disputed. */
  jobEntries: number | null;
}

/** A job with all there is to its billing, as of one instant. */
export interface Ledger {
  job: BilledJob;
  /** Names and tax IDs as they are today. The job's own are copies from when it was ordered. */
  parties: Parties;
  closedThrough: Month | null;
  stored: Entry[];
  /** From `entriesOf`. */
  entries: Entry[];
  reviews: Review[];
}

/** An open month follows the job and the two firms' details. A closed one stays as it was. */
export function factsIn({ job, parties, closedThrough }: Ledger, entry: Entry): LineFacts {
  if (closedThrough === null || entry.month > closedThrough) return factsOf(entry, job, parties);
  return entry.facts ?? factsOf(entry, { ...job, overlaps: false }, job);
}

/** An approval holds for the amounts that it was given for. A dispute holds until the company ends it. */
function reviewOf({ job, entries, reviews }: Ledger, entry: Entry) {
  const last = reviews.find(({ entryId }) => entryId === entry.id);
  const review = last?.state === 'disputed' || (last && hasSameAmounts(last, entry)) ? last : undefined;
  return {
    review: job.assistanceOrgId === null ? null : (review?.state ?? ('pending' as const)),
    disputeReason: review?.reason ?? null,
    disputeAnswered:
      review?.state === 'disputed' &&
      (!hasSameAmounts(review, entry) || entries.length > (review.jobEntries ?? Infinity)),
  };
}

const NOT_CORRECTED = { changes: [], alreadyCreditedEur: 0 };
const totalCents = ({ fareEur, tollsEur }: Amounts) => toCents(fareEur) + toCents(tollsEur);

function correctionOf({ entries }: Ledger, entry: Entry) {
  const previous = entry.kind === 'correction' && entries[entries.indexOf(entry) - 1];
  if (!previous) return NOT_CORRECTED;
  const [before, after] = [chargeAt(previous, entries), chargeAt(entry, entries)];
  return {
    changes: CorrectedField.options
      .filter((field) => before[field] !== after[field])
      .map((field) => ({ field, from: before[field], to: after[field] })),
    alreadyCreditedEur: toEuros(totalCents(entry) - (totalCents(after) - totalCents(before))),
  };
}

export function lineOf(ledger: Ledger, entry: Entry, facts = factsIn(ledger, entry)): StatementLine {
  const { job } = ledger;
  const { distanceKm, waitingMin, fareEur, tollsEur } = entry;
  const { gpsKm, gpsEstimated, tariffFareEur, warnings } = isAdjustment(entry) ? UNCHECKED : facts;
  const { date, time } = wallClock(entry.at, job.timeZone);
  const vatPercent = vatPercentOf(job);
  const fare = toCents(fareEur);
  const net = netCents(fare, vatPercent);

  return {
    id: entry.id,
    jobId: job.id,
    month: entry.month,
    kind: entry.kind,
    at: entry.at,
    date,
    time,
    providerOrgId: job.providerOrgId,
    providerName: facts.parties.providerName ?? job.providerName,
    assistanceOrgId: job.assistanceOrgId,
    customerId: job.customerId,
    customerName: facts.parties.customerName ?? job.customerName,
    caseRef: job.caseRef,
    clientName: job.clientName,
    clientPhone: job.clientPhone,
    pickupAddress: job.pickupAddress,
    destAddress: job.destAddress,
    ...(job.destProvisional && { destProvisional: true }),
    ...(!!job.stops?.length && { stops: job.stops.map(({ address }) => address) }),
    driverName: job.driverName,
    vehiclePlate: job.vehiclePlate,
    distanceKm,
    gpsKm,
    gpsEstimated,
    waitingMin,
    tariffFareEur,
    fixedPriceEur: entry.kind === 'ride' ? job.fixedPriceEur : null,
    warnings,
    vatPercent,
    fareEur,
    netEur: toEuros(net),
    vatEur: toEuros(fare - net),
    tollsEur,
    totalEur: toEuros(fare + toCents(tollsEur)),
    collectedEur: entry.collectedEur,
    reason: entry.reason,
    ...correctionOf(ledger, entry),
    ...reviewOf(ledger, entry),
  };
}
