import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMs, MINUTE } from '../common/time';
import { BLANK_JOB } from './fields';
import { clashWith, planOf, slotOf } from './plan';

const MADRID = { lat: 40.4168, lng: -3.7038 };
const BILBAO = { lat: 43.263, lng: -2.935 };

const booking = (id, minute, durationMin, to = MADRID, fields = {}) => ({
  ...BLANK_JOB,
  id,
  status: 'accepted',
  pencilledDriverId: 'marta',
  scheduledAt: addMs('2027-01-07T06:33:00.000Z', minute * MINUTE),
  pickupLat: MADRID.lat,
  pickupLng: MADRID.lng,
  destLat: to.lat,
  destLng: to.lng,
  quote: { distanceKm: 1, durationMin, source: 'roads', hasToll: false },
  ...fields,
});
const toBilbao = booking('a', 0, 240, BILBAO);

test.each([
  ['another trip at the same time', booking('b', 0, 240, BILBAO), 'overlap'],
  [
    'one assigned to them',
    booking('b', 60, 10, MADRID, { status: 'assigned', driverId: 'marta', pencilledDriverId: null }),
    'overlap',
  ],
  ['a pickup in Madrid an hour after reaching Bilbao', booking('b', 305, 10), 'too_far'],
  ['one with time to drive back', booking('b', 600, 10), undefined],
  ['one that ends as it begins', booking('b', -15, 10), undefined],
  ['the same with a stop', booking('b', -15, 10, MADRID, { stops: [MADRID] }), 'overlap'],
])('a driver pencilled in for Bilbao, and %s', (_name, other, kind) => {
  expect(clashWith(slotOf(other), [slotOf(toBilbao)])?.kind).toBe(kind);
  expect(
    planOf([toBilbao, other])
      .get('marta')
      .map(({ clash }) => clash?.kind),
  ).toEqual([kind, kind]);
});

test("ended jobs, other drivers' and those with no driver clash with nothing", () => {
  const others = [
    { status: 'cancelled', driverId: 'marta' },
    { pencilledDriverId: 'paco' },
    { pencilledDriverId: null },
    { pencilledDriverId: null },
  ];
  const plan = planOf([
    toBilbao,
    ...others.map((fields, index) => booking(`b${index}`, 0, 60, BILBAO, fields)),
  ]);
  expect([...plan.values()].flat().map(({ clash }) => clash)).toEqual([null, null, null, null]);
});

test('the plan marks as overlapping exactly those that overlap some other', () => {
  const trips = fc.array(fc.tuple(fc.nat(1440), fc.nat(300), fc.constantFrom(MADRID, BILBAO)), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(trips, (all) => {
      const slots = planOf(all.map((trip, index) => booking(String(index), ...trip))).get('marta') ?? [];
      for (const slot of slots)
        expect(slot.clash?.kind === 'overlap').toBe(clashWith(slot, slots)?.kind === 'overlap');
    }),
    { seed: 1, numRuns: 300 },
  );
});
