import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { subscribeToPendingInterestIds } from '../../services/interests/interestQueries';
import { invalidateOperations } from '../../services/queryCache';
import { useMemberPages } from '../discover/useMemberPages';
import { useLiveQuery } from '../useLiveQuery';

const PENDING_IDS_KEY = ['pendingInterestIds'];

/** `direction` is 'received' or 'sent'. */
export function useInterestList(direction) {
  return useMemberPages('listInterests', { direction });
}

/** Returns the live number of interests that await an answer, and keeps the lists in step. */
export function usePendingInterestCount() {
  const { db } = useServices();
  const { userId } = useSession();
  const queryClient = useQueryClient();

  function subscribeToIds(onData, onError) {
    function handleIds(interestIds) {
      const previousIds = queryClient.getQueryData(PENDING_IDS_KEY) ?? [];
      onData(interestIds);
      if (previousIds.join() !== interestIds.join()) {
        invalidateOperations(queryClient, ['listInterests', 'listCityMembers']);
      }
    }
    return subscribeToPendingInterestIds(db, userId, handleIds, onError);
  }

  return (
    useLiveQuery({ queryKey: PENDING_IDS_KEY, subscribe: subscribeToIds, isPersisted: true }).data
      ?.length ?? 0
  );
}
