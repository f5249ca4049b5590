import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { DeviceStorage } from './types';

// IndexedDB, because localStorage has no transactions: two tabs would overwrite each other's taps.
const store = createStore('taxi-dispatch', 'storage');
const changes = new BroadcastChannel('taxi-dispatch.storage');

export const storage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store).then(() => changes.postMessage(key)),
  removeItem: (key) => del(key, store).then(() => changes.postMessage(key)),
  keys: () => keys<string>(store),
  updateItem: (key, change) =>
    update<string>(key, (stored) => change(stored ?? null), store).then(() => changes.postMessage(key)),
  onChangeElsewhere(key, listener) {
    const hear = ({ data }: MessageEvent) => data === key && listener();
    changes.addEventListener('message', hear);
    return () => changes.removeEventListener('message', hear);
  },
  // Browsers withhold locks from plain HTTP on a local network. Idempotency keys still make two sends one.
  inOneTab: async (name, work) => (isSecureContext ? navigator.locks.request(name, work) : work()),
};
