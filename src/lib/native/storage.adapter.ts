import type { StoragePort } from '../ports/storage.port';

/** The library binds each key to an SQL variable. Up to Android 11, SQLite allows this many. */
const MAX_KEY_COUNT = 999;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEY_COUNT) }, (_, index) =>
    items.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT)
  );
}

export function createNativeStorage(database: StoragePort): StoragePort {
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    async getMany(keys) {
      const reads = splitIntoBatches(keys).map(batch => database.getMany(batch));
      return Object.assign({}, ...(await Promise.all(reads)));
    },
    async setMany(entries) {
      const batches = splitIntoBatches(Object.entries(entries));
      await Promise.all(batches.map(batch => database.setMany(Object.fromEntries(batch))));
    },
    async removeMany(keys) {
      await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
    },
    getAllKeys: () => database.getAllKeys(),
  };
}
