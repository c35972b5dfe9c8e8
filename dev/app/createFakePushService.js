import { createPushService } from '@toran/mobile/src/services/notifications/createPushService';

/**
 * Returns a PushService that records notifications instead of showing them.
 * `emitTestEvent(item)` simulates a tap; one emitted before `register` simulates a cold start.
 */
export function createFakePushService({ db }) {
  const presentedNotifications = [];
  let handleTap = null;
  let launchItem = null;

  const notifier = {
    async requestPermission() {},
    async presentNotification(notification) {
      presentedNotifications.push(notification);
    },
    subscribeToTaps(onTap) {
      handleTap = onTap;
      if (launchItem) onTap(launchItem);
      launchItem = null;
      return () => {
        handleTap = null;
      };
    },
    async dismissNotifications() {
      presentedNotifications.length = 0;
    },
  };

  return {
    ...createPushService({ db, notifier }),
    presentedNotifications,
    emitTestEvent(item) {
      if (handleTap) handleTap(item);
      else launchItem = item;
    },
  };
}
