import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

// The whole row is the switch, so the track is only drawn: a native switch would nest two controls.
function SwitchTrack({ isOn }) {
  const { durations } = useTheme();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      hasChevron={false}
      right={<SwitchTrack isOn={value} />}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.secondary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
}));
