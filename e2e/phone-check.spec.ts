import { pushApi } from '@taxi/domain/api/notifications';
import { HOUR } from '@taxi/domain/common/time';
import { expect, test } from './support';
import { PHONE } from './support/browser';

test("a driver's first run offers the check once, which names what a browser lacks", async ({
  team,
  open,
}) => {
  const page = await open(team.driver, '/my-jobs', {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 40.42, longitude: -3.7, accuracy: 8 },
    prepare: (blank) => blank.clock.install({ time: Date.now() + HOUR }),
  });
  await page.getByRole('button', { name: 'Check this phone' }).click();
  const check = (name: string) => page.getByTestId(`check-${name}`);
  await expect(check('push')).toContainText('Needs attention');
  await expect(check('location')).toContainText('The GPS has found you.');
  await expect(check('background')).toContainText('A browser stops sending your position');
  await expect(check('clock')).toContainText('It is over 2 minutes off.');
  await expect(check('connection')).toContainText('changes arrive at once');
  await page.getByRole('button', { name: 'Play the sound' }).click();
  await page.getByRole('button', { name: 'I heard it' }).click();
  await expect(page.getByText('3 of 6 in order')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('switch', { name: 'On duty' })).toBeVisible();
  await expect(page.getByText('Will a job wake you?')).toBeHidden();
});

test('a fresh Inbox says that it cannot ring yet, and shows which driver no alert would wake', async ({
  team,
  open,
}) => {
  await team.driver.api(pushApi.register, { body: { platform: 'android', token: team.driver.id } });
  await team.job('accepted');
  const page = await open(team.dispatcher, '/inbox/active', {
    // Playwright's own scripts count as a user's gesture, so only a real click may count here.
    prepare: (blank) =>
      blank.addInitScript(() => {
        const userActivation = { hasBeenActive: false };
        Object.defineProperty(navigator, 'userActivation', { value: userActivation });
        addEventListener('pointerdown', () => (userActivation.hasBeenActive = true), true);
      }),
  });
  const notice = page.getByText('No sound until you click this page');
  await expect(notice).toBeVisible();
  await page
    .getByRole('button', { name: /^Assign/ })
    .first()
    .click();
  await expect(notice).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /^Marta Ruiz/ })).toContainText(
    'Alerts not set up on the server',
  );
});

test("Back and toasts stay clear of a phone's notch", async ({ team, open }) => {
  const NOTCH = 59;
  const page = await open(team.driver, '/phone-check', {
    ...PHONE,
    permissions: ['clipboard-write'],
    async prepare(blank) {
      const devtools = await blank.context().newCDPSession(blank);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: NOTCH, bottom: 34 } });
    },
  });
  await page.getByRole('button', { name: 'Copy the result' }).click();
  for (const part of [page.getByRole('button', { name: 'Back' }), page.locator('[data-sonner-toast]')]) {
    await expect.poll(async () => (await part.boundingBox())?.y).toBeGreaterThanOrEqual(NOTCH);
  }
});

test('the privacy notice opens from sign-in and from Settings', async ({ team, open }) => {
  for (const page of [await open(null, '/sign-in'), await open(team.driver, '/settings')]) {
    const opening = page.context().waitForEvent('page');
    await page.getByRole('link', { name: 'Privacy notice' }).click();
    await expect((await opening).getByRole('heading', { level: 1 })).toHaveText('Privacy notice');
  }
});
