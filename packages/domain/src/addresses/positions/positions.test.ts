import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinates, parseMapLink } from './pasted';

const THERE = { lat: expect.closeTo(40.4231, 4), lng: expect.closeTo(-3.689, 4) };

test.each([
  '40.4231, -3.6890',
  '40.4231,-3.6890',
  '40,4231 -3,6890',
  '40,4231, -3,6890',
  '(40.4231; −3.689)',
  'lat: 40.4231, lng: -3.689',
  '-3.689 40.4231',
  `40°25'23.2"N 3°41'20.4"W`,
  "40° 25.386' N, 3° 41.34' O",
  'N 40.4231 W 3.6890',
  '40.4231° N, 3.6890° W',
])('reads the coordinates %s', (text) => expect(parseCoordinates(text)).toEqual(THERE));

test.each(['48, 3', '5 28001', '95.1234, 190.1234', 'Goya 40.42, 3.68'])('%s is not coordinates', (text) =>
  expect(parseCoordinates(text)).toBeUndefined(),
);

test.each([
  'https://www.google.com/maps/place/Bar/@40.1,-3.1,17z/data=!4m6!3d40.4231!4d-3.689',
  'https://www.google.com/maps/@40.4231,-3.689,15z',
  'https://www.google.com/maps/search/?api=1&query=40.4231%2C-3.689',
  'Estoy aquí: https://maps.google.com/?q=40.4231,-3.689 gracias',
  'https://maps.apple.com/?ll=40.4231,-3.689&q=Pin',
  'https://waze.com/ul?ll=40.4231%2C-3.689&navigate=yes&broken=%E0',
  'https://www.openstreetmap.org/?mlat=40.4231&mlon=-3.689#map=12/40.1/-3.1',
  'geo:0,0?q=40.4231,-3.689(Taxi)',
  'geo:40.4231,-3.689',
])('reads the pin of %s', (link) => expect(parseMapLink(link).position).toEqual(THERE));

test('a shortened link holds nothing', () => {
  expect(parseMapLink('https://maps.app.goo.gl/AbC123')).toEqual({ address: undefined });
});

test('any position in Spain survives being written and pasted', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => (value / 1e5).toFixed(5));
  fc.assert(
    fc.property(
      degrees(28, 44),
      degrees(-18, 4),
      fc.constantFrom('.', ','),
      fc.constantFrom(', ', ' ', ';'),
      (lat, lng, point, divider) => {
        const text = [lat, lng].map((value) => value.replace('.', point)).join(divider);
        expect(parseCoordinates(text)).toEqual({ lat: Number(lat), lng: Number(lng) });
      },
    ),
    { seed: 4 },
  );
});
