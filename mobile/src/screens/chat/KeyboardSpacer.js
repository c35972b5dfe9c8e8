import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Takes the keyboard's height on each frame, less the inset that the screen already leaves. */
export function KeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the height as a negative translation.
  const { height } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(-height.value - bottomInset, 0),
  }));
  return <Animated.View style={heightStyle} />;
}
