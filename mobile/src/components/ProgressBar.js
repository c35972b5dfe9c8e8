import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';

/** `progress` is from 0 to 1. Without `label` the bar is decorative. */
export function ProgressBar({ progress, color = 'accent', label, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 7,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
