import type { Page } from '@playwright/test';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { distanceKm } from '@taxi/domain/common/geo';
import { destinationOf, pickupOf } from '@taxi/domain/jobs/model';
import { expect, PHONE, test, WITH_MAPS, type Team } from './support';
import { storedText, untilStored } from './support/coverage';
import { button, drawnMap, jobRow, readJob } from './support/jobs';

/** A summer month whose first day is between a day and a year away. */
const { year, month, monthName } = (() => {
  const soon = new Date(Date.now() + 1 * 86_400_000);
  const isJulyClose = soon.getUTCMonth() === 6;
  const year = soon.getUTCFullYear() + Number(soon.getUTCMonth() > 6);
  return isJulyClose ? { year, month: 8, monthName: /^1 ago/ } : { year, month: 7, monthName: /^1 jul/ };
})();

const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).and(page.locator('input, textarea'));

async function pickAddress(page: Page, name: string, typed: string) {
  await field(page, name).fill(typed);
  await field(page, name).press('Enter');
  await expect(button(page, 'Move the pin').nth(name === 'Pickup' ? 0 : 1)).toBeVisible();
}

async function fillClient(page: Page) {
  await field(page, 'Client name').fill('Inés Roca');
  await field(page, 'Client phone').fill('600 111 222');
  await field(page, 'Case reference').fill('EXP-77');
}

async function newestJob(team: Team, count = 1) {
  const list = async () => (await team.dispatcher.api(jobsApi.list, { query: {} })).items;
  await expect.poll(list).toHaveLength(count);
  return (await list())[0]!;
}

test('a new request takes the keyboard alone, and five things typed', async ({ team, open }) => {
  const page = await open(team.operator, '/requests');
  await expect(page.getByText('No requests yet')).toBeVisible();

  await page.keyboard.press('n');
  await expect(field(page, 'Client name')).toBeFocused();
  for (const typed of ['Inés Roca', '600 111 222', 'EXP-77', 'atocha', 'hospital la paz']) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Tab');
  }
  await expect(field(page, 'Destination')).toHaveValue(/La Paz/);
  await page.keyboard.press('Control+Enter');
  // Neither is a door, so each pin is confirmed.
  for (const stop of ['pickup', 'destination']) {
    await expect(page.getByRole('heading', { name: `Pin the ${stop}` })).toBeVisible();
    await page.keyboard.press('Control+Enter');
  }

  const job = await newestJob(team);
  expect(job).toMatchObject({
    status: 'received',
    clientName: 'Inés Roca',
    caseRef: 'EXP-77',
    passengers: 1,
  });
  expect(job.pickupAddress).toContain('Atocha');
  await expect(page.getByTestId('job-details')).toContainText('Inés Roca');
});

test('an address that is not found is saved with a manual pin, and never without one', async ({
  team,
  open,
}) => {
  const page = await open(team.operator, '/requests/new', { ...PHONE, ...WITH_MAPS });
  await fillClient(page);
  await pickAddress(page, 'Pickup', '40.4231, -3.6890');
  await field(page, 'Destination').fill('Zzyzx qwfp 99');
  await button(page, 'Send request').click();
  await expect(page.getByText('Choose a suggestion, or place the pin on the map.')).toBeVisible();

  await button(page, 'Place the pin').click();
  await expect(button(page, 'Confirm the pin')).toBeDisabled();
  const map = await drawnMap(page.getByRole('dialog'));
  await map.click({ position: { x: 40, y: 40 } });
  await button(page, 'Confirm the pin').click();
  await button(page, 'Send request').click();

  // The map opened on the pickup, and the tap was above it and to its left.
  const job = await newestJob(team);
  expect(job.destAddress).toBe('Zzyzx qwfp 99');
  expect(job.destLat).toBeGreaterThan(job.pickupLat);
  expect(job.destLng).toBeLessThan(job.pickupLng);
  expect(distanceKm(pickupOf(job), destinationOf(job))).toBeLessThan(10);
});

test('the manual pin opens on the town that the text ends in', async ({ team, open }) => {
  const page = await open(team.operator, '/requests/new', { ...PHONE, ...WITH_MAPS });
  await fillClient(page);
  await pickAddress(page, 'Pickup', '40.4168, -3.7038');
  await field(page, 'Destination').fill('taller paco en illescas');
  await button(page, 'Place a pin').click();
  await (await drawnMap(page)).click();
  await button(page, 'Confirm the pin').click();
  await button(page, 'Send request').click();
  expect(distanceKm(destinationOf(await newestJob(team)), { lat: 40.1221, lng: -3.847 })).toBeLessThan(2);
});

test('a draft outlives a reload, warns of an open case, and is gone once sent', async ({ team, open }) => {
  const earlier = await team.job('received', { caseRef: 'exp 77' });
  const page = await open(team.operator, '/requests/new', PHONE);
  await page.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await field(page, 'Fare cap').fill('120,50');
  await fillClient(page);
  await expect(page.getByText('This case already has an open job')).toBeVisible();
  await pickAddress(page, 'Pickup', '40.4231, -3.6890');
  await field(page, 'Destination').click();
  await page.getByRole('option', { name: earlier.destAddress.split(',')[0] }).click();
  await expect(field(page, 'Destination')).toHaveValue(earlier.destAddress);
  await expect.poll(() => storedText(page, 'draft.')).toContain(earlier.destAddress);

  await page.reload();
  await expect(page.getByText('What you typed and did not send is still here.')).toBeVisible();
  await button(page, 'Send request').click();
  expect(await newestJob(team, 2)).toMatchObject({
    clientName: 'Inés Roca',
    needs: ['wheelchair'],
    capEur: 120.5,
    destLat: earlier.destLat,
  });

  await page.getByRole('link', { name: 'New request' }).click();
  await expect(field(page, 'Client name')).toHaveValue('');
});

