import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../errors';
import { assertOnline } from '../network';

// Above the largest stored variant, and enough for the small print of an ID.
const MAX_SIDE_PX = 2000;
const JPEG_QUALITY = 0.85;

/** Writes a reduced JPEG copy of `uri` and returns its URI. The server cannot decode HEIC. */
async function createJpegCopy(uri) {
  const manipulator = ImageManipulator.manipulate(uri);
  try {
    let image = await manipulator.renderAsync();
    if (Math.max(image.width, image.height) > MAX_SIDE_PX) {
      const size = image.width > image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
      image.release();
      image = await manipulator.resize(size).renderAsync();
    }
    const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Native bitmaps are otherwise freed only by garbage collection, at about 50 MB a photo.
    image.release();
    return copy.uri;
  } catch {
    throw new AppError('IMAGE_INVALID');
  } finally {
    manipulator.release();
  }
}

/** Uploads a reduced copy of the image at `uri` and returns the upload id. `uri` is left in place. */
export async function uploadImage({ api, fileService }, { uri, purpose, onProgress }) {
  assertOnline();
  const copyUri = await createJpegCopy(uri);
  try {
    const { uploadId, url, headers } = await api.callOperation('createUpload', { purpose });
    await fileService.uploadFile({ uri: copyUri, url, headers, onProgress });
    return uploadId;
  } finally {
    await fileService.deleteFile(copyUri);
  }
}
