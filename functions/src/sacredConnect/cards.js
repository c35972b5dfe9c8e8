import { isDeepStrictEqual } from 'node:util';

import { createPairId } from '@toran/domain/pairId';
import { getCardState } from '@toran/domain/sacredConnect';

import { getApprovedPhotos, projectAnonymousCard } from '../core/projections.js';
import { BLURRED_PHOTO_SIZE, getVariantPath } from '../media/photoObjects.js';
import { readPair } from './pairs.js';
import { processEach } from '../core/processEach.js';
import { splitIntoChunks } from '../core/batches.js';

const OTHER_SIDE = { a: 'b', b: 'a' };
const SYNC_CONCURRENCY = 10;

// The image is inlined, because its URL would hold the photo's path.
async function loadBlurredPhotoUri(context, profile) {
  const buffer = await context.objectStore.readObject(
    getVariantPath(getApprovedPhotos(profile)[0].path, BLURRED_PHOTO_SIZE)
  );
  return buffer && `data:image/jpeg;base64,${buffer.toString('base64')}`;
}

async function createCard(context, { candidate, profiles, isAvailable }, side) {
  const state = getCardState(candidate, side);
  if (!isAvailable || !state) return null;

  const [viewer, other] = [profiles[side], profiles[OTHER_SIDE[side]]];
  return {
    viewerId: viewer.userId,
    state,
    ...projectAnonymousCard(context, other, viewer),
    blurredPhotoUri: await loadBlurredPhotoUri(context, other),
    matchId: state === 'revealed' ? createPairId(...candidate.userIds) : null,
    userId: state === 'revealed' ? other.userId : null,
  };
}

/** Returns a function that brings one side's card up to date, or null if it already is. */
async function planCardWrite(transaction, context, pair, side) {
  const cardId = pair.candidate[`${side}CardId`];
  if (!cardId) return null;

  const ref = context.db.doc(`sacredCards/${cardId}`);
  const [snapshot, content] = await Promise.all([
    transaction.get(ref),
    createCard(context, pair, side),
  ]);
  const card = content && {
    ...content,
    createdAt: snapshot.get('createdAt') ?? context.clock.getTime(),
  };
  // An identical write is skipped, since its timing could signal the other side's action.
  if (isDeepStrictEqual(card, snapshot.data() ?? null)) return null;
  return () => (card ? transaction.set(ref, card) : transaction.delete(ref));
}

/** Writes the pair's candidate and both cards. It reads first, so call it before any other write. */
export async function writePair(transaction, context, pair) {
  const { ref, candidate, sharedPlace } = pair;
  const cardWrites = await Promise.all(
    ['a', 'b'].map(side => planCardWrite(transaction, context, pair, side))
  );
  cardWrites.forEach(writeCard => writeCard?.());

  const hasOpenSide = ['a', 'b'].some(
    side => candidate[`${side}CardId`] && getCardState(candidate, side)
  );
  const needsSharedPlace = hasOpenSide && !candidate.wasMutual;
  transaction.set(ref, {
    ...candidate,
    placeId: sharedPlace?.placeId ?? candidate.placeId,
    hasOpenSide,
    recheckAt: needsSharedPlace ? (sharedPlace?.expiresAt ?? null) : null,
  });
}

/** Updates the cards of a pair that has a candidate, after applying `changeCandidate` to it. */
export function syncPair(context, candidateRef, changeCandidate = same => same) {
  return context.db.runTransaction(async transaction => {
    const userIds = (await transaction.get(candidateRef)).get('userIds');
    if (!userIds) return;

    const pair = await readPair(transaction, context, userIds);
    await writePair(transaction, context, { ...pair, candidate: changeCandidate(pair.candidate) });
  });
}

export async function syncPairs(context, query) {
  const { docs } = await query.select().get();
  const syncChunk = async chunk => {
    const promises = chunk.map(({ ref }) => syncPair(context, ref));
    // A function loses its CPU when it returns, so a failure waits for the rest of the chunk.
    await Promise.allSettled(promises);
    await Promise.all(promises);
  };
  await processEach(splitIntoChunks(docs, SYNC_CONCURRENCY), syncChunk);
}
