import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../styles/ThemeProvider';

const PRESSED_SCALE = 0.96;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A `Pressable` that shrinks while pressed. Reanimated honours the reduced-motion setting. */
export function PressableScale({ role = 'button', style, onPressIn, onPressOut, ...otherProps }) {
  const { durations } = useTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressIn(event) {
    scale.set(withTiming(PRESSED_SCALE, { duration: durations.press }));
    onPressIn?.(event);
  }

  function handlePressOut(event) {
    scale.set(withTiming(1, { duration: durations.short }));
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      style={[style, scaleStyle]}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      {...otherProps}
    />
  );
}
