import { expect, test } from 'vitest';
import { startApple } from '../../test/outside/apple';
import { fileWith } from '../../test/outside/credentials';
import { startFirebase } from '../../test/outside/firebase';
import { pushSettings } from './push';

test('with nothing set, only Web Push is on', () => {
  expect(pushSettings.parse({})).toEqual({ web: { allowedHosts: [] } });
});

test('credentials are read from their files', async () => {
  const [firebase, apple] = [await startFirebase(), await startApple(() => new Date())];
  expect(pushSettings.parse({ ...firebase.env, ...apple.env })).toMatchObject({
    fcm: firebase.config,
    apns: apple.config,
  });
});

test.each([
  ['FCM_SERVICE_ACCOUNT_FILE', () => `${fileWith('')}.missing`],
  ['FCM_SERVICE_ACCOUNT_FILE', () => fileWith('{"project_info":{}}')],
  ['APNS_KEY_FILE', () => fileWith('not a key')],
  ['APNS_TEAM_ID', () => undefined],
  ['WEB_PUSH_CONTACT', () => 'admin@taxis.example'],
])('a bad %s is named', async (name, value) => {
  const { env } = await startApple(() => new Date());
  expect(pushSettings.safeParse({ ...env, [name]: value() }).error.issues[0].path).toEqual([name]);
});
