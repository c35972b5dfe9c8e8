import { getMessagesRef } from './conversations.js';

function projectSentMessage(snapshot) {
  const { body, replyToId, sentAt, readAt } = snapshot.data();
  return { id: snapshot.id, body, replyToId, sentAt: sentAt.toMillis(), readAt };
}

async function exportConversation(context, conversationId, userId) {
  const { docs } = await getMessagesRef(context, conversationId).orderBy('sentAt').get();
  const textMessages = docs.filter(message => message.get('kind') === 'text');
  return {
    conversationId,
    sentMessages: textMessages
      .filter(message => message.get('senderId') === userId)
      .map(projectSentMessage),
    reactions: textMessages
      .map(message => ({ messageId: message.id, emoji: message.get('reactions')[userId] }))
      .filter(reaction => reaction.emoji),
  };
}

/** Exports what the user wrote. The peer's messages are the peer's data. */
export async function exportMessages(context, { userId }) {
  const { docs } = await context.db
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .get();
  const conversations = [];
  for (const { id } of docs) {
    conversations.push(await exportConversation(context, id, userId));
  }
  return { conversations };
}
