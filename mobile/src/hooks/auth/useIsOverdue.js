import { useEffect, useState } from 'react';

const RETRY_OFFER_DELAY_MS = 15_000;

/** Returns whether the request identified by `requestId` (null for none) has taken 15 seconds. */
export function useIsOverdue(requestId) {
  const [overdueRequestId, setOverdueRequestId] = useState(null);

  useEffect(() => {
    if (requestId === null) return undefined;
    const timer = setTimeout(() => setOverdueRequestId(requestId), RETRY_OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestId]);

  return requestId !== null && requestId === overdueRequestId;
}
