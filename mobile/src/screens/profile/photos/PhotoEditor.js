import { MAX_PHOTO_COUNT } from '@toran/domain/imageLimits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { PhotoViewer } from '../../../components/PhotoViewer';
import { usePhotoPicker } from '../../../hooks/media/usePhotoPicker';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { PhotoGrid } from './PhotoGrid';

const PERMISSION_ERROR_CODES = [
  'PHOTO_LIBRARY_DENIED',
  'PHOTO_CAMERA_DENIED',
  'PHOTO_STORAGE_DENIED',
];

function PickerError({ error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!PERMISSION_ERROR_CODES.includes(error?.code)) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice
      tone="accent"
      message={getErrorMessage(error)}
      actionLabel={t('common.openSettings')}
      onAction={() => Linking.openSettings()}
    />
  );
}

/** The photo grid with its menus. `ownPhotos` and `uploader` come from useOwnPhotos and usePhotoUploads. */
export function PhotoEditor({ ownPhotos, uploader, isLocked = false }) {
  const { t } = useTranslation();
  const { photos, deleteMutation, reorderMutation } = ownPhotos;
  const { uploads } = uploader;
  const picker = usePhotoPicker({ onPick: uploader.startUploads });
  const [openOverlay, setOpenOverlay] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const selectedUpload = uploads.find(upload => upload.id === selectedId);
  const reorderPhotos = photoIds => reorderMutation.mutate({ photoIds });

  function selectItem({ id }, overlayName) {
    setSelectedId(id);
    setOpenOverlay(overlayName);
  }

  function getOverlayProps(overlayName) {
    return {
      isOpen: openOverlay === overlayName,
      onClose: () => setOpenOverlay(current => (current === overlayName ? null : current)),
    };
  }

  function confirmDeletion() {
    deleteMutation.reset();
    setOpenOverlay('delete');
  }

  return (
    <>
      <PhotoGrid
        photos={photos}
        uploads={uploads}
        isLocked={isLocked}
        onAdd={() => setOpenOverlay('add')}
        onPressPhoto={photo => selectItem(photo, isLocked ? 'viewer' : 'photoActions')}
        onPressUpload={upload => selectItem(upload, 'uploadActions')}
        onReorder={reorderPhotos}
      />
      <PickerError error={picker.error} />
      <ErrorNotice error={uploads.find(upload => upload.error)?.error ?? reorderMutation.error} />
      {!isLocked && photos.length > 1 && (
        <Footnote icon="move-outline" text={t('photos.reorderHint')} />
      )}

      <AddPhotoSheet
        {...getOverlayProps('add')}
        picker={picker}
        maxCount={MAX_PHOTO_COUNT - photos.length - uploads.length}
      />
      <PhotoActionsSheet
        {...getOverlayProps('photoActions')}
        photos={photos}
        photoId={selectedId}
        onView={() => setOpenOverlay('viewer')}
        onReorder={reorderPhotos}
        onDelete={confirmDeletion}
      />
      <ActionSheet
        {...getOverlayProps('uploadActions')}
        title={t('photos.notAdded')}
        actions={[
          {
            icon: 'refresh',
            label: t('common.retry'),
            onPress: () => uploader.retryUpload(selectedUpload),
          },
          {
            icon: 'close',
            label: t('common.remove'),
            onPress: () => uploader.discardUpload(selectedUpload),
          },
        ]}
      />
      <ConfirmSheet
        {...getOverlayProps('delete')}
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={() =>
          deleteMutation.mutate({ photoId: selectedId }, { onSuccess: () => setOpenOverlay(null) })
        }
      />
      <PhotoViewer
        {...getOverlayProps('viewer')}
        photos={photos}
        initialIndex={Math.max(
          0,
          photos.findIndex(photo => photo.id === selectedId)
        )}
        label={t('photos.title')}
      />
    </>
  );
}
