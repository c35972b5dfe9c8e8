import { drainQuery } from '../core/batches.js';
import { isChangeLimitedTo } from '../core/changedFields.js';
import { syncPair, syncPairs } from './cards.js';
import { getCandidateRef } from './pairs.js';
import { applySacredAction } from '@toran/domain/sacredConnect';

const FIELDS_WITHOUT_CARD_EFFECT = ['bio', 'city', 'cityId', 'geoHash', 'showCity', 'showInPlaces'];

function queryOpenPairs({ db }, userId) {
  return db
    .collection('sacredCandidates')
    .where('userIds', 'array-contains', userId)
    .where('hasOpenSide', '==', true);
}

export async function handleProfileChange(context, { userId, changedFields }) {
  if (isChangeLimitedTo(FIELDS_WITHOUT_CARD_EFFECT, changedFields)) return;
  await syncPairs(context, queryOpenPairs(context, userId));
}

// A mutual pair no longer depends on a shared check-in.
export function handleCheckInChange(context, { userId }) {
  return syncPairs(context, queryOpenPairs(context, userId).where('wasMutual', '==', false));
}

function closePair(candidate) {
  return applySacredAction(applySacredAction(candidate, 'a', 'skip'), 'b', 'skip');
}

// Closed for good: if an unblock restored the card, a block would identify its member at no cost.
export async function handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
  if (!isBlocked) return;
  await syncPair(context, getCandidateRef(context, [blockerId, blockedId]), closePair);
}

export function handleMatchEnd(context, { userIds }) {
  return syncPair(context, getCandidateRef(context, userIds));
}

/** Exports the user's current cards. Skipped and blocked cards no longer exist. */
export async function exportAccountData({ db }, { userId }) {
  const { docs } = await db.collection('sacredCards').where('viewerId', '==', userId).get();
  return {
    sacredConnectCards: docs.map(card => ({
      state: card.get('state'),
      createdAt: card.get('createdAt'),
    })),
  };
}

export function deleteAccountData({ db }, { userId }) {
  const candidates = db.collection('sacredCandidates').where('userIds', 'array-contains', userId);
  return drainQuery(candidates, (batch, candidate) => {
    const cardIds = [candidate.get('aCardId'), candidate.get('bCardId')].filter(Boolean);
    cardIds.forEach(cardId => batch.delete(db.doc(`sacredCards/${cardId}`)));
    batch.delete(candidate.ref);
  });
}
