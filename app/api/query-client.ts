import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { EndpointKey } from '@vanity/core/api/endpoints';
import { RefusalError } from '@vanity/core/rules/refusal';
import { DAY_MS, SECOND_MS } from '@vanity/core/rules/time';
import { connection } from '../state/connection.ts';
import { getDevice } from '../state/current-device.ts';

const CACHE_KEY = 'query-cache';
const CACHE_LIFETIME_MS = 7 * DAY_MS;
/** Android's storage cannot read a value of more than about 2 MB. */
const MAX_PERSISTED_CHARACTERS = 900_000;
const MAX_PERSISTED_PAGES = 5;
const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 300;

// 'always' means that nothing pauses while offline, so a write can never be sent later by surprise.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      // During an outage, the background sync refetches once the server answers.
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT &&
        connection.isServerReachable &&
        error instanceof RefusalError &&
        error.refusal.code === 'network_error',
      retryDelay: (failureCount) => FIRST_RETRY_DELAY_MS * (failureCount + 1),
      staleTime: 5 * SECOND_MS,
      gcTime: CACHE_LIFETIME_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function truncatePages(key: string, value: unknown): unknown {
  return (key === 'pages' || key === 'pageParams') && Array.isArray(value)
    ? value.slice(0, MAX_PERSISTED_PAGES)
    : value;
}

/** Keeps the wishlist, then the most recently fetched queries that fit. */
function serializeCache(client: PersistedClient): string {
  const getPriority = ({ queryKey, state }: PersistedClient['clientState']['queries'][number]) =>
    String(queryKey[0]).includes('/wishlist') ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let characterCount = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(
      (query) =>
        (characterCount += JSON.stringify(query, truncatePages).length) <= MAX_PERSISTED_CHARACTERS,
    )
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } }, truncatePages);
}

export function restoreQueryCache(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    maxAge: CACHE_LIFETIME_MS,
    persister: createAsyncStoragePersister({
      storage: getDevice().storage,
      key: CACHE_KEY,
      serialize: serializeCache,
    }),
    // A query whose refetch failed still holds the data that offline screens show.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  // An unreadable cache has already been removed, and the app works without one.
  return restoration.catch(() => {});
}

export function clearQueryCache(): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  void getDevice().storage.removeItem(CACHE_KEY);
}

export function invalidateEndpoints(...keys: EndpointKey[]): void {
  for (const key of keys) void queryClient.invalidateQueries({ queryKey: [key] });
}
