import { writeAuditEntry } from './auditLog.js';

async function readUser(transaction, { db }, email) {
  const { docs } = await transaction.get(
    db.collection('users').where('email', '==', email.trim().toLowerCase()).limit(1)
  );
  if (docs.length === 0) {
    throw new Error(`No account has email=${email}; its owner must first sign in with a code`);
  }
  return docs[0];
}

/** Makes the account with `email` a moderator. It must be active, with no profile and no family. */
export function grantModeratorRole(context, email) {
  return context.db.runTransaction(async transaction => {
    const user = await readUser(transaction, context, email);
    const profile = await transaction.get(context.db.doc(`profiles/${user.id}`));
    const { role, status } = user.data();
    if (role === 'moderator') return;
    if (profile.exists || role === 'family') {
      throw new Error(
        `email=${email} is a personal account; a moderator needs a separate staff account`
      );
    }
    if (status !== 'active')
      throw new Error(`email=${email} has status=${status}; expected active`);

    transaction.update(user.ref, { role: 'moderator' });
    writeAuditEntry(transaction, context, { action: 'moderatorGranted', targetUserId: user.id });
  });
}

/** Takes effect on the next request, because the dispatcher reads the role from Firestore. */
export function revokeModeratorRole(context, email) {
  return context.db.runTransaction(async transaction => {
    const user = await readUser(transaction, context, email);
    if (user.get('role') !== 'moderator') return;

    transaction.update(user.ref, { role: 'member' });
    writeAuditEntry(transaction, context, { action: 'moderatorRevoked', targetUserId: user.id });
  });
}