test('the return trip swaps the two places', async ({ team, open }) => {
  const outward = await team.job('completed');
  const page = await open(team.operator, `/jobs/${outward.id}`, PHONE);

  await button(page, 'Return trip').click();
  await button(page, 'Send request').click();

  expect(await newestJob(team, 2)).toMatchObject({
    clientName: outward.clientName,
    pickupAddress: outward.destAddress,
    pickupLat: outward.destLat,
    destAddress: outward.pickupAddress,
    destLng: outward.pickupLng,
  });
});

test('a copy of an open job warns of its case, and its return trip does not', async ({ team, open }) => {
  const { id, caseRef } = await team.job('accepted');
  const page = await open(team.operator, `/jobs/${id}`, PHONE);
  const warning = page.getByText('This case already has an open job');
  await button(page, 'Copy request').click();
  await expect(warning).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Return trip').click();
  await expect(field(page, 'Case reference')).toHaveValue(caseRef);
  await expect(warning).toBeHidden();
});

test('an edit keeps its text through Back and a conflict, and undoes nobody else’s change', async ({
  team,
  open,
}) => {
  const job = await team.job('accepted');
  const page = await open(team.operator, `/jobs/${job.id}`, PHONE);
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Ring the side door');
  await untilStored(page, 'Ring the side door');
  const { version } = await team.operator.api(jobsApi.edit, {
    params: { id: job.id },
    body: { version: job.version, capKm: 80 },
  });
  await button(page, 'Back').click();
  await expect(page.getByText('Cap 80 km')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Notes')).toHaveValue('Ring the side door');
  await expect(field(page, 'Distance cap')).toHaveValue('80');
  await team.operator.api(jobsApi.edit, {
    params: { id: job.id },
    body: { version, passengers: 4 },
  });

  await button(page, 'Save changes').click();
  await expect(page.getByText('This job was updated by someone else.')).toBeVisible();
  await expect(button(page, 'Save changes')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Save changes').click();

  await expect(page.getByText('Notes: — → Ring the side door')).toBeVisible();
  expect(await readJob(team, job)).toMatchObject({ notes: 'Ring the side door', passengers: 4, capKm: 80 });
});

test('a time is typed and shown in the app’s language, whatever the browser’s', async ({ team, open }) => {
  await team.operator.api(authApi.updateMe, { body: { language: 'es' } });
  const job = await team.job('accepted');
  const page = await open(team.operator, `/jobs/${job.id}/edit`, { ...PHONE, locale: 'en-US' });
  const [day, time] = [field(page, 'Día: Hora de recogida'), field(page, 'Hora de recogida')];
  await day.fill(`1/${month}/${year % 100}`);
  await time.fill('2530');
  await button(page, 'Guardar cambios').click();
  await expect(day).toHaveValue(monthName);
  await expect(time).toHaveAccessibleDescription('Escribe una hora, como 18:30.');

  await time.fill('1830');
  await button(page, 'Guardar cambios').click();
  await expect
    .poll(async () => (await readJob(team, job)).scheduledAt)
    .toBe(`${year}-0${month}-01T16:30:00.000Z`);
});

test('a phone-in job goes straight to the Assign sheet', async ({ team, open }) => {
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);
  await page.getByRole('link', { name: 'Phone-in job' }).click();
  await field(page, 'Client name').fill('Inés Roca');
  await field(page, 'Client phone').fill('600 111 222');
  await pickAddress(page, 'Pickup', '40.4231, -3.6890');
  await pickAddress(page, 'Destination', '40.4721, -3.6825');
  await button(page, 'Save and assign').click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await button(page, 'Assign to Marta Ruiz').click();

  const job = await newestJob(team);
  await expect(jobRow(page, job)).toContainText('Arrives by');
  expect(await readJob(team, job)).toMatchObject({
    status: 'assigned',
    assistanceOrgId: null,
    customerName: 'Inés Roca',
  });
});

test('search finds a job by plate, keeps its words in the URL, and filters by day', async ({
  team,
  open,
}) => {
  const driven = await team.job('completed');
  const booked = await team.job('received', { scheduledAt: `${year}-0${month}-01T21:30:00Z` });
  const page = await open(team.dispatcher, '/search', PHONE);
  await expect(jobRow(page, booked)).toBeVisible();

  await field(page, 'Search jobs').fill('1234-abc');
  await expect(jobRow(page, booked)).toBeHidden();
  await expect(page).toHaveURL(/1234-abc/);
  await page.reload();
  await expect(jobRow(page, driven)).toBeVisible();
  await expect(jobRow(page, booked)).toBeHidden();

  await field(page, 'Search jobs').clear();
  await button(page, 'Filters').click();
  await field(page, 'From').fill(`1/${month}/${year}`);
  await field(page, 'To').fill(`5/${month}/${year}`);
  await button(page, 'Calendar: To').click();
  await button(page, `2 ${month === 7 ? 'Jul' : 'Aug'} ${year}`).click();
  await expect(page).toHaveURL(new RegExp(`from=${year}-0${month}-01&to=${year}-0${month}-02`));
  await field(page, 'To').fill(`010${month}${year % 100}`);
  await expect(jobRow(page, driven)).toBeHidden();
  await expect(jobRow(page, booked)).toBeVisible();
});
