import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/**
 * Returns a mutation of `{ groupId, name, note }`. Without `groupId` it first creates a group called
 * `name`. The generated ids outlive a failed attempt, so a retry duplicates nothing.
 */
export function useSubmitProposal(candidateUserId, { onSuccess }) {
  const { api } = useServices();
  const [{ proposalId, newGroupId }] = useState(() => ({
    proposalId: randomUUID(),
    newGroupId: randomUUID(),
  }));

  return useMutation({
    async mutationFn({ groupId, name, note }) {
      if (!groupId) {
        await api.callOperation('createFamilyGroup', { groupId: newGroupId, name });
      }
      const input = { proposalId, groupId: groupId ?? newGroupId, candidateUserId, note };
      return api.callOperation('createProposal', input);
    },
    onSuccess,
  });
}
