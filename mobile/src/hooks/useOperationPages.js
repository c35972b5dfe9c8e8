import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { getPersistenceOptions } from '../services/queryCache';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Like `useOperationQuery`, for an operation that takes an optional `cursor` and returns
 * `{ items, nextCursor }`. Only the first page is persisted.
 */
export function useOperationPages(operation, input = {}, { isPersisted, ...options } = {}) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [operation, input],
    queryFn: ({ pageParam }) =>
      api.callOperation(operation, { ...input, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    subscribed: useIsScreenFocused(),
    ...getPersistenceOptions({ isPersisted }),
    ...options,
  });
}
