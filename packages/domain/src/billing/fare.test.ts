import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyEuros, completedJob, termsWith } from '../../test/billing';
import { checkFields } from '../common/field-errors';
import { checkCompletion } from './checks';
import { draftCompletion } from './completion-draft';
import { bandAt, quoteAtBand } from './fare';
import { describeFare } from './fare-text';
import { sumOf } from './ledger';
import { tariffInForce, TariffTerms } from './tariff';

describe('the fare', () => {
  test.each([
    ['2.55 to start and 1.60 a km', {}, 60, 0, 98.55],
    ['0.70 a km out and back', { startEur: 0, dayRateEur: 0.7, distanceBasis: 'out_and_back' }, 100, 0, 140],
    ['a rate with four decimals', { startEur: 0, dayRateEur: 0.6275 }, 123.4, 0, 77.43],
    ['half a cent, rounded up', { startEur: 0, dayRateEur: 1.005 }, 1, 0, 1.01],
    ['waiting within the free minutes', {}, 60, 10, 98.55],
    ['waiting beyond them', {}, 60, 25, 104.55],
    ['a short ride raised to the minimum', { minimumEur: 20 }, 3, 15, 20],
  ] as const)('with %s', (_name, terms, distanceKm, waitingMin, fareEur) => {
    expect(quoteAtBand(termsWith(terms), 'day', { distanceKm, waitingMin }).fareEur).toBe(fareEur);
  });

  test('is the sum of the parts shown, to the cent, and never falls as the ride grows', () => {
    const anyTerms = fc.record({
      startEur: anyEuros(0, 10),
      minimumEur: anyEuros(0, 40),
      waitingRateEur: anyEuros(0, 40),
      nightRateEur: fc.nat(30_000).map((rate) => rate / 10_000),
      distanceBasis: fc.constantFrom('one_way', 'out_and_back'),
    });
    const property = fc.property(anyTerms, fc.nat(2_000_000), fc.nat(1440), (terms, metres, waitingMin) => {
      const quoteFor = (distanceKm: number) =>
        quoteAtBand(termsWith(terms), 'night', { distanceKm, waitingMin });
      const quote = quoteFor(metres / 1000);
      expect(sumOf(describeFare(quote, 'es'), (part) => part.amountEur)).toBe(quote.fareEur);
      expect(quote.fareEur).toBeGreaterThanOrEqual(terms.minimumEur);
      expect(quoteFor((metres + 100) / 1000).fareEur).toBeGreaterThanOrEqual(quote.fareEur);
    });
    fc.assert(property, { seed: 6 });
  });
});

test.each([
  ['2027-01-13T20:59:00Z', 'Europe/Madrid', 'day'],
  ['2027-01-13T21:00:00Z', 'Europe/Madrid', 'night'],
  ['2027-01-13T21:00:00Z', 'Atlantic/Canary', 'day'],
  ['2027-01-14T04:59:00Z', 'Europe/Madrid', 'night'],
  ['2027-01-14T05:00:00Z', 'Europe/Madrid', 'day'],
  ['2027-07-14T20:00:00Z', 'Europe/Madrid', 'night'],
  ['2027-01-15T23:00:00Z', 'Europe/Madrid', 'weekend'],
  ['2027-01-06T12:00:00Z', 'Europe/Madrid', 'holiday'],
  ['2028-01-06T12:00:00Z', 'Europe/Madrid', 'holiday'],
  ['2027-03-25T12:00:00Z', 'Europe/Madrid', 'holiday'],
  ['2026-03-25T12:00:00Z', 'Europe/Madrid', 'day'],
])('boarding at %s in %s is in the %s band', (at, timeZone, band) => {
  expect(bandAt(termsWith({ holidays: ['01-06', '2027-03-25'] }), at, timeZone)).toBe(band);
});

