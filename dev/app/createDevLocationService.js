import { getLinkingURL, parse } from 'expo-linking';
import { Platform } from 'react-native';

import { createLocationService } from '../../mobile/src/services/places/createLocationService';
import { createFakeLocationService } from '../fixtures/createFakeLocationService.js';

const OPTIONS_BY_LOCATION_STATE = {
  undetermined: { status: 'undetermined', requestedStatus: 'denied' },
  denied: { status: 'denied' },
  approximate: { isApproximate: true },
  'services-off': { areServicesEnabled: false },
  'no-signal': { hasSignal: false },
};

function parsePosition(positionText) {
  const [lat, lng, accuracyMeters = 10] = positionText.split(',').map(Number);
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) {
    throw new Error(`position="${positionText}"; expected "lat,lng", such as "52.6369,-1.1398"`);
  }
  return { lat, lng, accuracyMeters };
}

/**
 * Returns the device's location service, unless the launch URL selects a simulation with
 * `position=lat,lng[,accuracyMeters]` or `location=<key of OPTIONS_BY_LOCATION_STATE>`. On a phone, set
 * EXPO_PUBLIC_SIMULATED_POSITION instead.
 */
export function createDevLocationService() {
  const launchUrl = getLinkingURL();
  const { position = process.env.EXPO_PUBLIC_SIMULATED_POSITION, location } =
    (launchUrl && parse(launchUrl).queryParams) || {};

  if (position || location) {
    return createFakeLocationService({
      position: position ? parsePosition(position) : undefined,
      ...OPTIONS_BY_LOCATION_STATE[location],
    });
  }
  const locationService = createLocationService();
  // react-native-web has no Linking.openSettings; a browser keeps the permission in its own UI.
  return Platform.OS === 'web'
    ? { ...locationService, openSettings: locationService.requestPermission }
    : locationService;
}
