import type { Page } from '@playwright/test';
import { jobsApi } from '@taxi/domain/api/jobs';
import { addMs, DAY, fromWallClock, HOUR, toInstant, wallClock } from '@taxi/domain/common/time';
import { advance } from '../apps/server/test/builders';
import { expect, PHONE, test, type Team } from './support';
import { untilStored } from './support/coverage';
import { button, jobRow, readJob } from './support/jobs';

const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).and(page.locator('input, textarea'));

async function pick(page: Page, name: string, position: string) {
  await field(page, name).fill(position);
  await field(page, name).press('Enter');
  await expect(page.getByRole('option')).toHaveCount(0);
}

const jobsOf = async ({ operator }: Team) => (await operator.api(jobsApi.list, { query: {} })).items;

test('a lost answer, a reload and one more word order one taxi, while another tab keeps its own draft', async ({
  team,
  open,
}) => {
  const page = await open(team.operator, '/requests/new', { ...PHONE, serviceWorkers: 'block' });
  await field(page, 'Client name').fill('Inés Roca');
  await field(page, 'Client phone').fill('600 111 222');
  await field(page, 'Case reference').fill('EXP-77');
  await pick(page, 'Pickup', '40.4231, -3.6890');
  await pick(page, 'Destination', '40.4721, -3.6825');

  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await expect(field(otherTab, 'Client name')).toHaveValue('');
  await field(otherTab, 'Client name').fill('Pau Ferrer');
  await untilStored(otherTab, 'Pau Ferrer');

  await page.route('**/jobs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send request').click();
  await expect.poll(() => jobsOf(team)).toHaveLength(1);
  await page.reload();
  await expect(field(page, 'Client name')).toHaveValue('Inés Roca');
  await field(page, 'Notes').fill('Red car');
  await button(page, 'Send request').click();
  await button(page, 'Update it').click();

  await expect(page.getByText('Request sent to Taxis Norte')).toBeVisible();
  expect(await jobsOf(team)).toMatchObject([{ clientName: 'Inés Roca', notes: 'Red car' }]);
  await otherTab.reload();
  await expect(field(otherTab, 'Client name')).toHaveValue('Pau Ferrer');
});

test('on plain HTTP, a duplicated tab keeps a draft of its own', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new', {
    prepare: (page) =>
      page.context().addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false })),
  });
  await field(page, 'Client name').fill('Inés Roca');
  await untilStored(page, 'Inés Roca');

  const [copy] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => void window.open(location.href)),
  ]);
  await expect(field(copy, 'Client name')).toHaveValue('');
  await field(copy, 'Client name').fill('Pau Ferrer');
  await untilStored(copy, 'Pau Ferrer');
  await page.reload();
  await expect(field(page, 'Client name')).toHaveValue('Inés Roca');
});

test("a time is the pickup's, whichever is typed first, and a past one is asked about", async ({
  team,
  open,
}) => {
  const { id } = await team.job('received');
  const page = await open(team.operator, `/requests/new?copy=${id}`, PHONE);
  const past = wallClock(toInstant(Date.now() - 3 * HOUR), 'Atlantic/Canary');
  await page.getByRole('radio', { name: 'Later' }).click();
  await field(page, 'Day: Pickup time').fill(past.date);
  await field(page, 'Pickup time').fill(past.time);
  await pick(page, 'Pickup', '28.4636, -16.2518');
  await expect(page.getByText('Pickup time (Canary time)')).toBeVisible();
  await expect(field(page, 'Pickup time')).toHaveValue(past.time);

  await button(page, 'Send request').click();
  await page
    .getByRole('dialog', { name: 'That time has passed' })
    .getByRole('button', { name: past.time })
    .click();
  await expect.poll(() => jobsOf(team)).toHaveLength(2);
  const booked = (await jobsOf(team))[0]!;
  expect(booked.scheduledAt).toBe(
    fromWallClock(addMs(past.date, DAY).slice(0, 10), past.time, 'Atlantic/Canary'),
  );
  await expect(jobRow(page, booked)).toContainText(new RegExp(`${past.time}.*Canary time`));
});

test('the driver arrives during an edit: the pickup stays and the rest is saved', async ({ team, open }) => {
  const job = await team.job('en_route');
  const page = await open(team.operator, `/jobs/${job.id}/edit`, PHONE);
  await field(page, 'Notes').fill('Two suitcases');
  await field(page, 'Pickup').fill('Gran Vía');
  await advance(team.driver, job, 'on_site');
  await expect(page.getByText('You had typed: Gran Vía')).toBeVisible();

  await button(page, 'Save changes').click();
  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ notes: 'Two suitcases', pickupAddress: job.pickupAddress });
});

test('a rejected request stays in Open until the operator lets it go', async ({ team, open }) => {
  const job = await team.job('rejected');
  const page = await open(team.operator, '/requests?view=open', PHONE);
  await expect(jobRow(page, job)).toContainText('Has no taxi');
  await button(jobRow(page, job), 'No taxi needed').click();
  await expect(page.getByText('Nobody is waiting for a taxi.')).toBeVisible();
});
