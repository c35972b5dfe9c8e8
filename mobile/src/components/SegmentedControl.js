import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { CountBadge } from './CountBadge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function SegmentedControl({ options, value, onChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Just under an equal share, so that rounding never wraps a segment whose label fits.
  const minWidth = `${99 / options.length}%`;

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(({ value: optionValue, label, badgeCount }) => {
        const isSelected = optionValue === value;
        return (
          <PressableScale
            key={optionValue}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount ? t('common.labelWithBadge', { label, badgeCount }) : label}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <Text
              variant="segment"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.photo,
  },
  selected: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: shadows.thumb,
  },
  label: { flexShrink: 1 },
}));
