import { deleteQueryResults } from '../core/batches.js';
import { getMessagesRef } from './conversations.js';
import { closeConversation } from './closeConversation.js';

const PAGE_SIZE = 100;

/** Yields the user's conversation snapshots, reading one bounded page at a time. */
async function* iterateConversations({ db }, userId) {
  const firstPageQuery = db
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .limit(PAGE_SIZE);
  let { docs } = await firstPageQuery.get();
  yield* docs;
  while (docs.length === PAGE_SIZE) {
    ({ docs } = await firstPageQuery.startAfter(docs.at(-1)).get());
    yield* docs;
  }
}

/** Ends the match and leaves the conversation to the peer alone. Returns who can still read it. */
async function leaveConversation(context, snapshot, userId) {
  const remainingIds = await context.db.runTransaction(async transaction => {
    const conversation = (await transaction.get(snapshot.ref)).data();
    // The peer's deletion job can remove the conversation between the query and this read.
    if (!conversation) return [];
    const visibleToIds = conversation.visibleToIds.filter(id => id !== userId);
    closeConversation(transaction, context, conversation, { visibleToIds });
    return visibleToIds;
  });
  await context.lifecycle.handleMatchEnd(context, {
    matchId: snapshot.id,
    userIds: snapshot.get('participantIds'),
  });
  return remainingIds;
}

// The conversation goes last: while it exists, a repeated run finds the remaining messages.
async function deleteConversation(context, conversationRef) {
  const { db } = context;
  await deleteQueryResults(getMessagesRef(context, conversationRef.id).select());
  await db
    .batch()
    .delete(db.doc(`matches/${conversationRef.id}`))
    .delete(conversationRef)
    .commit();
}

/** Makes a deleted account's conversations read-only at once, ahead of the deletion job. */
export async function leaveConversationsIfDeleted(context, { userId }) {
  const user = await context.db.doc(`users/${userId}`).get();
  if (user.get('status') !== 'deleted') return;
  for await (const snapshot of iterateConversations(context, userId)) {
    await leaveConversation(context, snapshot, userId);
  }
}

/** Keeps each conversation that the peer can still read, and deletes the others. */
export async function deleteConversations(context, { userId }) {
  for await (const snapshot of iterateConversations(context, userId)) {
    const visibleToIds = await leaveConversation(context, snapshot, userId);
    if (visibleToIds.length === 0) await deleteConversation(context, snapshot.ref);
  }
}
