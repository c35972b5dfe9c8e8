import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { uploadImage } from '../../services/media/imageUpload';

/** Returns `uploadImage({ uri, purpose, onProgress })`, which resolves to the upload id. */
export function useImageUpload() {
  const services = useServices();
  return useCallback(request => uploadImage(services, request), [services]);
}
