import { directoryApi } from '@taxi/domain/api/directory';
import { jobsApi } from '@taxi/domain/api/jobs';
import { requestDetails } from '../apps/server/test/builders';
import { expect, newEmail, PHONE, test } from './support';

test('a listed provider claims its record, and finds its request in the Inbox', async ({
  world,
  mailbox,
  open,
}) => {
  const [operator, paco] = await Promise.all([
    world.found('assistance', 'Ruta Asistencia', 'Olga Prieto'),
    world.newUser(),
  ]);
  const { providerOrgId } = await operator.api(directoryApi.create, {
    body: { name: 'Taxi Paco', email: paco.email },
  });
  await operator.api(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
  await mailbox.next(paco.email);

  const page = await open(paco, '/onboarding', PHONE);
  await page.getByRole('button', { name: 'I already get jobs by link' }).click();
  await page.getByRole('button', { name: 'Send me the code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(await mailbox.nextCode(paco.email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('dialog')).toContainText('Ruta Asistencia');
  await page.getByLabel('Tax ID').fill('B12345674');
  await page.getByLabel('Your name').fill('Paco Gil');
  await page.getByRole('button', { name: 'This is me' }).click();
  await expect(page).toHaveURL(/inbox/);
  await expect(page.getByText('Alcalá de Henares').first()).toBeVisible();
});

test("an admin invites a spreadsheet's column of colleagues", async ({ world, mailbox, open }) => {
  const admin = await world.found('assistance', 'Ruta Asistencia', 'Olga Prieto');
  const [ana, eva] = [newEmail(), newEmail()];
  const page = await open(admin, '/team');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Invite several people' }).click();
  await page.getByLabel('Their addresses').fill(`Nombre\tCorreo\nAna\t${ana}\nEva\t${eva}\nLuis\tluis@`);
  await page.getByRole('button', { name: 'Send 2 invites' }).click();
  await expect(page.getByRole('dialog', { name: '2 people invited' })).toContainText('luis@');
  expect((await mailbox.next(eva)).subject).toContain('Ruta Asistencia');
});
