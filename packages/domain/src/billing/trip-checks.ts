import { MINUTE, msBetween } from '../common/time';
import type { Completion, Job } from '../jobs/model';
import { type QuotedJob, tripOf } from '../roads/quote';
import type { Warning } from './checks';
import { waitingMinutes } from './completion-draft';

/** Far is more than both the amount and the share. An estimate is given more room than a route. */
const FAR = { roads: { km: 3, share: 0.2 }, estimate: { km: 5, share: 0.45 } };
const WAITING_SLACK_MIN = 5;
/** Spain's dearest motorways cost about this much a km, and a tunnel a few euros more. */
const LARGE_TOLLS = { eur: 10, eurPerKm: 0.15 };

type Ride = QuotedJob & Pick<Job, 'scheduledAt' | 'onSiteAt' | 'boardedAt'>;
type Figures = Pick<Completion, 'distanceKm' | 'waitingMin' | 'tollsEur' | 'dropoffAt'>;

/** Holds a ride's figures against its route and its timeline. */
export function tripWarnings(job: Ride, { distanceKm, waitingMin, tollsEur, dropoffAt }: Figures): Warning[] {
  const trip = tripOf(job);
  const warnings: Warning[] = [];

  const far = FAR[trip.source];
  if (Math.abs(distanceKm - trip.distanceKm) > Math.max(far.km, trip.distanceKm * far.share))
    warnings.push('far_from_route');

  if (job.onSiteAt && job.boardedAt) {
    // Whatever the ride took beyond its driving may have been spent waiting on the way.
    const onTheWay = Math.max(0, msBetween(job.boardedAt, dropoffAt) / MINUTE - trip.durationMin);
    if (waitingMin > waitingMinutes(job) + onTheWay + WAITING_SLACK_MIN) warnings.push('waiting_too_long');
  }

  if (tollsEur > 0 && trip.hasToll === false) warnings.push('tolls_on_free_route');
  else if (tollsEur > LARGE_TOLLS.eur + trip.distanceKm * LARGE_TOLLS.eurPerKm) warnings.push('large_tolls');
  return warnings;
}
