import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Capture stays blocked until every `key` passed to `preventCapture` has been allowed again. */
export const screenCaptureGuard = {
  preventCapture: key => preventScreenCaptureAsync(key),
  allowCapture: key => allowScreenCaptureAsync(key),
};
