import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useOpenReportCount } from '../../hooks/moderation/useModerationCounts';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOperationPages } from '../../hooks/useOperationPages';
import { createStyles } from '../../styles/createStyles';
import { AccountRow } from './AccountRow';
import { CardList } from './CardList';
import { getStatusTag } from './statusTags';

function getReportTag(t, { status, reason }) {
  if (status !== 'open') return getStatusTag(t, status);
  return reason === 'under_18' ? { label: t('moderation.reports.urgent'), tone: 'error' } : null;
}

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDateFormat();
  const getReasonLabel = useReasonLabel();
  const styles = useStyles();
  const [listName, setListName] = useState('open');
  const reportsQuery = useOperationPages('listReports', { isResolved: listName === 'resolved' });
  const options = [
    { value: 'open', label: t('moderation.reports.open.label'), badgeCount: useOpenReportCount() },
    { value: 'resolved', label: t('moderation.reports.resolved.label') },
  ];

  return (
    <Screen isScrollable={false} isPadded={false} header={<TabHeader title={t('tabs.reports')} />}>
      <SegmentedControl
        options={options}
        value={listName}
        onChange={setListName}
        style={styles.segments}
      />
      <CardList
        key={listName}
        query={reportsQuery}
        emptyState={
          <EmptyState
            icon="flag-outline"
            tone="secondary"
            title={t(`moderation.reports.${listName}.emptyTitle`)}
            message={t(`moderation.reports.${listName}.emptyMessage`)}
          />
        }
        renderRow={report => (
          <AccountRow
            account={report.target}
            caption={`${getReasonLabel(report.reason)}\n${formatTimeAgo(report.createdAt)}`}
            tag={getReportTag(t, report)}
            onPress={() => navigation.navigate('ReportReview', { reportId: report.id })}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.screen, marginBottom: spacing.lg },
}));
