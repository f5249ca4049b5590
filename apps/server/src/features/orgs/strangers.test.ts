import { invitesApi, linksApi, orgsApi } from '@taxi/domain/api/orgs';
import { partnerInvitesApi } from '@taxi/domain/api/partner-invites';
import { privacyApi } from '@taxi/domain/api/privacy';
import { DAY } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { signIn, unique } from '../../../test/builders';
import { startTestServer } from '../../../test/server';
import { readConfig } from '../../config';
import { nameForMail } from '../../core/mail/messages';

const server = await startTestServer({
  env: { PUBLIC_URL: 'https://taxi.example', FOUNDERS: 'Ana@Example.com, @firm.example' },
});
afterAll(() => server.close());

const founding = (details = {}) => ({
  body: { type: 'assistance', name: 'Asistencia Sur', taxId: 'B12345674', ...details },
});
const statusOfFounding = async (person) => (await person.send(orgsApi.create, founding())).status;
const inviting = (email = `${unique()}@example.com`) => ({ body: { email, role: 'operator' } });

async function firm(email = `${unique()}@firm.example`, details = {}) {
  const admin = await signIn(server, email);
  return { ...admin, orgId: (await admin.call(orgsApi.create, founding(details))).id };
}

test.each([
  [{}, ['*']],
  [{ HOST: '::1' }, ['*']],
  [{ HOST: '0.0.0.0' }, []],
  [{ HOST: '192.168.1.20' }, []],
  [{ PUBLIC_URL: 'https://taxi.example' }, []],
  [{ HOST: '0.0.0.0', FOUNDERS: '*' }, ['*']],
  [{ FOUNDERS: 'a@b.example' }, ['a@b.example']],
])('with %o the founders are %o', (environment, founders) => {
  expect(readConfig(environment).founders).toEqual(founders);
});

test('a founder that is neither an address nor a domain stops the start', () => {
  expect(() => readConfig({ FOUNDERS: 'firm.example' })).toThrow(/^FOUNDERS must be/);
});

test.each([
  ['ana@example.com', 201],
  ['luis@firm.example', 201],
  ['luis@example.com', 403],
  ['luis@notfirm.example', 403],
  ['luis@firm.example.org', 403],
])('%s founding a company gets %d', async (email, status) => {
  const person = await signIn(server, email);
  expect((await person.call(partnerInvitesApi.founding)).mayFound).toBe(status === 201);
  expect(await statusOfFounding(person)).toBe(status);
});

test('an invited partner founds one company, linked only to the inviter that they chose', async () => {
  const [chosen, other, bystander] = [await firm(), await firm(), await firm()];
  const partner = await signIn(server);
  for (const admin of [chosen, other]) {
    await admin.call(partnerInvitesApi.create, { body: { email: partner.email } });
    expect((await server.mailbox.next(partner.email)).text).toContain('https://taxi.example/app/');
  }
  await partner.call(orgsApi.create, founding({ type: 'provider', linkTo: [chosen.orgId, bystander.orgId] }));
  expect((await partner.call(linksApi.list)).items).toMatchObject([{ assistanceOrgId: chosen.orgId }]);

  await partner.call(privacyApi.deleteAccount);
  expect(await statusOfFounding(await signIn(server, partner.email))).toBe(403);
});

test.each([
  ['revoked', (admin, invite) => admin.call(partnerInvitesApi.revoke, { params: invite })],
  ['a week old', () => server.clock.advance(7 * DAY)],
  ['from a company that has closed', (admin) => admin.call(privacyApi.deleteAccount)],
])('a partner invite that is %s admits nobody', async (_name, spoil) => {
  const [admin, partner] = [await firm(), await signIn(server)];
  await spoil(admin, await admin.call(partnerInvitesApi.create, { body: { email: partner.email } }));
  expect(await statusOfFounding(partner)).toBe(403);
});

test("a sender's 200 invites an hour outlive their account, and are no other firm's", async () => {
  const name = unique();
  const spammer = await firm(`${name}@firm.example`);
  const victim = inviting();
  for (let round = 0; round < 10; round++) {
    const invites = Array.from({ length: 20 }, () => (round === 0 ? victim : inviting()));
    await Promise.all(invites.map((invite) => spammer.call(invitesApi.create, invite)));
  }
  await spammer.call(privacyApi.deleteAccount);

  const again = await firm(`${name}+2@firm.example`);
  expect(await again.refusal(invitesApi.create, inviting())).toMatchObject({ status: 429 });
  expect(await again.refusal(partnerInvitesApi.create, inviting())).toMatchObject({ status: 429 });
  expect(await (await firm()).call(invitesApi.create, victim)).toMatchObject({ delivery: 'sent' });
});

test("a link in a company's name does not reach the mail", async () => {
  const admin = await firm(undefined, { name: 'Pay at https://evil.example/now' });
  const { email } = await admin.call(invitesApi.create, inviting());
  expect(JSON.stringify(await server.mailbox.next(email))).not.toContain('evil.example');
});

test.each([
  ['Taxis Núñez, S.L.', 'Taxis Núñez, S.L.'],
  ['www．evil。example\nClick', 'www evil example Click'],
  ['evil.\u200bexample', 'evil example'],
  ['203.0.113.7/pay', '203 0 113 7 pay'],
])('%j is mailed as %j', (name, mailed) => expect(nameForMail(name)).toBe(mailed));
