import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';

import { useMarkMatchSeen, useUnseenMatchId } from '../../hooks/interests/useMatches';

// Elsewhere the match waits, so that it interrupts no form, chat, camera or photo reveal.
const INTERRUPTIBLE_ROUTE_NAMES = [
  'Discover',
  'MyCity',
  'Interests',
  'Family',
  'Chats',
  'CityMembers',
  'ProfileDetail',
  'Proposal',
];

function useCurrentRouteValue(navigation, selectValue) {
  const subscribeToState = useCallback(
    onChange => navigation.addListener('state', onChange),
    [navigation]
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(navigation.getCurrentRoute()));
}

/** Opens the match screen once for each new match. */
export function MatchWatcher() {
  const navigation = use(NavigationContainerRefContext);
  const matchId = useUnseenMatchId();
  const isInterruptible = useCurrentRouteValue(navigation, route =>
    INTERRUPTIBLE_ROUTE_NAMES.includes(route?.name)
  );
  const openConversationId = useCurrentRouteValue(
    navigation,
    route => route?.params?.conversationId
  );

  // A member who is already in the conversation needs no announcement afterwards.
  useMarkMatchSeen(openConversationId === matchId ? matchId : null);

  useEffect(() => {
    if (matchId && isInterruptible) navigation.navigate('Match', { matchId });
  }, [navigation, matchId, isInterruptible]);

  return null;
}
