import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { covers } from './coverage';
import { Shortfall } from './fit';
import { Hours, isOpenAt } from './hours';
import { Preference } from './provider';
import { firstChoice, rank } from './ranking';
import { readHours } from './typed-hours';

describe('hours', () => {
  const brief = (hours) => hours?.map(({ days, from, to }) => `${days.join('')} ${from}-${to}`).join('; ');

  test.each([
    ['24h', ''],
    ['24 Horas', ''],
    ['24/7', ''],
    ['0-24h', ''],
    ['24h todos los días', ''],
    ['8-24h', '1234567 08:00-00:00'],
    ['de 8 a 20', '1234567 08:00-20:00'],
    ['22:00–6:30', '1234567 22:00-06:30'],
    ['L-V 24h', '12345 00:00-00:00'],
    ['Lunes a viernes de 7.30 a 21h', '12345 07:30-21:00'],
    ['L-V 8-14 y 16-20; Sáb 9-14', '12345 08:00-14:00; 12345 16:00-20:00; 6 09:00-14:00'],
    ['8-20 (Mon-Fri), 9-14 weekends', '12345 08:00-20:00; 67 09:00-14:00'],
    ['V-L', '1567 00:00-00:00'],
    ['consultar', undefined],
    ['24h excepto domingos', undefined],
    ['8-25', undefined],
    ['8', undefined],
  ])('%s reads as %s', (typed, expected) => expect(brief(readHours(typed))).toBe(expected));

  test('any words give valid hours or none', () => {
    const words = fc.array(fc.constantFrom('l', 'v', 'dom', '-', 'a', '8', '20:30', '24h', '99', ';', 'y'));
    fc.assert(
      fc.property(words, (typed) => Hours.nullable().safeParse(readHours(typed.join(' '))).success),
      { seed: 7, numRuns: 1000 },
    );
  });

  test.each([
    [7, '21:59', false],
    [7, '22:00', true],
    [1, '05:59', true],
    [1, '06:00', false],
    [7, '03:00', false],
  ])("Sunday's night shift on day %i at %s is open: %s", (weekday, time, isOpen) =>
    expect(isOpenAt([{ days: [7], from: '22:00', to: '06:00' }], { weekday, time })).toBe(isOpen),
  );
});

test('an area stops at the sea', () => {
  const algeciras = { baseLat: 36.13, baseLng: -5.45, radiusKm: 40 };
  expect(covers(algeciras, { lat: 36.01, lng: -5.6 })).toBe(true);
  expect(covers(algeciras, { lat: 35.89, lng: -5.32 })).toBe(false);
});

describe('the ranking', () => {
  const contender = (name, facts) => ({
    ...{ providerOrgId: name, name, approachKm: 5, approachMin: 10, fareEur: 50 },
    ...{ preference: 'normal', record: null, shortfalls: [], place: null },
    ...facts,
  });
  const noArea = { approachMin: null, shortfalls: ['no_area'] };

  test.each([
    ['nearer', { approachMin: 5 }, {}],
    ['cheaper', { fareEur: 45 }, {}],
    ['much nearer, if a little dearer', { fareEur: 55 }, { approachMin: 40 }],
    ['with a tariff', {}, { fareEur: null }],
    ['preferred, if a little farther', { preference: 'preferred', approachMin: 20 }, {}],
    ['not a last resort', { approachMin: 60 }, { preference: 'last_resort' }],
    ["earlier in the company's order", { place: 4 }, { place: 9 }],
    ['answering', {}, { record: { offered: 5, taken: 1, arrived: 1, onTime: 1 } }],
    ['punctual', {}, { record: { offered: 5, taken: 5, arrived: 5, onTime: 2 } }],
    ['open', { approachMin: 90 }, { shortfalls: ['closed'] }],
    ['known to cover the pickup', { approachMin: 90 }, { ...noArea, place: 0 }],
    [
      'first in a list with no areas, at any price',
      { ...noArea, place: 8, fareEur: 99 },
      { ...noArea, place: 9 },
    ],
  ])('puts first the one that is %s', (_reason, better, worse) => {
    expect(rank([contender('a', worse), contender('b', better)], false)[0].name).toBe('b');
  });

  test('does not depend on the order given, and never chooses one that cannot do the job', () => {
    const facts = fc.record({
      approachMin: fc.nat(90),
      fareEur: fc.option(fc.nat(300)),
      place: fc.option(fc.nat(9)),
      preference: fc.constantFrom(...Preference.options),
      shortfalls: fc.subarray([...Shortfall.options], { maxLength: 1 }),
    });
    fc.assert(
      fc.property(fc.array(facts), fc.boolean(), (all, isBooking) => {
        const contenders = all.map((own, index) => contender(`p${index}`, own));
        const ranked = rank(contenders, isBooking);
        expect(rank(contenders.toReversed(), isBooking)).toEqual(ranked);
        expect([undefined, 'seats_unknown', 'no_child_seat', 'no_pet']).toContain(
          firstChoice(ranked)?.shortfalls[0],
        );
      }),
      { seed: 7 },
    );
  });
});