test('night hours may lie within one day, or be none', () => {
  const at = (time: string, nightTo: string) =>
    bandAt(termsWith({ nightFrom: '00:00', nightTo }), `2027-01-13T${time}:00Z`, 'UTC');
  expect([at('00:00', '06:00'), at('23:59', '06:00'), at('00:00', '00:00')]).toEqual(['night', 'day', 'day']);
});

test("a company's own tariff beats the default, each from its start date", () => {
  const tariffs = [
    { assistanceOrgId: null, startsOn: '2027-01-01' },
    { assistanceOrgId: 'a', startsOn: '2027-02-01' },
    { assistanceOrgId: null, startsOn: '2027-03-01' },
    { assistanceOrgId: null, customerId: 'c', startsOn: '2027-02-15' },
  ].map((tariff) => ({ customerId: null, ...tariff }));
  const chosen = (company: string | null, day: string) =>
    tariffs.indexOf(tariffInForce(tariffs, company, day)!);
  expect(['2026-12-31', '2027-01-31', '2027-02-01', '2027-03-01'].map((day) => chosen('a', day))).toEqual([
    -1, 0, 1, 1,
  ]);
  expect([chosen('b', '2027-02-28'), chosen(null, '2027-03-01'), chosen('c', '2027-03-01')]).toEqual([
    0, 2, 3,
  ]);
});

test('a bad price, hour or holiday is an error of its own field', () => {
  const terms = termsWith({
    startEur: 2.555,
    dayRateEur: 0.70001,
    nightTo: '24:00',
    holidays: ['02-29', '02-30'],
  });
  expect(checkFields(TariffTerms, terms).errors?.map(({ field, code }) => `${field} ${code}`)).toEqual([
    'startEur too_many_decimals',
    'dayRateEur too_many_decimals',
    'nightTo invalid',
    'holidays.1 invalid',
  ]);
});

describe('the completion', () => {
  const now = '2027-01-13T10:14:00.000Z';

  test('fills itself in from the timeline, the GPS and the tariff', () => {
    const job = completedJob({ boardedAt: '2027-01-13T09:45:59.000Z' });
    expect(draftCompletion(job, { now, gpsKm: 60 })).toEqual({
      dropoffAt: now,
      distanceKm: 60,
      waitingMin: 25,
      tollsEur: 0,
      fareEur: 104.55,
      signedBy: 'Lucía Ortega',
    });
  });

  test('guesses no distance without GPS, and no fare without a tariff', () => {
    expect(draftCompletion(completedJob(), { now, gpsKm: null })).toMatchObject({
      distanceKm: null,
      fareEur: null,
    });
    expect(draftCompletion(completedJob({ tariff: null }), { now, gpsKm: 60 }).fareEur).toBeNull();
  });

  test('counts no waiting before the booked time', () => {
    const waited = (scheduledAt: string) =>
      draftCompletion(completedJob({ scheduledAt }), { now, gpsKm: 1 }).waitingMin;
    expect([waited('2027-01-13T09:23:00.000Z'), waited('2027-01-13T09:30:00.000Z')]).toEqual([2, 0]);
  });

  test.each([
    [{}, {}, []],
    [{}, { gpsKm: 54 }, ['distance_differs']],
    [{}, { gpsKm: null }, []],
    [{}, { distanceKm: 2.9, gpsKm: 2, fareEur: 8 }, []],
    [{}, { fareEur: 103.4 }, []],
    [{}, { fareEur: 104 }, ['fare_differs']],
    [{ tariff: null }, { fareEur: 500 }, []],
    [{ capEur: 98.55, capKm: 60 }, {}, []],
    [{ capEur: 98.54 }, {}, ['over_cap']],
    [{ capKm: 50 }, {}, ['over_cap']],
  ])('of %j with %j is marked %j', (job, declared, warnings) => {
    const completed = completedJob(job, declared);
    expect(checkCompletion(completed, completed.completion!).warnings).toEqual(warnings);
  });
});
