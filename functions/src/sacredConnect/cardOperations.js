import { getPeerId } from '@toran/domain/pairId';
import { reportInputSchema } from '@toran/domain/reports';
import { applySacredAction, closePair, getSide, SACRED_ACTIONS } from '@toran/domain/sacredConnect';
import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { createMatch } from '../core/matches.js';
import { readProfile } from '../core/profileStore.js';
import { checkRateLimit } from '../core/rateLimits.js';
import { createSignature } from '../core/signing.js';
import { createReport } from '../moderation/createReport.js';
import { queueNotification } from '../notifications/queueNotification.js';
import { separateMembers } from '../safety/separateMembers.js';
import { REPORT_RATE_LIMIT } from '../safety/submitReport.js';
import { writePairs } from './cards.js';
import { createCardUnavailableError, findCardUserIds, readPairs } from './pairs.js';

async function getCardUserIds(context, cardId) {
  const userIds = await findCardUserIds(context, cardId);
  if (!userIds) throw createCardUnavailableError(cardId);
  return userIds;
}

/** Applies the caller's action, and returns false if the pair was no longer available. */
function runAction(context, userIds, action) {
  return context.db.runTransaction(async transaction => {
    const [pair] = await readPairs(transaction, context, [userIds]);
    // An account deletion has removed the candidate since the card was looked up.
    if (!pair.storedCandidate) return false;

    const previous = pair.candidate;
    const isAllowed = pair.isAvailable || action === 'skip';
    const candidate = isAllowed
      ? applySacredAction(previous, getSide(previous, context.userId), action)
      : previous;
    await writePairs(transaction, context, [{ ...pair, candidate }]);

    if (candidate.wasMutual && !previous.wasMutual) {
      const recipientId = getPeerId(userIds, context.userId);
      queueNotification(transaction, context, {
        recipientId,
        type: 'sacredMutual',
        eventId: pair.ref.id,
      });
    }
    if (candidate.state === 'revealed' && previous.state !== 'revealed') {
      createMatch(transaction, context, { userIds, source: 'sacred' });
    }
    return isAllowed;
  });
}

async function blockCard(context, userIds) {
  const isRevealed = await context.db.runTransaction(async transaction => {
    const [pair] = await readPairs(transaction, context, [userIds]);
    if (!pair.storedCandidate) return false;
    await writePairs(transaction, context, [{ ...pair, candidate: closePair(pair.candidate) }]);
    return pair.candidate.state === 'revealed';
  });
  // The other member revealed while the report was being written, so there is a match to end.
  if (isRevealed) {
    await separateMembers(context, {
      peerId: getPeerId(userIds, context.userId),
      shouldBlock: true,
    });
  }
}

/** The response is always empty; the caller learns the result from their own card. */
export const respondToSacredCard = {
  accessLevel: ACCESS_LEVEL.VERIFIED,
  inputSchema: z.strictObject({ cardId: documentIdSchema, action: z.enum(SACRED_ACTIONS) }),

  async handleRequest({ cardId, action }, context) {
    const userIds = await getCardUserIds(context, cardId);
    if (!(await runAction(context, userIds, action))) throw createCardUnavailableError(cardId);
  },
};

/** A card block removes both cards for good. Before a reveal, more would identify the person. */
export const reportSacredCard = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: reportInputSchema.extend({ cardId: documentIdSchema }),

  async handleRequest({ cardId, reason, note, shouldBlock }, context) {
    const { db, userId: reporterId } = context;
    const userIds = await getCardUserIds(context, cardId);
    const targetUserId = getPeerId(userIds, reporterId);
    const reportId = createSignature(context, 'sacredReport', `${cardId}:${reason}:${note}`);

    await db.runTransaction(async transaction => {
      if ((await transaction.get(db.doc(`reports/${reportId}`))).exists) return;
      const targetProfile = await readProfile(transaction, context, targetUserId);
      const recordUse = await checkRateLimit(transaction, context, REPORT_RATE_LIMIT);
      recordUse();
      createReport(transaction, context, {
        reportId,
        reporterId,
        targetUserId,
        targetProfile,
        reason,
        note,
        source: 'sacred',
      });
    });
    if (shouldBlock) await blockCard(context, userIds);
  },
};
