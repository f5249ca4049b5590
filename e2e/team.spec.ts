import { invitesApi, linksApi, membersApi } from '@taxi/domain/api/orgs';
import { addVehicle } from '../apps/server/test/builders';
import { expect, newEmail, PHONE, test } from './support';

test('an admin edits a driver, and deactivating them ends their access at once', async ({ open, team }) => {
  const [office, phone] = await Promise.all([open(team.dispatcher, '/team'), open(team.driver, '/', PHONE)]);
  await expect(phone.getByRole('heading', { name: 'My jobs' })).toBeVisible();
  const row = office.getByRole('button', { name: 'Marta Ruiz' });
  await expect(row).toContainText('1234-ABC');

  await row.click();
  await office.getByLabel('Phone').fill('611 22 33 44');
  await office.getByRole('radio', { name: 'None' }).click();
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(row).toContainText('611 22 33 44');
  await expect(row).not.toContainText('1234-ABC');

  await row.click();
  await office.getByRole('switch', { name: 'Active' }).press('Space');
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(row).toContainText('Deactivated');
  await expect(phone).toHaveURL(/\/(onboarding|sign-in)/);
});

test('the last admin is told why they cannot step down', async ({ open, team }) => {
  const page = await open(team.dispatcher, '/team');
  await page.getByRole('button', { name: 'Diego Sanz' }).click();
  await page.getByRole('switch', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('A company needs at least one admin')).toBeVisible();
  const { items } = await team.dispatcher.api(membersApi.list);
  expect(items.filter(({ isAdmin }) => isAdmin)).toHaveLength(1);
});

test('a repeated plate is refused beside its field, and typed text is not dropped unasked', async ({
  open,
  team,
}) => {
  const page = await open(team.dispatcher, '/team?tab=vehicles', PHONE);
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByLabel('Plate').fill('1234 abc');
  await page.getByLabel('Model').fill('Seat León');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Plate')).toHaveAccessibleDescription(
    'You already have a vehicle with that plate.',
  );

  await page.mouse.click(180, 5);
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Add vehicle');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Model')).toHaveValue('Seat León');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an invite can be revoked, the link code renewed and a link ended', async ({ open, team }) => {
  const { dispatcher } = team;
  const email = newEmail();
  await dispatcher.api(invitesApi.create, { body: { email, role: 'dispatcher' } });
  const { code } = await dispatcher.api(linksApi.code);
  const page = await open(dispatcher, '/team');
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText(email)).toBeHidden();

  await expect(page.getByTestId('code')).toHaveText(code);
  await page.getByRole('button', { name: 'Renew code' }).click();
  await dialog.getByRole('button', { name: 'Renew code' }).click();
  await expect(page.getByTestId('code')).not.toHaveText(code);

  await page.getByRole('button', { name: 'Unlink' }).click();
  await dialog.getByRole('button', { name: 'Unlink' }).click();
  await expect(page.getByText('Unlinked')).toBeVisible();
});

test('a large fleet is shown a page at a time, and can be searched', async ({ open, team }) => {
  await Promise.all(Array.from({ length: 24 }, () => addVehicle(team.dispatcher)));
  const page = await open(team.dispatcher, '/team?tab=vehicles', PHONE);
  const rows = page.getByRole('button', { name: 'Toyota Corolla' });
  await expect(rows).toHaveCount(20);
  await page.getByRole('button', { name: 'Show more (5)' }).click();
  await expect(rows).toHaveCount(25);
  await page.getByLabel('Search by plate or model').fill('1234 abc');
  await expect(rows).toHaveText([/1234-ABC/]);
});
