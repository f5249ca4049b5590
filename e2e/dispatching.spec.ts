import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { membersApi } from '@taxi/domain/api/orgs';
import { addVehicle, advance } from '../apps/server/test/builders';
import { expect, PHONE, test } from './support';
import { pressBrowserBack } from './support/browser-back';
import { button, jobRow, readJob } from './support/jobs';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('check 3: reject needs a reason', async ({ team, open }) => {
  const job = await team.job();
  const operator = await open(team.operator, '/requests', PHONE);
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);
  await expect(jobRow(operator, job)).toContainText('Received');

  await button(jobRow(page, job), 'Reject').click();
  await button(page, 'Reject job').click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveAttribute('aria-invalid', 'true');
  expect((await readJob(team, job)).status).toBe('received');

  await page.getByRole('textbox', { name: 'Reason' }).fill('Snow on the pass');
  await button(page, 'Reject job').click();
  await expect(jobRow(operator, job)).toContainText('Rejected');
  await expect(jobRow(operator, job)).toContainText('Snow on the pass');
  await expect(jobRow(page, job)).toBeHidden();
});

test('check 4: seat check', async ({ team, open }) => {
  await addVehicle(team.dispatcher, { plate: '7777-VAN', model: 'Mercedes Vito', seats: 7 });
  const job = await team.job('accepted', { passengers: 6 });
  const page = await open(team.dispatcher, '/inbox/active', PHONE);

  await button(jobRow(page, job), 'Assign').click();
  const fourSeater = page.getByRole('radio', { name: '1234-ABC' });
  await expect(fourSeater).toBeDisabled();
  await expect(fourSeater).toContainText('Not enough seats');
  await expect(page.getByRole('radio', { name: '7777-VAN' })).toBeChecked();
});

test('check 5: driver job limit', async ({ team, open }) => {
  for (let held = 0; held < 3; held++) await team.job('assigned');
  const job = await team.job('accepted');
  const page = await open(team.dispatcher, '/inbox/active', PHONE);

  await button(jobRow(page, job), 'Assign').click();
  const driver = page.getByRole('radio', { name: 'Marta Ruiz' });
  await expect(driver).toBeDisabled();
  await expect(driver).toContainText('3 jobs');
  await expect(driver).toContainText('At the job limit');
  await expect(button(page.getByRole('dialog'), 'Assign')).toBeDisabled();
});

test('check 8: vehicle change', async ({ team, open }) => {
  await addVehicle(team.dispatcher, { plate: '5678-DEF' });
  const job = await team.job('en_route');
  const page = await open(team.driver, `/jobs/${job.id}`, PHONE);

  await button(page, 'Change vehicle').click();
  await page.getByRole('radio', { name: '5678-DEF' }).click();
  await page.getByRole('radio', { name: 'Breakdown' }).click();
  await button(page.getByRole('dialog'), 'Change vehicle').click();

  const details = page.getByTestId('job-details');
  await expect(details.getByText('5678-DEF', { exact: true })).toBeVisible();
  await expect(details.getByRole('listitem').filter({ hasText: 'Breakdown' })).toContainText(
    'Vehicle changed from 1234-ABC to 5678-DEF',
  );
  expect((await readJob(team, job)).events).toContainEqual(
    expect.objectContaining({ type: 'vehicle_change', toValue: '5678-DEF', reason: 'Breakdown' }),
  );
});

test('check 12: concurrent edit', async ({ team, world, open }) => {
  const colleague = await world.join(team.dispatcher, 'dispatcher', 'Elena Gil');
  const job = await team.job('accepted');
  const first = await open(team.dispatcher, '/inbox/active', PHONE);
  const second = await open(colleague, '/inbox/active', PHONE);
  for (const page of [first, second]) {
    await button(jobRow(page, job), 'Assign').click();
    await expect(button(page, 'Assign to Marta Ruiz')).toBeEnabled();
  }

  await button(first, 'Assign to Marta Ruiz').click();
  // The job has refreshed beneath the second sheet, which must still send the version that it opened with.
  await expect(jobRow(second, job)).toContainText('Marta Ruiz');
  await button(second, 'Assign to Marta Ruiz').click();

  await expect(second.getByText('This job was updated by someone else.')).toBeVisible();
  await expect(second.getByRole('dialog')).toBeHidden();
  expect((await readJob(team, job)).events.filter(({ type }) => type === 'assignment')).toHaveLength(1);
});

