import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { distanceKm } from '@taxi/domain/common/geo';
import { realDataFile } from '../../../../server/test/real-data';
import { MADRID_AVENUES, MADRID_MOTORWAYS } from './madrid-sketch';

const STEPS = 40;
const roadPoints = realDataFile('road-km-points.csv');
const doors = realDataFile('madrid-addresses.csv');
const read = (path: string): Record<string, string>[] => parse(readFileSync(path), { columns: true });

function medianKmOff(points: [number, number][], surveyed: { lat: number; lng: number }[]) {
  const line = points.slice(1).flatMap(([lat, lng], index) => {
    const [fromLat, fromLng] = points[index]!;
    return Array.from({ length: STEPS }, (_, step) => ({
      lat: fromLat + ((lat - fromLat) * step) / STEPS,
      lng: fromLng + ((lng - fromLng) * step) / STEPS,
    }));
  });
  const offsets = surveyed.map((point) => Math.min(...line.map((drawn) => distanceKm(point, drawn))));
  return offsets.sort((a, b) => a - b)[Math.floor(offsets.length / 2)];
}

test.skipIf(!roadPoints)('each sketched motorway is typically within 500 m of its surveyed points', () => {
  const rows = read(roadPoints!);
  for (const { name, points } of MADRID_MOTORWAYS) {
    // The radial roads are drawn for their first 22 km or more.
    const surveyed = rows
      .filter(({ road, km }) => road === name && (name.startsWith('M') || Number(km) <= 22))
      .map(({ lat, lng }) => ({ lat: Number(lat), lng: Number(lng) }));
    expect(medianKmOff(points, surveyed), name).toBeLessThan(0.5);
  }
});

test.skipIf(!doors)('each sketched avenue is typically within 100 m of its doors', () => {
  const rows = read(doors!).filter(({ CITY }) => CITY === 'Madrid');
  for (const { name, points } of MADRID_AVENUES) {
    const surveyed = rows
      .filter(({ STREET }) => STREET!.endsWith(name))
      .map(({ LAT, LON }) => ({ lat: Number(LAT), lng: Number(LON) }));
    expect(medianKmOff(points, surveyed), name).toBeLessThan(0.1);
  }
});
