import type { Page } from '@playwright/test';
import { trackingApi } from '@taxi/domain/api/tracking';
import { listProvider, setTariff } from '../apps/server/test/billing';
import { expect, PHONE, test } from './support';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

test("a company accepts a provider's new prices, and enters those of one with no account", async ({
  team,
  open,
}) => {
  await setTariff(team.dispatcher, { dayRateEur: 0.7 });
  await setTariff(team.dispatcher, { dayRateEur: 1.5 });
  await listProvider(team.operator, 'Taxi Paco');
  const page = await open(team.operator, '/tariffs');
  const row = page.getByRole('link', { name: /Taxis Norte/ });
  await expect(row).toContainText('€0.70/km by day');
  await press(page, /Taxis Norte.*Awaiting an answer/);
  await expect(page.getByRole('dialog')).toContainText('€0.70/km → €1.50/km');
  await press(page, 'Accept the prices');
  await expect(row).toContainText('€1.50/km by day');

  await page.getByRole('link', { name: /Taxi Paco/ }).click();
  await press(page, 'New tariff');
  await page.getByLabel('Day rate', { exact: true }).fill('0,82');
  await press(page, 'Save');
  await expect(page.getByText('In force')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('link', { name: /Taxi Paco/ })).toContainText('€0.82/km by day');
});

test('both offices agree a price, and the driver and the client learn who pays past the cap', async ({
  team,
  open,
}) => {
  const job = await team.job('passenger_on_board', { fixedPriceEur: 110, capEur: 100 });
  const provider = await open(team.dispatcher, `/jobs/${job.id}`);
  await press(provider, 'Agree a price');
  await provider.getByLabel('Fixed price').fill('130');
  await press(provider, 'Offer this price');

  const company = await open(team.operator, `/jobs/${job.id}`);
  await expect(company.getByText('Taxis Norte offers €130.00')).toBeVisible();
  await press(company, 'Accept the price');
  await expect(provider.getByText('The client pays about €30.00')).toBeVisible();

  const { url } = await team.operator.api(trackingApi.createLink, { params: { id: job.id } });
  await company.goto(url);
  await expect(company.getByText('You pay the driver about €30.00')).toBeVisible();

  const driver = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await driver.getByLabel('Distance').fill('92');
  await expect(driver.getByLabel('Fare', { exact: true })).toHaveValue('130.00');
  await expect(driver.getByText('Collect €30.00 from the client')).toBeVisible();
});
