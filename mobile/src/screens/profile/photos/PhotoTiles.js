import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { PressableScale } from '../../../components/PressableScale';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/createStyles';

const TILE_ASPECT_RATIO = 4 / 5;

export const DRAG_DELAY_MS = 300;

function getLabelKey({ isMain, isInReview }) {
  if (isInReview) {
    return 'photos.tileInReview';
  }
  return isMain ? 'photos.tileMain' : 'photos.tile';
}

function TileBadge({ label, color, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="microFixed" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

export function PhotoTile({ photo, position, isMain, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInReview = photo.status === 'pending';

  return (
    <PressableScale
      aria-label={t(getLabelKey({ isMain, isInReview }), { position })}
      onPress={onPress}
      // A long press starts a drag; handling it also keeps the release from counting as a press.
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={isLocked ? undefined : () => Haptics.selectionAsync()}
      style={styles.tile}
    >
      <Photo photo={photo} size="medium" style={styles.image} />
      <View style={styles.cornerIcon}>
        <Icon name={isLocked ? 'lock-closed' : 'ellipsis-horizontal'} size={16} />
      </View>
      {isMain && <TileBadge label={t('photos.main')} color="onPrimary" style={styles.mainBadge} />}
      {isInReview && (
        <TileBadge label={t('photos.inReview')} color="onAccent" style={styles.reviewBadge} />
      )}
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
        accessibilityLabel=""
        cachePolicy="none"
        style={styles.image}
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
      <Text variant="micro" color="white" align="center">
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
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  centered: { justifyContent: 'center', alignItems: 'center', gap: spacing.xs },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badge: { paddingVertical: spacing.xs },
  mainBadge: { backgroundColor: colors.primary },
  reviewBadge: { backgroundColor: colors.accent },
  cornerIcon: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  progress: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
  addTile: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  addIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary },
}));
