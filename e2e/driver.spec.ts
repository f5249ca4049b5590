import type { Page } from '@playwright/test';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { addMs, DAY, wallClock } from '@taxi/domain/common/time';
import { DriverStep } from '@taxi/domain/jobs/status';
import { expect, PHONE, test } from './support';
import { readJob, reaches } from './support/job-on-server';
import { button } from './support/jobs';
import { driveTo, fixArrives, moveTo, northOfPickup, PICKUP, WITH_GPS } from './support/taxi';

const tap = (page: Page, name: string) => button(page, name).click();

test('Check 6, status flow: three taps put three timed steps on the timeline', async ({ open, team }) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/', PHONE);
  for (const step of ['Go to pickup', 'Arrived at pickup', 'Passenger on board']) await tap(page, step);
  const { events } = await reaches(team, job, 'passenger_on_board');
  const steps = events.filter(({ toValue }) => DriverStep.safeParse(toValue).success);
  expect(steps.map(({ toValue }) => toValue)).toEqual(DriverStep.options);
  expect(events.map(({ type }) => type)).toContain('seen');

  await page.getByRole('link', { name: 'Details' }).click();
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText(
    ['En route', 'On site', 'Passenger on board'].map(
      (label, index) => wallClock(steps[index]!.at, 'Europe/Madrid').time + label,
    ),
  );
});

test('Check 11, location permission denied: the banner appears and steps succeed', async ({ open, team }) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/', { ...PHONE, permissions: [] });
  await tap(page, 'Go to pickup');
  await expect(page.getByText('The dispatcher cannot see you')).toBeInViewport();
  await tap(page, 'Arrived at pickup');
  const { events } = await reaches(team, job, 'on_site');
  expect(events.at(-1)).toMatchObject({ toValue: 'on_site', lat: null, lng: null });
});

test('with a GPS that never answers, a double tap is one step, sent with no coordinates', async ({
  open,
  team,
}) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/', {
    ...PHONE,
    permissions: ['geolocation'],
    async prepare(page) {
      await page.clock.install();
      await page.addInitScript(() => {
        navigator.geolocation.getCurrentPosition = () => {};
        navigator.geolocation.watchPosition = () => 1;
      });
    },
  });
  const step = button(page, 'Go to pickup');
  await expect(step).toBeEnabled();
  // With time stopped, no timeout can be what lets the tap through.
  await page.clock.pauseAt(Date.now() + 60_000);
  await step.dblclick({ delay: 50 });

  const { events } = await reaches(team, job, 'en_route');
  expect(events.findLast(({ type }) => type === 'status')).toMatchObject({
    toValue: 'en_route',
    lat: null,
    lng: null,
  });
  await page.clock.resume();
  await expect(page.getByRole('button', { name: 'Arrived at pickup' })).toBeEnabled();
  expect((await readJob(team, job)).status).toBe('en_route');
});

test('the position is sent during a ride only, unless the driver chooses otherwise', async ({
  open,
  team,
}) => {
  const lastPosition = async () => (await team.dispatcher.api(locationApi.drivers)).items[0]!.position;
  const job = await team.job('assigned');
  const page = await open(team.driver, '/', { ...PHONE, ...WITH_GPS });
  await fixArrives(page, PICKUP);
  expect(await lastPosition()).toBeNull();

  await tap(page, 'Go to pickup');
  expect((await reaches(team, job, 'en_route')).events.at(-1)).toMatchObject(PICKUP);
  await expect.poll(lastPosition).toMatchObject({ ...PICKUP, jobId: job.id });
  await driveTo(page, northOfPickup(100), 35);
  await expect.poll(lastPosition).toMatchObject({ ...northOfPickup(100), jobId: job.id });

  const { version } = await readJob(team, job);
  await team.dispatcher.api(jobsApi.advance, {
    params: { id: job.id },
    body: { toStatus: 'cancelled', reason: 'Car repaired', version },
  });
  await expect(page.getByText('No jobs right now')).toBeVisible();
  const pings: unknown[] = [];
  page.on('request', (request) => request.url().endsWith('/pings') && pings.push(request.postDataJSON()));
  await moveTo(page, northOfPickup(900), 35);
  await tap(page, 'Send my position once');
  await expect.poll(lastPosition).toMatchObject({ ...northOfPickup(900), jobId: null });
  await expect.poll(() => pings).toHaveLength(1);
});

test('the screen is kept awake from setting off', async ({ open, team }) => {
  await team.job('assigned');
  const page = await open(team.driver, '/', {
    ...PHONE,
    prepare: (page) =>
      page.addInitScript(
        'navigator.wakeLock.request = async (type) => void (document.body.dataset.awake = type)',
      ),
  });
  await expect(button(page, 'Go to pickup')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-awake');
  await tap(page, 'Go to pickup');
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'screen');
});

