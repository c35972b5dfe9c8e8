import { REMINDER_INTERVAL_MS } from './family.js';
import { calculateProposalOutcome } from './proposalOutcome.js';

// State transitions of a proposal document. Each returns a new object and mutates nothing.

function omitKey(record, omittedKey) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

function recountVotes(proposal) {
  const values = Object.values(proposal.votes).map(vote => vote.value);
  const approveCount = values.filter(value => value === 'approve').length;
  return { ...proposal, approveCount, declineCount: values.length - approveCount };
}

export function getPendingVoterIds({ voterIds, votes }) {
  return voterIds.filter(voterId => !votes[voterId]);
}

/** Returns the pending voters who have had no reminder for this proposal in 24 hours. */
export function getRemindableVoterIds(proposal, currentTime) {
  return getPendingVoterIds(proposal).filter(voterId => {
    const remindedAt = proposal.remindedAtByVoterId[voterId];
    return remindedAt === undefined || currentTime - remindedAt >= REMINDER_INTERVAL_MS;
  });
}

/** Closes an open proposal whose deadline has passed or whose voters have all voted. */
export function closeProposalIfDue(proposal, currentTime) {
  const hasAllVotes = proposal.voterIds.length > 0 && getPendingVoterIds(proposal).length === 0;
  if (proposal.status !== 'open' || (!hasAllVotes && currentTime < proposal.closesAt)) {
    return proposal;
  }
  return {
    ...proposal,
    status: calculateProposalOutcome(proposal),
    closedAt: Math.min(currentTime, proposal.closesAt),
  };
}

export function isProposalOpen(proposal, currentTime) {
  return proposal.status === 'open' && currentTime < proposal.closesAt;
}

export function isVoteDue(proposal, userId, currentTime) {
  return (
    isProposalOpen(proposal, currentTime) &&
    proposal.isAvailable &&
    getPendingVoterIds(proposal).includes(userId)
  );
}

export function markWithdrawn(proposal, currentTime) {
  return { ...proposal, status: 'withdrawn', closedAt: currentTime };
}

export function setVote(proposal, voterId, vote) {
  return recountVotes({ ...proposal, votes: { ...proposal.votes, [voterId]: vote } });
}

export function addVoter(proposal, voterId) {
  return {
    ...proposal,
    voterIds: [...proposal.voterIds, voterId],
    viewerIds: [...proposal.viewerIds, voterId],
  };
}

/** Removes every trace of `voterId`. A closed proposal keeps its totals; an open one is recounted. */
export function removeVoter(proposal, voterId) {
  const nextProposal = {
    ...proposal,
    voterIds: proposal.voterIds.filter(id => id !== voterId),
    viewerIds: proposal.viewerIds.filter(id => id !== voterId),
    votes: omitKey(proposal.votes, voterId),
    remindedAtByVoterId: omitKey(proposal.remindedAtByVoterId, voterId),
  };
  return proposal.status === 'open' ? recountVotes(nextProposal) : nextProposal;
}

/** Marks the proposal unavailable and clears the free text, which can name the candidate. */
export function redactProposal(proposal) {
  const votes = Object.entries(proposal.votes).map(([voterId, vote]) => [
    voterId,
    { ...vote, comment: '', presetKey: null },
  ]);
  return { ...proposal, isAvailable: false, note: '', votes: Object.fromEntries(votes) };
}
