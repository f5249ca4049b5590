import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { expect, test } from 'vitest';
import { createAllowance } from './allowance';

test("a huge statement must wait for its own firm's, or for two other firms', and a small one never does", () => {
  const take = createAllowance();
  const giveBack = take('sur', MAX_STATEMENT_LINES);
  expect(() => take('sur', 5000)).toThrow('Too many requests');
  take('norte', MAX_STATEMENT_LINES);
  expect(() => take('este', 5000)).toThrow('Too many requests');
  expect(() => take('sur', 300)()).not.toThrow();
  giveBack();
  expect(() => take('este', 5000)).not.toThrow();
});
