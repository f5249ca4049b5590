import { expect, test } from 'vitest';
import { clockTime, distanceText, otherDay } from './formats';
import { preferredLanguage } from '@taxi/domain/tracking/languages';

test.each([
  [['es-ES', 'en'], 'es'],
  [['en-GB', 'es'], 'en'],
  [['ca-ES'], 'es'],
  [['it', 'es-419'], 'es'],
  [['de-AT', 'es'], 'de'],
  [['fr-FR'], 'fr'],
  [['pt-BR'], 'pt'],
  [['nl'], 'en'],
  [[], 'en'],
])('a phone set to %j reads %s', (tags, language) => {
  expect(preferredLanguage(tags)).toBe(language);
});

test.each([
  [0.002, '10 m'],
  [0.346, '350 m'],
  [0.98, '1 km'],
  [2.44, '2,4 km'],
  [41.6, '42 km'],
])('%f km reads %s', (km, text) => {
  expect(distanceText(km, 'es')).toBe(text);
});

test("times and days are on the pickup's clock", () => {
  const [now, at] = ['2027-01-06T20:00:00.000Z', '2027-01-06T23:30:00.000Z'];
  expect(clockTime(at, 'de', 'Atlantic/Canary')).toBe('23:30');
  expect(otherDay(at, now, 'fr', 'Atlantic/Canary')).toBeNull();
  expect(clockTime(at, 'de', 'Europe/Madrid')).toBe('00:30');
  expect(otherDay(at, now, 'fr', 'Europe/Madrid')).toBe('jeu. 7 janv.');
});
