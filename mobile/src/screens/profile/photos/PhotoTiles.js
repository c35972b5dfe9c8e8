import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { PressableScale } from '../../../components/PressableScale';
import { ProgressBar } from '../../../components/ProgressBar';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/createStyles';

const TILE_ASPECT_RATIO = 4 / 5;

function getLabelKey({ isMain, isInReview }) {
  if (isInReview) {
    return 'photos.tileInReview';
  }
  return isMain ? 'photos.tileMain' : 'photos.tile';
}

export function PhotoTile({ photo, position, isMain, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInReview = photo.status === 'pending';

  return (
    <PressableScale
      aria-label={t(getLabelKey({ isMain, isInReview }), { position })}
      onPress={onPress}
      style={styles.tile}
    >
      <Photo photo={photo} size="medium" style={StyleSheet.absoluteFill} />
      <View style={styles.cornerIcon}>
        <Icon name={isLocked ? 'lock-closed' : 'ellipsis-horizontal'} size={16} />
      </View>
      {isMain && <Tag tone="primary" label={t('photos.main')} />}
      {isInReview && <Tag tone="accent" label={t('photos.inReview')} />}
    </PressableScale>
  );
}

export function UploadTile({ upload, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = (
    <>
      <Image
        source={{ uri: upload.uri }}
        alt=""
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.scrim} />
    </>
  );

  if (!upload.error) {
    return (
      <View style={[styles.tile, styles.centered]}>
        {preview}
        <ProgressBar
          progress={upload.progress}
          label={t('photos.uploading')}
          style={styles.progress}
        />
      </View>
    );
  }
  return (
    <PressableScale onPress={onPress} style={[styles.tile, styles.centered]}>
      {preview}
      <Icon name="alert-circle" color="white" size={28} />
      <Text variant="captionStrong" color="white" align="center">
        {t('photos.notAdded')}
      </Text>
    </PressableScale>
  );
}

/** Only the first empty slot is a button; the others show how many photos still fit. */
export function EmptyTile({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!onPress) {
    return (
      <View style={[styles.tile, styles.centered]}>
        <Icon name="image-outline" color="outline" size={24} />
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={t('photos.add')}
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.addTile]}
    >
      <View style={styles.addIcon}>
        <Icon name="add" color="onPrimary" size={24} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  centered: { justifyContent: 'center', alignItems: 'center' },
  cornerIcon: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  progress: { alignSelf: 'stretch' },
  addTile: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  addIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary },
}));
