import type { Job } from '@taxi/domain/jobs/model';
import type { Stop } from './values';

/** The places of the latest jobs, newest first, with those that keep coming up ahead of the rest. */
export function recentPlaces(newestFirst: Job[], stop: Stop) {
  const places = new Map<string, { label: string; lat: number; lng: number; uses: number }>();
  for (const job of newestFirst) {
    const label = job[`${stop}Address`];
    const place = places.get(label) ?? { label, lat: job[`${stop}Lat`], lng: job[`${stop}Lng`], uses: 0 };
    places.set(label, { ...place, uses: place.uses + 1 });
  }
  return [...places.values()].sort((a, b) => b.uses - a.uses);
}
