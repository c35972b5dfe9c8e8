import { isMatchEligible, isProfileListed } from '@toran/domain/eligibility';
import { createPairId } from '@toran/domain/pairId';

import { isSeparated, readExclusions } from '../core/exclusions.js';
import { OperationError } from '../core/OperationError.js';
import { readProfile } from '../core/profileStore.js';
import { MAX_IN_VALUE_COUNT } from '../core/batches.js';

export function getCandidateRef({ db }, userIds) {
  return db.doc(`sacredCandidates/${createPairId(...userIds)}`);
}

export function createCandidate(userIds) {
  const [userAId, userBId] = [...userIds].sort();
  return {
    userAId,
    userBId,
    userIds: [userAId, userBId],
    placeId: null,
    aAction: 'none',
    bAction: 'none',
    aReveal: false,
    bReveal: false,
    aCardId: null,
    bCardId: null,
    state: 'pending',
    wasMutual: false,
  };
}

/** Returns the query for unexpired check-ins with Sacred Connect on, latest first. */
export function queryOptedInCheckIns({ db, clock }) {
  return db
    .collection('checkIns')
    .where('isSacredConnectOn', '==', true)
    .where('expiresAt', '>', clock.getTime())
    .orderBy('expiresAt', 'desc');
}

export function queryOwnCheckIns(context, userId) {
  return queryOptedInCheckIns(context).where('userId', '==', userId).limit(MAX_IN_VALUE_COUNT);
}

/** Returns `{ placeId, expiresAt }` of the place that the pair shares the longest, or null. */
async function findSharedPlace(context, userIds) {
  const [checkInsA, checkInsB] = await Promise.all(
    userIds.map(async userId => {
      const { docs } = await queryOwnCheckIns(context, userId).get();
      return docs.map(snapshot => snapshot.data());
    })
  );
  const sharedPlaces = checkInsA.flatMap(({ placeId, expiresAt }) =>
    checkInsB
      .filter(checkIn => checkIn.placeId === placeId)
      .map(checkIn => ({ placeId, expiresAt: Math.min(expiresAt, checkIn.expiresAt) }))
  );
  return sharedPlaces.sort((a, b) => b.expiresAt - a.expiresAt)[0] ?? null;
}

export function areProfilesEligible(profileA, profileB) {
  return (
    isProfileListed(profileA) && isProfileListed(profileB) && isMatchEligible(profileA, profileB)
  );
}

/**
 * Reads everything that decides a pair's cards. `profiles` is keyed by side. Check-ins are read
 * outside `transaction`, which avoids range locks; a change to one runs `handleCheckInChange`.
 */
export async function readPair(transaction, context, userIds) {
  const ref = getCandidateRef(context, userIds);
  const storedCandidate = (await transaction.get(ref)).data();
  const candidate = storedCandidate ?? createCandidate(userIds);
  const { userAId, userBId } = candidate;
  const [a, b, exclusions, sharedPlace] = await Promise.all([
    readProfile(transaction, context, userAId),
    readProfile(transaction, context, userBId),
    readExclusions(transaction, context, userAId),
    findSharedPlace(context, userIds),
  ]);
  const isMatchedElsewhere =
    candidate.state !== 'revealed' && exclusions.matchedIds.includes(userBId);
  const isAvailable =
    areProfilesEligible(a, b) &&
    !isSeparated(exclusions, userBId) &&
    !isMatchedElsewhere &&
    (candidate.wasMutual || sharedPlace !== null);
  return { ref, candidate, profiles: { a, b }, sharedPlace, isAvailable };
}

/** Returns the user ids of the pair behind the caller's card, or null if there is no such card. */
export async function findCardUserIds({ db, userId }, cardId) {
  const candidates = db.collection('sacredCandidates');
  const snapshots = await Promise.all([
    candidates.where('aCardId', '==', cardId).where('userAId', '==', userId).get(),
    candidates.where('bCardId', '==', cardId).where('userBId', '==', userId).get(),
  ]);
  return snapshots.flatMap(snapshot => snapshot.docs)[0]?.get('userIds') ?? null;
}

export function createCardUnavailableError(cardId) {
  return new OperationError(
    'SACRED_CARD_UNAVAILABLE',
    `cardId=${cardId} is not an available card of the caller`
  );
}
