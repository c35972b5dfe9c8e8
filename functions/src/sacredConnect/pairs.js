import { isMatchEligible, isProfileListed } from '@toran/domain/eligibility';
import { createPairId } from '@toran/domain/pairId';
import { applyProfileBlock } from '@toran/domain/sacredConnect';

import { MAX_IN_VALUE_COUNT, splitIntoChunks } from '../core/batches.js';
import { getExclusionsRef, parseExclusions } from '../core/exclusions.js';
import { OperationError } from '../core/OperationError.js';
import { readProfilesById } from '../core/profileStore.js';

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
    aCompatibility: null,
    bCompatibility: null,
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

async function loadOptedInCheckIns(context, userIds) {
  const results = await Promise.all(
    splitIntoChunks([...new Set(userIds)], MAX_IN_VALUE_COUNT).map(chunk =>
      queryOptedInCheckIns(context).where('userId', 'in', chunk).get()
    )
  );
  return results.flatMap(({ docs }) => docs.map(snapshot => snapshot.data()));
}

/** Returns `{ placeId, expiresAt }` of the place that the pair shares the longest, or null. */
function findSharedPlace(checkIns, userIds) {
  const [checkInsA, checkInsB] = userIds.map(userId =>
    checkIns.filter(checkIn => checkIn.userId === userId)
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

// A block closes the pair from its commit on, whether or not `handleBlockChange` has run.
function applyBlocks(candidate, { blockedIds, blockedByIds }) {
  const { userBId } = candidate;
  const changed = blockedIds.includes(userBId) ? applyProfileBlock(candidate, 'a') : candidate;
  return blockedByIds.includes(userBId) ? applyProfileBlock(changed, 'b') : changed;
}

/** `exclusions` are those of side a. */
function describePair(candidate, { profileById, exclusions, checkIns }) {
  const { userAId, userBId, userIds } = candidate;
  const profiles = { a: profileById.get(userAId), b: profileById.get(userBId) };
  const sharedPlace = findSharedPlace(checkIns, userIds);
  const isMatchedElsewhere =
    candidate.state !== 'revealed' && exclusions.matchedIds.includes(userBId);
  return {
    candidate: applyBlocks(candidate, exclusions),
    profiles,
    sharedPlace,
    isAvailable:
      areProfilesEligible(profiles.a, profiles.b) &&
      !exclusions.unmatchedIds.includes(userBId) &&
      !isMatchedElsewhere &&
      (candidate.wasMutual || sharedPlace !== null),
  };
}

/**
 * Reads everything that decides the cards of each of `userIdPairs`. `profiles` is keyed by side, and
 * `storedCandidate` is undefined for a new pair. Check-ins are read outside `transaction`, which
 * avoids range locks; a change to one runs `handleCheckInChange`.
 */
export async function readPairs(transaction, context, userIdPairs) {
  const newCandidates = userIdPairs.map(createCandidate);
  const [candidateSnapshots, exclusionSnapshots, profileById] = await Promise.all([
    transaction.getAll(...userIdPairs.map(userIds => getCandidateRef(context, userIds))),
    transaction.getAll(...newCandidates.map(({ userAId }) => getExclusionsRef(context, userAId))),
    readProfilesById(transaction, context, userIdPairs.flat()),
  ]);
  const eligiblePairs = userIdPairs.filter(userIds =>
    areProfilesEligible(...userIds.map(userId => profileById.get(userId)))
  );
  const checkIns = await loadOptedInCheckIns(context, eligiblePairs.flat());

  return candidateSnapshots.map((snapshot, index) => {
    const storedCandidate = snapshot.data();
    const exclusions = parseExclusions(exclusionSnapshots[index]);
    const candidate = storedCandidate ?? newCandidates[index];
    return {
      ref: snapshot.ref,
      storedCandidate,
      ...describePair(candidate, { profileById, exclusions, checkIns }),
    };
  });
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
