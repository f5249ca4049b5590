import type { Page } from '@playwright/test';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { NewRequest } from '@taxi/domain/jobs/inputs';
import { advance } from '../apps/server/test/builders';
import { listProvider, orderFrom, takeAs } from '../apps/server/test/job-links';
import { startRelay } from '../apps/server/test/tcp-relay';
import { expect, expectAccessible, PHONE, test } from './support';
import type { World } from './support/world';

const MAX_PAGE_BYTES = 100_000;

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const bytesLoaded = (page: Page, size: 'decodedBodySize' | 'encodedBodySize') =>
  page.evaluate(
    (measure) =>
      performance
        .getEntries()
        .filter((entry) => entry instanceof PerformanceResourceTiming)
        .filter(({ name }) => name.includes('/j/'))
        .reduce((sum, file) => sum + file[measure], 0),
    size,
  );

async function order(world: World, details: Partial<NewRequest> = {}) {
  const operator = await world.found('assistance', 'Ruta Asistencia', 'Olga Prieto');
  const provider = await listProvider(operator, { name: 'Taxi Paco', phone: '611 222 333' });
  const { id } = await orderFrom(operator, provider, details);
  const newLink = async () => `/j/${(await operator.api(jobLinksApi.create, { params: { id } })).token}`;
  return { operator, id, newLink, onServer: () => operator.api(jobsApi.get, { params: { id } }) };
}

test('a provider does a job on its link, through a stretch with no coverage', async ({
  world,
  open,
  server,
}) => {
  const stops = [{ address: 'Calle Mayor 3, Torrejón de Ardoz', lat: 40.458, lng: -3.479 }];
  const { newLink, onServer } = await order(world, { fixedPriceEur: 80, capEur: 60, stops });
  const link = await newLink();

  await test.step('a mail scanner learns nothing and changes nothing', async () => {
    const before = await onServer();
    expect(await (await fetch(server.url + link)).text()).toBe(
      await (await fetch(`${server.url}/j/x`)).text(),
    );
    expect(await onServer()).toEqual(before);
  });

  const line = await startRelay(server.url);
  const page = await open(null, `/..${link}`, {
    ...PHONE,
    baseURL: new URL(line.url).origin,
    serviceWorkers: 'allow',
    permissions: ['geolocation'],
    geolocation: { latitude: 40.41, longitude: -3.7 },
  });
  page.context().on('close', line.close);
  page.on('dialog', (dialog) => void dialog.accept());

  await expect(page.getByRole('heading')).toHaveText('Madrid → Torrejón de Ardoz → Alcalá de Henares');
  await expect(page.getByRole('main')).toContainText(/Precio cerrado80,00.*cobrar 20,00/);
  await expect(page.getByRole('main')).not.toContainText('Lucía');
  expect(await bytesLoaded(page, 'decodedBodySize')).toBeLessThan(MAX_PAGE_BYTES);
  await expectAccessible(page, 'an offer');

  await press(page, 'Aceptar');
  await page.getByLabel('Nombre del conductor').fill('Paco Medina');
  await press(page, 'Confirmar');
  await expect(page.getByLabel('Matrícula')).toHaveAccessibleDescription('Rellena este campo.');
  await page.getByLabel('Matrícula').fill('4821 klm');
  await press(page, 'Confirmar');
  await expect(page.getByRole('link', { name: 'Llamar', exact: true })).toHaveAttribute(
    'href',
    'tel:+34600111222',
  );
  const wholePage = await bytesLoaded(page, 'encodedBodySize');
  expect(wholePage).toBeGreaterThan(50_000);
  expect(wholePage).toBeLessThan(MAX_PAGE_BYTES);
  await expectAccessible(page, 'a ride on a link');
  await page.evaluate(() => navigator.serviceWorker.ready);

  line.set('cut');
  for (const step of ['Ir a la recogida', 'He llegado', 'Pasajero a bordo']) await press(page, step);
  await expect(page.getByRole('link', { name: 'Navegar' })).toHaveAttribute('href', /40\.458/);
  await press(page, 'En la parada 1');
  await press(page, 'Terminar el viaje');
  await page.getByLabel('Distancia').fill('36,5');
  const pad = page.getByRole('img', { name: 'Firma del cliente' });
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 30 }, targetPosition: { x: 200, y: 90 } });
  await expect(page.getByText('Cobra 20,00')).toBeVisible();
  await expectAccessible(page, 'a completion on a link');

  await page.reload();
  await expect(page.getByLabel('Distancia')).toHaveValue('36,5');
  await press(page, 'Finalizar servicio');
  await expect(page.getByText('Pendiente de enviar: 5')).toBeVisible();
  expect((await onServer()).status).toBe('assigned');

  line.set('open');
  await page.evaluate(() => dispatchEvent(new Event('online')));
  const download = page.waitForEvent('download');
  await press(page, 'Descargar la hoja de ruta');
  expect((await download).suggestedFilename()).toMatch(/^Hoja-de-ruta.*\.pdf$/);
  const job = await onServer();
  expect(job).toMatchObject({
    completion: { distanceKm: 36.5, fareEur: 80 },
    signature: expect.stringMatching(/^M/),
  });
  expect(job.stopTimes).toHaveLength(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lucía');
});

