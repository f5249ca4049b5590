import fc from 'fast-check';
import { expect, test } from 'vitest';
import { townOf } from './town';
import { withoutClient } from './without-client';

test.each([
  ['Calle de Alcalá 20, Madrid', 'Madrid'],
  ['Calle Mayor 5, 3º B, 28801 Alcalá de Henares, Madrid, España', 'Alcalá de Henares'],
  ['Av. del Cid 2, Móstoles (Madrid), España', 'Móstoles'],
  ["Carrer Major 1, L'Hospitalet de Llobregat", "L'Hospitalet de Llobregat"],
  ['Rúa Real 1, Ávila', 'Ávila'],
  ['A-6 km 47,5', '—'],
  ['Calle del Pez', '—'],
  ['Madrid, Calle del Pez', '—'],
  ['Calle del Pez 3, bajo izquierda', '—'],
  ['Calle del Pez 3, Hotel Sol', '—'],
])('the town of %s is %s', (address, town) => {
  expect(townOf(address)).toBe(town);
});

const client = { clientName: 'María del Mar Ibáñez-Ruiz', clientPhone: '+34 600 111 222' };

test('a reason keeps its sense and loses the client, in any case and without accents', () => {
  expect(
    withoutClient('Sra. IBANEZ (maria) del hotel no contesta al 600-111-222; martes, 20 min', client),
  ).toBe('Sra. — (—) del hotel no contesta al —; martes, 20 min');
});

test('no way of spacing the number survives', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', ') '), { minLength: 9, maxLength: 9 });
  fc.assert(
    fc.property(gaps, (gap) => {
      const typed = [...'600111222'].map((digit, index) => gap[index] + digit).join('');
      expect(withoutClient(`Call ${typed} later`, client)).not.toMatch(/\d/);
    }),
    { seed: 1 },
  );
});
