import fc from 'fast-check';
import { expect, test } from 'vitest';
import { frame, offsetOf } from './camera';

const size = { width: 360, height: 240 };
const sol = { lat: 40.4169, lng: -3.7035 };

test('both points are always on the map, from next door to the Canaries', () => {
  const inSpain = fc.record({
    lat: fc.double({ min: 27, max: 44, noNaN: true }),
    lng: fc.double({ min: -18, max: 4, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(inSpain, { minLength: 1 }), inSpain, (drive, pickup) => {
      let camera;
      for (const taxi of [...drive, pickup]) {
        camera = frame(taxi, pickup, size, camera);
        for (const { x, y } of [offsetOf(taxi, camera), offsetOf(pickup, camera)]) {
          expect(Math.abs(x)).toBeLessThan(size.width / 2);
          expect(Math.abs(y)).toBeLessThan(size.height / 2);
        }
      }
    }),
    { seed: 7 },
  );
});

test('the map stands still while the taxi closes in, then zooms', () => {
  const north = (degrees) => ({ ...sol, lat: sol.lat + degrees });
  const first = frame(north(0.02), sol, size);
  expect(offsetOf(north(0.02), first).y).toBeLessThan(0);
  expect(frame(north(0.015), sol, size, first)).toBe(first);
  expect(frame(north(0.005), sol, size, first).zoom).toBeCloseTo(first.zoom + 2, 1);
});
