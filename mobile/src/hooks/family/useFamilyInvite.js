import { useQueryClient } from '@tanstack/react-query';

import { invalidateOperations } from '../../services/queryCache';
import { useOperationMutation } from '../useOperationMutation';
import { useOperationQuery } from '../useOperationQuery';

/** Returns the query of a group's invite, and the mutations that renew and revoke it. */
export function useFamilyInvite(groupId) {
  const queryClient = useQueryClient();
  const input = { groupId };
  const mutationOptions = {
    onSuccess: result => queryClient.setQueryData(['getFamilyInvite', input], result),
    // If only the response was lost, the code on screen no longer works.
    onError() {
      invalidateOperations(queryClient, ['getFamilyInvite']);
    },
  };
  return {
    inviteQuery: useOperationQuery('getFamilyInvite', input, { isPersisted: true }),
    renewal: useOperationMutation('createFamilyInvite', mutationOptions),
    revocation: useOperationMutation('revokeFamilyInvite', mutationOptions),
  };
}
