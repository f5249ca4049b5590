import type { Page } from '@playwright/test';
import { customersApi } from '@taxi/domain/api/accounts';
import { HOUR, toInstant, wallClock } from '@taxi/domain/common/time';
import { finishedRide, ride, setTariff, SMALL_PDF } from '../apps/server/test/billing';
import { expect, PHONE, test } from './support';
import { moveToMidday } from './support/midday';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input'));

test("a customer's month goes from a finished ride to a paid invoice", async ({ team, open }) => {
  await moveToMidday(team);
  await setTariff(team.dispatcher, { nightRateEur: 1.6 });
  const body = finishedRide(team, toInstant(Date.now()), { customerName: 'Duero', fareEur: 20 });
  const earlier = await team.dispatcher.call(customersApi.finishedRide, { body });

  const page = await open(team.dispatcher, `/requests/new?copy=${earlier.id}`);
  await field(page, /^Ordered by/).fill('Asistencia Duero');
  await press(page, 'Save as a customer');
  await field(page, /^Tax ID/).fill('A58818501');
  await field(page, /^E-mail/).fill('duero@example.com');
  await press(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Asistencia Duero' })).toBeChecked();
  await page.getByRole('radio', { name: 'Already done' }).click();
  const hoursAgo = (hours: number) => wallClock(toInstant(Date.now() - hours * HOUR), 'Europe/Madrid');
  await field(page, 'Day: Passenger boarded').fill(hoursAgo(3).date);
  await field(page, 'Passenger boarded').fill(hoursAgo(3).time);
  await field(page, 'Drop-off time').fill(hoursAgo(1).time);
  await field(page, 'Distance').fill('60');
  await expect(field(page, 'Fare')).toHaveValue('98.55');
  await press(page, 'Save the finished ride');
  await expect(page.getByTestId('job-details')).toContainText('Completed');

  await page.getByRole('link', { name: 'Statements' }).click();
  await page.getByRole('radio', { name: /^Phone-in jobs/ }).click();
  await press(page, 'Give jobs to a customer');
  await page.getByRole('checkbox', { name: 'Asistencia Duero' }).click();
  await press(page, 'Give 1 job');
  await page.getByRole('radio', { name: /^Asistencia Duero.*€118\.55/ }).click();
  await press(page, 'Close the month');
  await press(page, 'Close the month');
  await press(page, 'Mail it');
  await press(page, 'Send');
  await expect(page.getByText('Sent to duero@example.com')).toBeVisible();

  await page.getByRole('tab', { name: 'Owed' }).click();
  await press(page, /^Asistencia Duero.*€118\.55/);
  await press(page, 'Record the invoice');
  await field(page, 'Invoice number').fill('F-12');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Attach the PDF')]);
  await chooser.setFiles({
    name: 'f-12.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(SMALL_PDF, 'base64'),
  });
  await expect(page.getByText('f-12.pdf')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Invoice F-12/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Owed' }).click();
  await press(page, /^Invoice F-12/);
  await Promise.all([page.waitForEvent('download'), press(page, 'PDF')]);
  await press(page, 'Record a payment');
  await field(page, 'Amount').fill('100');
  // The answer is lost, and saving again must not record the payment twice.
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()));
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('€18.55');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled();
  await page.unroute('**/payments');
  await press(page, 'Save');
  await press(page, /^Invoice F-12.*€18\.55/);
  await press(page, 'Record a payment');
  await press(page, 'Save');
  await expect(page.getByText('No unpaid invoices')).toBeVisible();
});

test('a driver sees the share that the office sets', async ({ team, open }) => {
  await moveToMidday(team);
  await ride(team, { fareEur: 80 });
  const office = await open(team.dispatcher, '/statements?tab=drivers');
  await press(office, /^Marta Ruiz.*€80\.00/);
  await press(office, 'Set the share');
  await field(office, 'Share of the takings').fill('42,5');
  await press(office, 'Save');
  await expect(office.getByText('€34.00').first()).toBeVisible();

  const driver = await open(team.driver, '/my-jobs', PHONE);
  await driver.getByRole('link', { name: 'My month' }).click();
  await expect(driver.getByText('€34.00').first()).toBeVisible();
});
