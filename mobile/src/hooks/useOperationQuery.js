import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { getPersistenceOptions } from '../services/queryCache';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Queries a read-only operation under the key `[operation, input]`. A stale result is refetched
 * when the screen regains focus. `isPersisted` keeps the result for offline use.
 */
export function useOperationQuery(operation, input = {}, { isPersisted, ...options } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: [operation, input],
    queryFn: () => api.callOperation(operation, input),
    subscribed: useIsScreenFocused(),
    ...getPersistenceOptions({ isPersisted }),
    ...options,
  });
}
