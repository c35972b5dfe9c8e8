import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { createStyles } from '../styles/createStyles';
import { IconButton } from './IconButton';
import { getPhotoSource } from './Photo';
import { Screen } from './Screen';
import { Text } from './Text';
import { ZoomableImage } from './ZoomableImage';

function PageControls({ index, photoCount, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={t('common.photoViewer.previous')}
        variant="muted"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <Text variant="label" aria-live="polite">
        {t('common.photoViewer.position', { position: index + 1, photoCount })}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.photoViewer.next')}
        variant="muted"
        disabled={index === photoCount - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

function ViewerContent({ photos, sources, initialIndex = 0, label, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const imageSources = sources ?? photos.map(photo => getPhotoSource(photo, 'large'));
  const photoCount = imageSources.length;
  const toggleZoom = () => setIsZoomed(!isZoomed);

  function moveIndex(step) {
    setIsZoomed(false);
    setIndex(Math.min(Math.max(index + step, 0), photoCount - 1));
  }

  const header = (
    <View style={[styles.controls, styles.header]}>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="muted"
        onPress={() => onClose()}
      />
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={isZoomed ? t('common.photoViewer.zoomOut') : t('common.photoViewer.zoomIn')}
        variant="muted"
        onPress={toggleZoom}
      />
    </View>
  );
  const footer = photoCount > 1 && (
    <PageControls index={index} photoCount={photoCount} onMove={moveIndex} />
  );

  return (
    <Screen background="dark" isScrollable={false} isPadded={false} header={header} footer={footer}>
      <ZoomableImage
        key={index}
        source={imageSources[index]}
        cachePolicy={sources ? 'none' : 'memory-disk'}
        accessible
        accessibilityLabel={label}
        isZoomed={isZoomed}
        onToggleZoom={toggleZoom}
        onSwipe={moveIndex}
      />
    </Screen>
  );
}

/** Shows profile `photos` full screen, or image `sources`, which are never cached. */
export function PhotoViewer({ isOpen, ...contentProps }) {
  // A modal would also cover the screen that a notification or a new match opens.
  const isScreenFocused = useIsScreenFocused();
  if (!isOpen || !isScreenFocused) {
    return null;
  }
  // A modal is a separate native window, with its own insets and gesture root.
  return (
    <Modal
      animationType="fade"
      aria-label={contentProps.label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => contentProps.onClose()}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <ViewerContent {...contentProps} />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
}));
