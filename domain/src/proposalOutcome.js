/** Returns 'approved' when approvals exceed half of the votes cast, otherwise 'declined'. */
export function calculateProposalOutcome({ approveCount, declineCount }) {
  return approveCount > declineCount ? 'approved' : 'declined';
}

/** Returns `status`, with 'declined' refined to 'split' for a tie and 'noVotes' for no votes. */
export function getProposalResult({ status, approveCount, declineCount }) {
  if (status !== 'declined' || approveCount !== declineCount) {
    return status;
  }
  return approveCount === 0 ? 'noVotes' : 'split';
}
