import { invoicesApi } from '@taxi/domain/api/accounts';
import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { directoryApi } from '@taxi/domain/api/directory';
import { expect, test } from 'vitest';
import { listProvider, pdfPages, rideByPhone, setTariff, statementOf } from '../../../test/billing';
import { brief, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';
import { foundOrganisation, type World } from '../../../test/builders';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

async function nextStatementMail(to: string) {
  const mail = await server.mailbox.next(to);
  return mail.attachments.length > 0 ? mail : nextStatementMail(to);
}

test("a company enters the tariffs of its providers with no account, and of nobody else's", async () => {
  const { operator, dispatcher } = world;
  const { providerOrgId } = await listProvider(operator);
  await setTariff(operator, { providerOrgId, dayRateEur: 1 });
  const tariff = await setTariff(operator, { providerOrgId, dayRateEur: 2, startsOn: '2027-01-01' });
  expect((await rideByPhone(operator, providerOrgId)).tariff?.dayRateEur).toBe(2);
  expect(await operator.call(tariffsApi.inForce)).toMatchObject([
    { providerOrgId: dispatcher.orgId, hasAccount: true, prices: null },
    { providerOrgId, hasAccount: false, prices: { dayRateEur: 2 } },
  ]);

  const rival = await foundOrganisation(server, 'assistance');
  await expect(setTariff(rival, { providerOrgId })).rejects.toThrow('forbidden');
  await expect(setTariff(operator, { providerOrgId: dispatcher.orgId })).rejects.toThrow('forbidden');
  await operator.call(tariffsApi.remove, { params: tariff });
  expect((await rideByPhone(operator, providerOrgId)).tariff?.dayRateEur).toBe(1);
});

test('its month closes three days after it ends, is mailed once, and takes its invoice', async () => {
  const { operator } = world;
  const { providerOrgId, email } = await listProvider(operator);
  const job = await rideByPhone(operator, providerOrgId, { capEur: 50 });
  await operator.call(statementsApi.adjust, {
    params: { id: `${job.id}.c0` },
    body: { fareEur: -5, reason: 'Agreed' },
  });

  async function isClosedAt(at: string) {
    server.clock.set(at);
    await server.context.background.runChores();
    await server.passTime(10_000);
    return (await statementOf(operator, JANUARY, providerOrgId)).closed;
  }
  expect(await isClosedAt('2027-02-03T22:50:00Z')).toBe(false);
  expect(await isClosedAt('2027-02-03T23:10:00Z')).toBe(true);
  expect(brief(await statementOf(operator, JANUARY, providerOrgId))).toEqual(['ride 50', 'adjustment -5']);

  const mail = await nextStatementMail(email);
  expect(mail.text).toMatch(/Total: 45,00/);
  const [statement, routeSheet] = await pdfPages(mail.attachments[0]!.content);
  for (const page of [statement, routeSheet]) expect(page).toMatch(/pagado por el cliente:? 7,30/i);

  await isClosedAt('2027-02-05T10:00:00Z');
  await operator.call(directoryApi.update, { params: { id: providerOrgId }, body: { language: 'en' } });
  await operator.call(statementsApi.mailToProvider, {
    params: { id: providerOrgId },
    body: { month: JANUARY },
  });
  expect((await nextStatementMail(email)).subject).toMatch(/^Statement for January/);

  const body = { month: JANUARY, with: providerOrgId, number: '7', issuedOn: '2027-02-05' };
  expect(await operator.call(invoicesApi.save, { body })).toMatchObject({ providerOrgId, totalEur: 45 });
  const forAnother = { body: { ...body, with: world.dispatcher.orgId } };
  expect((await operator.refusal(invoicesApi.save, forAnother))?.status).toBe(403);
});
