import { expect, test } from 'vitest';
import { z } from 'zod';
import { asTyped, typedNumber } from './typed-number';

test.each([
  [1234.5, 'es', 2, '1234,50'],
  [1234.5, 'en', 2, '1234.50'],
  [92.4, 'es', undefined, '92,4'],
  [null, 'es', 2, ''],
])('%s is filled in for %s as it would be typed, and read back', (value, language, decimals, text) => {
  expect(asTyped(value, language, decimals)).toBe(text);
  expect(typedNumber(z.number().nullable(), null).parse(text)).toBe(value);
});

test('an empty field is missing, unless it stands for something', () => {
  expect(typedNumber(z.number()).safeParse(' ').success).toBe(false);
  expect(typedNumber(z.number(), 0).parse(' ')).toBe(0);
});
