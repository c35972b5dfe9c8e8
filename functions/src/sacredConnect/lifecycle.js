import { drainQuery } from '../core/batches.js';
import { isChangeLimitedTo } from '../core/changedFields.js';
import { syncPairs, syncQueryResults, writePairs } from './cards.js';
import { readPairs } from './pairs.js';

// A card's compatibility is fixed when it is issued, so the fields of the score have no effect.
const FIELDS_WITHOUT_CARD_EFFECT = [
  ...['bio', 'city', 'cityId', 'geoHash', 'showCity', 'showInPlaces'],
  ...['birthTime', 'birthCityId', 'birthPlace', 'zodiacSign', 'community', 'languages'],
  ...['diet', 'drinks', 'smokes', 'lifestyleTags'],
];

function queryOpenPairs({ db }, userId) {
  return db
    .collection('sacredCandidates')
    .where('userIds', 'array-contains', userId)
    .where('hasOpenSide', '==', true);
}

export async function handleProfileChange(context, { userId, changedFields }) {
  if (isChangeLimitedTo(FIELDS_WITHOUT_CARD_EFFECT, changedFields)) return;
  await syncQueryResults(context, queryOpenPairs(context, userId));
}

// A mutual pair no longer depends on a shared check-in.
export function handleCheckInChange(context, { userId }) {
  return syncQueryResults(context, queryOpenPairs(context, userId).where('wasMutual', '==', false));
}

/**
 * Stores the pair as the block has closed it, also if it has no card yet: a card that appeared after
 * an unblock would identify its member.
 */
export async function handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
  if (!isBlocked) return;
  await context.db.runTransaction(async transaction => {
    const pairs = await readPairs(transaction, context, [[blockerId, blockedId]]);
    await writePairs(transaction, context, pairs);
  });
}

export function handleMatchEnd(context, { userIds }) {
  return syncPairs(context, [userIds]);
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
