import { deleteProfile } from '../core/profileStore.js';
import { deletePhotoObjects, queuePhotoDeletion } from '../media/photoObjects.js';
import { getStagedPhotosRef, parseStagedPhotos } from './photoList.js';
import { projectPhotosWithStatus } from '../core/photoUrls.js';

/** `reader` is the database or a transaction. */
async function readAccountData(reader, context, userId) {
  const [profileSnapshot, stagedSnapshot, consentSnapshot] = await reader.getAll(
    context.db.doc(`profiles/${userId}`),
    getStagedPhotosRef(context, userId),
    context.db.doc(`consents/${userId}`)
  );
  const profile = profileSnapshot.data() ?? null;
  const photos = profile?.photos ?? parseStagedPhotos(stagedSnapshot);
  return { profile, photos, stagedSnapshot, consentSnapshot };
}

export async function exportAccountData(context, { userId }) {
  const { profile, photos, consentSnapshot } = await readAccountData(context.db, context, userId);
  return {
    profile: profile && { ...profile, photos: photos.map(photo => photo.id) },
    photos: projectPhotosWithStatus(context, photos),
    consent: consentSnapshot.data() ?? null,
  };
}

export async function deleteAccountData(context, { userId }) {
  const deletedPhotos = await context.db.runTransaction(async transaction => {
    const { profile, photos, stagedSnapshot, consentSnapshot } = await readAccountData(
      transaction,
      context,
      userId
    );
    if (profile) {
      deleteProfile(transaction, context, profile);
    }
    transaction.delete(stagedSnapshot.ref);
    transaction.delete(consentSnapshot.ref);
    photos.forEach(photo => queuePhotoDeletion(transaction, context, photo));
    return photos;
  });
  await Promise.all(deletedPhotos.map(photo => deletePhotoObjects(context, photo)));
}
