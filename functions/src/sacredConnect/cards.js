import { isDeepStrictEqual } from 'node:util';

import { createPairId } from '@toran/domain/pairId';
import { getCardState, OTHER_SIDE } from '@toran/domain/sacredConnect';

import { processInChunks } from '../core/processInChunks.js';
import { getApprovedPhotos, projectAnonymousCard } from '../core/projections.js';
import { BLURRED_PHOTO_SIZE, getVariantPath } from '../media/photoObjects.js';
import { readPairs } from './pairs.js';

// The image is inlined, because its URL would hold the photo's path.
async function loadBlurredPhotoUri(context, profile) {
  const buffer = await context.objectStore.readObject(
    getVariantPath(getApprovedPhotos(profile)[0].path, BLURRED_PHOTO_SIZE)
  );
  return buffer && `data:image/jpeg;base64,${buffer.toString('base64')}`;
}

/** Returns the sides of `candidate` that have been issued a card. */
function listIssuedSides(candidate) {
  return ['a', 'b'].filter(side => candidate[`${side}CardId`]);
}

/** Returns `{ ref, content, shownProfile }` for one side; the last two are null without a card. */
function describeCard(context, { candidate, profiles, isAvailable }, side) {
  const ref = context.db.doc(`sacredCards/${candidate[`${side}CardId`]}`);
  const state = getCardState(candidate, side);
  if (!isAvailable || !state) return { ref, content: null, shownProfile: null };

  const shownProfile = profiles[OTHER_SIDE[side]];
  const content = {
    viewerId: profiles[side].userId,
    state,
    ...projectAnonymousCard(context, shownProfile, candidate[`${side}Compatibility`]),
    matchId: state === 'revealed' ? createPairId(...candidate.userIds) : null,
    userId: state === 'revealed' ? shownProfile.userId : null,
  };
  return { ref, content, shownProfile };
}

/** Returns a Map from each profile that `cards` show to its blurred photo. */
async function loadBlurredPhotoUris(context, cards) {
  const profiles = [...new Set(cards.map(card => card.shownProfile).filter(Boolean))];
  const uris = await Promise.all(profiles.map(profile => loadBlurredPhotoUri(context, profile)));
  return new Map(profiles.map((profile, index) => [profile, uris[index]]));
}

async function writeCards(transaction, context, cards) {
  if (cards.length === 0) return;
  const [snapshots, uriByProfile] = await Promise.all([
    transaction.getAll(...cards.map(card => card.ref)),
    loadBlurredPhotoUris(context, cards),
  ]);
  cards.forEach(({ ref, content, shownProfile }, index) => {
    const storedCard = snapshots[index].data() ?? null;
    const card = content && {
      ...content,
      blurredPhotoUri: uriByProfile.get(shownProfile),
      createdAt: storedCard?.createdAt ?? context.clock.getTime(),
    };
    // An identical write is skipped, since its timing could signal the other side's action.
    if (isDeepStrictEqual(card, storedCard)) return;
    if (card) transaction.set(ref, card);
    else transaction.delete(ref);
  });
}

function writeCandidate(transaction, { ref, candidate, storedCandidate, sharedPlace }) {
  const hasOpenSide = listIssuedSides(candidate).some(side => getCardState(candidate, side));
  const needsSharedPlace = hasOpenSide && !candidate.wasMutual;
  const nextCandidate = {
    ...candidate,
    placeId: (hasOpenSide && sharedPlace?.placeId) || candidate.placeId,
    hasOpenSide,
    recheckAt: needsSharedPlace ? (sharedPlace?.expiresAt ?? null) : null,
  };
  if (!isDeepStrictEqual(nextCandidate, storedCandidate)) transaction.set(ref, nextCandidate);
}

/** Writes each pair's candidate and cards. It reads first, so call it before any other write. */
export async function writePairs(transaction, context, pairs) {
  const cards = pairs.flatMap(pair =>
    listIssuedSides(pair.candidate).map(side => describeCard(context, pair, side))
  );
  await writeCards(transaction, context, cards);
  pairs.forEach(pair => writeCandidate(transaction, pair));
}

/** Updates, in one transaction, the cards of those of `userIdPairs` that have a candidate. */
export function syncPairs(context, userIdPairs) {
  return context.db.runTransaction(async transaction => {
    const pairs = await readPairs(transaction, context, userIdPairs);
    const storedPairs = pairs.filter(pair => pair.storedCandidate);
    await writePairs(transaction, context, storedPairs);
  });
}

/** Updates the cards of each candidate of `query`. */
export async function syncQueryResults(context, query) {
  const { docs } = await query.select('userIds').get();
  const userIdPairs = docs.map(snapshot => snapshot.get('userIds'));
  await processInChunks(userIdPairs, chunk => syncPairs(context, chunk));
}
