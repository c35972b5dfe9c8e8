import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import {
  capturePhoto,
  isLibraryAccessDenied,
  pickLibraryPhotos,
  recoverPickedPhotos,
} from '../../services/media/photoPicker';

/** Opens the camera or the photo library and passes the chosen URIs to `onPick`. */
export function usePhotoPicker({ onPick }) {
  // Always stale, so it is read again when the user returns from the system settings.
  const deniedQuery = useQuery({
    queryKey: ['photoLibraryDenied'],
    queryFn: isLibraryAccessDenied,
    staleTime: 0,
    networkMode: 'always',
  });
  const pickMutation = useMutation({
    mutationFn: ({ source, maxCount }) =>
      source === 'camera' ? capturePhoto() : pickLibraryPhotos(maxCount),
    onSuccess: uris => onPick(uris),
    onError: () => deniedQuery.refetch(),
  });

  const handleRecoveredUris = useEffectEvent(onPick);
  useEffect(() => {
    recoverPickedPhotos().then(uris => handleRecoveredUris(uris));
  }, []);

  return {
    isLibraryDenied: deniedQuery.data ?? false,
    error: pickMutation.error,
    openCamera: () => pickMutation.mutate({ source: 'camera' }),
    openLibrary: maxCount => pickMutation.mutate({ source: 'library', maxCount }),
  };
}
