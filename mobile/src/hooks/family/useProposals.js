import { keepPreviousData } from '@tanstack/react-query';
import { closeProposalIfDue, isVoteDue } from '@toran/domain/proposalState';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { subscribeToOpenProposals } from '../../services/family/subscriptions';
import { useCurrentTime } from '../useCurrentTime';
import { useLiveQuery } from '../useLiveQuery';
import { useOperationPages } from '../useOperationPages';
import { useOperationQuery } from '../useOperationQuery';
import { useRestrictedDocument } from './useRestrictedDocument';

/** Listens to a proposal. Past its deadline it has its outcome before the server stores it. */
export function useProposal(proposalId) {
  const query = useRestrictedDocument(`proposals/${proposalId}`);
  const currentTime = useCurrentTime();
  return { ...query, data: query.data && closeProposalIfDue(query.data, currentTime) };
}

/** Listens to the proposals that are stored as open, in all of the user's groups. */
export function useOpenProposals() {
  const { db } = useServices();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['openProposals'],
    subscribe: (onData, onError) => subscribeToOpenProposals(db, userId, onData, onError),
    isPersisted: true,
  });
}

/** Returns the proposals that await the user's vote, earliest deadline first. */
export function useDueProposals() {
  const { userId } = useSession();
  const { data: proposals = [] } = useOpenProposals();
  const currentTime = useCurrentTime();
  return proposals.filter(proposal => isVoteDue(proposal, userId, currentTime));
}

export function useDueVoteCount() {
  return useDueProposals().length;
}

/**
 * Queries the cards of `proposals`. `getCard(proposal)` is the card, null if it is unavailable, or
 * undefined while it loads.
 */
export function useProposalCards(proposals) {
  const { api } = useServices();
  const proposalIds = proposals.map(proposal => proposal.id);
  const versions = proposals.map(({ isAvailable, cardVersion, status }) => [
    isAvailable,
    cardVersion,
    status === 'withdrawn',
  ]);
  const query = useOperationQuery('getProposalCards', undefined, {
    queryKey: ['getProposalCards', proposalIds, versions],
    async queryFn() {
      const { cards } = await api.callOperation('getProposalCards', { proposalIds });
      return Object.fromEntries(proposalIds.map((id, index) => [id, cards[index]]));
    },
    enabled: proposals.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  function getCard({ id, status, isAvailable }) {
    return status === 'open' && !isAvailable ? null : query.data?.[id];
  }
  return { query, getCard };
}

export function useClosedProposals(groupId) {
  return useOperationPages('listClosedProposals', { groupId }, { staleTime: 0 });
}
