import { createApp } from '@toran/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { signInWithCustomToken } from 'firebase/auth';
import { Platform } from 'react-native';

import { LOOPBACK_HOST } from '../ports.js';
import { createBrowserCallService } from './createBrowserCallService.js';
import { createDevLocationService } from './createDevLocationService.js';
import { createDevServices } from './createDevServices.js';

// The native adapters throw on import in a browser, so only one of the two modules is evaluated.
const { persistence, ...adapters } = (
  Platform.OS === 'web'
    ? require('./browserAdapters.js')
    : require('@toran/mobile/src/services/device/deviceAdapters')
).deviceAdapters;

// Playwright sets the TORAN_* globals before the page loads.
const services = createDevServices({
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST,
  portOffset: globalThis.TORAN_PORT_OFFSET ?? process.env.EXPO_PUBLIC_PORT_OFFSET,
  persistence,
});
if (globalThis.TORAN_SIGN_IN_TOKEN) {
  signInWithCustomToken(services.auth, globalThis.TORAN_SIGN_IN_TOKEN);
}
if (globalThis.TORAN_USE_WEBRTC) {
  services.callService = createBrowserCallService(services);
}

registerRootComponent(
  createApp({ ...services, ...adapters, locationService: createDevLocationService() })
);