test('a ride that the company cancels after boarding is still reported and paid', async ({ world, open }) => {
  const { operator, id, newLink, onServer } = await order(world, { fixedPriceEur: 80 });
  let job = await takeAs(operator, await onServer());
  for (const step of ['en_route', 'on_site', 'passenger_on_board'] as const)
    job = await advance(operator, job, step);
  const page = await open(null, `/..${await newLink()}`, PHONE);
  await press(page, 'Terminar el viaje');
  await page.getByLabel('Distancia').fill('36,5');

  await advance(operator, job, 'cancelled', { reason: 'No news' });
  await press(page, 'He llevado al cliente');
  await press(page, 'Finalizar servicio');
  await expect(page.getByRole('status')).toContainText('ha recibido los datos de tu viaje');

  const desk = await open(operator, `/jobs/${id}`);
  await press(desk, 'Accept and bill');
  await desk.getByRole('dialog').getByRole('button', { name: 'Accept and bill' }).click();
  await expect.poll(onServer).toMatchObject({ completion: { distanceKm: 36.5, fareEur: 80 } });
});

test('a provider rejects a job in English, and a revoked link says so', async ({ world, open }) => {
  const { operator, id, newLink, onServer } = await order(world);
  const page = await open(null, `/..${await newLink()}`, { colorScheme: 'dark' });
  for (const name of ['English', 'Reject', 'Too far']) await press(page, name);
  await expectAccessible(page, 'rejecting at night');
  await press(page, 'Reject the job');
  await expect(page.getByRole('status')).toHaveText('You rejected this job');
  expect(await onServer()).toMatchObject({ rejectReason: 'Too far', needsTaxi: true });

  await operator.api(jobLinksApi.revoke, { params: { id } });
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('This link no longer works');
});

test('an operator sends the link by WhatsApp, then records the job from a phone call', async ({
  world,
  open,
}) => {
  const { operator, id } = await order(world);
  const desk = await open(operator, `/jobs/${id}`);
  await desk.context().route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  await expect(desk.getByText('No e-mail or SMS has gone to them')).toBeVisible();
  const chat = desk
    .context()
    .waitForEvent('request', (request) => request.url().startsWith('https://wa.me/'));
  await press(desk, 'Send by WhatsApp');
  expect(decodeURIComponent((await chat).url())).toMatch(
    /34611222333\?text=Ruta Asistencia pide un taxi.*\/j\/\w{32}$/s,
  );
  await desk.bringToFront();
  await expect(desk.getByText('No e-mail or SMS has gone to them')).toBeHidden();

  await press(desk, 'They accept by phone');
  await desk.getByLabel("Driver's name").fill('Paco Medina');
  await desk.getByRole('textbox', { name: 'Plate' }).fill('4821 KLM');
  await press(desk, 'Record for the provider');
  for (const status of ['En route', 'On site', 'Passenger on board'])
    await press(desk, `Mark for the driver: ${status}`);
  await press(desk, 'Complete for the driver');
  await desk.getByLabel('Distance').fill('34');
  await desk.getByLabel('Fare', { exact: true }).fill('52');
  await press(desk, 'Complete job');
  await expect(desk.getByTestId('status').first()).toContainText('Completed');
  await expect(desk.getByText('Olga Prieto, for the provider')).toHaveCount(6);
});
