import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { invalidateOperations } from '../../services/queryCache';
import { useOperationMutation } from '../useOperationMutation';
import { useOperationQuery } from '../useOperationQuery';

export const OWN_PHOTOS_KEY = ['getOwnPhotos', {}];
// Every change returns the whole list, so changes run one at a time and their results stay in order.
export const PHOTO_MUTATION_SCOPE = { id: 'ownPhotos' };

/** Queries the user's photos, and returns the actions that delete and reorder them. */
export function useOwnPhotos() {
  const queryClient = useQueryClient();
  const { profile } = useSession();
  const query = useOperationQuery(
    'getOwnPhotos',
    {},
    { isPersisted: true, refetchOnMount: 'always' }
  );

  // A moderator's decision changes the live profile without any request from this device.
  const statusSummary = profile?.photos
    .map(photo => photo.status)
    .sort()
    .join();
  const previousSummaryRef = useRef(statusSummary);
  useEffect(() => {
    if (previousSummaryRef.current === statusSummary) return;
    previousSummaryRef.current = statusSummary;
    invalidateOperations(queryClient, ['getOwnPhotos']);
  }, [queryClient, statusSummary]);

  const mutationOptions = {
    scope: PHOTO_MUTATION_SCOPE,
    invalidates: ['getProfile'],
    onSuccess: result => queryClient.setQueryData(OWN_PHOTOS_KEY, result),
  };
  const deleteMutation = useOperationMutation('deleteOwnPhoto', mutationOptions);
  const reorderMutation = useOperationMutation('reorderOwnPhotos', mutationOptions);

  const savedPhotos = query.data?.photos ?? [];
  const pendingOrder = reorderMutation.isPending ? reorderMutation.variables.photoIds : null;
  function getSortIndex({ id }) {
    return pendingOrder?.includes(id) ? pendingOrder.indexOf(id) : savedPhotos.length;
  }

  return {
    query,
    photos: [...savedPhotos].sort((photoA, photoB) => getSortIndex(photoA) - getSortIndex(photoB)),
    deleteMutation,
    reorderMutation,
  };
}
