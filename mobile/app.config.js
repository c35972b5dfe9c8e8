const englishCatalog = require('./src/locales/en.json');
const { version } = require('./package.json');

const LANGUAGE_CODES = ['en', 'hi', 'gu', 'pa', 'ta', 'si'];
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.toran';
const BRAND_COLOR = '#A31D48';
const { permissions } = englishCatalog;

// Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE is unused
// too, but expo-screen-capture registers a callback at start-up that throws without it.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// expo-notifications inherits these from ShortcutBadger. Only setBadgeCountAsync needs them.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Returns the iOS permission prompts of one catalog. Android translates its own prompts. */
function getLocaleStrings(languageCode) {
  const catalog = require(`./src/locales/${languageCode}.json`);
  const prompts = { ...permissions, ...catalog.permissions };
  return {
    ios: {
      NSCameraUsageDescription: prompts.camera,
      NSMicrophoneUsageDescription: prompts.microphone,
      NSPhotoLibraryUsageDescription: prompts.photos,
      NSLocationWhenInUseUsageDescription: prompts.location,
    },
  };
}

module.exports = {
  name: 'Toran',
  slug: 'toran',
  scheme: 'toran',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(LANGUAGE_CODES.map(code => [code, getLocaleStrings(code)])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Keeps a call's audio running while the screen is locked.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The session and cached chats must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
  },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: permissions.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: permissions.photos }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@config-plugins/react-native-webrtc',
    require.resolve('./plugins/withCallForegroundService'),
  ],
};
