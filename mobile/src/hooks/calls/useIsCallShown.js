import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Returns whether the call screen covers the app. */
export function useIsCallShown() {
  const { callService } = useServices();
  return useSyncExternalStore(callService.subscribe, () => Boolean(callService.getCall()));
}
