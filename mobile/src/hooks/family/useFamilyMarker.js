import { useSession } from '../../contexts/SessionContext';
import { useOperationQuery } from '../useOperationQuery';

/** Returns the state of the user's newest proposal about `userId`. All callers share one query. */
export function useFamilyMarker(userId) {
  const { profile } = useSession();
  const options = { enabled: Boolean(profile), isPersisted: true };
  return useOperationQuery('getFamilyMarkers', {}, options).data?.markers[userId] ?? null;
}
