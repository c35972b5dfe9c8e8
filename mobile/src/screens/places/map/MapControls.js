import { MIN_ZOOM } from '@toran/domain/mapViewport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStyles } from '../../../styles/createStyles';

// Three buttons, their gap and the legend below them.
const COLUMN_HEIGHT = 170;

/** The zoom buttons are the accessible alternative to the pinch gesture. */
export function MapControls({
  camera,
  maxZoom,
  isLocating,
  onCameraChange,
  onLocate,
  top,
  availableHeight,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = { flexDirection: availableHeight < COLUMN_HEIGHT ? 'row' : 'column' };

  function changeZoom(zoomDelta) {
    const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.round(camera.zoom + zoomDelta)));
    onCameraChange({ ...camera, zoom });
  }

  return (
    <View style={[styles.controls, direction, { top }]}>
      <View style={[styles.group, direction]}>
        <IconButton
          icon="add"
          label={t('places.map.zoomIn')}
          disabled={camera.zoom >= maxZoom}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon="remove"
          label={t('places.map.zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
      </View>
      {onLocate && (
        <View style={styles.group}>
          <IconButton
            icon="locate"
            label={t('places.map.locate')}
            isLoading={isLocating}
            onPress={onLocate}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  controls: { position: 'absolute', right: spacing.screen, gap: spacing.sm },
  group: { borderRadius: radii.full, backgroundColor: colors.surface, boxShadow: shadows.raised },
}));
