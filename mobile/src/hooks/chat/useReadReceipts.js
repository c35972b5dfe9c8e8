import { MAX_READ_BATCH_SIZE } from '@toran/domain/chat';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { isRetryableError } from '../../services/errors';
import { useIsCallShown } from '../calls/useIsCallShown';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useOperationMutation } from '../useOperationMutation';

const MAX_RETRY_COUNT = 3;

/**
 * Marks received messages as read while they are on screen and the app is in the foreground.
 * Returns `setVisibleIds`, which the list calls with the ids of its visible rows.
 */
export function useReadReceipts(conversationId, messages) {
  const { userId } = useSession();
  const isForeground = useIsForeground();
  const isFocused = useIsScreenFocused();
  const isCoveredByCall = useIsCallShown();
  const isOnScreen = isForeground && isFocused && !isCoveredByCall;
  const isOnline = useIsOnline();
  const [visibleIds, setVisibleIds] = useState([]);
  const requestedIdsRef = useRef(new Set());
  const { mutate: markRead } = useOperationMutation('markMessagesRead', {
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
    onError: (_, { messageIds }) => messageIds.forEach(id => requestedIdsRef.current.delete(id)),
  });

  const unreadIds = useMemo(() => {
    const unreadMessages = messages.filter(
      ({ kind, senderId, readAt }) => kind === 'text' && senderId !== userId && !readAt
    );
    return new Set(unreadMessages.map(message => message.id));
  }, [messages, userId]);

  useEffect(() => {
    if (!isOnScreen || !isOnline) return;
    const messageIds = visibleIds
      .filter(id => unreadIds.has(id) && !requestedIdsRef.current.has(id))
      .slice(-MAX_READ_BATCH_SIZE);
    if (messageIds.length === 0) return;
    messageIds.forEach(id => requestedIdsRef.current.add(id));
    markRead({ conversationId, messageIds });
  }, [isOnScreen, isOnline, visibleIds, unreadIds, conversationId, markRead]);

  return setVisibleIds;
}
