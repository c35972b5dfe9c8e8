import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;
// Leaves the screen's left edge to the back gesture.
const EDGE_INSET = { left: -50 };

export function SwipeToReply({ isEnabled, onReply, style, children }) {
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  function handleReply() {
    impactAsync(ImpactFeedbackStyle.Light);
    onReply();
  }

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop(EDGE_INSET)
    .activeOffsetX(16)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => distance.set(Math.min(Math.max(translationX, 0), MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(handleReply);
      distance.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" color="primary" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, left: 28, justifyContent: 'center' },
});
