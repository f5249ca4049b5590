import type { Page } from '@playwright/test';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { orgsApi } from '@taxi/domain/api/orgs';
import { trackingApi } from '@taxi/domain/api/tracking';
import { addMs, MINUTE, toInstant } from '@taxi/domain/common/time';
import { advance } from '../apps/server/test/builders';
import { expect, expectAccessible, type Open, PHONE, test, WITH_MAPS } from './support';

const MAX_PAGE_BYTES = 50_000;

/** `open` starts from the app's path, which the passenger's page lies beside. */
const openLink = (open: Open, url: string, options: Parameters<Open>[2] = {}) =>
  open(null, `/..${new URL(url).pathname}`, { ...PHONE, ...options });

/** Coming back to the page makes it ask at once, rather than at its next turn. */
const lookAgain = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a passenger watches the taxi arrive', async ({ team, open }) => {
  const { operator, dispatcher, driver } = team;
  await dispatcher.api(orgsApi.update, { body: { phone: '+34 915 550 120' } });
  let job = await team.job('assigned');
  const promisedAt = addMs(job.statusAt, 15 * MINUTE);
  job = await dispatcher.api(jobsApi.promise, { params: job, body: { promisedAt, version: job.version } });
  const driveTo = (degreesNorth: number) => {
    const place = { lat: job.pickupLat + degreesNorth, lng: job.pickupLng };
    return driver.api(locationApi.ping, {
      body: { pings: [{ jobId: job.id, ...place, at: toInstant(Date.now()) }] },
    });
  };

  const desk = await open(operator, `/jobs/${job.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.getByRole('button', { name: 'Passenger link' }).click();
  await desk.getByRole('button', { name: 'Copy link' }).click();
  await expect(desk.getByText('Copied')).toBeVisible();
  const page = await openLink(open, await desk.evaluate(() => navigator.clipboard.readText()));

  await expect(page.getByRole('heading')).toHaveText('Your driver is assigned');
  await expect(page.getByRole('main')).toContainText(/in 1\d min.*Toyota Corolla.*1234-ABC.*Marta/);
  await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute('href', 'tel:+34915550120');
  await expect(page.locator('body')).not.toContainText(/Ruiz|EXP-1001|Carmen/);
  const taxi = page.locator('.marker.taxi');
  await expect(taxi).toHaveCount(0);

  job = await advance(driver, job, 'en_route');
  await driveTo(0.018);
  await expect(page.getByText('2 km away')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText('Your taxi is on its way');
  await expectAccessible(page, "the passenger's page");
  const farAway = (await taxi.boundingBox())!.y;

  await driveTo(0.012);
  await lookAgain(page);
  await expect(page.getByText('1.3 km away')).toBeVisible();
  await expect.poll(async () => (await taxi.boundingBox())!.y).toBeGreaterThan(farAway + 10);

  await advance(driver, job, 'on_site');
  await lookAgain(page);
  await expect(page.getByRole('heading')).toHaveText('Your taxi is here');

  await desk.getByRole('button', { name: 'Revoke the links' }).click();
  await desk
    .getByRole('dialog', { name: 'Revoke the links?' })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(desk.getByText('The links no longer work')).toBeVisible();
  await lookAgain(page);
  await expect(page.getByRole('heading')).toHaveText('This link is no longer active');
  await expect(page.getByText('1234-ABC')).toHaveCount(0);
});

test("the page is light, speaks the passenger's language, and sends their exact position", async ({
  team,
  open,
}) => {
  const job = await team.job('accepted');
  const { url } = await team.operator.api(trackingApi.createLink, { params: job });
  const geolocation = { latitude: 40.421, longitude: -3.705, accuracy: 1500 };
  const page = await openLink(open, url, {
    locale: 'es-ES',
    colorScheme: 'dark',
    geolocation,
    permissions: ['geolocation'],
  });
  await expect(page.getByRole('heading')).toHaveText('Tu taxi está confirmado');

  const uncompressedBytes = await page.evaluate(async () => {
    await document.fonts.ready;
    const files = performance.getEntries().filter((entry) => entry instanceof PerformanceResourceTiming);
    return files.reduce((sum, file) => sum + file.decodedBodySize, 0);
  });
  expect(uncompressedBytes).toBeGreaterThan(10_000);
  expect(uncompressedBytes).toBeLessThan(MAX_PAGE_BYTES);

  const send = page.getByRole('button', { name: 'Enviar mi ubicación exacta' });
  await send.click();
  await expect(page.getByRole('status')).toContainText('solo ha dado una ubicación aproximada');
  await page.context().setGeolocation({ ...geolocation, accuracy: 8 });
  await send.click();
  await expect(page.getByRole('status')).toContainText('Enviada');
  await expectAccessible(page, "the passenger's page at night");

  const desk = await open(team.dispatcher, `/jobs/${job.id}`);
  await desk.getByRole('button', { name: 'Use this position' }).click();
  await expect
    .poll(async () => (await team.operator.api(jobsApi.get, { params: job })).pickupLat)
    .toBe(40.421);

  await page.context().setOffline(true);
  await lookAgain(page);
  await expect(page.getByRole('alert')).toContainText('Sin conexión');
  await expect(page.getByRole('heading')).toHaveText('Tu taxi está confirmado');
});

test('streets are drawn where there is a map, whose server never learns the link', async ({ team, open }) => {
  const { url } = await team.operator.api(trackingApi.createLink, { params: await team.job('received') });
  const attribution = 'Streets for a test';
  const style = {
    version: 8,
    sources: { roads: { type: 'geojson', attribution, data: { type: 'Point', coordinates: [-3.7, 40.42] } } },
    layers: [{ id: 'roads', type: 'circle', source: 'roads' }],
  };
  const referrers = new Set<string | undefined>();
  const page = await openLink(open, url, {
    ...WITH_MAPS,
    async prepare(page) {
      await page.route('**/config', (route) => route.fulfill({ json: { mapStyleUrl: '/style.json' } }));
      await page.route('**/style.json', (route) => {
        referrers.add(route.request().headers().referer || undefined);
        return route.fulfill({ json: style });
      });
    },
  });
  await expect(page.getByText(attribution)).toBeVisible();
  expect([...referrers]).toEqual([undefined]);
});
