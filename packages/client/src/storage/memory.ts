import { Mutex } from 'async-mutex';
import { promised } from '../promised';
import type { DeviceStorage } from './types';

/** A device for tests. Each `open()` is one tab, or one run of the app, on the same stored items. */
export function createMemoryDevice(items = new Map<string, string>()) {
  const watchers = new Set<{ tab: DeviceStorage; key: string; listener: () => void }>();
  const locks = new Map<string, Mutex>();

  function open(): DeviceStorage {
    const announce = (key: string) => {
      for (const watcher of watchers) if (watcher.tab !== tab && watcher.key === key) watcher.listener();
    };
    const tab: DeviceStorage = {
      getItem: (key) => promised(() => items.get(key) ?? null),
      setItem: (key, value) => tab.updateItem(key, () => value),
      removeItem: (key) =>
        promised(() => {
          items.delete(key);
          announce(key);
        }),
      keys: () => promised(() => [...items.keys()]),
      updateItem: (key, change) =>
        promised(() => {
          items.set(key, change(items.get(key) ?? null));
          announce(key);
        }),
      onChangeElsewhere(key, listener) {
        const watcher = { tab, key, listener };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
      inOneTab(name, work) {
        const lock = locks.get(name) ?? new Mutex();
        locks.set(name, lock);
        return lock.runExclusive(work);
      },
    };
    return tab;
  }

  return { items, open };
}
