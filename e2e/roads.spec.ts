import { locationApi } from '@taxi/domain/api/location';
import { roadsApi } from '@taxi/domain/api/roads';
import { advance } from '../apps/server/test/builders';
import { OsmWriter } from '../apps/server/test/osm-writer';
import { expect, test } from './support';
import { button, jobRow, readJob } from './support/jobs';
import { setFlatTariff } from './support/taxi';

/** A made-up A-15 that runs due north for 100 km, so that the estimate would be a quarter too long. */
const post = (km: number) => ({ lat: 41 + km / 111.2, lng: -2.45 });

function writeMotorway(path: string) {
  const map = new OsmWriter(path);
  const ids = Array.from({ length: 101 }, (_, km) => km + 1);
  for (const [km, id] of ids.entries())
    map.node(id, post(km), { highway: 'milestone', ref: 'A-15', distance: String(km) });
  map.flush();
  map.way(1, ids, { highway: 'trunk', ref: 'A-15' });
  map.close();
}

test('once the map is imported, a breakdown on a motorway is found, priced, assigned and timed by road', async ({
  server,
  team,
  open,
}, testInfo) => {
  await setFlatTariff(team);
  const page = await open(team.operator, '/requests/new');
  const field = (name: string) => page.getByRole('combobox', { name, exact: true });
  await field('Pickup').fill('A-15 km 10');
  await expect(page.getByText('import-map spain')).toBeVisible();

  const file = testInfo.outputPath('soria.osm.pbf');
  writeMotorway(file);
  await server.run('import-map', file);
  const [from, to] = [post(10), post(50)];
  const body = { pickupLat: from.lat, pickupLng: from.lng, destLat: to.lat, destLng: to.lng, passengers: 1 };
  await expect.poll(() => team.operator.api(roadsApi.quote, { body })).toMatchObject({ source: 'roads' });

  await page.getByLabel('Client name').fill('Carmen Vidal');
  await page.getByLabel('Client phone').fill('600111222');
  await page.getByLabel('Case reference').fill('EXP-15');
  await field('Pickup').fill('a15 km 10 sentido Soria');
  await field('Pickup').press('Tab');
  await expect(field('Pickup')).toHaveValue('A-15 km 10, sentido Soria');
  await field('Destination').fill(`${to.lat.toFixed(5)}, ${to.lng.toFixed(5)}`);
  await field('Destination').press('Tab');
  await expect(page.getByTestId('quote')).toHaveText(/^40\skm.*About €66\.55By road$/);
  await page.getByRole('button', { name: 'Send request' }).click();
  await button(page, 'Confirm the pin').click();
  await page.waitForURL(/job=/);
  const job = { id: new URL(page.url()).searchParams.get('job')! };

  const pings = [{ ...post(95), at: new Date().toISOString() }];
  await team.driver.api(locationApi.ping, { body: { pings } });
  const inbox = await open(team.dispatcher, '/inbox/incoming');
  await expect(jobRow(inbox, job)).toContainText(/Rough pickup pin.*40\skm.*€66\.55/);
  await button(jobRow(inbox, job), 'Accept').click();
  await expect(inbox.getByRole('radio', { name: /Marta Ruiz 85\skm.*by road/ })).toBeChecked();
  await inbox.getByRole('button', { name: /Assign.*Marta Ruiz/ }).click();
  await expect(inbox.getByRole('dialog')).toHaveCount(0);

  await advance(team.driver, await readJob(team, job), 'en_route');
  await expect(jobRow(page, job)).toContainText('Will be late');
});
