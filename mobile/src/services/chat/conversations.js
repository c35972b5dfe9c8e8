import { MAX_UNREAD_COUNT } from '@toran/domain/chat';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

function createListRow({ id, status, lastMessage, lastMessageAt, recentMessages, unreadCounts }) {
  return { id, status, lastMessage, lastMessageAt, recentMessages, unreadCounts };
}

export function subscribeToConversations(db, { userId, rowCount }, onData, onError) {
  const listQuery = query(
    collection(db, 'conversations'),
    where('visibleToIds', 'array-contains', userId),
    orderBy('lastMessageAt', 'desc'),
    limit(rowCount)
  );
  return subscribeToQuery(listQuery, rows => onData(rows.map(createListRow)), onError);
}

/** The total has its own query, because an unread conversation can be beyond the first page. */
export function subscribeToUnreadTotal(db, userId, onData, onError) {
  const unreadQuery = query(
    collection(db, 'conversations'),
    where('unreadByIds', 'array-contains', userId),
    limit(MAX_UNREAD_COUNT)
  );
  return subscribeToQuery(
    unreadQuery,
    rows => onData(rows.reduce((total, row) => total + row.unreadCounts[userId], 0)),
    onError
  );
}

/** Rules deny the read of a conversation that has ended or no longer exists. */
export function isConversationEndedError(error) {
  return error?.code === 'permission-denied';
}

/** Rejects when the server cannot be reached, since the answer is then unknown. */
export async function hasConversationEnded(db, conversationId) {
  try {
    await getDocFromServer(doc(db, 'conversations', conversationId));
    return false;
  } catch (error) {
    if (isConversationEndedError(error)) return true;
    throw error;
  }
}
