import * as cardOperations from './cardOperations.js';
import { syncQueryResults } from './cards.js';
import { findSacredCards } from './findSacredCards.js';
import * as lifecycle from './lifecycle.js';

const EXPIRY_BATCH_SIZE = 5000;

function removeExpiredCards(context) {
  const candidates = context.db.collection('sacredCandidates');
  return syncQueryResults(
    context,
    candidates.where('recheckAt', '<=', context.clock.getTime()).limit(EXPIRY_BATCH_SIZE)
  );
}

export const sacredConnectFeature = {
  operations: { findSacredCards, ...cardOperations },
  jobs: { removeExpiredSacredCards: { schedule: 'every 60 minutes', runJob: removeExpiredCards } },
  lifecycle,
};
