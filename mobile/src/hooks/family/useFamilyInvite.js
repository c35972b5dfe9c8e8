import { useQueryClient } from '@tanstack/react-query';

import { useOperationMutation } from '../useOperationMutation';
import { useOperationQuery } from '../useOperationQuery';

/** Returns the query of a group's invite, and the mutations that renew and revoke it. */
export function useFamilyInvite(groupId) {
  const queryClient = useQueryClient();
  const input = { groupId };
  const onSuccess = result => queryClient.setQueryData(['getFamilyInvite', input], result);
  return {
    inviteQuery: useOperationQuery('getFamilyInvite', input, { isPersisted: true }),
    renewal: useOperationMutation('createFamilyInvite', { onSuccess }),
    revocation: useOperationMutation('revokeFamilyInvite', { onSuccess }),
  };
}
