import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function Chip({
  label,
  icon,
  isSelected = false,
  size = 'regular',
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const isCheckable = role !== 'button';
  const color = isSelected ? 'onPrimary' : 'text';
  const iconName = isSelected && isCheckable ? 'checkmark' : icon;

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, styles[size], isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text
          variant={size === 'small' ? 'captionStrong' : 'label'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  regular: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  small: { minHeight: 32, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
