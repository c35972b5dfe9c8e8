import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { useCameraPermission } from '../../hooks/verification/useCameraPermission';
import { createStyles } from '../../styles/createStyles';
import { CameraLayout } from './CameraLayout';
import { CaptureFrame } from './CaptureFrame';
import { Instruction } from './Instruction';

const MAX_CAPTURE_RETRY_COUNT = 10;
const CAPTURE_RETRY_DELAY_MS = 300;

// `onCameraReady` can fire before the first frame arrives.
function shouldRetryCapture(failureCount, error) {
  return error.code === 'ERR_CAMERA_NOT_READY' && failureCount < MAX_CAPTURE_RETRY_COUNT;
}

function ShutterButton({ disabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={t('verification.camera.takePhoto')}
      disabled={disabled}
      onPress={onPress}
      style={styles.shutterRing}
    >
      <View style={[styles.shutter, disabled && styles.disabled]} />
    </PressableScale>
  );
}

/** Takes one picture and passes `{ uri, width, height }` to `onCapture`. */
export function Viewfinder({ layout, facing, aspectRatio, instruction, onCapture }) {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const shot = useMutation({
    mutationFn: () => cameraRef.current.takePictureAsync({ quality: 0.9 }),
    onSuccess: ({ uri, width, height }) => onCapture({ uri, width, height }),
    retry: shouldRetryCapture,
    retryDelay: CAPTURE_RETRY_DELAY_MS,
    gcTime: 0,
  });

  if (permission === 'denied' || cameraState === 'failed') {
    const isDenied = permission === 'denied';
    const keyPrefix = `verification.camera.${isDenied ? 'denied' : 'failed'}`;
    return (
      <CameraLayout {...layout}>
        <EmptyState
          icon="camera-outline"
          hasGarland={false}
          title={t(`${keyPrefix}.title`)}
          message={t(`${keyPrefix}.message`)}
          actionLabel={isDenied ? t('common.openSettings') : t('common.retry')}
          onAction={() => (isDenied ? Linking.openSettings() : setCameraState('starting'))}
        />
      </CameraLayout>
    );
  }

  const shutter = (
    <ShutterButton
      disabled={cameraState !== 'ready' || shot.isPending}
      onPress={() => shot.mutate()}
    />
  );
  return (
    <CameraLayout {...layout} controls={shutter}>
      <CaptureFrame aspectRatio={aspectRatio}>
        {permission === 'granted' && (
          <CameraView
            ref={cameraRef}
            facing={facing}
            onCameraReady={() => setCameraState(state => (state === 'failed' ? state : 'ready'))}
            onMountError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </CaptureFrame>
      <Instruction {...instruction} />
      <Notice tone="error" message={shot.isError && t('verification.camera.shotFailed')} />
    </CameraLayout>
  );
}

const useStyles = createStyles(({ colors, opacities, radii }) => ({
  shutterRing: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radii.full,
  },
  shutter: { width: 72, height: 72, borderRadius: radii.full, backgroundColor: colors.white },
  disabled: { opacity: opacities.disabled },
}));
