import { PAGE_SIZE } from '@toran/domain/limits';
import { getSide } from '@toran/domain/sacredConnect';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadProfiles } from '../core/profileStore.js';
import { createRandomId } from '../core/randomId.js';
import { decryptCursor, encryptCursor, encryptedCursorSchema } from '../core/cursor.js';
import { writePair } from './cards.js';
import {
  areProfilesEligible,
  getCandidateRef,
  queryOptedInCheckIns,
  queryOwnCheckIns,
  readPair,
} from './pairs.js';

const CURSOR_PURPOSE = 'sacredConnect';

async function loadVisitorPage(context, { placeIds, cursor }) {
  const query = queryOptedInCheckIns(context)
    .where('placeId', 'in', placeIds)
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  const { docs } = await (
    cursor ? query.startAfter(...decryptCursor(context, CURSOR_PURPOSE, cursor)) : query
  ).get();
  const last = docs[PAGE_SIZE - 1];
  const userIds = docs.map(snapshot => snapshot.get('userId'));
  return {
    visitorIds: [...new Set(userIds)].filter(userId => userId !== context.userId),
    nextCursor: last
      ? encryptCursor(context, CURSOR_PURPOSE, [last.get('expiresAt'), last.id])
      : null,
  };
}

/** Returns the eligible visitors for whom the caller has never had a card. */
async function selectNewVisitorIds(context, visitorIds) {
  const { db, userId, profile } = context;
  const profiles = await loadProfiles(context, visitorIds);
  const eligibleIds = visitorIds.filter((id, index) =>
    areProfilesEligible(profile, profiles[index])
  );
  if (eligibleIds.length === 0) return [];

  const snapshots = await db.getAll(
    ...eligibleIds.map(id => getCandidateRef(context, [userId, id]))
  );
  return eligibleIds.filter((id, index) => {
    const candidate = snapshots[index].data();
    return !candidate?.[`${getSide(candidate, userId)}CardId`];
  });
}

// The card is issued even if the other side has skipped, since its absence would reveal the skip.
function issueCard(context, visitorId) {
  return context.db.runTransaction(async transaction => {
    const pair = await readPair(transaction, context, [context.userId, visitorId]);
    const cardField = `${getSide(pair.candidate, context.userId)}CardId`;
    if (!pair.isAvailable || pair.candidate[cardField]) return;
    const candidate = { ...pair.candidate, [cardField]: createRandomId() };
    await writePair(transaction, context, { ...pair, candidate });
  });
}

/** Issues cards for one page of the people who share a place with the caller. */
export const findSacredCards = {
  accessLevel: ACCESS_LEVEL.VERIFIED,
  inputSchema: z.strictObject({ cursor: encryptedCursorSchema }),

  async handleRequest({ cursor }, context) {
    const { docs } = await queryOwnCheckIns(context, context.userId).get();
    const placeIds = docs.map(snapshot => snapshot.get('placeId'));
    if (placeIds.length === 0) return { placeCount: 0, nextCursor: null };

    const { visitorIds, nextCursor } = await loadVisitorPage(context, { placeIds, cursor });
    const newVisitorIds = await selectNewVisitorIds(context, visitorIds);
    await Promise.all(newVisitorIds.map(visitorId => issueCard(context, visitorId)));
    return { placeCount: placeIds.length, nextCursor };
  },
};
