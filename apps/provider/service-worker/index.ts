// A phone discards the page while its driver navigates. This lets it open again with no coverage.
export {};
declare const self: ServiceWorkerGlobalScope;
declare const ASSETS: string[];

const CACHE = 'job-link';
/** Every token gives the same page, so none is kept here. */
const ANY_LINK = 'page';
const PATIENCE_MS = 4000;

async function keepPage() {
  const cache = await caches.open(CACHE);
  const wanted = [ANY_LINK, ...ASSETS].map((path) => new URL(path, self.location.href).href);
  await cache.addAll(wanted);
  for (const old of await cache.keys()) if (!wanted.includes(old.url)) await cache.delete(old);
  await self.skipWaiting();
}

async function answer(request: Request): Promise<Response> {
  const wanted = request.mode === 'navigate' ? ANY_LINK : request;
  const kept = await caches.match(wanted, { cacheName: CACHE, ignoreVary: true });
  if (!kept) return fetch(request);
  return Promise.race([
    fetch(request).then(
      (response) => (response.ok ? response : kept),
      () => kept,
    ),
    new Promise<Response>((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
  ]);
}

self.addEventListener('install', (event) => event.waitUntil(keepPage()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(answer(event.request));
});
