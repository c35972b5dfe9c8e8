import { EventEmitter } from 'node:events';
import { useSyncExternalStore } from 'react';

const INITIAL_STATE = {
  isOnline: true,
  appState: 'active',
  requestGate: null,
  failingRequestPattern: null,
};
const ONLINE_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true };
const OFFLINE_STATE = { type: 'none', isConnected: false, isInternetReachable: false };

export const deviceState = { ...INITIAL_STATE };
export const deviceEvents = new EventEmitter().setMaxListeners(0);

export function resetDeviceState() {
  Object.assign(deviceState, INITIAL_STATE);
}

/** Calls `listener` on each `eventName`, until the returned function is called. */
function subscribeToDevice(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return () => deviceEvents.off(eventName, listener);
}

function getNetworkState() {
  return deviceState.isOnline ? ONLINE_STATE : OFFLINE_STATE;
}

function addNetworkListener(listener) {
  listener(getNetworkState());
  return subscribeToDevice('network', () => listener(getNetworkState()));
}

export const simulatedNetInfo = {
  configure() {},
  addEventListener: addNetworkListener,
  fetch: async () => getNetworkState(),
  refresh: async () => getNetworkState(),
  useNetInfo: () => useSyncExternalStore(addNetworkListener, getNetworkState),
};

export const simulatedAppState = {
  isAvailable: true,

  get currentState() {
    return deviceState.appState;
  },

  addEventListener(type, listener) {
    return { remove: subscribeToDevice(type === 'change' ? 'appState' : type, listener) };
  },
};
