import { jobsApi } from '@taxi/domain/api/jobs';
import { addMs, HOUR, MINUTE } from '@taxi/domain/common/time';
import type { Page } from '@playwright/test';
import { advance } from '../apps/server/test/builders';
import { DESK, expect, expectAccessible, PHONE, test, type Team } from './support';
import { openOnLine, storedText, untilInstalled, untilOpenJobsStored, untilStored } from './support/coverage';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const onServer = (team: Team, { id }: { id: string }) => team.dispatcher.api(jobsApi.get, { params: { id } });
const pageTime = (page: Page) => page.evaluate(() => new Date().toISOString());

test('9. Offline queue', async ({ team, open }) => {
  const job = await team.job('on_site');
  const page = await open(team.driver, '/my-jobs', PHONE);
  await expect(button(page, 'Passenger on board')).toBeVisible();
  await page.context().setOffline(true);

  const beforeTap = await pageTime(page);
  await button(page, 'Passenger on board').click();
  await expect(page.getByText('Offline – 1 action pending')).toBeVisible();
  const afterTap = await pageTime(page);
  await expect(button(page, 'Finish the ride')).toBeEnabled();
  expect((await onServer(team, job)).status).toBe('on_site');

  await page.context().setOffline(false);
  await expect(page.getByText(/actions? pending|Not sent yet/)).toHaveCount(0);
  const { status, boardedAt, events } = await onServer(team, job);
  expect(status).toBe('passenger_on_board');
  expect([beforeTap, boardedAt, afterTap, events.at(-1)?.receivedAt].sort()).toEqual([
    beforeTap,
    boardedAt,
    afterTap,
    events.at(-1)?.receivedAt,
  ]);
});

test('a whole ride with no server, across a restart, arrives by itself', async ({ team, open }) => {
  const job = await team.job('on_site');
  const { page, line } = await openOnLine(open, team.driver, '/my-jobs', {
    ...PHONE,
    serviceWorkers: 'allow',
  });
  await untilInstalled(page);
  await untilOpenJobsStored(page);
  line.set('cut');
  await button(page, 'Passenger on board').click();
  await expect(page.getByText('Offline – 1 action pending')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Offline – 1 action pending')).toBeVisible();
  await button(page, 'Finish the ride').click();
  await page.getByLabel('Distance').fill('92,4');
  await page.getByLabel('Fare').fill('128,40');
  await button(page, 'Complete job').click();
  await expect(page.getByText('Offline – 2 actions pending')).toBeVisible();

  line.set('open');
  await expect
    .poll(async () => (await onServer(team, job)).completion)
    .toMatchObject({ distanceKm: 92.4, fareEur: 128.4 });
  await expect(page.getByText(/actions? pending/)).toHaveCount(0);
});

test('screens that were never visited open offline, and Accept says why it cannot', async ({
  team,
  open,
}) => {
  const job = await team.job('received');
  const { page, line } = await openOnLine(open, team.dispatcher, '/settings', {
    ...DESK,
    serviceWorkers: 'allow',
  });
  await untilInstalled(page);
  await untilOpenJobsStored(page);
  line.set('cut');

  await page.goto('/app/inbox/incoming');
  await expect(page.getByText(job.pickupAddress).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Accept/ }).first()).toBeDisabled();
  await expect(page.getByText('Accepting, assigning and editing need a connection').first()).toBeVisible();

  await page.goto(`/app/jobs/${job.id}`);
  await expect(page.getByText(job.clientName).first()).toBeVisible();

  for (const path of [
    'requests/new',
    'search',
    'map',
    'team',
    'tariffs',
    'statements',
    'overview',
    'integrations',
    'not-sent',
  ]) {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('heading', { level: 1 }), path).toBeVisible();
    await expect(page.getByText('Offline – no actions pending'), path).toBeVisible();
    await expect(page.getByRole('progressbar'), path).toHaveCount(0);
    await expect(page).toHaveURL(new RegExp(path));
  }
});

test('the web app can be installed', async ({ team, open }) => {
  const page = await open(team.driver, '/my-jobs', { serviceWorkers: 'allow' });
  await untilInstalled(page);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Test windows are private ones, which no browser installs from.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Taxi Dispatch' },
  });
});

