import { createRequire } from 'node:module';
import type { Point } from '@taxi/domain/common/geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';
import { nearestStarterTown } from './starter-towns';

type Areas = GeometryCollection<{ name: string }>;

/** Spain's municipalities and provinces as GeoJSON, each with its official code as its id. */
export function readBoundaries() {
  const topology = createRequire(import.meta.url)('es-atlas/es/municipalities.json') as Topology<{
    municipalities: Areas;
    provinces: Areas;
  }>;
  return {
    municipalities: feature(topology, topology.objects.municipalities),
    provinces: feature(topology, topology.objects.provinces),
  };
}

interface Municipality {
  name: string;
  province: string | undefined;
}

/** Of a bilingual name, the second. */
export const provinceName = (official: string) => official.split('/').at(-1) ?? official;

let find: ((position: [number, number]) => Municipality | null) | undefined;

function lookUp({ lat, lng }: Point): Municipality | null {
  if (!find) {
    const { municipalities, provinces } = readBoundaries();
    const names = new Map(
      provinces.features.map(({ id, properties }) => [id, provinceName(properties.name)]),
    );
    find = whichPolygon<Municipality>({
      ...municipalities,
      features: municipalities.features.map((area) => ({
        ...area,
        properties: { name: area.properties.name, province: names.get(String(area.id).slice(0, 2)) },
      })),
    });
  }
  return find([lng, lat]);
}

/** For files that name no town, as a city's own rarely do. Blank at sea or abroad. */
export const municipalityAt = (point: Point): string => lookUp(point)?.name ?? '';

export const provinceAt = (point: Point): string | undefined =>
  (lookUp(point) ?? nearestStarterTown(point))?.province;
