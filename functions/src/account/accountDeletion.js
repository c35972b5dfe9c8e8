import { MINUTE_MS } from '@toran/domain/time';

import { getUserAddresses } from '../auth/addresses.js';
import { refuseUserAddresses } from '../auth/refusedAddresses.js';
import { getSignInCodeRef } from '../auth/signInCodes.js';
import { logger } from '../core/logger.js';
import { readProfile, writeProfile } from '../core/profileStore.js';
import { processEach } from '../core/processEach.js';

// Longer than an upload URL's lifetime and than any request that began before the deletion.
const NEXT_PASS_DELAY_MS = 15 * MINUTE_MS;
const DELETIONS_PER_RUN = 20;

function createDeletedUserRecord({ authId, role, createdAt, tokensValidAfter }, deletedAt) {
  return { authId, role, status: 'deleted', createdAt, tokensValidAfter, deletedAt };
}

/** Hides the account, ends its sessions and queues the removal of its data. Safe to repeat. */
export async function startAccountDeletion(context, userId) {
  const { db, clock } = context;
  const userRef = db.doc(`users/${userId}`);

  await db.runTransaction(async transaction => {
    const user = (await transaction.get(userRef)).data();
    const previousProfile = await readProfile(transaction, context, userId);
    if (user.status === 'deleted') return;

    const currentTime = clock.getTime();
    transaction.set(userRef, createDeletedUserRecord(user, currentTime));
    transaction.set(db.doc(`accountDeletions/${userId}`), {
      nextPassAt: currentTime + NEXT_PASS_DELAY_MS,
    });
    for (const address of getUserAddresses(user)) {
      transaction.delete(getSignInCodeRef(context, address));
    }
    if (user.status === 'suspended') refuseUserAddresses(transaction, context, user);
    if (previousProfile) {
      writeProfile(transaction, context, { previousProfile, changes: { status: 'deleted' } });
    }
  });
}

async function deleteAuthUser({ auth }, { userId }) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Removes what a request in flight, such as `linkAddress`, wrote to the deleted record. */
function stripUserRecord({ db }, { userId }) {
  return db.runTransaction(async transaction => {
    const snapshot = await transaction.get(db.doc(`users/${userId}`));
    transaction.set(
      snapshot.ref,
      createDeletedUserRecord(snapshot.data(), snapshot.get('deletedAt'))
    );
  });
}

/** Runs one pass of the removal. Each step is idempotent, so a later pass resumes a failed one. */
export async function removeAccountData(context, userId) {
  const { handleProfileChange, deleteAccountData } = context.lifecycle;
  // handleProfileChange ends calls and closes chats, so it precedes the slower removal of the data.
  const steps = [deleteAuthUser, handleProfileChange, deleteAccountData, stripUserRecord];
  await processEach(steps, runStep => runStep(context, { userId }));
}

/**
 * Runs a final pass for each due deletion. It finishes an interrupted pass, and removes what
 * requests in flight wrote after the first one.
 */
export async function finishAccountDeletions(context) {
  const { db, clock } = context;
  const { docs } = await db
    .collection('accountDeletions')
    .where('nextPassAt', '<=', clock.getTime())
    .limit(DELETIONS_PER_RUN)
    .get();

  for (const { id: userId, ref } of docs) {
    // Postponed first, so that a deletion that always fails or times out cannot starve the others.
    await ref.update({ nextPassAt: clock.getTime() + NEXT_PASS_DELAY_MS });
    try {
      await removeAccountData(context, userId);
      await ref.delete();
    } catch (error) {
      logger.error(`account deletion failed for userId=${userId}`, error);
    }
  }
}
