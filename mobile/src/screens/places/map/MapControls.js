import { MIN_ZOOM } from '@toran/domain/mapViewport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStyles } from '../../../styles/createStyles';

/**
 * A column over the map at `top`, or a row for the list's handle if `isDocked`. The zoom buttons
 * are the accessible alternative to the pinch gesture.
 */
export function MapControls({
  camera,
  maxZoom,
  isLocating,
  onCameraChange,
  onLocate,
  top,
  isDocked,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const groupStyle = isDocked ? styles.dockedGroup : styles.group;

  function changeZoom(zoomDelta) {
    const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.round(camera.zoom + zoomDelta)));
    onCameraChange({ ...camera, zoom });
  }

  return (
    <View style={isDocked ? styles.row : [styles.column, { top }]}>
      <View style={groupStyle}>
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
        <View style={groupStyle}>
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
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  dockedGroup: { flexDirection: 'row' },
  column: { position: 'absolute', right: spacing.screen, gap: spacing.sm },
  group: { borderRadius: radii.full, backgroundColor: colors.surface, boxShadow: shadows.raised },
}));
