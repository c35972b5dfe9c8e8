import { Image } from 'expo-image';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { clearAccountData } from '../accountStorage';
import { assertOnline } from '../network';

/** Calls `onChange` with the user id, or with null while signed out. */
export function subscribeToUserId(auth, onChange) {
  return onAuthStateChanged(auth, user => onChange(user?.uid ?? null));
}

export async function signInWithToken(auth, customToken) {
  await signInWithCustomToken(auth, customToken);
}

export async function signInWithPassword(auth, { email, password }) {
  assertOnline();
  await signInWithEmailAndPassword(auth, email, password);
}

// The data goes first, so that an app that is killed in between keeps none of it.
export async function signOutOfDevice(auth) {
  await clearAccountData();
  await signOut(auth);
}

export async function clearDeviceData(fileService) {
  await Promise.all([
    clearAccountData(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    fileService.deleteTemporaryFiles(),
  ]);
}
