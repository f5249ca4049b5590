import { alertsApi } from '@taxi/domain/api/jobs';
import { MINUTE } from '@taxi/domain/common/time';
import { addVehicle, advance, assign } from '../apps/server/test/builders';
import { expect, test } from './support';
import { launchOptions } from './support/browser';
import { openOnLine, untilInstalled, untilOpenJobsStored, untilStored } from './support/coverage';
import { countShown, notificationsOf, push, workerOf } from './support/notifications';

const NOTIFIED = { permissions: ['notifications'], serviceWorkers: 'allow' as const };

// The whole browser, because the headless shell shows no notifications.
test.use({ launchOptions });

test('2. Request arrives', async ({ team, open }) => {
  const page = await open(team.dispatcher, '/inbox/incoming', NOTIFIED);
  await untilInstalled(page);
  await untilStored(page, 'alerts-since');
  await expect(page.getByText('Notifications are off')).toBeHidden();

  const shown = await countShown(page);
  const job = await team.job('received');
  await expect.poll(shown, { timeout: 10_000 }).toBe(1);
  expect(await notificationsOf(page)).toEqual([
    {
      title: 'New job',
      body: expect.stringMatching(/^Pickup \d\d:\d\d – Calle de Alcalá 12, Madrid$/),
      silent: false,
    },
  ]);
  await expect(page.getByText(job.pickupAddress).first()).toBeVisible();
  await expect(page.getByText('Received').first()).toBeVisible();

  // Its push, arriving second, neither adds a notification nor rings again.
  const [alert] = (await team.dispatcher.api(alertsApi.list)).items;
  await push(page, { title: 'New job', body: 'Pushed', data: { alertId: alert!.id, jobId: job.id } });
  expect(await notificationsOf(page)).toEqual([{ title: 'New job', body: 'Pushed', silent: true }]);
});

test('a Web Push shows, and a tap on it opens the job', async ({ team, open }) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/settings', NOTIFIED);
  await untilInstalled(page);
  await push(page, {
    title: 'Job changed',
    body: 'Pickup 10:30',
    data: { alertId: 'pushed', jobId: job.id },
  });
  expect(await notificationsOf(page)).toEqual([
    { title: 'Job changed', body: 'Pickup 10:30', silent: false },
  ]);

  await (
    await workerOf(page)
  ).evaluate(`
    registration.getNotifications().then(([notification]) =>
      dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page).toHaveURL(new RegExp(`/jobs/${job.id}$`));
  await expect.poll(() => notificationsOf(page)).toEqual([]);
});

test('with notifications denied and no socket, the Inbox warns and polls every 60 s', async ({
  team,
  open,
}) => {
  const page = await open(team.dispatcher, '/inbox/incoming', {
    async prepare(window) {
      await window.clock.install();
      await window.routeWebSocket('**/ws', (socket) => socket.close());
    },
  });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await untilOpenJobsStored(page);
  await untilStored(page, 'alerts-since');

  const job = await team.job('received');
  await page.clock.fastForward(MINUTE);
  await expect(page.getByRole('button', { name: /^Accept/ }).first()).toBeVisible();
  await page.getByText('Open', { exact: true }).click();
  await expect(page).toHaveURL(new RegExp(job.id));
});

test("jobs cancelled and reassigned while the driver's socket is down leave the list, with an alert", async ({
  team,
  world,
  open,
}) => {
  const colleague = await world.join(team.dispatcher, 'driver', 'Iker Sanz');
  const cancelled = await team.job('assigned', { pickupAddress: 'Calle de Goya 48, Madrid' });
  const reassigned = await team.job('assigned', { pickupAddress: 'Gran Vía 1, Madrid' });
  const { page, line } = await openOnLine(open, team.driver, '/my-jobs');
  await expect(page.getByText(reassigned.pickupAddress)).toBeVisible();
  await untilStored(page, 'alerts-since');

  line.set('cut');
  await advance(team.operator, cancelled, 'cancelled', { reason: 'The client found a lift' });
  await assign({ ...team, driver: colleague, vehicle: await addVehicle(team.dispatcher) }, reassigned);
  await expect(page.getByText('Offline – no actions pending')).toBeVisible();
  line.set('open');

  await expect(page.getByText('No jobs right now')).toBeVisible();
  await expect(page.getByText('Job cancelled')).toBeVisible();
  await expect(page.getByText('Job reassigned')).toBeVisible();
  await expect(page.getByText('Job assigned to you')).toBeHidden();
});
