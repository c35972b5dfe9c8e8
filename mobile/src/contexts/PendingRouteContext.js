import { createContext, use, useCallback, useState } from 'react';

import { useInviteLinks } from '../navigation/useInviteLinks';
import { useSession } from './SessionContext';

const PendingRouteContext = createContext(null);

/** Holds a route across sign-in and onboarding, both of which remount the navigator. */
export function PendingRouteProvider({ children }) {
  const state = useState(null);
  const [, openRoute] = state;
  useInviteLinks(openRoute);
  return <PendingRouteContext value={state}>{children}</PendingRouteContext>;
}

/**
 * `setPendingRoute({ name, params })` opens the route once the audience has changed to one that
 * includes it; null cancels it. `openRoute` does not wait for a change of audience.
 */
export function usePendingRoute() {
  const [pendingRoute, setState] = use(PendingRouteContext);
  const { audience } = useSession();

  const setPendingRoute = useCallback(
    route => setState(route && { ...route, originAudience: audience }),
    [setState, audience]
  );
  return { pendingRoute, setPendingRoute, openRoute: setState };
}
