import type { Job } from '@taxi/domain/jobs/model';
import type { Place } from '@/features/addresses';
import type { End } from './values';

/** The places of the latest jobs, newest first, with those that keep coming up ahead of the rest. */
export function recentPlaces(newestFirst: Job[], stop: End) {
  const places = new Map<string, Place & { uses: number }>();
  for (const job of newestFirst) {
    const label = job[`${stop}Address`];
    const [lat, lng, precision] = [
      job[`${stop}Lat`],
      job[`${stop}Lng`],
      job[`${stop}Precision`] ?? undefined,
    ];
    const place = places.get(label) ?? { label, lat, lng, precision, uses: 0 };
    places.set(label, { ...place, uses: place.uses + 1 });
  }
  return [...places.values()].sort((a, b) => b.uses - a.uses);
}
