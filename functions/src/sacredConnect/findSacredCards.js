import { calculateCompatibility } from '@toran/domain/compatibility';
import { PAGE_SIZE } from '@toran/domain/limits';
import { getCardState, getSide } from '@toran/domain/sacredConnect';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadProfiles } from '../core/profileStore.js';
import { createRandomId } from '../core/randomId.js';
import { decryptCursor, encryptCursor, encryptedCursorSchema } from '../core/cursor.js';
import { writePairs } from './cards.js';
import {
  areProfilesEligible,
  getCandidateRef,
  queryOptedInCheckIns,
  queryOwnCheckIns,
  readPairs,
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

// A skip by the other side does not prevent a card, since its absence would reveal the skip.
function canIssueCard(candidate, userId) {
  const side = getSide(candidate, userId);
  return !candidate[`${side}CardId`] && getCardState(candidate, side) !== null;
}

/** Returns the eligible visitors for whom the caller has never had a card and may get one. */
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
    return !candidate || canIssueCard(candidate, userId);
  });
}

// The score is fixed here. If it followed the viewer's edits, each edit would test a guess about the
// other's diet, habits or sign, and together they would identify the profile.
function addCard(pair, userId) {
  const side = getSide(pair.candidate, userId);
  const candidate = {
    ...pair.candidate,
    [`${side}CardId`]: createRandomId(),
    [`${side}Compatibility`]: calculateCompatibility(pair.profiles.a, pair.profiles.b).total,
  };
  return { ...pair, candidate };
}

function issueCards(context, visitorIds) {
  const { db, userId } = context;
  const userIdPairs = visitorIds.map(visitorId => [userId, visitorId]);
  return db.runTransaction(async transaction => {
    const pairs = (await readPairs(transaction, context, userIdPairs))
      .filter(pair => pair.isAvailable && canIssueCard(pair.candidate, userId))
      .map(pair => addCard(pair, userId));
    await writePairs(transaction, context, pairs);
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
    if (newVisitorIds.length > 0) await issueCards(context, newVisitorIds);
    return { placeCount: placeIds.length, nextCursor };
  },
};
