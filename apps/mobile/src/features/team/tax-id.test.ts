import { expect, test } from 'vitest';
import { looksMistyped } from './tax-id';

test.each(['B12345674', 'b-12.345.674', 'ES B12345674', '12345678Z', 'X1234567L'])(
  '%s is a valid tax ID',
  (taxId) => {
    expect(looksMistyped(taxId)).toBe(false);
  },
);

test.each(['B12345675', '12345678A', 'X1234567A', '1234567890123'])('%s gets a warning', (taxId) => {
  expect(looksMistyped(taxId)).toBe(true);
});

test.each(['', 'B1234', 'ESB1234567'])('"%s" is still being typed', (taxId) => {
  expect(looksMistyped(taxId)).toBe(false);
});
