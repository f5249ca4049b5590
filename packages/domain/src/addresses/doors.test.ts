import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from '../common/geo';
import { locateDoor } from './doors';

/** A straight street running east: odd doors on the north side, and even ones counting at another pace. */
const truePosition = (number: number) =>
  number % 2 ? { lat: 40.0002, lng: -3 + number / 2e4 } : { lat: 40, lng: -3 + number / 1e4 };
const marksOf = (numbers: number[]) => ({
  numbers,
  lats: numbers.map((number) => truePosition(number).lat),
  lngs: numbers.map((number) => truePosition(number).lng),
});
const locate = (numbers: number[], number: number) => locateDoor(marksOf(numbers), { number, letter: '' });

test('an unlisted door lies between its neighbours on its own side', () => {
  expect(locate([1, 2, 4, 6, 9, 10], 5)).toMatchObject({ ...truePosition(5), precision: 'interpolated' });
});

test('a door just past the last listed one carries on along the street', () => {
  const found = locate([2, 10, 20, 30, 40], 46);
  expect(found.precision).toBe('interpolated');
  expect(distanceKm(found, truePosition(46))).toBeLessThan(0.03);
});

test('a number far past the end is only the street, at its last door', () => {
  expect(locate([2, 10], 500)).toMatchObject({ ...truePosition(10), precision: 'street' });
});

test('a letter picks its door, and an unlisted letter the plain one', () => {
  const marks = { numbers: [5, 5], letters: ['', 'b'], lats: [40, 41], lngs: [-3, -3] };
  expect(locateDoor(marks, { number: 5, letter: 'b' }).lat).toBe(41);
  expect(locateDoor(marks, { number: 5, letter: 'c' }).lat).toBe(40);
});

test('listed doors are exact, and no other is called a door or lands off the street', () => {
  const number = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(fc.uniqueArray(number, { minLength: 1 }), number, (listed, wanted) => {
      const found = locate(
        listed.sort((a, b) => a - b),
        wanted,
      );
      expect(found.precision === 'door').toBe(listed.includes(wanted));
      expect(distanceKm(found, truePosition(wanted))).toBeLessThan(listed.includes(wanted) ? 1e-9 : 2);
    }),
    { seed: 4 },
  );
});
