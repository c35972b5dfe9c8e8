import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

const MAX_OPACITY = 0.8;
const MIN_OPACITY = 0.4;
const PULSE_DURATION_MS = 800;

export function SkeletonGroup({ children, style }) {
  const { t } = useTranslation();
  const isScreenFocused = useIsScreenFocused();
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    opacity.set(MAX_OPACITY);
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isScreenFocused, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
