import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Makes Android's back button call `onBack` instead of leaving the screen, while the screen has
 * focus. The caller that was enabled last takes precedence.
 */
export function useBackButton(onBack, { isEnabled = true } = {}) {
  const isListening = useIsScreenFocused() && isEnabled;
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isListening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isListening]);
}
