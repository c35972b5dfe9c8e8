import { useNavigation } from '@react-navigation/native';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import { isRetryableError } from '../../services/errors';
import { invalidateOperations } from '../../services/queryCache';
import { useImageUpload } from '../media/useImageUpload';
import { OWN_PHOTOS_KEY, PHOTO_MUTATION_SCOPE } from './useOwnPhotos';

const UPLOADS_KEY = ['photoUploads'];

/**
 * Adds picked images to the user's photos. An upload is `{ id, uri, progress, error, uploadId }`.
 * Uploads are kept in the query cache, because they continue after the user leaves the screen.
 */
export function usePhotoUploads() {
  const { api, fileService } = useServices();
  const queryClient = useQueryClient();
  const uploadImage = useImageUpload();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const { data: uploads } = useQuery({
    queryKey: UPLOADS_KEY,
    queryFn: skipToken,
    initialData: [],
    gcTime: Infinity,
  });
  const setUploads = updater => queryClient.setQueryData(UPLOADS_KEY, updater);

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
    onError(error, { id }) {
      // After a lost response the retry reuses uploadId, so the server does not add the photo twice.
      updateUpload(id, isRetryableError(error) ? { error } : { error, uploadId: null });
      if (!navigation.isFocused()) showErrorToast(error);
    },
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
