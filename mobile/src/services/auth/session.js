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

export async function signOutOfDevice({ auth, fileService }) {
  await clearAccountData();
  await signOut(auth);
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    fileService.deleteTemporaryFiles(),
  ]);
}
