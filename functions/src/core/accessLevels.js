import { OperationError } from './OperationError.js';

export const ACCESS_LEVEL = {
  /** Anyone, signed in or not. */
  PUBLIC: 'public',
  /** An account with a confirmed address, active or suspended. */
  SIGNED_IN: 'signedIn',
  /** An active account of any role. */
  ACTIVE: 'active',
  /** An active account that is not staff, with or without a profile. */
  PERSONAL: 'personal',
  /** An active account with a profile. */
  MEMBER: 'member',
  /** An active account with a verified profile. */
  VERIFIED: 'verified',
  MODERATOR: 'moderator',
};

function getRefusalCode(accessLevel, { user, profile, authTime }) {
  if (!user) return 'ADDRESS_NOT_CONFIRMED';
  if (user.status === 'deleted' || authTime < user.tokensValidAfter) return 'SESSION_EXPIRED';
  if (accessLevel === ACCESS_LEVEL.SIGNED_IN) return null;

  if (user.status !== 'active') return 'ACCOUNT_SUSPENDED';
  if (accessLevel === ACCESS_LEVEL.ACTIVE) return null;

  const isModerator = user.role === 'moderator';
  if (accessLevel === ACCESS_LEVEL.MODERATOR) return isModerator ? null : 'FORBIDDEN';
  if (isModerator) return 'FORBIDDEN';
  if (accessLevel === ACCESS_LEVEL.PERSONAL) return null;

  if (!profile) return 'PROFILE_REQUIRED';
  if (accessLevel === ACCESS_LEVEL.MEMBER) return null;

  return profile.verification === 'verified' ? null : 'VERIFICATION_REQUIRED';
}

/**
 * Loads the caller's account and throws unless it has `accessLevel`.
 * ID tokens stay valid for 1 hour after revocation, so status is read from Firestore, not claims.
 */
export async function authorizeCaller({ db }, accessLevel, { userId, authTime }) {
  if (accessLevel === ACCESS_LEVEL.PUBLIC) return {};
  if (!userId) {
    throw new OperationError('SIGN_IN_REQUIRED', `accessLevel=${accessLevel} requires an ID token`);
  }
  const snapshots = await db.getAll(db.doc(`users/${userId}`), db.doc(`profiles/${userId}`));
  const [user, profile] = snapshots.map(snapshot => snapshot.data() ?? null);

  const refusalCode = getRefusalCode(accessLevel, { user, profile, authTime });
  if (refusalCode) {
    throw new OperationError(refusalCode, `userId=${userId} lacks accessLevel=${accessLevel}`);
  }
  return { userId, authTime, user, profile };
}
