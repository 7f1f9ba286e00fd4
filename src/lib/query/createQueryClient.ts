import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { type InfiniteData, MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import type { StoragePort } from '@/lib/ports/storage.port';

import { invalidateAllQueries } from './invalidation';

/** Increment it when a cached response no longer fits the code that reads it. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Keeps a scrolled list far below Android's limit for one stored value. */
const MAX_PERSISTED_PAGES = 4;

interface QueryClientOptions {
  storage: StoragePort;
  /** Separates the cached data of each user and company. */
  keyPrefix: string;
  onMutationError: (error: Error) => void;
}

export interface PersistentQueryClient {
  queryClient: QueryClient;
  removeExpiredQueries: () => Promise<void>;
}

/** Each query is stored under its own key, and shown from there until the server answers. */
export function createQueryClient(options: QueryClientOptions): PersistentQueryClient {
  const { storage, keyPrefix, onMutationError } = options;
  const persister = createQueryPersister({
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
      entries: () => readEntries(storage, keyPrefix),
    },
    prefix: keyPrefix,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: { predicate: query => !query.meta?.isTransient },
    serialize: serializeQuery,
  });

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Requests are attempted while offline too, so that a screen shows an error, not a skeleton.
      queries: {
        networkMode: 'always',
        persister: persister.persisterFn,
        retry: (failureCount, error) => failureCount < 1 && isServerFailure(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      // A save can change any list or count on screen.
      onSuccess: () => {
        void invalidateAllQueries(queryClient);
      },
      onError: (error, _variables, _context, mutation) => {
        if (hasErrorCode(error, 'edit_conflict') || hasErrorCode(error, 'forbidden')) {
          void invalidateAllQueries(queryClient);
        }
        if (!mutation.meta?.handlesError) {
          onMutationError(error);
        }
      },
    }),
  });
  return { queryClient, removeExpiredQueries: persister.persisterGc };
}

function isServerFailure(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

async function readEntries(storage: StoragePort, keyPrefix: string): Promise<[string, string][]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  const entries = Object.entries(await storage.getMany(keys));
  return entries.filter((entry): entry is [string, string] => entry[1] !== null);
}

function serializeQuery(query: PersistedQuery): string {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) {
    return JSON.stringify(query);
  }
  const data = {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}
