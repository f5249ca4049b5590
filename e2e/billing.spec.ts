import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import readWorkbook from 'read-excel-file/node';
import { pdfPages, ride, setTariff } from '../apps/server/test/billing';
import { buildWorld } from '../apps/server/test/builders';
import { expect, PHONE, test } from './support';
import { moveToMidday } from './support/midday';
import { clockAt } from './support/server';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const line = (page: Page, text: RegExp) => page.getByRole('button', { name: text });

test('a job goes from tariff to approved statement', async ({ team, open }) => {
  await moveToMidday(team);
  const provider = await open(team.dispatcher, '/tariffs');
  await press(provider, 'New tariff');
  await provider.getByRole('radio', { name: 'Ruta Asistencia' }).click();
  await provider.getByLabel('Starting charge', { exact: true }).fill('45,505');
  await provider.getByLabel('Day rate', { exact: true }).fill('1,60');
  await press(provider, 'Save');
  await expect(provider.getByRole('alert').filter({ hasText: '2 decimals' })).toBeVisible();
  await provider.getByLabel('Starting charge', { exact: true }).fill('2,55');
  await provider.getByLabel(/^Holidays/).fill('29/2/2028, 31/02/2027');
  await press(provider, 'Save');
  await expect(provider.getByText('Not a day of the calendar: 31/02/2027')).toBeVisible();
  await provider.getByLabel(/^Holidays/).fill('29/2/2028');
  await expect(provider.getByText('€98.55')).toBeVisible();
  await press(provider, 'Save');
  await expect(provider.getByText('In force')).toBeVisible();

  const company = await open(team.operator, '/tariffs');
  await expect(company.getByText('€1.60/km').first()).toBeVisible();
  await company.getByRole('link', { name: 'Statements' }).click();
  await expect(company.getByText(/^Nothing billed in/)).toBeVisible();

  const job = await team.job('passenger_on_board');
  const driver = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await driver.getByLabel('Distance').fill('60');
  await driver.getByLabel('Tolls', { exact: true }).fill('19,99');
  await expect(driver.getByLabel('Fare', { exact: true })).toHaveValue('98.55');
  await press(driver, 'Complete job');

  await line(company, /EXP-1001.*€118\.54/).click();
  await press(company, 'Dispute');
  await company.getByRole('radio', { name: 'Too many kilometres' }).click();
  await press(company, 'Dispute');

  await provider.getByRole('link', { name: 'Statements' }).click();
  await line(provider, /EXP-1001.*Disputed/).click();
  await press(provider, 'Answer the dispute');
  await provider.getByLabel('Change in the fare').fill('8,55');
  await provider.getByLabel('Reason', { exact: true }).fill('Detour not charged');
  await press(provider, 'Save');

  await expect(line(company, /Detour not charged.*-€8\.55/)).toBeVisible();
  await line(company, /Too many kilometres.*Answered/).click();
  await expect(company.getByRole('dialog')).toContainText(/In all.*€109\.99/);
  await press(company, 'Settle the dispute');
  await press(company, 'Approve all');
  await press(company, 'Approve');
  await expect(
    provider.getByRole('radio', { name: /Ruta Asistencia.*All reviewed.*€109\.99/ }),
  ).toBeVisible();

  await provider.getByRole('radio', { name: /^Ruta Asistencia/ }).click();
  await expect(provider).toHaveURL(new RegExp(`with=${team.operator.orgId}`));
  await provider.getByRole('radio', { name: /^All companies/ }).click();
  await expect(provider).toHaveURL(/\?month=[\d-]+$/);
  await press(provider, 'Close the month');
  await press(provider, 'Close the month');
  await expect(company.getByText('Closed', { exact: true })).toBeVisible();

  await press(company, 'Download');
  const [download] = await Promise.all([company.waitForEvent('download'), press(company, /^Excel workbook/)]);
  expect(download.suggestedFilename()).toMatch(/^statement-\d{4}-\d\d-Taxis-Norte-Ruta-Asistencia\.xlsx$/);
  const [lines] = await readWorkbook(await readFile(await download.path()));
  expect(lines!.data.map((row) => row[21])).toEqual(['Total', 118.54, -8.55, 109.99]);

  await provider.getByRole('link', { name: 'Overview' }).click();
  await expect(provider.getByRole('img', { name: /^Revenue by day\. The highest is €90\.00/ })).toBeVisible();
  await provider.getByRole('radio', { name: 'By driver' }).click();
  await expect(provider.getByRole('button', { name: /^Marta Ruiz\. Completed jobs: 1/ })).toBeVisible();
});

test('the keyboard alone reviews one line after another', async ({ team, open }) => {
  await moveToMidday(team);
  for (const caseRef of ['EXP-1', 'EXP-2', 'EXP-3']) await ride(team, {}, { caseRef });
  const page = await open(team.operator, '/statements?show=pending');
  const lines = line(page, /EXP-/);
  await expect(lines).toHaveCount(3);

  await page.keyboard.press('j');
  for (const left of [2, 1, 0]) {
    await expect(lines.and(page.locator(':focus'))).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog', { name: /EXP-/ })).toBeVisible();
    await page.keyboard.press('Control+Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(lines).toHaveCount(left);
  }
  await expect(page.getByText('Nothing left to review')).toBeVisible();
});

test('a route sheet prints on one page, and the longest notes are neither cut nor followed by a blank page', async ({
  team,
  browser,
}) => {
  await setTariff(team.dispatcher);
  const page = await browser.newPage();
  const words = (count: number, word: string) =>
    Array.from({ length: count }, (_, index) => `${word}${index}`).join(' ');

  for (const [count, pageCount] of [
    [100, 1],
    [480, 2],
  ] as const) {
    const { id } = await ride(team, { notes: words(count, 'road') }, { notes: words(count, 'case') });
    await page.setContent(await (await team.driver.send(routeSheetsApi.ofJob, { params: { id } })).text());
    const pages = await pdfPages(await page.pdf({ preferCSSPageSize: true }));
    expect(pages).toHaveLength(pageCount);
    expect(pages.join(' ').match(/(road|case)\d+/g)).toHaveLength(2 * count);
    expect(pages.at(-1)).toContain(`road${count - 1}`);
  }
  await page.close();
});

test('a drop-off at 23:30 UTC on 31 January shows in February for Madrid and in January for the Canaries', async ({
  ownServer,
  open,
  mailbox,
}) => {
  const { url } = await ownServer({ RATE_LIMIT: '0', ...clockAt('2027-01-31T23:28:00Z') });
  for (const [timeZone, month, shown, toOtherMonth] of [
    ['Europe/Madrid', '2027-02', /^1 Feb 00:30/, 'Previous month'],
    ['Atlantic/Canary', '2027-01', /^31 Jan 23:30/, 'Next month'],
  ] as const) {
    const world = await buildWorld({ url, mailbox }, { timeZone });
    await ride(world, { dropoffAt: '2027-01-31T23:30:00Z' });
    // The reader's own time zone has no say.
    const page = await open(world.operator, `/statements?month=${month}`, {
      baseURL: url,
      timezoneId: 'Asia/Tokyo',
    });
    await expect(line(page, shown)).toBeVisible();
    await press(page, toOtherMonth);
    await expect(page.getByText(/^Nothing billed in/)).toBeVisible();
  }
});
