import type { Request } from '@playwright/test';
import { expect, test } from './support';
import { untilInstalled } from './support/coverage';

const BUDGET_BYTES = 500_000;

test('the first screen downloads at most 500 kB, compressed and cacheable, under a security policy', async ({
  open,
}) => {
  const requests: Request[] = [];
  const page = await open(null, '/', {
    prepare: async (page) => page.on('request', (request) => requests.push(request)),
  });
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.waitForLoadState('networkidle');

  const files = await Promise.all(
    requests.map(async (request) => {
      const { responseBodySize, responseHeadersSize } = await request.sizes();
      const headers = await (await request.response())!.allHeaders();
      return { type: request.resourceType(), bytes: responseBodySize + responseHeadersSize, headers };
    }),
  );
  const ofType = (...types: string[]) => files.filter(({ type }) => types.includes(type));
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  console.log(`The first screen downloads ${Math.round(total / 1000)} kB.`);

  expect(total).toBeLessThanOrEqual(BUDGET_BYTES);
  expect(ofType('document')[0]!.headers['content-security-policy']).toContain("script-src 'self'");
  expect(ofType('script').length).toBeGreaterThan(0);
  for (const { headers } of ofType('script')) expect(headers['content-encoding']).toBe('br');
  for (const { headers } of ofType('script', 'font')) expect(headers['cache-control']).toContain('immutable');
});

test("a driver's browser neither fetches nor stores the office's code", async ({ team, open }) => {
  async function scriptsOf(who: typeof team.driver) {
    const page = await open(who, '/settings', { serviceWorkers: 'allow' });
    await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();
    await untilInstalled(page);
    return page.evaluate(async () => {
      const stored = await (await caches.open((await caches.keys())[0]!)).keys();
      return {
        fetched: performance
          .getEntriesByType('resource')
          .map(({ name }) => name)
          .join(),
        stored: stored.map(({ url }) => url).join(),
      };
    });
  }
  const [driver, dispatcher] = await Promise.all([scriptsOf(team.driver), scriptsOf(team.dispatcher)]);
  for (const how of ['fetched', 'stored'] as const) {
    expect(dispatcher[how]).toContain('/office-');
    expect(driver[how]).toContain('/member-');
    expect(driver[how]).not.toContain('/office-');
  }
});

test('a download that fails says so, and trying again opens the screen', async ({ team, open }) => {
  const page = await open(team.driver, '/my-jobs', {
    prepare: (page) => page.route('**/member-*.js', (route) => route.abort(), { times: 1 }),
  });
  await expect(page.getByText('Part of the app did not arrive')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'My jobs' })).toBeVisible();
});
