import type { Page, Route } from '@playwright/test';
import { expect, expectAccessible, PHONE, test } from './support';

/** Keeps the server's answers on these paths waiting, until the test fails them or lets them through. */
function holdBack(paths: RegExp) {
  const waiting: Route[] = [];
  const wait = (route: Route): unknown => waiting.push(route);
  let answer = wait;
  const answerAll = (how: (route: Route) => Promise<void>) => {
    answer = how;
    // The app may have given up on a request in the meantime.
    return Promise.allSettled(waiting.splice(0).map(how));
  };
  return {
    async prepare(page: Page) {
      // A socket that subscribed late would have everything fetched again, in the middle of the test.
      await page.routeWebSocket(/./, () => {});
      await page.route(
        ({ pathname }) => paths.test(pathname),
        (route) => void answer(route),
      );
    },
    hold: () => void (answer = wait),
    fail: () =>
      answerAll((route) =>
        route.fulfill({ status: 500, json: { title: 'Failed.', status: 500, code: 'internal_error' } }),
      ),
    release: () => answerAll((route) => route.continue()),
  };
}

test('the Inbox loads in the shape that it will have', async ({ team, open }) => {
  await team.job('received');
  const jobs = holdBack(/^\/jobs/);
  const page = await open(team.dispatcher, '/inbox/incoming', { prepare: jobs.prepare });
  await expect(page.getByRole('progressbar')).toHaveCount(2);
  await expectAccessible(page, 'the loading Inbox');
  const whileLoading = await page.getByRole('tablist').boundingBox();

  await jobs.release();
  await expect(
    page.getByTestId('job-details').getByRole('button', { name: 'Accept', exact: true }),
  ).toBeVisible();
  expect(await page.getByRole('tablist').boundingBox()).toEqual(whileLoading);
});

test('a part of a page that fails says so, leaves the rest, and can be tried again', async ({
  team,
  open,
}) => {
  const keys = holdBack(/^\/api-keys/);
  await keys.fail();
  const page = await open(team.operator, '/integrations', { prepare: keys.prepare });
  await expect(page.getByText('Something went wrong on the server')).toBeVisible();
  await expect(page.getByText('No webhooks yet')).toBeVisible();

  keys.hold();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await keys.release();
  await expect(page.getByText('No keys yet')).toBeVisible();
});

test("a driver's jobs that fail to load say so, and are not asked for over and over", async ({
  team,
  open,
}) => {
  await team.job('assigned');
  const jobs = holdBack(/^\/jobs$/);
  await jobs.fail();
  const page = await open(team.driver, '/my-jobs', { ...PHONE, prepare: jobs.prepare });
  await page.waitForLoadState('networkidle');
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  await jobs.release();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Go to pickup' })).toBeEnabled();
});
