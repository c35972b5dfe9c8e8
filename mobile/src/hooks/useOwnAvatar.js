import { useSession } from '../contexts/SessionContext';
import { useOperationQuery } from './useOperationQuery';

/** Returns the `Avatar` props of the signed-in user. */
export function useOwnAvatar() {
  const { user, profile } = useSession();
  const { data } = useOperationQuery(
    'getOwnPhotos',
    {},
    { enabled: Boolean(profile), isPersisted: true }
  );
  return {
    photo: data?.photos[0] ?? null,
    name: profile?.firstName ?? user?.firstName ?? user?.email ?? '',
  };
}
