import { advance } from '../apps/server/test/builders';
import { expect, PHONE, test } from './support';
import { untilStored } from './support/coverage';
import { button, jobRow, readJob } from './support/jobs';

test('a job is cancelled while its passenger boards out of coverage, and the ride is still paid', async ({
  open,
  team,
}) => {
  const job = await team.job('on_site');
  const phone = await open(team.driver, '/', PHONE);
  await button(phone, 'Passenger on board').waitFor();
  await phone.context().setOffline(true);
  await button(phone, 'Passenger on board').click();
  await untilStored(phone, '"isSpare":true');
  await advance(team.dispatcher, job, 'cancelled', { reason: 'No news' });
  const company = await open(team.operator, '/requests?view=open');
  await expect(jobRow(company, job)).toContainText('Has no taxi');
  await phone.context().setOffline(false);
  await expect(jobRow(company, job)).toContainText('Already picked up');

  const desk = await open(team.dispatcher, `/jobs/${job.id}`);
  await expect(desk.getByText('Marta Ruiz has the passenger on board')).toBeVisible();

  await button(phone, 'Got it').click();
  await phone.getByRole('link', { name: '2 actions not sent' }).click();
  await phone.getByRole('link', { name: 'Enter the ride' }).click();
  await phone.getByRole('textbox', { name: 'Distance', exact: true }).fill('120');
  await phone.getByRole('textbox', { name: 'Fare', exact: true }).fill('150');
  await button(phone, 'Complete job').click();

  await button(desk, 'Accept and bill').click();
  await button(desk.getByRole('dialog'), 'Accept and bill').click();
  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ completion: { fareEur: 150 }, needsTaxi: false });
});
