import { act } from '@testing-library/react-native';
import { deviceEvents, deviceState } from './simulatedDevice.js';

/** Turns airplane mode off or on, for NetInfo and fetch. The app then disconnects Firestore. */
export function setOnline(isOnline) {
  deviceState.isOnline = isOnline;
  return act(async () => {
    deviceEvents.emit('network', isOnline);
  });
}

/** Holds every new fetch, as a dead Wi-Fi network does, until the returned function is called. */
export function stallRequests() {
  let resumeRequests;
  deviceState.requestGate = new Promise(resolve => {
    resumeRequests = resolve;
  });
  return resumeRequests;
}

/** Fails each fetch whose URL or body matches `pattern` with a network error; null ends that. */
export function failRequests(pattern) {
  deviceState.failingRequestPattern = pattern;
}

/** Moves the app to 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  deviceState.appState = appState;
  return act(async () => {
    deviceEvents.emit('appState', appState);
  });
}
