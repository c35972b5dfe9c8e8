import { getAddressField, isEmailAddress } from './addresses.js';
import { createUserRecord } from './userRecord.js';

function getAuthProperties(address) {
  return isEmailAddress(address)
    ? { email: address, emailVerified: true }
    : { phoneNumber: address };
}

/**
 * Takes `address` away from an Auth user who never confirmed it. The client SDK lets anyone
 * register, or attach to their own account, an address that is not theirs.
 */
async function releaseUnconfirmedAddress({ auth, db }, address) {
  const {
    users: [holder],
  } = await auth.getUsers([{ [getAddressField(address)]: address }]);
  if (!holder) return;

  const user = (await db.doc(`users/${holder.uid}`).get()).data();
  if (!user || user.status === 'deleted') {
    await auth.deleteUser(holder.uid);
  } else if (isEmailAddress(address)) {
    // The Admin SDK cannot clear an e-mail address.
    await auth.updateUser(holder.uid, { email: user.email ?? `${holder.uid}@unconfirmed.invalid` });
  } else {
    await auth.updateUser(holder.uid, { phoneNumber: user.phoneNumber });
  }
}

/** Creates the account for a confirmed `address` that no account has, and returns its record. */
export async function createAccount(context, { address, languageCode }) {
  await releaseUnconfirmedAddress(context, address);
  const { uid } = await context.auth.createUser(getAuthProperties(address));
  const user = createUserRecord(context, {
    userId: uid,
    languageCode,
    [getAddressField(address)]: address,
  });
  await context.db.doc(`users/${uid}`).create(user);
  return user;
}

/** Adds or replaces the e-mail address or phone number of `userId` with a confirmed one. */
export async function attachAddress(context, { userId, address }) {
  await releaseUnconfirmedAddress(context, address);
  await context.auth.updateUser(userId, getAuthProperties(address));
  await context.db.doc(`users/${userId}`).update({ [getAddressField(address)]: address });
}

/** Sets the password and ends every session that began before `tokensValidAfter`. */
export async function replacePassword({ auth, db }, { userId, password, tokensValidAfter }) {
  await auth.updateUser(userId, { password });
  await db.doc(`users/${userId}`).update({
    hasPassword: true,
    // auth_time has a resolution of one second.
    tokensValidAfter: Math.floor(tokensValidAfter / 1000) * 1000,
  });
}
