import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startFirebase } from '../../../test/outside/firebase';
import { pemOf } from '../../../test/outside/pem';
import { pushSettings } from './config';

const folder = mkdtempSync(join(tmpdir(), 'push-settings-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name: string, content: string) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const appleKey = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' })).privateKey;
const apple = {
  APNS_KEY_FILE: fileWith('key.p8', appleKey),
  APNS_KEY_ID: 'KEY',
  APNS_TEAM_ID: 'TEAM',
  APNS_BUNDLE_ID: 'example.taxi',
};

test('with nothing set, only Web Push is on', () => {
  expect(pushSettings.parse({})).toEqual({ web: { allowedHosts: [] } });
});

test('credentials are read from their files', async () => {
  const { account } = (await startFirebase()).config;
  const FCM_SERVICE_ACCOUNT_FILE = fileWith('firebase.json', JSON.stringify(account));
  expect(pushSettings.parse({ ...apple, FCM_SERVICE_ACCOUNT_FILE })).toMatchObject({
    fcm: { account },
    apns: { key: appleKey, bundleId: 'example.taxi' },
  });
});

test.each([
  ['FCM_SERVICE_ACCOUNT_FILE', join(folder, 'missing.json')],
  ['FCM_SERVICE_ACCOUNT_FILE', fileWith('google-services.json', '{"project_info":{}}')],
  ['APNS_KEY_FILE', fileWith('notes.txt', 'not a key')],
  ['APNS_TEAM_ID', undefined],
  ['WEB_PUSH_CONTACT', 'admin@taxis.example'],
])('a bad %s is named', (name, value) => {
  expect(pushSettings.safeParse({ ...apple, [name]: value }).error.issues[0].path).toEqual([name]);
});
