import type { Page } from '@playwright/test';
import { locationApi } from '@taxi/domain/api/location';
import { expect, PHONE, test, WITH_MAPS } from './support';
import { button, drawnMap } from './support/jobs';

/** Has the server's settings name this map style. */
const nameStyle = (page: Page, mapStyleUrl: string) =>
  page.route('**/config', async (route) =>
    route.fulfill({ json: { ...(await (await fetch(route.request().url())).json()), mapStyleUrl } }),
  );

test('the live map draws a driver where they are, follows their state, and lists those it cannot draw', async ({
  team,
  world,
  open,
}) => {
  const unplaced = await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  const ping = (lat: number, secondsAgo: number) =>
    team.driver.api(locationApi.ping, {
      body: { pings: [{ lat, lng: -3.7, at: new Date(Date.now() - secondsAgo * 1000).toISOString() }] },
    });
  await ping(40.42, 310);
  const page = await open(team.dispatcher, '/map', WITH_MAPS);
  const row = page.getByTestId(`driver-${team.driver.id}`);
  await expect(row).toContainText(/Free · \d min ago/);
  await expect(page.getByRole('heading', { name: 'No position: 1' })).toBeVisible();
  await expect(page.getByTestId(`driver-${unplaced.id}`)).toContainText('Raúl Vega');

  // The only marker is in the middle of the map, and a tap on it picks its driver.
  const map = await drawnMap(page);
  await map.click();
  await expect(row.locator('[aria-current=true]')).toBeVisible();

  await ping(40.44, 0);
  await expect(row).toContainText('just now');
  await page.getByTestId(`driver-${unplaced.id}`).getByRole('button').first().click();
  await button(page, 'Fit everything in view').click();
  await expect(async () => {
    await map.click();
    await expect(row.locator('[aria-current=true]')).toBeVisible({ timeout: 500 });
  }).toPass();

  await team.job('on_site');
  await expect(row).toContainText('On site');
});

test('the map takes the style that the server names', async ({ team, open, server }) => {
  const job = await team.job();
  const mapStyleUrl = `${server.url}/style.json`;
  const style = {
    version: 8,
    sources: {
      spot: { type: 'geojson', data: { type: 'Point', coordinates: [-3.7, 40.4] }, attribution: 'Own style' },
    },
    layers: [{ id: 'spot', type: 'circle', source: 'spot' }],
  };
  const page = await open(team.operator, `/jobs/${job.id}`, {
    ...PHONE,
    ...WITH_MAPS,
    async prepare(page) {
      await nameStyle(page, mapStyleUrl);
      await page.route(mapStyleUrl, (route) => route.fulfill({ json: style }));
    },
  });
  await drawnMap(page);
  await expect(page.getByTestId('map')).toContainText('Own style');
});

test('a style that cannot be fetched gives way to the outline map', async ({ team, open, server }) => {
  const job = await team.job();
  const page = await open(team.operator, `/jobs/${job.id}`, {
    ...PHONE,
    ...WITH_MAPS,
    prepare: (page) => nameStyle(page, `${server.url}/no-style`),
  });
  await drawnMap(page);
  await expect(page.getByTestId('map')).toContainText('© IGN · Natural Earth');
});

test('a map that cannot load gives way to the address list', async ({ team, open }) => {
  const job = await team.job();
  const page = await open(team.operator, `/jobs/${job.id}`, {
    ...PHONE,
    ...WITH_MAPS,
    prepare: (page) => page.route('**/engine-*.js', (route) => route.abort()),
  });
  await expect(page.getByText('The map is not available.')).toBeVisible();
  await expect(page.getByText(job.destAddress)).toHaveCount(2);
});

test('the legend narrows the fleet to one state, and a row says where its driver is bound', async ({
  team,
  world,
  open,
}) => {
  const free = await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  const job = await team.job('passenger_on_board');
  const page = await open(team.dispatcher, '/map');
  const riding = page.getByTestId(`driver-${team.driver.id}`);
  await expect(riding).toContainText(job.destAddress);

  await page.getByRole('checkbox', { name: 'Free 1' }).click();
  await expect(riding).toBeHidden();
  await expect(page.getByTestId(`driver-${free.id}`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'On site 0' }).click();
  await expect(page.getByText('No driver on duty matches.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'On site 0' }).click();
  await expect(riding).toBeVisible();
});

test('the next screen takes over the same map, with its own name, markers and taps', async ({
  team,
  open,
}) => {
  await team.driver.api(locationApi.ping, {
    body: { pings: [{ lat: 41.39, lng: 2.17, at: new Date().toISOString() }] },
  });
  const job = await team.job('completed');
  const page = await open(team.dispatcher, `/jobs/${job.id}`, WITH_MAPS);
  const firstCanvas = await (await drawnMap(page)).elementHandle();

  await page.getByRole('link', { name: 'Live map' }).click();
  await expect(page.getByRole('region', { name: /drivers on duty/ })).toBeVisible();
  const map = await drawnMap(page);
  expect(await map.evaluate((canvas, first) => canvas === first, firstCanvas)).toBe(true);
  await expect(async () => {
    await map.click();
    const row = page.getByTestId(`driver-${team.driver.id}`);
    await expect(row.locator('[aria-current=true]')).toBeVisible({ timeout: 500 });
  }).toPass();
});
