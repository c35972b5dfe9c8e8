import { OperationError } from '../core/OperationError.js';
import { projectStaffAccount } from './staffProjections.js';

function getAccountRefs(db, userId) {
  return [db.doc(`users/${userId}`), db.doc(`profiles/${userId}`)];
}

/** Returns `{ userId, user, profile }` as of `transaction`; `user` and `profile` may be null. */
export async function readAccount(transaction, { db }, userId) {
  const snapshots = await transaction.getAll(...getAccountRefs(db, userId));
  const [user, profile] = snapshots.map(snapshot => snapshot.data() ?? null);
  return { userId, user, profile };
}

/** Throws unless a moderator may act on `account`. Staff accounts are managed by the operator. */
export function assertModeratable({ userId, user }) {
  if (!user || user.status === 'deleted') {
    throw new OperationError('ACCOUNT_NOT_FOUND', `userId=${userId} is missing or deleted`);
  }
  if (user.role === 'moderator') {
    throw new OperationError('STAFF_ACCOUNT', `userId=${userId} has role=moderator`);
  }
}

/** Returns a Map from each non-null id of `userIds` to its `{ userId, user, profile }`. */
export async function loadAccounts({ db }, userIds) {
  const uniqueIds = [...new Set(userIds.filter(Boolean))];
  if (uniqueIds.length === 0) return new Map();

  const snapshots = await db.getAll(...uniqueIds.flatMap(userId => getAccountRefs(db, userId)));
  const documents = snapshots.map(snapshot => snapshot.data() ?? null);
  return new Map(
    uniqueIds.map((userId, index) => [
      userId,
      { userId, user: documents[2 * index], profile: documents[2 * index + 1] },
    ])
  );
}

/** Like `loadAccounts`, with each account in the form that a moderator receives. */
export async function loadStaffAccounts(context, userIds) {
  const accounts = await loadAccounts(context, userIds);
  return new Map(
    [...accounts].map(([userId, account]) => [userId, projectStaffAccount(context, account)])
  );
}
