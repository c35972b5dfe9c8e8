import { act } from '@testing-library/react-native';
import { deviceEvents, deviceState } from './simulatedDevice.js';

/** Turns airplane mode off or on, for NetInfo and fetch. The app then disconnects Firestore. */
export function setOnline(isOnline) {
  deviceState.isOnline = isOnline;
  return act(async () => {
    deviceEvents.emit('network', isOnline);
  });
}

/** Moves the app to 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  deviceState.appState = appState;
  return act(async () => {
    deviceEvents.emit('appState', appState);
  });
}
