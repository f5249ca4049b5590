import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceKm } from '../common/geo';
import { locateDoor } from './doors';
import type { Marks } from './entry';

/** A straight street running east: odd doors on the north side, and even ones counting at another pace. */
const truePosition = (number: number) =>
  number % 2 ? { lat: 40.0002, lng: -3 + number / 2e4 } : { lat: 40, lng: -3 + number / 1e4 };
const marksOf = (numbers: number[]) => ({
  numbers,
  lats: numbers.map((number) => truePosition(number).lat),
  lngs: numbers.map((number) => truePosition(number).lng),
});
const locateIn = (marks: Marks, number: number, letter = '', isSquare = false) => {
  const { point, precision } = locateDoor(marks, { number, letter }, isSquare);
  return { ...point, precision };
};
const locate = (numbers: number[], number: number) => locateIn(marksOf(numbers), number);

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

test('a number past the last of a square stays on the square', () => {
  expect(locateIn(marksOf([2, 4, 6]), 20, '', true)).toMatchObject(truePosition(6));
});

test('across a long gap, a door follows the bend that the other side shows', () => {
  const onBend = (number: number) => ({
    lat: 40 + 0.003 * Math.sin((Math.PI * number) / 100) + (number % 2) * 0.0002,
    lng: -3 + number / 1e4,
  });
  const numbers = [1, 2, 20, 40, 60, 80, 99, 100];
  const points = numbers.map(onBend);
  const marks = { numbers, lats: points.map(({ lat }) => lat), lngs: points.map(({ lng }) => lng) };
  expect(distanceKm(locateIn(marks, 51), onBend(51))).toBeLessThan(0.15);
});

describe('a listed door far from both its neighbours', () => {
  const withStray = (numbers: number[]) => {
    const marks = marksOf(numbers);
    marks.lats[1] = 40.01;
    return marks;
  };

  test('is put back between them, with its pin to be confirmed', () => {
    expect(locateIn(withStray([5, 7, 9]), 7)).toMatchObject({
      ...truePosition(7),
      precision: 'interpolated',
    });
  });

  test.each([
    ['they are many numbers away', withStray([1, 7, 61])],
    ['it is the last of its side', withStray([5, 7, 8])],
    ['they are as far from each other', { ...withStray([5, 7, 9]), lats: [40, 40.01, 40.02] }],
    ['it is a record with its own id', { ...withStray([5, 7, 9]), ids: ['', 'depot', ''] }],
  ])('stays as listed if %s', (_, marks) => {
    expect(locateIn(marks, 7)).toMatchObject({ lat: 40.01, precision: 'door' });
  });
});

test('a letter picks its door, and an unlisted letter the plain one', () => {
  const marks = { numbers: [5, 5], letters: ['', 'b'], lats: [40, 41], lngs: [-3, -3] };
  expect(locateIn(marks, 5, 'b').lat).toBe(41);
  expect(locateIn(marks, 5, 'c').lat).toBe(40);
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
