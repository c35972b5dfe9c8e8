import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = onChange => onlineManager.subscribe(onChange);
const getOnlineState = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
