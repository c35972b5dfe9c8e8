import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';

/** Receives the member's calls while mounted, and returns the current call or null. */
export function useCurrentCall() {
  const { callService } = useServices();
  const { userId } = useSession();

  useEffect(() => callService.watchCalls(userId), [callService, userId]);
  return useSyncExternalStore(callService.subscribe, callService.getCall);
}
