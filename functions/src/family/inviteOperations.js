import { documentIdSchema } from '@toran/domain/schemas';
import { DAY_MS } from '@toran/domain/time';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { readOwnedGroup } from './groupStore.js';
import { createInvite, readCurrentInvite, revokeInvite } from './inviteStore.js';

const inputSchema = z.strictObject({ groupId: documentIdSchema });

function projectInvite({ config }, { code, expiresAt }) {
  return { code, expiresAt, url: `${config.publicBaseUrl}/invite?code=${code}` };
}

async function readOwnedInvite(transaction, context, groupId) {
  await readOwnedGroup(transaction, context, groupId);
  return readCurrentInvite(transaction, context, groupId);
}

export const getFamilyInvite = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema,

  async handleRequest({ groupId }, context) {
    const invite = await context.db.runTransaction(
      transaction => readOwnedInvite(transaction, context, groupId),
      { readOnly: true }
    );
    return { invite: invite && projectInvite(context, invite) };
  },
};

/** Creates a code and revokes the previous one. */
export const createFamilyInvite = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema,
  rateLimits: [{ name: 'createFamilyInvite', limit: 30, windowMs: DAY_MS }],

  async handleRequest({ groupId }, context) {
    const invite = await context.db.runTransaction(async transaction => {
      revokeInvite(transaction, context, await readOwnedInvite(transaction, context, groupId));
      return createInvite(transaction, context, groupId);
    });
    return { invite: projectInvite(context, invite) };
  },
};

export const revokeFamilyInvite = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema,

  async handleRequest({ groupId }, context) {
    await context.db.runTransaction(async transaction => {
      revokeInvite(transaction, context, await readOwnedInvite(transaction, context, groupId));
    });
    return { invite: null };
  },
};
