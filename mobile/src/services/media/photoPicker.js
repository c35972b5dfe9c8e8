import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../errors';

function getPickedUris(result) {
  return result?.assets?.map(asset => asset.uri) ?? [];
}

export async function isLibraryAccessDenied() {
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status === 'denied';
}

/** Returns the URIs of at most `maxCount` library photos; none if the user cancels. */
export async function pickLibraryPhotos(maxCount) {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    throw new AppError('PHOTO_LIBRARY_DENIED');
  }
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Android's fallback document picker ignores selectionLimit.
  return getPickedUris(result).slice(0, maxCount);
}

/** Returns the URI of a new photo in an array, which is empty if the user cancels. */
export async function capturePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new AppError('PHOTO_CAMERA_DENIED');
  }
  return getPickedUris(
    await ImagePicker.launchCameraAsync({
      mediaTypes: 'images',
      cameraType: ImagePicker.CameraType.front,
    }).catch(error => {
      // Below Android 10 the picker also asks for the storage permission.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS'
        ? new AppError('PHOTO_STORAGE_DENIED')
        : error;
    })
  );
}

/** Returns the URIs that a picker delivered after Android had destroyed the app's activity. */
export async function recoverPickedPhotos() {
  return getPickedUris(await ImagePicker.getPendingResultAsync());
}
