import { createPairId, getPeerId } from '@toran/domain/pairId';

import { closeConversation } from '../chat/closeConversation.js';
import { getConversationRef } from '../chat/conversations.js';
import { updateExclusions } from '../core/exclusions.js';
import { readProfile } from '../core/profileStore.js';

export function getBlockRef({ db }, blockerId, blockedId) {
  return db.doc(`blocks/${blockerId}_${blockedId}`);
}

function writeMatchEnd(transaction, context, conversation) {
  closeConversation(transaction, context, conversation, { visibleToIds: [] });
  // In a read-only conversation one account is deleted, and nothing may be stored about it again.
  if (conversation.status !== 'active') return;

  for (const userId of conversation.participantIds) {
    const peerId = getPeerId(conversation.participantIds, userId);
    updateExclusions(transaction, context, userId, {
      additions: { unmatchedIds: peerId },
      removals: { matchedIds: peerId },
    });
  }
}

function writeBlock(transaction, context, blockedProfile) {
  const { clock, userId: blockerId } = context;
  const blockedId = blockedProfile.userId;

  transaction.set(getBlockRef(context, blockerId, blockedId), {
    blockerId,
    blockedId,
    // A copy, so that the blocked list is no way to follow a profile that is hidden from its owner.
    blockedFirstName: blockedProfile.firstName,
    createdAt: clock.getTime(),
  });
  updateExclusions(transaction, context, blockerId, { additions: { blockedIds: blockedId } });
  updateExclusions(transaction, context, blockedId, { additions: { blockedByIds: blockerId } });
}

/**
 * Ends the caller's match with `peerId`, if there is one, and with `shouldBlock` also blocks them.
 * It succeeds whatever the peer has done, so its result reveals no block.
 */
export async function separateMembers(context, { peerId, shouldBlock }) {
  const { db, lifecycle, userId } = context;
  const matchId = createPairId(userId, peerId);

  const { hasMatch, isBlocked } = await db.runTransaction(async transaction => {
    const [conversation, block] = await transaction.getAll(
      getConversationRef(context, matchId),
      getBlockRef(context, userId, peerId)
    );
    const peerProfile = await readProfile(transaction, context, peerId);
    const canBlock = shouldBlock && Boolean(peerProfile) && peerProfile.status !== 'deleted';

    if (conversation.exists) writeMatchEnd(transaction, context, conversation.data());
    if (canBlock && !block.exists) writeBlock(transaction, context, peerProfile);
    return { hasMatch: conversation.exists, isBlocked: canBlock };
  });

  if (isBlocked) {
    await lifecycle.handleBlockChange(context, { blockerId: userId, blockedId: peerId, isBlocked });
  }
  if (hasMatch) await lifecycle.handleMatchEnd(context, { matchId, userIds: [userId, peerId] });
}
