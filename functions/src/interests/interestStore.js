import {
  createInterestId,
  DECLINE_COOLDOWN_MS,
  INTEREST_LIFETIME_MS,
} from '@toran/domain/interests';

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

/** Writes a pending interest, replacing an expired or declined one. */
export function writeInterest(transaction, context, { fromUserId, toUserId }) {
  const createdAt = context.clock.getTime();
  const expiresAt = createdAt + INTEREST_LIFETIME_MS;
  transaction.set(getInterestRef(context, fromUserId, toUserId), {
    fromUserId,
    toUserId,
    status: 'sent',
    createdAt,
    expiresAt,
    answeredAt: null,
    // A decline at the moment of expiry must be enforceable for the whole cooldown.
    deleteAt: new Date(expiresAt + DECLINE_COOLDOWN_MS),
  });
}

/** Sets `status` ('accepted' or 'declined') on `interest`. */
export function writeInterestAnswer(transaction, context, interest, status) {
  const ref = getInterestRef(context, interest.fromUserId, interest.toUserId);
  transaction.update(ref, { status, answeredAt: context.clock.getTime() });
}
