import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import { linksApi } from '@taxi/domain/api/orgs';
import { photosApi } from '@taxi/domain/api/photos';
import { privacyApi } from '@taxi/domain/api/privacy';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, jobIn, requestDetails } from '../../../../test/builders';
import { createClient } from '../../../../test/client';
import { startTestServer } from '../../../../test/server';
import { registerReview } from '.';
import { REVIEWER_EMAIL as email } from './sample';

async function serverWith(env = { REVIEW_CODE: 'k7m2-q9xp' }) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const { stranger } = server;
  const tryCode = async (code, address = email) =>
    (await stranger.send(authApi.signIn, { body: { email: address, code } })).ok;
  async function signIn() {
    await stranger.call(authApi.requestCode, { body: { email } });
    const { token } = await stranger.call(authApi.signIn, { body: { email, code: 'K7M2Q9XP' } });
    return createClient(server.url, token);
  }
  return { server, tryCode, signIn };
}

const incoming = async (who) => (await who.call(jobsApi.list, { query: { view: 'incoming' } })).items;

test('it is off unless set', async () => {
  const { tryCode } = await serverWith({});
  expect(await tryCode('K7M2Q9XP')).toBe(false);
});

test('the code opens no other account, and cannot be guessed at', async () => {
  const { server, tryCode } = await serverWith();
  await server.stranger.call(authApi.requestCode, { body: { email: 'someone@example.com' } });
  expect(await tryCode('K7M2Q9XP', 'someone@example.com')).toBe(false);
  for (let tries = 0; tries < 10; tries++) expect(await tryCode('AAAAAAAA')).toBe(false);
  expect(await tryCode('K7M2Q9XP')).toBe(false);
});

test('a reviewer works on sample jobs, and sees and reaches nobody else', async () => {
  const { server, signIn } = await serverWith();
  const real = await jobIn(await buildWorld(server), 'received');
  const reviewer = await signIn();

  const jobs = await incoming(reviewer);
  expect(jobs.map(({ customerName }) => customerName)).toEqual(Array(3).fill('Sample Assistance'));
  const { member } = await reviewer.call(authApi.me);
  const { id, version } = await advance(reviewer, jobs[0], 'accepted');
  const body = { version, driverId: member.id, vehicleId: member.defaultVehicleId };
  const assigned = await reviewer.call(jobsApi.assign, { params: { id }, body });
  expect((await advance(reviewer, assigned, 'en_route')).status).toBe('en_route');
  await reviewer.call(messagesApi.write, { params: { id }, body: { text: 'On my way', shared: true } });
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  await reviewer.call(photosApi.add, { params: { id }, query: {}, body: await picture.jpeg().toBuffer() });
  expect((await reviewer.call(photosApi.list, { params: { id } })).items).toHaveLength(1);

  const refused = await Promise.all([
    reviewer.send(jobsApi.get, { params: { id: real.id } }),
    reviewer.send(linksApi.code),
    reviewer.send(jobsApi.phoneIn, { body: { ...requestDetails(), customerName: 'Anyone' } }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 403, 403]);
  expect(await incoming(await signIn())).toHaveLength(3);
});

test('deleting the account leaves the next reviewer a way in, and unsetting the code ends their session', async () => {
  const { server, signIn } = await serverWith();
  await (await signIn()).call(privacyApi.deleteAccount);
  const next = await signIn();
  expect(await incoming(next)).toHaveLength(3);

  await registerReview({ ...server.context, config: { ...server.context.config, phoneApps: {} } });
  expect((await next.send(authApi.me)).status).toBe(401);
});
