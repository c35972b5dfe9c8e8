import { collection, query, where } from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

// The limits on groups and on open proposals per group bound both result sets.

/** Listens to the groups that `userId` owns or has joined, oldest first. */
export function subscribeToGroups(db, userId, onData, onError) {
  return subscribeToQuery(
    query(collection(db, 'familyGroups'), where('viewerIds', 'array-contains', userId)),
    groups => onData(groups.sort((groupA, groupB) => groupA.createdAt - groupB.createdAt)),
    onError
  );
}

/** Listens to the open proposals of all groups of `userId`, earliest deadline first. */
export function subscribeToOpenProposals(db, userId, onData, onError) {
  return subscribeToQuery(
    query(
      collection(db, 'proposals'),
      where('viewerIds', 'array-contains', userId),
      where('status', '==', 'open')
    ),
    proposals => onData(proposals.sort((first, second) => first.closesAt - second.closesAt)),
    onError
  );
}
