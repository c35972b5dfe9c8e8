import { useSession } from '../../contexts/SessionContext';
import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 30_000;

/**
 * Queries the queue position, rejection and remaining attempts. A decision changes the live
 * profile, and so the key; polling covers the position and a granted attempt, which do not.
 */
export function useVerificationStatus() {
  const { profile } = useSession();
  return useOperationQuery(
    'getVerificationStatus',
    {},
    {
      queryKey: ['getVerificationStatus', profile.updatedAt],
      refetchInterval: POLL_INTERVAL_MS,
    }
  );
}
