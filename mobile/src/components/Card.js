import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { PressableScale } from './PressableScale';

export function Card({ tone, style, ...containerProps }) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const Container = containerProps.onPress ? PressableScale : View;
  const surfaceStyle = tone ? { backgroundColor: colors[tones[tone].background] } : styles.outlined;

  return <Container style={[styles.card, surfaceStyle, style]} {...containerProps} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
