import { expect, type Page } from '@playwright/test';
import { startRelay } from '../../apps/server/test/tcp-relay';
import { PHONE } from './browser';
import type { Open } from './index';

/**
 * Opens the app through a line that the test can cut. The browser is not told, as on Wi-Fi with no
 * internet, and the service worker loses the server too.
 */
export async function openOnLine(
  open: Open,
  who: { token: string; url: string },
  path: string,
  options: Parameters<Open>[2] = PHONE,
) {
  const line = await startRelay(who.url);
  const page = await open(who, path, { ...options, baseURL: new URL(line.url).origin });
  page.context().on('close', line.close);
  return { page, line };
}

export const untilInstalled = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

/** All that the app keeps on the device, or only under keys that start so. */
export const storedText = (page: Page, keyPrefix = '') =>
  page.evaluate(
    (prefix) =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('taxi-dispatch');
        // Opening first would create the database empty, behind the app's back.
        opening.onupgradeneeded = () => opening.transaction?.abort();
        opening.onerror = () => resolve('');
        opening.onsuccess = () => {
          const store = opening.result.transaction('storage').objectStore('storage');
          const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
          const [keys, values] = [store.getAllKeys(range), store.getAll(range)];
          values.onsuccess = () => resolve([keys.result, values.result].join());
        };
      }),
    keyPrefix,
  );

export const untilStored = (page: Page, text: string) => expect.poll(() => storedText(page)).toContain(text);

/** One job can be stored sooner, but an offline start shows none until the whole list of open ones has been. */
export const untilOpenJobsStored = (page: Page) => untilStored(page, '"isLoaded":true');
