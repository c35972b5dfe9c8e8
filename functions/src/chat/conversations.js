import { OperationError } from '../core/OperationError.js';

export function getConversationRef({ db }, conversationId) {
  return db.doc(`conversations/${conversationId}`);
}

export function getMessagesRef({ db }, conversationId) {
  return db.collection(`conversations/${conversationId}/messages`);
}

/** One error covers a missing, foreign, blocked and unmatched conversation, so it reveals none. */
export function createUnavailableError(conversationId) {
  return new OperationError(
    'CONVERSATION_UNAVAILABLE',
    `conversationId=${conversationId} is not available to the caller`
  );
}

/** Returns the conversation's data, or throws unless the caller can see it. */
export async function readVisibleConversation(transaction, context, conversationId) {
  const conversation = (await transaction.get(getConversationRef(context, conversationId))).data();
  if (!conversation?.visibleToIds.includes(context.userId)) {
    throw createUnavailableError(conversationId);
  }
  return conversation;
}
