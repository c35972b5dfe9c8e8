import { groupFormSchema, MAX_OWNED_GROUP_COUNT } from '@toran/domain/family';
import { documentIdSchema } from '@toran/domain/schemas';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { loadProfiles } from '../core/profileStore.js';
import { projectVisitor } from '../core/projections.js';
import { deleteGroup } from './deleteGroup.js';
import { getGroupRef, parseVisibleGroup, queryGroupsOfUser, readOwnedGroup } from './groupStore.js';
import { createInvite, getInviteRef, readCurrentInvite } from './inviteStore.js';
import { leaveGroup, removeMember } from './membership.js';
import {
  CONTENDED_TRANSACTION_OPTIONS,
  readOpenProposals,
  updateOpenProposal,
} from './proposalStore.js';
import { isSeparated, loadExclusions } from '../core/exclusions.js';

const groupIdInputSchema = z.strictObject({ groupId: documentIdSchema });
const namedGroupInputSchema = groupFormSchema.extend({ groupId: documentIdSchema });

/** The client chooses `groupId`, so that a retry finds the group instead of creating another. */
export const createFamilyGroup = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: namedGroupInputSchema,

  async handleRequest({ groupId, name }, context) {
    const { db, clock, userId } = context;
    await db.runTransaction(async transaction => {
      const snapshot = await transaction.get(getGroupRef(context, groupId));
      if (snapshot.exists) {
        await readOwnedGroup(transaction, context, groupId);
        return;
      }
      const ownedGroups = await transaction.get(
        queryGroupsOfUser(context, userId).where('ownerUserId', '==', userId)
      );
      if (ownedGroups.size >= MAX_OWNED_GROUP_COUNT) {
        throw new OperationError('GROUP_LIMIT', `userId=${userId} owns ${ownedGroups.size} groups`);
      }
      transaction.create(snapshot.ref, {
        id: groupId,
        ownerUserId: userId,
        name,
        viewerIds: [userId],
        members: {},
        isDeleted: false,
        createdAt: clock.getTime(),
      });
      createInvite(transaction, context, groupId);
    });
    return { groupId };
  },
};

export const renameFamilyGroup = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: namedGroupInputSchema,

  async handleRequest({ groupId, name }, context) {
    await context.db.runTransaction(async transaction => {
      await readOwnedGroup(transaction, context, groupId);
      for (const proposal of await readOpenProposals(transaction, context, groupId)) {
        updateOpenProposal(transaction, context, proposal, open => ({ ...open, groupName: name }));
      }
      transaction.update(getGroupRef(context, groupId), { name });
    });
  },
};

export const deleteFamilyGroup = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: groupIdInputSchema,

  async handleRequest({ groupId }, context) {
    await deleteGroup(context, { groupId, ownerUserId: context.userId });
  },
};

export const removeFamilyMember = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: groupIdInputSchema.extend({ userId: documentIdSchema }),

  async handleRequest({ groupId, userId }, context) {
    await context.db.runTransaction(async transaction => {
      const group = await readOwnedGroup(transaction, context, groupId);
      if (!Object.hasOwn(group.members, userId)) return;

      const invite = await readCurrentInvite(transaction, context, groupId);
      await removeMember(transaction, context, { groupId, userId });
      // The removed member knows the current code, which has to stay valid for everyone else.
      if (invite) {
        transaction.update(getInviteRef(context, invite.code), {
          removedUserIds: FieldValue.arrayUnion(userId),
        });
      }
    }, CONTENDED_TRANSACTION_OPTIONS);
  },
};

export const leaveFamilyGroup = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: groupIdInputSchema,

  async handleRequest({ groupId }, context) {
    await leaveGroup(context, { groupId, userId: context.userId });
  },
};

async function projectPerson(context, userId, { profile, exclusions }) {
  if (profile?.status === 'active' && !isSeparated(exclusions, userId)) {
    return projectVisitor(context, profile);
  }

  const user = (await context.db.doc(`users/${userId}`).get()).data();
  const firstName = user?.status === 'deleted' ? null : (profile ?? user)?.firstName;
  return { userId, firstName: firstName ?? null, photo: null };
}

/** Returns the first name and photo of the owner and of each member. */
export const getFamilyPeople = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: groupIdInputSchema,

  async handleRequest({ groupId }, context) {
    const snapshot = await getGroupRef(context, groupId).get();
    const { viewerIds } = parseVisibleGroup(snapshot, context.userId);
    const [profiles, exclusions] = await Promise.all([
      loadProfiles(context, viewerIds),
      loadExclusions(context, context.userId),
    ]);
    const people = await Promise.all(
      viewerIds.map((userId, index) =>
        projectPerson(context, userId, { profile: profiles[index], exclusions })
      )
    );
    return { people };
  },
};
