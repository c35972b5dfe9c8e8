import { getInterestStatus, INTEREST_LIFETIME_MS } from '@toran/domain/interests';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadExclusions } from '../core/exclusions.js';
import { loadProfiles } from '../core/profileStore.js';
import { projectCard } from '../core/projections.js';
import { describeRelationship, isPeerVisible } from './relationship.js';
import { cursorSchema, readPage } from '../core/paging.js';

// Bounds the reads of one request when consecutive pages hold only unavailable members.
const MAX_SCANNED_PAGE_COUNT = 5;

function createQuery({ db, clock, userId }, direction) {
  const interests = db.collection('interests');
  return direction === 'sent'
    ? interests.where('fromUserId', '==', userId)
    : interests
        .where('toUserId', '==', userId)
        .where('status', '==', 'sent')
        .where('createdAt', '>', clock.getTime() - INTEREST_LIFETIME_MS);
}

function projectInterest(context, interest, pair) {
  return {
    ...projectCard(context, pair.profile, context.profile),
    status: getInterestStatus(interest, context.clock.getTime()),
    createdAt: interest.createdAt,
    expiresAt: interest.expiresAt,
    relationship: describeRelationship(context, pair),
  };
}

async function loadPage(context, { direction, cursor }) {
  const [{ records: interests, nextCursor }, exclusions] = await Promise.all([
    readPage(createQuery(context, direction), {
      timeField: 'createdAt',
      direction: 'desc',
      cursor,
    }),
    loadExclusions(context, context.userId),
  ]);
  const isSent = direction === 'sent';
  const peerIds = interests.map(interest => (isSent ? interest.toUserId : interest.fromUserId));
  const profiles = await loadProfiles(context, peerIds);

  const items = interests.flatMap((interest, index) => {
    const pair = {
      profile: profiles[index],
      exclusions,
      sentInterest: isSent ? interest : null,
      receivedInterest: isSent ? null : interest,
    };
    return isPeerVisible(context, pair) ? [projectInterest(context, interest, pair)] : [];
  });
  return { items, nextCursor };
}

/** Lists, newest first, the pending received interests or the sent ones of every status. */
export const listInterests = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({
    direction: z.enum(['received', 'sent']),
    cursor: cursorSchema,
  }),

  async handleRequest({ direction, cursor }, context) {
    let page = await loadPage(context, { direction, cursor });
    for (let pageCount = 1; pageCount < MAX_SCANNED_PAGE_COUNT; pageCount++) {
      if (page.items.length > 0 || !page.nextCursor) break;
      page = await loadPage(context, { direction, cursor: page.nextCursor });
    }
    return page;
  },
};
