import { jobLinksApi } from '@taxi/domain/api/job-links';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { SECOND } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { advance, foundOrganisation } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { listProvider, orderFrom, takeAs } from '../../../test/job-links';
import { startLoopback } from '../../../test/outside/loopback';
import { createTwilio, twilioSettings } from '../../../test/outside/twilio';
import { startTestServer } from '../../../test/server';

const twilio = createTwilio();
const gateway = await startLoopback(twilio.answer);
const server = await startTestServer({ env: { ...twilioSettings(gateway.url), FOUNDERS: '@example.com' } });
afterAll(async () => {
  await server.close();
  await gateway.close();
});

async function newTexts() {
  await server.passTime(SECOND);
  return twilio.taken.splice(0).flatMap(({ to, words }) => (to === '+34611222333' ? words : []));
}

test('a provider is texted its link, then what matters of the changes, and a cancellation', async () => {
  const operator = await foundOrganisation(server, 'assistance', { name: 'Ruta' });
  let job = await orderFrom(operator, await listProvider(operator, { phone: '611 222 333' }), {
    fixedPriceEur: 80,
  });
  const params = { id: job.id };
  const [offer] = await newTexts();
  expect(offer).toMatch(/^Ruta pide un taxi: Madrid > .*80,00 €/);
  job = await takeAs(createClient(server.url, offer.slice(-32)), job);

  job = await operator.call(jobsApi.edit, { params, body: { caseRef: 'EXP-2', version: job.version } });
  expect(await newTexts()).toEqual([]);

  job = await operator.call(jobsApi.namePrice, { params, body: { fixedPriceEur: 70, version: job.version } });
  expect(await newTexts()).toEqual([expect.stringMatching(/ha cambiado.*70,00 €/)]);

  await advance(operator, job, 'cancelled', { reason: 'Repaired' });
  expect(await newTexts()).toEqual([expect.stringContaining('No vayas')]);
});

const alertsOf = async (operator) => (await operator.call(alertsApi.list)).items.map(({ kind }) => kind);

test('a provider with a landline and an e-mail is only mailed, and nobody is alarmed', async () => {
  const operator = await foundOrganisation(server, 'assistance');
  await orderFrom(
    operator,
    await listProvider(operator, { phone: '956 111 222', email: 'fijo@example.com' }),
  );
  await server.passTime(SECOND);
  await server.mailbox.next('fijo@example.com');
  await server.passTime(40 * SECOND);
  expect(await alertsOf(operator)).toEqual([]);
});

test('WhatsApp goes to the mobile among its numbers', async () => {
  const operator = await foundOrganisation(server, 'assistance');
  const job = await orderFrom(operator, await listProvider(operator, { phone: '956 111 222, 655 111 222' }));
  expect((await operator.call(jobLinksApi.create, { params: job })).phone).toBe('+34655111222');
});

test('operators are alerted when a cancellation has no way to reach the provider', async () => {
  const operator = await foundOrganisation(server, 'assistance');
  const job = await takeAs(operator, await orderFrom(operator, await listProvider(operator)));
  await advance(operator, job, 'cancelled', { reason: 'Repaired' });
  await server.passTime(SECOND);
  expect(await alertsOf(operator)).toEqual(['text_failed']);
});
