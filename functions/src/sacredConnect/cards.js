import { isDeepStrictEqual } from 'node:util';

import { createPairId } from '@toran/domain/pairId';
import { getCardState } from '@toran/domain/sacredConnect';

import { getApprovedPhotos, projectAnonymousCard } from '../core/projections.js';
import { getVariantPath } from '../media/photoObjects.js';
import { readPair } from './pairs.js';

const OTHER_SIDE = { a: 'b', b: 'a' };
const BLURRED_PHOTO_SIZE = 16;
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

/** Updates the cards of a pair that has a candidate. */
export function syncPair(context, candidateRef) {
  return context.db.runTransaction(async transaction => {
    const userIds = (await transaction.get(candidateRef)).get('userIds');
    if (userIds)
      await writePair(transaction, context, await readPair(transaction, context, userIds));
  });
}

export async function syncPairs(context, query) {
  const { docs } = await query.select().get();
  for (let index = 0; index < docs.length; index += SYNC_CONCURRENCY) {
    const chunk = docs.slice(index, index + SYNC_CONCURRENCY);
    await Promise.all(chunk.map(snapshot => syncPair(context, snapshot.ref)));
  }
}
