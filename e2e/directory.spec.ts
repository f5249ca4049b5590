import { directoryApi } from '@taxi/domain/api/directory';
import { expect, expectAccessible, PHONE, test } from './support';

const SPREADSHEET = `Nombre;Teléfono;Localidad;Radio
Taxi Bahía;600111222;Cádiz;40
Taxi Sherry;600111223;Jerez;40
Taxi Duero;600111224;Soria;60
Taxi Perdido;600111225;Villaninguna;40`;

test('a company imports its providers, and a job in Cádiz is offered only around Cádiz', async ({
  world,
  open,
}) => {
  const operator = await world.found('assistance', 'Ruta Asistencia', 'Olga Prieto');
  const page = await open(operator, '/providers');
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const dialog = page.getByRole('dialog');

  await press('Import a spreadsheet');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({
    name: 'red.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SPREADSHEET, 'latin1'),
  });
  await expect(dialog).toContainText('The town “Villaninguna” is not known');
  await press('Import 3 providers');
  await expect(dialog).toHaveCount(0);
  await page.getByLabel('Find by name, town or phone').fill('jerez');
  await expect(page.getByRole('button', { name: /^Taxi / })).toHaveCount(1);
  await expectAccessible(page, 'providers');

  await page.goto('/app/requests/new');
  await page.getByLabel('Client name').fill('Carmen Vidal');
  await page.getByLabel('Client phone').fill('600111999');
  await page.getByLabel('Case reference').fill('EXP-1');
  await page.getByRole('combobox', { name: 'Pickup' }).fill('36.5201, -6.2801');
  await page.getByRole('option').first().click();
  await expect(page.getByTestId('provider')).toContainText(/Taxi Bahía.*About \d+ min away/);
  await page.getByTestId('provider').click();
  await press('Taxi Duero');
  await expect(page.getByTestId('provider')).toContainText('Out of its area');
  await press('Use the best: Taxi Bahía');
  await page.getByRole('combobox', { name: 'Destination' }).fill('36.4601, -6.2001');
  await page.getByRole('option').first().click();
  await press('Send request');

  await press('Send to another provider');
  await expect(dialog.getByRole('button', { name: /^Taxi / })).toHaveText([
    /Sherry/,
    /Duero.*Out of its area/s,
  ]);
  await dialog.getByRole('button', { name: 'Taxi Sherry' }).click();
  await expect(page.getByText('Sent to Taxi Sherry').first()).toBeVisible();
  await expect(page.getByTestId('job-details')).toContainText(/Provider\s*Taxi Sherry/i);
  await press('Send to another provider');
  await expect(dialog.getByRole('alert')).toContainText('No provider is left');
});

test('a provider sets its area and hours, and closes until tomorrow', async ({ team, open }) => {
  const page = await open(team.dispatcher, '/settings', PHONE);
  await page.getByRole('button', { name: 'Change area and hours' }).click();
  await page.getByRole('combobox', { name: 'Base' }).fill('Segovia');
  await page.getByRole('option').first().click();
  await page.getByRole('switch', { name: 'Open day and night' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch', { name: 'Closed until tomorrow' }).click();
  const asListed = async () => (await team.operator.api(directoryApi.list)).items[0];
  await expect.poll(asListed).toMatchObject({
    baseLabel: 'Segovia',
    radiusKm: 40,
    hours: [{ from: '08:00' }],
    closedUntil: expect.any(String),
  });

  await page.goto('/app/inbox/incoming');
  await page.getByRole('button', { name: 'Open now' }).click();
  await expect.poll(asListed).toMatchObject({ closedUntil: null });
});
