import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { AppError } from '../errors';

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

  async readAssetText(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri).text();
  },
};
