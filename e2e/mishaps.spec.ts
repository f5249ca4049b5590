import type { Page } from '@playwright/test';
import { statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { monthAt } from '@taxi/domain/billing/month';
import { addMs, HOUR } from '@taxi/domain/common/time';
import { advance } from '../apps/server/test/builders';
import { DESK, expect, expectAccessible, PHONE, test } from './support';
import { untilStored } from './support/coverage';
import { reaches, readJob } from './support/job-on-server';
import { button } from './support/jobs';
import { signIn } from './support/sign-in';

const tap = (page: Page, name: string) => button(page, name).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test("a driver's slips are asked about or taken back, offline too, and a job can be handed back", async ({
  open,
  team,
}) => {
  const job = await team.job('assigned', { scheduledAt: addMs(new Date().toISOString(), 5 * HOUR) });
  const page = await open(team.driver, '/', PHONE);
  await tap(page, 'Go to pickup');
  await expect(page.getByText('This pickup is not until')).toBeVisible();
  await inSheet(page, 'Go to pickup').click();
  await reaches(team, job, 'en_route');

  await page.context().setOffline(true);
  await tap(page, 'Arrived at pickup');
  await tap(page, 'Passenger on board');
  await tap(page, 'Undo “Passenger on board”');
  await tap(page, 'Nobody here');
  await tap(page, 'Report no-show');
  await expect(page.getByText('No-show not sent yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('No-show reported at')).toBeVisible();
  expect(await readJob(team, job)).toMatchObject({ status: 'on_site', boardedAt: null });

  await tap(page, 'Hand back');
  await page.getByText('I am unwell').click();
  await tap(page, 'Hand it back');
  await expect(page.getByText('No jobs right now')).toBeVisible();
  expect(await readJob(team, job)).toMatchObject({ status: 'accepted', driverId: null });
});

test('a signed form outlives a cancellation and a sign-out, and the ride gets paid', async ({
  open,
  team,
  mailbox,
}) => {
  const job = await team.job('passenger_on_board');
  const phone = await open(team.driver, '/', PHONE);
  await tap(phone, 'Finish the ride');
  await field(phone, 'Distance').fill('120');
  await field(phone, 'Fare').fill('1.420');
  await tap(phone, 'Sign with a finger');
  const pad = phone.getByRole('img', { name: 'Area to sign in' });
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 80 }, targetPosition: { x: 250, y: 20 } });
  await tap(phone, 'Done');
  await untilStored(phone, '"signature":"M');
  await tap(phone, 'Back');

  await advance(team.dispatcher, job, 'cancelled', { reason: 'No news of the driver' });
  await expect(phone.getByText('No news of the driver')).toBeVisible();
  await phone.goto('/app/settings');
  await expect(phone.getByText('Job cancelled')).toBeVisible();
  await tap(phone, 'Got it');
  await expect(phone.getByText('Job cancelled')).toBeHidden();
  await tap(phone, 'Sign out');
  await inSheet(phone, 'Sign out').click();
  await signIn(phone, mailbox, team.driver.email);

  await phone.getByRole('link', { name: '1 action not sent' }).click();
  await expect(phone.getByRole('img', { name: "Passenger's signature" })).toBeVisible();
  await expectAccessible(phone, 'Not sent, with a form');
  const desk = await open(team.dispatcher, '/inbox/incoming', DESK);
  await tap(phone, 'Send');
  await expect(phone.getByText('Your dispatcher has it as a late report.')).toBeVisible();

  await desk
    .getByRole('status')
    .filter({ hasText: 'awaits your answer' })
    .getByRole('link', { name: 'Open' })
    .click();
  await tap(desk, 'Accept and bill');
  await inSheet(desk, 'Accept and bill').click();
  await expect(desk.getByText('Late report accepted')).toBeVisible();
  expect((await readJob(team, job)).signature).toMatch(/^M /);
  const month = monthAt(job.boardedAt!, job.timeZone);
  expect((await team.operator.api(statementsApi.get, { query: { month } })).lines).toMatchObject([
    { fareEur: 1420, warnings: ['late_report'] },
  ]);
});

test('a deactivated driver can still send the form that they had filled in', async ({ open, team }) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.driver, `/jobs/${job.id}/completion`, PHONE);
  await field(page, 'Distance').fill('12');
  await field(page, 'Fare').fill("21'75");
  await untilStored(page, "21'75");
  await team.dispatcher.api(membersApi.update, { params: team.driver, body: { active: false } });

  await tap(page, 'Send');
  await expect(page.getByText('Your dispatcher has it as a late report.')).toBeVisible();
  expect((await readJob(team, job)).events.at(-1)?.details?.report?.completion).toMatchObject({
    fareEur: 21.75,
  });
});

test('a dispatcher takes a step back, retimes another, and adds a forgotten charge', async ({
  open,
  team,
}) => {
  const job = await team.job('passenger_on_board');
  const page = await open(team.dispatcher, `/jobs/${job.id}`, DESK);
  await tap(page, 'Undo last step');
  await page.getByText('Tapped by mistake').click();
  await tap(page, 'Take it back');
  await expect(page.getByText('Taken back: Passenger on board')).toBeVisible();

  await tap(page, 'Correct a time');
  await page.getByText('Tapped late').click();
  await tap(page, 'Save the time');
  await expect(page.getByRole('dialog')).toBeHidden();

  await advance(team.dispatcher, await readJob(team, job), 'cancelled', { reason: 'Nobody came' });
  await tap(page, 'Add a charge');
  await page.getByRole('textbox', { name: /^Charge/ }).fill('18');
  await tap(page, 'Add the charge');
  await expect(page.getByText('Charge added after the cancellation')).toBeVisible();
  expect(await readJob(team, job)).toMatchObject({ cancelOutcome: 'no_show', cancelChargeEur: 18 });
});

test('a driver asks for a correction, which waits in the Inbox until it is made', async ({ open, team }) => {
  const job = await team.job('completed');
  const desk = await open(team.dispatcher, '/inbox/incoming', DESK);
  const phone = await open(team.driver, `/jobs/${job.id}`, PHONE);
  await tap(phone, 'Ask for a correction');
  await phone.getByRole('textbox').fill('Tolls were 12,30');
  await tap(phone, 'Send to the dispatcher');
  await expect(phone.getByText('Waiting for the dispatcher')).toBeVisible();

  await expect(desk.getByText('Marta Ruiz asks for a correction')).toBeVisible();
  await team.dispatcher.api(jobsApi.editCompletion, {
    params: job,
    body: { tollsEur: 12.3, version: job.version },
  });
  await expect(desk.getByText('Marta Ruiz asks for a correction')).toBeHidden();
  await expect(phone.getByText('Waiting for the dispatcher')).toBeHidden();
});
