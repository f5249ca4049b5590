import type { Page } from '@playwright/test';
import readWorkbook from 'read-excel-file/node';
import { expect, expectAccessible, PHONE, test } from './support';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const fill = (page: Page, label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);

test("a region's tariff prices a ride, which then shows on the provider's scorecard", async ({
  team,
  open,
}) => {
  const provider = await open(team.dispatcher, '/tariffs');
  await press(provider, 'New tariff');
  await fill(provider, 'Day rate', '1,30');
  await fill(provider, 'Waiting rate', '16,48');
  await fill(provider, 'Night waiting rate', '20');
  await fill(provider, 'Free waiting', '15');
  await fill(provider, 'Waiting in blocks of', '15');
  await expect(provider.getByText('€82.12')).toBeVisible();
  await provider.getByRole('radio', { name: 'At night' }).click();
  await expect(provider.getByText('€83.00')).toBeVisible();
  await press(provider, 'Airport');
  await fill(provider, 'Amount', '6');
  await provider.getByRole('button', { name: /^Add a region's holidays/ }).click();
  await provider.getByRole('radio', { name: 'Castilla y León' }).click();
  await press(provider, 'Remove 6 Jan');
  await press(provider, 'Save');
  await expect(provider.getByText('In force')).toBeVisible();
  for (const fact of ['€20.00/h', '+ Airport'])
    await expect(provider.getByText(fact, { exact: true })).toBeVisible();
  await expect(provider.getByText(/23\sApr/)).not.toContainText(/6\sJan/);

  const job = await team.job('passenger_on_board');
  const driver = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await driver.getByLabel('Distance').fill('60');
  await driver.getByText('Airport · €6.00').click();
  await expect(driver.getByLabel('Fare', { exact: true })).toHaveValue('84.00');
  const completed = driver.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/completion'),
  );
  await press(driver, 'Complete job');
  expect(await (await completed).json()).toMatchObject({ completion: { supplements: ['Airport'] } });

  const company = await open(team.operator, '/overview');
  await press(company, 'Scorecards');
  const row = company.getByRole('button', { name: /Answered: 100%.*Cost per km: €1\.40/ });
  await expect(row).toBeVisible();
  await expectAccessible(company, 'scorecards');
  await row.click();
  await expect(company.getByRole('button', { name: 'Show all' })).toBeVisible();
  const download = company.waitForEvent('download');
  await press(company, 'Excel');
  const [sheet] = await readWorkbook(await (await download).path());
  expect(sheet?.data.map((cells) => cells.at(-1))).toEqual(['Cost per km', 1.4, 1.4]);
});
