import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { jobsApi } from '@taxi/domain/api/jobs';
import { createClient } from '../apps/server/test/client';
import { expect, expectAccessible, PHONE, test } from './support';

test('an admin makes an API key, sees it once, and revokes it', async ({ team, open, server }) => {
  const page = await open(team.operator, '/integrations');
  await page.getByRole('button', { name: 'New key' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Claims system');
  await page.keyboard.press('Enter');
  const key = await page.getByRole('textbox', { name: 'Your API key' }).inputValue();
  const claims = createClient(server.url, key);
  expect(await claims.refusal(jobsApi.list)).toBeNull();

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Revoke Claims system' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('No keys yet')).toBeVisible();
  expect(await claims.refusal(jobsApi.list)).toMatchObject({ status: 401 });
});

test('a list that was still loading during a save shows what was saved', async ({ team, open }) => {
  let deliverStaleList: (() => Promise<void>) | undefined;
  const page = await open(team.operator, '/integrations', {
    prepare: (page) =>
      page.route(
        '**/api-keys?*',
        async (route) => {
          const response = await route.fetch();
          deliverStaleList = () => route.fulfill({ response });
        },
        { times: 1 },
      ),
  });
  await expect.poll(() => deliverStaleList).toBeDefined();
  await page.getByRole('button', { name: 'New key' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Claims system');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Done' }).click();
  await deliverStaleList!();
  await expect(page.getByRole('button', { name: 'Revoke Claims system' })).toBeVisible();
});

test('an admin adds a webhook, finds a failure in its log, and resends it', async ({ team, open }) => {
  let status = 500;
  const receiver = createServer((_request, response) =>
    response.writeHead(status, { 'retry-after': '3600' }).end(),
  );
  await once(receiver.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = receiver.address() as AddressInfo;

  const page = await open(team.dispatcher, '/integrations', PHONE);
  await page.getByRole('button', { name: 'New webhook' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill(`https://localhost:${port}/hook`);
  await page.getByRole('button', { name: 'Add webhook' }).click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveAttribute('aria-invalid', 'true');
  await page.getByRole('textbox', { name: 'Address' }).fill(`http://127.0.0.1:${port}/hook`);
  await page.getByRole('button', { name: 'Add webhook' }).click();
  await expect(page.getByRole('textbox', { name: 'Signing secret' })).toHaveValue(/^whsec_/);
  await page.getByRole('button', { name: 'Done' }).click();

  await team.job('received');
  await page.getByRole('link', { name: '/hook' }).click();
  await expect(page.getByText(/EXP-1001\sAnswered 500 · next at/)).toBeVisible();
  await expectAccessible(page, "a webhook's log");
  status = 204;
  await page.getByRole('button', { name: 'Resend job.received of EXP-1001' }).click();
  await expect(page.getByText(/EXP-1001\s2 attempts$/)).toBeVisible();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No webhooks yet')).toBeVisible();
  receiver.close();
});
