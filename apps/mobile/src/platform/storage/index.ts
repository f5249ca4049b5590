import store from 'expo-sqlite/kv-store';
import type { DeviceStorage } from './types';

// The store's asynchronous update opens a second connection, on which any other write fails with
// "database is locked". Its synchronous calls share one.
export const storage: DeviceStorage = {
  getItem: async (key) => store.getItemSync(key),
  setItem: async (key, value) => store.setItemSync(key, value),
  removeItem: async (key) => void store.removeItemSync(key),
  updateItem: async (key, change) => store.setItemSync(key, change),
  onChangeElsewhere: () => () => {},
  inOneTab: (_name, work) => work(),
};
