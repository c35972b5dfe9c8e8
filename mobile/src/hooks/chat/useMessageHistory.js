import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { createMessageFeed } from '../../services/chat/messageFeed';
import { mergeSavedMessages } from '../../services/chat/messageRows';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { logStorageError } from './useChatStore';

function useSavedMessages({ messageCache }, conversationId, recentMessages) {
  const { data } = useQuery({
    queryKey: ['cachedMessages', conversationId],
    queryFn: () => messageCache.readMessages(conversationId),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  return useMemo(
    () =>
      data || recentMessages?.length ? mergeSavedMessages(data ?? [], recentMessages) : undefined,
    [data, recentMessages]
  );
}

/** Caches `messages` and drops the outbox entries that the history has taken over. */
function useHistoryPersistence({ messageCache, outbox }, conversationId, messages) {
  const isFirstLoadRef = useRef(true);

  useEffect(() => {
    if (!messages) return;
    const isFirstLoad = isFirstLoadRef.current;
    isFirstLoadRef.current = false;
    const messageIds = new Set(messages.map(message => message.id));

    messageCache.writeMessages(conversationId, messages).catch(logStorageError);
    // An entry that was sent before the first load can be on a page that is not loaded.
    outbox.removeEntries(
      entry =>
        entry.conversationId === conversationId &&
        (messageIds.has(entry.id) || (isFirstLoad && entry.status === 'sent'))
    );
  }, [messageCache, outbox, conversationId, messages]);
}

/**
 * Returns the conversation's messages in `data`, oldest first: the saved copies until the server
 * answers, then the live history. `conversationId` must not change while mounted.
 */
export function useMessageHistory(chatStore, conversationId, recentMessages) {
  const { db } = useServices();
  const isFocused = useIsScreenFocused();
  const savedMessages = useSavedMessages(chatStore, conversationId, recentMessages);
  const [liveHistory, setLiveHistory] = useState(null);
  const [error, setError] = useState(null);
  const [feed] = useState(() =>
    createMessageFeed({ db, conversationId, onChange: setLiveHistory, onError: setError })
  );
  const isListening = isFocused && !error;

  useEffect(() => {
    if (!isListening) return undefined;
    feed.start();
    return feed.stop;
  }, [feed, isListening]);
  useHistoryPersistence(chatStore, conversationId, liveHistory?.messages);

  return {
    data: liveHistory?.messages ?? savedMessages,
    isLive: Boolean(liveHistory),
    error,
    refetch: () => setError(null),
    hasOlder: liveHistory?.hasOlder ?? false,
    isLoadingOlder: liveHistory?.isLoadingOlder ?? false,
    loadOlder: feed.loadOlder,
  };
}
