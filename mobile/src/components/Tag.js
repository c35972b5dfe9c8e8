import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, tone = 'neutral', icon, style }) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
}));
