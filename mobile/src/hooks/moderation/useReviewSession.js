import { useNavigation } from '@react-navigation/native';
import { REVIEW_LEASE_DURATION_MS } from '@toran/domain/verification';
import { useEffect, useId, useState } from 'react';

import { useOperationQuery } from '../useOperationQuery';
import { useModerationAction } from './useModerationAction';

// Claiming takes a lease and viewing is audited, so neither is repeated or kept after use.
const SINGLE_USE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/**
 * Leases one request after another, starting with `initialRequestId` or else the oldest.
 * `claimRequest(requestId)` moves on; without an argument it takes the oldest available request.
 */
export function useReviewSession(initialRequestId) {
  const navigation = useNavigation();
  const sessionId = useId();
  const [claim, setClaim] = useState({ requestId: initialRequestId, index: 0 });
  const [expiredClaimIndex, setExpiredClaimIndex] = useState(null);
  const { mutate: releaseLease } = useModerationAction('releaseVerification');

  const claimQuery = useOperationQuery(
    'claimVerification',
    { requestId: claim.requestId },
    {
      ...SINGLE_USE_OPTIONS,
      queryKey: ['claimVerification', sessionId, claim.index],
    }
  );
  const leasedRequestId = claimQuery.data?.review?.requestId;

  useEffect(() => {
    if (!leasedRequestId) return undefined;
    const timer = setTimeout(() => setExpiredClaimIndex(claim.index), REVIEW_LEASE_DURATION_MS);
    const removeListener = navigation.addListener('beforeRemove', () =>
      releaseLease({ requestId: leasedRequestId, isRecusal: false })
    );
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [navigation, releaseLease, leasedRequestId, claim.index]);

  return {
    claimQuery,
    isLeaseExpired: expiredClaimIndex === claim.index,
    claimRequest: requestId => setClaim(({ index }) => ({ requestId, index: index + 1 })),
  };
}

function createDataUris({ idImage, selfie }) {
  return {
    idImage: `data:image/jpeg;base64,${idImage}`,
    selfie: `data:image/jpeg;base64,${selfie}`,
  };
}

/** Queries `{ idImage, selfie }` as data URIs, held in memory only while the caller is mounted. */
export function useReviewImages(requestId) {
  return useOperationQuery(
    'getVerificationImages',
    { requestId },
    { ...SINGLE_USE_OPTIONS, select: createDataUris }
  );
}
