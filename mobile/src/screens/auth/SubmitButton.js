import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useIsOverdue } from '../../hooks/auth/useIsOverdue';

/** Shows the progress of `mutation`, the reason for a refusal, and a retry after 15 seconds. */
export function SubmitButton({ mutation, label, onPress }) {
  const { t } = useTranslation();
  const isOverdue = useIsOverdue(mutation.isPending ? mutation.submittedAt : null);

  return (
    <>
      <ErrorNotice error={mutation.error} />
      {isOverdue && <Notice icon="time-outline" message={t('auth.slow')} />}
      <Button
        label={isOverdue ? t('common.retry') : label}
        isLoading={mutation.isPending && !isOverdue}
        onPress={onPress}
      />
    </>
  );
}
