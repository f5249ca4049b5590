import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf } from './bounds';
import { glide } from './glide';
import type { MapMarker } from './types';

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a frame holds every point, and stays on the globe', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const { south, west, north, east } = boundsOf(points, 0.01);
      const isInside = points.every(
        ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
      );
      return isInside && south >= -90 && north <= 90 && east - west > 0.0099;
    }),
    { seed: 1 },
  );
});

test('people glide to their new position, while pins and newcomers are there at once', () => {
  const at = (id: string, kind: MapMarker['kind'], lat: number): MapMarker => ({
    id,
    kind,
    lat,
    lng: -3,
    color: '',
    label: '',
  });
  const before = [at('driver', 'person', 40), at('pickup', 'pickup', 40)];
  const after = [at('driver', 'person', 42), at('pickup', 'pickup', 42), at('newcomer', 'person', 42)];
  expect(glide(before, after, 0.25).map(({ lat }) => lat)).toEqual([40.5, 42, 42]);
  expect(glide(before, after, 1)).toEqual(after);
});
