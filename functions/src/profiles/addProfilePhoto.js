import { MAX_PHOTO_COUNT } from '@toran/domain/imageLimits';
import { documentIdSchema } from '@toran/domain/schemas';
import { DAY_MS } from '@toran/domain/time';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { createSignature } from '../core/signing.js';
import {
  cancelPhotoDeletion,
  encodePhotoVariants,
  storePhotoVariants,
} from '../media/photoObjects.js';
import { deleteUpload, readUploadedImage } from '../media/uploads.js';
import { readPhotoList, writePhotoList } from './photoList.js';
import { finishPhotoChange } from './photoOperations.js';
import { assertNotUnderReview } from './profileGuards.js';
import { readExclusions } from '../core/exclusions.js';

/** Returns the caller's photo list, or null if `photoId` is in it already. Throws if it cannot grow. */
async function readListForAddition(transaction, context, photoId) {
  const { profile, photos } = await readPhotoList(transaction, context);
  if (photos.some(photo => photo.id === photoId)) {
    return null;
  }
  assertNotUnderReview(profile);
  if (photos.length >= MAX_PHOTO_COUNT) {
    throw new OperationError('PHOTO_LIMIT', `photo list has the maximum of ${MAX_PHOTO_COUNT}`);
  }
  return { profile, photos };
}

/** Matches keep seeing a profile that lost its badge, so its new photos need a review as well. */
async function isReviewNeeded(transaction, context, profile) {
  if (profile?.verification === 'verified') return true;
  const { matchedIds } = await readExclusions(transaction, context, context.userId);
  return matchedIds.length > 0;
}

async function attachUpload(context, { uploadId, photoId }) {
  const { db, userId } = context;
  const image = await readUploadedImage(context, { uploadId, userId, purpose: 'photo' });
  const path = await storePhotoVariants(context, await encodePhotoVariants(image));

  await db.runTransaction(async transaction => {
    const list = await readListForAddition(transaction, context, photoId);
    if (list) {
      const status = (await isReviewNeeded(transaction, context, list.profile))
        ? 'pending'
        : 'approved';
      const photo = { id: photoId, path, status };
      writePhotoList(transaction, context, { ...list, photos: [...list.photos, photo] });
      cancelPhotoDeletion(transaction, context, photo);
    }
  });
}

export const addProfilePhoto = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: z.strictObject({ uploadId: documentIdSchema }),
  rateLimits: [{ name: 'addProfilePhoto', limit: 200, windowMs: DAY_MS }],

  async handleRequest({ uploadId }, context) {
    // The id is derived from the upload, so a retry finds the photo instead of adding it twice.
    const photoId = createSignature(context, 'photoId', uploadId).slice(0, 32);
    const list = await context.db.runTransaction(
      transaction => readListForAddition(transaction, context, photoId),
      { readOnly: true }
    );
    if (list) {
      await attachUpload(context, { uploadId, photoId });
    }
    await deleteUpload(context, uploadId);
    return finishPhotoChange(context);
  },
};
