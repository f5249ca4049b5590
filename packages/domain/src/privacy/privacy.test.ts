import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutClient } from './erase-client';
import { isSamePhone } from './phone';

test.each([
  ['+34 600 111 222', '600111222', true],
  ['0034-600.111.222', '(+34) 600 11 12 22', true],
  ['+44 7700 900123', '07700 900123', true],
  ['+34 600 111 222', '+33 600 111 222', false],
  ['+34 600 111 222', '+4 600 111 222', false],
  ['600 111 222', '111 222', false],
  ['600 111 222', '600 111 223', false],
  ['000', '', false],
])('%s and %s: the same phone is %s', (a, b, expected) => {
  expect([isSamePhone(a, b), isSamePhone(b, a)]).toEqual([expected, expected]);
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
