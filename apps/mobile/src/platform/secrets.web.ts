import type { SecretStore } from './secret-store';

const inMemory = new Map<string, string>();
const rowOf = (key: string): string => `secret:${key}`;

export const secrets: SecretStore = {
  get: async (key) => inMemory.get(key) ?? localStorage.getItem(rowOf(key)),
  async set(key, value, options) {
    if (options?.keepInBrowser) localStorage.setItem(rowOf(key), value);
    inMemory.set(key, value);
  },
  async remove(key) {
    localStorage.removeItem(rowOf(key));
    inMemory.delete(key);
  },
};
