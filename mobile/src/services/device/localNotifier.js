import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'activity';

export const localNotifier = {
  async requestPermission({ channelName }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  presentNotification: ({ title, body, item }) =>
    Notifications.scheduleNotificationAsync({
      identifier: item.id,
      content: { title, body, data: { item } },
      trigger: { channelId: CHANNEL_ID },
    }),

  /** Also reports the tap that started the app. */
  subscribeToTaps(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data.item);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
};
