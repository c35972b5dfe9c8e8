import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOpenProposals } from '../../hooks/family/useProposals';
import { invalidateOperations } from '../../services/queryCache';

const DEPENDENT_OPERATIONS = ['getFamilyMarkers', 'listClosedProposals'];

/** Markers and history come from operations, so they are refetched when a proposal opens or closes. */
export function ProposalWatcher() {
  const queryClient = useQueryClient();
  const { data: proposals } = useOpenProposals();
  const stateKey = proposals?.map(({ id, isAvailable }) => `${id}:${isAvailable}`).join();

  useEffect(() => {
    invalidateOperations(queryClient, DEPENDENT_OPERATIONS);
  }, [queryClient, stateKey]);
  return null;
}
