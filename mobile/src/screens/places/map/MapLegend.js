import { calculateScaleBar } from '@toran/domain/mapViewport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/createStyles';

/** The scale bar and the attribution that the data licences require. */
export function MapLegend({ camera }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceKm, width } = calculateScaleBar(camera);
  return (
    <View style={styles.legend}>
      <View>
        <Text variant="mapLegend">{t('places.distance', { distanceKm })}</Text>
        <View style={[styles.scaleBar, { width }]} />
      </View>
      <Text variant="mapLegend" style={styles.attribution}>
        {t('places.map.attribution')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  scaleBar: {
    height: 5,
    marginBottom: 2,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
  attribution: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.mapLand,
  },
}));
