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

export function getConversationRef(db, conversationId) {
  return doc(db, 'conversations', conversationId);
}

export function createConversationListQuery(db, { userId, rowCount }) {
  return query(
    collection(db, 'conversations'),
    where('visibleToIds', 'array-contains', userId),
    orderBy('lastMessageAt', 'desc'),
    limit(rowCount)
  );
}

/** The tab badge has its own query, because an unread conversation can be beyond the first page. */
export function createUnreadConversationsQuery(db, userId) {
  return query(
    collection(db, 'conversations'),
    where('unreadByIds', 'array-contains', userId),
    limit(MAX_UNREAD_COUNT)
  );
}

/** Rules deny the read of a conversation that has ended or no longer exists. */
export function isConversationEndedError(error) {
  return error?.code === 'permission-denied';
}

/** Resolves to false when the server cannot be reached, since the answer is then unknown. */
export function hasConversationEnded(db, conversationId) {
  return getDocFromServer(getConversationRef(db, conversationId)).then(
    () => false,
    isConversationEndedError
  );
}
