import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { demoEnvironment, readConfig } from './config';

test('the defaults keep the server to this computer, and empty variables count as unset', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    dataDir: resolve('data'),
    databaseUrl: undefined,
    trustProxy: 0,
    rateLimit: 1200,
    metricsToken: undefined,
  });
});

test.each([
  [{ HOST: '::1', PORT: '80' }, { publicUrl: 'http://[::1]:80' }],
  [{ HOST: '0.0.0.0' }, { publicUrl: 'http://localhost:3000' }],
  [{ PUBLIC_URL: 'https://taxi.example/' }, { publicUrl: 'https://taxi.example' }],
  [{ TRUST_PROXY: 'true' }, { trustProxy: 1 }],
  [{ TRUST_PROXY: 'OFF' }, { trustProxy: 0 }],
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ MAP_STYLE_URL: 'none' }, { mapStyleUrl: null }],
])('reads %o', (environment, expected) => {
  expect(readConfig(environment)).toMatchObject(expected);
});

test.each([
  ['HOST', 'no such host'],
  ['PORT', '70000'],
  ['PORT', '3e3'],
  ['PUBLIC_URL', 'taxi.example'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/database'],
  ['DATABASE_URL', 'postgres://user:hunter2@host:port/database'],
  ['SMTP_URL', 'user:hunter2@host'],
  ['MAIL_FROM', 'nobody'],
  ['TRUST_PROXY', 'perhaps'],
  ['RATE_LIMIT', '-1'],
  ['MAP_STYLE_URL', 'dark'],
  ['METRICS_TOKEN', 'hunter2'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s gets one sentence that names the variable and repeats no secret', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(
    new RegExp(`^${name} must be (?!.*hunter2)[^\\n]+\\.$`),
  );
});

test('the demo cannot be exposed, or pointed at real data or mail', () => {
  const real = {
    HOST: '0.0.0.0',
    DATA_DIR: '/srv/taxi/',
    DATABASE_URL: 'postgres://db/taxi',
    SMTP_URL: 'smtp://mail.example',
  };
  expect(readConfig(demoEnvironment(real))).toMatchObject({
    host: '127.0.0.1',
    dataDir: resolve('/srv/taxi-demo'),
    databaseUrl: undefined,
    smtpUrl: undefined,
  });
});
