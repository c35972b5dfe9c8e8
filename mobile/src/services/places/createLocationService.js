import * as Location from 'expo-location';
import { Linking } from 'react-native';

function convertPermissionResponse({ status, canAskAgain, ios, android }) {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return { status, canAskAgain, isApproximate };
}

/** Adapts expo-location. `getDevicePosition` adds the permission flow and the timeout. */
export function createLocationService() {
  return {
    /** Resolves to `{ status: 'granted'|'denied'|'undetermined', canAskAgain, isApproximate }`. */
    async getPermission() {
      return convertPermissionResponse(await Location.getForegroundPermissionsAsync());
    },

    async requestPermission() {
      return convertPermissionResponse(await Location.requestForegroundPermissionsAsync());
    },

    hasServicesEnabled() {
      return Location.hasServicesEnabledAsync();
    },

    /** Resolves to `{ lat, lng, accuracyMeters }`. The platform applies no timeout. */
    async getCurrentPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Closing Android's accuracy dialog resumes the app, whose refetch would open it again.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
    },

    openSettings() {
      return Linking.openSettings();
    },
  };
}
