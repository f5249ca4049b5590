import { escalationApi } from '@taxi/domain/api/escalation';
import { expect, test } from './support';

test('an ignored request reaches a second provider in two taps', async ({ team, world, open }) => {
  const second = await world.found('provider', 'Radio Taxi Sur', 'Sara Gil');
  await world.link(team.operator, second);
  const job = await team.job('received');
  const firstInbox = await open(team.dispatcher, '/inbox/incoming');
  const secondInbox = await open(second, '/inbox/incoming');
  await expect(firstInbox.getByTestId(`job-${job.id}`)).toBeVisible();

  const requests = await open(team.operator, '/requests');
  await expect(requests.getByTestId(`job-${job.id}`)).toBeVisible();
  await requests.getByRole('button', { name: 'Send to another provider' }).first().click();
  await requests.getByRole('dialog').getByRole('button', { name: 'Radio Taxi Sur' }).click();

  await expect(secondInbox.getByText(job.pickupAddress).first()).toBeVisible();
  await expect(firstInbox.getByTestId(`job-${job.id}`)).toHaveCount(0);
  await expect(secondInbox.locator('body')).not.toContainText('Taxis Norte');
});

test("an ignored request goes down the company's list by itself", async ({ team, world, open }) => {
  // The server's real timer runs here, at the shortest wait that a link can have.
  test.slow();
  const second = await world.found('provider', 'Radio Taxi Sur', 'Sara Gil');
  const third = await world.found('provider', 'Auto Taxi Este', 'Iván Rey');
  await Promise.all([world.link(team.operator, second), world.link(team.operator, third)]);

  const page = await open(team.operator, '/integrations');
  await page.getByRole('switch', { name: 'Pass requests on automatically' }).click();
  await page.getByRole('button', { name: 'Move Radio Taxi Sur up' }).click();
  await page.getByRole('button', { name: 'Change the waits of Taxis Norte' }).click();
  await page.getByLabel('Alert your operators after').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Alert your operators after')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Remind its dispatchers after').fill('1');
  await page.getByLabel('Alert your operators after').fill('1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => team.operator.api(escalationApi.get))
    .toMatchObject({
      autoForward: true,
      providers: [
        { providerName: 'Radio Taxi Sur' },
        { providerName: 'Auto Taxi Este' },
        { escalateAfterMin: 1 },
      ],
    });

  const job = await team.job('received');
  const secondInbox = await open(second, '/inbox/incoming');
  await expect(page.getByText('No answer from the provider').first()).toBeVisible({ timeout: 120_000 });
  await expect(secondInbox.getByText(job.pickupAddress).first()).toBeVisible();
  await expect(secondInbox.locator('body')).not.toContainText('Taxis Norte');
});
