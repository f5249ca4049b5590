import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSamePhone, numberToDial, phoneNumbers } from './phone';

test.each([
  ['915551234 ext. 22', '+34915551234'],
  ['915551234 extensión 22', '+34915551234'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0034 677 11 22 33', '+34677112233'],
  ['34 600123456', '+34600123456'],
  ['600123456 / 611222333', '+34600123456'],
  ['600123456 611222333', '+34600123456'],
  ['600 123 456 o 611 222 333 (hija)', '+34600123456'],
  ['Tel: 600.12.34.56 hab 12', '+34600123456'],
  ['600 123 456 (24h)', '+34600123456'],
  ['07700 900123', '07700900123'],
])('%s is dialled as %s', (typed, dialled) => {
  expect(numberToDial(typed)).toBe(dialled);
  expect(phoneNumbers(typed)).not.toEqual([]);
});

test.each(['123', '+34 6', '+34 600 111', '60012345', '6001234567', '000', ''])(
  '"%s" has an impossible length',
  (typed) => expect(phoneNumbers(typed)).toEqual([]),
);

test.each([
  ['+34 600 111 222', '600111222', true],
  ['0034-600.111.222', '(+34) 600 11 12 22', true],
  ['+44 7700 900123', '07700 900123', true],
  ['915551234 ext. 22', '+34 915 551 234', true],
  ['600 123 456, 611 222 333', '611222333', true],
  ['+34 600 111 222', '+33 600 111 222', false],
  ['600 111 222', '+33 600 111 222', false],
  ['600 111 222', '111 222', false],
  ['600 111 222', '600 111 223', false],
  ['000', '', false],
])('%s and %s: the same phone is %s', (a, b, expected) => {
  expect([isSamePhone(a, b), isSamePhone(b, a)]).toEqual([expected, expected]);
});

test('any Spanish mobile is read the same however it is spaced and prefixed', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.'), { minLength: 9, maxLength: 9 });
  const prefixes = fc.constantFrom('', '+34', '0034', '(+34)');
  fc.assert(
    fc.property(fc.integer({ min: 600_000_000, max: 699_999_999 }), gaps, prefixes, (number, gap, prefix) => {
      const typed = prefix + [...String(number)].map((digit, index) => gap[index] + digit).join('');
      expect(numberToDial(typed)).toBe(`+34${number}`);
    }),
    { seed: 1 },
  );
});

test('nothing but digits and plus signs reaches the dialler', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (typed) =>
      /^[\d+]*$/.test(numberToDial(typed)),
    ),
    { seed: 1 },
  );
});
