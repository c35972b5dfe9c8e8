import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CountBadge } from '../../components/CountBadge';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { useModerationCounts } from '../../hooks/moderation/useModerationCounts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOperationPages } from '../../hooks/useOperationPages';
import { createStyles } from '../../styles/createStyles';
import { PlaceSuggestionsRow } from '../places/PlaceSuggestionsRow';
import { AccountRow } from './AccountRow';
import { CardList } from './CardList';
import { QueueStats } from './QueueStats';

// Colleagues take and decide requests while this list is open.
const POLL_INTERVAL_MS = 60_000;

function getRequestTag(t, { availability, openReportCount, attemptNumber }) {
  if (availability !== 'available')
    return { label: t(`moderation.identity.${availability}`), tone: 'neutral' };
  if (openReportCount > 0)
    return {
      label: t('moderation.identity.reportCount', { count: openReportCount }),
      tone: 'primary',
    };
  return attemptNumber > 1
    ? { label: t('moderation.attempt', { attemptNumber }), tone: 'accent' }
    : null;
}

export function IdentityScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDateFormat();
  const styles = useStyles();
  const queueQuery = useOperationPages(
    'listVerificationQueue',
    {},
    { refetchInterval: POLL_INTERVAL_MS }
  );
  const photoReviewCount = useModerationCounts().data?.photoReviewCount ?? 0;
  const hasRequests = queueQuery.data?.pages[0].items.length > 0;

  const header = (
    <View style={styles.header}>
      <QueueStats queueQuery={queueQuery} />
      <ListGroup>
        <ListRow
          icon="images-outline"
          title={t('moderation.photos.title')}
          right={<CountBadge count={photoReviewCount} />}
          onPress={() => navigation.navigate('PhotoQueue')}
        />
        <PlaceSuggestionsRow />
      </ListGroup>
      {hasRequests && <SectionTitle title={t('moderation.identity.oldestFirst')} />}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<TabHeader title={t('tabs.identity')} />}
      footer={
        hasRequests && (
          <Button
            label={t('moderation.identity.reviewNext')}
            onPress={() => navigation.navigate('Review', {})}
          />
        )
      }
    >
      <CardList
        query={queueQuery}
        header={header}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="secondary"
            title={t('moderation.identity.emptyTitle')}
            message={t('moderation.identity.emptyMessage')}
          />
        }
        renderRow={request => (
          <AccountRow
            account={request.member}
            caption={formatTimeAgo(request.submittedAt)}
            tag={getRequestTag(t, request)}
            onPress={() => navigation.navigate('Review', { requestId: request.id })}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
}));
