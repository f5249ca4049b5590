import { expect, test } from 'vitest';
import { createLogger } from './logger';

function logged(err: unknown) {
  let line = '';
  createLogger('error', { write: (text) => (line = text) }).error({ err });
  return line;
}

test.each([
  Object.assign(new Error('violates check constraint'), {
    code: '23514',
    detail: 'Failing row contains (Lucía)',
  }),
  Object.assign(new Error('invalid input syntax for type uuid: "Lucía"'), { code: '22P02' }),
  new Error('could not send', { cause: new Error('550 <Lucía@example.com> is unknown') }),
  { request: { body: 'Lucía' } },
])('an error is logged without the data that hangs on it: %s', (error) => {
  expect(JSON.parse(logged(error))).toMatchObject({ level: 'error', err: { type: expect.any(String) } });
  expect(logged(error)).not.toContain('Lucía');
});
