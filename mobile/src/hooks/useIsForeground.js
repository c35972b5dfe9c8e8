import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToForegroundState = onChange => focusManager.subscribe(onChange);
const getForegroundState = () => focusManager.isFocused();

export function useIsForeground() {
  return useSyncExternalStore(subscribeToForegroundState, getForegroundState);
}
