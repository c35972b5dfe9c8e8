import { randomInt } from 'node:crypto';

import { INVITE_LIFETIME_MS } from '@toran/domain/family';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@toran/domain/inviteCode';
import { DAY_MS } from '@toran/domain/time';

// An old code is kept so that it is refused as expired or revoked, not as mistyped.
const INVITE_RETENTION_MS = 90 * DAY_MS;

function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]
  ).join('');
}

export function getInviteRef({ db }, code) {
  return db.doc(`familyInvites/${code}`);
}

export function queryInvitesOfGroup({ db }, groupId) {
  return db.collection('familyInvites').where('groupId', '==', groupId);
}

/** Returns the group's one unrevoked invite, which may have expired, or null. */
export async function readCurrentInvite(transaction, context, groupId) {
  const query = queryInvitesOfGroup(context, groupId).where('isRevoked', '==', false).limit(1);
  const { docs } = await transaction.get(query);
  return docs[0]?.data() ?? null;
}

/** Uses `create`, so a collision among the 31^8 codes fails instead of replacing another invite. */
export function createInvite(transaction, context, groupId) {
  const expiresAt = context.clock.getTime() + INVITE_LIFETIME_MS;
  const invite = {
    code: generateInviteCode(),
    groupId,
    expiresAt,
    isRevoked: false,
    removedUserIds: [],
    deleteAt: new Date(expiresAt + INVITE_RETENTION_MS),
  };
  transaction.create(getInviteRef(context, invite.code), invite);
  return invite;
}

export function revokeInvite(transaction, context, invite) {
  if (invite) {
    transaction.update(getInviteRef(context, invite.code), { isRevoked: true });
  }
}
