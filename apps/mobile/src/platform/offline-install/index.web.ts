/** Asks the browser not to clear the stored taps when its disk runs low. */
export const protectStorage = () => void (isSecureContext && navigator.storage.persist());

/** Has the browser keep all that this person uses, and calls `onUpdate` once it has a newer one than this page. */
export function installForOffline(isDriver: boolean, onUpdate: (reload: () => void) => void) {
  // The development server has no worker, and browsers allow none on a local network's plain HTTP.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let script = serviceWorker.controller?.scriptURL;
  serviceWorker.oncontrollerchange = () => {
    // A worker at another address is there for another role, and is no upgrade.
    if (serviceWorker.controller?.scriptURL === script) onUpdate(() => location.reload());
    script = serviceWorker.controller?.scriptURL;
  };
  // Offline, the worker that is already installed stays.
  serviceWorker.register(isDriver ? '/app/sw.js?driver' : '/app/sw.js').catch(console.warn);
}

async function installNewest() {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && worker.state !== 'activated' && worker.state !== 'redundant')
    await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
}

/** A plain reload would get the old app again, from the worker's cache. */
export const loadNewestApp = () =>
  void installNewest()
    .catch(console.warn)
    .then(() => location.reload());
