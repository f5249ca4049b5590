import { invitesApi } from '@taxi/domain/api/orgs';
import { afterAll, expect, test } from 'vitest';
import { foundOrganisation, signIn } from '../../../test/builders';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
afterAll(() => server.close());

const inviting = (emails) => ({ body: { emails, role: 'operator' } });
const many = (count, address) => Array.from({ length: count }, (_, index) => address(index)).join('\n');

test('a pasted list invites each newcomer once, and says what it left out and what was not mailed', async () => {
  const admin = await foundOrganisation(server, 'assistance');
  const pasted = `Nombre\tCorreo\r\nAna\tAna@example.com\r\n"Gil, Eva" <eva@example.com>; ana@example.com, luis@ pepe@example ${admin.email} x@refused.example`;
  const outcome = await admin.call(invitesApi.createMany, inviting(pasted));
  expect(outcome).toMatchObject({
    invited: [
      { email: 'ana@example.com' },
      { email: 'eva@example.com' },
      { delivery: expect.not.stringMatching('sent') },
    ],
    alreadyMembers: [admin.email],
    mistyped: ['luis@', 'pepe@example'],
  });

  const code = await server.mailbox.nextCode('eva@example.com');
  const eva = await signIn(server, 'eva@example.com');
  expect(await eva.call(invitesApi.accept, { body: { code } })).toMatchObject({ orgId: admin.orgId });
});

test('a list counts against the same limits as single invites, and one past them invites nobody', async () => {
  const admin = await foundOrganisation(server, 'assistance');
  const refusal = (emails) => admin.refusal(invitesApi.createMany, inviting(emails));
  expect(await refusal('Ana y Eva')).toMatchObject({ errors: [{ code: 'bad_email' }] });
  expect(await refusal(many(201, (n) => `p${n}@example.com`))).toMatchObject({ errors: [{ limit: 200 }] });
  expect(await refusal(many(21, (n) => `ana+${n}@example.com`))).toMatchObject({ status: 429 });
  expect((await admin.call(invitesApi.list)).items).toEqual([]);
});
