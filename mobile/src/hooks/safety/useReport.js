import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOperationMutation } from '../useOperationMutation';
import { useMemberDataRemoval } from './useSeparation';

/** Returns the mutation that reports a member or an anonymous card, with `sendReport(values)`. */
export function useReport({ userId, conversationId, sacredCardId }) {
  const removeMemberData = useMemberDataRemoval();
  // Constant for the form, so that a retry after a lost response files no second report.
  const [requestId] = useState(randomUUID);
  const mutation = useOperationMutation(sacredCardId ? 'reportSacredCard' : 'submitReport', {
    onSuccess(_, { shouldBlock }) {
      if (shouldBlock && userId) removeMemberData(userId);
    },
  });
  const target = sacredCardId
    ? { cardId: sacredCardId }
    : { requestId, userId, source: conversationId ? 'chat' : 'profile' };

  return { ...mutation, sendReport: values => mutation.mutate({ ...target, ...values }) };
}
