import { createPairId } from '@toran/domain/pairId';

import { deleteQueryResults } from '../core/batches.js';
import { createLiveCallsQuery, deleteSignals, finishCalls, parseCall } from './callStore.js';
import { isProfileVerified } from '@toran/domain/eligibility';

function createUserCallsQuery({ db }, userId) {
  return db.collection('calls').where('participantIds', 'array-contains', userId);
}

async function finishConversationCalls(context, conversationId) {
  const query = context.db
    .collection('calls')
    .where('conversationId', '==', conversationId)
    .where('isLive', '==', true);
  await finishCalls(context, query);
}

export const callLifecycle = {
  handleMatchEnd: (context, { matchId }) => finishConversationCalls(context, matchId),

  async handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
    if (isBlocked) await finishConversationCalls(context, createPairId(blockerId, blockedId));
  },

  async handleProfileChange(context, { userId }) {
    const profile = (await context.db.doc(`profiles/${userId}`).get()).data();
    if (!isProfileVerified(profile)) {
      await finishCalls(context, createLiveCallsQuery(context, [userId]));
    }
  },

  async exportAccountData(context, { userId }) {
    const { docs } = await createUserCallsQuery(context, userId).get();
    const calls = docs.map(parseCall).map(call => ({
      conversationId: call.conversationId,
      direction: call.callerId === userId ? 'outgoing' : 'incoming',
      kind: call.kind,
      state: call.state,
      startedAt: call.startedAt,
      durationSeconds: call.durationSeconds,
    }));
    return { calls };
  },

  async deleteAccountData(context, { userId }) {
    // Only live calls have signalling documents.
    const { docs } = await createLiveCallsQuery(context, [userId]).get();
    const batch = context.db.batch();
    docs.forEach(snapshot => deleteSignals(batch, parseCall(snapshot)));
    await batch.commit();
    await deleteQueryResults(createUserCallsQuery(context, userId));
  },
};
