import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getErrorCode } from '../../services/errors';
import { useImageUpload } from '../media/useImageUpload';

/**
 * Returns a mutation of `{ documentType, idImage, selfie }` with its upload `progress` (0 to 1).
 * A retry skips an image that is already uploaded. Unmounting during the upload cancels the
 * submission, so that it uses no attempt.
 */
export function useSubmitVerification({ onSuccess }) {
  const { api } = useServices();
  const uploadImage = useImageUpload();
  const uploadIdByUriRef = useRef(new Map());
  const [progress, setProgress] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function uploadOnce({ uri }, imageIndex) {
    const uploadIdByUri = uploadIdByUriRef.current;
    const onProgress = fraction => setProgress((imageIndex + fraction) / 2);
    if (!uploadIdByUri.has(uri)) {
      onProgress(0);
      uploadIdByUri.set(uri, await uploadImage({ uri, purpose: 'verification', onProgress }));
    }
    onProgress(1);
    return uploadIdByUri.get(uri);
  }

  const mutation = useMutation({
    async mutationFn({ documentType, idImage, selfie }) {
      const idUploadId = await uploadOnce(idImage, 0);
      const selfieUploadId = await uploadOnce(selfie, 1);
      if (!isMountedRef.current) return;
      await api.callOperation('submitVerification', {
        requestId: selfie.pose.requestId,
        documentType,
        idUploadId,
        selfieUploadId,
      });
    },
    onError(error) {
      if (getErrorCode(error) === 'UPLOAD_NOT_FOUND') uploadIdByUriRef.current.clear();
    },
    onSuccess,
  });
  return { ...mutation, progress };
}
