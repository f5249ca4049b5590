import * as SecureStore from 'expo-secure-store';
import { storage } from '../storage';
import type { TokenStore } from './types';

const TOKEN_KEY = 'session-token';
// The iOS keychain outlives the app. Ordinary storage doesn't, so this tells a reinstall from a restart.
const WRITTEN_BY_THIS_INSTALL = 'session-token-written';

export const tokenStore: TokenStore = {
  async read() {
    if (await storage.getItem(WRITTEN_BY_THIS_INSTALL)) return SecureStore.getItemAsync(TOKEN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  },
  async write(token) {
    // The default is unreadable on a locked iPhone, where pings still have to be sent.
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
  },
  async clear() {
    await storage.removeItem(WRITTEN_BY_THIS_INSTALL);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
