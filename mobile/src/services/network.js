import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { AppError } from './errors';

export function assertOnline() {
  if (!onlineManager.isOnline()) throw new AppError('OFFLINE');
}

function reconnectFirestore(db) {
  if (!onlineManager.isOnline()) return;
  // The SDK runs both calls in order, so a later `disableNetwork` cannot come between them.
  disableNetwork(db);
  enableNetwork(db);
}

/** Calls `onResume` when the app returns from the background. Returns the unsubscribe. */
function subscribeToResume(onResume) {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'inactive') return;
    if (state === 'active' && wasInBackground) onResume();
    wasInBackground = state === 'background';
  });
  return () => subscription.remove();
}

/** Calls `onHandover` when the device moves between two networks, such as Wi-Fi and cellular. */
function subscribeToHandover(onHandover) {
  let previousState = null;
  return NetInfo.addEventListener(state => {
    if (previousState?.isConnected && state.isConnected && state.type !== previousState.type) {
      onHandover();
    }
    previousState = state;
  });
}

/** Feeds connectivity and foreground state to react-query and Firestore. Returns the unsubscribe. */
export function watchDeviceState(db) {
  // NetInfo's default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false))
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });

  // On React Native, Firestore has no connectivity or visibility monitor. It would keep waiting on
  // a dead connection, or back off for up to 60 s.
  const unsubscribers = [
    onlineManager.subscribe(isOnline => (isOnline ? enableNetwork(db) : disableNetwork(db))),
    subscribeToHandover(() => reconnectFirestore(db)),
    subscribeToResume(() => {
      // iOS does not report a network change to an app in the background.
      NetInfo.refresh();
      reconnectFirestore(db);
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
