import { MIN_ZOOM, transformCamera } from '@toran/domain/mapViewport';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Moves the drawn canvas on the UI thread during a gesture, and reports the new camera when it ends.
 * Key it by camera: a new instance resets the transform in the same frame as the redrawn canvas.
 */
export function MapGestureLayer({ viewport, focus, maxZoom, onCameraChange, children }) {
  const { camera, width, height } = viewport;
  const { x: focusX, y: focusY } = focus;
  const minScale = 2 ** (MIN_ZOOM - camera.zoom);
  const maxScale = 2 ** (maxZoom - camera.zoom);
  const transform = useSharedValue({ translateX: 0, translateY: 0, scale: 1 });
  const activeGestureCount = useSharedValue(0);

  function commitTransform(finalTransform) {
    onCameraChange(transformCamera(camera, finalTransform));
  }

  const handleStart = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const handleEnd = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(commitTransform, transform.get());
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) => {
      const { translateX, translateY, scale } = transform.get();
      transform.set({ translateX: translateX + changeX, translateY: translateY + changeY, scale });
    })
    .onEnd(handleEnd);

  const pinch = Gesture.Pinch()
    .onStart(handleStart)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const previous = transform.get();
      const scale = Math.max(minScale, Math.min(maxScale, previous.scale * scaleChange));
      const ratio = scale / previous.scale;
      // The point between the fingers stays fixed.
      transform.set({
        translateX: (focalX - focusX) * (1 - ratio) + previous.translateX * ratio,
        translateY: (focalY - focusY) * (1 - ratio) + previous.translateY * ratio,
        scale,
      });
    })
    .onEnd(handleEnd);

  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  const canvasStyle = {
    position: 'absolute',
    left: focusX - width / 2,
    top: focusY - height / 2,
    width,
    height,
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Animated.View style={[canvasStyle, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
