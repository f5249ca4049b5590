import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { draftCompletion } from '../billing/completion-draft';
import { tripWarnings } from '../billing/trip-checks';
import { distanceKm } from '../common/geo';
import { addMs, MINUTE } from '../common/time';
import { BLANK_JOB } from '../jobs/fields';
import { arrivalOf } from './arrival';
import { estimateTrip, isRouteOfTrip } from './trip';

const NOON = '2027-01-06T12:00:00.000Z';
const at = (minutes) => addMs(NOON, minutes * MINUTE);
const byRoad = { distanceKm: 236, durationMin: 140, source: 'roads', hasToll: false };
const toSoria = {
  ...BLANK_JOB,
  pickupLat: 40.4168,
  pickupLng: -3.7038,
  destLat: 41.7636,
  destLng: -2.4649,
  createdAt: NOON,
  scheduledAt: NOON,
  onSiteAt: at(10),
  boardedAt: at(30),
  quote: byRoad,
};

test('an estimate is never under the straight line, and a stop never shortens it', () => {
  const place = fc.record({
    lat: fc.double({ min: 36, max: 43.5, noNaN: true }),
    lng: fc.double({ min: -9, max: 3, noNaN: true }),
  });
  fc.assert(
    fc.property(place, place, place, (from, stop, to) => {
      const direct = estimateTrip([from, to]).distanceKm;
      expect(direct).toBeGreaterThanOrEqual(distanceKm(from, to) - 0.05);
      expect(direct).toBeLessThanOrEqual(distanceKm(from, to) * 1.5 + 0.05);
      expect(estimateTrip([from, stop, to]).distanceKm).toBeGreaterThanOrEqual(direct - 0.1);
    }),
    { seed: 16 },
  );
});

test('a route counts only when its ends are near the places asked for', () => {
  expect([isRouteOfTrip(230, 5), isRouteOfTrip(2, 0.3), isRouteOfTrip(8, 5)]).toEqual([true, true, false]);
});

describe("a ride's figures", () => {
  const fair = { distanceKm: 240, waitingMin: 20, tollsEur: 0, dropoffAt: at(170) };
  test.each([
    [{}, byRoad, []],
    [{ distanceKm: 900 }, byRoad, ['far_from_route']],
    [{ distanceKm: 900 }, null, ['far_from_route']],
    [{ distanceKm: 23.6 }, byRoad, ['far_from_route']],
    [{ distanceKm: 300 }, byRoad, ['far_from_route']],
    [{ distanceKm: 300 }, null, []],
    [{ waitingMin: 60 }, byRoad, ['waiting_too_long']],
    [{ waitingMin: 60, dropoffAt: at(210) }, byRoad, []],
    [{ tollsEur: 4 }, byRoad, ['tolls_on_free_route']],
    [{ tollsEur: 20 }, { ...byRoad, hasToll: true }, []],
    [{ tollsEur: 120 }, { ...byRoad, hasToll: true }, ['large_tolls']],
    [{ tollsEur: 120 }, null, ['large_tolls']],
  ])('%o against %o is marked %o', (figures, quote, warnings) => {
    expect(tripWarnings({ ...toSoria, quote }, { ...fair, ...figures })).toEqual(warnings);
  });

  test('open with the GPS, or else the road distance, but never an estimate', () => {
    const opened = (quote, gpsKm) =>
      draftCompletion({ ...toSoria, quote }, { now: at(170), gpsKm }).distanceKm;
    expect(opened(byRoad, 241)).toBe(241);
    expect(opened(byRoad, null)).toBe(236);
    expect(opened({ ...byRoad, source: 'estimate' }, null)).toBeNull();
  });
});

test('an arrival counts from the fix, is never in the past, and is late five minutes after its promise', () => {
  const job = { ...toSoria, status: 'en_route', promisedAt: at(20) };
  const after = (durationMin, fixAt) => arrivalOf(job, { ...byRoad, durationMin }, fixAt, at(5));
  expect(after(22, at(3))).toMatchObject({ at: at(25), to: 'pickup', willBeLate: false });
  expect(after(23, at(3))).toMatchObject({ at: at(26), willBeLate: true });
  expect(after(1, at(0)).at).toBe(at(6));
});
