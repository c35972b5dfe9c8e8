import { isSeparated, loadExclusions } from '../core/exclusions.js';
import { loadProfiles } from '../core/profileStore.js';
import { isCandidateAvailable } from './availability.js';
import { getGroupRef } from './groupStore.js';
import { getCandidateLinkRef, getProposalRef } from './proposalStore.js';

/** Returns the earliest `closedAt` that `viewerId` may see in `group`; Infinity for a non-member. */
export function getHistoryStartTime(group, viewerId) {
  if (!group?.viewerIds.includes(viewerId)) return Infinity;
  return group.members[viewerId]?.joinedAt ?? 0;
}

/** Returns the proposal if `viewerId` may read it, or null. Mirrors the `proposals` security rule. */
export async function loadVisibleProposal(context, { proposalId, viewerId }) {
  const proposal = (await getProposalRef(context, proposalId).get()).data();
  if (!proposal?.viewerIds.includes(viewerId)) return null;
  if (proposal.status === 'open') return proposal;

  const group = (await getGroupRef(context, proposal.groupId).get()).data();
  return proposal.closedAt >= getHistoryStartTime(group, viewerId) ? proposal : null;
}

/**
 * Returns the profiles behind a proposal's card, or null if `viewerId` may not see it now. Nothing
 * about the candidate is copied into the proposal, so a change of visibility applies at once.
 */
export async function loadCardProfiles(context, { proposal, viewerId }) {
  const { id, ownerUserId, status } = proposal;
  if (status === 'withdrawn' && viewerId !== ownerUserId) return null;

  const candidateUserId = (await getCandidateLinkRef(context, id).get()).get('candidateUserId');
  if (!candidateUserId) return null;

  const [[candidateProfile, seekerProfile], exclusions] = await Promise.all([
    loadProfiles(context, [candidateUserId, ownerUserId]),
    loadExclusions(context, candidateUserId),
  ]);
  const isVisible =
    isCandidateAvailable(candidateProfile, seekerProfile) &&
    !isSeparated(exclusions, ownerUserId) &&
    !isSeparated(exclusions, viewerId);
  return isVisible ? { candidateProfile, seekerProfile } : null;
}
