import { directoryApi } from '@taxi/domain/api/directory';
import { jobsApi } from '@taxi/domain/api/jobs';
import { onCallApi } from '@taxi/domain/api/on-call';
import { membersApi } from '@taxi/domain/api/orgs';
import { addMs, HOUR, toInstant, wallClock } from '@taxi/domain/common/time';
import { requestDetails } from '../apps/server/test/builders';
import { createTwilio, twilioSettings } from '../apps/server/test/outside/twilio';
import { startLoopback } from '../apps/server/test/outside/loopback-server';
import { expect, PHONE, test as base } from './support';
import { startServer } from './support/server';

const twilio = createTwilio();
const test = base.extend({
  server: [
    async ({ mailbox }, use) => {
      const gateway = await startLoopback(twilio.answer);
      const server = await startServer('serve', {
        SMTP_URL: mailbox.url,
        RATE_LIMIT: '0',
        ...twilioSettings(gateway.url),
      });
      await use(server);
      await server.stop();
      gateway.close();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

test("a visitor is texted their link, and reads it in their language on the pickup's clock", async ({
  team,
  open,
}) => {
  const scheduledAt = addMs(toInstant(Date.now()), 30 * HOUR);
  await team.job('accepted', { clientPhone: '+49 1512 3456789', scheduledAt });
  await expect.poll(() => twilio.taken.length).toBe(1);
  const page = await open(null, `/../t/${twilio.taken[0]!.words.split('/t/')[1]}`, {
    ...PHONE,
    locale: 'de-DE',
    timezoneId: 'America/New_York',
  });
  await expect(page.getByRole('heading')).toHaveText('Ihr Taxi ist bestätigt');
  await expect(page.getByRole('time')).toHaveText(wallClock(scheduledAt, 'Europe/Madrid').time);
  await page.getByLabel('Sprache').selectOption('Français');
  await expect(page.getByText('heure locale')).toBeVisible();
});

test('an operator sees which texts failed, with a way to reach each person by hand', async ({
  team,
  open,
}) => {
  const { operator } = team;
  const abroad = await team.job('accepted', { clientPhone: '+234 802 123 4567' });
  const page = await open(operator, `/jobs/${abroad.id}`);
  await expect(page.getByText('this server does not reach that country')).toHaveCount(2);

  const { providerOrgId } = await operator.api(directoryApi.create, {
    body: { name: 'Taxi Paco', phone: '956 11 22 33' },
  });
  const toLandline = await operator.api(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
  await page.goto(`/app/jobs/${toLandline.id}`);
  await expect(page.getByText('No word from Taxi Paco')).toBeVisible();
  await expect(page.getByRole('button', { name: '956 11 22 33', exact: true })).toBeVisible();
});

test('a dispatcher goes on call', async ({ team: { dispatcher }, open }) => {
  await dispatcher.api(membersApi.update, { params: dispatcher, body: { phone: '611 22 33 44' } });
  const page = await open(dispatcher, '/settings', PHONE);
  await page.getByRole('switch', { name: 'Diego Sanz' }).click();
  await expect.poll(() => dispatcher.api(onCallApi.get)).toMatchObject({ memberIds: [dispatcher.id] });
});
