import { getLinkingURL, parse } from 'expo-linking';
import { Platform } from 'react-native';

import { createLocationService } from '../../mobile/src/services/places/createLocationService';
import { createFakeLocationService } from '../fixtures/createFakeLocationService.js';

function getSimulatedPositionText() {
  const launchUrl = getLinkingURL();
  const queryValue = launchUrl && parse(launchUrl).queryParams?.position;
  return queryValue || process.env.EXPO_PUBLIC_SIMULATED_POSITION;
}

/**
 * Returns the device's location service, unless a position is selected as `lat,lng` by the launch
 * URL's `position` parameter or by EXPO_PUBLIC_SIMULATED_POSITION.
 */
export function createDevLocationService() {
  const positionText = getSimulatedPositionText();
  if (!positionText) {
    const locationService = createLocationService();
    // react-native-web has no Linking.openSettings; a browser keeps the permission in its own UI.
    return Platform.OS === 'web'
      ? { ...locationService, openSettings: locationService.requestPermission }
      : locationService;
  }
  const [lat, lng] = positionText.split(',').map(Number);
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) {
    throw new Error(`position="${positionText}"; expected "lat,lng", such as "52.6369,-1.1398"`);
  }
  return createFakeLocationService({ position: { lat, lng } });
}
