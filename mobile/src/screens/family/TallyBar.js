import { getPendingVoterIds } from '@toran/domain/proposalState';

import { SegmentBar } from '../../components/SegmentBar';

/** One segment per voter. Totals, not votes, give the counts, since a deleted voter leaves only those. */
export function TallyBar({ proposal }) {
  const colors = [
    ...Array(proposal.approveCount).fill('secondary'),
    ...Array(proposal.declineCount).fill('primary'),
    ...getPendingVoterIds(proposal).map(() => 'border'),
  ];
  return <SegmentBar colors={colors.length > 0 ? colors : ['border']} />;
}
