import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { storage } from '@/platform/storage';
import { sessionAtom } from './session-state';
import { store } from './store';

const keptTopics = [
  'shop',
  'categories',
  'sarees',
  'addresses',
  'orders',
  'bookings',
  'documents',
  'notifications',
];
// Android's storage cannot read back an entry of more than about 2 MB.
const kept = { queries: 40, pages: 3 };
const maxAgeMs = 14 * 24 * 60 * 60 * 1000;

export const offlineCacheKey = (userId: string) => `cache:${userId}`;

function trimmed(client: PersistedClient): PersistedClient {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query, rank) => rank < kept.queries || query.queryKey[0] !== 'sarees')
    .slice(0, kept.queries * 2)
    .map((query) => {
      const list = query.state.data as { pages?: unknown[]; pageParams?: unknown[] };
      const data = list.pages
        ? { pages: list.pages.slice(0, kept.pages), pageParams: list.pageParams?.slice(0, kept.pages) }
        : list;
      const state = { ...query.state, data, status: 'success' as const, error: null, isInvalidated: true };
      return { ...query, promise: undefined, state };
    });
  return { ...client, clientState: { queries, mutations: [] } };
}

/** Keeps an account's last reads on the device. */
export function offlineCache(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: maxAgeMs,
    persister: createAsyncStoragePersister({
      key: offlineCacheKey(userId),
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Saves are delayed, and one must not land after sign-out has wiped the cache.
        setItem: async (key, value) => {
          if (store.get(sessionAtom)?.user.id === userId) await storage.setItem(key, value);
        },
      },
      serialize: (client) => JSON.stringify(trimmed(client)),
      retry: removeOldestQuery,
    }),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && keptTopics.includes(String(query.queryKey[0])),
    },
  };
}
