import { createStyles } from '../styles/createStyles';
import { RadioRow } from './RadioRow';

export function OptionCard({ label, isSelected, style, ...rowProps }) {
  const styles = useStyles();
  return (
    <RadioRow
      title={label}
      isStrong
      isSelected={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
