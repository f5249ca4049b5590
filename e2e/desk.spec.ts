import type { Page } from '@playwright/test';
import { deskApi } from '@taxi/domain/api/desk';
import { jobsApi } from '@taxi/domain/api/jobs';
import { MINUTE } from '@taxi/domain/common/time';
import { advance, jobIn } from '../apps/server/test/builders';
import { expect, expectAccessible, PHONE, test, WITH_MAPS } from './support';

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE).toISOString();
const rowOf = (page: Page, { id }: { id: string }) => page.getByTestId(`job-${id}`).filter({ visible: true });

/** The rows that are wholly on the screen, from the top. */
const idsInSight = (page: Page) =>
  page
    .getByTestId('job-list')
    .locator('[data-testid^=job-]')
    .evaluateAll((rows) =>
      rows
        .map((row) => ({ id: row.getAttribute('data-testid')!.slice(4), box: row.getBoundingClientRect() }))
        .filter(({ box }) => box.top >= 0 && box.bottom <= innerHeight)
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ id }) => id),
    );

test('a desk starts at what needs attention, and its alerts wait until they are dealt with', async ({
  team,
  open,
}) => {
  await team.job('accepted', { scheduledAt: inMinutes(2880) });
  await advance(team.operator, await team.job('accepted'), 'cancelled', { reason: 'Found a lift' });
  const due = await team.job('accepted');
  const late = await team.job('accepted', { scheduledAt: inMinutes(-45) });
  const page = await open(team.dispatcher, '/', PHONE);
  await expect(page).toHaveURL(/\/attention/);
  await expect.poll(() => idsInSight(page)).toEqual([late.id, due.id]);
  await expect(rowOf(page, late)).toContainText(/Late · 1\d min/);
  await expectAccessible(page, 'Needs attention');

  await rowOf(page, late).getByRole('button', { name: 'Assign' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Assign/ })
    .click();
  await expect.poll(() => idsInSight(page)).toEqual([late.id, due.id]);
  await expect(rowOf(page, late)).toContainText('Marta Ruiz');

  await page.getByRole('button', { name: 'Hide this warning' }).click();
  await page.getByRole('tab', { name: /Alerts/ }).click();
  await expect(page).toHaveURL(/view=alerts/);
  await page.reload();
  await expect(page.getByTestId('alert-list').getByText('Job cancelled')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await page.getByRole('button', { name: 'Dealt with', exact: true }).click();
  await expect(page.getByText('No alerts waiting')).toBeVisible();
  expect((await team.dispatcher.api(deskApi.openAlerts)).items).toEqual([]);
});

test('the table shows twenty jobs, is sorted and filtered by keyboard, and the map assigns', async ({
  team,
  open,
}) => {
  const bookings = await Promise.all(
    Array.from({ length: 22 }, (_, n) =>
      team.job('accepted', { caseRef: `B-${n}`, scheduledAt: inMinutes(2880 + n) }),
    ),
  );
  const due = await team.job('accepted', { caseRef: 'A-1' });
  const late = await team.job('en_route', { caseRef: 'A-2', scheduledAt: inMinutes(-45) });
  const page = await open(team.dispatcher, '/inbox/incoming', WITH_MAPS);
  await page.getByRole('button', { name: /^Table/ }).click();
  await expect(page.getByText('Later bookings · 22')).toBeVisible();
  const first = (count: number) => async () => (await idsInSight(page)).slice(0, count);
  await expect.poll(first(20)).toEqual([late, due, ...bookings.slice(0, 18)].map(({ id }) => id));
  await expectAccessible(page, 'The table');

  async function choose(key: string, words: string) {
    await page.keyboard.press(key);
    await expect(page.getByLabel('Type to find')).toBeFocused();
    await page.keyboard.type(words);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await choose('6', 'case, rev');
  await choose('1', 'accep');
  await expect(page).toHaveURL(/(?=.*sort=-case)(?=.*status=accepted)/);
  await page.reload();
  await expect.poll(first(2)).toEqual([due.id, bookings[21]!.id]);
  await page.keyboard.press('j');
  await expect(page.getByTestId('job-details').getByText('A-1')).toBeVisible();
  await page.keyboard.press('0');
  await expect(rowOf(page, late)).toBeVisible();

  await page.getByRole('link', { name: /Live map/ }).click();
  await expect.poll(() => idsInSight(page)).toEqual([late.id, due.id]);
  await rowOf(page, due).getByRole('button', { name: 'Assign' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Assign/ })
    .click();
  await expect(rowOf(page, due)).toContainText('Marta Ruiz');
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await expect(page.getByTestId('map')).toContainText(/Late · 1\d min/);
});

test('an operator lists their own requests and hands them over', async ({ team, world, open }) => {
  const relief = await world.join(team.operator, 'operator', 'Nuria Gil');
  const mine = await team.job('accepted');
  const hers = await jobIn({ ...team, operator: relief }, 'received');
  const page = await open(team.operator, '/requests?view=mine');
  await expect.poll(() => idsInSight(page)).toEqual([mine.id]);

  await page.getByRole('button', { name: 'Hand over shift' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Hand over/ })
    .click();
  await expect(page.getByText('You have no open requests')).toBeVisible();
  expect((await relief.api(jobsApi.get, { params: mine })).ownerId).toBe(relief.id);
  await page.getByRole('button', { name: 'I’m back' }).click();
  await expect(page.getByText('You are away')).toBeHidden();

  await page.getByRole('tab', { name: /Open/ }).click();
  await rowOf(page, hers).click();
  await page.getByRole('button', { name: 'Change owner' }).click();
  await page.getByRole('button', { name: /^Take it over/ }).click();
  await expect(page.getByRole('tab', { name: /Mine/ })).toContainText('1');
});