test('a driver sees needs and pencilled bookings, navigates, and reports a no-show', async ({
  open,
  team,
}) => {
  const job = await team.job('on_site', { needs: ['child_seat'] });
  const booking = await team.job('accepted', { scheduledAt: addMs(job.createdAt, 3 * DAY) });
  const page = await open(team.driver, '/', {
    ...PHONE,
    prepare: (page) =>
      page.addInitScript(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null))),
  });
  await expect(page.getByText('Child seat')).toBeVisible();
  await team.dispatcher.api(jobsApi.pencil, {
    params: { id: booking.id },
    body: { driverId: team.driver.id, version: booking.version },
  });
  await expect(page.getByText('Pencilled in for you')).toBeVisible();

  await tap(page, 'Navigate');
  await tap(page, 'Waze');
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened',
    /waze\.com\/ul\?ll=40\.417900%2C-3\.699500/,
  );

  await tap(page, 'Nobody here');
  await page.getByRole('radio', { name: 'No answer on the phone' }).tap();
  await tap(page, 'Report no-show');
  await expect(page.getByText('No-show reported at')).toBeVisible();
  await expect
    .poll(async () => (await readJob(team, job)).events.at(-1))
    .toMatchObject({ type: 'no_show', reason: 'No answer on the phone' });

  await page.goto('/app/settings');
  await expect(page.getByRole('switch', { name: /^On duty/ })).toBeDisabled();
});

test('a tap that cannot be stored does not show as taken', async ({ open, team }) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/my-jobs', PHONE);
  await expect(button(page, 'Go to pickup')).toBeEnabled();
  const mendDisk = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).startsWith('actions:')) return put.call(this, value, key);
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await tap(page, 'Go to pickup');
  await expect(page.locator('[data-sonner-toast][data-type=error]')).toBeVisible();
  await expect(page.getByText('Assigned', { exact: true })).toBeVisible();

  await mendDisk.evaluate((mend) => void mend());
  await tap(page, 'Go to pickup');
  await reaches(team, job, 'en_route');
});

test('on a slow disk the button answers at once, and the step shows when it is stored', async ({
  open,
  team,
}) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/my-jobs', PHONE);
  await expect(button(page, 'Go to pickup')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 30_000);
  const disk = await page.evaluateHandle(async () => {
    const opening = indexedDB.open('taxi-dispatch');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const store = opening.result.transaction('storage', 'readwrite').objectStore('storage');
    const state = { isBusy: true };
    (function occupy() {
      if (state.isBusy) store.count().onsuccess = occupy;
    })();
    return state;
  });
  await button(page, 'Go to pickup').tap();
  await expect(button(page, 'Go to pickup')).toBeDisabled();
  await expect(page.getByText('Assigned', { exact: true })).toBeVisible();

  await disk.evaluate((state) => (state.isBusy = false));
  await page.clock.resume();
  await expect(button(page, 'Arrived at pickup')).toBeEnabled();
  await reaches(team, job, 'en_route');
});

test('a step clears the news of its job, and brings its status back into view', async ({ open, team }) => {
  const page = await open(team.driver, '/my-jobs', {
    ...PHONE,
    viewport: { width: 360, height: 480 },
    permissions: [],
  });
  await expect(page.getByText('No jobs right now')).toBeVisible();
  await team.job('assigned');
  const news = page.getByText('Job assigned to you');
  // Under the pointer a message never times out.
  await news.hover();
  await button(page, 'Change vehicle').focus();
  await expect(page.getByText('Assigned', { exact: true })).not.toBeInViewport();

  await button(page, 'Go to pickup').press('Enter');
  await expect(page.getByText('En route', { exact: true })).toBeInViewport();
  await expect(news).toBeHidden();
});

test("times stay the pickup's, and name its zone once the device is in another", async ({ open, team }) => {
  const { scheduledAt } = await team.job('assigned');
  const timeIn = (timeZone: string) =>
    new Date(scheduledAt).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  const page = await open(team.driver, '/my-jobs', {
    ...PHONE,
    timezoneId: undefined,
    prepare: (page) => page.clock.install(),
  });
  const devtools = await page.context().newCDPSession(page);
  await expect(button(page, 'Go to pickup')).toBeVisible();
  for (const timezoneId of ['Europe/Madrid', 'Atlantic/Canary']) {
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.fastForward('01:00');
    await expect(page.getByText(timeIn('Europe/Madrid'), { exact: true })).toBeVisible();
    await expect(page.getByText('Madrid time')).toHaveCount(timezoneId === 'Europe/Madrid' ? 0 : 1);
  }
});

test('a finger takes a step when it lifts from the button, and none when it slides off', async ({
  open,
  team,
}) => {
  const job = await team.job('assigned');
  const page = await open(team.driver, '/my-jobs', PHONE);
  const box = (await button(page, 'Go to pickup').boundingBox())!;
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...heights: number[]) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map((y) => ({ x: box.x + 40, y })),
    });
  await touch('touchStart', box.y + 20);
  await touch('touchMove', box.y - 60);
  await touch('touchEnd');

  // Had that been a step, the button would now rest under another name.
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('link', { name: 'My jobs' }).click();
  await button(page, 'Go to pickup').tap();
  await reaches(team, job, 'en_route');
  await expect(button(page, 'Arrived at pickup')).toBeEnabled();
  expect((await readJob(team, job)).status).toBe('en_route');
});
