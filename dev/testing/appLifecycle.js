import { readFile } from 'node:fs/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { TextInput } from 'react-native';
import { createApp } from '../../mobile/src/createApp';
import { AppError } from '../../mobile/src/services/errors';
import { createDevServices } from '../app/createDevServices.js';
import { createFakeLocationService } from '../fixtures/createFakeLocationService.js';
import { LOOPBACK_HOST } from '../ports.js';
import { deviceState } from './simulatedDevice.js';
import { startStreamWatchdog } from './streamWatchdog.js';

let runningServices = null;
let stopStreamWatchdog = null;

function createDeviceStandIns() {
  return {
    fileService: {
      // `uri` is the path of a file on this machine.
      uploadFile: jest.fn(async ({ uri, url, headers, onProgress }) => {
        const body = await readFile(uri.replace('file://', ''));
        const response = await fetch(url, { method: 'PUT', headers, body }).catch(() => null);
        if (!response?.ok) throw new AppError('UPLOAD_FAILED');
        onProgress?.(1);
      }),
      deleteFile: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
      readAssetText: assetPath => readFile(assetPath, 'utf8'),
    },
    shareService: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    screenCaptureGuard: {
      preventCapture: jest.fn(async () => {}),
      allowCapture: jest.fn(async () => {}),
    },
    locationService: createFakeLocationService(),
    SheetTextInput: TextInput,
  };
}

/** Kills the running app, if any. What it wrote to AsyncStorage remains. */
export async function shutDownApp() {
  if (!runningServices) return;
  const { app } = runningServices.auth;
  runningServices = null;
  stopStreamWatchdog();
  cleanup();
  await deleteApp(app);
}

/** Starts the app and returns its services. Auth saves its session under `appName`. */
export async function launchApp({ appName, signInToken, serviceOverrides }) {
  const defaultServices = {
    ...createDeviceStandIns(),
    ...createDevServices({
      host: LOOPBACK_HOST,
      portOffset: globalThis.testHost.portOffset,
      persistence: getReactNativePersistence(AsyncStorage),
      appName,
    }),
  };
  const overrides =
    typeof serviceOverrides === 'function' ? serviceOverrides(defaultServices) : serviceOverrides;
  runningServices = { ...defaultServices, ...overrides };
  stopStreamWatchdog = startStreamWatchdog(runningServices.db, () => deviceState.isOnline);
  if (signInToken) await signInWithCustomToken(runningServices.auth, signInToken);

  const App = createApp(runningServices);
  render(<App />);
  return runningServices;
}
