import type { Page } from '@playwright/test';
import { jobsApi } from '@taxi/domain/api/jobs';
import { advance } from '../apps/server/test/builders';
import { expect, PHONE, test } from './support';
import { untilStored } from './support/coverage';
import { readJob, reaches } from './support/job-on-server';
import { button } from './support/jobs';
import { driveTo, northOfPickup, setFlatTariff, WITH_GPS } from './support/taxi';

const tap = (page: Page, name: string) => button(page, name).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('Check 7, completion validation: -5 km is a field error, and valid data completes', async ({
  open,
  team,
}) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.driver, '/', PHONE);
  await tap(page, 'Finish the ride');
  await field(page, 'Distance').fill('-5');
  await field(page, 'Fare').fill('45,505');
  await tap(page, 'Complete job');
  await expect(field(page, 'Distance')).toHaveAccessibleDescription(/Enter 0 or more/);
  await expect(field(page, 'Fare')).toHaveAccessibleDescription(/2 decimals/);
  expect((await readJob(team, job)).status).toBe('passenger_on_board');

  await field(page, 'Distance').fill('31.2');
  await field(page, 'Fare').fill('19,99');
  await untilStored(page, '19,99');
  await page.reload();
  await expect(field(page, 'Fare')).toHaveValue('19,99');
  await tap(page, 'Complete job');
  const { completion } = await reaches(team, job, 'completed');
  expect(completion).toMatchObject({ distanceKm: 31.2, fareEur: 19.99, tollsEur: 0, gpsKm: null });
});

test('with a tariff and GPS, assigned to completed takes 5 taps and no typing, offline', async ({
  open,
  team,
}) => {
  await setFlatTariff(team);
  const job = await team.job('assigned');
  const page = await open(team.driver, '/', { ...PHONE, ...WITH_GPS });
  await tap(page, 'Go to pickup');
  await page.context().setOffline(true);
  await tap(page, 'Arrived at pickup');
  await tap(page, 'Passenger on board');
  await expect(page.getByRole('button', { name: 'Finish the ride' })).toBeEnabled();
  for (let metres = 1; metres <= 1501; metres += 500) await driveTo(page, northOfPickup(metres), 15);
  await tap(page, 'Finish the ride');
  await expect(page.getByText('1.5 km × €1.60')).toBeVisible();
  await tap(page, 'Complete job');

  await expect(page.getByRole('button', { name: 'Print the route sheet for Carmen Vidal' })).toBeVisible();
  await page.context().setOffline(false);
  const { completion } = await reaches(team, job, 'completed');
  expect(completion).toMatchObject({ distanceKm: 1.5, gpsKm: 1.5, fareEur: 4.95, signedBy: 'Carmen Vidal' });
});

test('the fare follows the tariff until it is typed, the cap warns, and the passenger signs', async ({
  open,
  team,
}) => {
  await setFlatTariff(team);
  const job = await team.job('passenger_on_board', { capEur: 90 });
  const page = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await field(page, 'Distance').fill('60');
  await expect(field(page, 'Fare')).toHaveValue('98.55');
  await expect(page.getByText('€8.55 over the policy’s cap of €90.00')).toBeVisible();
  await expect(page.getByText('Collect €8.55 from the client')).toBeVisible();
  await field(page, 'Fare').fill('90');
  await field(page, 'Distance').fill('61');
  await expect(page.getByRole('button', { name: "Use the tariff's €100.15" })).toBeVisible();
  await expect(field(page, 'Fare')).toHaveValue('90');
  await expect(page.getByText('over the policy’s cap')).toBeHidden();

  await tap(page, 'Sign with a finger');
  const pad = page.getByRole('img', { name: 'Area to sign in' });
  await expect(pad).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(pad).toBeHidden();
  await expect(page).toHaveURL(/completion$/);
  await tap(page, 'Sign with a finger');
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 80 }, targetPosition: { x: 250, y: 20 } });
  await tap(page, 'Done');
  await tap(page, 'Complete job');
  const { completion, signature } = await reaches(team, job, 'completed');
  expect(completion).toMatchObject({ distanceKm: 61, fareEur: 90 });
  expect(signature).toMatch(/^M 90 160 .*L 510 40$/);
});

