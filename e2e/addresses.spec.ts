import { writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

const DOORS = `lat,lon,number,street,city,postcode
40.43,-3.69,1,Calle del Almendro Florido,Madrid,28010
40.43,-3.6904,5,Calle del Almendro Florido,Madrid,28010
`;

const pickupOf = (page: Page) => page.getByRole('combobox', { name: 'Pickup', exact: true });

test('the keyboard alone picks an address, and an inexact one says so', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new');
  const pickup = pickupOf(page);
  await pickup.pressSequentially('toledo');
  const options = page.getByRole('listbox', { name: 'Suggestions' }).getByRole('option');
  await expect(options.first()).toHaveText('ToledoTown centre only');
  await pickup.press('ArrowDown');
  await expect(options.nth(1)).toHaveAttribute('aria-selected', 'true');
  await pickup.press('ArrowUp');
  await pickup.press('Enter');
  await expect(pickup).toHaveValue('Toledo');
  await expect(options).toHaveCount(0);
  await expect(page.getByText('the pin needs confirming')).toBeVisible();

  await pickup.pressSequentially(', frente al puente');
  await expect(options.first()).toBeVisible();
  await pickup.press('Tab');
  await expect(options).toHaveCount(0);
  await expect(pickup).toHaveValue('Toledo, frente al puente');
});

test('Tab takes the match for the whole text, not for an earlier keystroke', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new');
  const pickup = pickupOf(page);
  await pickup.fill('hospital');
  await expect(page.getByRole('option').first()).toBeVisible();
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/geocode?*', (route) => held.then(() => route.continue()));
  await pickup.fill('hospital gomez ulla madrid');
  await pickup.press('Tab');
  answer();
  await expect(pickup).toHaveValue('Hospital Central de la Defensa Gómez Ulla, Madrid');
});

test('nonsense leads to the manual pin', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new');
  await pickupOf(page).fill('qwxzk 12');
  await expect(page.getByText('No such place found.')).toBeVisible();
  await pickupOf(page).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Pin the pickup' })).toBeVisible();
});

test('a street in a town whose streets are unknown is kept', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new');
  await pickupOf(page).fill('calle Real 5 segovia');
  await pickupOf(page).press('Tab');
  await expect(pickupOf(page)).toHaveValue('Calle Real 5, Segovia');
});

test('a place that only an earlier job knows is found by its words', async ({ team, open }) => {
  await team.job('received', { pickupAddress: 'Talleres Zubizarreta, A-6 km 18' });
  const page = await open(team.operator, '/requests/new');
  await pickupOf(page).fill('a6 km 18');
  await expect(page.getByRole('option')).toHaveText(['Talleres Zubizarreta, A-6 km 18']);
  await pickupOf(page).press('Enter');
  await expect(pickupOf(page)).toHaveValue('Talleres Zubizarreta, A-6 km 18');
});

test('suggestions work offline, from the bundled places and the imported region', async ({
  server,
  team,
  open,
}, testInfo) => {
  const file = testInfo.outputPath('doors.csv');
  writeFileSync(file, DOORS);
  await server.run('import-addresses', file);
  let downloads: Promise<unknown> | undefined;
  const page = await open(team.operator, '/requests/new', {
    prepare: (opening) => {
      const whole = (url: RegExp) => opening.waitForResponse(url).then((response) => response.finished());
      downloads = Promise.all([whole(/geocode\/region/), whole(/matcher-chunk/)]);
      return Promise.resolve();
    },
  });
  const pickup = pickupOf(page);
  await Promise.all([downloads, pickup.waitFor()]);
  await page.context().setOffline(true);

  await pickup.fill('aeropuerto de barajas');
  await expect(page.getByText('From the addresses kept on this device.')).toBeVisible();
  await page.getByRole('option', { name: /Madrid–Barajas/ }).click();
  await expect(pickup).toHaveValue('Aeropuerto Adolfo Suárez Madrid–Barajas, Madrid');

  await pickup.fill('c/ almendro florido 3');
  await expect(page.getByRole('option').first()).toHaveText(
    'Calle del Almendro Florido 3, 28010 MadridEstimated from nearby doors',
  );
});
