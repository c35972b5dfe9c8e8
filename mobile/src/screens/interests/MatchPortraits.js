import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Icon } from '../../components/Icon';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';

const MAX_PORTRAIT_WIDTH = 150;
const SLIDE_DISTANCE = 120;
const TILT_DEGREES = 5;
const HEART_SIZE = 56;

/** Returns a value that goes from 0 to 1 in step `stepIndex` of the match animation. */
export function useStepProgress(stepIndex) {
  const duration = useTheme().durations.long;
  const progress = useSharedValue(0);
  useEffect(() => {
    // Both functions finish at once when the system asks for reduced motion.
    progress.set(withDelay((stepIndex + 1) * duration, withTiming(1, { duration })));
  }, [progress, stepIndex, duration]);
  return progress;
}

/** `side` is -1 for the left portrait and 1 for the right one. */
function SlidingPortrait({ photo, name, side }) {
  const width = Math.min(MAX_PORTRAIT_WIDTH, useWindowDimensions().width * 0.39);
  const progress = useStepProgress(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: side * ((1 - progress.get()) * SLIDE_DISTANCE - 2) },
      { rotate: `${side * TILT_DEGREES}deg` },
    ],
  }));
  return (
    <Animated.View style={style}>
      <ArchPhoto photo={photo} name={name} width={width} height={width * 1.46} outline="white" />
    </Animated.View>
  );
}

export function MatchPortraits({ ownAvatar, peer, icon }) {
  const styles = useStyles();
  const progress = useStepProgress(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  return (
    <View style={styles.portraits}>
      <SlidingPortrait {...ownAvatar} side={-1} />
      <SlidingPortrait photo={peer.photo} name={peer.firstName} side={1} />
      <Animated.View style={[styles.heart, heartStyle]}>
        <Icon name={icon} size={28} color="onAccent" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  portraits: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  heart: {
    position: 'absolute',
    bottom: spacing.sm,
    left: '50%',
    width: HEART_SIZE,
    height: HEART_SIZE,
    marginLeft: -HEART_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
