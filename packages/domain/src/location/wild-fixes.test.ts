import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '../common/time';
import { withoutWildFixes } from './wild-fixes';

/** North at 120 km/h, with a fix every 30 seconds. */
const drive = Array.from({ length: 20 }, (_, i) => ({
  lat: 40 + i / 111,
  lng: -3,
  at: toInstant(i * 30_000),
}));
const astray = (from: number, to: number) =>
  drive.map((fix, i) => (i >= from && i < to ? { ...fix, lng: -1.5 } : fix));

test('one or two fixes 130 km off are left out, at the end of a trace too', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 19 }), fc.integer({ min: 1, max: 2 }), (from, count) => {
      expect(withoutWildFixes(astray(from, from + count))).toEqual(drive.toSpliced(from, count));
    }),
    { seed: 14 },
  );
});

test('a wild first fix is left out', () => expect(withoutWildFixes(astray(0, 1))).toEqual(drive.slice(1)));

test('a jump that later fixes bear out is believed', () =>
  expect(withoutWildFixes(astray(10, 20))).toEqual(astray(10, 20)));

test('a long way after a long silence is no jump', () => {
  const later = [...drive, { lat: 42, lng: -3, at: toInstant(3 * 3_600_000) }];
  expect(withoutWildFixes(later)).toEqual(later);
});
