// Retakes the pictures in docs/images from a fresh demo: `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { directoryApi } from '@taxi/domain/api/directory';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import { membersApi } from '@taxi/domain/api/orgs';
import { addMs, DAY, fromWallClock, HOUR, MINUTE, toInstant, wallClock } from '@taxi/domain/common/time';
import { sampleRequest } from '../apps/server/src/features/demo/requests';
import { requestDetails } from '../apps/server/test/builders';
import { launchOptions, newWindow, PHONE } from './support/browser';
import { enterDemo, jobIdsByStatus, type DemoRole } from './support/demo';
import { startServer } from './support/server';
import { settled } from './support/tour';

const ZONE = 'Europe/Madrid';
const DESK = { viewport: { width: 1600, height: 920 } };
const SHARP_PHONE = { ...PHONE, deviceScaleFactor: 1.5 };

const server = await startServer('demo', { RATE_LIMIT: '0' });
const browser = await chromium.launch(launchOptions);

async function openAs(role: DemoRole, options: BrowserContextOptions) {
  const { token } = await enterDemo(server.url, role);
  const window = await newWindow(browser, server.url, token, {
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: 40.42, longitude: -3.7 },
    ...options,
  });
  window.setDefaultTimeout(120_000);
  return window.newPage();
}

async function savePicture(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: fileURLToPath(new URL(`../docs/images/${name}.webp`, import.meta.url)),
    quality: 82,
    // The simulation's alerts come at any moment.
    style: '[data-sonner-toaster] { display: none }',
  });
  console.log(`docs/images/${name}.webp`);
}

async function shoot(page: Page, name: string, path?: string) {
  if (path) await page.goto(`/app${path}`);
  await settled(page);
  await savePicture(page, name);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).first().click();

const apiOf = async (role: DemoRole) => (await enterDemo(server.url, role)).api;

/** The address of a list with a ride chosen, so that its map shows a taxi. */
async function withRideChosen(role: DemoRole, path: string) {
  const jobIds = await jobIdsByStatus(await apiOf(role));
  return `${path}?job=${jobIds.passenger_on_board ?? jobIds.en_route ?? jobIds.assigned}`;
}

/** A fresh demo has little to plan, and nothing has gone wrong yet. */
async function addBookingsAndMishaps() {
  const [company, provider] = [await apiOf('operator'), await apiOf('dispatcher')];
  const drivers = (await provider(membersApi.list)).items.filter(({ role }) => role === 'driver');
  const answered = async (toStatus: 'accepted' | 'rejected', scheduledAt: string, reason?: string) => {
    const body = { ...sampleRequest(), scheduledAt, providerOrgId: drivers[0]!.orgId };
    const { id, version } = await company(jobsApi.create, { body });
    return provider(jobsApi.advance, { params: { id }, body: { toStatus, version, reason } });
  };

  const now = toInstant(Date.now());
  const morning = fromWallClock(wallClock(addMs(now, DAY), ZONE).date, '07:30', ZONE);
  for (let n = 0; n < 14; n++) {
    const { id, version } = await answered('accepted', addMs(morning, n * HOUR));
    const driverId = drivers[(n * 3) % drivers.length]!.id;
    if (n % 4 < 3) await provider(jobsApi.pencil, { params: { id }, body: { version, driverId } });
  }
  await answered('rejected', now, 'No car available');
  await answered('accepted', addMs(now, -40 * MINUTE));
}

async function operator() {
  const page = await openAs('operator', DESK);
  await shoot(page, 'requests', await withRideChosen('operator', '/requests'));
  await addBookingsAndMishaps();
  await shoot(page, 'attention', '/attention');
  await shoot(page, 'table', '/table');
  await shoot(page, 'providers', '/providers');
  await shoot(page, 'scorecards', '/scorecards');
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
  await shoot(page, 'plan', '/plan');
  await shoot(page, 'incoming', '/inbox/incoming');
  await press(page, 'Accept');
  await page.getByRole('button', { name: /^Assign to/ }).waitFor();
  await shoot(page, 'assign');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot(page, 'live-map', '/map');
  await page.context().close();
}

async function driver() {
  const page = await openAs('driver', SHARP_PHONE);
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
  await page.context().close();
}

/** A job for a provider with no account: what the taxi sees on its link, and the operator meanwhile. */
async function jobByLink() {
  const api = await apiOf('operator');
  const { items } = await api(directoryApi.list);
  const { providerOrgId } = items.find(({ name }) => name.endsWith(' Burgos'))!;
  const trip = requestDetails({
    caseRef: 'EXP-204519',
    pickupAddress: 'Calle de Vitoria 120, Burgos',
    pickupLat: 42.3478,
    pickupLng: -3.6775,
    destAddress: 'Plaza Mayor 1, Lerma',
    destLat: 42.0264,
    destLng: -3.7552,
  });
  const params = { id: (await api(jobsApi.create, { body: { ...trip, providerOrgId } })).id };

  const phone = await openAs('driver', SHARP_PHONE);
  await phone.goto(`/j/${(await api(jobLinksApi.create, { params })).token}`);
  await press(phone, 'English');
  await phone.getByRole('button', { name: 'Accept' }).waitFor();
  await savePicture(phone, 'link-offer');
  await press(phone, 'Accept');
  await phone.getByLabel('name').fill('Paco Medina');
  await phone.getByLabel('Plate').fill('4821 KLM');
  await press(phone, 'Confirm');
  await phone.getByRole('link', { name: 'Navigate' }).waitFor();
  await savePicture(phone, 'link-ride');

  await api(messagesApi.write, { params, body: { text: 'She is waiting in the café.', shared: true } });
  await shoot(await openAs('operator', DESK), 'job-by-link', `/jobs/${params.id}`);
}

try {
  await operator();
  await dispatcher();
  await driver();
  await jobByLink();
} finally {
  await browser.close();
  await server.stop();
}
