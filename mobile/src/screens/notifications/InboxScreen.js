import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { usePendingRoute } from '../../contexts/PendingRouteContext';
import { useInbox, useMarkItemsRead, useUnreadItemIds } from '../../hooks/notifications/useInbox';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import {
  getNotificationRoute,
  isKnownNotification,
  NOTIFICATION_TARGETS,
} from './notificationTargets';

function UnreadDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View role="img" aria-label={t('notifications.new')} style={styles.unreadDot} />;
}

function InboxRow({ item }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDateFormat();
  const { openRoute } = usePendingRoute();
  const markItemsRead = useMarkItemsRead();
  const { icon, tone } = NOTIFICATION_TARGETS[item.type];

  function openItem() {
    if (!item.isRead) markItemsRead.mutate([item.id]);
    openRoute(getNotificationRoute(item));
  }

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={t(`notifications.type.${item.type}`, item.params)}
      caption={formatTimeAgo(item.createdAt)}
      isStrong={!item.isRead}
      right={!item.isRead && <UnreadDot />}
      hasChevron={item.isRead}
      onPress={openItem}
    />
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { query, loadMore } = useInbox();
  const unreadItemIds = useUnreadItemIds();
  const markItemsRead = useMarkItemsRead({ onError: error => showErrorToast(error) });

  const markAllButton = unreadItemIds.length > 0 && (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      onPress={() => markItemsRead.mutate(unreadItemIds)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} right={markAllButton} />}>
      <QueryBoundary query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
              actionLabel={t('notifications.openSettings')}
              onAction={() => navigation.navigate('NotificationSettings')}
            />
          ) : (
            <>
              <ListGroup>
                {items.filter(isKnownNotification).map(item => (
                  <InboxRow key={item.id} item={item} />
                ))}
              </ListGroup>
              {loadMore && (
                <Button variant="tonal" label={t('notifications.showEarlier')} onPress={loadMore} />
              )}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
