import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmOperationSheet } from './ConfirmOperationSheet';

export function WithdrawButton({ proposalId }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('family.proposal.withdraw');

  return (
    <>
      <Button label={label} variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmOperationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        operation="withdrawProposal"
        input={{ proposalId }}
        title={t('family.proposal.withdrawTitle')}
        message={t('family.proposal.withdrawMessage')}
        confirmLabel={label}
      />
    </>
  );
}
