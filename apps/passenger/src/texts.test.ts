import { expect, test } from 'vitest';
import { distanceText } from './formats';
import { preferredLanguage } from './texts';

test.each([
  [['es-ES', 'en'], 'es'],
  [['en-GB', 'es'], 'en'],
  [['ca-ES'], 'es'],
  [['de', 'es-419'], 'es'],
  [['fr-FR'], 'en'],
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
