import { configure } from '@testing-library/react-native';
import { deviceState, resetDeviceState } from './simulatedDevice.js';

const { fetch: nodeFetch, ...networkClasses } = globalThis.testHost.networkGlobals;

async function fetchOverDeviceNetwork(url, options) {
  await deviceState.requestGate;
  const isFailing = deviceState.failingRequestPattern?.test(`${url} ${options?.body}`);
  if (!deviceState.isOnline || isFailing) throw new TypeError('Network request failed');
  return nodeFetch(url, options);
}

Object.entries({ ...networkClasses, fetch: fetchOverDeviceNetwork }).forEach(([name, value]) => {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
});

// The app updates whenever the emulators respond, so its updates cannot all be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) logError(message, ...details);
};

// React Navigation's stack still uses this deprecated module.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) logWarning(message, ...details);
};

configure({ asyncUtilTimeout: 20_000 });

beforeEach(resetDeviceState);
