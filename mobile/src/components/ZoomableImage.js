import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const ZOOMED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/**
 * An image that pinches and pans. `isZoomed` sets the scale without a gesture. At scale 1 a
 * horizontal swipe calls `onSwipe` with 1 (next) or -1 (previous).
 */
export function ZoomableImage({ isZoomed, onToggleZoom, onSwipe, ...imageProps }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.set(withTiming(isZoomed ? ZOOMED_SCALE : 1));
  }, [isZoomed, scale]);

  function clampOffset(offset, length) {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange(event => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    })
    .onEnd(event => {
      if (scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).runOnJS(true).onEnd(onToggleZoom);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Image
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            {...imageProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
