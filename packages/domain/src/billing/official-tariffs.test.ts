import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEuros, completedJob, termsWith } from '../../test/billing';
import { checkFields } from '../common/field-errors';
import { fromWallClock } from '../common/time';
import type { Job } from '../jobs/model';
import { estimateBaseLegs } from './base-legs';
import { bandAt, quoteAtBand, quoteJob } from './fare';
import { describeFare } from './fare-text';
import { sumOf } from './ledger';
import { TariffTerms } from './tariff';

const regional = termsWith({
  startEur: 0,
  dayRateEur: 0.65,
  nightRateEur: 0.75,
  distanceBasis: 'out_and_back',
  minimumEur: 3.5,
  nightMinimumEur: 5,
  waitingRateEur: 16.48,
  nightWaitingRateEur: 20,
  freeWaitingMin: 15,
  waitingBlockMin: 15,
  weekendFrom: '16:00',
  supplements: [
    { name: 'Airport', amountEur: 4 },
    { name: 'Large car', amountEur: 2, fromPassengers: 5 },
    { name: 'Special night', amountEur: 6, nights: ['12-24', '2027-12-31'] },
  ],
});
const inMadrid = (at: string) => fromWallClock(at.slice(0, 10), at.slice(11), 'Europe/Madrid');

test.each([
  ['day', 15, 0],
  ['day', 20, 4.12],
  ['day', 30, 4.12],
  ['day', 31, 8.24],
  ['night', 20, 5],
  ['holiday', 20, 5],
] as const)('waiting in the %s band for %i minutes costs %d', (band, waitingMin, waitingEur) => {
  expect(quoteAtBand(regional, band, { distanceKm: 50, waitingMin }).waitingEur).toBe(waitingEur);
});

test('the night has a minimum and a starting charge of its own', () => {
  const fares = (terms: TariffTerms) =>
    (['day', 'night'] as const).map(
      (band) => quoteAtBand(terms, band, { distanceKm: 1, waitingMin: 0 }).fareEur,
    );
  expect(fares(regional)).toEqual([3.5, 5]);
  expect(fares(termsWith({ nightStartEur: 0 }))).toEqual([4.15, 1.85]);
});

test.each([
  ['2027-01-16 05:00', 'night'],
  ['2027-01-16 15:59', 'day'],
  ['2027-01-16 16:00', 'weekend'],
  ['2027-01-17 10:00', 'weekend'],
  ['2027-01-18 16:00', 'day'],
])('with Saturday counting from 16:00, %s is %s', (at, band) => {
  expect(bandAt(regional, inMadrid(at), 'Europe/Madrid')).toBe(band);
});

test.each([
  ['2027-12-24 03:00', 4, [], []],
  ['2027-12-24 21:59', 5, [], ['Large car']],
  ['2027-12-24 22:00', 1, [], ['Special night']],
  ['2028-01-01 05:59', 1, ['Airport'], ['Airport', 'Special night']],
  ['2028-01-01 06:00', 1, ['Large car', 'Made up'], []],
])('boarding at %s with %i passengers and %j ticked adds %j', (at, passengers, supplements, added) => {
  const job: Job = completedJob({ tariff: regional, boardedAt: inMadrid(at), passengers });
  const quote = quoteJob(job, { distanceKm: 1, waitingMin: 0, supplements });
  expect(quote?.supplements.map(({ name }) => name)).toEqual(added);
});

test('the way back starts at the destination, or at the pickup when the ride is charged out and back', () => {
  const ends = {
    base: { lat: 41, lng: -4 },
    pickup: { lat: 41.1, lng: -4 },
    destination: { lat: 42, lng: -4 },
  };
  const both = { chargesFromBase: true, chargesBackToBase: true };
  expect(estimateBaseLegs(termsWith(), ends)).toBeNull();
  expect(estimateBaseLegs(termsWith(both), ends)).toMatchObject({ fromBaseKm: 15.4, backToBaseKm: 142.1 });
  expect(estimateBaseLegs({ ...regional, chargesBackToBase: true }, ends)).toMatchObject({
    fromBaseKm: 0,
    backToBaseKm: 15.4,
    source: 'estimate',
  });
});

test('the parts shown add up to the fare, and supplements come on top of the minimum', () => {
  const km = fc.nat(5000).map((tenths) => tenths / 10);
  const ride = fc.record({
    distanceKm: km,
    waitingMin: fc.nat(200),
    baseLegs: fc.record({ fromBaseKm: km, backToBaseKm: km, source: fc.constant('roads' as const) }),
    supplements: fc.array(fc.record({ name: fc.string(), amountEur: anyEuros(0, 30) }), { maxLength: 3 }),
  });
  const terms = fc.record({
    nightStartEur: anyEuros(0, 9),
    nightMinimumEur: anyEuros(0, 900),
    nightWaitingRateEur: anyEuros(0, 40),
    waitingBlockMin: fc.integer({ min: 1, max: 60 }),
  });
  fc.assert(
    fc.property(terms, ride, (own, driven) => {
      const quote = quoteAtBand(termsWith(own), 'night', driven);
      expect(sumOf(describeFare(quote, 'es'), (part) => part.amountEur)).toBe(quote.fareEur);
      const least = sumOf(
        [{ amountEur: own.nightMinimumEur }, ...driven.supplements],
        (part) => part.amountEur,
      );
      expect(quote.fareEur).toBeGreaterThanOrEqual(least);
    }),
    { seed: 19 },
  );
});

test('two supplements cannot share a name', () => {
  const supplements = [1, 2].map((amountEur) => ({ name: 'Airport', amountEur }));
  expect(checkFields(TariffTerms, termsWith({ supplements })).errors).toMatchObject([
    { field: 'supplements.1.name', code: 'same_name' },
  ]);
});
