import { doc, setDoc } from 'firebase/firestore';

import { assertOnline } from '../network';

export function getSettingsPath(userId) {
  return `settings/${userId}`;
}

export async function saveNotificationSetting(db, userId, { category, channel, isEnabled }) {
  // Firestore queues an offline write in memory only, so it would be lost when the app closes.
  assertOnline();
  const changes = { notifications: { [category]: { [channel]: isEnabled } } };
  await setDoc(doc(db, getSettingsPath(userId)), changes, { merge: true });
}
