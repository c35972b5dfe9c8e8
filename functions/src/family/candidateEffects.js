import { redactProposal, removeVoter } from '@toran/domain/proposalState';

import { isChangeLimitedTo } from '../core/changedFields.js';
import { readProfile } from '../core/profileStore.js';
import { isCandidateAvailable } from './availability.js';
import { queryGroupsOfUser } from './groupStore.js';
import { deleteMarker } from './markerStore.js';
import { leaveGroup } from './membership.js';
import {
  CONTENDED_TRANSACTION_OPTIONS,
  getCandidateLinkRef,
  getProposalRef,
  queryProposalsOfViewer,
  readCandidateIds,
  readProposal,
  updateOpenProposal,
  updateProposalIfOpen,
} from './proposalStore.js';

const FIELDS_WITHOUT_CARD_EFFECT = ['bio', 'geoHash', 'showInPlaces'];

export function queryCandidateLinks({ db }, candidateUserId) {
  return db.collection('proposalCandidates').where('candidateUserId', '==', candidateUserId);
}

/** Removes, for good, everything that ties a proposal to its candidate. */
export function unlinkCandidate(context, proposalId) {
  return context.db.runTransaction(async transaction => {
    const proposal = await readProposal(transaction, context, proposalId);
    transaction.delete(getCandidateLinkRef(context, proposalId));
    if (proposal) {
      transaction.set(getProposalRef(context, proposalId), redactProposal(proposal));
      deleteMarker(transaction, context, proposal);
    }
  }, CONTENDED_TRANSACTION_OPTIONS);
}

/** Updates `isAvailable`, and raises `cardVersion` so that open screens fetch the card again. */
function refreshCard(context, proposalId) {
  return context.db.runTransaction(async transaction => {
    const proposal = await readProposal(transaction, context, proposalId);
    if (proposal?.status !== 'open') return;
    const [candidateUserId] = await readCandidateIds(transaction, context, [proposal]);
    if (!candidateUserId) return;

    const isAvailable = isCandidateAvailable(
      await readProfile(transaction, context, candidateUserId),
      await readProfile(transaction, context, proposal.ownerUserId)
    );
    // An unavailable card has no visible change, and a write would show that the account is in use.
    if (!isAvailable && !proposal.isAvailable) return;
    updateOpenProposal(transaction, context, proposal, open => ({
      ...open,
      isAvailable,
      cardVersion: open.cardVersion + Number(isAvailable),
    }));
  }, CONTENDED_TRANSACTION_OPTIONS);
}

/** Refreshes the open proposals of which `userId` is the candidate or the seeker. */
export async function handleProfileChange(context, { userId, changedFields }) {
  if (isChangeLimitedTo(FIELDS_WITHOUT_CARD_EFFECT, changedFields)) return;

  const snapshots = await Promise.all([
    queryCandidateLinks(context, userId).where('closesAt', '>', context.clock.getTime()).get(),
    queryProposalsOfViewer(context, userId)
      .where('status', '==', 'open')
      .where('ownerUserId', '==', userId)
      .get(),
  ]);
  for (const { id } of snapshots.flatMap(({ docs }) => docs)) {
    await refreshCard(context, id);
  }
}

/** Applies the effects of a block or an unmatch on `userId`, as seeker, voter and relative. */
async function separateUser(context, { userId, otherUserId }) {
  const [ownLinks, openLinks, groups] = await Promise.all([
    queryCandidateLinks(context, otherUserId).where('ownerUserId', '==', userId).get(),
    queryCandidateLinks(context, otherUserId).where('closesAt', '>', context.clock.getTime()).get(),
    queryGroupsOfUser(context, userId).where('ownerUserId', '==', otherUserId).get(),
  ]);
  for (const { id } of ownLinks.docs) {
    await unlinkCandidate(context, id);
  }
  for (const { id } of openLinks.docs) {
    await updateProposalIfOpen(context, id, open =>
      open.voterIds.includes(userId) ? removeVoter(open, userId) : open
    );
  }
  for (const { id } of groups.docs) {
    await leaveGroup(context, { groupId: id, userId });
  }
}

/** An unmatch has the effects of a block, so that the blocked user cannot tell them apart. */
export async function handleMatchEnd(context, { userIds: [userAId, userBId] }) {
  await separateUser(context, { userId: userAId, otherUserId: userBId });
  await separateUser(context, { userId: userBId, otherUserId: userAId });
}

export async function handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
  if (isBlocked) {
    await handleMatchEnd(context, { userIds: [blockerId, blockedId] });
  }
}
