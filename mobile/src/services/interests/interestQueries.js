import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

// The badge shows "99+" from here on.
const MAX_BADGE_COUNT = 100;
const MAX_UNSEEN_MATCH_COUNT = 10;

/** The operations whose results hold a relationship. */
export const RELATIONSHIP_OPERATIONS = ['getProfile', 'listInterests', 'listCityMembers'];

/** Calls `onData` with the ids of the unexpired interests that await the answer of `userId`. */
export function subscribeToPendingInterestIds(db, userId, onData, onError) {
  const pendingQuery = query(
    collection(db, 'interests'),
    where('toUserId', '==', userId),
    where('status', '==', 'sent'),
    orderBy('createdAt', 'desc'),
    limit(MAX_BADGE_COUNT)
  );
  return subscribeToQuery(
    pendingQuery,
    interests =>
      onData(interests.filter(({ expiresAt }) => expiresAt > Date.now()).map(({ id }) => id)),
    onError
  );
}

/** Calls `onData` with the ids of the active matches whose screen `userId` has not seen. */
export function subscribeToUnseenMatchIds(db, userId, onData, onError) {
  const unseenQuery = query(
    collection(db, 'matches'),
    where('unseenByIds', 'array-contains', userId),
    where('endedAt', '==', null),
    limit(MAX_UNSEEN_MATCH_COUNT)
  );
  return subscribeToQuery(unseenQuery, matches => onData(matches.map(({ id }) => id)), onError);
}
