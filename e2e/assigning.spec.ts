import { membersApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { addVehicle, assign } from '../apps/server/test/builders';
import { expect, PHONE, test } from './support';
import { button, jobRow, readJob } from './support/jobs';

test('keys pass to the next request, and a search chooses the driver that it finds', async ({
  team,
  open,
}) => {
  const names = ['Mariana Roca', 'Ana Gil', ...Array.from({ length: 10 }, (_, index) => `Taxi ${index}`)];
  for (const displayName of names)
    await team.dispatcher.api(membersApi.addDriver, { body: { displayName, onDuty: true } });
  const spare = await addVehicle(team.dispatcher, { plate: '5678-DEF' });
  const first = await team.job('received', { caseRef: 'EXP-FIRST' });
  const page = await open(team.dispatcher, '/inbox/incoming');
  const details = page.getByTestId('job-details');
  await expect(details).toContainText('EXP-FIRST');

  await page.keyboard.press('a');
  await page.getByPlaceholder('Search among 13').fill('marta');
  await expect(button(page, 'Assign to Marta Ruiz')).toBeEnabled();
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('a');
  await expect(details.getByTestId('status')).toContainText('Assigned');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const second = await team.job('received', { caseRef: 'EXP-SECOND' });
  await expect(details).toContainText('EXP-SECOND');
  await page.keyboard.press('a');
  const search = page.getByPlaceholder('Search among 13');
  await search.fill('nobody');
  await expect(button(page.getByRole('dialog'), 'Assign')).toBeDisabled();
  await search.fill('ana');
  await expect(page.getByRole('radio', { name: '1234-ABC' })).toContainText('In use by another driver');
  await search.press('Enter');
  await page.keyboard.press('Control+Enter');

  await expect
    .poll(() => readJob(team, second))
    .toMatchObject({ driverName: 'Ana Gil', vehicleId: spare.id });
  expect((await readJob(team, first)).driverName).toBe('Marta Ruiz');
});

test('a double tap on Accept and a lost answer both leave the driver as chosen', async ({
  team,
  world,
  open,
}) => {
  await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  const job = await team.job();
  const page = await open(team.dispatcher, '/inbox/incoming', {
    ...PHONE,
    prepare: (page) => page.clock.install(),
  });
  const accept = button(jobRow(page, job), 'Accept');
  await expect(accept).toBeVisible();

  // With the clock held, the second tap comes as quickly on a slow machine as under a real finger.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await accept.tap();
  const other = page.getByRole('radio', { name: 'Raúl Vega' });
  await expect
    .poll(() => page.clock.runFor(5).then(() => other.isVisible()), { intervals: [200] })
    .toBe(true);
  const { x, y } = (await other.boundingBox())!;
  await page.touchscreen.tap(x + 80, y + 20);
  await page.clock.resume();

  await page.route('**/assign', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Assign to Marta Ruiz').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Assigned to Marta Ruiz')).toBeVisible();
  expect((await readJob(team, job)).driverId).toBe(team.driver.id);
});

test('a dispatcher is told that a colleague has just given the driver a job too', async ({ team, open }) => {
  const job = await team.job('accepted');
  const page = await open(team.dispatcher, '/inbox/active', PHONE);
  await button(jobRow(page, job), 'Assign').click();
  await expect(page.getByRole('radio', { name: 'Marta Ruiz' })).toContainText('No jobs');

  await team.job('assigned');
  await button(page, 'Assign to Marta Ruiz').click();
  await expect(page.getByText('Marta Ruiz has just been given another job too')).toBeVisible();
});

test('the office adds a driver with no app, puts them on duty and gives them the adapted car', async ({
  team,
  open,
}) => {
  const van = await addVehicle(team.dispatcher, { plate: '7777-VAN', model: 'Mercedes Vito', seats: 7 });
  const job = await team.job('accepted', { needs: ['wheelchair'] });
  const desk = await open(team.dispatcher, '/team');
  await button(desk, 'Add a driver with no app').click();
  await desk.getByRole('dialog').getByLabel('Name').fill('Paco Ríos');
  await desk.getByRole('switch', { name: 'On duty' }).click();
  await button(desk.getByRole('dialog'), 'Save').click();
  await expect(desk.getByText('Driver · No app')).toBeVisible();

  await desk.getByRole('button', { name: /7777-VAN/ }).click();
  await desk.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await team.dispatcher.api(vehiclesApi.update, { params: { id: van.id }, body: { active: false } });
  await button(desk.getByRole('dialog'), 'Save').click();
  await expect(desk.getByRole('button', { name: /7777-VAN.*Wheelchair.*Deactivated/ })).toBeVisible();
  await team.dispatcher.api(vehiclesApi.update, { params: { id: van.id }, body: { active: true } });

  const page = await open(team.dispatcher, '/inbox/active', PHONE);
  await button(jobRow(page, job), 'Assign').click();
  await expect(page.getByRole('radio', { name: '1234-ABC' })).toContainText('No wheelchair access');
  await button(page, 'Set duty').click();
  await page.getByRole('switch', { name: 'Paco Ríos' }).click();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Paco Ríos' }).click();
  await button(page, 'Assign to Paco Ríos').click();
  await expect.poll(() => readJob(team, job)).toMatchObject({ driverName: 'Paco Ríos', vehicleId: van.id });
});

test('a driver who loses a job or their access is told why, and the office can finish their ride', async ({
  team,
  world,
  open,
}) => {
  const moved = await team.job('assigned');
  const driver = await open(team.driver, `/jobs/${moved.id}`, PHONE);
  await expect(button(driver, 'Go to pickup')).toBeVisible();
  const relief = await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  await assign({ ...team, driver: relief, vehicle: await addVehicle(team.dispatcher) }, moved);
  await expect(driver.getByText('This job is not yours now')).toBeVisible();

  const ride = await team.job('passenger_on_board');
  const page = await open(team.dispatcher, '/team?tab=members', PHONE);
  await page.getByRole('button', { name: /Marta Ruiz/ }).click();
  await page.getByRole('switch', { name: /^Active/ }).click();
  await expect(page.getByText('1 open job counts on this')).toBeVisible();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(driver.getByRole('heading', { name: 'Your access to Taxis Norte has ended' })).toBeVisible();

  await page.goto(page.url().replace(/team.*/, `jobs/${ride.id}`));
  const finish = page.getByRole('link', { name: 'Finish the ride' });
  await expect(finish).toBeVisible();
  await finish.click();
  await expect(page).toHaveURL(/completion$/);
});
