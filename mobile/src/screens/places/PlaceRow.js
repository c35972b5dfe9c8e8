import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useVisitorCount } from '../../hooks/places/usePlaceData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { CategoryTile } from './CategoryTile';
import { formatDistance } from './formatDistance';

/** `entry` comes from `useNearbyPlaces`. `hasDistance` says that it is measured from the device. */
export const PlaceRow = memo(function PlaceRow({ entry, hasDistance, isCheckedIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { place, distanceKm } = entry;
  const visitorCount = useVisitorCount(entry);
  const facts = [
    t(`places.category.${place.category}`),
    hasDistance ? formatDistance(t, distanceKm) : place.address.split(', ').at(-1),
    visitorCount > 0 && t('places.memberCount', { count: visitorCount }),
  ];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!isCompact && <CategoryTile category={place.category} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{place.name}</Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        {isCheckedIn && <Tag label={t('places.checkedIn')} tone="secondary" />}
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ opacities, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  pressed: { opacity: opacities.pressed },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The tag wraps below the text when less than this width would remain.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
}));
