import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { TariffTerms } from '../billing/tariff';
import { CompletionData } from '../jobs/inputs';
import { checkFields } from './field-errors';
import { asTyped, typedNumber } from './typed-number';

const RULES = {
  euros: CompletionData.shape.fareEur,
  km: CompletionData.shape.distanceKm,
  minutes: CompletionData.shape.waitingMin,
  rate: TariffTerms.shape.dayRateEur,
};
function read(unit: keyof typeof RULES, typed: string) {
  const { value, errors } = checkFields(typedNumber(RULES[unit]), typed);
  return errors ? errors[0]!.code : value;
}

test.each([
  ['euros', '1.420', 1420],
  ['euros', '1.250,50', 1250.5],
  ['euros', '1,250.50', 1250.5],
  ['euros', '1\u00a0250,50', 1250.5],
  ['euros', "3'20", 3.2],
  ['euros', '1.250’5', 1250.5],
  ['euros', ' 45,50 € ', 45.5],
  ['euros', '€45.5', 45.5],
  ['euros', '1,420', 'ambiguous_number'],
  ['euros', '45.500', 'ambiguous_number'],
  ['euros', '45.505', 'ambiguous_number'],
  ['euros', '45,505', 'too_many_decimals'],
  ['euros', '1.25.50', 'not_a_number'],
  ['euros', '12 50', 'not_a_number'],
  ['euros', '1e3', 'not_a_number'],
  ['euros', '-5', 'too_small'],
  ['euros', '100000', 'too_big'],
  ['km', '1.050', 'ambiguous_number'],
  ['km', '1.050,0', 1050],
  ['km', '34.200 km', 34.2],
  ['km', '0.850', 0.85],
  ['minutes', '1.000', 1000],
  ['rate', '1.050', 1.05],
] as const)('%s typed as %j give %s', (unit, typed, expected) => expect(read(unit, typed)).toBe(expected));

test('every amount is read to the cent, as Spain and Britain print it', () => {
  const amounts = fc.integer({ min: 0, max: 9_999_999 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(amounts, fc.constantFrom('es-ES', 'en-GB'), fc.boolean(), (euros, locale, useGrouping) => {
      const printed = euros.toLocaleString(locale, { style: 'currency', currency: 'EUR', useGrouping });
      expect(read('euros', printed)).toBe(euros);
    }),
    { seed: 2027 },
  );
});

test.each([
  [1234.5, 'es', 2, '1234,50'],
  [1234.5, 'en', 2, '1234.50'],
  [92.4, 'es', undefined, '92,4'],
  [1.234, 'en', undefined, '1.2340'],
  [null, 'es', 2, ''],
])('%s is filled in for %s as it would be typed, and read back', (value, language, decimals, text) => {
  expect(asTyped(value, language, decimals)).toBe(text);
  expect(typedNumber(z.number().nullable(), null).parse(text)).toBe(value);
});

test('an empty field is missing, unless it stands for something', () => {
  expect(typedNumber(z.number()).safeParse(' ').success).toBe(false);
  expect(typedNumber(z.number(), 0).parse(' ')).toBe(0);
});
