import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

const STALE_TIME_MS = 60_000;
/** Android cannot read an AsyncStorage value over 2 MB; the margin covers multi-byte characters. */
const MAX_PERSISTED_LENGTH = 1_500_000;

/** The `meta` of a query whose last result stays available offline and after a restart. */
export const PERSISTED_QUERY = { isPersisted: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call must fail and show its error state, not wait.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    // A mutation's variables can hold a sign-in code or personal data, which must not outlive its screen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Serializes the most recently fetched queries that fit in `maxLength` characters. */
export function serializeNewestQueries(
  client: PersistedClient,
  maxLength: number = MAX_PERSISTED_LENGTH,
): string {
  let remainingLength = maxLength;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // A refetch that failed must not come back as an error after a restart.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'sunplot.queries',
    serialize: serializeNewestQueries,
  }),
  maxAge: Infinity,
  // Increment when the shape of a persisted response changes.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