test('a typed reason outlives Back, and a conflict that leaves the job open', async ({ team, open }) => {
  const job = await team.job('assigned');
  const page = await open(team.dispatcher, '/inbox/active', PHONE);
  await jobRow(page, job).click();
  await button(page, 'Cancel job').click();
  const sheet = page.getByRole('dialog', { name: 'Cancel the job' });
  await sheet.getByLabel('Reason', { exact: true }).fill('Snow on the pass');

  await pressBrowserBack(page);
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  // The key that saves elsewhere must not discard here.
  await page.keyboard.press('Control+Enter');
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Keep editing').click();

  await advance(team.driver, job, 'en_route');
  await button(sheet, 'Cancel job').click();
  await expect(page.getByText('This job was updated by someone else.')).toBeVisible();
  await expect(button(sheet, 'Cancel job')).not.toHaveAttribute('aria-busy', 'true');
  await button(sheet, 'Cancel job').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Snow on the pass');
  expect((await readJob(team, job)).status).toBe('cancelled');
});

test('incoming job to assigned in 2 taps, with the nearest driver chosen', async ({ team, world, open }) => {
  const job = await team.job();
  const nearer = await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  const at = new Date().toISOString();
  const [lat, lng] = [job.pickupLat, job.pickupLng];
  await team.driver.api(locationApi.ping, { body: { pings: [{ lat: lat + 0.08, lng, at }] } });
  await nearer.api(locationApi.ping, { body: { pings: [{ lat: lat + 0.01, lng, at }] } });
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);

  await button(jobRow(page, job), 'Accept').tap();
  await expect(page.getByRole('radio', { name: 'Raúl Vega' })).toContainText('1.1 km');
  await button(page, 'Assign to Raúl Vega').tap();

  await expect.poll(() => readJob(team, job)).toMatchObject({ status: 'assigned', driverId: nearer.id });
});

test('an owner-driver takes an incoming job in 1 tap', async ({ team, open }) => {
  await team.dispatcher.api(membersApi.update, {
    params: { id: team.dispatcher.id },
    body: { drives: true },
  });
  await team.dispatcher.api(authApi.updateMe, { body: { onDuty: true } });
  const job = await team.job();
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);

  await button(jobRow(page, job), 'Accept and take it').tap();

  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ status: 'assigned', driverId: team.dispatcher.id });
  await expect(button(page, 'Go to pickup')).toBeVisible();
});

test('reject with a reason in 3 taps', async ({ team, open }) => {
  const job = await team.job();
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);

  await button(jobRow(page, job), 'Reject').tap();
  await page.getByRole('radio', { name: 'Too far away' }).tap();
  await button(page, 'Reject job').tap();

  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ status: 'rejected', rejectReason: 'Too far away' });
});

test('a cancellation keeps a typed reason, and ignores a charge that is no longer shown', async ({
  team,
  open,
}) => {
  const job = await team.job('accepted');
  const page = await open(team.dispatcher, `/jobs/${job.id}`, PHONE);
  await button(page, 'Cancel job').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Road closed');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await page.getByRole('radio', { name: 'No-show' }).click();
  await page.getByRole('textbox', { name: 'Charge' }).fill('ten');
  await page.getByRole('radio', { name: 'Nothing to charge' }).click();
  await button(page.getByRole('dialog'), 'Cancel job').click();

  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ cancelReason: 'Road closed', cancelChargeEur: null });
});

