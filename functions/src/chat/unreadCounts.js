import { MAX_UNREAD_COUNT } from '@toran/domain/chat';
import { getPeerId } from '@toran/domain/pairId';

import { getMessagesRef } from './conversations.js';

async function countUnreadMessages(context, conversation, userId) {
  const receivedQuery = getMessagesRef(context, conversation.matchId)
    .where('senderId', '==', getPeerId(conversation.participantIds, userId))
    .where('kind', '==', 'text')
    .orderBy('sentAt');
  const readCursor = conversation.readCursors?.[userId];
  const unreadQuery = readCursor ? receivedQuery.startAfter(readCursor) : receivedQuery;
  return (await unreadQuery.limit(MAX_UNREAD_COUNT).count().get()).data().count;
}

/**
 * Returns the conversation fields `unreadCounts` and `unreadByIds`, recounted for `userIds`. A
 * message is unread if it is newer than `readCursors[userId]`, the `sentAt` of the newest message
 * that the user has seen.
 *
 * Counts are recomputed, not incremented, so a repeated or late event cannot corrupt them. The
 * caller's transaction on the conversation orders the recounts; the queries stay outside it, where
 * they take no lock that could delay a new message.
 */
export async function calculateUnreadFields(context, conversation, userIds) {
  const entries = await Promise.all(
    conversation.visibleToIds.map(async userId => [
      userId,
      userIds.includes(userId)
        ? await countUnreadMessages(context, conversation, userId)
        : (conversation.unreadCounts[userId] ?? 0),
    ])
  );
  return {
    unreadCounts: Object.fromEntries(entries),
    unreadByIds: entries.filter(([, count]) => count > 0).map(([userId]) => userId),
  };
}
