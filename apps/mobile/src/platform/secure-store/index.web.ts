import { promised } from '@taxi/client/promised';
import type { TokenStore } from './types';

const TOKEN_KEY = 'taxi-dispatch.session-token';

export const tokenStore: TokenStore = {
  read: () => promised(() => localStorage.getItem(TOKEN_KEY)),
  write: (token) => promised(() => localStorage.setItem(TOKEN_KEY, token)),
  clear: () => promised(() => localStorage.removeItem(TOKEN_KEY)),
};
