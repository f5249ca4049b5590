import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { pickupOf, type JobDetail } from '@taxi/domain/jobs/model';

/** The passenger's last position, unless the pickup has been moved since or is already there. */
export function suggestedPickup(job: JobDetail): (Point & { awayKm: number }) | null {
  const latest = job.events
    .filter(
      ({ type, details }) =>
        type === 'pickup_suggestion' || details?.changes?.some(({ field }) => /^pickupL(at|ng)$/.test(field)),
    )
    .at(-1);
  if (latest?.type !== 'pickup_suggestion' || latest.lat === null || latest.lng === null) return null;
  const point = { lat: latest.lat, lng: latest.lng };
  const awayKm = distanceKm(point, pickupOf(job));
  return awayKm > 0 ? { ...point, awayKm } : null;
}
