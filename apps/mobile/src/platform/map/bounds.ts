import type { Point } from '@taxi/domain/common/geo';

export type Bounds = { south: number; west: number; north: number; east: number };

const MAINLAND_SPAIN: Bounds = { south: 36, west: -9.3, north: 43.8, east: 3.4 };

/** The box around the points, grown about its centre to at least `minSpan` degrees a side. */
export function boundsOf(points: readonly Point[], minSpan: number): Bounds {
  if (points.length === 0) return MAINLAND_SPAIN;
  const [south, north] = spread(points, 'lat', minSpan);
  const [west, east] = spread(points, 'lng', minSpan);
  return { south: Math.max(south, -90), west, north: Math.min(north, 90), east };
}

function spread(points: readonly Point[], axis: keyof Point, minSpan: number): [number, number] {
  const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
  const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
  const margin = Math.max(0, minSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

/** About a kilometre: a few streets around a single pin. */
export const STREET_SPAN = 0.01;
/** The outline has few streets, so a close view of it would be blank. */
export const OUTLINE_SPAN = 0.06;
