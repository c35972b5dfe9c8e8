import { MAX_PHOTO_COUNT } from '@toran/domain/imageLimits';
import { documentIdSchema, emptyInputSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { projectPhotosWithStatus } from '../core/photoUrls.js';
import { deletePhotoObjects, queuePhotoDeletion } from '../media/photoObjects.js';
import {
  getStagedPhotosRef,
  parseStagedPhotos,
  readPhotoList,
  writePhotoList,
} from './photoList.js';
import { assertNotUnderReview } from './profileGuards.js';

/** Notifies the other features of a change to the caller's photos, and returns the current list. */
export async function finishPhotoChange(context) {
  const { profile, photos } = await context.db.runTransaction(
    transaction => readPhotoList(transaction, context),
    { readOnly: true }
  );
  if (profile) {
    await context.lifecycle.handleProfileChange(context, { userId: context.userId });
  }
  return { photos: projectPhotosWithStatus(context, photos) };
}

export const getOwnPhotos = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: emptyInputSchema,

  async handleRequest(_input, context) {
    const photos =
      context.profile?.photos ??
      parseStagedPhotos(await getStagedPhotosRef(context, context.userId).get());
    return { photos: projectPhotosWithStatus(context, photos) };
  },
};

// The next identity review judges the pending photos of an unverified profile, so one suffices.
function hasRequiredPhoto({ verification }, photos) {
  return photos.some(({ status }) => status === 'approved' || verification !== 'verified');
}

export const deleteOwnPhoto = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: z.strictObject({ photoId: documentIdSchema }),

  async handleRequest({ photoId }, context) {
    const deletedPhoto = await context.db.runTransaction(async transaction => {
      const { profile, photos } = await readPhotoList(transaction, context);
      const photo = photos.find(({ id }) => id === photoId);
      if (!photo) {
        return null;
      }
      assertNotUnderReview(profile);
      const remainingPhotos = photos.filter(({ id }) => id !== photoId);
      if (profile && !hasRequiredPhoto(profile, remainingPhotos)) {
        throw new OperationError('LAST_PHOTO', `photoId=${photoId} is the last required photo`);
      }
      writePhotoList(transaction, context, { profile, photos: remainingPhotos });
      queuePhotoDeletion(transaction, context, photo);
      return photo;
    });
    const result = await finishPhotoChange(context);
    if (deletedPhoto) {
      await deletePhotoObjects(context, deletedPhoto);
    }
    return result;
  },
};

export const reorderOwnPhotos = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: z.strictObject({ photoIds: z.array(documentIdSchema).max(MAX_PHOTO_COUNT) }),

  // `photoIds` may predate an addition or a removal: unknown ids are ignored, unlisted photos go last.
  async handleRequest({ photoIds }, context) {
    function getSortIndex(photo) {
      return photoIds.includes(photo.id) ? photoIds.indexOf(photo.id) : MAX_PHOTO_COUNT;
    }
    await context.db.runTransaction(async transaction => {
      const { profile, photos } = await readPhotoList(transaction, context);
      assertNotUnderReview(profile);
      writePhotoList(transaction, context, {
        profile,
        photos: photos.toSorted((photoA, photoB) => getSortIndex(photoA) - getSortIndex(photoB)),
      });
    });
    return finishPhotoChange(context);
  },
};
