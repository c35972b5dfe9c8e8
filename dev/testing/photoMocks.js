// Factories for jest.mock('expo-image-picker') and jest.mock('expo-image-manipulator').
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** Every function grants access or reports a cancelled picker, until a test overrides it. */
export function createImagePickerMock() {
  return {
    CameraType: { front: 'front' },
    getMediaLibraryPermissionsAsync: jest.fn(async () => GRANTED),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => GRANTED),
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    getPendingResultAsync: jest.fn(async () => null),
  };
}

/** "Saves" an image by returning its own URI, so the server receives the original bytes. */
export function createImageManipulatorMock() {
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: uri => ({
        renderAsync: async () => ({
          width: 400,
          height: 500,
          saveAsync: async () => ({ uri }),
          release() {},
        }),
        release() {},
      }),
    },
  };
}
