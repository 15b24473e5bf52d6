import type { TokenStore } from '@/device';

const TOKEN_KEY = 'shiftmark.dev.token';

/** `sessionStorage` belongs to one tab, so two accounts can be open side by side. */
export const tabTokenStore: TokenStore = {
  getToken: async () => sessionStorage.getItem(TOKEN_KEY),
  setToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};
