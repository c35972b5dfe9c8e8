import { isCheckInVisible } from '@toran/domain/checkIns';

import { deleteQueryResults } from '../core/batches.js';
import { readProfile } from '../core/profileStore.js';
import { loadPlace } from './placeStore.js';

function queryByUser({ db }, collectionName, userId) {
  return db.collection(collectionName).where('userId', '==', userId);
}

/** Keeps `visible` equal to the profile's state, so that a count needs no profile reads. */
export async function handleProfileChange(context, { userId }) {
  await context.db.runTransaction(async transaction => {
    const profile = await readProfile(transaction, context, userId);
    const { docs } = await transaction.get(queryByUser(context, 'checkIns', userId));
    for (const snapshot of docs) {
      const visible = isCheckInVisible(profile, snapshot.data());
      if (visible !== snapshot.get('visible')) {
        transaction.update(snapshot.ref, { visible });
      }
    }
  });
}

async function exportCheckIn(context, snapshot) {
  const { placeId, createdAt, expiresAt, visible, isSacredConnectOn } = snapshot.data();
  const placeName = (await loadPlace(context, placeId))?.name ?? null;
  return { placeId, placeName, createdAt, expiresAt, visible, isSacredConnectOn };
}

export async function exportAccountData(context, { userId }) {
  const [checkIns, suggestions] = await Promise.all([
    queryByUser(context, 'checkIns', userId).get(),
    queryByUser(context, 'placeSuggestions', userId).get(),
  ]);
  return {
    checkIns: await Promise.all(checkIns.docs.map(snapshot => exportCheckIn(context, snapshot))),
    placeSuggestions: suggestions.docs.map(snapshot => {
      const { place, status, createdAt } = snapshot.data();
      return { ...place, status, createdAt };
    }),
  };
}

/** An approved place stays: it holds nothing about the member who suggested it. */
export async function deleteAccountData(context, { userId }) {
  await deleteQueryResults(queryByUser(context, 'checkIns', userId));
  await deleteQueryResults(queryByUser(context, 'placeSuggestions', userId));
}
