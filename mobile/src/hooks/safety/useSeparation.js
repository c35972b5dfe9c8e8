import { useQueryClient } from '@tanstack/react-query';
import { createPairId } from '@toran/domain/pairId';

import { useSession } from '../../contexts/SessionContext';
import { removeCachedMember } from '../../services/safety/removeCachedMember';
import { useChatStoreQuery } from '../chat/useChatStore';
import { useOperationMutation } from '../useOperationMutation';

/** Returns `removeMemberData(peerId)`, which clears what the device holds about that member. */
export function useMemberDataRemoval() {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const { data: chatStore } = useChatStoreQuery();

  return function removeMemberData(peerId) {
    removeCachedMember(queryClient, peerId);
    chatStore?.removeConversation(createPairId(userId, peerId));
  };
}

/** Returns the mutation for `operation`, which is 'blockMember' or 'unmatchMember'. */
export function useSeparation(operation, { onSuccess }) {
  const removeMemberData = useMemberDataRemoval();
  return useOperationMutation(operation, {
    onSuccess(_, { userId }) {
      onSuccess();
      removeMemberData(userId);
    },
  });
}
