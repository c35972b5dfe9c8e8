import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Shows the translated message of `error`. Renders nothing without `error`. */
export function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry && (() => onRetry())}
      style={style}
    />
  );
}
