import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { AppError } from './errors';

export function assertOnline() {
  if (!onlineManager.isOnline()) throw new AppError('OFFLINE');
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
  // On React Native, Firestore has no connectivity monitor and would back off for up to 60 s.
  return onlineManager.subscribe(isOnline => (isOnline ? enableNetwork(db) : disableNetwork(db)));
}
