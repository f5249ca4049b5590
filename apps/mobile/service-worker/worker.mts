import { cacheNames, clientsClaim } from 'workbox-core';
import {
  addRoute,
  createHandlerBoundToURL,
  getCacheKeyForURL,
  matchPrecache,
  precache,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { claimAlert, type PushMessage } from '../src/platform/push/message';
import { notificationOptions } from '../src/platform/push/web-notification';
import { storage } from '../src/platform/storage/index.web';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the web build, filled in by build.mts. */
declare const APP_FILES: PrecacheEntry[];

// A dispatcher's tab stays open for days, so a new version does not wait for it to close.
self.addEventListener('install', () => void self.skipWaiting());
clientsClaim();

const PAGE = 'index.html';
const OFFICE_FILES = /\/(office|newcomer|matcher-chunk)-\w+\.js$/;
const isForDriver = self.location.search === '?driver';
precache(isForDriver ? APP_FILES.filter(({ url }) => !OFFICE_FILES.test(url)) : APP_FILES);
const storedPage = createHandlerBoundToURL(PAGE);

/** The page's content security policy follows the server's settings, which change without a new build. */
async function refreshPageHeaders() {
  const [fresh, stored] = await Promise.all([fetch(PAGE), matchPrecache(PAGE)]);
  const key = getCacheKeyForURL(PAGE);
  if (key && (await fresh.clone().text()) === (await stored?.text())) {
    await (await caches.open(cacheNames.precache)).put(key, fresh);
  }
}

registerRoute(
  new NavigationRoute((options) => {
    options.event.waitUntil(refreshPageHeaders().catch(() => {}));
    return storedPage(options);
  }),
);
addRoute();

async function showPush(message: PushMessage) {
  const isFirst = await claimAlert(storage, message.data.alertId).catch(() => true);
  // Safari revokes the permission when a push shows nothing, so a repeat replaces the first in silence.
  await self.registration.showNotification(message.title, {
    ...notificationOptions(message),
    silent: !isFirst,
  });
}

async function openJob(data: PushMessage['data']) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(data.jobId ? `jobs/${data.jobId}` : './');
  tab.postMessage(data);
  return tab.focus();
}

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(showPush(event.data.json() as PushMessage));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openJob(event.notification.data as PushMessage['data']));
});
