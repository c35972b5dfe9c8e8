import { MAX_READ_BATCH_SIZE } from '@toran/domain/chat';
import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { getConversationRef, getMessagesRef, readVisibleConversation } from './conversations.js';
import { countUnreadMessages, createUnreadFields } from './unreadCounts.js';

// Timestamp.valueOf() returns a string that sorts in time order at full precision.
function getLatestTimestamp(timestamps) {
  return timestamps.reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
}

/** Sets `readAt` on the given messages. The caller's own, unknown and read messages are ignored. */
export const markMessagesRead = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({
    conversationId: documentIdSchema,
    messageIds: z.array(documentIdSchema).min(1).max(MAX_READ_BATCH_SIZE),
  }),

  async handleRequest({ conversationId, messageIds }, context) {
    const { db, clock, userId } = context;
    const messageRefs = messageIds.map(id => getMessagesRef(context, conversationId).doc(id));

    await db.runTransaction(async transaction => {
      const conversation = await readVisibleConversation(transaction, context, conversationId);
      const unreadMessages = (await transaction.getAll(...messageRefs)).filter(
        message =>
          message.get('kind') === 'text' &&
          message.get('senderId') !== userId &&
          !message.get('readAt')
      );
      if (unreadMessages.length === 0) return;

      const seenTimestamps = [
        conversation.readCursors?.[userId],
        ...unreadMessages.map(message => message.get('sentAt')),
      ].filter(Boolean);
      const readCursors = {
        ...conversation.readCursors,
        [userId]: getLatestTimestamp(seenTimestamps),
      };
      // A message after the newest synced one has a pending trigger, which will count it.
      const newestSyncedId = conversation.recentMessages?.at(-1)?.id;
      const unreadCount = unreadMessages.some(({ id }) => id === newestSyncedId)
        ? 0
        : await countUnreadMessages(context, { ...conversation, readCursors }, userId);

      for (const message of unreadMessages) {
        transaction.update(message.ref, { readAt: clock.getTime() });
      }
      transaction.update(getConversationRef(context, conversationId), {
        readCursors,
        // The peer's count is left to syncConversation, which notifies them when it rises.
        ...createUnreadFields(conversation, {
          ...conversation.unreadCounts,
          [userId]: unreadCount,
        }),
      });
    });
  },
};
