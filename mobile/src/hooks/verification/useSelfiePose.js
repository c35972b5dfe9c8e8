import { useOperationQuery } from '../useOperationQuery';

// The server repeats a pose until it nears expiry, so polling keeps the one on screen usable.
const POLL_INTERVAL_MS = 60_000;

/** Queries `{ requestId, code }` of the pose that the selfie must show. */
export function useSelfiePose() {
  return useOperationQuery(
    'issueSelfiePose',
    {},
    { gcTime: 0, staleTime: 0, refetchInterval: POLL_INTERVAL_MS }
  );
}
