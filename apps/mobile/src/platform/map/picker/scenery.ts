import { starterEntries } from '@taxi/domain/addresses/starter';
import type { Point } from '@taxi/domain/common/geo';
import provincesJson from 'es-atlas/es/provinces.json';
import { mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { MADRID_AVENUES, MADRID_MOTORWAYS, type Sketch } from '../madrid-sketch';
import type { Pixel, Viewport } from './viewport';

/** The room that a name keeps for itself, in points. */
const LABEL_ROOM = { width: 110, height: 36 };

const linesOf = (sketches: Sketch[]) =>
  sketches.map(({ points }) => points.map(([lat, lng]) => ({ lat, lng })));

/** What a phone carries anyway for its address search, and the provinces. The largest places come first. */
export function loadScenery() {
  const spain = provincesJson as unknown as Topology<{ provinces: GeometryCollection }>;
  const borders = mesh(spain, spain.objects.provinces).coordinates;
  return {
    borders: borders.map((line) => line.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
    motorways: linesOf(MADRID_MOTORWAYS),
    avenues: linesOf(MADRID_AVENUES),
    places: [...starterEntries()].sort((a, b) => (b.population ?? 0) - (a.population ?? 0)),
  };
}

export function pathOf(lines: Point[][], viewport: Viewport): string {
  const stops = (line: Point[]) =>
    line.map(viewport.toPixel).map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
  return lines.map((line) => `M${stops(line).join('L')}`).join('');
}

/** The places in view whose names fit, each giving way to those before it. */
export function labelsOf(places: (Point & { name: string })[], viewport: Viewport) {
  const labels: (Pixel & { name: string })[] = [];
  for (const place of places) {
    const pixel = viewport.toPixel(place);
    const isCrowdedBy = ({ x, y }: Pixel) =>
      Math.abs(x - pixel.x) < LABEL_ROOM.width && Math.abs(y - pixel.y) < LABEL_ROOM.height;
    if (viewport.shows(pixel) && !labels.some(isCrowdedBy)) labels.push({ ...pixel, name: place.name });
  }
  return labels;
}
