import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { invalidateOperations } from '../services/queryCache';

/**
 * Returns a mutation whose variables are the operation's input. Offline, it fails at once and is
 * never sent later. `invalidates` names the operations whose cached results it makes stale.
 */
export function useOperationMutation(operation, { invalidates = [], onSuccess, ...options } = {}) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => api.callOperation(operation, input),
    onSuccess(...parameters) {
      invalidateOperations(queryClient, invalidates);
      return onSuccess?.(...parameters);
    },
    ...options,
  });
}
