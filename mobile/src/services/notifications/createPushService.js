import { logger } from '../../utils/logger';
import { subscribeToNewItems } from './inbox';

/**
 * Returns the PushService: a Firestore inbox listener that raises local notifications. With no push
 * vendor it works only while the app is running. `notifier` presents the notifications.
 *
 * A handler receives `{ action: 'received' | 'opened', item }`.
 */
export function createPushService({ db, notifier }) {
  const handlers = new Set();
  let unsubscribers = [];

  function emitEvent(event) {
    handlers.forEach(handler => handler(event));
  }

  return {
    /** `describeItem(item)` returns `{ title, body }`, or null to raise no notification. */
    register({ userId, channelName, describeItem }) {
      function handleNewItem({ id, recipientId, type, params }) {
        const item = { id, recipientId, type, params };
        const content = describeItem(item);
        if (content) notifier.presentNotification({ ...content, item });
        emitEvent({ action: 'received', item });
      }
      function handleTap(item) {
        if (item.recipientId === userId) emitEvent({ action: 'opened', item });
      }
      unsubscribers = [
        subscribeToNewItems(db, userId, handleNewItem, error =>
          logger.logWarning('inbox listener stopped', error)
        ),
        notifier.subscribeToTaps(handleTap),
      ];
      return notifier.requestPermission({ channelName });
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    unregister() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      unsubscribers = [];
      return notifier.dismissNotifications();
    },
  };
}
