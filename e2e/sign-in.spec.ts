import { authApi } from '@taxi/domain/api/auth';
import { expect, newEmail, test } from './support';
import { untilStored } from './support/coverage';
import { signIn } from './support/sign-in';
import { createWorld } from './support/world';

test('Check 1, New provider: the Inbox is empty and the vehicle is listed as active', async ({
  open,
  mailbox,
}) => {
  const page = await open(null);
  await signIn(page, mailbox, newEmail());

  await page.getByRole('button', { name: 'Taxi provider' }).click();
  await page.getByLabel('Company name').fill('Taxis Norte');
  await page.getByLabel('Tax ID').fill('B12345675');
  await expect(page.getByText('not a valid Spanish tax ID')).toBeVisible();
  await page.getByLabel('Your name').fill('Diego Sanz');
  await page.getByRole('button', { name: 'Create company' }).click();

  await expect(page).toHaveURL(/\/inbox\/incoming$/);
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByLabel('Plate').fill('1234-ABC');
  await page.getByRole('radio', { name: '4' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: 'Done' })).toHaveCount(1);

  await page.getByRole('link', { name: 'Members and vehicles' }).click();
  await expect(page.getByRole('button', { name: '1234-ABC' })).toHaveText(/4 seats.*Active/);
});

test('a bad address and a wrong code are explained beside their fields', async ({ open, mailbox }) => {
  const page = await open(null);
  const email = newEmail();
  await page.getByLabel('E-mail').fill('not an address');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/Enter an e-mail address/);

  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').fill('00000000');
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
    'That code is wrong, used or expired. After five wrong tries, ask for a new one.',
  );

  const code = (await mailbox.nextCode(email)).toLowerCase();
  await page.getByLabel('Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('a link to a job opens it after signing in', async ({ open, mailbox, team }) => {
  const job = await team.job();
  const page = await open(null, `/jobs/${job.id}`);
  await signIn(page, mailbox, team.dispatcher.email);
  await expect(page).toHaveURL(new RegExp(`/jobs/${job.id}$`));
});

test('a Spanish browser gets Spanish, and the new account keeps it', async ({ open, mailbox }) => {
  const page = await open(null, '/', { locale: 'es-ES' });
  const email = newEmail();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect(page.getByText('Prueba la demo')).toBeHidden();
  await page.getByLabel('Correo electrónico').fill(email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Código').fill(await mailbox.nextCode(email));
  await expect(page.getByRole('heading', { name: 'Te damos la bienvenida' })).toBeVisible();
});

test('a session ended from another device returns to sign-in, and says why', async ({
  open,
  mailbox,
  world,
}) => {
  const operator = await world.found('assistance', 'Ruta Asistencia', 'Olga Prieto');
  const page = await open(null);
  await signIn(page, mailbox, operator.email);
  await expect(page.getByText('No requests yet')).toBeVisible();

  await operator.api(authApi.signOutOthers);
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('going back while founding a company asks before it drops what was typed', async ({ open, world }) => {
  const page = await open(await world.newUser(), '/onboarding');
  await page.getByRole('button', { name: /^Taxi provider/ }).click();
  await page.getByLabel('Company name').fill('Taxis Sur');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Taxi provider/ })).toBeVisible();
});

test('on a public server, a stranger is told how to get in, and a partner invite lets them', async ({
  ownServer,
  open,
  mailbox,
}) => {
  // With no DATABASE_URL, so that the embedded database meets a browser too.
  const server = await ownServer({ FOUNDERS: '@example.com', DATABASE_URL: '' });
  const admin = await createWorld({ url: server.url, mailbox }).found('assistance', 'Ruta', 'Olga Prieto');
  const page = await open(null, '/', { baseURL: server.url });
  await page.getByLabel('E-mail').fill('ana@refused.example');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/refused to send/);

  const email = 'diego@taxis.example';
  await page.getByLabel('E-mail').fill(email);
  await page.keyboard.press('Enter');
  await untilStored(page, email);
  await page.reload();
  await page.getByLabel('Code').fill(await mailbox.nextCode(email));
  await expect(page.getByText('This server is by invitation')).toBeVisible();

  const desk = await open(null, '/team?tab=links', { baseURL: server.url });
  await signIn(desk, mailbox, admin.email);
  await desk.getByRole('button', { name: 'Invite a partner' }).click();
  await desk.getByLabel('E-mail').fill(email);
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('dialog', { name: 'Invite sent' })).toBeVisible();

  await page.getByRole('button', { name: 'Check again' }).click();
  await page.getByRole('button', { name: /^Taxi provider/ }).click();
  await page.getByLabel('Company name').fill('Taxis Sur');
  await page.getByLabel('Tax ID').fill('B12345674');
  await page.getByLabel('Your name').fill('Diego Sanz');
  await page.getByRole('button', { name: 'Create company' }).click();
  await expect(desk.getByText('Taxis Sur')).toBeVisible();
});
