import { calculateDistanceMeters } from '@toran/domain/places';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchFrame } from '../../components/ArchFrame';
import { Garland } from '../../components/Garland';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { ICON_BY_CATEGORY } from './CategoryTile';
import { formatDistance } from './formatDistance';

export function PlaceHero({ place, position }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <ArchFrame width={104} height={122} tone="accent" outline="accent">
        <Garland swagWidth={46} style={styles.garland} />
        <Icon
          name={`${ICON_BY_CATEGORY[place.category]}-outline`}
          size={38}
          color="accentText"
          style={styles.icon}
        />
      </ArchFrame>
      <Text variant="title" role="heading" align="center" style={styles.name}>
        {place.name}
      </Text>
      <View style={styles.tags}>
        <Tag label={t(`places.category.${place.category}`)} tone="accent" />
        {position && (
          <Tag
            icon="navigate-outline"
            label={formatDistance(t, calculateDistanceMeters(position, place) / 1000)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.sm },
  garland: { position: 'absolute', top: 20, left: 0 },
  icon: { marginTop: 44 },
  name: { alignSelf: 'stretch' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
}));
