import type { Page } from '@playwright/test';
import { MINUTE } from '@taxi/domain/common/time';
import { expect, newEmail, PHONE, test as base } from './support';
import { startServer } from './support/server';
import { signIn } from './support/sign-in';

// A server of its own, with nothing in it and its default limits.
const test = base.extend({
  server: [
    async ({ mailbox }, use) => {
      const server = await startServer('serve', { SMTP_URL: mailbox.url });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

test('a new company with a spreadsheet completes its first job, with no provider signing up', async ({
  open,
  mailbox,
}) => {
  test.setTimeout(5 * MINUTE);
  const taxisEmail = newEmail();
  const desk = await open(null);

  await test.step('the company signs up', async () => {
    await signIn(desk, mailbox, newEmail());
    await press(desk, 'Assistance company');
    await desk.getByLabel('Company name').fill('Ruta Asistencia');
    await desk.getByLabel('Tax ID').fill('B12345674');
    await desk.getByLabel('Your name').fill('Olga Prieto');
    await press(desk, 'Create company');
  });

  await test.step('it imports its list of taxis', async () => {
    const rows = [
      'Nombre;Teléfono;Email;Localidad',
      `Taxi Duero;600 111 224;${newEmail()};Soria`,
      `Taxi Bahía;600 111 222;${taxisEmail};Cádiz`,
    ];
    await desk.getByRole('link', { name: 'Providers', exact: true }).click();
    await press(desk, 'Import a spreadsheet');
    const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), press(desk, 'Choose a file')]);
    await chooser.setFiles({
      name: 'taxis.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
    });
    await press(desk, 'Import 2 providers');
    await expect(desk.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('a request goes to the taxi that covers the pickup', async () => {
    await desk.keyboard.press('n');
    await desk.getByLabel('Client name').fill('Carmen Vidal');
    await desk.getByLabel('Client phone').fill('600 111 999');
    await desk.getByLabel('Case reference').fill('EXP-1');
    for (const [name, place] of Object.entries({
      Pickup: '36.5201, -6.2801',
      Destination: '36.6850, -6.1261',
    })) {
      await desk.getByRole('combobox', { name }).fill(place);
      await desk.getByRole('option').first().click();
    }
    await expect(desk.getByTestId('provider')).toContainText('Taxi Bahía');
    await press(desk, 'Send request');
  });

  await test.step('the taxi does the job from the link in its e-mail', async () => {
    const [link] = /\/j\/\w+/.exec((await mailbox.next(taxisEmail)).text)!;
    const phone = await open(null, `/..${link}`, PHONE);
    await expect(phone.getByRole('heading')).toHaveText('Cádiz → Jerez de la Frontera');
    await press(phone, 'Aceptar');
    await phone.getByLabel('Nombre del conductor').fill('Paco Medina');
    await phone.getByLabel('Matrícula').fill('4821 KLM');
    for (const step of [
      'Confirmar',
      'Ir a la recogida',
      'He llegado',
      'Pasajero a bordo',
      'Terminar el viaje',
    ])
      await press(phone, step);
    await phone.getByLabel('Distancia').fill('35');
    await phone.getByLabel('Importe').fill('48,50');
    await press(phone, 'Finalizar servicio');
  });

  await expect(desk.getByTestId('status')).toContainText('Completed');
  await expect(desk.getByTestId('job-details')).toContainText('€48.50');
});
