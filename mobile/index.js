import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { createWebRtcCallService } from './src/services/calls/createWebRtcCallService';
import { nativeCallAdapters } from './src/services/calls/nativeCallAdapters';
import { deviceAdapters } from './src/services/device/deviceAdapters';
import { localNotifier } from './src/services/device/localNotifier';
import { createFirebaseServices } from './src/services/firebase';
import { getFirebaseOptions } from './src/services/firebaseConfig';
import { createPushService } from './src/services/notifications/createPushService';
import { createLocationService } from './src/services/places/createLocationService';

const { persistence, ...adapters } = deviceAdapters;
const firebase = createFirebaseServices({ options: getFirebaseOptions(), persistence });

registerRootComponent(
  createApp({
    ...firebase,
    ...adapters,
    pushService: createPushService({ db: firebase.db, notifier: localNotifier }),
    callService: createWebRtcCallService({ ...firebase, ...nativeCallAdapters }),
    locationService: createLocationService(),
  })
);
