import type { Page } from '@playwright/test';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import sharp from 'sharp';
import { complete } from '../apps/server/test/builders';
import { listProvider, orderFrom } from '../apps/server/test/job-links';
import { picture } from '../apps/server/test/pictures';
import { DESK, expect, expectAccessible, PHONE, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const entry = (page: Page, text: string) =>
  page.getByRole('list', { name: 'Messages' }).getByRole('listitem').filter({ hasText: text });

async function choosePhoto(page: Page, buffer: Buffer, label = 'Photo') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await choosing).setFiles({ name: 'toll.jpg', mimeType: 'image/jpeg', buffer });
}

test('a driver with no coverage answers a message in one tap, and never sees the note beside it', async ({
  team,
  open,
}) => {
  const job = await team.job('en_route');
  const [desk, phone] = await Promise.all([
    open(team.operator, `/jobs/${job.id}`, DESK),
    open(team.driver, '/my-jobs', PHONE),
  ]);
  await button(desk, 'Internal note').click();
  await desk.getByRole('textbox', { name: 'Internal note' }).fill('Her policy is in doubt');
  await button(desk, 'Save note').click();
  await button(desk, 'Message').click();
  await expect(desk.getByText('Taxis Norte and the driver will see it.')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Message' }).fill('She is in the café');
  await desk.keyboard.press('Enter');
  await expect(entry(desk, 'Her policy')).toContainText('Our office only');
  await expect(entry(desk, 'in the café')).toContainText('Shared');

  await expect(phone.getByText('She is in the café')).toBeVisible();
  await expect(phone.getByText('Her policy')).toHaveCount(0);
  await phone.context().setOffline(true);
  await button(phone, 'Understood').click();
  await expect(phone.getByText('Offline – 1 action pending')).toBeVisible();
  await expect(phone.getByText('She is in the café')).toHaveCount(0);
  await phone.context().setOffline(false);
  await expect(entry(desk, 'Understood')).toContainText('New');
  await desk.mouse.move(700, 400);
  for (const reader of [team.operator, team.driver])
    await expect.poll(async () => (await reader.api(messagesApi.conversations)).items).toEqual([]);
  await expectAccessible(desk, 'a job with messages');
});

test('a message that opens on an empty desk stays unread until someone is back', async ({ team, open }) => {
  const job = await team.job('en_route');
  const desk = await open(team.operator, '/attention', { prepare: (page) => page.clock.install() });
  await expect(desk.getByRole('tab', { name: /Alerts/ })).toBeVisible();
  await desk.clock.fastForward(11_000);
  await team.driver.api(messagesApi.write, { params: job, body: { text: 'Which exit?', shared: true } });
  await expect(entry(desk, 'Which exit?')).toBeVisible();
  await desk.clock.runFor(3000);
  await team.driver.api(messagesApi.write, { params: job, body: { text: 'Hello?', shared: true } });
  await expect(entry(desk, 'Hello?')).toBeVisible();
  const unread = async () => (await team.operator.api(messagesApi.conversations)).items;
  expect(await unread()).toMatchObject([{ unread: 2 }]);

  await desk.mouse.move(700, 400);
  await expect.poll(unread).toEqual([]);
});

test('a complaint about a finished job is opened by one office and resolved by the other', async ({
  team,
  open,
}) => {
  const path = `/jobs/${(await team.job('completed')).id}`;
  const [operator, dispatcher] = await Promise.all([
    open(team.operator, path, DESK),
    open(team.dispatcher, '/attention', PHONE),
  ]);
  await button(operator, 'Complaint').click();
  await operator.getByRole('textbox', { name: 'What went wrong?' }).fill('The driver smoked');
  await button(operator, 'Open complaint').click();

  await dispatcher.getByText('Unread message').click();
  await button(dispatcher, 'Resolve').click();
  await dispatcher.getByRole('textbox', { name: 'How was it resolved?' }).fill('We have apologised');
  await button(dispatcher, 'Resolve complaint').click();
  await expect(entry(operator, 'We have apologised')).toContainText('Resolved');
  await expect(button(operator, 'Resolve')).toHaveCount(0);
});

test('a photo is shrunk, waits through a restart without holding up a step, and reaches the statement', async ({
  team,
  open,
}) => {
  const job = await team.job('on_site');
  const phone = await open(team.driver, '/my-jobs', PHONE);
  await choosePhoto(phone, Buffer.from('not a picture'));
  await expect(phone.getByText('That file is not a picture')).toBeVisible();

  // The upload hangs, as on a weak signal.
  await phone.route('**/photos?at=*', () => undefined);
  const uploading = phone.waitForRequest('**/photos?at=*');
  await choosePhoto(phone, await picture(4000, 3000).jpeg().toBuffer());
  expect(await sharp((await uploading).postDataBuffer()!).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
  await button(phone, 'Passenger on board').click();
  const onServer = () => team.driver.api(jobsApi.get, { params: { id: job.id } });
  await expect.poll(async () => (await onServer()).status).toBe('passenger_on_board');
  await complete(team.driver, await onServer());

  const restarted = await phone.context().newPage();
  await phone.close();
  const sending = restarted.waitForResponse('**/photos?at=*');
  await restarted.goto('/app/my-jobs');
  expect((await sending).status()).toBe(201);

  const desk = await open(team.operator, '/statements', DESK);
  await desk.getByText('1 photo').click();
  await button(desk, 'Photo 1, by Marta Ruiz').click();
  await expect(button(desk, 'Save')).toBeEnabled();
  await expectAccessible(desk, 'a photo over its statement line');
});

test("a provider with no account answers and sends a photo on the job's link", async ({ world, open }) => {
  const operator = await world.found('assistance', 'Ruta Asistencia', 'Olga Prieto');
  const params = { id: (await orderFrom(operator, await listProvider(operator))).id };
  const { token } = await operator.api(jobLinksApi.create, { params });
  const page = await open(null, `/../j/${token}`, PHONE);
  await page.getByRole('button', { name: 'Aceptar' }).click();
  await page.getByLabel('Nombre del conductor').fill('Paco Medina');
  await page.getByLabel('Matrícula').fill('4821 KLM');
  await page.getByRole('button', { name: 'Confirmar' }).click();

  await button(page, 'Mensaje o foto para la compañía').click();
  await page.context().setOffline(true);
  await button(page, 'Salgo enseguida').click();
  await choosePhoto(page, await picture(2000, 1000).jpeg().toBuffer(), 'Foto');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await operator.api(photosApi.list, { params })).items)
    .toMatchObject([{ width: 1600 }]);
  await expect(page.getByText('La compañía ya lo tiene.')).toBeVisible();
  expect((await operator.api(messagesApi.list, { params })).items).toMatchObject([
    { authorName: 'Paco Medina', text: 'Salgo enseguida' },
  ]);
});
