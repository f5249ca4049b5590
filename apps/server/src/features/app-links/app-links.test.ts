import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { readConfig } from '../../config';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function filesWith(env) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const files = ['apple-app-site-association', 'assetlinks.json'];
  return Promise.all(files.map((name) => fetch(`${server.url}/.well-known/${name}`)));
}

test('the files for app links are made from the settings, however a fingerprint is written', async () => {
  const [apple, android] = await filesWith({
    IOS_APP_ID: 'A1B2C3D4E5.com.example.taxi',
    ANDROID_APP_ID: 'com.example.taxi',
    ANDROID_CERT_SHA256: `${FINGERPRINT}, ${'ab'.repeat(32)}`,
  });
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await apple.json()).toEqual({
    applinks: { details: [{ appIDs: ['A1B2C3D4E5.com.example.taxi'], components: [{ '/': '/app/*' }] }] },
  });
  expect(await android.json()).toMatchObject([
    { target: { package_name: 'com.example.taxi', sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT] } },
  ]);
});

test('with no settings, no app can claim the links', async () => {
  expect((await filesWith({})).map(({ status }) => status)).toEqual([404, 404]);
});

test.each([
  [{ IOS_APP_ID: 'com.example.taxi' }, 'IOS_APP_ID must be the team id and the bundle id'],
  [{ ANDROID_APP_ID: 'com.example.taxi' }, 'ANDROID_CERT_SHA256 is needed with ANDROID_APP_ID'],
  [
    { ANDROID_APP_ID: 'com.example.taxi', ANDROID_CERT_SHA256: 'AB:CD' },
    'ANDROID_CERT_SHA256 must be SHA-256',
  ],
  [{ REVIEW_CODE: '1234' }, 'REVIEW_CODE must be 8 letters and digits'],
])('%j stops the server, and says why', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
