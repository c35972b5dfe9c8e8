import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';

export function RefusedAddressNotice({ address }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useModerationAction('allowAddress', {
    onSuccess() {
      setIsConfirming(false);
      showToast(t('moderation.refusal.done'));
    },
  });

  return (
    <>
      <Notice
        tone="accent"
        icon="ban"
        title={t('moderation.refusal.title')}
        message={t('moderation.refusal.message')}
        actionLabel={t('moderation.refusal.action')}
        onAction={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('moderation.refusal.confirmTitle')}
        message={t('moderation.refusal.confirmMessage', { address })}
        confirmLabel={t('moderation.refusal.confirm')}
        isLoading={action.isPending}
        error={action.error}
        onConfirm={() => action.mutate({ text: address })}
      />
    </>
  );
}
