import type { Point } from '@taxi/domain/common/geo';
import type { Feature, Polygon } from 'geojson';
import whichPolygon from 'which-polygon';
import { municipalityAt } from '../import/municipalities';
import { nearestStarterTown } from '../import/starter-towns';
import type { Survey } from './survey';

type Position = [lng: number, lat: number];

/** About 20 m. Closer corners of a boundary cost time and memory, and move no door to another town. */
const BOUNDARY_STEP_DEGREES = 0.0002;

/** Joins a boundary's ways end to end. A boundary that the extract has cut does not close, and gives nothing. */
export function ringsOf(ways: Point[][]): Position[][] {
  const isSame = (a?: Point, b?: Point) => a?.lat === b?.lat && a?.lng === b?.lng;
  const rings: Position[][] = [];
  const left = ways.filter((way) => way.length > 1);
  for (let ring = left.pop(); ring; ring = left.pop()) {
    while (!isSame(ring[0], ring.at(-1))) {
      const end: Point | undefined = ring.at(-1);
      const at = left.findIndex((way) => isSame(way[0], end) || isSame(way.at(-1), end));
      const [next] = at < 0 ? [] : left.splice(at, 1);
      if (!next) return [];
      ring = ring.concat(isSame(next[0], end) ? next : next.reverse());
    }
    const kept: Position[] = [];
    for (const { lat, lng } of ring) {
      const [lastLng = Infinity, lastLat = Infinity] = kept.at(-1) ?? [];
      if (Math.abs(lat - lastLat) + Math.abs(lng - lastLng) > BOUNDARY_STEP_DEGREES) kept.push([lng, lat]);
    }
    rings.push(kept);
  }
  return rings;
}

/** Says which municipality a point is in: by the extract's own boundaries, else by the coarser built-in ones. */
export class Localities {
  private readonly ringsAround;

  constructor({ boundaries, shapes }: Survey) {
    const features = boundaries.flatMap(({ name, ways }) => {
      const properties = { name };
      return ringsOf(ways.map((way) => shapes.pointsOf(way))).map(
        (ring): Feature<Polygon, { name: string }> => ({
          type: 'Feature',
          properties,
          geometry: { type: 'Polygon', coordinates: [ring] },
        }),
      );
    });
    this.ringsAround = whichPolygon({ type: 'FeatureCollection', features });
  }

  townAt(point: Point): string {
    const rings = this.ringsAround([point.lng, point.lat], true) ?? [];
    // Inside two rings of one municipality is inside a hole of it.
    const own = rings.find((town) => rings.filter((other) => other === town).length % 2 === 1);
    return own?.name ?? (municipalityAt(point) || (nearestStarterTown(point)?.town ?? ''));
  }
}
