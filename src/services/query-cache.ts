import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';
import get from 'lodash/get';
import orderBy from 'lodash/orderBy';

const CACHE_PREFIX = 'taktline.cache';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android's AsyncStorage cannot read an entry above 2 MB. */
const MAX_ENTRY_LENGTH = 900_000;
const MAX_TOTAL_LENGTH = 16_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always attempted, so that offline is an error that screens show, not a pause.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 5_000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

/** The queries of covered screens are inactive. */
export const refetchVisibleQueries = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });

let stopPersisting: (() => void) | undefined;

/** Restores a user's stored queries, then stores each query that succeeds. */
export async function openQueryCache(userId: string): Promise<void> {
  const persister = experimental_createQueryPersister({
    prefix: `${CACHE_PREFIX}.${userId}`,
    maxAge: MAX_AGE_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A full disk must not fail the query; its data stays in memory.
      setItem: (key, value) =>
        value.length <= MAX_ENTRY_LENGTH ? AsyncStorage.setItem(key, value).catch(evictStoredQueries) : undefined,
      entries: loadNewestEntries,
    },
  });
  await persister.restoreQueries(queryClient);
  stopPersisting?.();
  stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isWorthStoring(event.query as Query)) {
      void persister.persistQuery(event.query as Query);
    }
  });
}

export async function closeQueryCache(): Promise<void> {
  stopPersisting?.();
  queryClient.clear();
  await evictStoredQueries();
}

/** Frees the cache's storage, for example for a queue write. The data in memory stays. */
export async function evictStoredQueries(): Promise<void> {
  await AsyncStorage.multiRemove(await listCacheKeys());
}

const isWorthStoring = (query: Query): boolean => !query.meta?.isTransient && !get(query.queryKey, '0.query.q');

async function listCacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
}

/** Returns the entries that fit in MAX_TOTAL_LENGTH, and deletes the older ones. */
async function loadNewestEntries(): Promise<[string, string][]> {
  const stored = await AsyncStorage.multiGet(await listCacheKeys());
  const entries = stored.flatMap(([key, value]): [string, string][] => (value ? [[key, value]] : []));
  if (entries.reduce((length, [, value]) => length + value.length, 0) <= MAX_TOTAL_LENGTH) return entries;

  const newestFirst = orderBy(
    entries,
    ([, value]) => (JSON.parse(value) as PersistedQuery).state.dataUpdatedAt,
    'desc',
  );
  let totalLength = 0;
  const keptCount = newestFirst.findIndex(([, value]) => (totalLength += value.length) > MAX_TOTAL_LENGTH);
  await AsyncStorage.multiRemove(newestFirst.slice(keptCount).map(([key]) => key));
  return newestFirst.slice(0, keptCount);
}
