import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { roundDegrees } from '@taxi/domain/addresses/marks';
import { append } from '@taxi/domain/addresses/names/vocabulary';
import { areOnOneStretch } from '@taxi/domain/addresses/roads/roads';
import { distanceKm } from '@taxi/domain/common/geo';
import { MarkColumns } from '../import/mark-columns';
import type { RoadPoint } from './survey';

/** The posts or exits of one code, cut wherever the count breaks. Two regions may each have an A-123. */
function stretchesOf(points: RoadPoint[]): RoadPoint[][] {
  const stretches: RoadPoint[][] = [];
  for (const point of points.sort((a, b) => a.number - b.number)) {
    let nearest: { stretch: RoadPoint[]; km: number } | undefined;
    for (const stretch of stretches) {
      const last = stretch.at(-1);
      if (!last || !areOnOneStretch(last, point, point.number - last.number)) continue;
      const km = distanceKm(last, point);
      if (km < (nearest?.km ?? Infinity)) nearest = { stretch, km };
    }
    if (nearest) nearest.stretch.push(point);
    else stretches.push([point]);
  }
  return stretches;
}

function entryOf(name: string, stretch: RoadPoint[]): AddressEntry {
  const columns = new MarkColumns();
  for (const { number, letter, lat, lng } of stretch) {
    const position = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
    // Each carriageway has its own post.
    if (columns.indexOf({ number, letter }) < 0)
      columns.set(columns.length, { number, letter, ...position, postcode: 0, id: '', label: '' });
  }
  const { lat, lng } = columns.get(0);
  const field = stretch[0]?.kind === 'exit' ? 'exits' : 'marks';
  return { kind: 'road', name, town: '', lat, lng, [field]: columns.sorted() };
}

export function* roadEntries(points: readonly RoadPoint[]): Generator<AddressEntry> {
  for (const kind of ['post', 'exit']) {
    const byRoad = new Map<string, RoadPoint[]>();
    for (const point of points) if (point.road && point.kind === kind) append(byRoad, point.road, point);
    for (const [name, own] of byRoad) for (const stretch of stretchesOf(own)) yield entryOf(name, stretch);
  }
}
