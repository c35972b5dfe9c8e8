import { writeIndexRecord } from '../discovery/indexRecords.js';

/** Returns the profile of `userId` as of `transaction`, or null. */
export async function readProfile(transaction, { db }, userId) {
  const snapshot = await transaction.get(db.doc(`profiles/${userId}`));
  return snapshot.data() ?? null;
}

/** Returns a Map from each of `userIds` to its profile as of `transaction`, or to undefined. */
export async function readProfilesById(transaction, { db }, userIds) {
  const refs = [...new Set(userIds)].map(userId => db.doc(`profiles/${userId}`));
  const snapshots = await transaction.getAll(...refs);
  return new Map(snapshots.map(snapshot => [snapshot.id, snapshot.data()]));
}

/** Returns the profile, or null, of each of `userIds`, in one round trip. */
export async function loadProfiles({ db }, userIds) {
  if (userIds.length === 0) return [];
  const snapshots = await db.getAll(...userIds.map(userId => db.doc(`profiles/${userId}`)));
  return snapshots.map(snapshot => snapshot.data() ?? null);
}

/**
 * Writes a profile and its Discover index record, and returns the new profile. `previousProfile`
 * must have been read in `transaction`; it is null on creation, when `changes` holds every field.
 */
export function writeProfile(transaction, context, { previousProfile, changes }) {
  const profile = { ...previousProfile, ...changes, updatedAt: context.clock.getTime() };
  transaction.set(context.db.doc(`profiles/${profile.userId}`), profile);
  writeIndexRecord(transaction, context, { previousProfile, profile });
  return profile;
}

export function deleteProfile(transaction, context, previousProfile) {
  transaction.delete(context.db.doc(`profiles/${previousProfile.userId}`));
  writeIndexRecord(transaction, context, { previousProfile, profile: null });
}
