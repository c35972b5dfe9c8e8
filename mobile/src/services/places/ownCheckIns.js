import { collection, query, where } from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

function parseCheckIn({ placeId, expiresAt, visible, isSacredConnectOn }) {
  return { placeId, expiresAt, visible, isSacredConnectOn };
}

export function subscribeToOwnCheckIns(db, userId, onData, onError) {
  return subscribeToQuery(
    query(collection(db, 'checkIns'), where('userId', '==', userId)),
    checkIns => onData(checkIns.map(parseCheckIn)),
    onError
  );
}

/** Returns the unexpired `checkIns`, newest first. TTL deletion can lag expiry by 24 hours. */
export function selectActiveCheckIns(checkIns) {
  return checkIns
    .filter(checkIn => checkIn.expiresAt > Date.now())
    .sort((checkInA, checkInB) => checkInB.expiresAt - checkInA.expiresAt);
}
