import { authRoutes } from '../screens/auth/routes';
import { callsRoutes } from '../screens/calls/routes';
import { chatRoutes } from '../screens/chat/routes';
import { discoverRoutes } from '../screens/discover/routes';
import { familyRoutes } from '../screens/family/routes';
import { interestsRoutes } from '../screens/interests/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { placesRoutes } from '../screens/places/routes';
import { profileRoutes } from '../screens/profile/routes';
import { sacredConnectRoutes } from '../screens/sacredConnect/routes';
import { safetyRoutes } from '../screens/safety/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { suspendedRoutes } from '../screens/suspended/routes';
import { verificationRoutes } from '../screens/verification/routes';

const FEATURE_ROUTES = [
  authRoutes,
  suspendedRoutes,
  onboardingRoutes,
  profileRoutes,
  verificationRoutes,
  moderationRoutes,
  discoverRoutes,
  interestsRoutes,
  familyRoutes,
  chatRoutes,
  safetyRoutes,
  placesRoutes,
  sacredConnectRoutes,
  notificationsRoutes,
  settingsRoutes,
  callsRoutes,
];

function listEntries(listName) {
  return FEATURE_ROUTES.flatMap(routes => routes[listName] ?? []);
}

export function listScreens(audience) {
  return listEntries('screens').filter(screen => screen.audiences.includes(audience));
}

/** Overlays render above every screen, in this order. */
export function listOverlays(audience) {
  return listEntries('overlays').filter(overlay => overlay.audiences.includes(audience));
}

export function listTabs(tabNames) {
  return tabNames.flatMap(name => listEntries('tabs').filter(tab => tab.name === name));
}
