// The allowlists of what a moderator can learn about an account. None holds a location.
import { projectPhotosWithStatus } from '../core/photoUrls.js';
import { getProfileAge } from '../core/projections.js';

export function projectStaffPhotos(context, profile) {
  return projectPhotosWithStatus(context, profile?.photos ?? []);
}

/** For a row in a queue. */
export function projectStaffSummary(context, profile) {
  return {
    userId: profile.userId,
    firstName: profile.firstName,
    age: getProfileAge(context, profile),
    photo: projectStaffPhotos(context, profile)[0] ?? null,
    verification: profile.verification,
  };
}

/** For any account: a member, a relative, a moderator or a deleted one. */
export function projectStaffAccount(context, { userId, user, profile }) {
  const isDeleted = !user || user.status === 'deleted';
  const identity = { userId, firstName: null, age: null, photo: null, verification: null };
  if (isDeleted) return { ...identity, role: null, status: 'deleted', address: null };

  return {
    ...(profile
      ? projectStaffSummary(context, profile)
      : { ...identity, firstName: user.firstName ?? null }),
    role: user.role,
    status: user.status,
    address: user.email ?? user.phoneNumber,
  };
}
