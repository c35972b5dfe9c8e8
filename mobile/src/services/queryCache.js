import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './errors';

// Increment when the shape of a persisted query changes; the cache then refills from the server.
const CACHE_VERSION = '1';
// At most 3 UTF-8 bytes per code unit, so the value stays under 1 MB, half of Android's row limit.
const MAX_CACHE_LENGTH = 330_000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient({ onError }) {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // A mutation fails while offline; the default mode would send it after reconnecting.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns query options that save the result on the device. Essential results are evicted last. */
export function getPersistenceOptions({ isPersisted, isEssential = false }) {
  return isPersisted ? { gcTime: Infinity, meta: { isPersisted, isEssential } } : {};
}

function createSavedQuery(query) {
  const { data } = query.state;
  const savedData = data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: savedData, status: 'success', error: null, isInvalidated: true },
  };
}

function compareByPriority(queryA, queryB) {
  return (
    queryB.meta.isEssential - queryA.meta.isEssential ||
    queryB.state.dataUpdatedAt - queryA.state.dataUpdatedAt
  );
}

/** Serializes the first page of as many queries as fit in MAX_CACHE_LENGTH, by priority. */
function serializeCache(persistedClient) {
  const queries = [];
  let totalLength = 0;
  for (const query of persistedClient.clientState.queries
    .map(createSavedQuery)
    .sort(compareByPriority)) {
    const length = JSON.stringify(query).length;
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

// A refusal means that the saved result is no longer the user's to see; a network failure does not.
function shouldSaveQuery({ meta, state }) {
  const isRefused = state.error && !isRetryableError(state.error);
  return Boolean(meta?.isPersisted) && state.data !== undefined && !isRefused;
}

export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

/** Marks the cached results of `operations` as stale, and resolves when the shown ones are current. */
export async function invalidateOperations(queryClient, operations) {
  const filters = { predicate: query => operations.includes(query.queryKey[0]) };
  // Invalidation alone lets a query's first request finish, although it may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
