// A replacement for expo-camera, for jest.mock.
import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';

/** Each picture taken removes the first of `pictureUris`, after `notReadyCount` failed attempts. */
export const simulatedCamera = { isGranted: true, notReadyCount: 0, pictureUris: [] };

async function getPermission() {
  const granted = simulatedCamera.isGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

async function takePictureAsync() {
  if (simulatedCamera.notReadyCount > 0) {
    simulatedCamera.notReadyCount -= 1;
    throw Object.assign(new Error('The camera has no frame yet'), { code: 'ERR_CAMERA_NOT_READY' });
  }
  return { uri: simulatedCamera.pictureUris.shift(), width: 40, height: 50 };
}

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => {
    onCameraReady?.();
  }, [onCameraReady]);
  return null;
}
