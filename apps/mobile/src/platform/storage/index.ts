import store from 'expo-sqlite/kv-store';
import { promised } from '@taxi/client/promised';
import type { DeviceStorage } from '@taxi/client/storage/types';

// The store's asynchronous update opens a second connection, on which any other write fails with
// "database is locked". Its synchronous calls share one.
export const storage: DeviceStorage = {
  getItem: (key) => promised(() => store.getItemSync(key)),
  setItem: (key, value) => promised(() => store.setItemSync(key, value)),
  removeItem: (key) => promised(() => void store.removeItemSync(key)),
  keys: () => promised(() => store.getAllKeysSync()),
  updateItem: (key, change) => promised(() => store.setItemSync(key, change)),
  onChangeElsewhere: () => () => {},
  inOneTab: (_name, work) => work(),
};
