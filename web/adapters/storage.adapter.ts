import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v7 as createUuid } from 'uuid';

import type { StoragePort } from '@/lib/ports/storage.port';
import { DURABLE_KEY_PREFIX } from '@/lib/workspace';

const JOURNAL_KEY_PREFIX = 'journal:1:';

type Entries = Record<string, string>;

/**
 * IndexedDB aborts its uncommitted writes when the page unloads. A `setMany` of durable keys is
 * therefore also kept in `localStorage`, which is synchronous, until it commits.
 */
export function createBrowserStorage(): StoragePort {
  const database = createAsyncStorage('gearcall');

  // IndexedDB runs transactions in the order of their creation, so every read sees the replay.
  for (const journalKey of listJournalKeys()) {
    const entries: Entries = JSON.parse(localStorage.getItem(journalKey) ?? '{}');
    void database.setMany(entries).then(() => localStorage.removeItem(journalKey));
  }

  async function writeDurably(entries: Entries): Promise<void> {
    const journalKey = JOURNAL_KEY_PREFIX + createUuid();
    try {
      localStorage.setItem(journalKey, JSON.stringify(entries));
    } catch {
      // A full journal must not prevent the write itself.
    }
    await database.setMany(entries).finally(() => localStorage.removeItem(journalKey));
  }

  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getMany: keys => database.getMany(keys),
    setMany: entries =>
      Object.keys(entries).some(key => key.startsWith(DURABLE_KEY_PREFIX))
        ? writeDurably(entries)
        : database.setMany(entries),
    removeMany: keys => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}

/** Version 7 UUIDs sort in the order of their creation. */
function listJournalKeys(): string[] {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(JOURNAL_KEY_PREFIX))
    .sort();
}