test('a desk works the Inbox from the keyboard, and a new job never takes the selection', async ({
  team,
  world,
  open,
}) => {
  await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  const older = await team.job('received', { caseRef: 'EXP-OLDER' });
  await team.job('received', { caseRef: 'EXP-NEWER' });
  const page = await open(team.dispatcher, '/inbox/incoming');
  const details = page.getByTestId('job-details');
  await expect(details).toContainText('EXP-NEWER');
  await expect(page).toHaveTitle(/^\(2\) Inbox/);

  await page.keyboard.press('ArrowDown');
  await expect(details).toContainText('EXP-OLDER');
  await team.job();
  await expect(page).toHaveTitle(/^\(3\) Inbox/);
  await page.keyboard.press('a');
  await expect(page.getByRole('radio', { name: 'Marta Ruiz' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Assign to Raúl Vega')).toBeEnabled();
  await page.keyboard.press('Control+Enter');

  await expect(details.getByTestId('status')).toContainText('Assigned');
  expect(await readJob(team, older)).toMatchObject({ status: 'assigned', driverName: 'Raúl Vega' });
  await expect(page).toHaveTitle(/^\(2\) Inbox/);

  // The socket can bring the change before the answer closes the sheet, which holds the keys until then.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('j');
  await expect(details.getByTestId('status')).toContainText('Received');
  await page.keyboard.press('r');
  await expect(page.getByRole('radio', { name: 'No driver available' })).toBeFocused();
  await page.keyboard.press('Space');
  await page.keyboard.press('Control+Enter');
  await expect(details.getByTestId('status')).toContainText('Rejected');
});

test('a new job rings until someone sees it', async ({ team, open }) => {
  const page = await open(team.dispatcher, '/inbox/active', {
    ...PHONE,
    prepare: async (page) => {
      await page.clock.install();
      await page.addInitScript(() => {
        const { start } = OscillatorNode.prototype;
        OscillatorNode.prototype.start = function (when) {
          sessionStorage.notes = Number(sessionStorage.notes ?? 0) + 1;
          start.call(this, when);
        };
      });
    },
  });
  const notesPlayed = () => page.evaluate(() => Number(sessionStorage.notes ?? 0));
  await page.getByText('No active jobs').click();

  const job = await team.job();
  await expect.poll(notesPlayed).toBeGreaterThan(0);
  const firstRing = await notesPlayed();
  await page.clock.fastForward(6000);
  expect(await notesPlayed()).toBeGreaterThan(firstRing);

  await page.getByRole('tab', { name: 'Incoming' }).click();
  await jobRow(page, job).hover();
  await page.keyboard.press('Shift');
  const whenSeen = await notesPlayed();
  await page.clock.fastForward(6000);
  expect(await notesPlayed()).toBe(whenSeen);
});

test('a booking pencilled in for an off-duty driver is theirs when it is assigned', async ({
  team,
  world,
  open,
}) => {
  const resting = await world.join(team.dispatcher, 'driver', 'Raúl Vega');
  await resting.api(authApi.updateMe, { body: { onDuty: false } });
  const job = await team.job('received', { scheduledAt: inHours(20) });
  const page = await open(team.dispatcher, '/inbox/incoming', PHONE);

  await button(jobRow(page, job), 'Accept').click();
  await expect(page.getByRole('radio', { name: 'Raúl Vega' })).toContainText('Off duty');
  await button(page, 'Pencil in').click();
  await page.getByRole('radio', { name: 'Raúl Vega' }).click();
  await button(page, 'Pencil in').click();
  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ status: 'accepted', pencilledDriverId: resting.id });

  await resting.api(authApi.updateMe, { body: { onDuty: true } });
  await page.getByRole('tab', { name: 'Active' }).click();
  await button(jobRow(page, job), 'Assign').click();
  await expect(page.getByRole('radio', { name: 'Raúl Vega' })).toBeChecked();
});

test('the operator asks to cancel a ride, and the dispatcher confirms with a charge', async ({
  team,
  open,
}) => {
  const job = await team.job('en_route');
  const operator = await open(team.operator, `/jobs/${job.id}`, PHONE);
  const dispatcher = await open(team.dispatcher, `/jobs/${job.id}`, PHONE);

  await button(operator, 'Ask to cancel').click();
  await operator.getByRole('radio', { name: 'Car repaired on the spot' }).click();
  await button(operator, 'Send the request to cancel').click();

  await button(dispatcher, 'Confirm cancellation').click();
  await dispatcher.getByRole('radio', { name: 'Late cancellation' }).click();
  await dispatcher.getByRole('textbox', { name: 'Charge' }).fill('12,50');
  await button(dispatcher.getByRole('dialog'), 'Cancel job').click();

  await expect(
    operator.getByText('Car repaired on the spot · Late cancellation · Charge €12.50'),
  ).toBeVisible();
});

test('the Inbox flags a job due without a driver, and one whose driver is deactivated', async ({
  team,
  open,
}) => {
  const driverless = await team.job('accepted');
  const job = await team.job('assigned');
  const page = await open(team.dispatcher, '/inbox/active', PHONE);
  await expect(jobRow(page, driverless)).toContainText('Needs a driver');
  await expect(jobRow(page, job)).toContainText('Marta Ruiz');

  await team.dispatcher.api(membersApi.update, { params: { id: team.driver.id }, body: { active: false } });

  await expect(jobRow(page, job)).toContainText('Driver deactivated');
});

test('a late report reaches the timeline with what the driver typed', async ({ team, open }) => {
  const job = await team.job('passenger_on_board');
  await advance(team.dispatcher, job, 'cancelled', { reason: 'Breakdown' });
  const page = await open(team.dispatcher, `/jobs/${job.id}`, PHONE);
  await expect(page.getByText('Cancelled by Taxis Norte')).toBeVisible();

  const completion = { distanceKm: 41.5, fareEur: 63 };
  await team.driver.api(jobsApi.lateReport, { params: { id: job.id }, body: { completion } });

  const report = page
    .getByRole('list', { name: 'Timeline' })
    .getByRole('listitem')
    .filter({ hasText: 'Late report' });
  await expect(report).toContainText('Distance: 41.5 km');
  await expect(report).toContainText('Fare: €63.00');
});
