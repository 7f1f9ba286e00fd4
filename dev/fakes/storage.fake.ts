import type { StoragePort } from '@/lib/ports/storage.port';

export function createFakeStorage(): StoragePort {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
