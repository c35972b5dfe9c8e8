import { getConversationRef } from './conversations.js';

/**
 * Ends the conversation's match and limits reading to `visibleToIds`. It records neither who ended
 * the match nor why, so a block and an unmatch leave the same documents.
 */
export function closeConversation(transaction, context, conversation, { visibleToIds }) {
  const { db, clock } = context;
  const { matchId, status, unreadByIds = [] } = conversation;

  if (status === 'active') {
    transaction.update(db.doc(`matches/${matchId}`), { endedAt: clock.getTime(), unseenByIds: [] });
  }
  transaction.update(getConversationRef(context, matchId), {
    status: visibleToIds.length > 0 ? 'readOnly' : 'ended',
    visibleToIds,
    unreadByIds: unreadByIds.filter(userId => visibleToIds.includes(userId)),
  });
}
