import {
  inviteCodeFormSchema,
  isGroupFull,
  MAX_JOINED_GROUP_COUNT,
  relativeFormSchema,
} from '@toran/domain/family';
import { addVoter, isVoteDue, markWithdrawn } from '@toran/domain/proposalState';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { isSeparated, readExclusions } from '../core/exclusions.js';
import { OperationError } from '../core/OperationError.js';
import { queueNotification } from '../notifications/queueNotification.js';
import { getGroupRef, queryGroupsOfUser } from './groupStore.js';
import {
  assertInviteCurrent,
  assertInviteExists,
  createInviteRevokedError,
  readInvitedGroup,
} from './inviteLookup.js';
import {
  CONTENDED_TRANSACTION_OPTIONS,
  readCandidateIds,
  readOpenProposals,
  updateOpenProposal,
} from './proposalStore.js';
import { readOwnProfile } from '../profiles/profileGuards.js';

/** Public, so that a relative learns of an unusable code before signing in. */
export const previewFamilyInvite = {
  accessLevel: ACCESS_LEVEL.PUBLIC,
  inputSchema: inviteCodeFormSchema,

  async handleRequest({ code }, context) {
    await assertInviteExists(context, code);
    const { invite, group, ownerProfile } = await context.db.runTransaction(
      transaction => readInvitedGroup(transaction, context, code),
      { readOnly: true }
    );
    assertInviteCurrent(invite, context.clock.getTime());
    return {
      groupId: group.id,
      groupName: group.name,
      ownerFirstName: ownerProfile.firstName,
      isFull: isGroupFull(group),
    };
  },
};

function assertCanJoin({ userId, clock }, { invite, group, exclusions, groupsOfUser }) {
  const groupId = group.id;
  if (group.viewerIds.includes(userId)) {
    const code = group.ownerUserId === userId ? 'INVITE_OWN_GROUP' : 'ALREADY_JOINED';
    throw new OperationError(code, `userId=${userId} is in groupId=${groupId}`, { groupId });
  }
  assertInviteCurrent(invite, clock.getTime());
  if (invite.removedUserIds.includes(userId) || isSeparated(exclusions, group.ownerUserId)) {
    throw createInviteRevokedError();
  }
  if (isGroupFull(group)) {
    throw new OperationError('GROUP_FULL', `groupId=${groupId} has the maximum member count`);
  }
  if (groupsOfUser.filter(other => other.members[userId]).length >= MAX_JOINED_GROUP_COUNT) {
    throw new OperationError('JOINED_GROUP_LIMIT', `userId=${userId} is at the group limit`);
  }
}

/** Makes an account without a profile family-only, and returns the caller's first name. */
function saveRelative(transaction, context, { profile, input }) {
  const { db, clock, userId, user } = context;
  const knownName = profile?.firstName ?? user.firstName;
  if (knownName) return knownName;

  if (!input.firstName || !input.isAdult) {
    throw new OperationError('RELATIVE_DETAILS_REQUIRED', 'firstName and isAdult are required');
  }
  transaction.update(db.doc(`users/${userId}`), {
    role: 'family',
    firstName: input.firstName,
    adultConfirmedAt: clock.getTime(),
  });
  return input.firstName;
}

function applyJoin(proposal, { userId, clock }, { candidateUserId, exclusions }) {
  if (candidateUserId === userId) return markWithdrawn(proposal, clock.getTime());
  // A proposal without a link can be about the caller, so the caller is left out of it.
  if (!candidateUserId || isSeparated(exclusions, candidateUserId)) return proposal;
  return addVoter(proposal, userId);
}

async function joinGroup(transaction, context, input) {
  const { userId } = context;
  const { invite, group } = await readInvitedGroup(transaction, context, input.code);
  const [exclusions, profile, groupSnapshots, openProposals] = await Promise.all([
    readExclusions(transaction, context, userId),
    readOwnProfile(transaction, context),
    queryGroupsOfUser(context, userId).get(),
    readOpenProposals(transaction, context, group.id),
  ]);
  const groupsOfUser = groupSnapshots.docs.map(snapshot => snapshot.data());
  assertCanJoin(context, { invite, group, exclusions, groupsOfUser });
  const candidateIds = await readCandidateIds(transaction, context, openProposals);

  const joinedAt = context.clock.getTime();
  const firstName = saveRelative(transaction, context, { profile, input });
  transaction.update(getGroupRef(context, group.id), {
    viewerIds: [...group.viewerIds, userId],
    members: { ...group.members, [userId]: { relation: input.relation, joinedAt } },
  });
  queueNotification(transaction, context, {
    recipientId: group.ownerUserId,
    type: 'memberJoined',
    eventId: `${group.id}:${userId}`,
    aboutUserId: userId,
    params: { groupId: group.id, groupName: group.name, firstName },
  });
  const [nextProposal] = openProposals
    .map((proposal, index) =>
      updateOpenProposal(transaction, context, proposal, open =>
        applyJoin(open, context, { candidateUserId: candidateIds[index], exclusions })
      )
    )
    .filter(proposal => isVoteDue(proposal, userId, joinedAt))
    .sort((proposalA, proposalB) => proposalA.closesAt - proposalB.closesAt);
  return { groupId: group.id, proposalId: nextProposal?.id ?? null };
}

/** Returns the group's id, and the id of the most urgent proposal that awaits the caller's vote. */
export const joinFamilyGroup = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: relativeFormSchema
    .partial({ firstName: true, isAdult: true })
    .extend(inviteCodeFormSchema.shape),

  async handleRequest(input, context) {
    await assertInviteExists(context, input.code);
    return context.db.runTransaction(
      transaction => joinGroup(transaction, context, input),
      CONTENDED_TRANSACTION_OPTIONS
    );
  },
};
