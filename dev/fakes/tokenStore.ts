import type { TokenStore } from '@/device';

export function createFakeTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
