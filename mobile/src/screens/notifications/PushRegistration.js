import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { isNotificationEnabled } from '@toran/domain/notifications';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingRoute } from '../../contexts/PendingRouteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useMarkItemsRead } from '../../hooks/notifications/useInbox';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { invalidateOperations } from '../../services/queryCache';
import { getNotificationRoute, isKnownNotification } from './notificationTargets';

const PHOTO_NOTIFICATION_TYPES = ['photoApproved', 'photoRemoved'];

/** Registers the account with the PushService, and opens the screen of a tapped notification. */
export function PushRegistration() {
  const { t } = useTranslation();
  const { pushService } = useServices();
  const { userId } = useSession();
  const { openRoute } = usePendingRoute();
  const navigationRef = use(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const markItemsRead = useMarkItemsRead();
  const { data: settings } = useLiveDocument(`settings/${userId}`, { isPersisted: true });

  function isConversationOpen({ conversationId }) {
    const route = navigationRef.getCurrentRoute();
    return (
      focusManager.isFocused() &&
      route.name === 'Conversation' &&
      route.params.conversationId === conversationId
    );
  }

  const describeItem = useEffectEvent(item => {
    const isShown =
      isKnownNotification(item) &&
      isNotificationEnabled(settings, item.type, 'push') &&
      !isConversationOpen(item.params);
    return isShown
      ? { title: t('app.name'), body: t(`notifications.type.${item.type}`, item.params) }
      : null;
  });

  const handleEvent = useEffectEvent(({ action, item }) => {
    if (action === 'opened') {
      markItemsRead.mutate([item.id]);
      openRoute(getNotificationRoute(item));
    } else if (PHOTO_NOTIFICATION_TYPES.includes(item.type)) {
      invalidateOperations(queryClient, ['getOwnPhotos']);
    }
  });

  const registerAccount = useEffectEvent(() =>
    pushService.register({
      userId,
      channelName: t('notifications.title'),
      describeItem: item => describeItem(item),
    })
  );

  useEffect(() => {
    const unsubscribe = pushService.onMessage(event => handleEvent(event));
    registerAccount();
    return () => {
      unsubscribe();
      pushService.unregister();
    };
  }, [pushService]);

  return null;
}
