import { expect, test } from 'vitest';
import { redirectSystemPath } from '../src/app/+native-intent';

test.each([
  ['https://taxi.example.com/app/jobs/7?from=mail', '/jobs/7?from=mail'],
  ['https://taxi.example.com:8443/app', '/'],
  ['taxidispatch://jobs/7', 'taxidispatch://jobs/7'],
])('the link %s opens %s', (path, screen) => {
  expect(redirectSystemPath({ path })).toBe(screen);
});
