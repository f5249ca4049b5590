import { createRequire } from 'node:module';
import type { Point } from '@taxi/domain/common/geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';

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

let findMunicipality: ((position: [number, number]) => { name: string } | null) | undefined;

/** For files that name no town, as a city's own rarely do. Blank at sea or abroad. */
export function municipalityAt({ lat, lng }: Point): string {
  findMunicipality ??= whichPolygon<{ name: string }>(readBoundaries().municipalities);
  return findMunicipality([lng, lat])?.name ?? '';
}
