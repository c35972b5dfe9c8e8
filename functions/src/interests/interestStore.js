import { createInterestId } from '@toran/domain/interests';

import { getExclusionsRef, parseExclusions } from '../core/exclusions.js';

export function getInterestRef({ db }, fromUserId, toUserId) {
  return db.doc(`interests/${createInterestId(fromUserId, toUserId)}`);
}

/** Returns the refs of the interest from `userAId` to `userBId` and of the reverse one. */
export function getInterestPairRefs(context, userAId, userBId) {
  return [getInterestRef(context, userAId, userBId), getInterestRef(context, userBId, userAId)];
}

/** Returns `{ sentInterest, receivedInterest }`, each possibly null, for the caller and each peer. */
export async function loadInterestPairs(context, peerIds) {
  if (peerIds.length === 0) return [];
  const refs = peerIds.flatMap(peerId => getInterestPairRefs(context, context.userId, peerId));
  const interests = (await context.db.getAll(...refs)).map(snapshot => snapshot.data() ?? null);
  return peerIds.map((_peerId, index) => ({
    sentInterest: interests[2 * index],
    receivedInterest: interests[2 * index + 1],
  }));
}

/**
 * Reads the peer's profile, the caller's exclusions and both interests in `transaction`. Both
 * members' transactions read both interests, so crossed requests are serialised.
 */
export async function readPair(transaction, context, peerId) {
  const [profile, exclusions, sentInterest, receivedInterest] = await transaction.getAll(
    context.db.doc(`profiles/${peerId}`),
    getExclusionsRef(context, context.userId),
    ...getInterestPairRefs(context, context.userId, peerId)
  );
  return {
    profile: profile.data() ?? null,
    exclusions: parseExclusions(exclusions),
    sentInterest: sentInterest.data() ?? null,
    receivedInterest: receivedInterest.data() ?? null,
  };
}

/** Sets `status` ('accepted' or 'declined') on `interest`. */
export function writeInterestAnswer(transaction, context, interest, status) {
  const ref = getInterestRef(context, interest.fromUserId, interest.toUserId);
  transaction.update(ref, { status, answeredAt: context.clock.getTime() });
}
