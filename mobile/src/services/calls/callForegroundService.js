import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

// The drawable that the config plugin of expo-notifications generates.
const NOTIFICATION_ICON = { name: 'notification_icon', type: 'drawable' };

const waitUntilStopped = () => new Promise(() => {});

/**
 * Without a foreground service, Android silences the microphone of an app in the background and
 * pauses its timers, which renew the call's lease. iOS needs only the `audio` background mode.
 * Android throws unless the app is in the foreground and may use the microphone.
 */
export async function startCallForegroundService({ title, message }) {
  if (Platform.OS !== 'android' || BackgroundService.isRunning()) return;
  await BackgroundService.start(waitUntilStopped, {
    taskName: 'call',
    taskTitle: title,
    taskDesc: message,
    taskIcon: NOTIFICATION_ICON,
    foregroundServiceType: ['microphone'],
  });
}

export async function stopCallForegroundService() {
  if (Platform.OS === 'android') await BackgroundService.stop();
}
