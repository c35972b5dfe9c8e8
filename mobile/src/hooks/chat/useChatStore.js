import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { loadChatStore } from '../../services/chat/chatStore';
import { createMessageTransport } from '../../services/chat/messageTransport';
import { logger } from '../../utils/logger';
import { useAccountStorage } from '../useAccountStorage';

export function logStorageError(error) {
  logger.logWarning('chat data was not written to device storage', error);
}

/** Returns the query for the account's outbox, drafts and message cache. */
export function useChatStoreQuery() {
  const { db } = useServices();
  const { userId } = useSession();
  const storage = useAccountStorage();

  return useQuery({
    queryKey: ['chatStore'],
    queryFn: () =>
      loadChatStore({
        storage,
        transport: createMessageTransport({ db, userId }),
        onStorageError: logStorageError,
      }),
    networkMode: 'always',
    // A second instance would be a second outbox, so this query is never refetched or collected.
    staleTime: 'static',
    gcTime: Infinity,
  });
}

export function useDraft({ drafts }, conversationId) {
  return useSyncExternalStore(drafts.subscribe, () => drafts.getDraft(conversationId));
}

/** Returns the outbox entries of every conversation. */
export function useOutboxEntries({ outbox }) {
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}
