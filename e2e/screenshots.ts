// Retakes the pictures in docs/images from a fresh demo: `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { launchOptions, newWindow, PHONE } from './support/browser';
import { enterDemo, jobIdsByStatus, type DemoRole } from './support/demo';
import { startServer } from './support/server';
import { settled } from './support/tour';

const DESK = { viewport: { width: 1600, height: 920 } };

const server = await startServer('demo', { RATE_LIMIT: '0' });
const browser = await chromium.launch(launchOptions);

async function openAs(role: DemoRole, options: BrowserContextOptions) {
  const { token } = await enterDemo(server.url, role);
  const window = await newWindow(browser, server.url, token, {
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: 40.42, longitude: -3.7 },
    ...options,
  });
  return window.newPage();
}

async function shoot(page: Page, name: string, path?: string) {
  if (path) await page.goto(`/app${path}`);
  await settled(page);
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: fileURLToPath(new URL(`../docs/images/${name}.webp`, import.meta.url)),
    quality: 82,
    // The simulation's alerts come at any moment.
    style: '[data-sonner-toaster] { display: none }',
  });
  console.log(`docs/images/${name}.webp`);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).first().click();

/** The address of a list with a ride chosen, so that its map shows a taxi. */
async function withRideChosen(role: DemoRole, path: string) {
  const jobIds = await jobIdsByStatus((await enterDemo(server.url, role)).api);
  return `${path}?job=${jobIds.passenger_on_board ?? jobIds.en_route ?? jobIds.assigned}`;
}

async function operator() {
  const page = await openAs('operator', DESK);
  await shoot(page, 'requests', await withRideChosen('operator', '/requests'));
  await shoot(page, 'statements', '/statements');
  await page.goto('/app/requests/new');
  await page.getByLabel('Client name').fill('Carmen Vidal');
  await page.getByLabel('Client phone').fill('600 000 123');
  await page.getByLabel('Case reference').fill('EXP-204518');
  await page.getByRole('combobox', { name: 'Pickup' }).fill('hospital la paz');
  await page.getByRole('option').first().click();
  await page.getByRole('combobox', { name: 'Destination' }).fill('alcala de hen');
  await page.getByRole('option').first().waitFor();
  await shoot(page, 'new-request');
  await page.context().close();
}

async function dispatcher() {
  const page = await openAs('dispatcher', DESK);
  await shoot(page, 'inbox', await withRideChosen('dispatcher', '/inbox/active'));
  await shoot(page, 'incoming', '/inbox/incoming');
  await press(page, 'Accept');
  await page.getByRole('button', { name: /^Assign to/ }).waitFor();
  await shoot(page, 'assign');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot(page, 'live-map', '/map');
  await page.context().close();
}

async function driver() {
  const page = await openAs('driver', { ...PHONE, deviceScaleFactor: 1.5 });
  await shoot(page, 'my-jobs', '/my-jobs');
  await page.emulateMedia({ colorScheme: 'dark' });
  for (const step of ['Go to pickup', 'Arrived at pickup', 'Passenger on board']) await press(page, step);
  await page.getByRole('button', { name: 'Finish the ride', disabled: false }).waitFor();
  await shoot(page, 'ride-at-night');
  await page.emulateMedia({ colorScheme: 'light' });
  await press(page, 'Finish the ride');
  await page.getByLabel('Distance').fill('18.4');
  await page.getByLabel('Distance').blur();
  await page.getByRole('button', { name: 'Complete job', disabled: false }).waitFor();
  await shoot(page, 'completion');
}

try {
  await operator();
  await dispatcher();
  await driver();
} finally {
  await browser.close();
  await server.stop();
}
