import { MADRID_LANDMARKS } from '@taxi/domain/addresses/madrid-landmarks';
import spainJson from 'es-atlas/es/municipalities.json';
import type { Feature, FeatureCollection, MultiPolygon, Point, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldJson from 'world-atlas/countries-50m.json';
import { MADRID_AVENUES, MADRID_MOTORWAYS, MADRID_PARKS, type Sketch } from '../madrid-sketch';

type Named = { name: string };
type Atlas<Layer extends string> = Topology<Record<Layer, GeometryCollection<Named>>>;
type Areas = FeatureCollection<Polygon | MultiPolygon | null, Named>;

const spain = spainJson as unknown as Atlas<'municipalities' | 'provinces' | 'border'>;
const world = worldJson as unknown as Atlas<'countries'>;

const NEIGHBOURS = ['Portugal', 'France', 'Andorra', 'Morocco', 'Algeria', 'W. Sahara', 'Italy', 'Tunisia'];

const innerBorders = (areas: GeometryCollection<Named>) => mesh(spain, areas, (one, other) => one !== other);

/** A label for each area, in the middle of its largest piece. */
function labelsOf(areas: GeometryCollection<Named>): FeatureCollection<Point, Named> {
  const features = (feature(spain, areas) as Areas).features.flatMap(
    ({ geometry, properties }): Feature<Point, Named>[] => {
      const pieces = geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? []);
      const [ring] = pieces.map(([outer = []]) => outer).sort((a, b) => b.length - a.length);
      if (!ring?.length) return [];
      const mean = (axis: number) => ring.reduce((sum, corner) => sum + (corner[axis] ?? 0), 0) / ring.length;
      return [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: [mean(0), mean(1)] } }];
    },
  );
  return { type: 'FeatureCollection', features };
}

const landmarks: FeatureCollection<Point, Named> = {
  type: 'FeatureCollection',
  features: MADRID_LANDMARKS.filter(({ kind }) => kind !== 'street').map(({ name, lat, lng }) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  })),
};

function sketches(all: Sketch[], type: 'LineString' | 'Polygon'): FeatureCollection {
  const features = all.map(({ name, points }): Feature => {
    const path = points.map(([lat, lng]) => [lng, lat]);
    const geometry =
      type === 'Polygon'
        ? { type, coordinates: [[...path, ...path.slice(0, 1)]] }
        : { type, coordinates: path };
    return { type: 'Feature', properties: { name }, geometry };
  });
  return { type: 'FeatureCollection', features };
}

export const outlineData = {
  motorways: sketches(MADRID_MOTORWAYS, 'LineString'),
  avenues: sketches(MADRID_AVENUES, 'LineString'),
  parks: sketches(MADRID_PARKS, 'Polygon'),
  landmarks,
  neighbours: feature(world, {
    type: 'GeometryCollection',
    geometries: world.objects.countries.geometries.filter(({ properties }) =>
      NEIGHBOURS.includes((properties as Named).name),
    ),
  }),
  land: feature(spain, spain.objects.border),
  provinceBorders: innerBorders(spain.objects.provinces),
  townBorders: innerBorders(spain.objects.municipalities),
  provinces: labelsOf(spain.objects.provinces),
  towns: labelsOf(spain.objects.municipalities),
};
