import { expect, test } from 'vitest';
import { distanceKm } from '../common/geo';
import { Gazetteer } from './gazetteer';

const NUMBERS = Array.from({ length: 60 }, (_, at) => 1 + 3 * at);
const gazetteer = new Gazetteer();

/** A straight street from a point, going so many degrees north and east with each number. */
function addStreet(name: string, town: string, lat: number, lng: number, north: number, east: number) {
  const lats = NUMBERS.map((number) => lat + number * north);
  const lngs = NUMBERS.map((number) => lng + number * east);
  gazetteer.add({ kind: 'street', name, town, lat, lng, marks: { numbers: NUMBERS, lats, lngs } });
}
for (const [town, lat] of [
  ['Madrid', 40.4],
  ['Sevilla', 37.4],
] as const) {
  gazetteer.add({ kind: 'town', name: town, town, lat, lng: -3.7, population: lat > 40 ? 3e6 : 7e5 });
  addStreet('Calle del Olmo', town, lat, -3.7, 0, 1e-4);
  addStreet('Calle del Pino', town, lat - 0.002, -3.697, 1e-4, 0);
}
addStreet('Avenida del Sauce', 'Madrid', 40.397, -3.695, 2e-5, 4e-5);
addStreet('Calle del Tilo', 'Madrid', 40.41, -3.7, 0, 1e-4);
addStreet('Paseo del Tilo', 'Madrid', 40.39, -3.685, 1e-4, 0);

test.each([
  ['olmo esquina pino', 'Calle del Olmo con Calle del Pino, Madrid', 40.4, -3.697],
  ['C/ del Pino con la calle Olmo', 'Calle del Pino con Calle del Olmo, Madrid', 40.4, -3.697],
  ['Olmo 900 c/v Pimo', 'Calle del Olmo 900 con Calle del Pino, Madrid', 40.4, -3.697],
  ['olmo esq. pino, Sevilla', 'Calle del Olmo con Calle del Pino, Sevilla', 37.4, -3.697],
  ['olmo cruce con sauce', 'Calle del Olmo con Avenida del Sauce, Madrid', 40.4, -3.689],
  ['olmo con tilo', 'Calle del Olmo con Paseo del Tilo, Madrid', 40.4, -3.685],
])('"%s" is where the streets meet', (query, label, lat, lng) => {
  const found = gazetteer.search(query)[0]!;
  expect(found).toMatchObject({ label, precision: 'corner' });
  expect(distanceKm(found, { lat, lng })).toBeLessThan(0.04);
});

test('a door is more exact than the corner beside it', () => {
  expect(gazetteer.search('olmo 31 esquina pino')[0]?.label).toBe('Calle del Olmo 31, Madrid');
});

test('streets that do not meet give the first of them', () => {
  expect(gazetteer.search('pino esquina sauce')[0]).toMatchObject({
    label: 'Calle del Pino, Madrid',
    precision: 'street',
  });
});
