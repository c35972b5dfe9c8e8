import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../contexts/SessionContext';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  // Firebase signs out only after its check of the saved session, which can be slow.
  const mutation = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow
        title={t('auth.signOut')}
        icon="log-out-outline"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={mutation.mutate}
      />
    </>
  );
}
