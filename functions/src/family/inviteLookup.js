import { HOUR_MS } from '@toran/domain/time';

import { OperationError } from '../core/OperationError.js';
import { readProfile } from '../core/profileStore.js';
import { checkRateLimits } from '../core/rateLimits.js';
import { getGroupRef } from './groupStore.js';
import { getInviteRef } from './inviteStore.js';

const GUESS_LIMIT = { windowMs: HOUR_MS, errorCode: 'INVITE_THROTTLED' };
const ACCOUNT_GUESS_LIMIT = { ...GUESS_LIMIT, name: 'inviteGuessByAccount', limit: 10 };
// Higher, because a household or a mobile carrier shares one address.
const ADDRESS_GUESS_LIMIT = { ...GUESS_LIMIT, name: 'inviteGuessByAddress', limit: 30 };

function getGuessLimits({ userId, ipAddress }) {
  const addressLimit = { ...ADDRESS_GUESS_LIMIT, key: ipAddress };
  return userId ? [addressLimit, ACCOUNT_GUESS_LIMIT] : [addressLimit];
}

/**
 * Throws unless `code` was issued. Only unknown codes are counted, in the lookup's transaction so
 * that parallel guesses are too. At the limit a correct code is also refused.
 */
export async function assertInviteExists(context, code) {
  const isIssued = await context.db.runTransaction(async transaction => {
    const recordGuess = await checkRateLimits(transaction, context, getGuessLimits(context));
    const { exists } = await transaction.get(getInviteRef(context, code));
    if (!exists) recordGuess();
    return exists;
  });
  if (!isIssued) {
    throw new OperationError('INVITE_NOT_FOUND', 'code matches no invite');
  }
}

export function createInviteRevokedError() {
  return new OperationError('INVITE_REVOKED', 'code is revoked, or is not usable by the caller');
}

/** Returns the invite with its group and the owner's profile; throws if either is gone. */
export async function readInvitedGroup(transaction, context, code) {
  const invite = (await transaction.get(getInviteRef(context, code))).data();
  const group = invite && (await transaction.get(getGroupRef(context, invite.groupId))).data();
  if (!group || group.isDeleted) throw createInviteRevokedError();

  const ownerProfile = await readProfile(transaction, context, group.ownerUserId);
  if (ownerProfile?.status !== 'active') throw createInviteRevokedError();
  return { invite, group, ownerProfile };
}

export function assertInviteCurrent(invite, currentTime) {
  if (currentTime >= invite.expiresAt) {
    throw new OperationError('INVITE_EXPIRED', `invite has expiresAt=${invite.expiresAt}`);
  }
  if (invite.isRevoked) throw createInviteRevokedError();
}
