import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';

/** The menu of one photo. Its move actions are the accessible alternative to dragging. */
export function PhotoActionsSheet({
  isOpen,
  onClose,
  photos,
  photoId,
  onView,
  onReorder,
  onDelete,
}) {
  const { t } = useTranslation();
  const photoIds = photos.map(photo => photo.id);
  const index = photoIds.indexOf(photoId);

  function movePhoto(targetIndex) {
    const otherIds = photoIds.filter(id => id !== photoId);
    onReorder([...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)]);
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('photos.tile', { position: index + 1 })}
      actions={[
        { icon: 'expand-outline', label: t('photos.view'), onPress: onView },
        index > 0 && {
          icon: 'star-outline',
          label: t('photos.makeMain'),
          onPress: () => movePhoto(0),
        },
        index > 1 && {
          icon: 'arrow-back',
          label: t('photos.moveEarlier'),
          onPress: () => movePhoto(index - 1),
        },
        index < photos.length - 1 && {
          icon: 'arrow-forward',
          label: t('photos.moveLater'),
          onPress: () => movePhoto(index + 1),
        },
        {
          icon: 'trash-outline',
          label: t('photos.delete'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
