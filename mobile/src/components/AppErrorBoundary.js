import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.retry')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}

export function AppErrorBoundary({ onError, children }) {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={onError}>
      {children}
    </ErrorBoundary>
  );
}
