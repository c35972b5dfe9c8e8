import { createPairId, getPeerId } from '@toran/domain/pairId';

import { queueNotification } from '../notifications/queueNotification.js';
import { updateExclusions } from './exclusions.js';

/**
 * Writes a match with its conversation and returns their shared id. The caller has checked, in
 * `transaction`, that the pair has no match and no block.
 */
export function createMatch(transaction, context, { userIds, source }) {
  const { db, clock } = context;
  const [userAId, userBId] = [...userIds].sort();
  const matchId = createPairId(userAId, userBId);
  const createdAt = clock.getTime();

  transaction.create(db.doc(`matches/${matchId}`), {
    userAId,
    userBId,
    userIds,
    source,
    createdAt,
    endedAt: null,
    unseenByIds: userIds,
  });
  transaction.create(db.doc(`conversations/${matchId}`), {
    matchId,
    participantIds: userIds,
    visibleToIds: userIds,
    status: 'active',
    createdAt,
    lastMessageAt: createdAt,
    lastMessage: null,
    recentMessages: [],
    unreadCounts: {},
  });
  for (const userId of userIds) {
    const peerId = getPeerId(userIds, userId);
    updateExclusions(transaction, context, userId, { additions: { matchedIds: peerId } });
    queueNotification(transaction, context, {
      recipientId: userId,
      type: 'matchCreated',
      eventId: matchId,
      aboutUserId: peerId,
      params: { matchId },
    });
  }
  return matchId;
}
