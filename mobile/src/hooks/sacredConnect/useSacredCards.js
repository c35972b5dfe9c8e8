import { canUseSacredConnect } from '@toran/domain/checkIns';
import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { subscribeToCards } from '../../services/sacredConnect/cards';
import { useLiveQuery } from '../useLiveQuery';
import { useOperationPages } from '../useOperationPages';

// The next page of visitors is searched while fewer undecided cards than this remain.
const MIN_NEW_CARD_COUNT = 3;

function useCardQuery(states, enabled) {
  const { db } = useServices();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['sacredCards', states],
    subscribe: (onData, onError) => subscribeToCards(db, { userId, states }, onData, onError),
    enabled,
  });
}

/** Returns a query of `{ placeCount, newCards, mutualCards, waitingCards }`. */
export function useSacredCards() {
  const { profile } = useSession();
  const enabled = canUseSacredConnect(profile) && !profile.isPaused;
  const search = useOperationPages('findSacredCards', {}, { enabled, staleTime: 0 });
  // Each group has its own limit, so that a long group cannot hide another.
  const newCards = useCardQuery(['new'], enabled);
  const mutualCards = useCardQuery(['mutual', 'revealSent', 'revealed'], enabled);
  const waitingCards = useCardQuery(['waiting'], enabled);
  const queries = [search, newCards, mutualCards, waitingCards];

  const { fetchNextPage } = search;
  const needsNextPage =
    search.hasNextPage &&
    !search.isFetching &&
    !search.isError &&
    newCards.data?.length < MIN_NEW_CARD_COUNT;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const isLoaded = queries.every(query => query.data);
  const error = queries.find(query => query.error)?.error ?? null;
  return {
    data: isLoaded
      ? {
          placeCount: search.data.pages[0].placeCount,
          newCards: newCards.data,
          mutualCards: mutualCards.data,
          waitingCards: waitingCards.data,
        }
      : undefined,
    error,
    isError: Boolean(error),
    isPaused: queries.some(query => query.isPaused),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
