import { getMetersPerPixel, getScreenPoint, layOutCityLabels } from '@toran/domain/mapViewport';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useCityDirectory } from '../../../hooks/cities/useCityDirectory';
import { createStyles } from '../../../styles/createStyles';
import { ICON_BY_CATEGORY } from '../CategoryTile';

const PIN_SIZE = 44;
const POSITION_DOT_SIZE = 20;
const MIN_HALO_SIZE = 96;
const MAX_HALO_SIZE = 320;
const LABEL_BOX = { width: 200, height: 20 };
// The heights of the search field above the visible map, and of the legend at its bottom.
const SEARCH_HEIGHT = 64;
const LEGEND_HEIGHT = 24;

/** Returns the boxes of `viewport` that the search field and the legend cover. */
function getOverlayBoxes({ width, height }, visibleHeight) {
  const x = width / 2;
  return [
    { x, y: (height - visibleHeight - SEARCH_HEIGHT) / 2, width, height: SEARCH_HEIGHT },
    { x, y: (height + visibleHeight - LEGEND_HEIGHT) / 2, width, height: LEGEND_HEIGHT },
  ];
}

function getBoxStyle({ x, y }, width, height = width) {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function PlacePin({ pin, isCheckedIn, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = pin.places.length;
  const [place] = pin.places;
  const color = isCheckedIn ? 'onPrimary' : 'onSecondary';
  return (
    <View style={getBoxStyle(pin, PIN_SIZE)}>
      <PressableScale
        aria-label={
          count > 1 ? t('places.map.cluster', { count }) : t('places.map.pin', { name: place.name })
        }
        onPress={() => onPress(pin)}
        style={[styles.pin, isCheckedIn && styles.checkedInPin]}
      >
        {count > 1 ? (
          <Text variant="mapLabel" color={color} numberOfLines={1}>
            {count}
          </Text>
        ) : (
          <Icon name={ICON_BY_CATEGORY[place.category]} size={19} color={color} />
        )}
      </PressableScale>
    </View>
  );
}

export function MapMarkers({
  viewport,
  visibleHeight,
  pins,
  position,
  checkedInPlaceIds,
  onPinPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cities = useCityDirectory().data?.cities;
  const positionPoint = useMemo(
    () => position && getScreenPoint(viewport, position),
    [viewport, position]
  );
  const labels = useMemo(() => {
    const obstacles = pins.map(({ x, y }) => ({
      x,
      y,
      width: PIN_SIZE,
      height: PIN_SIZE,
    }));
    obstacles.push(...getOverlayBoxes(viewport, visibleHeight));
    if (positionPoint)
      obstacles.push({ ...positionPoint, width: POSITION_DOT_SIZE, height: POSITION_DOT_SIZE });
    return layOutCityLabels(viewport, cities ?? [], obstacles);
  }, [viewport, visibleHeight, cities, pins, positionPoint]);
  const accuracySize = (2 * (position?.accuracyMeters ?? 0)) / getMetersPerPixel(viewport.camera);
  const haloSize = Math.max(MIN_HALO_SIZE, Math.min(MAX_HALO_SIZE, accuracySize));

  return (
    <>
      {positionPoint && <View style={[getBoxStyle(positionPoint, haloSize), styles.halo]} />}
      {labels.map(label => (
        <View
          key={label.city.id}
          aria-hidden
          style={[getBoxStyle(label, LABEL_BOX.width, LABEL_BOX.height), styles.label]}
        >
          <Text variant="mapLabel" color="textSecondary">
            {label.city.name}
          </Text>
        </View>
      ))}
      {positionPoint && (
        <View
          accessible
          role="img"
          aria-label={t('places.map.ownPosition')}
          style={[getBoxStyle(positionPoint, POSITION_DOT_SIZE), styles.positionDot]}
        />
      )}
      {pins.map(pin => (
        <PlacePin
          key={pin.key}
          pin={pin}
          isCheckedIn={pin.places.some(place => checkedInPlaceIds.includes(place.id))}
          onPress={onPinPress}
        />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.secondary,
    boxShadow: shadows.raised,
  },
  checkedInPin: { backgroundColor: colors.primary },
  halo: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.secondaryTint,
    opacity: 0.55,
    pointerEvents: 'none',
  },
  positionDot: {
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.mapPosition,
    pointerEvents: 'none',
  },
  label: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
}));
