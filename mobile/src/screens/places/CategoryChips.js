import { PLACE_CATEGORIES } from '@toran/domain/places';
import { useTranslation } from 'react-i18next';
// This ScrollView cooperates with the sheet's drag gesture on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '../../components/Chip';
import { createStyles } from '../../styles/createStyles';

/** `category` is null for all categories. */
export function CategoryChips({ category, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('places.suggest.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...PLACE_CATEGORIES].map(value => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          size="small"
          label={t(`places.categoryFilter.${value ?? 'all'}`)}
          isSelected={value === category}
          onPress={() => onChange(value)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  chip: { flexShrink: 0 },
}));
