import { expect, test } from 'vitest';
import { keepingTyped, placeNamedIn } from './typed-town';

const town = (label: string) => ({ id: label, label, lat: 40, lng: -3, precision: 'town' as const, guess: false });

test.each([
  ['calle real 5 segovia', 'Segovia', 'Calle real 5, Segovia'],
  ['calle real 5, segov', 'Segovia', 'Calle real 5, Segovia'],
  ['taller segovai', 'Segovia', 'Taller, Segovia'],
  ['Hospital de Guadalajara', 'Guadalajara', 'Hospital, Guadalajara'],
  ['Polígono Las Monjas, arganda', 'Arganda del Rey, Madrid', 'Polígono Las Monjas, Arganda del Rey, Madrid'],
  ['Taller Paco, Ávila, nave 3', 'Ávila', 'Taller Paco, Ávila, nave 3'],
  ['carrer nou 5 gerona', 'Girona', 'Carrer nou 5, Girona'],
  ['segov', 'Segovia', 'Segovia'],
  ['segovai', 'Segovia', 'Segovia'],
  ['orense', 'Ourense', 'Ourense'],
  ['vitoria', 'Gasteiz', 'Gasteiz'],
  ['alcala de henarez', 'Alcalá de Henares, Madrid', 'Alcalá de Henares, Madrid'],
])('"%s", found only as %s, becomes "%s"', (text, found, label) => {
  expect(keepingTyped(text, town(found))).toEqual({ ...town(found), label });
});

test('a match finer than a town is left as it is', () => {
  const door = { ...town('Calle de Goya 48, Madrid'), precision: 'door' as const, guess: false };
  expect(keepingTyped('goya 48 junto al metro', door)).toBe(door);
});

test('an unknown place points to the town that ends it, and not to one that is only spelt alike', async () => {
  const known: Record<string, string> = { illescas: 'Illescas, Toledo', paco: 'Pazos, Ourense' };
  const search = (text: string) => Promise.resolve(known[text] ? [town(known[text])] : []);
  expect(await placeNamedIn('taller paco en illescas', search)).toEqual(town('Illescas, Toledo'));
  expect(await placeNamedIn('taller paco', search)).toBeNull();
});
