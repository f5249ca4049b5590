import { expect, test } from 'vitest';
import { starterEntries } from '../addresses/starter';
import { timeZoneAt } from './zones';

test.each([
  ['Santa Cruz de Tenerife', 28.47, -16.25, 'Atlantic/Canary'],
  ['Badajoz', 38.88, -6.97, 'Europe/Madrid'],
  ['Elvas', 38.881, -7.163, 'Europe/Lisbon'],
  ['Tui', 42.047, -8.644, 'Europe/Madrid'],
  ['Valença', 42.028, -8.644, 'Europe/Lisbon'],
  ['Faro', 37.02, -7.93, 'Europe/Lisbon'],
  ['Calais', 50.95, 1.85, 'Europe/Madrid'],
  ['Dover', 51.13, 1.31, 'Europe/London'],
  ['Tangier', 35.77, -5.8, null],
])('%s', (_name, lat, lng, zone) => expect(timeZoneAt({ lat, lng })).toBe(zone));

test('every bundled place keeps the clock of its country', () => {
  const places = [...starterEntries()];
  const expected = ({ province, lat, lng }: (typeof places)[number]) => {
    if (province !== 'Portugal') return lat < 30 ? 'Atlantic/Canary' : 'Europe/Madrid';
    return lng < -20 ? 'Atlantic/Azores' : lat < 34 ? 'Atlantic/Madeira' : 'Europe/Lisbon';
  };
  const wrong = places.filter((place) => timeZoneAt(place) !== expected(place));
  expect(places.length).toBeGreaterThan(8000);
  expect(wrong).toEqual([]);
});
