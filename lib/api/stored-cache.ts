import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { MAX_CACHE_BYTES } from '@/constants/network';
import { serializeWithin } from './cache-size';
import { procedureOf, queryClient, refreshAll } from './query-client';

/** Raise it when an answer's shape changes: an older cache is then dropped. */
const CACHE_FORMAT = '1';
const KEY = 'cache';

/** Answers that are only right at the moment they are given. */
const NEVER_STORED = ['charges.preview', 'appointments.suggest'];

function isWorthStoring({ queryKey, state }: Query): boolean {
  const procedure = procedureOf(queryKey);
  return procedure !== undefined && !NEVER_STORED.includes(procedure) && state.data !== undefined;
}

let stopStoring: (() => void) | undefined;

/** Loads this user's cache and keeps it saved. Another user's is dropped unread. */
export async function openCache(userId: string): Promise<void> {
  let open = true;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: KEY,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, so one may still be waiting at sign-out.
        setItem: (key, value) => open && AsyncStorage.setItem(key, value),
      },
      serialize: (cache) => serializeWithin(MAX_CACHE_BYTES, cache),
    }),
    buster: `${CACHE_FORMAT}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring, shouldDehydrateMutation: () => false },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  stopStoring = () => {
    open = false;
    unsubscribe();
  };
  // An unreadable cache has been removed by now, and the server has everything that was in it.
  await restored.catch(() => undefined);
  await refreshAll();
}

/** Empties the cache in memory and leaves the stored copy as it is. */
export function closeCache(): void {
  stopStoring?.();
  queryClient.clear();
}

export async function clearCache(): Promise<void> {
  closeCache();
  await AsyncStorage.removeItem(KEY);
}
