import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/ToastProvider';
import { useInterestMutation } from '../../hooks/interests/useInterestMutation';

const OPERATION_BY_ACTION_NAME = { decline: 'declineInterest', withdraw: 'withdrawInterest' };

/** Confirms and runs an action that cannot be undone. `actionName` is 'decline' or 'withdraw'. */
export function InterestConfirmSheet({ actionName, member, isOpen, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const translate = key => t(`interests.${actionName}.${key}`, { name: member.firstName });
  const mutation = useInterestMutation(OPERATION_BY_ACTION_NAME[actionName], {
    onSuccess() {
      onClose();
      showToast(translate('toast'));
    },
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={translate('title')}
      message={translate('message')}
      confirmLabel={translate('confirm')}
      onConfirm={() => mutation.mutate({ userId: member.userId })}
      isLoading={mutation.isPending}
      error={mutation.error}
    />
  );
}
