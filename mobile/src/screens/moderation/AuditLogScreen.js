import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabHeader } from '../../components/TabHeader';
import { useOperationPages } from '../../hooks/useOperationPages';
import { AuditRow } from './AuditRow';
import { CardList } from './CardList';

/** The whole log as a tab, or with `route.params.userId` the entries about one account. */
export function AuditLogScreen({ route }) {
  const { t } = useTranslation();
  const targetUserId = route.params?.userId;
  // Merely viewing a request or a report appends an entry, so a cached page is never current.
  const entriesQuery = useOperationPages('listAuditEntries', { targetUserId }, { staleTime: 0 });
  const header = targetUserId ? (
    <ScreenHeader title={t('moderation.account.auditLog')} />
  ) : (
    <TabHeader title={t('tabs.auditLog')} />
  );

  return (
    <Screen isScrollable={false} isPadded={false} header={header}>
      <CardList
        query={entriesQuery}
        renderRow={entry => <AuditRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="list"
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
