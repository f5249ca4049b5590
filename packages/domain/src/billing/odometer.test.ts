import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFix, type Fix, measureTrace, type Odometer, odometerKm, startOdometer } from './odometer';

const KM_PER_DEGREE = 111.195;
const fixAt = (second: number, northKm: number, eastKm = 0, accuracyM = 5): Fix => ({
  time: second * 1000,
  lat: northKm / KM_PER_DEGREE,
  lng: eastKm / KM_PER_DEGREE,
  accuracyM,
});

/** Ten minutes north at 72 km/h, with a fix each second: 12 km. */
const drive = Array.from({ length: 601 }, (_, second) => fixAt(second, second * 0.02));
const measure = (fixes: Fix[], endSecond = 600) => measureTrace(fixes, 0, endSecond * 1000);
const movedEast = (km: number, from: number, to: number) =>
  drive.map((fix, second) => (second >= from && second < to ? fixAt(second, second * 0.02, km) : fix));
const without = (from: number, to: number) => drive.filter((_, second) => second < from || second >= to);

test('measures a drive the same when stored and restored after each fix', () => {
  const restored = (odometer: Odometer, fix: Fix) =>
    JSON.parse(JSON.stringify(addFix(odometer, fix))) as Odometer;
  expect(measure(drive)).toBe(12);
  expect(odometerKm(drive.reduce(restored, startOdometer(0)), 600_000)).toBe(12);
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
  expect(measure([...drive, ...standing], 2400)! - 12).toBeLessThan(0.2);
});

test('vague, repeated and late fixes change nothing', () => {
  const noisy = drive.flatMap((fix, second) => [
    fix,
    fix,
    fixAt(second - 30, 0),
    fixAt(second + 0.5, 1, 1, 900),
  ]);
  expect(odometerKm(noisy.reduce(addFix, startOdometer(0)), 600_000)).toBe(12);
});

test.each([
  ['in the middle', without(200, 400)],
  ['at the start', without(0, 200)],
  ['at the end', without(400, 601)],
  ['where it jumps for good', movedEast(8, 300, 601)],
  ['throughout', []],
])('offers no distance for a trace with a hole %s', (_where, fixes) => {
  expect(measure(fixes)).toBeNull();
});

test('a short tunnel, or a stop with no fixes, is no hole', () => {
  const stopped = drive.map((fix, second) => (second > 300 ? { ...fix, time: fix.time + 900_000 } : fix));
  expect([measure(without(200, 260)), measure(stopped, 1500)]).toEqual([12, 12]);
});
