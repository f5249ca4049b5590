import { jobsApi } from '@taxi/domain/api/jobs';
import { expect, PHONE, test } from './support';
import { button, jobRow } from './support/jobs';

test('each role starts at its home, and is led back there from a screen of another role', async ({
  open,
  team,
}) => {
  const visits = [
    [team.operator, '/inbox/incoming', /\/requests$/],
    [team.dispatcher, '/my-jobs', /\/inbox\/incoming$/],
    [team.driver, '/team', /\/my-jobs$/],
  ] as const;
  for (const [person, path, home] of visits) await expect(await open(person, path)).toHaveURL(home);
});

test('keys lead around the app, are listed under ?, and can be turned off', async ({ open, team }) => {
  const page = await open(team.dispatcher, '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.keyboard.type('gu');
  await expect(page).toHaveTitle(/^Members and vehicles/);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('main').locator(':focus')).toHaveAttribute('tabindex', '0');
  await page.goBack();
  await expect(page).toHaveTitle(/^Settings/);
  await page.keyboard.press('n');
  await expect(page.getByLabel('Client name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page).toHaveTitle(/^Settings/);

  await page.keyboard.press('Shift+?');
  const list = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await expect(list).toContainText('Live map');
  await list.getByRole('switch').click();
  await page.keyboard.press('Escape');
  await expect(list).toBeHidden();
  await page.keyboard.type('gu');
  await page.getByRole('button', { name: 'Shortcuts' }).click();
  await expect(list.getByRole('switch')).not.toBeChecked();
  await expect(page).toHaveURL(/\/settings$/);
});

test('a row of choices is one stop for the Tab key, and the arrows move within it', async ({
  open,
  team,
}) => {
  const page = await open(team.dispatcher, '/team');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await expect(page.getByLabel('Plate')).toBeFocused();
  await page.getByLabel('Licence town').press('Tab');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('radio', { name: '5', checked: true })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('checkbox', { name: 'Wheelchair' })).toBeFocused();
});

test('on a phone, what does not fit in the tab bar is under More', async ({ open, team }) => {
  await team.job();
  const page = await open(team.dispatcher, '/', PHONE);
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Inbox' })).toContainText('1');
  await page.getByRole('navigation').getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('Back returns to the same tab and place in a list', async ({ open, team }) => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => team.job('accepted', { caseRef: `EXP-${index}` })),
  );
  const { items } = await team.dispatcher.api(jobsApi.list, { query: { view: 'active' } });
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);
  await page.getByRole('tab', { name: 'Active' }).click();
  const row = jobRow(page, items[14]!);
  // The list draws only the rows near the screen.
  for (const job of items.slice(0, 15))
    await jobRow(page, job).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(row).toBeInViewport({ ratio: 1 });

  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await row.getByText('EXP-').click();
    await expect(page).toHaveTitle(/^Case EXP-/);
    await goBack();
    await expect(row).toBeInViewport({ ratio: 0.9 });
  }

  await page.getByRole('link', { name: 'Search' }).click();
  await expect(page).toHaveTitle(/^Search/);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Active', selected: true })).toBeVisible();
});

test('an unknown address offers the way back', async ({ open, team }) => {
  const page = await open(team.operator, '/nowhere');
  await page.getByRole('link', { name: 'Go to the start' }).click();
  await expect(page).toHaveURL(/\/requests$/);
});
