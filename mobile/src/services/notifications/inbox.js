import { collection, doc, limit, orderBy, query, where, writeBatch } from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

const NEW_ITEM_WINDOW_SIZE = 10;
// The badge caps at 99+.
const MAX_UNREAD_COUNT = 100;

function queryInbox(db, userId, ...constraints) {
  return query(collection(db, 'inboxItems'), where('recipientId', '==', userId), ...constraints);
}

export function subscribeToInbox(db, { userId, itemCount }, onData, onError) {
  const constraints = [
    where('isListed', '==', true),
    orderBy('createdAt', 'desc'),
    limit(itemCount),
  ];
  return subscribeToQuery(queryInbox(db, userId, ...constraints), onData, onError);
}

export function subscribeToUnreadItemIds(db, userId, onData, onError) {
  const constraints = [
    where('isListed', '==', true),
    where('isRead', '==', false),
    limit(MAX_UNREAD_COUNT),
  ];
  return subscribeToQuery(
    queryInbox(db, userId, ...constraints),
    items => onData(items.map(item => item.id)),
    onError
  );
}

/** Calls `onItem` once for each item written after the first snapshot, oldest first. */
export function subscribeToNewItems(db, userId, onItem, onError) {
  let seenKeys = null;
  let oldestTime = 0;
  const getKey = item => `${item.id}:${item.createdAt}`;

  function handleItems(items) {
    if (seenKeys === null) {
      seenKeys = new Set(items.map(getKey));
      // A deletion moves an older item into the window; that item is not new.
      oldestTime = items.at(-1)?.createdAt ?? 0;
    }
    for (const item of [...items].reverse()) {
      if (seenKeys.has(getKey(item)) || item.createdAt < oldestTime) continue;
      seenKeys.add(getKey(item));
      onItem(item);
    }
  }
  const newestItems = queryInbox(
    db,
    userId,
    orderBy('createdAt', 'desc'),
    limit(NEW_ITEM_WINDOW_SIZE)
  );
  return subscribeToQuery(newestItems, handleItems, onError);
}

export function markItemsRead(db, itemIds) {
  const batch = writeBatch(db);
  itemIds.forEach(itemId => batch.update(doc(db, 'inboxItems', itemId), { isRead: true }));
  return batch.commit();
}
