// A user's photo list is `photos` of the profile. During onboarding, before the profile exists,
// it is `photos` of stagedPhotos/{userId}.
import { DAY_MS } from '@toran/domain/time';

import { writeProfile } from '../core/profileStore.js';
import { queuePhotoDeletion } from '../media/photoObjects.js';
import { readOwnProfile } from './profileGuards.js';

const STAGED_PHOTO_LIFETIME_MS = 30 * DAY_MS;
const SWEEP_BATCH_SIZE = 200;

export function getStagedPhotosRef({ db }, userId) {
  return db.doc(`stagedPhotos/${userId}`);
}

export function parseStagedPhotos(snapshot) {
  return snapshot.get('photos') ?? [];
}

/** Returns the caller's `{ profile, photos }` as of `transaction`; `profile` is null during onboarding. */
export async function readPhotoList(transaction, context) {
  const profile = await readOwnProfile(transaction, context);
  if (profile) {
    return { profile, photos: profile.photos };
  }
  const snapshot = await transaction.get(getStagedPhotosRef(context, context.userId));
  return { profile, photos: parseStagedPhotos(snapshot) };
}

export function writePhotoList(transaction, context, { profile, photos }) {
  if (profile) {
    writeProfile(transaction, context, { previousProfile: profile, changes: { photos } });
  } else {
    const updatedAt = context.clock.getTime();
    transaction.set(getStagedPhotosRef(context, context.userId), { photos, updatedAt });
  }
}

/**
 * Removes `photoId` from `profile` on a moderator's decision, applying `changes` in the same write.
 * Returns the removed photo, for `deletePhotoObjects` after the commit, or null if it is absent.
 */
export function removeProfilePhoto(transaction, context, { profile, photoId, changes }) {
  const removedPhoto = profile.photos.find(photo => photo.id === photoId);
  if (!removedPhoto) {
    return null;
  }
  const photos = profile.photos.filter(photo => photo !== removedPhoto);
  writeProfile(transaction, context, { previousProfile: profile, changes: { ...changes, photos } });
  queuePhotoDeletion(transaction, context, removedPhoto);
  return removedPhoto;
}

/** Discards the photos of abandoned onboardings. */
export const sweepStagedPhotos = {
  schedule: 'every 60 minutes',

  async runJob(context) {
    const expiredQuery = context.db
      .collection('stagedPhotos')
      .where('updatedAt', '<=', context.clock.getTime() - STAGED_PHOTO_LIFETIME_MS)
      .limit(SWEEP_BATCH_SIZE);
    await context.db.runTransaction(async transaction => {
      for (const snapshot of (await transaction.get(expiredQuery)).docs) {
        parseStagedPhotos(snapshot).forEach(photo =>
          queuePhotoDeletion(transaction, context, photo)
        );
        transaction.delete(snapshot.ref);
      }
    });
  },
};
