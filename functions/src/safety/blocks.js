import { DAY_MS } from '@toran/domain/time';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { updateExclusions } from '../core/exclusions.js';
import { getBlockRef, separateMembers } from './separateMembers.js';
import { assertOtherUser, targetUserSchema } from './targetUser.js';
import { pageInputSchema, readPage } from '../core/paging.js';

export function projectBlock({ blockedId, blockedFirstName, createdAt }) {
  return { userId: blockedId, firstName: blockedFirstName, createdAt };
}

export const blockMember = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: targetUserSchema,
  // Bounds the growth of the exclusion documents.
  rateLimits: [{ name: 'block', limit: 200, windowMs: DAY_MS }],

  async handleRequest({ userId }, context) {
    assertOtherUser(context, userId);
    await separateMembers(context, { peerId: userId, shouldBlock: true });
  },
};

export const unmatchMember = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: targetUserSchema,

  async handleRequest({ userId }, context) {
    assertOtherUser(context, userId);
    await separateMembers(context, { peerId: userId, shouldBlock: false });
  },
};

/** Removes the block only; an ended match stays ended. */
export const unblockMember = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: targetUserSchema,

  async handleRequest({ userId: blockedId }, context) {
    const { db, lifecycle, userId: blockerId } = context;
    assertOtherUser(context, blockedId);

    await db.runTransaction(async transaction => {
      const block = await transaction.get(getBlockRef(context, blockerId, blockedId));
      if (!block.exists) return;
      transaction.delete(block.ref);
      updateExclusions(transaction, context, blockerId, { removals: { blockedIds: blockedId } });
      updateExclusions(transaction, context, blockedId, { removals: { blockedByIds: blockerId } });
    });
    await lifecycle.handleBlockChange(context, { blockerId, blockedId, isBlocked: false });
  },
};

export const listBlockedMembers = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: pageInputSchema,

  async handleRequest({ cursor }, { db, userId }) {
    const query = db.collection('blocks').where('blockerId', '==', userId);
    const { records, nextCursor } = await readPage(query, {
      timeField: 'createdAt',
      direction: 'desc',
      cursor,
    });
    return { items: records.map(projectBlock), nextCursor };
  },
};
