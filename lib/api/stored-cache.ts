import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { CACHE_ROW_BYTES } from '@/constants/network';
import { serializeWithin } from './cache-size';
import { procedureOf, queryClient, refreshAll } from './query-client';

/** Raise it when an answer's shape changes: an older cache is then dropped. */
const CACHE_FORMAT = '1';

const SAVE_INTERVAL_MS = 1_000;

type Row = keyof typeof CACHE_ROW_BYTES;
const ROWS = Object.keys(CACHE_ROW_BYTES) as Row[];
const keyOf = (row: Row): string => `cache:${row}`;

/** Answers that are only right at the moment they are given. */
const NEVER_STORED = ['charges.preview', 'charges.draft', 'appointments.suggest', 'appointments.freeTimes'];

function rowOf({ queryKey, state }: Query): Row | undefined {
  const procedure = procedureOf(queryKey);
  if (procedure === undefined || NEVER_STORED.includes(procedure) || state.data === undefined)
    return undefined;
  return ROWS.find((row) => row === procedure) ?? 'screens';
}

/** Loads one row, and saves it whenever one of its own answers changes, so the large ones are seldom written. */
async function keepRow(row: Row, userId: string, closed: AbortSignal): Promise<void> {
  const options = {
    queryClient,
    buster: `${CACHE_FORMAT}:${userId}`,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: keyOf(row),
      // The account decides which screen the next launch opens, so it is saved at once.
      throttleTime: row === 'account.me' ? 0 : SAVE_INTERVAL_MS,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, so one may still be waiting at sign-out.
        setItem: (key, value) => !closed.aborted && AsyncStorage.setItem(key, value),
      },
      serialize: (cache) => serializeWithin(CACHE_ROW_BYTES[row], cache),
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) => rowOf(query) === row,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  // An unreadable row is removed, and the server has everything that was in it.
  await persistQueryClientRestore(options).catch(() => undefined);
  if (closed.aborted) return;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const changed = event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (changed && rowOf(event.query) === row) void persistQueryClientSave(options);
  });
  closed.addEventListener('abort', unsubscribe);
}

let storing: AbortController | undefined;

/** Loads this user's cache and keeps it saved. Another user's is dropped. */
export async function openCache(userId: string): Promise<void> {
  const { signal } = (storing = new AbortController());
  await Promise.all(ROWS.map((row) => keepRow(row, userId, signal)));
  await refreshAll();
}

/** Empties the cache in memory and leaves the stored copy as it is. */
export function closeCache(): void {
  storing?.abort();
  queryClient.clear();
}

export async function clearCache(): Promise<void> {
  closeCache();
  await AsyncStorage.multiRemove(ROWS.map(keyOf));
}
