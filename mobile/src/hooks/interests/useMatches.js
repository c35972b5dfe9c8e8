import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import {
  RELATIONSHIP_OPERATIONS,
  subscribeToUnseenMatchIds,
} from '../../services/interests/interestQueries';
import { invalidateOperations } from '../../services/queryCache';
import { useIsOnline } from '../useIsOnline';
import { useLiveQuery } from '../useLiveQuery';
import { useOperationMutation } from '../useOperationMutation';
import { useStoredValue } from '../useStoredValue';

// The device records a seen match before the server does, so a lost request cannot replay it.
const STORED_SEEN_IDS = { key: 'seenMatchIds', schema: z.array(z.string()), defaultValue: [] };
const MAX_SEEN_ID_COUNT = 50;

/** Returns the id of a match whose screen has not played yet, and reports seen ones to the server. */
export function useUnseenMatchId() {
  const { db } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [seenIds] = useStoredValue(STORED_SEEN_IDS);
  const { mutate: reportMatchSeen } = useOperationMutation('markMatchSeen');
  const { data: matchIds = [] } = useLiveQuery({
    queryKey: ['unseenMatchIds'],
    subscribe: (onData, onError) => subscribeToUnseenMatchIds(db, userId, onData, onError),
  });

  const unreportedId = matchIds.find(matchId => seenIds?.includes(matchId));
  useEffect(() => {
    if (unreportedId && isOnline) reportMatchSeen({ matchId: unreportedId });
  }, [unreportedId, isOnline, reportMatchSeen]);

  return seenIds && matchIds.find(matchId => !seenIds.includes(matchId));
}

/** Records `matchId`, if given, as seen, and refreshes the lists that a new match changes. */
export function useMarkMatchSeen(matchId) {
  const queryClient = useQueryClient();
  const [seenIds, setSeenIds] = useStoredValue(STORED_SEEN_IDS);

  useEffect(() => {
    if (!matchId || !seenIds || seenIds.includes(matchId)) return;
    setSeenIds([...seenIds, matchId].slice(-MAX_SEEN_ID_COUNT));
    invalidateOperations(queryClient, ['discoverProfiles', ...RELATIONSHIP_OPERATIONS]);
  }, [matchId, seenIds, setSeenIds, queryClient]);
}
