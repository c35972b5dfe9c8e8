const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Declares the foreground service type that react-native-background-actions leaves to the app. */
module.exports = function withCallForegroundService(appConfig) {
  return withAndroidManifest(appConfig, config => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const otherServices = (application.service ?? []).filter(
      service => service.$['android:name'] !== SERVICE_NAME
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' } },
    ];
    return config;
  });
};
