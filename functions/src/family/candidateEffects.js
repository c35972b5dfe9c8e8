import { redactProposal, removeVoter } from '@toran/domain/proposalState';

import { isChangeLimitedTo } from '../core/changedFields.js';
import { processInChunks } from '../core/processInChunks.js';
import { readProfilesById } from '../core/profileStore.js';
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
function refreshCard(transaction, context, proposal, isAvailable) {
  // An unavailable card has no visible change, and a write would show that the account is in use.
  if (!isAvailable && !proposal.isAvailable) return;
  updateOpenProposal(transaction, context, proposal, open => ({
    ...open,
    isAvailable,
    cardVersion: open.cardVersion + Number(isAvailable),
  }));
}

function refreshCards(context, proposalIds) {
  return context.db.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...proposalIds.map(id => getProposalRef(context, id))
    );
    const proposals = snapshots
      .map(snapshot => snapshot.data())
      .filter(proposal => proposal?.status === 'open');
    if (proposals.length === 0) return;

    const candidateIds = await readCandidateIds(transaction, context, proposals);
    const userIds = [...candidateIds.filter(Boolean), ...proposals.map(open => open.ownerUserId)];
    const profileById = await readProfilesById(transaction, context, userIds);
    proposals.forEach((proposal, index) => {
      const isAvailable = isCandidateAvailable(
        profileById.get(candidateIds[index]),
        profileById.get(proposal.ownerUserId)
      );
      refreshCard(transaction, context, proposal, isAvailable);
    });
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
  const proposalIds = snapshots.flatMap(({ docs }) => docs.map(snapshot => snapshot.id));
  await processInChunks(proposalIds, chunk => refreshCards(context, chunk));
}

/**
 * Returns the ids of the open proposals about `candidateUserId` on which `voterId` votes. It starts
 * from the voter's proposals, whose number is limited and tells the candidate nothing.
 */
async function loadVoterProposalIds(context, { voterId, candidateUserId }) {
  const { docs } = await queryProposalsOfViewer(context, voterId)
    .where('status', '==', 'open')
    .get();
  const linkRefs = docs
    .filter(snapshot => snapshot.get('voterIds').includes(voterId))
    .map(snapshot => getCandidateLinkRef(context, snapshot.id));
  if (linkRefs.length === 0) return [];

  const links = await context.db.getAll(...linkRefs);
  return links.filter(link => link.get('candidateUserId') === candidateUserId).map(link => link.id);
}

/** Applies the effects of a block or an unmatch on `userId`, as seeker, voter and relative. */
async function separateUser(context, { userId, otherUserId }) {
  const [ownLinks, voterProposalIds, groups] = await Promise.all([
    queryCandidateLinks(context, otherUserId).where('ownerUserId', '==', userId).get(),
    loadVoterProposalIds(context, { voterId: userId, candidateUserId: otherUserId }),
    queryGroupsOfUser(context, userId).where('ownerUserId', '==', otherUserId).get(),
  ]);
  for (const { id } of ownLinks.docs) {
    await unlinkCandidate(context, id);
  }
  for (const id of voterProposalIds) {
    await updateProposalIfOpen(context, id, open => removeVoter(open, userId));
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
