import type { Schema } from '@/lib/api/types';
import type { StoragePort } from '@/lib/ports/storage.port';

const STORAGE_KEY = 'session';

/** What opens the app without a connection. It holds no token. */
export interface StoredSession {
  version: 1;
  serverUrl: string | null;
  account: { user: Schema<'User'>; companies: Schema<'Company'>[] } | null;
  companyId: string | null;
}

export async function readStoredSession(storage: StoragePort): Promise<StoredSession | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
}

export function writeStoredSession(storage: StoragePort, session: StoredSession): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(session));
}
