import { MAX_UNREAD_COUNT } from '@toran/domain/chat';
import { getPeerId } from '@toran/domain/pairId';

import { getMessagesRef } from './conversations.js';

/**
 * Counts the received messages that are newer than `conversation.readCursors[userId]`, the `sentAt`
 * of the newest message that the user has seen.
 *
 * Counts are recomputed, not incremented, so a repeated or late event cannot corrupt them. The
 * caller's transaction on the conversation orders the recounts; the query stays outside it, where
 * it takes no lock that could delay a new message.
 */
export async function countUnreadMessages(context, conversation, userId) {
  const receivedQuery = getMessagesRef(context, conversation.matchId)
    .where('senderId', '==', getPeerId(conversation.participantIds, userId))
    .where('kind', '==', 'text')
    .orderBy('sentAt');
  const readCursor = conversation.readCursors?.[userId];
  const unreadQuery = readCursor ? receivedQuery.startAfter(readCursor) : receivedQuery;
  return (await unreadQuery.limit(MAX_UNREAD_COUNT).count().get()).data().count;
}

/** Returns the conversation fields that hold `unreadCounts`, which is keyed by user id. */
export function createUnreadFields({ visibleToIds }, unreadCounts) {
  return { unreadCounts, unreadByIds: visibleToIds.filter(userId => unreadCounts[userId] > 0) };
}
