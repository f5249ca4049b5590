import type { Page } from '@playwright/test';
import { expect, newEmail, PHONE, test, WITH_MAPS } from './support';
import { signIn } from './support/sign-in';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function foundCompany(page: Page, kind: string, name: string, person: string) {
  await press(page, kind);
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Tax ID').fill('B12345674');
  await page.getByLabel('Your name').fill(person);
  await press(page, 'Create company');
}

async function chooseAddress(page: Page, label: string, typed: string) {
  await page.getByRole('combobox', { name: label }).fill(typed);
  await page.getByRole('option').first().click();
  // A hospital or an airport has many doors, so the form asks for a look at the pin.
  await press(page, 'Check the pin');
  await press(page, 'Confirm the pin');
}

test('an operator, a dispatcher and a driver sign up, link up and complete a job, with no reload', async ({
  open,
  mailbox,
}) => {
  const animated = { ...WITH_MAPS, reducedMotion: 'no-preference' } as const;
  const [operator, dispatcher, driver] = await Promise.all([
    open(null, '/', animated),
    open(null, '/', animated),
    open(null, '/', { ...PHONE, ...animated }),
  ]);
  const driverEmail = newEmail();
  let reloads = 0;
  for (const page of [operator, dispatcher, driver]) page.on('load', () => reloads++);

  await test.step('the provider adds a car, and a driver joins', async () => {
    await signIn(dispatcher, mailbox, newEmail());
    await foundCompany(dispatcher, 'Taxi provider', 'Taxis Norte', 'Diego Sanz');
    await press(dispatcher, 'Add vehicle');
    await dispatcher.getByLabel('Plate').fill('1234-ABC');
    await dispatcher.getByLabel('Model').fill('Toyota Corolla');
    await press(dispatcher, 'Save');
    await press(dispatcher, 'Invite a driver');
    await dispatcher.getByLabel('E-mail').fill(driverEmail);
    await press(dispatcher, 'Send invite');
    await press(dispatcher, 'Done');

    const inviteCode = await mailbox.nextCode(driverEmail);
    await signIn(driver, mailbox, driverEmail);
    await press(driver, 'I have an invite');
    await driver.getByLabel('Invite code').fill(inviteCode);
    await driver.getByLabel('Your name').fill('Marta Ruiz');
    await press(driver, 'Join');
    await driver.getByRole('switch', { name: 'On duty' }).click();
    await expect(dispatcher.getByRole('img', { name: 'Done' })).toHaveCount(2);
  });

  await test.step('the assistance company links to the provider', async () => {
    await signIn(operator, mailbox, newEmail());
    await foundCompany(operator, 'Assistance company', 'Ruta Asistencia', 'Olga Prieto');
    await operator.getByRole('link', { name: 'Members and links' }).click();
    await press(operator, 'Link a provider');
    await operator.getByLabel('Link code').fill(await dispatcher.getByTestId('code').innerText());
    await press(operator, 'Find provider');
    await operator
      .getByRole('dialog', { name: 'Link to Taxis Norte?' })
      .getByRole('button', { name: 'Link' })
      .click();
    await expect(dispatcher.getByText('No incoming jobs')).toBeVisible();
  });

  const operatorSees = (status: string) => expect(operator.getByTestId('status')).toContainText(status);
  const dispatcherSees = (status: string) => expect(dispatcher.getByTestId('status')).toContainText(status);

  await test.step('a request is sent, accepted and assigned', async () => {
    await operator.getByRole('heading', { name: 'Members and links' }).click();
    await operator.keyboard.press('n');
    await operator.getByLabel('Client name').fill('Carmen Vidal');
    await operator.getByLabel('Client phone').fill('600 111 222');
    await operator.getByLabel('Case reference').fill('EXP-2027');
    await chooseAddress(operator, 'Pickup', 'hospital la paz');
    await chooseAddress(operator, 'Destination', 'aeropuerto barajas');
    await press(operator, 'Send request');
    await operatorSees('Received');

    await press(dispatcher, /^Accept$/);
    await press(dispatcher, 'Assign to Marta Ruiz');
    await operatorSees('Assigned');
    await dispatcher.getByRole('tab', { name: 'Active' }).click();
  });

  await test.step('the office follows the ride to its end', async () => {
    const steps = {
      'Go to pickup': 'En route',
      'Arrived at pickup': 'On site',
      'Passenger on board': 'Passenger on board',
    };
    for (const [button, status] of Object.entries(steps)) {
      await press(driver, button);
      await Promise.all([operatorSees(status), dispatcherSees(status)]);
    }
    await press(driver, 'Finish the ride');
    await driver.getByLabel('Distance').fill('14,2');
    await driver.getByLabel('Fare', { exact: true }).fill('45,50');
    await driver.getByLabel('Passenger signature name').fill('Carmen Vidal');
    await press(driver, 'Complete job');

    await operatorSees('Completed');
    await expect(operator.getByTestId('job-details')).toContainText('€45.50');
    await dispatcher.getByRole('tab', { name: 'Done' }).click();
    await dispatcherSees('Completed');
  });

  expect(reloads).toBe(0);
});
