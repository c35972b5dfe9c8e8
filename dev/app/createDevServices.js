import { createFirebaseServices } from '@toran/mobile/src/services/firebase';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getPorts, PROJECT_ID } from '../ports.js';
import { createFakeCallService } from './createFakeCallService.js';
import { createFakePushService } from './createFakePushService.js';

/** Returns Firebase clients connected to the emulators, and the fakes that depend on them. */
export function createDevServices({ host, portOffset, persistence, appName }) {
  const ports = getPorts(portOffset);
  const { auth, db, functions } = createFirebaseServices({
    options: { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
    persistence,
    appName,
  });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  return {
    auth,
    db,
    functions,
    pushService: createFakePushService({ db }),
    callService: createFakeCallService({ db, functions }),
  };
}