test('two tabs send each action once, and lose none', async ({ team, open }) => {
  const job = await team.job('assigned');
  const first = await open(team.driver, '/my-jobs', PHONE);
  await expect(button(first, 'Go to pickup')).toBeVisible();
  const window = first.context();
  const second = await window.newPage();
  await second.goto('/app/my-jobs');
  await expect(button(second, 'Go to pickup')).toBeVisible();
  const answered: number[] = [];
  window.on(
    'response',
    (response) => void (response.url().endsWith('/advance') && answered.push(response.status())),
  );

  await window.setOffline(true);
  await button(first, 'Go to pickup').click();
  await button(second, 'Arrived at pickup').click();
  for (const tab of [first, second]) await expect(tab.getByText('Offline – 2 actions pending')).toBeVisible();

  await window.setOffline(false);
  for (const tab of [first, second]) {
    await expect(tab.getByText(/actions? pending|Not sent yet/)).toHaveCount(0);
    await expect(button(tab, 'Passenger on board')).toBeVisible();
  }
  await expect.poll(() => answered).toEqual([200, 200]);
  expect((await onServer(team, job)).status).toBe('on_site');
});

test('a completion for a job that was cancelled meanwhile is kept under Not sent', async ({ team, open }) => {
  const job = await team.job('passenger_on_board');
  const { page, line } = await openOnLine(open, team.driver, `/jobs/${job.id}/completion`);
  await page.getByLabel('Distance').fill('92,4');
  await page.getByLabel('Fare').fill('128,40');
  line.set('cut');
  await advance(team.dispatcher, job, 'cancelled', { reason: 'Entered twice' });
  await button(page, 'Complete job').click();
  await expect(page.getByText('Offline – 1 action pending')).toBeVisible();

  line.set('open');
  await page.getByRole('link', { name: '1 action not sent' }).click();
  const kept = page.getByRole('listitem').filter({ hasText: '€128.40' });
  await expect(kept).toContainText('The job was cancelled before this arrived.');
  await expect(kept).toContainText('Your dispatcher has it as a late report.');
  await expectAccessible(page, 'Not sent');
  expect((await onServer(team, job)).events.at(-1)).toMatchObject({
    type: 'late_report',
    details: { report: { completion: { fareEur: 128.4 } } },
  });

  await button(page, 'Dismiss').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
});

test('a completion that the server refuses reopens with its data', async ({ team, open }) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  // As if the phone's clock had jumped since it last heard the server's.
  await page.route(
    '**/completion',
    (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), dropoffAt: addMs(job.statusAt, HOUR) },
      }),
    { times: 1 },
  );
  await page.getByLabel('Distance').fill('92,4');
  await page.getByLabel('Fare').fill('128,40');
  await button(page, 'Complete job').click();

  await expect(page.getByText('The completion was not accepted.')).toBeVisible();
  await expect(page.getByLabel('Drop-off time', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('Fare')).toHaveValue('128.40');
  await button(page, 'Complete job').click();
  await expect.poll(async () => (await onServer(team, job)).completion?.fareEur).toBe(128.4);
  await expect(page.getByText('1 action not sent')).toBeHidden();
});

test('signing out warns of what is pending, and leaves no passenger on the device', async ({
  team,
  open,
}) => {
  const job = await team.job('assigned');
  const { page, line } = await openOnLine(open, team.driver, '/my-jobs');
  await untilStored(page, job.clientPhone);
  line.set('cut');
  await button(page, 'Go to pickup').click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('E-mail')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(job.clientPhone);
  expect(await storedText(page)).toContain('"toStatus":"en_route"');
});

test('one route that keeps failing does not set the app reloading everything', async ({ team, open }) => {
  await team.job('assigned');
  const page = await open(team.driver, '/my-jobs', { ...PHONE, prepare: (window) => window.clock.install() });
  await expect(button(page, 'Go to pickup')).toBeVisible();
  let tries = 0;
  await page.route(
    '**/advance',
    (route) => ((tries += 1), route.fulfill({ status: 403, body: 'Blocked by a proxy' })),
  );
  await page.clock.pauseAt(Date.now() + MINUTE);

  await button(page, 'Go to pickup').click();
  await expect(page.getByText('The server is busy – 1 action pending')).toBeVisible();
  expect(tries).toBe(1);
});

test("the stored page takes up the server's new security policy without a new build", async ({
  team,
  open,
}) => {
  const page = await open(team.driver, '/my-jobs', { serviceWorkers: 'allow' });
  await untilInstalled(page);
  await page.context().route('**/app/index.html', async (route) => {
    const response = await route.fetch();
    const policy = `${response.headers()['content-security-policy']}; report-to maps`;
    await route.fulfill({
      body: await response.text(),
      contentType: 'text/html',
      headers: { 'content-security-policy': policy },
    });
  });

  const policyAfterReload = async () => (await page.reload())?.headers()['content-security-policy'];
  await expect.poll(policyAfterReload).toContain('report-to maps');
});
