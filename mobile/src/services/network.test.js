import { setAppState, setOnline } from '@toran/dev/testing/deviceState';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { watchDeviceState } from './network';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

let stopWatching;

beforeEach(() => {
  stopWatching = watchDeviceState({});
  jest.clearAllMocks();
});

afterEach(() => stopWatching());

test('Firestore reconnects when the app returns from the background', async () => {
  await setAppState('background');
  await setAppState('active');

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('Firestore keeps its connection while the app is only inactive', async () => {
  await setAppState('inactive');
  await setAppState('active');

  expect(disableNetwork).not.toHaveBeenCalled();
});

test('Firestore stays disconnected when the app resumes offline', async () => {
  await setOnline(false);
  await setAppState('background');
  await setAppState('active');

  expect(enableNetwork).not.toHaveBeenCalled();
});
