import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { PAGE_SIZE } from '@toran/domain/limits';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import {
  subscribeToConversations,
  subscribeToUnreadTotal,
} from '../../services/chat/conversations';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveQuery } from '../useLiveQuery';

function getListQueryKey(rowCount) {
  return ['conversations', rowCount];
}

/** Returns the live conversation list, newest first. Its first page is saved for offline use. */
export function useConversations() {
  const { db } = useServices();
  const { userId } = useSession();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: getListQueryKey(rowCount),
    subscribe: (onData, onError) =>
      subscribeToConversations(db, { userId, rowCount }, onData, onError),
    isPersisted: rowCount === PAGE_SIZE,
    placeholderData: keepPreviousData,
  });

  return {
    ...query,
    hasNextPage: query.data?.length === rowCount,
    fetchNextPage: () => setRowCount(rowCount + PAGE_SIZE),
  };
}

/** Listens to one conversation. Until the server answers, `data` is its row in the saved list. */
export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  return useLiveDocument(`conversations/${conversationId}`, {
    placeholderData: () =>
      queryClient.getQueryData(getListQueryKey(PAGE_SIZE))?.find(({ id }) => id === conversationId),
  });
}

export function useUnreadMessageCount() {
  const { db } = useServices();
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: ['unreadMessageCount'],
    subscribe: (onData, onError) => subscribeToUnreadTotal(db, userId, onData, onError),
    isPersisted: true,
  });
  return data ?? 0;
}
