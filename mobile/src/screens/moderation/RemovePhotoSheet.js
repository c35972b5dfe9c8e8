import { PHOTO_REMOVAL_REASONS } from '@toran/domain/moderation';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { ReasonSheet } from './ReasonSheet';

/** Open while `target`, `{ userId, photoId }`, is not null. */
export function RemovePhotoSheet({ target, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (
    <ReasonSheet
      isOpen={target !== null}
      onClose={onClose}
      onSuccess={() => showToast(t('moderation.removePhoto.done'))}
      operation="removeMemberPhoto"
      input={target}
      reasons={PHOTO_REMOVAL_REASONS}
      keyPrefix="moderation.removePhoto"
    />
  );
}
