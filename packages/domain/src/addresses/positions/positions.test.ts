import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Gazetteer } from '../gazetteer';
import { starterEntries } from '../starter';
import { findCoordinates } from './coordinates';

const gazetteer = new Gazetteer();
for (const entry of starterEntries()) gazetteer.add(entry);
const first = (query: string) => gazetteer.search(query)[0];

const THERE = { lat: expect.closeTo(40.4231, 3), lng: expect.closeTo(-3.689, 3) };
const EXACTLY_THERE = { ...THERE, precision: 'coordinates', guess: false };

test.each([
  '40.4231, -3.6890',
  '40.4231,-3.6890',
  '40,4231 -3,6890',
  '40,4231, -3,6890',
  '40,4231,-3,6890',
  '(40.4231; −3.689)',
  'lat: 40.4231, lng: -3.689',
  'Latitud 40,4231\nLongitud menos 3,689',
  '-3.689 40.4231',
  `40°25'23.2"N 3°41'20.4"W`,
  `40°25'23.2" -3°41'20.4"`,
  "40° 25.386' N, 3° 41.34' O",
  "N40°25.386' W003°41.340'",
  'N 40 25.386 W 3 41.340',
  'N 40°25.386 O 3°41.340',
  '40 25 23 N 3 41 20 W',
  '4025.386,N,00341.340,W',
  '40 grados 25 minutos 23 segundos norte, 3 grados 41 minutos 20 segundos oeste',
  'W 3.6890 N 40.4231',
  'N 40.4231 W 3.6890',
  '40.4231° N, 3.6890° W',
  '40.4231 3.6890W',
  'estamos en 40.4231, -3.6890.',
  '8CGRC8F6+6C',
  'C8F6+6C Madrid',
  'https://www.google.com/maps/place/Bar/@40.1,-3.1,17z/data=!4m6!3d40.4231!4d-3.689',
  'https://www.google.com/maps/search/?api=1&query=40.4231%2C-3.689',
  'https://www.google.com/maps/dir//40.4231,-3.689/@40.1,-3.1,9z',
  'https://www.google.com/maps/dir//Taller/@40.1,-3.1,9z/data=!4m8!2m2!1d-3.689!2d40.4231',
  'Estoy aquí: https://maps.google.com/?q=40.4231,-3.689 gracias',
  'https://maps.apple.com/?ll=40.4231,-3.689&q=Pin',
  'https://waze.com/ul?ll=40.4231%2C-3.689&navigate=yes&broken=%E0',
  'https://www.openstreetmap.org/?mlat=40.4231&mlon=-3.689#map=12/40.1/-3.1',
  'geo:0,0?q=40.4231,-3.689(Taxi)',
  'geo:40.4231,-3.689',
])('reads %s, and labels it with its town', (text) => {
  expect(first(text)).toMatchObject({ ...EXACTLY_THERE, label: expect.stringMatching(/\), Madrid$/) });
  expect(first(text)?.address).toBeUndefined();
});

test.each([
  '48, 3',
  '5 28001',
  '95.1234, 190.1234',
  'Goya 40.42, 3.68',
  'N-340 km 10 20 E-15 30 40',
  'calle N 40 12',
])('%s is not coordinates', (text) => expect(findCoordinates(text)).toBeUndefined());

test('the rest of the sentence reaches the driver', () => {
  expect(first('40.4231, -3.6890 junto al quiosco')?.address).toMatch(/\), junto al quiosco, Madrid$/);
});

test.each([
  'google.com/maps/@40.4231,-3.689,9z',
  'https://www.google.com/maps/search/qwxzk/@40.4231,-3.689,12z',
  'https://www.openstreetmap.org/#map=12/40.4231/-3.689',
])('the middle of the view of %s is a rough guess', (link) => {
  expect(gazetteer.search(link)).toMatchObject([{ ...THERE, precision: 'approximate', guess: true }]);
});

test('a search link gives what it searches for, and directions a choice of their ends', () => {
  expect(first('https://www.google.com/maps/search/Segovia/@40.5,-3.9,9z')).toMatchObject({
    label: 'Segovia',
  });
  expect(gazetteer.search('https://www.google.com/maps/dir/Toledo/Segovia/').slice(0, 2)).toMatchObject([
    { label: 'Segovia', guess: true },
    { label: 'Toledo', guess: true },
  ]);
});

test('a shortened link holds nothing, and the words beside it still count', () => {
  expect(gazetteer.search('https://maps.app.goo.gl/AbC123')).toEqual([]);
  expect(first('Segovia https://maps.app.goo.gl/AbC123')?.label).toBe('Segovia');
});

test('a position in the sea is offered with its minus put back, as a guess', () => {
  expect(gazetteer.search('37.3891 5.9845')).toMatchObject([{ lng: -5.9845, guess: true }]);
  expect(gazetteer.search('41.6488 0.8891')).toMatchObject([
    { lng: 0.8891, guess: false },
    { lng: -0.8891, guess: true },
  ]);
  expect(first('45.0000, -20.0000')?.guess).toBe(true);
});

test('a short plus code with no town is a guess near the organisation', () => {
  expect(gazetteer.search('C8F6+6C', { lat: 40.4, lng: -3.7 })).toMatchObject([{ ...THERE, guess: true }]);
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
      fc.constantFrom('', 'portal 3, ', 'km 12 '),
      (lat, lng, point, divider, before) => {
        const text = before + [lat, lng].map((value) => value.replace('.', point)).join(divider);
        expect(findCoordinates(text)?.point).toEqual({ lat: Number(lat), lng: Number(lng) });
      },
    ),
    { seed: 4 },
  );
});
