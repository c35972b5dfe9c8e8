import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';

/** Draws one equal segment for each colour token in `colors`. */
export function SegmentBar({ colors: colorNames, height = 8, style, ...viewProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]} {...viewProps}>
      {colorNames.map((colorName, index) => (
        <View
          key={index}
          style={[styles.segment, { height, backgroundColor: colors[colorName] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, borderRadius: radii.full },
}));
