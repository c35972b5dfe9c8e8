import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { fileService } from './fileService';
import { screenCaptureGuard } from './screenCaptureGuard';
import { shareService } from './shareService';

/** The adapters that need native modules. Only an entry point imports them. */
export const deviceAdapters = {
  persistence: getReactNativePersistence(AsyncStorage),
  fileService,
  shareService,
  screenCaptureGuard,
  SheetTextInput: BottomSheetTextInput,
};
