import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';

export function AddPhotoSheet({ isOpen, onClose, picker, maxCount }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('photos.add')}
      actions={[
        !picker.isLibraryDenied && {
          icon: 'images-outline',
          label: t('photos.chooseFromLibrary'),
          onPress: () => picker.openLibrary(maxCount),
        },
        {
          icon: 'camera-outline',
          label: t('photos.takePhoto'),
          caption: picker.isLibraryDenied ? t('photos.libraryDeniedCaption') : undefined,
          onPress: picker.openCamera,
        },
      ]}
    />
  );
}