test('a completion that the server refuses reopens with what was typed', async ({ open, team }) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.driver, '/', { ...PHONE, prepare: (page) => page.clock.install() });
  await tap(page, 'Finish the ride');
  await field(page, 'Distance').fill('12');
  await field(page, 'Fare').fill('21.75');
  // Out of coverage, nothing tells the phone that its clock has jumped ahead.
  await page.context().setOffline(true);
  await page.clock.fastForward('30:00');
  await tap(page, 'Back');
  await tap(page, 'Finish the ride');
  await tap(page, 'The ride ended just now');
  await tap(page, 'Complete job');
  await expect(page.getByText('No jobs right now')).toBeVisible();
  await page.context().setOffline(false);

  await expect(field(page, 'Drop-off time')).toHaveAccessibleDescription(/5 minutes/);
  await expect(field(page, 'Fare')).toHaveValue('21.75');
  expect((await readJob(team, job)).status).toBe('passenger_on_board');
});

test('a dispatcher corrects the figures, and loses nothing to Back or to a colleague’s correction', async ({
  open,
  team,
}) => {
  const job = await team.job('completed');
  const page = await open(team.dispatcher, `/jobs/${job.id}`);
  await tap(page, 'Correct figures');
  await field(page, 'Fare').fill('120');
  await tap(page, 'Save correction');
  await expect(page.getByText('Figures corrected')).toBeVisible();
  const { events, version } = await readJob(team, job);
  expect(events.at(-1)?.details?.changes).toEqual([{ field: 'fareEur', from: 128.4, to: 120 }]);

  await tap(page, 'Correct figures');
  await field(page, 'Fare').fill('110');
  await tap(page, 'Back');
  await tap(page, 'Correct figures');
  await expect(field(page, 'Fare')).toHaveValue('110');
  await team.dispatcher.api(jobsApi.editCompletion, {
    params: { id: job.id },
    body: { tollsEur: 0, version },
  });
  await tap(page, 'Save correction');
  await expect(page.getByText('This job was updated by someone else.')).toBeVisible();
  expect((await readJob(team, job)).completion).toMatchObject({ fareEur: 120, tollsEur: 0 });

  await expect(field(page, 'Tolls')).toHaveValue('');
  await expect(field(page, 'Fare')).toHaveValue('110');
  await tap(page, 'Save correction');
  await expect
    .poll(async () => (await readJob(team, job)).completion)
    .toMatchObject({ fareEur: 110, tollsEur: 0 });
});

test('a job cancelled beneath the open form loses nothing that was typed', async ({ open, team }) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await field(page, 'Distance').fill('12');
  await field(page, 'Fare').fill('21.75');
  await advance(team.dispatcher, job, 'cancelled', { reason: 'Duplicate request' });
  await expect(page.getByText('This job has changed hands or ended.')).toBeVisible();
  await tap(page, 'Complete job');

  await expect
    .poll(async () => (await readJob(team, job)).events.at(-1))
    .toMatchObject({
      type: 'late_report',
      details: { report: { completion: { distanceKm: 12, fareEur: 21.75 } } },
    });
  expect((await readJob(team, job)).status).toBe('cancelled');
});

test('with two rides to complete, each form keeps what was typed into it', async ({ open, team }) => {
  const [first, second] = [await team.job('passenger_on_board'), await team.job('passenger_on_board')];
  const page = await open(team.driver, `/jobs/${first.id}/completion`, PHONE);
  await field(page, 'Fare').fill('19,99');
  await untilStored(page, '19,99');

  await page.goto(`/app/jobs/${second.id}/completion`);
  await field(page, 'Distance').fill('8');
  await field(page, 'Fare').fill('12');
  await button(page, 'Complete job').tap();
  await reaches(team, second, 'completed');

  await page.goto(`/app/jobs/${first.id}/completion`);
  await expect(field(page, 'Fare')).toHaveValue('19,99');
});
