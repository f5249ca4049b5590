import { expect, test } from 'vitest';
import { deviceName } from './device-name';

test.each([
  [
    'Edge · Windows',
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/140.0 Safari/537.36 Edg/140.0',
  ],
  [
    'Chrome · Android',
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36',
  ],
  [
    'Safari · iPhone',
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Mobile/15E148 Safari/604.1',
  ],
  ['Android', 'okhttp/4.12.0'],
  ['iOS', 'TaxiDispatch/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['', 'curl/8.0'],
])('a session is listed as "%s"', (name, userAgent) => {
  expect(deviceName(userAgent)).toBe(name);
});
