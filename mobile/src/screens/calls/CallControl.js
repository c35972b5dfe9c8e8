import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';

const VARIANTS = {
  neutral: { background: 'surfaceMuted', foreground: 'white' },
  selected: { background: 'white', foreground: 'onAccent' },
  accept: { background: 'leaf', foreground: 'white' },
  hangUp: { background: 'hangUp', foreground: 'white' },
};

/** A round, labelled button. With `isChecked` it is a switch. */
export function CallControl({ icon, label, variant = 'neutral', isChecked, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANTS[variant];

  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <View style={variant === 'hangUp' && styles.loweredHandset}>
          <Icon name={icon} size={26} color={foreground} />
        </View>
      </View>
      <Text variant="caption" color="text" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  control: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, minWidth: 64, maxWidth: '100%' },
  circle: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  loweredHandset: { transform: [{ rotate: '135deg' }] },
}));
