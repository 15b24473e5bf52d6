import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { isRefusal, isSessionEnded } from './errors';
import type { Collection } from './generated/api';

export type QueryMeta = {
  /** A change to one of these collections refetches the query. */
  collections: readonly Collection[] | 'all';
  /** Keeps the result on the phone. Never set it for an IBAN, medical details or secrets. */
  isPersisted?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

/** Increase it when a persisted response changes shape. The cache is then refetched. */
const CACHE_VERSION = '1';
const MAX_RETRY_COUNT = 2;

function getCacheKey(accountId: string): string {
  return `queries:${accountId}`;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 60 * 60_000,
        // Live updates are missed while the app is offline or in the background.
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isRefusal(error) && !isSessionEnded(error),
      },
      // An offline mutation fails at once. Writes that can wait go through the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}

/** `isSignedIn` stops a throttled write from restoring the cache after sign-out removed it. */
export function createPersistOptions(
  accountId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: getCacheKey(accountId),
      throttleTime: 200,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      },
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A failed refetch must not drop the last good result.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

export function removePersistedQueries(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getCacheKey(accountId));
}

export function invalidateCollections(
  queryClient: QueryClient,
  changed: readonly Collection[] | 'all',
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      changed === 'all' ||
      meta?.collections === 'all' ||
      changed.some((collection) => meta?.collections.includes(collection)),
  });
}
