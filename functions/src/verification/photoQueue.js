import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadProfiles, readProfile } from '../core/profileStore.js';
import { pageInputSchema, readPage } from '../core/paging.js';
import { projectStaffPhotos, projectStaffSummary } from '../moderation/staffProjections.js';

export function getPhotoReviewRef({ db }, userId) {
  return db.doc(`photoReviews/${userId}`);
}

// The pending photos of an unverified profile are judged with its next identity review instead.
function isPhotoReviewNeeded(profile) {
  return (
    profile?.status === 'active' &&
    profile.verification === 'verified' &&
    profile.photos.some(photo => photo.status === 'pending')
  );
}

/** Adds or removes the member's entry in the photo queue, to agree with the profile. */
export function syncPhotoReview(context, userId) {
  const reviewRef = getPhotoReviewRef(context, userId);

  return context.db.runTransaction(async transaction => {
    const isNeeded = isPhotoReviewNeeded(await readProfile(transaction, context, userId));
    const { exists: isQueued } = await transaction.get(reviewRef);
    if (isNeeded && !isQueued) transaction.create(reviewRef, { queuedAt: context.clock.getTime() });
    if (!isNeeded && isQueued) transaction.delete(reviewRef);
  });
}

export const listPhotoQueue = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: pageInputSchema,

  async handleRequest({ cursor }, context) {
    const { records, nextCursor } = await readPage(context.db.collection('photoReviews'), {
      timeField: 'queuedAt',
      cursor,
    });
    const profiles = await loadProfiles(
      context,
      records.map(record => record.id)
    );

    const items = records
      .map((record, index) => ({ ...record, profile: profiles[index] }))
      .filter(({ profile }) => isPhotoReviewNeeded(profile))
      .map(({ id, queuedAt, profile }) => ({
        id,
        queuedAt,
        member: projectStaffSummary(context, profile),
        photos: projectStaffPhotos(context, profile),
      }));
    return { items, nextCursor };
  },
};
