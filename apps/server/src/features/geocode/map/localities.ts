import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { Grid } from '@taxi/domain/addresses/grid';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import type { Point } from '@taxi/domain/common/geo';
import type { Feature, Polygon } from 'geojson';
import whichPolygon from 'which-polygon';
import { municipalityAt, provinceAt } from '../import/municipalities';
import type { Survey } from './survey';

type Position = [lng: number, lat: number];

/** About 20 m. Closer corners of a boundary cost time and memory, and move no door to another town. */
const BOUNDARY_STEP_DEGREES = 0.0002;
const NEAREST_TOWN_KM = 15;
const SAME_TOWN_KM = 10;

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
  private readonly starterTowns = new Grid<AddressEntry>(0.1, (town) => town);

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
    for (const entry of starterEntries()) if (entry.kind === 'town') this.starterTowns.add(entry);
  }

  townAt(point: Point): string {
    const rings = this.ringsAround([point.lng, point.lat], true) ?? [];
    // Inside two rings of one municipality is inside a hole of it.
    const own = rings.find((town) => rings.filter((other) => other === town).length % 2 === 1);
    return own?.name ?? (municipalityAt(point) || (this.nearestTown(point)?.town ?? ''));
  }

  provinceAt(point: Point): string | undefined {
    return provinceAt(point) ?? this.nearestTown(point)?.province;
  }

  isStarterTown(names: readonly string[], point: Point): boolean {
    const keys = names.map(keyOf);
    const isNamesake = ({ name, aliases = [] }: AddressEntry) =>
      [name, ...aliases].some((own) => keys.includes(keyOf(own)));
    return !!this.starterTowns.nearest(point, SAME_TOWN_KM, isNamesake);
  }

  private nearestTown(point: Point): AddressEntry | undefined {
    return this.starterTowns.nearest(point, NEAREST_TOWN_KM);
  }
}
