import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { expect, test } from 'vitest';
import { createAllowance } from './allowance';

test('a third huge statement must wait for one of the first two, and a small one never does', () => {
  const take = createAllowance();
  const giveBack = take(MAX_STATEMENT_LINES);
  take(MAX_STATEMENT_LINES);
  expect(() => take(5000)).toThrow('Too many requests');
  expect(() => take(300)).not.toThrow();
  giveBack();
  expect(() => take(5000)).not.toThrow();
});
