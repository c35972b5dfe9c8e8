import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { getPersistenceOptions } from '../services/queryCache';
import { useIsOnline } from './useIsOnline';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Keeps a listener's latest value in the query cache, and returns a react-query-shaped result.
 * `subscribe(onData, onError)` returns the unsubscribe function; it runs again when `queryKey`
 * changes. The listener stops while the screen is not focused.
 */
export function useLiveQuery({
  queryKey,
  subscribe,
  enabled = true,
  isPersisted = false,
  placeholderData,
}) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isListening = useIsScreenFocused() && enabled;
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState(null);
  const subscriptionId = `${hashKey(queryKey)}:${attemptCount}`;

  const { data, isPlaceholderData } = useQuery({
    queryKey,
    queryFn: skipToken,
    placeholderData,
    ...getPersistenceOptions({ isPersisted, isEssential: true }),
  });

  const startListener = useEffectEvent(() =>
    subscribe(
      value => {
        queryClient.setQueryData(queryKey, value);
        setFailure(null);
      },
      error => setFailure({ subscriptionId, error })
    )
  );
  useEffect(() => (isListening ? startListener() : undefined), [isListening, subscriptionId]);

  const error = failure?.subscriptionId === subscriptionId ? failure.error : null;
  const isPending = data === undefined && !error;
  return {
    data,
    error,
    isPending,
    isPlaceholderData,
    isError: Boolean(error),
    isPaused: isPending && !isOnline,
    refetch: () => setAttemptCount(count => count + 1),
  };
}
