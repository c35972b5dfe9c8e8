// ID images and selfies are encrypted with one key per request. The key is in Firestore, so a leak
// of the bucket, or a soft-deleted copy of an object, yields no image.
import { randomBytes } from 'node:crypto';

import { HOUR_MS } from '@toran/domain/time';

import { createRandomId } from '../core/randomId.js';
import { processEach } from '../core/processEach.js';
import { decryptBuffer, encryptBuffer } from '../core/encryption.js';

const IMAGE_NAMES = ['idImage', 'selfie'];
const KEY_BYTES = 32;
const DELETION_BATCH_SIZE = 200;
// Longer than any function can run, so the job never deletes the images of a submission in flight.
const UNCOMMITTED_IMAGE_LIFETIME_MS = HOUR_MS;

function getObjectPath(imageId, imageName) {
  return `verification/${imageId}/${imageName}`;
}

function getDeletionRef({ db }, imageId) {
  return db.doc(`verificationImageDeletions/${imageId}`);
}

export function scheduleImageDeletion(transaction, context, { imageId, delayMs }) {
  transaction.set(getDeletionRef(context, imageId), { dueAt: context.clock.getTime() + delayMs });
}

export function cancelImageDeletion(transaction, context, imageId) {
  transaction.delete(getDeletionRef(context, imageId));
}

/**
 * Stores `images` ({ idImage, selfie } JPEG buffers) and returns `{ imageId, imageKey }`.
 * They are deleted later unless the caller commits `cancelImageDeletion`.
 */
export async function writeImages(context, images) {
  const imageId = createRandomId();
  const imageKey = randomBytes(KEY_BYTES);

  const batch = context.db.batch();
  scheduleImageDeletion(batch, context, { imageId, delayMs: UNCOMMITTED_IMAGE_LIFETIME_MS });
  await batch.commit();

  await Promise.all(
    IMAGE_NAMES.map(name =>
      context.objectStore.writeObject(
        getObjectPath(imageId, name),
        encryptBuffer(images[name], imageKey),
        {
          contentType: 'application/octet-stream',
        }
      )
    )
  );
  return { imageId, imageKey };
}

/** Returns `{ idImage, selfie }` as JPEG buffers, or null if an object is missing. */
export async function readImages({ objectStore }, { imageId, imageKey }) {
  const objects = await Promise.all(
    IMAGE_NAMES.map(name => objectStore.readObject(getObjectPath(imageId, name)))
  );
  if (objects.includes(null)) return null;

  const [idImage, selfie] = objects.map(object => decryptBuffer(object, imageKey));
  return { idImage, selfie };
}

export async function deleteImages(context, imageId) {
  await Promise.all(
    IMAGE_NAMES.map(name => context.objectStore.deleteObject(getObjectPath(imageId, name)))
  );
  await getDeletionRef(context, imageId).delete();
}

export const deleteVerificationImages = {
  schedule: 'every 15 minutes',

  async runJob(context) {
    const { docs } = await context.db
      .collection('verificationImageDeletions')
      .where('dueAt', '<=', context.clock.getTime())
      .limit(DELETION_BATCH_SIZE)
      .get();
    await processEach(docs, ({ id }) => deleteImages(context, id));
  },
};
