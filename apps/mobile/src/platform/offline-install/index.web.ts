/** Asks the browser not to clear the stored taps when its disk runs low. */
export const protectStorage = () => void (isSecureContext && navigator.storage.persist());

/** Has the browser keep the whole app, and calls `onUpdate` once it has a newer one than this page. */
export function installForOffline(onUpdate: (reload: () => void) => void) {
  // The development server has no worker, and browsers allow none on a local network's plain HTTP.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) serviceWorker.oncontrollerchange = () => onUpdate(() => location.reload());
  // Offline, the worker that is already installed stays.
  serviceWorker.register('/app/sw.js').catch(console.warn);
}
