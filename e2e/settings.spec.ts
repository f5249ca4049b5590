import { readFile } from 'node:fs/promises';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { expect, PHONE, test } from './support';
import { signIn } from './support/sign-in';

test('language and theme change at once and outlast a reload', async ({ open, team }) => {
  const page = await open(team.operator, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page).toHaveTitle('Ajustes · Taxi Dispatch');
  await expect.poll(() => team.operator.api(authApi.me)).toMatchObject({ language: 'es' });

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Oscuro' })).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(23, 23, 22)');
});

test('signing out the other devices ends their sessions', async ({ open, team, mailbox }) => {
  const page = await open(null, '/settings');
  await signIn(page, mailbox, team.operator.email);
  await page.getByRole('button', { name: 'Sign out the others' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out the others' }).click();
  await expect(page.getByRole('button', { name: 'Sign out the others' })).toHaveCount(0);
  await expect.poll(() => team.operator.refusal(authApi.me)).toMatchObject({ status: 401 });
});

test('an admin erases a client, and the export no longer names them', async ({ open, team }) => {
  const job = await team.job('completed');
  const page = await open(team.operator, '/settings');
  await page.getByRole('button', { name: 'Erase a client' }).click();
  await page.getByLabel('Client’s phone').fill(job.clientPhone);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: `Erase ${job.clientName}?` })).toBeVisible();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByText('Erased from 1 job')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export' }).click(),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(exported).jobs).toMatchObject([{ caseRef: job.caseRef }]);
  expect(exported).not.toContain(job.clientName);
});

test('signing out warns of a tap that has not been sent', async ({ open, team }) => {
  const { id } = await team.job('assigned');
  const page = await open(team.driver, '/my-jobs', PHONE);
  await page.route('**/advance', (route) => route.abort());
  await page.getByRole('button', { name: 'Go to pickup' }).click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: '1 action has not been sent' })).toBeVisible();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await team.dispatcher.api(jobsApi.get, { params: { id } })).toMatchObject({ status: 'assigned' });
});

test('a person deletes their account', async ({ open, team }) => {
  const page = await open(team.driver, '/settings', PHONE);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(team.driver.api(authApi.me)).rejects.toThrow('401');
});
