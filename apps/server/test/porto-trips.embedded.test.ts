import { describe, expect, test } from 'vitest';
import { cleanTripErrors, JUMP_KM, measurePortoTrips } from './porto-trips';
import { realDataFile } from './real-data';

const path = realDataFile('porto-trips.csv');

describe.skipIf(!path)('the GPS distance of real taxi trips', () => {
  test('is within 2 % of the plain sum on clean ones', () => {
    const { rides, withinTwoPercent, overall } = cleanTripErrors(measurePortoTrips(path!));
    expect(rides).toBeGreaterThan(1300);
    // The rest stand for long, and their plain sum counts the jitter.
    expect(rides - withinTwoPercent).toBeLessThanOrEqual(2);
    expect(Math.abs(overall)).toBeLessThan(0.005);
  });

  test("stays within 2 % overall with the wider jitter filter that a phone's 5 m accuracy brings", () => {
    expect(Math.abs(cleanTripErrors(measurePortoTrips(path!, 5)).overall)).toBeLessThan(0.02);
  });

  test('is never inflated by a jump', () => {
    const jumpy = measurePortoTrips(path!).filter(({ jumps }) => jumps > 0);
    expect(jumpy).toHaveLength(88);
    expect(jumpy.filter(({ km }) => km !== null).length).toBeGreaterThan(65);
    // The taxi drove on while its GPS was elsewhere, at most as far in a step as any taxi can.
    const inflated = jumpy.filter(
      ({ km, plainKm, jumpedKm, jumps }) => km !== null && km > plainKm - jumpedKm + jumps * JUMP_KM,
    );
    expect(inflated).toEqual([]);
  });
});
