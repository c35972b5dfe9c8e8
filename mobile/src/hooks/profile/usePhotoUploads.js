import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { isRetryableError } from '../../services/errors';
import { invalidateOperations } from '../../services/queryCache';
import { useImageUpload } from '../media/useImageUpload';
import { OWN_PHOTOS_KEY, PHOTO_MUTATION_SCOPE } from './useOwnPhotos';

/** Adds picked images to the user's photos. An upload is `{ id, uri, progress, error, uploadId }`. */
export function usePhotoUploads() {
  const { api, fileService } = useServices();
  const queryClient = useQueryClient();
  const uploadImage = useImageUpload();
  const [uploads, setUploads] = useState([]);

  function updateUpload(id, changes) {
    setUploads(current =>
      current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload))
    );
  }

  function discardUpload({ id, uri }) {
    setUploads(current => current.filter(upload => upload.id !== id));
    fileService.deleteFile(uri);
  }

  const { mutate } = useMutation({
    scope: PHOTO_MUTATION_SCOPE,
    async mutationFn({ id, uri, uploadId: previousUploadId }) {
      const onProgress = progress => updateUpload(id, { progress });
      const uploadId =
        previousUploadId ?? (await uploadImage({ uri, purpose: 'photo', onProgress }));
      updateUpload(id, { uploadId, progress: 1 });
      return api.callOperation('addProfilePhoto', { uploadId });
    },
    async onSuccess(result, upload) {
      await queryClient.cancelQueries({ queryKey: OWN_PHOTOS_KEY });
      queryClient.setQueryData(OWN_PHOTOS_KEY, result);
      invalidateOperations(queryClient, ['getProfile']);
      discardUpload(upload);
    },
    // After a lost response the retry reuses uploadId, so the server does not add the photo twice.
    onError: (error, { id }) =>
      updateUpload(id, isRetryableError(error) ? { error } : { error, uploadId: null }),
  });

  return {
    uploads,
    discardUpload,

    startUploads(uris) {
      const newUploads = uris.map(uri => ({ id: randomUUID(), uri, progress: 0, error: null }));
      setUploads(current => [...current, ...newUploads]);
      newUploads.forEach(upload => mutate(upload));
    },

    retryUpload(upload) {
      updateUpload(upload.id, { error: null, progress: 0 });
      mutate(upload);
    },
  };
}
