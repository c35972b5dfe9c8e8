import { View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';

/** One placeholder shape. Put shapes in a `SkeletonGroup`, which animates and labels them. */
export function Skeleton({ width = '100%', height = 16, radius, style }) {
  const { colors, radii } = useTheme();
  const borderRadius = radius ?? radii.sm;
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}
