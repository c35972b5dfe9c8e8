import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but true outside any screen, where that hook throws. */
export function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    onChange => {
      const unsubscribers = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, onChange)
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
