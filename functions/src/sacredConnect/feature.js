import * as cardOperations from './cardOperations.js';
import { syncPairs } from './cards.js';
import { findSacredCards } from './findSacredCards.js';
import * as lifecycle from './lifecycle.js';

const EXPIRY_BATCH_SIZE = 500;

function removeExpiredCards(context) {
  const candidates = context.db.collection('sacredCandidates');
  return syncPairs(
    context,
    candidates.where('recheckAt', '<=', context.clock.getTime()).limit(EXPIRY_BATCH_SIZE)
  );
}

export const sacredConnectFeature = {
  operations: { findSacredCards, ...cardOperations },
  jobs: { removeExpiredSacredCards: { schedule: 'every 60 minutes', runJob: removeExpiredCards } },
  lifecycle,
};
