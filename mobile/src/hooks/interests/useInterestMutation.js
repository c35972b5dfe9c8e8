import { useQueryClient } from '@tanstack/react-query';

import { isRetryableError } from '../../services/errors';
import { RELATIONSHIP_OPERATIONS } from '../../services/interests/interestQueries';
import { invalidateOperations } from '../../services/queryCache';
import { useOperationMutation } from '../useOperationMutation';

/**
 * Returns the mutation for sendInterest, acceptInterest, declineInterest or withdrawInterest, whose
 * variables are `{ userId }`. It stays pending until the visible lists show the new relationship.
 */
export function useInterestMutation(operation, options) {
  const queryClient = useQueryClient();
  return useOperationMutation(operation, {
    ...options,
    // A refusal, such as an expiry, also means that the cached relationship is stale.
    async onSettled(_result, error) {
      if (!error || !isRetryableError(error)) {
        await invalidateOperations(queryClient, RELATIONSHIP_OPERATIONS);
      }
    },
  });
}
