import { drainQuery } from '../core/batches.js';
import { syncPair, syncUserPairs } from './cards.js';
import { getCandidateRef } from './pairs.js';

export const handleProfileChange = syncUserPairs;
export const handleCheckInChange = syncUserPairs;

export function handleBlockChange(context, { blockerId, blockedId }) {
  return syncPair(context, getCandidateRef(context, [blockerId, blockedId]));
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
