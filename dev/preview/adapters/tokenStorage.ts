import type { TokenStorageAdapter } from '../../../src/platform/types';

const TOKEN_KEY = 'preview.token';

export const browserTokenStorage: TokenStorageAdapter = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
