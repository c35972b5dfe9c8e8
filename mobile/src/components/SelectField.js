import { createStyles } from '../styles/createStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** Looks like a `TextField`, and opens a picker. `value` is the text of the current choice. */
export function SelectField({
  label,
  isLabelHidden = false,
  value,
  placeholder,
  icon = 'chevron-down',
  numberOfLines,
  onPress,
  ...fieldProps
}) {
  const styles = useStyles();

  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <PressableScale
        aria-label={value ? `${label}: ${value}` : label}
        accessibilityHint={fieldProps.error}
        onPress={onPress}
        style={[styles.box, fieldProps.error && styles.invalid]}
      >
        <Text
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={value ? numberOfLines : undefined}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </PressableScale>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
