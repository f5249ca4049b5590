import { jobsApi } from '@taxi/domain/api/jobs';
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
