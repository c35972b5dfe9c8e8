import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  outline: { background: 'transparent', foreground: 'text', border: 'outline' },
  text: { background: 'transparent', foreground: 'primary' },
  secondary: { background: 'secondary', foreground: 'onSecondary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'error', foreground: 'onError' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
};

const SIZES = {
  small: { textVariant: 'captionStrong', iconSize: 16 },
  regular: { textVariant: 'bodyStrong', iconSize: 20 },
  large: { textVariant: 'bodyLargeStrong', iconSize: 22 },
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground, border = 'transparent' } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];
  // In a compact layout the label often wraps, which would strand the icon at the pill's edge.
  const isIconShown = !useIsCompactLayout() || size === 'small';
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, styles[size], colorStyle, disabled && styles.disabled]}>
        {isLoading && <Spinner color={foreground} aria-hidden />}
        {!isLoading && icon && isIconShown && (
          <Icon name={icon} size={iconSize} color={foreground} />
        )}
        <Text variant={textVariant} color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ opacities, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  small: { minHeight: 34, gap: 6, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.button },
  large: { minHeight: 62 },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
}));
