import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock.js').bottomSheetMock);

jest.mock('@react-native-community/netinfo', () => {
  const { simulatedNetInfo } = jest.requireActual('./simulatedDevice.js');
  return { __esModule: true, default: simulatedNetInfo, ...simulatedNetInfo };
});
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: jest.requireActual('./simulatedDevice.js').simulatedAppState,
}));

jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues, randomBytes } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues, getRandomBytes: randomBytes };
});

// The test renderer computes no layout. These are the measurements that FlashList's jestSetup mocks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});
