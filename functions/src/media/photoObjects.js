// A photo's objects always have a Firestore record: either an entry in a photo list or a document in
// photoDeletions. A crash between the object store and Firestore therefore leaves no orphan.
import { HOUR_MS } from '@toran/domain/time';

import { createRandomId } from '../core/randomId.js';
import { encodeJpeg, openImage } from './images.js';
import { processEach } from '../core/processEach.js';

export const SERVED_PHOTO_SIZES = [1440, 720, 160];
export const BLURRED_PHOTO_SIZE = 16;
const BLUR_SIGMA = 1.2;
const ATTACH_TIMEOUT_MS = HOUR_MS;
const SWEEP_BATCH_SIZE = 200;

export function getVariantPath(photoPath, size) {
  return `${photoPath}/${size}.jpg`;
}

function getDeletionRef({ db }, photo) {
  return db.doc(`photoDeletions/${photo.path.split('/').at(-1)}`);
}

/** Returns `[size, JPEG buffer]` for each variant of the sharp `image`. */
export async function encodePhotoVariants(image) {
  const [largestSize, ...smallerSizes] = SERVED_PHOTO_SIZES;
  // The upload is decoded once; the smaller variants are made from the largest one.
  const largestBuffer = await encodeJpeg(image, largestSize);
  const largestImage = await openImage(largestBuffer);
  const smallerVariants = await Promise.all(
    smallerSizes.map(async size => [size, await encodeJpeg(largestImage, size)])
  );
  const blurredBuffer = await encodeJpeg(largestImage.blur(BLUR_SIGMA), BLURRED_PHOTO_SIZE);
  return [[largestSize, largestBuffer], ...smallerVariants, [BLURRED_PHOTO_SIZE, blurredBuffer]];
}

/**
 * Stores `variants` under a new random path and returns the path. The objects are deleted after
 * ATTACH_TIMEOUT_MS unless the caller invokes `cancelPhotoDeletion`.
 */
export async function storePhotoVariants(context, variants) {
  const path = `photos/${createRandomId()}`;
  const dueAt = context.clock.getTime() + ATTACH_TIMEOUT_MS;
  await getDeletionRef(context, { path }).set({ path, dueAt });
  await Promise.all(
    variants.map(([size, buffer]) =>
      context.objectStore.writeObject(getVariantPath(path, size), buffer, {
        contentType: 'image/jpeg',
      })
    )
  );
  return path;
}

export function cancelPhotoDeletion(transaction, context, photo) {
  transaction.delete(getDeletionRef(context, photo));
}

/** Makes the sweep delete the objects of `photo` if `deletePhotoObjects` never completes. */
export function queuePhotoDeletion(transaction, context, photo) {
  transaction.set(getDeletionRef(context, photo), {
    path: photo.path,
    dueAt: context.clock.getTime(),
  });
}

export async function deletePhotoObjects(context, photo) {
  await Promise.all(
    [...SERVED_PHOTO_SIZES, BLURRED_PHOTO_SIZE].map(size =>
      context.objectStore.deleteObject(getVariantPath(photo.path, size))
    )
  );
  await getDeletionRef(context, photo).delete();
}

export const sweepPhotoObjects = {
  schedule: 'every 15 minutes',

  async runJob(context) {
    const { docs } = await context.db
      .collection('photoDeletions')
      .where('dueAt', '<=', context.clock.getTime())
      .limit(SWEEP_BATCH_SIZE)
      .get();
    await processEach(docs, snapshot => deletePhotoObjects(context, snapshot.data()));
  },
};
