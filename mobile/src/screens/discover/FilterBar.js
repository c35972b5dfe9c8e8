import { useNavigation } from '@react-navigation/native';
import { countActiveFilters, isAgeFiltered } from '@toran/domain/discoverFilters';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { useSession } from '../../contexts/SessionContext';
import { createStyles } from '../../styles/createStyles';
import { formatAgeFilter, formatDistanceFilter } from './filterText';

export function FilterBar({ filters, onOpenFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { city } = useSession().profile;
  const activeCount = countActiveFilters(filters);
  const summaryLabels = [
    filters.isMyCityOnly && t('discover.filters.onlyInCity', { city }),
    (!filters.isMyCityOnly || filters.maxDistanceKm !== null) &&
      formatDistanceFilter(t, filters.maxDistanceKm),
    isAgeFiltered(filters) && formatAgeFilter(t, filters),
    ...filters.traditions.map(tradition => t(`profile.tradition.${tradition}`)),
    ...filters.diets.map(diet => t(`profile.diet.${diet}`)),
  ].filter(Boolean);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        size="small"
        icon="options-outline"
        label={t(activeCount > 0 ? 'discover.filters.titleWithCount' : 'discover.filters.title', {
          activeCount,
        })}
        isSelected={activeCount > 0}
        onPress={onOpenFilters}
      />
      <Chip
        size="small"
        icon="business-outline"
        label={t('myCity.title')}
        onPress={() => navigation.navigate('CityMembers')}
      />
      {summaryLabels.map((label, index) => (
        <Chip key={index} size="small" label={label} onPress={onOpenFilters} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
