import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../errors';

export const SHARED_DIRECTORY_NAME = 'Shared';
// The other three are where expo-camera, expo-image-manipulator and expo-image-picker write.
const TEMPORARY_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'Camera',
  'ImageManipulator',
  'ImagePicker',
];

export const fileService = {
  /** Streams the file from disk, since React Native cannot build a Blob from an ArrayBuffer. */
  async uploadFile({ uri, url, headers, onProgress }) {
    const response = await new File(uri)
      .upload(url, {
        httpMethod: 'PUT',
        headers,
        // An iOS background session would wait for the network instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      })
      .catch(() => null);
    if (response?.status !== 200) throw new AppError('UPLOAD_FAILED');
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  /** Deletes the data exports and the copies of photos that are in the cache directory. */
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  async readAssetText(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri).text();
  },
};
