import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';

import { useSessionStore } from '@/stores/sessionStore';

import { getAccountKey, listKeys, removeKeys } from './accountStorage';
import { RETAINED_PAGE_COUNT, takeFirstPages } from './pagination';

/** Increment when a cached response changes shape. Rows of another version are discarded. */
const CACHE_VERSION = '2';

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_ROW_LENGTH = 600_000;

const getKeyPrefix = (userId: string) => getAccountKey(userId, 'query');

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Serializes `query` with as many of its first pages as fit in a row. */
function serializeQuery(query: PersistedQuery, pageCount = RETAINED_PAGE_COUNT): string {
  if (!isInfiniteData(query.state.data)) return JSON.stringify(query);

  const data = takeFirstPages(query.state.data, pageCount);
  const row = JSON.stringify({ ...query, state: { ...query.state, data } });
  return row.length > MAX_ROW_LENGTH && pageCount > 1 ? serializeQuery(query, pageCount - 1) : row;
}

function createPersister(userId: string) {
  const prefix = getKeyPrefix(userId);
  return experimental_createQueryPersister<string>({
    prefix,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    serialize: serializeQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, row) => {
        // A response that arrives after sign-out must not be written back.
        if (useSessionStore.getState().session?.userId !== userId) return;
        await (row.length > MAX_ROW_LENGTH
          ? AsyncStorage.removeItem(key)
          : AsyncStorage.setItem(key, row));
      },
      entries: async () => {
        const rows = await AsyncStorage.multiGet(await listKeys(prefix));
        return rows.map(([key, row]) => [key, row ?? '']);
      },
    },
  });
}

function logStorageError(error: unknown): void {
  console.warn('The offline cache is unavailable', error);
}

/** Loads the account's stored queries into `queryClient`, marked stale. */
export async function restoreQueries(queryClient: QueryClient, userId: string): Promise<void> {
  await createPersister(userId).restoreQueries(queryClient).catch(logStorageError);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/**
 * Mirrors each query to its own storage row, unless it has `meta: { isPersisted: false }`.
 * Returns the function that stops mirroring.
 */
export function persistQueries(queryClient: QueryClient, userId: string): () => void {
  const persister = createPersister(userId);

  async function storeChange(event: QueryCacheNotifyEvent) {
    const { query } = event;
    if (query.meta?.isPersisted === false) return;
    if (event.type === 'removed') {
      await persister.removeQueries({ queryKey: query.queryKey, exact: true });
    } else if (event.type === 'updated' && event.action.type === 'success') {
      await persister.persistQuery(query);
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    storeChange(event).catch(logStorageError);
  });
}

export function removePersistedQueries(userId: string): Promise<void> {
  return removeKeys(getKeyPrefix(userId));
}
