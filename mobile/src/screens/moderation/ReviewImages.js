import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Photo } from '../../components/Photo';
import { PhotoViewer } from '../../components/PhotoViewer';
import { PressableScale } from '../../components/PressableScale';
import { PrivateImage } from '../../components/PrivateImage';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { ID_ASPECT_RATIO } from '../verification/CaptureFrame';

const TILE_ASPECT_RATIO = 1.12;

function ImageTile({
  caption,
  aspectRatio = TILE_ASPECT_RATIO,
  disabled,
  onPress,
  style,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <PressableScale
        aria-label={t('moderation.review.zoom', { caption })}
        disabled={disabled}
        onPress={onPress}
        style={[styles.frame, { aspectRatio }]}
      >
        {children}
      </PressableScale>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

/** Shows the ID, the selfie and every profile photo. A tap opens them all in the zoom viewer. */
export function ReviewImages({ review: { documentType, photos }, imagesQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState(null);
  const { data: images, error, isFetching, refetch } = imagesQuery;
  const [primaryPhoto, ...otherPhotos] = photos;
  const placeholder = isFetching && <Spinner />;

  return (
    <View style={styles.images}>
      {!isFetching && <ErrorNotice error={error} onRetry={refetch} />}
      <ImageTile
        caption={t(`verification.documentType.${documentType}`)}
        aspectRatio={ID_ASPECT_RATIO}
        disabled={!images}
        onPress={() => setViewerIndex(0)}
      >
        {images ? (
          <PrivateImage uri={images.idImage} contentFit="cover" style={StyleSheet.absoluteFill} />
        ) : (
          placeholder
        )}
      </ImageTile>
      <View style={styles.pair}>
        <ImageTile
          caption={t('verification.selfie.label')}
          disabled={!images}
          onPress={() => setViewerIndex(1)}
          style={styles.half}
        >
          {images ? (
            <PrivateImage uri={images.selfie} contentFit="cover" style={StyleSheet.absoluteFill} />
          ) : (
            placeholder
          )}
        </ImageTile>
        <ImageTile
          caption={t('moderation.review.photoCount', { count: photos.length })}
          disabled={!images || !primaryPhoto}
          onPress={() => setViewerIndex(2)}
          style={styles.half}
        >
          <Photo photo={primaryPhoto} style={StyleSheet.absoluteFill} />
          <View style={styles.thumbnails}>
            {otherPhotos.map(photo => (
              <Photo key={photo.id} photo={photo} size="small" style={styles.thumbnail} />
            ))}
          </View>
        </ImageTile>
      </View>
      {images && (
        <PhotoViewer
          isOpen={viewerIndex !== null}
          initialIndex={viewerIndex}
          sources={[images.idImage, images.selfie, ...photos.map(photo => photo.largeUrl)].map(
            uri => ({ uri })
          )}
          label={t('moderation.review.images')}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  images: { gap: spacing.sm },
  pair: { flexDirection: 'row', gap: 10 },
  half: { flex: 1 },
  tile: { gap: 2 },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  thumbnails: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 2,
  },
  thumbnail: {
    flex: 1,
    maxWidth: 40,
    aspectRatio: 1,
    borderWidth: 1.5,
    borderColor: colors.white,
    borderRadius: radii.sm,
  },
}));
