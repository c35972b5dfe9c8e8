import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

/** Takes the place of content that failed to load, or that cannot load while offline. */
export function ErrorState({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const message = isOnline ? getErrorMessage(error) : t('common.offlineWithoutData');
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="accent"
      hasGarland={false}
      title={isOnline ? t('common.loadFailed') : t('common.offline')}
      message={message}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={style}
    />
  );
}
