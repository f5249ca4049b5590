import type { Point } from '@taxi/domain/common/geo';
import { useMe } from '@/sync';

/** About 15 km. */
const REACH_DEGREES = 0.15;

/** Two corners of where the organisation usually works; none before its first job. */
export function useHomeArea(): Point[] {
  const { areaLat, areaLng } = useMe().organisation ?? {};
  if (typeof areaLat !== 'number' || typeof areaLng !== 'number') return [];
  return [-REACH_DEGREES, REACH_DEGREES].map((offset) => ({ lat: areaLat + offset, lng: areaLng + offset }));
}
