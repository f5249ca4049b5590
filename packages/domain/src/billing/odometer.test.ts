import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFix, type Fix, measureTrace, type Odometer, readOdometer, startOdometer } from './odometer';

const KM_PER_DEGREE = 111.195;
const fixAt = (second: number, northKm: number, eastKm = 0, accuracyM = 5): Fix => ({
  time: second * 1000,
  lat: northKm / KM_PER_DEGREE,
  lng: eastKm / KM_PER_DEGREE,
  accuracyM,
});

/** Ten minutes north at 72 km/h, with a fix each second: 12 km. */
const drive = Array.from({ length: 601 }, (_, second) => fixAt(second, second * 0.02));
const ends = { from: drive[0]!, to: drive[600]! };
const read = (fixes: Fix[], endSecond = 600) => measureTrace(fixes, 0, endSecond * 1000, ends);
function measure(fixes: Fix[], endSecond = 600) {
  expect(read(fixes, endSecond)?.isEstimate).toBe(false);
  return read(fixes, endSecond)!.km;
}
const movedEast = (km: number, from: number, to: number) =>
  drive.map((fix, second) => (second >= from && second < to ? fixAt(second, second * 0.02, km) : fix));
const without = (from: number, to: number) => drive.filter((_, second) => second < from || second >= to);

test('measures a drive the same when stored and restored after each fix', () => {
  const restored = (odometer: Odometer, fix: Fix) =>
    JSON.parse(JSON.stringify(addFix(odometer, fix))) as Odometer;
  expect(measure(drive)).toBe(12);
  expect(readOdometer(drive.reduce(restored, startOdometer(0)), 600_000, ends)?.km).toBe(12);
});

test('a jump that comes back adds nothing', () => {
  const anyJump = fc.tuple(
    fc.integer({ min: 2, max: 5000 }),
    fc.integer({ min: 5, max: 550 }),
    fc.integer({ min: 1, max: 30 }),
  );
  const property = fc.property(anyJump, ([km, from, seconds]) => {
    expect(measure(movedEast(km, from, from + seconds))).toBe(12);
  });
  fc.assert(property, { seed: 6 });
});

test('a wrong first fix, such as a cached one, adds nothing', () => {
  expect(measure(movedEast(8, 0, 1))).toBeCloseTo(12, 1);
});

test('a wrong last fix neither adds nor spoils anything', () => {
  expect(measure(movedEast(8, 600, 601))).toBeCloseTo(12, 1);
});

test('half an hour of standing jitter adds less than a fifth of a kilometre', () => {
  const errors = fc.sample(
    fc.noBias(fc.tuple(fc.integer({ min: -12, max: 12 }), fc.integer({ min: -12, max: 12 }))),
    {
      seed: 6,
      numRuns: 1800,
    },
  );
  const standing = errors.map(([north, east], i) => fixAt(601 + i, 12 + north / 1000, east / 1000, 10));
  expect(measure([...drive, ...standing], 2400) - 12).toBeLessThan(0.2);
});

test('vague, repeated and late fixes change nothing', () => {
  const noisy = drive.flatMap((fix, second) => [
    fix,
    fix,
    fixAt(second - 30, 0),
    fixAt(second + 0.5, 1, 1, 900),
  ]);
  expect(readOdometer(noisy.reduce(addFix, startOdometer(0)), 600_000, ends)?.km).toBe(12);
});

test.each([
  ['in the middle', without(200, 400), 13],
  ['at the start', without(0, 200), 13],
  ['at the end', without(401, 601), 13],
  ['that ends in a wild fix', [...without(200, 400), fixAt(399, 8, 130)], 13],
  ['where it jumps for good', movedEast(8, 300, 601), 12],
])('bridges a hole %s, and says that it is an estimate', (_where, fixes, km) => {
  expect(read(fixes)).toEqual({ km: expect.closeTo(km, 1), isEstimate: true });
});

test('offers no distance for a taxi that was never seen moving', () => {
  expect([read([]), read(drive.slice(0, 1))]).toEqual([null, null]);
});

test("a ride under way on the first version's odometer is measured to its end", () => {
  const stored = {
    startedAt: 0,
    track: { km: 6, anchor: drive[300]!, last: drive[300]! },
    stray: null,
    hasHole: false,
  };
  expect(readOdometer(drive.reduce(addFix, stored), 600_000, ends)).toEqual({ km: 12, isEstimate: false });
});

test('a short tunnel, or a stop with no fixes, is no hole', () => {
  const stopped = drive.map((fix, second) => (second > 300 ? { ...fix, time: fix.time + 900_000 } : fix));
  expect([measure(without(200, 260)), measure(stopped, 1500)]).toEqual([12, 12]);
});
