import { DAY, type Instant, later, MINUTE, msBetween } from '../common/time';
import { MAX_DISTANCE_KM } from '../jobs/inputs';
import type { Job } from '../jobs/model';
import { type PricedJob, quoteJob } from './fare';

type Timeline = Pick<Job, 'scheduledAt' | 'onSiteAt' | 'boardedAt'>;

/** Whole minutes from arriving until boarding. Arriving before the booked time is not waiting. */
export function waitingMinutes({ scheduledAt, onSiteAt, boardedAt }: Timeline): number {
  if (!onSiteAt || !boardedAt) return 0;
  const waited = msBetween(later(onSiteAt, scheduledAt), boardedAt);
  return Math.floor(Math.min(Math.max(waited, 0), DAY) / MINUTE);
}

/** An estimate is never offered: it would be billed as if it had been measured. */
export const roadKmOf = ({ quote }: Pick<Job, 'quote'>): number | null =>
  quote?.source === 'roads' && quote.distanceKm <= MAX_DISTANCE_KM ? quote.distanceKm : null;

/** What the completion form opens with. Null is left for the driver to type. */
export function draftCompletion(
  job: Timeline & PricedJob & Pick<Job, 'clientName' | 'quote' | 'fixedPriceEur'>,
  { now, gpsKm }: { now: Instant; gpsKm: number | null },
) {
  const waitingMin = waitingMinutes(job);
  const distanceKm = gpsKm !== null && gpsKm <= MAX_DISTANCE_KM ? gpsKm : roadKmOf(job);
  return {
    dropoffAt: later(now, job.boardedAt ?? now),
    distanceKm,
    waitingMin,
    tollsEur: 0,
    fareEur:
      job.fixedPriceEur ??
      (distanceKm === null ? null : (quoteJob(job, { distanceKm, waitingMin })?.fareEur ?? null)),
    signedBy: job.clientName,
  };
}
