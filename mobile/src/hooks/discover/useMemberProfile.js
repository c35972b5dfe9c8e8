import { useOperationQuery } from '../useOperationQuery';

/**
 * Queries a member's detail and the caller's relationship with them. The result stays readable
 * offline. `isUnavailable` means that the server refused it, so cached data must not be shown.
 */
export function useMemberProfile(userId) {
  const query = useOperationQuery('getProfile', { userId }, { isPersisted: true, staleTime: 0 });
  return { query, isUnavailable: query.error?.code === 'MEMBER_UNAVAILABLE' };
}
