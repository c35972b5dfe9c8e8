import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { PhotoViewer } from '../../components/PhotoViewer';
import { PressableScale } from '../../components/PressableScale';
import { createStyles } from '../../styles/createStyles';

/** Shows `photos` in `columnCount` columns, with zoom. `onRemove(photo)` adds a button to each. */
export function PhotoGrid({ photos, name, columnCount = 3, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState(null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PressableScale
            aria-label={t('moderation.photos.zoom', { position: index + 1, name })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo photo={photo} style={styles.photo} />
          </PressableScale>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              variant="surface"
              color="error"
              label={t('moderation.photos.removeAt', { position: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        isOpen={viewerIndex !== null}
        label={t('common.photoOf', { name })}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  photo: { aspectRatio: 4 / 5, borderRadius: radii.input },
  removeButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
