import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { PAGE_SIZE } from '@toran/domain/limits';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { assertOnline } from '../../services/network';
import {
  markItemsRead,
  subscribeToInbox,
  subscribeToUnreadItemIds,
} from '../../services/notifications/inbox';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the live inbox query, with `loadMore` while older items may exist. */
export function useInbox() {
  const { db } = useServices();
  const { userId } = useSession();
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: ['inbox', itemCount],
    subscribe: (onData, onError) => subscribeToInbox(db, { userId, itemCount }, onData, onError),
    isPersisted: itemCount === PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  const hasMore = query.data?.length === itemCount;
  return { query, loadMore: hasMore ? () => setItemCount(itemCount + PAGE_SIZE) : null };
}

export function useUnreadItemIds() {
  const { db } = useServices();
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: ['unreadInboxItemIds'],
    subscribe: (onData, onError) => subscribeToUnreadItemIds(db, userId, onData, onError),
  });
  return data ?? [];
}

export function useMarkItemsRead(options) {
  const { db } = useServices();
  return useMutation({
    mutationFn(itemIds) {
      assertOnline();
      return markItemsRead(db, itemIds);
    },
    ...options,
  });
}
