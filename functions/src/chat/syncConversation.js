import { isDeepStrictEqual } from 'node:util';
import { createMessagePreview, RECENT_MESSAGE_COUNT } from '@toran/domain/chat';
import { MAX_LENGTH } from '@toran/domain/limits';
import { getPeerId } from '@toran/domain/pairId';

import { queueNotification } from '../notifications/queueNotification.js';
import { getConversationRef, getMessagesRef } from './conversations.js';
import { countUnreadMessages, createUnreadFields } from './unreadCounts.js';

// Every row of the conversation list carries its recent messages, so their text is bounded.
const MAX_RECENT_TEXT_LENGTH = MAX_LENGTH.message;

/** Returns copies of the newest of `docs` (newest first) that fit the bound, oldest first. */
function createRecentMessages(docs) {
  const recentMessages = [];
  let textLength = 0;
  for (const snapshot of docs) {
    const message = snapshot.data();
    textLength += message.body.length;
    if (textLength > MAX_RECENT_TEXT_LENGTH) break;
    // Reactions and readAt change without this trigger, so a copy of them would be out of date.
    recentMessages.unshift({
      ...message,
      id: snapshot.id,
      sentAt: message.sentAt.toMillis(),
      reactions: {},
      readAt: null,
    });
  }
  return recentMessages;
}

async function loadLastMessageFields(context, conversationId) {
  const { docs } = await getMessagesRef(context, conversationId)
    .orderBy('sentAt', 'desc')
    .limit(RECENT_MESSAGE_COUNT)
    .get();
  if (docs.length === 0) return {};

  const { kind, senderId, body, sentAt, callKind = null, callState = null } = docs[0].data();
  return {
    lastMessageAt: sentAt.toMillis(),
    lastMessage: { kind, senderId, preview: createMessagePreview(body), callKind, callState },
    recentMessages: createRecentMessages(docs),
  };
}

async function loadUnreadFields(context, conversation) {
  const entries = await Promise.all(
    conversation.visibleToIds.map(async userId => [
      userId,
      await countUnreadMessages(context, conversation, userId),
    ])
  );
  return createUnreadFields(conversation, Object.fromEntries(entries));
}

function notifyRecipients(transaction, context, conversation, { unreadCounts, unreadByIds }) {
  const recipientIds = unreadByIds.filter(
    userId => unreadCounts[userId] > (conversation.unreadCounts[userId] ?? 0)
  );
  for (const recipientId of recipientIds) {
    queueNotification(transaction, context, {
      recipientId,
      type: 'messageReceived',
      eventId: conversation.matchId,
      aboutUserId: getPeerId(conversation.participantIds, recipientId),
      params: { conversationId: conversation.matchId },
    });
  }
}

/** Derives a conversation's list row from its messages. Delivery does not depend on this trigger. */
export const syncConversation = {
  document: 'conversations/{conversationId}/messages/{messageId}',
  event: 'created',

  async handleEvent({ params: { conversationId } }, context) {
    const conversationRef = getConversationRef(context, conversationId);

    await context.db.runTransaction(async transaction => {
      const conversation = (await transaction.get(conversationRef)).data();
      if (!conversation?.visibleToIds.length) return;

      const [lastMessageFields, unreadFields] = await Promise.all([
        loadLastMessageFields(context, conversationId),
        loadUnreadFields(context, conversation),
      ]);
      const changes = { ...lastMessageFields, ...unreadFields };
      if (isDeepStrictEqual({ ...conversation, ...changes }, conversation)) return;

      transaction.update(conversationRef, changes);
      if (conversation.status === 'active') {
        notifyRecipients(transaction, context, conversation, unreadFields);
      }
    });
  },
};
