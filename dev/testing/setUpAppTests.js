import { configure } from '@testing-library/react-native';
import { deviceState, resetDeviceState } from './simulatedDevice.js';

const { fetch: nodeFetch, ...networkClasses } = globalThis.testHost.networkGlobals;

async function fetchIfOnline(...fetchArguments) {
  await deviceState.requestGate;
  return deviceState.isOnline
    ? nodeFetch(...fetchArguments)
    : Promise.reject(new TypeError('Network request failed'));
}

Object.entries({ ...networkClasses, fetch: fetchIfOnline }).forEach(([name, value]) => {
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
