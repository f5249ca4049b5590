import { expect, type Page, type Worker } from '@playwright/test';

export const workerOf = async (page: Page) =>
  page.context().serviceWorkers()[0] ?? page.context().waitForEvent('serviceworker');

/**
 * Counts the notifications that have finished showing from now on. Polling the list of them would not do:
 * Chromium forgets a notification if it is asked for the list while that one is on its way.
 */
export async function countShown(scope: Pick<Worker, 'evaluateHandle'>) {
  const counter = await scope.evaluateHandle(() => {
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification } = prototype;
    const counter = { shown: 0 };
    prototype.showNotification = async function (...notification) {
      await showNotification.apply(this, notification);
      counter.shown += 1;
    };
    return counter;
  });
  return () => counter.evaluate(({ shown }) => shown);
}

export const notificationsOf = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body, silent }) => ({ title, body, silent: silent === true }));
  });

/** Hands a message to the service worker as the browser's push service would, and waits until it shows. */
export async function push(page: Page, message: object) {
  const shown = await countShown(await workerOf(page));
  const devtools = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>((resolve) =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first.registrationId),
    ),
  );
  await devtools.send('ServiceWorker.enable');
  const { origin } = new URL(page.url());
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin,
    registrationId: await registrationId,
    data: JSON.stringify(message),
  });
  await expect.poll(shown).toBe(1);
}
