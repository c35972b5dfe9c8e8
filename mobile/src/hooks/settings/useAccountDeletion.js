import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useOperationMutation } from '../useOperationMutation';

/**
 * `step` is 'overview', 'confirmation' or, when the server requires a recent sign-in,
 * 'reauthentication', which returns to 'confirmation'.
 */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { showToast } = useToast();
  const [step, setStep] = useState('overview');
  const mutation = useOperationMutation('deleteAccount', {
    onSuccess() {
      showToast(t('settings.deletion.done'));
      return signOut();
    },
    onError(error) {
      if (error.code === 'RECENT_SIGN_IN_REQUIRED') setStep('reauthentication');
    },
  });

  function changeStep(nextStep) {
    mutation.reset();
    setStep(nextStep);
  }

  return {
    step,
    changeStep,
    deleteAccount: () => mutation.mutate({}),
    isDeleting: mutation.isPending,
    error: mutation.error,
  };
}
