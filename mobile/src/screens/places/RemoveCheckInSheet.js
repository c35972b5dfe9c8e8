import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/ToastProvider';
import { useCheckInMutation } from '../../hooks/places/useCheckIns';

/** Open while `placeId` is set. */
export function RemoveCheckInSheet({ placeId, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useCheckInMutation('removeCheckIn', {
    onSuccess() {
      onClose();
      showToast(t('places.remove.done'));
    },
  });

  function cancelRemoval() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={Boolean(placeId)}
      onClose={cancelRemoval}
      title={t('places.remove.title')}
      message={t('places.remove.message')}
      confirmLabel={t('common.remove')}
      isDestructive
      onConfirm={() => mutation.mutate({ placeId })}
      isLoading={mutation.isPending}
      error={mutation.error}
    />
  );
}
