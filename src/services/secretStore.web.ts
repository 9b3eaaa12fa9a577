import type { SecretStore } from '@/api/tokenStore';

/** Browsers have no keychain. Tokens stay in the origin's storage; service passwords are never stored here. */
export const secretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
