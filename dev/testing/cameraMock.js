// A replacement for expo-camera, for jest.mock.
import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';

/** Each picture taken removes the first of `pictureUris`. */
export const simulatedCamera = { isGranted: true, pictureUris: [] };

async function getPermission() {
  const granted = simulatedCamera.isGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({
      uri: simulatedCamera.pictureUris.shift(),
      width: 40,
      height: 50,
    }),
  }));
  useEffect(() => {
    onCameraReady?.();
  }, [onCameraReady]);
  return null;
}
